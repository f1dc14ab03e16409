import { getFileExtension } from '../../domain/media/fileTypes';
import type { FileVariant, MediaStore } from '../../src/services/media/mediaStore';
import type { DeviceFiles } from '../../src/services/media/platformTypes';

export type MediaStoreMode = 'normal' | 'slow' | 'failing';

const STORE_DIRECTORY = 'media-store';
const PROGRESS_STEP_COUNT = 10;
const FAILURE_STEP = 6;
const STEP_DELAYS_MS: Readonly<Record<MediaStoreMode, number>> = { normal: 15, slow: 1500, failing: 60 };

function getPath(remoteId: string, variant: FileVariant): string {
  return `${STORE_DIRECTORY}/${variant}/${remoteId}${variant === 'thumbnail' ? '.jpg' : ''}`;
}

/** A `MediaStore` that keeps files on this device, so another device cannot load them. */
export function createLocalMediaStore(
  files: DeviceFiles,
  createId: () => string,
  getMode: () => MediaStoreMode,
): MediaStore {
  async function removeFiles(remoteId: string): Promise<void> {
    await files.removePath(getPath(remoteId, 'original'));
    await files.removePath(getPath(remoteId, 'thumbnail'));
  }

  return {
    async upload(file, onProgress, signal) {
      for (let step = 1; step < PROGRESS_STEP_COUNT; step += 1) {
        await new Promise((resolve) => setTimeout(resolve, STEP_DELAYS_MS[getMode()]));
        if (signal?.aborted) throw new Error(`The upload was aborted at step=${step}`);
        if (step >= FAILURE_STEP && getMode() === 'failing') throw new Error('The upload failed with mode=failing');
        onProgress(step / PROGRESS_STEP_COUNT);
      }

      const remoteId = `${createId()}.${getFileExtension(file)}`;
      try {
        await files.copyFile(file.thumbnailUri, getPath(remoteId, 'thumbnail'));
        await files.copyFile(file.uri, getPath(remoteId, 'original'));
      } catch (error) {
        await removeFiles(remoteId);
        throw error;
      }
      onProgress(1);
      return { remoteId, url: getPath(remoteId, 'original'), thumbUrl: getPath(remoteId, 'thumbnail') };
    },
    async remove(remoteId) {
      if (getMode() === 'failing') throw new Error('The removal failed with mode=failing');
      await removeFiles(remoteId);
    },
    urlFor: (remoteId, variant = 'original') => files.getUri(getPath(remoteId, variant)),
  };
}
