import { create } from 'zustand';
import { deviceFiles } from '../../src/services/media/deviceFiles';
import type { MediaStore } from '../../src/services/media/mediaStore';
import { createId } from '../../src/utils/createId';
import { getSamplePictureUrl } from '../sample/pictures/pictureUrls';
import { createLocalMediaStore, type MediaStoreMode } from './createLocalMediaStore';

export const useMediaStoreMode = create<MediaStoreMode>(() => 'normal');

const deviceStore = createLocalMediaStore(deviceFiles, createId, useMediaStoreMode.getState);

export const localMediaStore: MediaStore = {
  ...deviceStore,
  urlFor: async (remoteId, variant) => (await getSamplePictureUrl(remoteId)) ?? deviceStore.urlFor(remoteId, variant),
};
