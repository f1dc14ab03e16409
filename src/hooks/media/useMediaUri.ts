import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../../domain/utils/time';
import { useMediaLibrary } from '../../context/MediaContext';
import type { FileVariant } from '../../services/media/mediaStore';
import { useRecord } from '../data/useRecords';

/** A store may sign its URLs with an expiry, so an older one is requested again when it is next shown. */
const URL_STALE_TIME_MS = 10 * MINUTE_MS;

/** Returns undefined while loading, and null when this device cannot get the file. */
export function useMediaUri(mediaId: string | null, variant: FileVariant): string | null | undefined {
  const library = useMediaLibrary();
  const isLoaded = useStore(library.store, (state) => state.isLoaded);
  const isLocal = useStore(library.store, (state) => mediaId !== null && state.localFiles.has(mediaId));
  const remoteId = useRecord('media', mediaId)?.remoteId ?? null;
  const hasFile = isLocal || remoteId !== null;

  const { data, isError } = useQuery({
    queryKey: ['mediaUri', mediaId, variant, isLocal ? null : remoteId],
    queryFn: () => (mediaId === null ? null : library.getUri(mediaId, variant)),
    enabled: hasFile,
    networkMode: 'always',
    staleTime: URL_STALE_TIME_MS,
    gcTime: Infinity,
    retry: 1,
    refetchOnWindowFocus: false,
    refetchOnReconnect: true,
    // The image stays visible while its source changes from the local file to the store.
    placeholderData: (previousUri, previousQuery) => (previousQuery?.queryKey[1] === mediaId ? previousUri : undefined),
  });

  if (!hasFile) return isLoaded ? null : undefined;
  return isError ? (data ?? null) : data;
}
