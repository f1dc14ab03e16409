import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { buildMediaItem, buildPlayer } from '../../dev/client/changeBuilders';
import { wipeAccountMedia } from '../../src/services/media/accountMedia';
import { deviceFiles } from '../../src/services/media/deviceFiles';
import { mediaCodec } from '../../src/services/media/mediaCodec';
import { mediaPicker } from '../../src/services/media/mediaPicker';
import type { UploadFile } from '../../src/services/media/mediaStore';
import { JPEG_BYTES } from '../support/memory/memoryMediaPlatform';
import { createMemoryMediaStore } from '../support/memory/memoryMediaStore';
import { pressButton, typeText } from '../support/native/controls';
import { createLoadingPlayer, createManipulatorContext, writeCacheFile } from '../support/native/phoneMediaFakes';
import { renderApp } from '../support/native/renderApp';
import { buildFileTypeBox, buildVideo, LOCATION_TEXT } from '../support/data/videoFiles';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = jest.mocked(ImagePicker);

function createPickerResult(bytes: Buffer, reported: Partial<ImagePicker.ImagePickerAsset> = {}) {
  return { canceled: false as const, assets: [{ uri: writeCacheFile(bytes), width: 0, height: 0, ...reported }] };
}

/** The store never answers, so an uploaded file stays on the phone. */
async function renderUploadForm() {
  const upload = jest.fn((_file: UploadFile) => new Promise<never>(() => undefined));
  const server = await renderApp({
    path: 'add-media',
    services: { mediaStore: { ...createMemoryMediaStore(), upload } },
  });

  async function uploadPickedFile() {
    await screen.findByRole('button', { name: /^Remove / });
    await pressButton('Upload');
    await screen.findByRole('progressbar');
    await waitFor(() => expect(upload).toHaveBeenCalled());
    return new File(upload.mock.calls[0]![0].uri);
  }
  return { server, uploadPickedFile };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext as never);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' } as never);
});

describe('the upload form', () => {
  test('measures a video itself, whatever the picker reports, and removes its location', async () => {
    const video = buildVideo({ durationSec: 42 });
    const reported = { type: 'image', fileName: null, fileSize: 1, duration: 42_000 } as const;
    picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(video, reported));
    jest.mocked(createVideoPlayer).mockImplementationOnce(() => createLoadingPlayer() as never);
    const { server, uploadPickedFile } = await renderUploadForm();
    await pressButton('Choose from gallery');

    const uploadedBytes = Buffer.from((await uploadPickedFile()).bytesSync());
    expect([uploadedBytes.length, uploadedBytes.includes(LOCATION_TEXT)]).toEqual([video.length, false]);
    expect(server.listRecords('media')).toMatchObject([{ kind: 'video', sizeBytes: video.length, durationSec: 42 }]);
  });

  test('shows Preparing while a HEIC photo downloads from iCloud, then stores it as a JPEG', async () => {
    let finishDownload!: () => void;
    picker.launchImageLibraryAsync.mockImplementation(async (options) => {
      if (!options?.shouldDownloadFromNetwork) throw new Error('PHPhotosErrorDomain error 3164');
      await new Promise<void>((resolve) => (finishDownload = resolve));
      return createPickerResult(Buffer.concat([buildFileTypeBox('heic'), Buffer.from(LOCATION_TEXT)]));
    });
    const { uploadPickedFile } = await renderUploadForm();
    await pressButton('Choose from gallery');
    expect(await screen.findByText('Preparing…')).toBeOnTheScreen();
    finishDownload();
    expect(Buffer.from((await uploadPickedFile()).bytesSync())).toEqual(JPEG_BYTES);
  });

  test('keeps a shot in the document directory, and stores no absolute path', async () => {
    picker.launchCameraAsync.mockResolvedValue(createPickerResult(JPEG_BYTES));
    const { uploadPickedFile } = await renderUploadForm();
    await pressButton('Take photo');
    expect((await uploadPickedFile()).uri).toContain(Paths.document.uri);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('file://');
  });

  test('retries all failed files with one tap', async () => {
    const assets = [JPEG_BYTES, JPEG_BYTES].flatMap((bytes) => createPickerResult(bytes).assets);
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
    const mediaStore = createMemoryMediaStore();
    jest
      .spyOn(mediaStore, 'upload')
      .mockRejectedValueOnce(new Error('refused'))
      .mockRejectedValueOnce(new Error('refused'));
    await renderApp({ path: 'add-media', services: { mediaStore } });
    await pressButton('Choose from gallery');
    await screen.findByRole('button', { name: 'Remove File 2' });
    await pressButton('Upload');
    await pressButton('Retry all');
    expect(await screen.findByText('2 of 2 uploaded')).toBeOnTheScreen();
  });

  test('explains a denied camera and opens the settings', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);
    await renderUploadForm();
    await pressButton('Record video');
    expect(await screen.findByText(/^Bootnotes needs the camera/)).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('says that uploads are not available when there is no store', async () => {
    await renderApp({ path: 'add-media' });
    expect(await screen.findByText('Uploads are not available in this build')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
  });
});

describe('the other screens', () => {
  test('a player’s item opens in the viewer, where its caption can be edited', async () => {
    const player = buildPlayer();
    const changes = [player, buildMediaItem({ playerId: player.payload.id }), buildMediaItem()];
    await renderApp({ changes, path: `players/player-media/${player.payload.id}` });
    await pressButton(/^Photo, /);
    await pressButton('Edit');
    await typeText('Caption', 'Top corner');
    await pressButton('Save');
    expect(await screen.findByText('Top corner')).toBeOnTheScreen();
  });

  test.each(['photo', 'video'] as const)('the viewer shows an uploaded %s', async (kind) => {
    const mediaStore = createMemoryMediaStore();
    const item = buildMediaItem({ kind, caption: 'Top corner' });
    const mediaId = item.payload.id;
    const server = await renderApp({ changes: [item], path: `viewer/${mediaId}`, services: { mediaStore } });
    await server.callFunction('finishUpload', { mediaId, stored: await mediaStore.upload({} as never, jest.fn()) });
    focusManager.onFocus();
    fireEvent(await screen.findByTestId('viewer-frame'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
    expect(await screen.findByLabelText(/: Top corner$/)).toBeOnTheScreen();
  });

  test('the largest file is listed first and can be deleted', async () => {
    await renderApp({
      changes: [1e6, 3e6, 2e6].map((sizeBytes) => buildMediaItem({ sizeBytes })),
      path: 'account/largest-files',
    });
    fireEvent.press((await screen.findAllByRole('button', { name: /^Delete Photo/ }))[0]!);
    await pressButton('Delete');
    expect(await screen.findByText('2 items · 3 MB')).toBeOnTheScreen();
  });
});

describe('the phone’s services', () => {
  test('the camera is asked for video alone, since Android takes a photo when asked for both', async () => {
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    await mediaPicker.capture('video');
    expect(picker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['videos'], videoMaxDuration: 180 });
  });

  test('the gallery opens with no permission request, and still reports a denial', async () => {
    picker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked video'));
    picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' } as never);
    expect((await mediaPicker.pickFromGallery({ isPhotoOnly: false, maxCount: 5 })).failure).toBe('galleryDenied');
    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a pending camera result is read, and a pending error is not', async () => {
    const result = createPickerResult(JPEG_BYTES);
    picker.getPendingResultAsync.mockResolvedValueOnce(result).mockResolvedValueOnce({ code: 'ERR', message: '' });
    expect(await mediaPicker.getPendingCapture()).toEqual({ uri: result.assets[0]!.uri, name: null });
    expect(await mediaPicker.getPendingCapture()).toBeNull();
  });

  test('a video that the phone cannot decode is rejected, and its player released', async () => {
    const player = createLoadingPlayer('error');
    jest.mocked(createVideoPlayer).mockReturnValueOnce(player as never);
    await expect(mediaCodec.createPoster('file:///clip.mp4', { maxEdge: 640, quality: 1 })).rejects.toThrow(
      'status=error',
    );
    expect(player.release).toHaveBeenCalled();
  });

  test('a file outside the cache is never changed or deleted', async () => {
    const original = new File(Paths.document, 'original.mp4');
    original.write('original');
    const patchedUri = await deviceFiles.patchFile(original.uri, [{ offset: 0, bytes: new TextEncoder().encode('O') }]);
    deviceFiles.releaseTemporaryFile(original.uri);
    expect([original.textSync(), new File(patchedUri).textSync()]).toEqual(['original', 'Original']);
  });

  test('wiping an account deletes its waiting files and no other account’s', async () => {
    for (const uid of ['leaving', 'staying'])
      await deviceFiles.importFile(writeCacheFile(JPEG_BYTES), `uploads/${uid}/a.jpg`);
    await wipeAccountMedia('leaving');
    expect(['leaving', 'staying'].map((uid) => new Directory(Paths.document, 'uploads', uid).exists)).toEqual([
      false,
      true,
    ]);
  });
});
