import type { BytePatch } from '../../../domain/media/bytes';
import {
  assertFileSize,
  assertFreeBytes,
  validateVideoDuration,
  FileRefusedError,
  MAX_FILE_BYTES,
} from '../../../domain/media/fileRefusals';
import { detectFileType, FILE_HEADER_BYTES, getStoredMimeType, type FileType } from '../../../domain/media/fileTypes';
import { inspectVideo } from '../../../domain/media/inspectVideo';
import type { UploadFile } from './mediaStore';
import type { JpegOptions, MediaPlatform, OpenFile } from './platformTypes';

/** A checked file in temporary storage. A video is still the picked file, and is safe only once `patches` is applied. */
export interface PreparedFile extends UploadFile {
  readonly durationSec: number | null;
  readonly patches: readonly BytePatch[];
}

export const PHOTO_OPTIONS: JpegOptions = { maxEdge: 8192, quality: 0.88 };
/** For a photo that was within the size limit as picked, but exceeds it as a JPEG. */
const REDUCED_PHOTO_OPTIONS: JpegOptions = { maxEdge: 4096, quality: 0.8 };
const THUMBNAIL_OPTIONS: JpegOptions = { maxEdge: 640, quality: 0.7 };

async function decodeOrRefuse<Result>({ format }: FileType, decoding: Promise<Result | null>): Promise<Result> {
  const result = await decoding.catch(() => null);
  if (result === null) throw new FileRefusedError({ reason: 'undecodable', format });
  return result;
}

async function encodePhoto(
  { files, codec }: MediaPlatform,
  pickedUri: string,
  options: JpegOptions,
): Promise<{ uri: string; sizeBytes: number }> {
  const file = await files.openFile(await codec.encodeJpeg(pickedUri, options));
  file.close();
  return { uri: file.uri, sizeBytes: file.sizeBytes };
}

async function preparePhoto(
  platform: MediaPlatform,
  picked: OpenFile,
  type: FileType,
  freeBytes: number,
): Promise<PreparedFile> {
  let photo = await decodeOrRefuse(type, encodePhoto(platform, picked.uri, PHOTO_OPTIONS));
  if (photo.sizeBytes > MAX_FILE_BYTES.photo) {
    platform.files.releaseTemporaryFile(photo.uri);
    photo = await decodeOrRefuse(type, encodePhoto(platform, picked.uri, REDUCED_PHOTO_OPTIONS));
  }
  try {
    assertFreeBytes(photo.sizeBytes, freeBytes);
    const thumbnailUri = await decodeOrRefuse(type, platform.codec.encodeJpeg(photo.uri, THUMBNAIL_OPTIONS));
    return { ...photo, thumbnailUri, kind: 'photo', mimeType: getStoredMimeType(type), durationSec: null, patches: [] };
  } catch (error) {
    platform.files.releaseTemporaryFile(photo.uri);
    throw error;
  }
}

async function prepareVideo(
  { files, codec }: MediaPlatform,
  picked: OpenFile,
  type: FileType,
  freeBytes: number,
): Promise<PreparedFile> {
  const { durationSec, locationPatches } = await decodeOrRefuse(type, inspectVideo(picked));
  if (durationSec !== null) validateVideoDuration(durationSec);
  assertFreeBytes(picked.sizeBytes, freeBytes);

  const poster = await decodeOrRefuse(type, codec.createPoster(picked.uri, THUMBNAIL_OPTIONS));
  try {
    return {
      uri: picked.uri,
      thumbnailUri: poster.uri,
      kind: 'video',
      mimeType: getStoredMimeType(type),
      sizeBytes: picked.sizeBytes,
      durationSec: validateVideoDuration(durationSec ?? poster.durationSec),
      patches: locationPatches,
    };
  } catch (error) {
    files.releaseTemporaryFile(poster.uri);
    throw error;
  }
}

/**
 * Checks a picked file, cheapest check first, and converts it. Type, size and length are measured from its bytes,
 * since what a picker reports can be missing or wrong. Rejects with `FileRefusedError` when a check fails.
 */
export async function prepareFile(platform: MediaPlatform, uri: string, freeBytes: number): Promise<PreparedFile> {
  const picked = await platform.files.openFile(uri);
  try {
    const type = detectFileType(await picked.read(0, FILE_HEADER_BYTES));
    if (!type) throw new FileRefusedError({ reason: 'unsupportedType' });
    assertFileSize(type.kind, picked.sizeBytes);
    return await (type.kind === 'photo' ? preparePhoto : prepareVideo)(platform, picked, type, freeBytes);
  } finally {
    picked.close();
  }
}
