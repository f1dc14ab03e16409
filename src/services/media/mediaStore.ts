import type { StoredMimeType } from '../../../domain/media/fileTypes';
import type { StoredFile } from '../../../domain/media/uploadProtocol';
import type { MediaKind } from '../../../domain/schemas';

export type FileVariant = 'original' | 'thumbnail';

/** A file that has passed every check and carries no location. The store must not change or move it. */
export interface UploadFile {
  readonly uri: string;
  /** A small JPEG of the photo, or of the video's first frame. */
  readonly thumbnailUri: string;
  readonly kind: MediaKind;
  readonly mimeType: StoredMimeType;
  readonly sizeBytes: number;
}

/** Where photos and videos are kept. The entry point hands in an implementation; see docs/media-store.md. */
export interface MediaStore {
  /**
   * Stores `file` under a new `remoteId`, and reports progress from 0 to 1.
   * Rejects, and keeps nothing, when the transfer fails or `signal` aborts.
   */
  upload(file: UploadFile, onProgress: (progress: number) => void, signal?: AbortSignal): Promise<StoredFile>;
  /** Removes the file and its thumbnail. Resolves for an unknown `remoteId` too. */
  remove(remoteId: string): Promise<void>;
  /** Resolves to a URL that this device can load now, or to null when the store has no such file. */
  urlFor(remoteId: string, variant?: FileVariant): Promise<string | null>;
}
