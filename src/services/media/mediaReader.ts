import type { MediaItem } from '../../../domain/records';
import type { FileVariant } from './mediaStore';
import type { JpegOptions, MediaPlatform, OpenFile } from './platformTypes';

const DATA_URI_QUALITY = 0.85;

export type GetMediaUri = (mediaId: string, variant: FileVariant) => Promise<string | null>;

/** Each function resolves to null when this device cannot get the file. */
export interface MediaReader {
  /** The caller closes the file. */
  readonly openMediaFile: (item: MediaItem) => Promise<OpenFile | null>;
  /** A JPEG of the photo, or of the video's poster. */
  readonly readImageDataUri: (item: MediaItem, options: Omit<JpegOptions, 'quality'>) => Promise<string | null>;
}

export function createMediaReader({ files, codec }: MediaPlatform, getUri: GetMediaUri): MediaReader {
  async function openVariant(item: MediaItem, variant: FileVariant): Promise<OpenFile | null> {
    const uri = await getUri(item.id, variant);
    return uri === null ? null : files.openFile(uri);
  }

  async function readImageDataUri(item: MediaItem, options: Omit<JpegOptions, 'quality'>): Promise<string | null> {
    const file = await openVariant(item, item.kind === 'photo' ? 'original' : 'thumbnail');
    if (!file) return null;
    const jpegUri = await codec.encodeJpeg(file.uri, { ...options, quality: DATA_URI_QUALITY }).finally(file.close);
    return files.readJpegDataUri(jpegUri).finally(() => files.releaseTemporaryFile(jpegUri));
  }

  return {
    openMediaFile: (item) => openVariant(item, 'original').catch(() => null),
    readImageDataUri: (item, options) => readImageDataUri(item, options).catch(() => null),
  };
}
