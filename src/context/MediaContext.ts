import { createContext, use } from 'react';
import type { MediaLibrary } from '../stores/media/mediaLibrary';

export const MediaContext = createContext<MediaLibrary | null>(null);

export function useMediaLibrary(): MediaLibrary {
  const library = use(MediaContext);
  if (!library) throw new Error('useMediaLibrary must be called inside MediaProvider');
  return library;
}
