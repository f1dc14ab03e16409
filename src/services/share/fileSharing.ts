import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileName } from '../../../domain/utils/fileNames';
import { FILE_TYPES, type FileSharing, type SharedFileName } from './shareTypes';

const DIRECTORY_NAME = 'shared';

async function removeSharedFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

async function createDestination({ baseName, extension }: SharedFileName): Promise<File> {
  await removeSharedFiles();
  new Directory(Paths.cache, DIRECTORY_NAME).create();
  return new File(Paths.cache, DIRECTORY_NAME, createFileName(baseName, extension));
}

export const fileSharing: FileSharing = {
  removeSharedFiles,
  async shareFile(uri, name) {
    const file = await createDestination(name);
    await new File(uri).copy(file);
    await shareAsync(file.uri, FILE_TYPES[name.extension]);
  },
  async createFile(name) {
    const file = await createDestination(name);
    file.create();
    const handle = file.open(FileMode.ReadWrite);
    let isOpen = true;

    async function close(): Promise<void> {
      if (isOpen) handle.close();
      isOpen = false;
    }

    return {
      close,
      // A copy, so that the native side receives a whole buffer and not a view into a larger one.
      write: async (bytes) => handle.writeBytes(bytes.slice()),
      share: () => shareAsync(file.uri, FILE_TYPES[name.extension]),
      async discard() {
        await close();
        if (file.exists) file.delete();
      },
    };
  },
};
