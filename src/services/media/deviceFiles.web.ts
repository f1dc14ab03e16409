import type { BytePatch } from '../../../domain/media/bytes';
import { readBlob, registerObjectUrl, releaseObjectUrl } from './objectUrls';
import type { DeviceFiles } from './platformTypes';

const urlsByPath = new Map<string, string>();

async function resolvePath(path: string, create: boolean): Promise<[FileSystemDirectoryHandle, string]> {
  const directoryNames = path.split('/');
  const name = directoryNames.pop() ?? path;
  let directory = await navigator.storage.getDirectory();
  for (const directoryName of directoryNames) directory = await directory.getDirectoryHandle(directoryName, { create });
  return [directory, name];
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function releasePathUrls(path: string): void {
  for (const [filePath, url] of urlsByPath) {
    if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
    releaseObjectUrl(url);
    urlsByPath.delete(filePath);
  }
}

/** The browser streams the blob to a swap file, which replaces the empty destination on `close`. */
async function writeFile(uri: string, path: string): Promise<void> {
  const blob = await readBlob(uri);
  const [directory, name] = await resolvePath(path, true);
  const writable = await (await directory.getFileHandle(name, { create: true })).createWritable();
  await writable.write(blob);
  await writable.close();
  releasePathUrls(path);
}

/** A slice of a blob is a reference, so this copies none of the file. */
function applyPatches(blob: Blob, patches: readonly BytePatch[]): Blob {
  const parts: BlobPart[] = [];
  let end = 0;
  for (const { offset, bytes } of [...patches].sort((left, right) => left.offset - right.offset)) {
    parts.push(blob.slice(end, offset), bytes.subarray(Math.max(0, end - offset)));
    end = Math.max(end, offset + bytes.length);
  }
  return new Blob([...parts, blob.slice(end)]);
}

async function getFileUrl(path: string): Promise<string | null> {
  const [directory, name] = await resolvePath(path, false);
  const file = await (await directory.getFileHandle(name)).getFile();
  if (file.size === 0) return null;
  const url = urlsByPath.get(path) ?? registerObjectUrl(file);
  urlsByPath.set(path, url);
  return url;
}

async function removeEntry(path: string): Promise<void> {
  const [directory, name] = await resolvePath(path, false);
  await directory.removeEntry(name, { recursive: true });
}

/** The origin's private file system, which survives a reload. */
export const deviceFiles: DeviceFiles = {
  async openFile(uri) {
    const blob = await readBlob(uri);
    return {
      uri,
      sizeBytes: blob.size,
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  },
  async readJpegDataUri(uri) {
    const blob = await readBlob(uri);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },
  async patchFile(uri, patches) {
    return patches.length === 0 ? uri : registerObjectUrl(applyPatches(await readBlob(uri), patches));
  },
  async importFile(uri, path) {
    await writeFile(uri, path);
    releaseObjectUrl(uri);
  },
  copyFile: writeFile,
  getUri: (path) => getFileUrl(path).catch(ignoreNotFound),
  async removePath(path) {
    await removeEntry(path).catch(ignoreNotFound);
    releasePathUrls(path);
  },
  releaseTemporaryFile: releaseObjectUrl,
};
