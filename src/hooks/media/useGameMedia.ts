import { selectMediaItems } from '../../../domain/media/mediaQuery';
import type { MediaItem } from '../../../domain/records';
import { useMediaItems } from '../data/useRecords';

/** The game's items by minute, then those that have none. */
export function useGameMedia(gameId: string): readonly MediaItem[] {
  return selectMediaItems(useMediaItems(), { gameId });
}
