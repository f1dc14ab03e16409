import { randomUUID } from 'node:crypto';
import {
  buildAction,
  buildEntry,
  buildLiveGame,
  buildMediaItem,
  buildPlayer,
} from '../../../dev/client/changeBuilders';
import { createActionMoveChanges } from '../../../domain/games/gameChanges';
import { createDeleteChange } from '../../../domain/sync/changes';
import { createMoveChanges } from '../../../domain/sync/parkedGroups';
import { getTimeline } from '../../../domain/games/timeline';
import { createMemoryServer } from '../../support/memory/memoryServer';
import { TestPhone } from '../../support/memory/testPhone';

/** A Bronze account whose second player, with a game and a goal, is refused. */
async function createRefusedPlayer() {
  const server = createMemoryServer({ plan: 'bronze' });
  const phone = await TestPhone.create(server);
  const accepted = await phone.startGame();
  const refused = await phone.startGame();
  await phone.commitAndSync(buildAction(refused.gameId, 'goal'));
  return { server, phone, accepted, refused };
}

function moveParkedGroup(phone: TestPhone, playerId: string) {
  return phone.commitAndSync(
    ...createMoveChanges(phone.queue.parkedGroups[0]!, playerId, phone.replica.view.getRecord, randomUUID),
  );
}

test('a refused player does not block other changes', async () => {
  const { server, phone, accepted } = await createRefusedPlayer();
  await phone.commitAndSync(buildAction(accepted.gameId, 'assist'));
  expect(server.records.get(accepted.gameId)).toMatchObject({ points: 6 });
  expect(phone.queue.waitingRecordCount).toBe(0);
});

test('a refused player’s game stays in view and parked after a restart', async () => {
  const { phone, refused } = await createRefusedPlayer();
  await phone.restart();
  expect(phone.getGame(refused.gameId).points).toBe(10);
  expect(phone.queue.parkedGroups).toMatchObject([{ reason: 'playerLimit' }]);
});

test('a plan change sends the parked work', async () => {
  const { server, phone, refused } = await createRefusedPlayer();
  server.updateAccount({ plan: 'silver' });
  await phone.sync();
  expect(server.records.get(refused.gameId)).toMatchObject({ points: 10 });
});

test('deleting another player sends the parked work', async () => {
  const { server, phone, accepted, refused } = await createRefusedPlayer();
  await phone.commitAndSync(createDeleteChange('player', accepted.playerId));
  expect(server.records.get(refused.gameId)).toMatchObject({ points: 10 });
});

test('moving parked work gives its games, entries and media to the other player', async () => {
  const { server, phone, accepted, refused } = await createRefusedPlayer();
  const clip = buildMediaItem({ ...refused, minute: 9 });
  await phone.commit(clip, buildEntry(refused.playerId, { mediaIds: [clip.payload.id] }));
  await moveParkedGroup(phone, accepted.playerId);

  const { playerId } = accepted;
  const records = [...server.records.values()];
  const movedGame = records.find((record) => 'points' in record && record.points === 10);
  expect(movedGame).toMatchObject({ playerId });
  expect(server.records.get(clip.payload.id)).toMatchObject({ playerId, gameId: movedGame?.id, minute: 9 });
  expect(records.filter((record) => 'title' in record)).toMatchObject([{ playerId, mediaIds: [clip.payload.id] }]);
  expect(phone.queue.operations).toEqual([]);
});

test('discarding parked work removes it from the view and the queue', async () => {
  const { phone, accepted } = await createRefusedPlayer();
  phone.replica.discardGroup(phone.queue.parkedGroups[0]!);
  expect(phone.replica.view.liveGames.getAll()).toMatchObject([{ id: accepted.gameId }]);
  await phone.sync();
  expect(phone.queue.operations).toEqual([]);
});

test('deleting a parked player discards its work', async () => {
  const { phone, refused } = await createRefusedPlayer();
  await phone.commitAndSync(createDeleteChange('player', refused.playerId));
  expect(phone.queue.operations).toEqual([]);
});

test('an action moved to a parked game stays on the server until the copy is accepted', async () => {
  const { server, phone, accepted, refused } = await createRefusedPlayer();
  await phone.commit(buildAction(accepted.gameId, 'assist'));
  const [action] = getTimeline(phone.getGame(accepted.gameId));
  await phone.commitAndSync(...createActionMoveChanges(action!, accepted.gameId, refused.gameId, randomUUID()));
  expect(server.records.get(accepted.gameId)).toMatchObject({ points: 6 });
});

test('a game logged for a player whom another phone deleted can be moved to a new player', async () => {
  const server = createMemoryServer();
  const [phone, otherPhone] = [await TestPhone.create(server), await TestPhone.create(server)];
  const [deletedPlayer, newPlayer] = [buildPlayer(), buildPlayer()];
  await phone.commitAndSync(deletedPlayer, newPlayer);
  await otherPhone.commitAndSync(createDeleteChange('player', deletedPlayer.payload.id));

  const game = buildLiveGame(deletedPlayer.payload.id);
  await phone.commitAndSync(game, buildAction(game.payload.id, 'goal'));
  await moveParkedGroup(phone, newPlayer.payload.id);
  await otherPhone.sync();
  expect(otherPhone.replica.view.liveGames.getAll()).toMatchObject([{ playerId: newPlayer.payload.id, points: 10 }]);
});

test('an app too old for the server’s protocol keeps its queue', async () => {
  const server = createMemoryServer();
  const phone = await TestPhone.create({
    ...server,
    callFunction: (name, request) => server.callFunction(name, { ...request, protocol: 0 }),
  });
  await phone.commitAndSync(buildPlayer());
  expect(phone.queue).toMatchObject({ syncErrorReason: 'updateRequired', waitingRecordCount: 1 });
});
