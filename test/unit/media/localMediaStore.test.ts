import { randomUUID } from 'node:crypto';
import { createLocalMediaStore } from '../../../dev/media/createLocalMediaStore';
import { describeMediaStoreContract } from '../../contracts/mediaStoreContract';
import { createMemoryPlatform, JPEG_BYTES } from '../../support/memory/memoryMediaPlatform';

describeMediaStoreContract('The local store', () => {
  const { files, addTemporaryFile, getFile } = createMemoryPlatform();
  const store = createLocalMediaStore(files, randomUUID, () => 'normal');
  return { store, writeFile: addTemporaryFile, readUrl: (url) => getFile(url).bytes };
});

test('a local store that is set to fail keeps nothing', async () => {
  const { files, addTemporaryFile, listUris } = createMemoryPlatform();
  const uri = addTemporaryFile(JPEG_BYTES);
  const file = { uri, thumbnailUri: uri, kind: 'photo', mimeType: 'image/jpeg', sizeBytes: JPEG_BYTES.length } as const;
  await expect(createLocalMediaStore(files, randomUUID, () => 'failing').upload(file, jest.fn())).rejects.toThrow();
  expect(listUris('documents/')).toEqual([]);
});
