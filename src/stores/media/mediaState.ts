import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileRefusal } from '../../../domain/media/fileRefusals';
import type { CallFunction } from '../../services/callFunction';
import type { Capture, LocalFile } from '../../services/media/localFileStorage';
import type { MediaStore } from '../../services/media/mediaStore';
import type { MediaPicker, PickedFile } from '../../services/media/pickerTypes';
import type { MediaPlatform } from '../../services/media/platformTypes';
import type { RemovalList } from '../../services/media/removalList';
import type { KeyValueStorage } from '../../services/sync/keyValueStorage';
import type { Replica } from '../replica';

export interface MediaDependencies extends MediaPlatform {
  readonly replica: Replica;
  readonly requestSync: () => void;
  readonly callFunction: CallFunction;
  readonly mediaStore: MediaStore | undefined;
  readonly picker: MediaPicker;
  readonly storage: KeyValueStorage;
  readonly removalList: RemovalList;
  readonly getTime: () => number;
  readonly createId: () => string;
}

export interface RefusedCapture extends Capture {
  readonly picked: PickedFile;
  readonly refusal: FileRefusal;
}

interface MediaState {
  /** By media id, oldest first. */
  readonly localFiles: ReadonlyMap<string, LocalFile>;
  readonly isLoaded: boolean;
  readonly activeUpload: { readonly mediaId: string; readonly progress: number } | null;
  /** Each is the only copy of a recording, and stays until the user saves or deletes it. */
  readonly refusedCaptures: readonly RefusedCapture[];
}

export type MediaStateStore = StoreApi<MediaState>;

export function createMediaStateStore(): MediaStateStore {
  return createStore<MediaState>(() => ({
    localFiles: new Map(),
    isLoaded: false,
    activeUpload: null,
    refusedCaptures: [],
  }));
}
