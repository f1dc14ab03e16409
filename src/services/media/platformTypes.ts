import type { BytePatch, ByteSource } from '../../../domain/media/bytes';

export interface OpenFile extends ByteSource {
  /** A local URI of the file, valid until `close`. */
  readonly uri: string;
  close(): void;
}

/**
 * The app's private files. A `path` is relative to the document directory and is the only form that may be stored,
 * because iOS moves that directory on each update.
 */
export interface DeviceFiles {
  /** Opens a local or remote URI. Rejects when there is no such file. */
  openFile(uri: string): Promise<OpenFile>;
  readJpegDataUri(uri: string): Promise<string>;
  /** Resolves to a temporary file with `patches` applied. It may be the file at `uri`, if that is temporary. */
  patchFile(uri: string, patches: readonly BytePatch[]): Promise<string>;
  /** Moves a temporary file to `path`. It appears there only when it is complete. */
  importFile(uri: string, path: string): Promise<void>;
  copyFile(uri: string, path: string): Promise<void>;
  /** Resolves to null when there is no file at `path`. */
  getUri(path: string): Promise<string | null>;
  /** Removes a file or directory, if there is one. */
  removePath(path: string): Promise<void>;
  /** Frees a file that a picker or the codec made. Never throws, and ignores any other file. */
  releaseTemporaryFile(uri: string): void;
}

export interface JpegOptions {
  /** A larger image is scaled down until its longer edge has this many pixels. */
  readonly maxEdge: number;
  /** Width over height. The image is centre-cropped to it. */
  readonly aspectRatio?: number;
  readonly quality: number;
}

export interface VideoPoster {
  readonly uri: string;
  readonly durationSec: number;
}

/** Each method writes a temporary JPEG, and rejects when this device cannot decode the file. */
export interface MediaCodec {
  /** The result is upright and holds only pixels: no location or other metadata. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<string>;
  createPoster(uri: string, options: JpegOptions): Promise<VideoPoster>;
}

export interface MediaPlatform {
  readonly files: DeviceFiles;
  readonly codec: MediaCodec;
}
