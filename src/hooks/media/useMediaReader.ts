import { useMediaLibrary } from '../../context/MediaContext';
import type { MediaReader } from '../../services/media/mediaReader';

export function useMediaReader(): MediaReader {
  return useMediaLibrary().reader;
}
