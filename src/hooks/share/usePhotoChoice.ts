import { useState } from 'react';
import type { MediaItem, Player } from '../../../domain/records';
import { getSeasonYear } from '../../../domain/seasons';
import { useMediaItems, useSettings } from '../data/useRecords';

const MAX_OPTION_COUNT = 24;

export interface PhotoChoice {
  options: readonly MediaItem[];
  photo: MediaItem | null;
  selectPhoto: (photoId: string | null) => void;
}

/**
 * Offers the photos of `gameId`, the player's portrait, then the player's photos of the season. One of the last kind
 * is never the default, since it can show anything.
 */
export function usePhotoChoice(player: Player, seasonYear: number, gameId?: string): PhotoChoice {
  const { seasonStartMonth } = useSettings();
  const photos = useMediaItems().filter(({ kind }) => kind === 'photo');
  const [selectedId, selectPhoto] = useState<string | null>();

  const preferredPhotos = [
    ...photos.filter((photo) => photo.gameId === gameId),
    ...photos.filter(({ id }) => id === player.photoMediaId),
  ];
  const seasonPhotos = photos.filter(
    ({ playerId, date }) => playerId === player.id && getSeasonYear(date, seasonStartMonth) === seasonYear,
  );
  const options = [...new Set([...preferredPhotos, ...seasonPhotos])].slice(0, MAX_OPTION_COUNT);
  const photo = selectedId === undefined ? preferredPhotos[0] : options.find(({ id }) => id === selectedId);
  return { options, photo: photo ?? null, selectPhoto };
}
