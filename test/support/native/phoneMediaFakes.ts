import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { JPEG_BYTES } from '../memory/memoryMediaPlatform';

export function writeCacheFile(bytes: Buffer) {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** As on phones, it saves only pixels, to a new file in the cache. */
export function createManipulatorContext() {
  const image = {
    width: 4032,
    height: 3024,
    saveAsync: async () => ({ uri: writeCacheFile(JPEG_BYTES) }),
    release: jest.fn(),
  };
  return { crop: jest.fn(), resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
}

/** As on phones, it has no duration and generates no thumbnails until its source has loaded. */
export function createLoadingPlayer(finalStatus = 'readyToPlay') {
  const listeners = new Set<() => void>();
  const player = {
    status: 'loading',
    duration: 0,
    addListener(_event: string, listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    generateThumbnailsAsync: async () => (player.status === 'readyToPlay' ? [{ release: jest.fn() }] : []),
    release: jest.fn(),
  };
  setTimeout(() => {
    Object.assign(player, { status: finalStatus, duration: 10 });
    listeners.forEach((listener) => listener());
  });
  return player;
}
