import fc from 'fast-check';
import { buildAction, buildLiveGame, buildLoggedGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { decodeActionLog } from '../../../domain/games/actionLog';
import { ACTION_TYPES } from '../../../domain/games/actionTypes';
import { createActionMoveChanges } from '../../../domain/games/gameChanges';
import { MAX_ACTIONS_PER_GAME, MAX_LATER_ACTIONS_PER_PUSH } from '../../../domain/limits';
import type { StoredRecord } from '../../../domain/records';
import { applyOperation } from '../../../domain/sync/applyOperation';
import type { Change } from '../../../domain/sync/changes';
import type { PendingOp } from '../../../domain/sync/operations';
import { PROTOCOL_VERSION } from '../../../domain/sync/protocol';
import { mergePushGroup, selectPushGroups } from '../../../domain/sync/pushGroups';
import { createMemoryServer } from '../../support/memory/memoryServer';
import { TestPhone } from '../../support/memory/testPhone';

const SEED = 20270109;

const player = buildPlayer({ id: 'player' });
const initialChanges = [player, buildLiveGame('player', { id: 'gameA' }), buildLiveGame('player', { id: 'gameB' })];

function toOperations(changes: readonly Change[]): PendingOp[] {
  return changes.map((change, index) => ({
    ...change,
    id: `operation${index}`,
    clientSeq: index,
    createdAt: index,
    payload: { ...change.payload, updatedAt: index },
  }));
}

function applyOperations(operations: readonly PendingOp[]) {
  const records = new Map<string, StoredRecord>();
  for (const operation of operations) {
    const result = applyOperation(operation, (id) => records.get(id));
    if (result.outcome === 'changed') records.set(result.record.id, result.record);
  }
  return records;
}

function listGroupSizes(changes: readonly Change[]) {
  return selectPushGroups(toOperations(changes)).map((group) => group.operations.length);
}

function buildGoals(gameId: string, count: number) {
  return Array.from({ length: count }, () => buildAction(gameId, 'goal'));
}

function pushLaterActions(laterActions: unknown) {
  const action = buildAction('gameA', 'goal');
  Object.assign(action.payload, { laterActions });
  const ops = toOperations([...initialChanges, action]);
  return createMemoryServer().callFunction('sync', { protocol: PROTOCOL_VERSION, cursor: 0, ops });
}

test('merged operations produce the same records as separate ones', () => {
  const changeArbitrary = fc
    .record({
      op: fc.constantFrom('create', 'create', 'create', 'update', 'delete', 'finish'),
      gameId: fc.constantFrom('gameA', 'gameB', 'unknownGame'),
      type: fc.constantFrom(...ACTION_TYPES),
      minute: fc.option(fc.nat(90)),
      deviceId: fc.constantFrom('phone', null),
      // Few ids, so that creates repeat and edits find their action.
      id: fc.nat(15).map((index) => `action${index}`),
    })
    .map(({ op, ...payload }): Change => {
      if (op === 'finish') return { entity: 'game', op: 'update', payload: { id: payload.gameId, status: 'finished' } };
      return { entity: 'action', op, payload };
    });
  fc.assert(
    fc.property(fc.array(changeArbitrary, { maxLength: 40, size: 'max' }), (changes) => {
      const operations = toOperations([...initialChanges, ...changes]);
      expect(applyOperations(selectPushGroups(operations).map(mergePushGroup))).toEqual(applyOperations(operations));
    }),
    { seed: SEED },
  );
});

test('alternating taps on two games form one group for each game', () => {
  const actions = ['gameA', 'gameB', 'gameA', 'gameB', 'gameA'].map((gameId) => buildAction(gameId, 'goal'));
  expect(listGroupSizes(actions)).toEqual([3, 2]);
});

test('an operation of another kind ends every group', () => {
  expect(listGroupSizes([...buildGoals('gameA', 2), player, ...buildGoals('gameA', 3)])).toEqual([2, 1, 3]);
});

test('an invalid action is sent alone, so that only it is refused', () => {
  const invalidAction = buildAction('gameA', 'goal', -1);
  expect(listGroupSizes([...buildGoals('gameA', 2), invalidAction, ...buildGoals('gameA', 3)])).toEqual([2, 1, 3]);
});

test('50 games of 60 actions are sent in one call', async () => {
  const server = createMemoryServer();
  const phone = await TestPhone.create(server);
  await phone.commitAndSync(player);
  const actions = Array.from({ length: 60 }, (_, minute) => ({ type: 'goal' as const, minute }));
  const syncSpy = jest.spyOn(server.handlers, 'sync');

  await phone.commitAndSync(...Array.from({ length: 50 }, () => buildLoggedGame('player', {}, actions)).flat());

  expect(syncSpy).toHaveBeenCalledTimes(1);
  expect(server.listRecords('game').map((game) => game.tally.goal)).toEqual(new Array(50).fill(60));
});

test('a group that is sent again with more actions adds only the new ones', async () => {
  const server = createMemoryServer();
  const phone = await TestPhone.create(server);
  const { gameId } = await phone.startGame();
  phone.network = 'losesReplies';
  await phone.commitAndSync(...buildGoals(gameId, 2));

  phone.network = 'online';
  await phone.commitAndSync(...buildGoals(gameId, 3));

  expect(server.listRecords('game')).toMatchObject([{ tally: { goal: 5 } }]);
});

test('a create that is queued twice adds one action, and its group is accepted', async () => {
  const server = createMemoryServer();
  const phone = await TestPhone.create(server);
  const { gameId } = await phone.startGame();
  const assist = buildAction(gameId, 'assist');

  await phone.commitAndSync(assist, assist, buildAction(gameId, 'goal'));

  expect(server.listRecords('game')).toMatchObject([{ tally: { assist: 1, goal: 1 } }]);
});

describe('when another phone has filled the game', () => {
  async function createPhoneBehindFullGame() {
    const server = createMemoryServer();
    const phone = await TestPhone.create(server);
    await phone.commitAndSync(...initialChanges, buildAction('gameB', 'assist'));
    const otherPhone = await TestPhone.create(server);
    await otherPhone.sync();
    await otherPhone.commitAndSync(...buildGoals('gameA', MAX_ACTIONS_PER_GAME));
    return { server, phone };
  }

  test('every action of the refused group is parked', async () => {
    const { phone } = await createPhoneBehindFullGame();
    await phone.commitAndSync(...buildGoals('gameA', 2));
    expect(phone.queue.parkedGroups).toMatchObject([{ reason: 'tooLarge' }, { reason: 'tooLarge' }]);
  });

  test('an action whose move is in the refused group stays in its first game', async () => {
    const { server, phone } = await createPhoneBehindFullGame();
    const [assist] = decodeActionLog(phone.getGame('gameB').actions);
    await phone.commitAndSync(...buildGoals('gameA', 1), ...createActionMoveChanges(assist, 'gameB', 'gameA', 'copy'));
    expect(server.records.get('gameB')).toMatchObject({ tally: { assist: 1 } });
  });
});

describe('the server refuses laterActions', () => {
  const tuple = ['action', 'goal', 1, 1, 1, null];

  test.each([
    ['with an unknown type', [['action', 'ownGoal', 1, 1, 1, null]]],
    ['with stamps', [[...tuple, { type: [1, 'operation'] }]]],
    ['that are not an array', 'goal'],
  ])('%s', async (_description, laterActions) => {
    expect(await pushLaterActions(laterActions)).toHaveProperty('results.3.reason', 'invalid');
  });

  test('past the limit of a push', async () => {
    const laterActions = new Array(MAX_LATER_ACTIONS_PER_PUSH + 1).fill(tuple);
    await expect(pushLaterActions(laterActions)).rejects.toMatchObject({ reason: 'requestTooLarge' });
  });
});
