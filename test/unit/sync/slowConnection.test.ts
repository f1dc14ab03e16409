import { buildLoggedGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { CallError } from '../../../domain/errorReasons';
import { MAX_PULL_PAGE_BYTES } from '../../../domain/limits';
import { CALL_TIMEOUT_MS } from '../../../src/services/callTimeout';
import { TransferLimit } from '../../../src/services/sync/transferLimit';
import { createMemoryServer, type MemoryServer } from '../../support/memory/memoryServer';
import { TestPhone } from '../../support/memory/testPhone';

/** 40 kbit/s. */
const BYTES_PER_MS = 5;
const GAME_COUNT = 40;
const MAX_ATTEMPT_COUNT = 4;

/** The server handles every request, but the caller times out if request and reply together take too long. */
function connectSlowly(server: MemoryServer): MemoryServer {
  let now = server.getTime();
  return {
    ...server,
    getTime: () => now,
    async callFunction(name, request) {
      const reply = await server.callFunction(name, request);
      const durationMs = JSON.stringify([request, reply]).length / BYTES_PER_MS;
      now += Math.min(Math.round(durationMs), CALL_TIMEOUT_MS);
      if (durationMs > CALL_TIMEOUT_MS) throw new CallError('timeout');
      return reply;
    },
  };
}

function buildSeason() {
  const player = buildPlayer();
  const actions = Array.from({ length: 60 }, (_, minute) => ({ type: 'goal' as const, minute }));
  return [player, ...Array.from({ length: GAME_COUNT }, () => buildLoggedGame(player.payload.id, {}, actions)).flat()];
}

async function syncWithRetries(phone: TestPhone) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) await phone.sync();
}

function failCall(limit: TransferLimit, reason: 'timeout' | 'unreachable') {
  return limit.observeCall(() => Promise.reject(new CallError(reason))).catch(() => undefined);
}

test('a backlog is sent at 40 kbit/s', async () => {
  const phone = await TestPhone.create(connectSlowly(createMemoryServer()));
  await phone.commit(...buildSeason());
  await syncWithRetries(phone);
  expect(phone.queue.operations).toHaveLength(0);
});

test('a new phone restores at 40 kbit/s', async () => {
  const server = createMemoryServer();
  await (await TestPhone.create(server)).commitAndSync(...buildSeason());
  const newPhone = await TestPhone.create(connectSlowly(server));
  await syncWithRetries(newPhone);
  expect(newPhone.replica.view.finishedGames.getAll()).toHaveLength(GAME_COUNT);
});

test('fast calls restore the full size after a timeout', async () => {
  const limit = new TransferLimit(() => 0);
  await failCall(limit, 'timeout');
  const pageSizes = [];
  for (let callIndex = 0; callIndex < 4; callIndex += 1) {
    pageSizes.push(await limit.observeCall(async () => limit.getPageBytes()));
  }
  expect(pageSizes).toEqual([375_000, 750_000, 1_500_000, 1_500_000]);
});

test('a call with no connection leaves the size unchanged', async () => {
  const limit = new TransferLimit(() => 0);
  await failCall(limit, 'unreachable');
  expect(limit.getPageBytes()).toBe(MAX_PULL_PAGE_BYTES);
});
