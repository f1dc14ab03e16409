import { detectFileType, FILE_HEADER_BYTES } from '../../../domain/media/fileTypes';
import { inspectVideo } from '../../../domain/media/inspectVideo';
import type { MediaKind } from '../../../domain/schemas';
import { fileSharing } from '../share/fileSharing';
import type { MediaPlatform } from './platformTypes';
import { PHOTO_OPTIONS } from './prepareFile';

async function sharePhoto({ files, codec }: MediaPlatform, uri: string, baseName: string): Promise<void> {
  const cleanedUri = await codec.encodeJpeg(uri, PHOTO_OPTIONS).catch(() => null);
  await fileSharing.shareFile(cleanedUri ?? uri, { baseName, extension: 'jpg' });
  if (cleanedUri) files.releaseTemporaryFile(cleanedUri);
}

async function shareVideo({ files }: MediaPlatform, uri: string, baseName: string): Promise<void> {
  const file = await files.openFile(uri);
  const [header, inspection] = await Promise.all([file.read(0, FILE_HEADER_BYTES), inspectVideo(file)]).finally(
    file.close,
  );
  const extension = detectFileType(header)?.format === 'MOV' ? 'mov' : 'mp4';
  await fileSharing.shareFile(await files.patchFile(uri, inspection?.locationPatches ?? []), { baseName, extension });
}

/**
 * Hands a refused camera recording to the share sheet, with its location removed.
 * One that cannot be decoded goes as it is, because it is the user's only copy.
 */
export function shareRecording(platform: MediaPlatform, kind: MediaKind, uri: string, baseName: string): Promise<void> {
  return (kind === 'photo' ? sharePhoto : shareVideo)(platform, uri, baseName);
}
