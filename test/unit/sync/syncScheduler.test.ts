import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { buildPlayer } from '../../../dev/client/changeBuilders';
import { openNodeReplica } from '../../../dev/client/nodeReplica';
import { CallError } from '../../../domain/errorReasons';
import { MINUTE_MS, SECOND_MS } from '../../../domain/utils/time';
import { startSyncScheduler, type SyncScheduler } from '../../../src/stores/syncScheduler';
import { createMemoryServer } from '../../support/memory/memoryServer';

let scheduler: SyncScheduler;

async function startApp() {
  const server = createMemoryServer();
  const callFunction = jest.fn(server.callFunction);
  const queryClient = new QueryClient();
  const replica = await openNodeReplica({ uid: server.uid, callFunction, queryClient });
  scheduler = startSyncScheduler(replica, queryClient);
  await jest.advanceTimersByTimeAsync(0);
  callFunction.mockClear();
  return { server, callFunction, replica };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  scheduler.stop();
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

test('quick edits share one call', async () => {
  const { callFunction, replica } = await startApp();
  replica.commit([buildPlayer()]);
  await jest.advanceTimersByTimeAsync(100);
  replica.commit([buildPlayer()]);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test.each(['unreachable', 'timeout', 'unauthenticated'] as const)(
  'a sync that fails as %s is retried until it succeeds',
  async (reason) => {
    const { server, callFunction, replica } = await startApp();
    for (let failureCount = 0; failureCount < 6; failureCount += 1)
      callFunction.mockRejectedValueOnce(new CallError(reason));
    replica.commit([buildPlayer()]);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(server.records.size).toBe(1);
  },
);

test('a wrong offline report does not block a sync', async () => {
  const { server, replica } = await startApp();
  onlineManager.setOnline(false);
  replica.commit([buildPlayer()]);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(server.records.size).toBe(1);
  expect(replica.store.getState().isOffline).toBe(false);
});

test('reconnecting ends the backoff', async () => {
  const { server, callFunction, replica } = await startApp();
  callFunction.mockRejectedValue(new CallError('unreachable'));
  onlineManager.setOnline(false);
  replica.commit([buildPlayer()]);
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  callFunction.mockImplementation(server.callFunction);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(server.records.size).toBe(1);
});

test('returning to the foreground syncs', async () => {
  const { callFunction } = await startApp();
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('a stalled call is not joined by a second one', async () => {
  const { callFunction, replica } = await startApp();
  callFunction.mockReturnValue(new Promise(() => undefined));
  scheduler.requestSync();
  replica.commit([buildPlayer()]);
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  expect(callFunction).toHaveBeenCalledTimes(1);
});
