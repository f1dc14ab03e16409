import { useStore } from 'zustand';
import type { MediaItem } from '../../../domain/records';
import { useMediaLibrary } from '../../context/MediaContext';
import { useServices } from '../../context/ServicesContext';
import type { LocalFile } from '../../services/media/localFileStorage';
import { useExistingMediaIds } from './useExistingMediaIds';
import { useReplicaSelector } from '../data/useReplicaSelector';

/** `elsewhere`: the item is not uploaded, and its file is on another device. */
export type UploadStatus =
  'ready' | 'waiting' | 'offline' | 'uploading' | 'transferFailed' | 'storageFull' | 'elsewhere';

export interface UploadState {
  readonly status: UploadStatus;
  /** From 0 to 1. */
  readonly progress: number;
  readonly hasFailed: boolean;
}

export function useCanUpload(): boolean {
  return useServices().mediaStore !== undefined;
}

export function useLocalFile(mediaId: string): LocalFile | undefined {
  return useStore(useMediaLibrary().store, (state) => state.localFiles.get(mediaId));
}

/** The files on this device whose items are not uploaded yet, oldest first. */
export function useWaitingFiles(): LocalFile[] {
  const localFiles = useStore(useMediaLibrary().store, (state) => state.localFiles);
  return useExistingMediaIds([...localFiles.keys()]).flatMap((id) => localFiles.get(id) ?? []);
}

export function useWaitingFileCount(): number {
  return useWaitingFiles().length;
}

export function useUploadState(item: MediaItem): UploadState {
  const { store } = useMediaLibrary();
  const file = useLocalFile(item.id);
  const isLoaded = useStore(store, (state) => state.isLoaded);
  const progress = useStore(store, ({ activeUpload }) =>
    activeUpload?.mediaId === item.id ? activeUpload.progress : null,
  );
  const isOffline = useReplicaSelector((_view, queue) => file !== undefined && queue.isOffline);

  function getStatus(): UploadStatus {
    if (item.status === 'ready') return 'ready';
    if (!file) return isLoaded ? 'elsewhere' : 'waiting';
    if (file.failure) return file.failure;
    if (isOffline) return 'offline';
    return progress !== null || file.stored ? 'uploading' : 'waiting';
  }

  return { status: getStatus(), progress: progress ?? (file?.stored ? 1 : 0), hasFailed: Boolean(file?.failure) };
}
