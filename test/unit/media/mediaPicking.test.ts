import { buildMediaItem } from '../../../dev/client/changeBuilders';
import { createDeleteChange } from '../../../domain/sync/changes';
import { getImageGeometry } from '../../../src/services/media/imageGeometry';
import { MediaPhone, runPendingWork } from '../../support/memory/mediaPhone';
import { ENCODED_PHOTO_BYTES, JPEG_BYTES } from '../../support/memory/memoryMediaPlatform';
import { createMemoryServer } from '../../support/memory/memoryServer';
import { buildBox, buildFileTypeBox, buildVideo, LOCATION_TEXT } from '../../support/data/videoFiles';

let phone: MediaPhone;

async function pickFile(bytes: Buffer, sizeBytes?: number) {
  const { ids, refusals } = await phone.pickFiles([phone.createPickedFile(bytes, sizeBytes)]);
  return refusals[0] ?? phone.library.localFiles.getFile(ids[0]!)!;
}

async function fillStorage() {
  const ids: string[] = [];
  for (let index = 0; index < 10; index += 1) ids.push(await phone.addVideo(200e6));
  return ids;
}

function listItems() {
  return phone.device.replica.view.mediaItems.getAll();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await MediaPhone.create(createMemoryServer({ plan: 'bronze' }));
});

afterEach(() => {
  phone.library.stop();
  jest.clearAllTimers();
});

describe('checks', () => {
  test.each([
    ['a photo of exactly 20 MB', JPEG_BYTES, 20e6, { sizeBytes: ENCODED_PHOTO_BYTES }],
    ['a photo one byte larger', JPEG_BYTES, 20e6 + 1, { reason: 'tooLarge', kind: 'photo' }],
    ['a video of exactly 200 MB', buildVideo(), 200e6, { sizeBytes: 200e6 }],
    ['a video one byte larger', buildVideo(), 200e6 + 1, { reason: 'tooLarge', kind: 'video' }],
    ['a video a few frames over 3 minutes', buildVideo({ durationSec: 180.07 }), 1e6, { durationSec: 180 }],
    ['a video of 181 seconds', buildVideo({ durationSec: 181 }), 1e6, { reason: 'tooLong' }],
    ['a fragmented video', buildVideo({ movieBoxes: [buildBox('mvex')] }), 1e6, { durationSec: 7 }],
    ['a truncated video', buildVideo().subarray(0, 80), 80, { reason: 'undecodable', format: 'MP4' }],
    ['a HEIC photo', buildFileTypeBox('heic'), 1e6, { mimeType: 'image/jpeg' }],
    ['an empty file', Buffer.alloc(0), 0, { reason: 'unsupportedType' }],
  ])('%s', async (_name, bytes, sizeBytes, expected) => {
    expect(await pickFile(bytes, sizeBytes)).toMatchObject(expected);
  });

  test('an oversized photo is refused before it is decoded', async () => {
    const encodeJpeg = jest.spyOn(phone.platform.codec, 'encodeJpeg');
    await pickFile(JPEG_BYTES, 21e6);
    expect(encodeJpeg).not.toHaveBeenCalled();
  });

  test('a photo that exceeds the limit as a JPEG is scaled down', async () => {
    jest
      .spyOn(phone.platform.codec, 'encodeJpeg')
      .mockResolvedValueOnce(phone.platform.addTemporaryFile(JPEG_BYTES, 25e6));
    expect(await pickFile(buildFileTypeBox('heic'), 15e6)).toMatchObject({ sizeBytes: ENCODED_PHOTO_BYTES });
  });

  test('one bad file in a pick does not stop the others', async () => {
    const files = [JPEG_BYTES, Buffer.from('a shopping list'), buildVideo()].map((bytes) =>
      phone.createPickedFile(bytes),
    );
    const { ids, refusals } = await phone.pickFiles([...files, { uri: 'cache/purged', name: null }]);
    expect(ids).toHaveLength(2);
    expect(refusals).toEqual([{ reason: 'unsupportedType' }, { reason: 'unreadable' }]);
  });

  test('files past the count limit are refused', async () => {
    const { refusals } = await phone.pickFiles([phone.createPickedFile(), phone.createPickedFile()], 'gallery', 1);
    expect(refusals).toEqual([{ reason: 'tooMany' }]);
  });

  test('a full disk refuses the file and leaves no part of it', async () => {
    const { importFile } = phone.platform.files;
    jest
      .spyOn(phone.platform.files, 'importFile')
      .mockImplementationOnce(importFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    expect(await pickFile(buildVideo())).toEqual({ reason: 'saveFailed' });
    expect(phone.platform.listUris('documents/')).toEqual([]);
  });

  test('the kept copy of a video has no location', async () => {
    const uri = await phone.library.getUri(await phone.addVideo(), 'original');
    expect(phone.platform.getFile(uri!).bytes.includes(LOCATION_TEXT)).toBe(false);
  });
});

describe('reading an item', () => {
  test('opens a file that is still waiting', async () => {
    await phone.addVideo(5e6);
    expect(await phone.library.reader.openMediaFile(listItems()[0]!)).toMatchObject({ sizeBytes: 5e6 });
  });

  test('gives null for a file that is on another phone', async () => {
    await phone.device.commit(buildMediaItem());
    expect(await phone.library.reader.openMediaFile(listItems()[0]!)).toBeNull();
    expect(await phone.library.reader.readImageDataUri(listItems()[0]!, { maxEdge: 100 })).toBeNull();
  });

  test('crops to the centre, and never scales up', () => {
    expect(getImageGeometry({ width: 400, height: 300 }, { maxEdge: 1000, aspectRatio: 1, quality: 1 })).toEqual({
      crop: { originX: 50, originY: 0, width: 300, height: 300 },
      output: { width: 300, height: 300 },
    });
  });
});

describe('the storage check', () => {
  test('counts waiting files, and allows exactly the limit', async () => {
    phone.device.network = 'offline';
    await fillStorage();
    expect(listItems()).toHaveLength(10);
    expect(await pickFile(buildVideo(), 1e6)).toEqual({ reason: 'storageFull', sizeBytes: 1e6, freeBytes: 0 });
  });

  test('counts a file that is being uploaded once', async () => {
    phone.holdNextTransfer();
    await phone.addVideo(200e6);
    await phone.sync();
    await phone.sync();
    expect(phone.library.localFiles.getFreeBytes()).toBe(1.8e9);
  });

  test('frees the bytes of an item deleted offline', async () => {
    const [id] = await fillStorage();
    await phone.sync();
    await phone.device.commit(createDeleteChange('media', id!));
    expect(phone.library.localFiles.getFreeBytes()).toBe(200e6);
  });
});

describe('an unsaved form', () => {
  test('removes its gallery files with no question', async () => {
    const confirmDeletion = jest.fn();
    await (await phone.pickFiles([phone.createPickedFile()])).session.discardUnsavedFiles(confirmDeletion);
    expect(confirmDeletion).not.toHaveBeenCalled();
    expect(phone.platform.listUris('')).toEqual([]);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('asks about its camera shot: deleting=%s leaves %i items', async (answer, itemCount) => {
    const { session } = await phone.pickFiles([phone.createPickedFile()], 'videoCamera');
    await session.discardUnsavedFiles(async () => answer);
    expect(listItems()).toHaveLength(itemCount);
    expect(phone.library.localFiles.listFiles()).toHaveLength(itemCount);
  });

  test('removes a file that its picker delivers after it closed', async () => {
    const { session } = await phone.pickFiles([]);
    const files = [phone.createPickedFile()];
    phone.picker.pickFromGallery.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500, { files })));
    void session.pickFiles({ source: 'gallery', isPhotoOnly: false, maxCount: 1, onAdded: jest.fn() });
    await Promise.all([session.discardUnsavedFiles(jest.fn()), runPendingWork()]);
    expect(phone.platform.listUris('')).toEqual([]);
  });

  test('keeps its camera shot, but not its gallery files, when the app is killed', async () => {
    await phone.pickFiles([phone.createPickedFile()]);
    const { ids } = await phone.pickFiles([phone.createPickedFile()], 'videoCamera');
    await phone.restart();
    expect(listItems()).toMatchObject([{ id: ids[0], status: 'ready' }]);
    expect(phone.platform.listUris('')).toEqual([]);
  });
});

describe('the camera', () => {
  async function openCameraAtMinute(minute: number) {
    const fields = {
      ...(await phone.device.startGame()),
      minute,
      date: '2026-12-12',
      eventType: 'game',
      caption: null,
    } as const;
    phone.picker.capture.mockReturnValue(new Promise(() => undefined));
    void phone.library.captures.openCamera('video', fields);
    await runPendingWork();
    return fields;
  }

  test('pins a clip to its minute although the app was killed while filming', async () => {
    const fields = await openCameraAtMinute(23);
    phone.picker.getPendingCapture.mockResolvedValueOnce(phone.createPickedFile());
    await phone.restart();
    await phone.restart();
    expect(listItems()).toMatchObject([{ ...fields, status: 'ready' }]);
  });

  test('does not pin a later clip to a capture that was abandoned', async () => {
    await openCameraAtMinute(23);
    await phone.restart();
    phone.picker.getPendingCapture.mockResolvedValueOnce(phone.createPickedFile());
    await phone.restart();
    expect(listItems()).toEqual([]);
  });

  test('keeps a refused recording, across a restart too, until the user deletes it', async () => {
    const recording = phone.createPickedFile(buildVideo(), 250e6);
    await phone.pickFiles([recording], 'videoCamera');
    await phone.restart();
    const [refused] = phone.library.store.getState().refusedCaptures;
    expect(refused).toMatchObject({ picked: recording, refusal: { reason: 'tooLarge' } });
    expect(phone.platform.listUris('')).toEqual([recording.uri]);

    await phone.library.captures.discardRefusedCapture(refused!);
    expect(phone.platform.listUris('')).toEqual([]);
  });

  test('can keep a recording for which the plan has no room, and uploads it once there is', async () => {
    const [oldId] = await fillStorage();
    await phone.pickFiles([phone.createPickedFile()], 'videoCamera');
    const file = await phone.library.captures.keepRefusedCapture(phone.library.store.getState().refusedCaptures[0]!);
    phone.library.createStandaloneItems([file!]);
    await phone.sync();
    expect(phone.getServerItem(file!.id).status).toBe('pending');

    await phone.device.commit(createDeleteChange('media', oldId!));
    await phone.sync();
    expect(phone.getServerItem(file!.id).status).toBe('ready');
  });
});
