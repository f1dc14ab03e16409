import { randomUUID } from 'node:crypto';
import type { MediaStore, UploadFile } from '../../../src/services/media/mediaStore';

/** Accepts every upload at once, and keeps only its description. */
export function createMemoryMediaStore() {
  const storedFiles = new Map<string, UploadFile>();
  const mediaStore: MediaStore = {
    async upload(file, onProgress) {
      const remoteId = randomUUID();
      storedFiles.set(remoteId, file);
      onProgress(1);
      return { remoteId, url: `memory://original/${remoteId}`, thumbUrl: `memory://thumbnail/${remoteId}` };
    },
    async remove(remoteId) {
      storedFiles.delete(remoteId);
    },
    async urlFor(remoteId, variant = 'original') {
      return storedFiles.has(remoteId) ? `memory://${variant}/${remoteId}` : null;
    },
  };
  return { ...mediaStore, storedFiles };
}
