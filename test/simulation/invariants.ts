import assert from 'node:assert/strict';
import { decodeActionLog } from '../../domain/games/actionLog';
import { ACTION_DEFINITIONS } from '../../domain/games/actionTypes';
import { isActiveRecord, isTombstone, type RecordEntity, type StoredRecord } from '../../domain/records';
import { getDocumentId } from '../../domain/sync/operations';
import type { AccountDocument } from '../../functions/src/account/accountDocument';
import type { HistoryEntry } from './operationHistory';
import type { SimulatedPhone } from './simulatedPhone';

interface ServerState {
  account: AccountDocument;
  records: readonly StoredRecord[];
}

function listActive<Entity extends RecordEntity>({ records }: ServerState, entity: Entity) {
  return records.filter((record) => isActiveRecord(record, entity));
}

function listActionIds(server: ServerState) {
  return listActive(server, 'game').flatMap((game) => decodeActionLog(game.actions).map((action) => action.id));
}

/** Compares as JSON values, so that prototypes and key order make no difference. */
function assertSameJson(actual: unknown, expected: unknown, message: string) {
  assert.deepEqual(
    JSON.parse(JSON.stringify({ value: actual })),
    JSON.parse(JSON.stringify({ value: expected })),
    message,
  );
}

export function assertPhoneEqualsServer(phone: SimulatedPhone, server: ServerState) {
  const { view, store } = phone.replica;
  const parkedOperations = phone.getParkedOperations();
  assert.equal(store.getState().operations.length, parkedOperations.length, 'The queue is stuck');

  const parkedIds = new Set(parkedOperations.map(getDocumentId));
  const serverRecordsById = new Map(server.records.map((record) => [record.id, record]));
  const collections = [view.players, view.liveGames, view.finishedGames, view.entries, view.mediaItems];
  const viewIds = collections.flatMap((collection) => collection.getAll().map((record) => record.id));
  for (const id of new Set([...serverRecordsById.keys(), ...viewIds])) {
    if (!parkedIds.has(id))
      assertSameJson(view.getRecord(id), serverRecordsById.get(id), `The phone differs from the server at id=${id}`);
  }
}

export function assertNoActionLost(
  entries: readonly HistoryEntry[],
  phones: readonly SimulatedPhone[],
  server: ServerState,
) {
  const creates = entries.filter(({ operation }) => operation.op === 'create');
  const acceptedIds = new Set(creates.filter((entry) => entry.isApplied).map(({ operation }) => operation.payload.id));
  const deletedIds = new Set<unknown>(
    entries
      .filter(({ operation }) => operation.op === 'delete')
      .map(({ operation }) => operation.payload)
      .filter(({ replacementId }) => replacementId === undefined || acceptedIds.has(replacementId))
      .map((payload) => payload.id),
  );
  const playerIdByGameId = new Map<unknown, unknown>(
    creates.map(({ operation }) => [operation.payload.id, operation.payload.playerId]),
  );
  const parkedIds = new Set(phones.flatMap((phone) => phone.getParkedOperations()).map((operation) => operation.id));
  const serverActionIds = new Set(listActionIds(server));

  for (const { operation, isSaved, isApplied } of creates) {
    const { id, gameId } = operation.payload;
    const isDeleted = [id, gameId, playerIdByGameId.get(gameId)].some((candidateId) => deletedIds.has(candidateId));
    if (operation.entity !== 'action' || !(isSaved || isApplied) || isDeleted) continue;
    assert.ok(serverActionIds.has(id) || parkedIds.has(operation.id), `The saved action with id=${id} is lost`);
  }
}

export function assertActionsOnceAndInOrder(entries: readonly HistoryEntry[], server: ServerState) {
  const actionIds = listActionIds(server);
  assert.equal(new Set(actionIds).size, actionIds.length, 'An action is duplicated');

  const creates = entries.filter(({ operation }) => operation.entity === 'action' && operation.op === 'create');
  const originById = new Map(
    creates.map(({ operation, sequenceId, isSaved }, index) => [operation.payload.id, { sequenceId, index, isSaved }]),
  );
  for (const game of listActive(server, 'game')) {
    const lastIndexBySequenceId = new Map<string, number>();
    for (const { id } of decodeActionLog(game.actions)) {
      const origin = originById.get(id);
      assert.ok(origin, `Nobody logged the action with id=${id}`);
      // An unsaved action can outlive its process in a late request, and so arrive after newer ones.
      if (!origin.isSaved) continue;
      assert.ok(
        origin.index > (lastIndexBySequenceId.get(origin.sequenceId) ?? -1),
        `The action with id=${id} is out of order`,
      );
      lastIndexBySequenceId.set(origin.sequenceId, origin.index);
    }
  }
}

export function assertDeletesAreFinal(entries: readonly HistoryEntry[], server: ServerState) {
  const activeRecords = server.records.filter((record) => !isTombstone(record));
  const presentIds = new Set([...activeRecords.map((record) => record.id), ...listActionIds(server)]);
  for (const { operation, isSaved, isApplied } of entries) {
    const { id, gameId, replacementId } = operation.payload;
    const canBeParked = gameId !== undefined || replacementId !== undefined;
    if (operation.op !== 'delete' || !(isApplied || (isSaved && !canBeParked))) continue;
    assert.ok(!presentIds.has(id), `The deleted id=${id} reappeared`);
  }

  const tombstoneIds = new Set(server.records.filter(isTombstone).map((record) => record.id));
  for (const record of activeRecords) {
    const referencedIds = ['playerId', 'gameId', 'photoMediaId', 'mediaIds'].flatMap((field) =>
      Reflect.get(record, field),
    );
    assert.ok(
      !referencedIds.some((id) => tombstoneIds.has(id)),
      `The record with id=${record.id} refers to a deleted one`,
    );
  }
}

export function assertLastWriteWins(entries: readonly HistoryEntry[], server: ServerState) {
  const appliedUpdates = entries
    .filter(({ operation, isApplied }) => isApplied && operation.op === 'update')
    .map((entry) => entry.operation)
    .sort((left, right) => left.payload.updatedAt - right.payload.updatedAt || (left.id < right.id ? -1 : 1));
  for (const game of listActive(server, 'game')) {
    for (const field of ['opponent', 'status', 'minutesPlayed', 'rating', 'autoFinished'] as const) {
      const lastWrite = appliedUpdates.findLast(({ payload }) => payload.id === game.id && field in payload);
      if (lastWrite)
        assert.equal(game[field], lastWrite.payload[field], `field=${field} of game id=${game.id} lost its last write`);
    }
  }
}

export function assertTotalsMatchRecords(server: ServerState) {
  const games = listActive(server, 'game');
  for (const game of games) {
    const expectedTally: Record<string, number> = {};
    let expectedPoints = Math.floor(game.minutesPlayed / 15);
    for (const { type } of decodeActionLog(game.actions)) {
      expectedTally[type] = (expectedTally[type] ?? 0) + 1;
      expectedPoints += ACTION_DEFINITIONS[type].weight;
    }
    assertSameJson(
      [game.tally, game.points],
      [expectedTally, expectedPoints],
      `The totals of game id=${game.id} are wrong`,
    );
  }

  const livePlayerIds = games.filter((game) => game.status === 'live').map((game) => game.playerId);
  assert.equal(new Set(livePlayerIds).size, livePlayerIds.length, 'A player has two live games');

  const storedItems = listActive(server, 'media').filter(({ status }) => status === 'ready' || status === 'uploading');
  const expectedBytes = storedItems.reduce((bytes, item) => bytes + item.sizeBytes, 0);
  assert.equal(server.account.storageUsedBytes, expectedBytes, 'storageUsedBytes is wrong');
  assert.equal(server.account.playerCount, listActive(server, 'player').length, 'playerCount is wrong');
  assert.equal(server.account.recordCount, server.records.length, 'recordCount is wrong');
}
