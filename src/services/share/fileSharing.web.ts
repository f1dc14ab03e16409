import { createFileName } from '../../../domain/utils/fileNames';
import { deviceFiles } from '../media/deviceFiles';
import { readBlob } from '../media/objectUrls';
import type { FileSharing } from './shareTypes';

const DIRECTORY_NAME = 'shared';

let downloadUrl = '';

function downloadBlob(blob: Blob, fileName: string): void {
  URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
}

function removeSharedFiles(): Promise<void> {
  return deviceFiles.removePath(DIRECTORY_NAME);
}

export const fileSharing: FileSharing = {
  removeSharedFiles,
  async shareFile(uri, { baseName, extension }) {
    downloadBlob(await readBlob(uri), createFileName(baseName, extension));
  },
  async createFile({ baseName, extension }) {
    await removeSharedFiles();
    const fileName = createFileName(baseName, extension);
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(DIRECTORY_NAME, { create: true });
    const handle = await directory.getFileHandle(fileName, { create: true });
    const writable = await handle.createWritable();
    return {
      write: (bytes) => writable.write(bytes.slice()),
      close: () => writable.close(),
      share: async () => downloadBlob(await handle.getFile(), fileName),
      async discard() {
        await writable.abort();
        await removeSharedFiles();
      },
    };
  },
};
