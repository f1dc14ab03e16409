import type { MediaItem } from '../records';
import { calculateSum } from '../utils/numbers';

/** Describes a list of items, so that the viewer can page through the list from which it was opened. */
export interface MediaQuery {
  readonly playerId?: string;
  readonly eventType?: string;
  /** Orders by minute. */
  readonly gameId?: string;
  /** Comma-separated, in display order. */
  readonly mediaIds?: string;
  readonly order?: 'size';
}

function compareByMinute(left: MediaItem, right: MediaItem): number {
  if (left.minute === right.minute) return left.createdAt - right.createdAt;
  return (left.minute ?? Infinity) - (right.minute ?? Infinity);
}

/** Keeps the order of `items` unless the query gives one. */
export function selectMediaItems(items: readonly MediaItem[], query: MediaQuery): readonly MediaItem[] {
  const { playerId, eventType, gameId, mediaIds, order } = query;
  if (mediaIds !== undefined) {
    const indexesById = new Map(mediaIds.split(',').map((id, index) => [id, index]));
    const getIndex = (item: MediaItem): number => indexesById.get(item.id) ?? -1;
    return items.filter((item) => getIndex(item) >= 0).sort((left, right) => getIndex(left) - getIndex(right));
  }
  if (gameId) return items.filter((item) => item.gameId === gameId).sort(compareByMinute);

  const matchingItems = items.filter(
    (item) => (!playerId || item.playerId === playerId) && (!eventType || item.eventType === eventType),
  );
  return order === 'size' ? matchingItems.sort((left, right) => right.sizeBytes - left.sizeBytes) : matchingItems;
}

export function sumSizeBytes(files: readonly Pick<MediaItem, 'sizeBytes'>[]): number {
  return calculateSum(files.map((file) => file.sizeBytes));
}
