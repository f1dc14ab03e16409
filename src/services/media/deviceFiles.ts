import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { BytePatch } from '../../../domain/media/bytes';
import { createId } from '../../utils/createId';
import type { DeviceFiles, OpenFile } from './platformTypes';

const REMOTE_URI_PATTERN = /^https?:/;

/** Anything outside the cache may be the user's own original, which is never changed, moved or deleted. */
function isTemporaryUri(uri: string): boolean {
  return uri.startsWith(Paths.cache.uri);
}

function releaseTemporaryFile(uri: string): void {
  try {
    if (isTemporaryUri(uri)) new File(uri).delete();
  } catch {
    // The file was moved, or the system has purged it.
  }
}

function createDestination(path: string): File {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  return destination;
}

async function copyToCache(uri: string): Promise<File> {
  const copy = new File(Paths.cache, createId());
  await new File(uri).copy(copy);
  return copy;
}

function applyPatches(file: File, patches: readonly BytePatch[]): void {
  const handle = file.open(FileMode.ReadWrite);
  try {
    for (const { offset, bytes } of patches) {
      handle.offset = offset;
      // A copy, so that the native side receives a whole buffer and not a view into a larger one.
      handle.writeBytes(bytes.slice());
    }
  } finally {
    handle.close();
  }
}

async function openFile(uri: string): Promise<OpenFile> {
  const isRemote = REMOTE_URI_PATTERN.test(uri);
  const file = isRemote ? await File.downloadFileAsync(uri, new File(Paths.cache, createId())) : new File(uri);
  // `File.slice` reads the whole file, so ranges go through a handle.
  const handle = file.open(FileMode.ReadOnly);
  return {
    uri: file.uri,
    sizeBytes: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (isRemote) releaseTemporaryFile(file.uri);
    },
  };
}

export const deviceFiles: DeviceFiles = {
  openFile,
  releaseTemporaryFile,
  async readJpegDataUri(uri) {
    return `data:image/jpeg;base64,${await new File(uri).base64()}`;
  },
  async patchFile(uri, patches) {
    const file = isTemporaryUri(uri) ? new File(uri) : await copyToCache(uri);
    applyPatches(file, patches);
    return file.uri;
  },
  async importFile(uri, path) {
    await new File(uri).move(createDestination(path), { overwrite: true });
  },
  async copyFile(uri, path) {
    await (await copyToCache(uri)).move(createDestination(path), { overwrite: true });
  },
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async removePath(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? new Directory(Paths.document, path) : new File(Paths.document, path)).delete();
  },
};
