import { useState } from 'react';
import type { MediaItem } from '../../domain/records';

const MAX_OPTION_COUNT = 24;

export interface PhotoChoice {
  options: readonly MediaItem[];
  photo: MediaItem | null;
  selectPhoto: (photoId: string | null) => void;
}

/** The first photo of `candidates` is selected until the user chooses, or if the chosen one is no longer among them. */
export function usePhotoChoice(candidates: readonly (MediaItem | undefined)[]): PhotoChoice {
  const [selectedId, selectPhoto] = useState<string | null>();
  const options = [...new Set(candidates)]
    .filter((item): item is MediaItem => item?.kind === 'photo')
    .slice(0, MAX_OPTION_COUNT);
  const selectedPhoto = options.find(({ id }) => id === selectedId) ?? options[0] ?? null;
  return { options, photo: selectedId === null ? null : selectedPhoto, selectPhoto };
}
