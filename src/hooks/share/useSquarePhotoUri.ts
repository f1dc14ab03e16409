import { useQuery } from '@tanstack/react-query';
import type { MediaItem } from '../../../domain/records';
import { POSTER_PIXEL_WIDTH } from '../../config/shareArtwork';
import { useMediaReader } from '../media/useMediaReader';

/** Returns undefined while loading, and null when `photo` is null or this device cannot get its file. */
export function useSquarePhotoUri(photo: MediaItem | null): string | null | undefined {
  const { readImageDataUri } = useMediaReader();
  const { data } = useQuery({
    queryKey: ['squarePhotoUri', photo?.id],
    queryFn: () => photo && readImageDataUri(photo, { maxEdge: POSTER_PIXEL_WIDTH, aspectRatio: 1 }),
    enabled: photo !== null,
    networkMode: 'always',
    // Only a photo that was unavailable is read again.
    staleTime: (query) => (query.state.data === null ? 0 : Infinity),
    refetchOnReconnect: true,
    gcTime: 0,
  });
  return photo && data;
}
