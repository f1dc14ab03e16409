import { storedFileSchema } from '../../domain/media/uploadProtocol';
import type { MediaStore, UploadFile } from '../../src/services/media/mediaStore';
import { JPEG_BYTES } from '../support/memory/memoryMediaPlatform';
import { buildVideo } from '../support/data/videoFiles';

interface MediaStoreFixture {
  store: MediaStore;
  /** Writes a file that `store` can read, and returns its URI. */
  writeFile(bytes: Buffer): string | Promise<string>;
  /** Reads a URI from `writeFile` or a URL from `urlFor`. */
  readUrl(url: string): Uint8Array | Promise<Uint8Array>;
}

/** The behaviour that the app relies on. Run it for each `MediaStore` implementation. */
export function describeMediaStoreContract(name: string, createFixture: () => MediaStoreFixture) {
  describe(`${name} fulfils the MediaStore contract`, () => {
    const video = buildVideo();
    let fixture: MediaStoreFixture;
    let store: MediaStore;
    let file: UploadFile;

    const uploadFile = () => store.upload(file, jest.fn());
    const readBytes = async (url: string | null) => Buffer.from(await fixture.readUrl(url!));

    beforeEach(async () => {
      fixture = createFixture();
      store = fixture.store;
      const uris = { uri: await fixture.writeFile(video), thumbnailUri: await fixture.writeFile(JPEG_BYTES) };
      file = { ...uris, kind: 'video', mimeType: 'video/mp4', sizeBytes: video.length };
    });

    test('returns a result that the server accepts', async () => {
      expect(storedFileSchema.safeParse(await uploadFile()).error).toBeUndefined();
    });

    test('serves the bytes that it was given', async () => {
      expect(await readBytes(await store.urlFor((await uploadFile()).remoteId))).toEqual(video);
    });

    test('serves a JPEG thumbnail', async () => {
      const thumbnail = await readBytes(await store.urlFor((await uploadFile()).remoteId, 'thumbnail'));
      expect(thumbnail.subarray(0, 3)).toEqual(JPEG_BYTES.subarray(0, 3));
    });

    test('leaves the source file in place', async () => {
      await uploadFile();
      expect(await readBytes(file.uri)).toEqual(video);
    });

    test('reports progress that rises to 1', async () => {
      const reports = [0];
      await store.upload(file, (progress) => reports.push(progress));
      expect(reports).toEqual([...reports].sort((left, right) => left - right));
      expect(reports.at(-1)).toBe(1);
    });

    test('rejects an aborted upload', async () => {
      const controller = new AbortController();
      const upload = store.upload(file, jest.fn(), controller.signal);
      controller.abort();
      await expect(upload).rejects.toBeDefined();
    });

    test('removes a file with its thumbnail', async () => {
      const { remoteId } = await uploadFile();
      await store.remove(remoteId);
      expect([await store.urlFor(remoteId), await store.urlFor(remoteId, 'thumbnail')]).toEqual([null, null]);
    });

    test('accepts a repeated removal', async () => {
      const { remoteId } = await uploadFile();
      await store.remove(remoteId);
      await expect(store.remove(remoteId)).resolves.toBeUndefined();
    });

    test('keeps a second upload of a file when the first is removed', async () => {
      const [first, second] = [await uploadFile(), await uploadFile()];
      await store.remove(first.remoteId);
      expect(await readBytes(await store.urlFor(second.remoteId))).toEqual(video);
    });
  });
}
