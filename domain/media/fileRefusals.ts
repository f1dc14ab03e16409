import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS } from '../limits';
import type { MediaKind } from '../schemas';
import type { FileType } from './fileTypes';

export type FileRefusal =
  | { readonly reason: 'unsupportedType' | 'unreadable' | 'tooLong' | 'tooMany' | 'saveFailed' }
  | { readonly reason: 'tooLarge'; readonly kind: MediaKind }
  | { readonly reason: 'undecodable'; readonly format: FileType['format'] }
  | { readonly reason: 'storageFull'; readonly sizeBytes: number; readonly freeBytes: number };

export class FileRefusedError extends Error {
  constructor(readonly refusal: FileRefusal) {
    super(`The file was refused with reason=${refusal.reason}`);
  }
}

export const MAX_FILE_BYTES: Readonly<Record<MediaKind, number>> = { photo: MAX_PHOTO_BYTES, video: MAX_VIDEO_BYTES };

export function assertFileSize(kind: MediaKind, sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES[kind]) throw new FileRefusedError({ reason: 'tooLarge', kind });
}

export function assertFreeBytes(sizeBytes: number, freeBytes: number): void {
  if (sizeBytes <= freeBytes) return;
  throw new FileRefusedError({ reason: 'storageFull', sizeBytes, freeBytes: Math.max(0, freeBytes) });
}

/** Returns whole seconds, at least 1. A camera that stops at the limit overshoots it by a few frames, so this rounds. */
export function validateVideoDuration(exactDurationSec: number): number {
  const durationSec = Math.max(1, Math.round(exactDurationSec));
  if (durationSec > MAX_VIDEO_SECONDS) throw new FileRefusedError({ reason: 'tooLong' });
  return durationSec;
}
