import { randomUUID } from 'node:crypto';
import type { DeviceFiles, MediaCodec } from '../../../src/services/media/platformTypes';
import { applyPatches, createByteSource } from '../data/videoFiles';

export const JPEG_BYTES = Buffer.from('ffd8ffe000104a4649460001', 'hex');
export const ENCODED_PHOTO_BYTES = 3000;

/** A file system whose files are padded with zeros up to their size, and a codec that decodes anything. */
export function createMemoryPlatform() {
  const filesByUri = new Map<string, { bytes: Buffer; sizeBytes: number }>();

  function getFile(uri: string) {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`No file at uri=${uri}`);
    return file;
  }

  function addTemporaryFile(bytes: Buffer, sizeBytes = bytes.length) {
    const uri = `cache/${randomUUID()}`;
    filesByUri.set(uri, { bytes, sizeBytes });
    return uri;
  }

  function listUris(prefix: string) {
    return [...filesByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  const files: DeviceFiles = {
    openFile: async (uri) => ({ ...createByteSource(getFile(uri).bytes, getFile(uri).sizeBytes), uri, close() {} }),
    readJpegDataUri: async (uri) => `data:image/jpeg;base64,${getFile(uri).bytes.toString('base64')}`,
    async patchFile(uri, patches) {
      filesByUri.set(uri, { ...getFile(uri), bytes: applyPatches(getFile(uri).bytes, patches) });
      return uri;
    },
    async importFile(uri, path) {
      filesByUri.set(`documents/${path}`, getFile(uri));
      filesByUri.delete(uri);
    },
    copyFile: async (uri, path) => void filesByUri.set(`documents/${path}`, getFile(uri)),
    getUri: async (path) => (filesByUri.has(`documents/${path}`) ? `documents/${path}` : null),
    removePath: async (path) => listUris(`documents/${path}`).forEach((uri) => filesByUri.delete(uri)),
    releaseTemporaryFile: (uri) => void filesByUri.delete(uri),
  };

  const codec: MediaCodec = {
    encodeJpeg: async () => addTemporaryFile(JPEG_BYTES, ENCODED_PHOTO_BYTES),
    createPoster: async () => ({ uri: addTemporaryFile(JPEG_BYTES), durationSec: 7 }),
  };

  return { files, codec, addTemporaryFile, getFile, listUris };
}
