import { MAX_ATTACHMENTS_PER_ENTRY } from '../limits';
import type { JournalEntry, MediaItem } from '../records';
import type { RedactText } from './textRedaction';

/** The print engine takes the whole book as one string, photos included. */
export const MAX_BOOK_PHOTO_COUNT = 200;
const FULL_PHOTO_EDGE = 1200;
const MAX_FULL_SIZE_PHOTO_COUNT = 40;

export interface BookEntry extends Pick<JournalEntry, 'date' | 'category' | 'title'> {
  readonly paragraphs: readonly string[];
  readonly photoUris: readonly string[];
}

/** Lists every entry's first photo, then every entry's second, and so on, so that a limit affects entries evenly. */
export function listEntryPhotos(entries: readonly JournalEntry[], mediaItems: readonly MediaItem[]): MediaItem[] {
  const photosById = new Map(mediaItems.filter((item) => item.kind === 'photo').map((item) => [item.id, item]));
  const photosByEntry = entries.map((entry) => entry.mediaIds.flatMap((id) => photosById.get(id) ?? []));
  const photosByIndex = Array.from({ length: MAX_ATTACHMENTS_PER_ENTRY }, (_, index) =>
    photosByEntry.flatMap((photos) => photos[index] ?? []),
  );
  return [...new Set(photosByIndex.flat())];
}

/** Returns the longest edge in pixels. Above `MAX_FULL_SIZE_PHOTO_COUNT`, the total pixel count stays constant. */
export function calculatePhotoEdge(photoCount: number): number {
  return Math.round(FULL_PHOTO_EDGE * Math.min(1, Math.sqrt(MAX_FULL_SIZE_PHOTO_COUNT / photoCount)));
}

/** An attachment that is absent from `photoUrisById` is omitted. */
export function buildBookEntry(
  entry: JournalEntry,
  redactText: RedactText,
  photoUrisById: ReadonlyMap<string, string>,
): BookEntry {
  return {
    date: entry.date,
    category: entry.category,
    title: redactText(entry.title),
    paragraphs: redactText(entry.note)
      .split(/[\r\n]+/)
      .filter((paragraph) => paragraph.trim() !== ''),
    photoUris: entry.mediaIds.flatMap((id) => photoUrisById.get(id) ?? []),
  };
}
