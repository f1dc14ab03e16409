import { buildAction, buildLiveGame } from '../../../dev/client/changeBuilders';
import { createFinishChange } from '../../../domain/games/gameChanges';
import type { Change, UpdateFields } from '../../../domain/sync/changes';
import { DAY_MS, HOUR_MS } from '../../../domain/utils/time';
import { createMemoryServer } from '../../support/memory/memoryServer';
import { TestPhone } from '../../support/memory/testPhone';

async function createTwoPhonesOnOneGame() {
  const time = { now: Date.UTC(2026, 8, 12) };
  const server = createMemoryServer({ getTime: () => time.now });
  const [phone, otherPhone] = [await TestPhone.create(server), await TestPhone.create(server)];
  const { gameId, playerId } = await phone.startGame();
  await phone.sync();
  await otherPhone.sync();
  const buildUpdate = (fields: UpdateFields<'game'>): Change => ({
    entity: 'game',
    op: 'update',
    payload: { id: gameId, ...fields },
  });
  const finish = createFinishChange(phone.getGame(gameId), { minutesPlayed: 60, rating: 7.5 }, time.now);
  return { time, server, phone, otherPhone, gameId, playerId, buildUpdate, finish };
}

test('an action is not doubled when its reply is lost and the app restarts', async () => {
  const { server, phone, gameId } = await createTwoPhonesOnOneGame();
  phone.network = 'losesReplies';
  await phone.commitAndSync(buildAction(gameId, 'goal'));
  await phone.restart();
  phone.network = 'online';
  await phone.sync();
  expect([server.records.get(gameId), phone.getGame(gameId)]).toMatchObject([{ points: 10 }, { points: 10 }]);
});

test('a stale phone’s clock and edit do not overwrite a finish or its rating', async () => {
  const { time, server, phone, otherPhone, gameId, buildUpdate, finish } = await createTwoPhonesOnOneGame();
  await phone.commitAndSync(finish);
  time.now += HOUR_MS;
  await otherPhone.commitAndSync(
    buildUpdate({ opponent: 'Northgate', clock: { elapsedMs: 0, runningSince: time.now } }),
  );
  expect(server.records.get(gameId)).toMatchObject({
    status: 'finished',
    minutesPlayed: 60,
    rating: 7.5,
    opponent: 'Northgate',
  });
});

test('an edit made after seeing another wins, though its phone is five hours behind', async () => {
  const { server, phone, otherPhone, gameId, buildUpdate } = await createTwoPhonesOnOneGame();
  phone.clockOffsetMs = 5 * HOUR_MS;
  await phone.commitAndSync(buildUpdate({ opponent: 'First' }));
  await otherPhone.sync();
  await otherPhone.commitAndSync(buildUpdate({ opponent: 'Second' }));
  expect(server.records.get(gameId)).toMatchObject({ opponent: 'Second' });
});

test('a finish made offline replaces the server’s auto-finish', async () => {
  const { time, server, phone, otherPhone, gameId, finish } = await createTwoPhonesOnOneGame();
  await phone.commit(finish);
  time.now += 2 * DAY_MS;
  await otherPhone.sync();
  expect(server.records.get(gameId)).toMatchObject({ autoFinished: true });
  await phone.sync();
  expect(server.records.get(gameId)).toMatchObject({ autoFinished: false, minutesPlayed: 60, rating: 7.5 });
});

test('a tap that arrives after the auto-finish counts and advances the minutes', async () => {
  const { time, server, phone, otherPhone, gameId } = await createTwoPhonesOnOneGame();
  await phone.commit(buildAction(gameId, 'goal', 47));
  time.now += 2 * DAY_MS;
  await otherPhone.sync();
  await phone.sync();
  expect(server.records.get(gameId)).toMatchObject({ autoFinished: true, minutesPlayed: 47, points: 13 });
});

test('an offline phone auto-finishes a game without queueing anything', async () => {
  const { time, phone, gameId } = await createTwoPhonesOnOneGame();
  time.now += DAY_MS;
  await phone.restart();
  expect(phone.getGame(gameId).autoFinished).toBe(true);
  expect(phone.queue.operations).toEqual([]);
});

test('two live games of one player are both kept, the earlier auto-finished', async () => {
  const { time, server, otherPhone, gameId, playerId } = await createTwoPhonesOnOneGame();
  time.now += HOUR_MS;
  const laterGame = buildLiveGame(playerId);
  await otherPhone.commitAndSync(laterGame);
  expect([server.records.get(gameId), server.records.get(laterGame.payload.id)]).toMatchObject([
    { autoFinished: true },
    { status: 'live' },
  ]);
});
