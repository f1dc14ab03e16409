import { create } from 'zustand';
import { deviceFiles } from '../../src/services/media/deviceFiles';
import type { MediaStore } from '../../src/services/media/mediaStore';
import { createId } from '../../src/utils/createId';
import { createLocalMediaStore, type MediaStoreMode } from './createLocalMediaStore';

export const useMediaStoreMode = create<MediaStoreMode>(() => 'normal');

export const localMediaStore: MediaStore = createLocalMediaStore(deviceFiles, createId, useMediaStoreMode.getState);
