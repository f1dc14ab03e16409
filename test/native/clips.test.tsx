import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { buildLiveGame, buildPlayer } from '../../dev/client/changeBuilders';
import { MINUTE_MS } from '../../domain/utils/time';
import { buildFileTypeBox, buildVideo } from '../support/data/videoFiles';
import { createMemoryMediaStore } from '../support/memory/memoryMediaStore';
import { pressButton } from '../support/native/controls';
import { createLoadingPlayer, createManipulatorContext, writeCacheFile } from '../support/native/phoneMediaFakes';
import { renderApp, restartApp } from '../support/native/renderApp';

jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SUMMARY_PATH = 'games/game/live';
const CLIP_BUTTON_NAME = 'Play the clip from minute 12';
const picker = jest.mocked(ImagePicker);

function createCameraResult(bytes: Buffer) {
  return { canceled: false as const, assets: [{ uri: writeCacheFile(bytes), width: 0, height: 0 }] };
}

/** Opens Live log from the summary of a game paused at 12 minutes, and starts the video camera. */
async function recordClip(mediaStore = createMemoryMediaStore()) {
  const clock = { elapsedMs: 12 * MINUTE_MS, runningSince: null };
  const changes = [buildPlayer({ id: 'maya' }), buildLiveGame('maya', { id: 'live', clock })];
  const server = await renderApp({ changes, path: SUMMARY_PATH, services: { mediaStore } });
  await pressButton(/^Resume/);
  await pressButton('Camera');
  await pressButton('Record video');
  return server;
}

async function openClipFromTimeline() {
  await screen.findByText('Clip saved');
  await pressButton('Back');
  await pressButton(CLIP_BUTTON_NAME);
  fireEvent(await screen.findByTestId('viewer-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

/** Waits until the viewer has a player whose source starts with `scheme`, and reports that source as loaded. */
async function loadPlayer(scheme: string) {
  const getPlayer = () => screen.UNSAFE_getByType('VideoView' as never).props.player;
  await waitFor(() => expect(getPlayer().source).toContain(scheme));
  act(() => getPlayer().emit('statusChange', { status: 'readyToPlay' }));
  return getPlayer();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext as never);
  jest.mocked(createVideoPlayer).mockImplementation(() => createLoadingPlayer() as never);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
  picker.launchCameraAsync.mockResolvedValue(createCameraResult(buildVideo()));
});

test('a clip taken on Live log plays from its minute of the timeline', async () => {
  await recordClip();
  await openClipFromTimeline();
  expect((await loadPlayer('memory:')).play).toHaveBeenCalled();
});

test('a playing clip keeps its position when its upload completes', async () => {
  const mediaStore = createMemoryMediaStore();
  let completeUpload!: () => void;
  const completion = new Promise<void>((resolve) => (completeUpload = resolve));
  await recordClip({ ...mediaStore, upload: (...args) => completion.then(() => mediaStore.upload(...args)) });
  await openClipFromTimeline();
  (await loadPlayer('file:')).emit('timeUpdate', { currentTime: 4 });

  completeUpload();

  expect((await loadPlayer('memory:')).seekBy).toHaveBeenCalledWith(4);
});

test('a clip reaches its minute when the app is killed while the camera is open', async () => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  const server = await recordClip();
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  picker.getPendingResultAsync.mockResolvedValueOnce(createCameraResult(buildVideo()));

  await restartApp(server, { path: SUMMARY_PATH });

  expect(await screen.findByRole('button', { name: CLIP_BUTTON_NAME })).toBeOnTheScreen();
});

test('on iOS alone, the sheet is hidden while the camera is open', async () => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  await recordClip();
  expect(screen.queryAllByText('Record video')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test.each([
  ['Cancel', 0],
  ['Save anyway', 1],
])('a copy that would keep its location is shared only with consent: %s', async (answer, expectedShareCount) => {
  picker.launchCameraAsync.mockResolvedValue(createCameraResult(buildFileTypeBox('mp42')));
  await recordClip();
  await pressButton('Save a copy');
  await screen.findByText('The location can’t be removed');

  await pressButton(answer);

  await screen.findByRole('button', { name: 'Save a copy', busy: false });
  expect(shareAsync).toHaveBeenCalledTimes(expectedShareCount);
});
