import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { buildAction, buildLiveGame, buildPlayer } from '../../dev/client/changeBuilders';
import { isActiveRecord } from '../../domain/records';
import { SECOND_MS } from '../../domain/utils/time';
import { AppText } from '../../src/components/ui/AppText';
import { Touchable } from '../../src/components/ui/Touchable';
import type { MemoryServer } from '../support/memory/memoryServer';
import { renderApp } from '../support/native/renderApp';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// Every visible component ends in one of these two, so their calls list what rendered.
jest.mock('../../src/components/ui/AppText', () => {
  const actual = jest.requireActual('../../src/components/ui/AppText');
  return { ...actual, AppText: jest.fn(actual.AppText) };
});
jest.mock('../../src/components/ui/Touchable', () => {
  const actual = jest.requireActual('../../src/components/ui/Touchable');
  return { ...actual, Touchable: jest.fn(actual.Touchable) };
});

function recordRenders(runStep: () => void) {
  jest.clearAllMocks();
  runStep();
  return {
    texts: jest.mocked(AppText).mock.calls.map(([props]) => props.children),
    controls: jest.mocked(Touchable).mock.calls.map(([props]) => props.summaryLabel ?? props['aria-label']),
  };
}

function firePress(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function runNextTask() {
  act(() => jest.advanceTimersByTime(0));
}

function pressButton(name: string) {
  firePress(name);
  runNextTask();
}

function getServerGames(server: MemoryServer) {
  return [...server.records.values()].filter((record) => isActiveRecord(record, 'game'));
}

async function renderLiveLog() {
  const player = buildPlayer();
  const game = buildLiveGame(player.payload.id);
  const server = await renderApp({ changes: [player, game], path: `live/${game.payload.id}` });
  await screen.findByRole('button', { name: 'Goal' });
  return server;
}

async function renderFollowedGame() {
  const player = buildPlayer();
  const game = buildLiveGame(player.payload.id);
  const action = buildAction(game.payload.id, 'goal');
  Object.assign(action.payload, { deviceId: 'touchline' });
  const server = await renderApp({ changes: [player, game, action], path: `live/${game.payload.id}` });
  await screen.findByRole('button', { name: 'Take over logging' });
  return server;
}

async function countSyncCalls(server: MemoryServer, durationMs: number) {
  const syncSpy = jest.spyOn(server.handlers, 'sync');
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  const callCount = syncSpy.mock.calls.length;
  syncSpy.mockRestore();
  return callCount;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  focusManager.setFocused(true);
});

test('a game is started, logged and finished', async () => {
  const server = await renderApp({ changes: [buildPlayer()], path: 'new-game' });
  fireEvent.changeText(await screen.findByLabelText('Opponent'), 'Oakfield');
  pressButton('Start game');
  await screen.findByRole('button', { name: 'Goal' });

  for (const name of ['Goal', 'Pass lost', 'Assist', 'Undo', 'Stop']) pressButton(name);
  fireEvent.changeText(await screen.findByLabelText('Minutes played'), '60');
  pressButton('Finish game');

  await waitFor(() => expect(getServerGames(server)).toMatchObject([{ status: 'finished', points: 13 }]));
});

test('a tap in a match goes to the selected player', async () => {
  const theo = buildPlayer({ firstName: 'Theo' });
  const server = await renderApp({ changes: [buildPlayer(), theo], path: 'new-game' });
  fireEvent.changeText(await screen.findByLabelText('Opponent'), 'Oakfield');
  pressButton('Everyone');
  pressButton('Start game');

  fireEvent.press(await screen.findByRole('radio', { name: /^Theo,/ }));
  pressButton('Goal');

  await waitFor(() => expect(getServerGames(server)).toMatchObject([{ playerId: theo.payload.id, points: 10 }]));
});

test('a game started by mistake is discarded after a confirmation', async () => {
  const server = await renderLiveLog();
  pressButton('Stop');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard game' }));
  pressButton('Discard');

  await waitFor(() => expect(getServerGames(server)).toEqual([]));
  expect(screen.getByRole('heading', { name: 'Players' })).toBeOnTheScreen();
});

test('a tap plays a haptic', async () => {
  await renderLiveLog();
  pressButton('Goal');
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('Live log keeps the screen awake', async () => {
  await renderLiveLog();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a tap renders Points alone at first', async () => {
  await renderLiveLog();
  pressButton('Goal');

  expect(recordRenders(() => firePress('Assist'))).toEqual({ texts: ['16'], controls: [] });
});

test('the task after a tap renders only its tally, its button and the last-action line', async () => {
  await renderLiveLog();
  pressButton('Goal');
  firePress('Assist');

  expect(recordRenders(runNextTask)).toEqual({ texts: ['2', '1', '0′', 'Assist', '+6'], controls: ['Assist'] });
});

test('a tick renders only the clock', async () => {
  await renderLiveLog();
  pressButton('Start');
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));

  expect(recordRenders(() => act(() => jest.advanceTimersByTime(SECOND_MS)))).toEqual({
    texts: ['00:02', 'Minutes played'],
    controls: ['Clock: 00:02 · Minutes played'],
  });
});

describe('polls in 30 seconds', () => {
  test('a follower makes 20', async () => {
    const server = await renderFollowedGame();
    expect(await countSyncCalls(server, 30 * SECOND_MS)).toBe(20);
  });

  test('the only logging phone makes 3', async () => {
    const server = await renderLiveLog();
    pressButton('Goal');
    await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
    expect(await countSyncCalls(server, 30 * SECOND_MS)).toBe(3);
  });

  test('a follower in the background makes none', async () => {
    const server = await renderFollowedGame();
    act(() => focusManager.setFocused(false));
    expect(await countSyncCalls(server, 30 * SECOND_MS)).toBe(0);
  });

  test('a follower that left the screen makes none', async () => {
    const server = await renderFollowedGame();
    pressButton('Back');
    expect(await countSyncCalls(server, 30 * SECOND_MS)).toBe(0);
  });
});
