import { randomUUID } from 'node:crypto';
import {
  buildAction,
  buildEntry,
  buildFinishedGame,
  buildLiveGame,
  buildMediaItem,
  buildPlayer,
} from '../../dev/client/changeBuilders';
import { restoreReplica, sendChanges } from '../../dev/client/nodeReplica';
import { MAX_ACTIONS_PER_GAME } from '../../domain/limits';
import { createDeleteChange } from '../../domain/sync/changes';
import { DAY_MS } from '../../domain/utils/time';
import { createFirestoreAccountStore } from '../../functions/src/account/firestoreAccountStore';
import { CASCADE_CHUNK_SIZE } from '../../functions/src/settle/cascade';
import { settleDueAccounts } from '../../functions/src/settle/settleDueAccounts';
import { handleSync } from '../../functions/src/sync/handleSync';
import { createSignedInClient } from '../support/emulator/accounts';
import { createIsolatedFirestore } from '../support/emulator/isolatedFirestore';
import { readServerAccount, readServerRecords, setServerPlan } from '../support/emulator/serverData';

const isolatedStore = createFirestoreAccountStore(createIsolatedFirestore('settle'));

test('the first sync creates a Bronze account', async () => {
  const client = await createSignedInClient();
  await restoreReplica(client);
  expect(await readServerAccount(client.uid)).toMatchObject({ email: client.email, plan: 'bronze', formatVersion: 1 });
});

test('the server enforces the player limit', async () => {
  await expect(sendChanges(await createSignedInClient(), [buildPlayer(), buildPlayer()])).rejects.toThrow(
    'reason=playerLimit',
  );
});

test('a game with the most actions allowed fits in its document', async () => {
  const client = await createSignedInClient();
  const player = buildPlayer();
  const game = buildLiveGame(player.payload.id);
  await sendChanges(client, [
    player,
    game,
    ...Array.from({ length: MAX_ACTIONS_PER_GAME }, () => buildAction(game.payload.id, 'clearance')),
  ]);
  expect(await readServerRecords(client.uid, 'game')).toMatchObject([{ points: MAX_ACTIONS_PER_GAME }]);
});

test('a deleted game’s media stay, unlinked', async () => {
  const client = await createSignedInClient();
  const player = buildPlayer();
  const game = buildFinishedGame(player.payload.id);
  await sendChanges(client, [
    player,
    game,
    buildMediaItem({ playerId: player.payload.id, gameId: game.payload.id, minute: 9 }),
  ]);
  await sendChanges(client, [createDeleteChange('game', game.payload.id)]);
  expect(await readServerRecords(client.uid, 'media')).toMatchObject([
    { playerId: player.payload.id, gameId: null, minute: null },
  ]);
});

test('deleting a player cascades over several chunks and unlinks a sibling’s entry', async () => {
  const client = await createSignedInClient();
  await setServerPlan(client, 'silver');
  const [player, sibling] = [buildPlayer(), buildPlayer()];
  const photo = buildMediaItem({ playerId: player.payload.id });
  const games = Array.from({ length: CASCADE_CHUNK_SIZE + 1 }, () => buildFinishedGame(player.payload.id));
  await sendChanges(client, [
    player,
    sibling,
    photo,
    buildEntry(sibling.payload.id, { mediaIds: [photo.payload.id] }),
    ...games,
  ]);

  await sendChanges(client, [createDeleteChange('player', player.payload.id)]);
  expect(await readServerRecords(client.uid, 'game')).toEqual([]);
  expect(await readServerRecords(client.uid, 'entry')).toMatchObject([{ mediaIds: [] }]);
  expect(await readServerAccount(client.uid)).toMatchObject({ playerCount: 1, cascadingPlayerIds: [] });
});

test('the hourly settle auto-finishes a game with no call from a phone', async () => {
  const caller = { uid: randomUUID(), email: 'parent@example.com' };
  const callFunction = (_name: string, request: object) =>
    handleSync({ store: isolatedStore, getTime: Date.now }, caller, request);
  const player = buildPlayer();
  await sendChanges({ uid: caller.uid, callFunction }, [player, buildLiveGame(player.payload.id)]);

  await settleDueAccounts({ store: isolatedStore, getTime: () => Date.now() + DAY_MS }, 20_000);
  expect(await isolatedStore.listChangedRecords(caller.uid, 1, 10)).toMatchObject([
    { status: 'finished', autoFinished: true },
  ]);
});
