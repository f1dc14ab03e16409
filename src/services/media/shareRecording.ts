import { detectFileType, FILE_HEADER_BYTES } from '../../../domain/media/fileTypes';
import { inspectVideo } from '../../../domain/media/inspectVideo';
import type { MediaKind } from '../../../domain/schemas';
import { fileSharing } from '../share/fileSharing';
import type { MediaPlatform } from './platformTypes';
import { PHOTO_OPTIONS } from './prepareFile';

interface RecordingShareRequest {
  readonly kind: MediaKind;
  readonly uri: string;
  readonly baseName: string;
  /** Asks whether to share a file that cannot be decoded, and so may still hold its location. */
  readonly confirmLocation: () => Promise<boolean>;
}

async function sharePhoto(
  { files, codec }: MediaPlatform,
  { uri, baseName, confirmLocation }: RecordingShareRequest,
): Promise<boolean> {
  const cleanedUri = await codec.encodeJpeg(uri, PHOTO_OPTIONS).catch(() => null);
  if (cleanedUri === null && !(await confirmLocation())) return false;

  await fileSharing.shareFile(cleanedUri ?? uri, { baseName, extension: 'jpg' });
  if (cleanedUri) files.releaseTemporaryFile(cleanedUri);
  return true;
}

async function shareVideo(
  { files }: MediaPlatform,
  { uri, baseName, confirmLocation }: RecordingShareRequest,
): Promise<boolean> {
  const file = await files.openFile(uri);
  const [header, inspection] = await Promise.all([file.read(0, FILE_HEADER_BYTES), inspectVideo(file)]).finally(
    file.close,
  );
  if (inspection === null && !(await confirmLocation())) return false;

  const extension = detectFileType(header)?.format === 'MOV' ? 'mov' : 'mp4';
  await fileSharing.shareFile(await files.patchFile(uri, inspection?.locationPatches ?? []), { baseName, extension });
  return true;
}

/** Hands a refused camera recording to the share sheet, with its location removed. Resolves to whether it did. */
export function shareRecording(platform: MediaPlatform, request: RecordingShareRequest): Promise<boolean> {
  return request.kind === 'photo' ? sharePhoto(platform, request) : shareVideo(platform, request);
}
