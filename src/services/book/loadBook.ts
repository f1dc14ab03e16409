import type { JournalEntry, MediaItem } from '../../../domain/records';
import { buildBookEntry, calculatePhotoEdge } from '../../../domain/share/bookJournal';
import type { SeasonReport } from '../../../domain/share/reports';
import type { RedactText } from '../../../domain/share/textRedaction';
import type { MediaReader } from '../media/mediaReader';
import { loadBookFonts } from './bookFonts';
import type { Book } from './renderBook';

const COVER_PHOTO_OPTIONS = { maxEdge: 1800, aspectRatio: 1 };

export interface BookRequest {
  readonly report: SeasonReport;
  /** Oldest first. */
  readonly entries: readonly JournalEntry[];
  readonly photos: readonly MediaItem[];
  readonly coverPhoto: MediaItem | null;
  readonly redactText: RedactText;
}

interface LoadOptions {
  readonly reader: MediaReader;
  readonly signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  readonly onProgress: (progress: number) => void;
}

interface LoadedBook extends Book {
  readonly missingPhotoCount: number;
}

/** Reads one photo at a time, since a decoded photo takes tens of megabytes. */
async function readPhotoUris(
  photos: readonly MediaItem[],
  { reader, signal, onProgress }: LoadOptions,
): Promise<Map<string, string>> {
  const maxEdge = calculatePhotoEdge(photos.length);
  const urisById = new Map<string, string>();
  for (const [index, photo] of photos.entries()) {
    const uri = await reader.readImageDataUri(photo, { maxEdge });
    if (signal.aborted) break;
    if (uri !== null) urisById.set(photo.id, uri);
    onProgress((index + 1) / photos.length);
  }
  return urisById;
}

/** Reads the book's fonts and photos. Resolves to null if `signal` is aborted. */
export async function loadBook(request: BookRequest, options: LoadOptions): Promise<LoadedBook | null> {
  const { report, entries, photos, coverPhoto, redactText } = request;
  const fonts = await loadBookFonts();
  const coverPhotoUri = coverPhoto && (await options.reader.readImageDataUri(coverPhoto, COVER_PHOTO_OPTIONS));
  const photoUrisById = await readPhotoUris(photos, options);
  if (options.signal.aborted) return null;

  const missingPhotoIds = new Set(photos.map(({ id }) => id).filter((id) => !photoUrisById.has(id)));
  if (coverPhoto !== null && coverPhotoUri === null) missingPhotoIds.add(coverPhoto.id);
  return {
    report,
    entries: entries.map((entry) => buildBookEntry(entry, redactText, photoUrisById)),
    coverPhotoUri,
    fonts,
    missingPhotoCount: missingPhotoIds.size,
  };
}
