import { DEFAULT_PERIOD_MS } from '../../dev/billing/localReceipt';
import { buildFinishedGame, buildMediaItem, buildPlayer } from '../../dev/client/changeBuilders';
import { commitOrThrow, openNodeReplica, restoreReplica, sendChanges } from '../../dev/client/nodeReplica';
import { buildReceipt } from '../../dev/client/receipts';
import { settle } from '../../dev/functions';
import { localInboxMailer, RELAXED_SIGN_IN_LIMITS } from '../../dev/functions/localSignIn';
import { GIGABYTE } from '../../domain/limits';
import { HOUR_MS } from '../../domain/utils/time';
import { handleRedeemReceipt } from '../../functions/src/billing/handleRedeemReceipt';
import { createFunctions } from '../../functions/src/createFunctions';
import { handleSync } from '../../functions/src/sync/handleSync';
import { createSignedInClient } from '../support/emulator/accounts';
import { adminFirestore } from '../support/emulator/admin';
import { createEmulatorDependencies, setExpiredPurchase } from '../support/emulator/purchases';
import { readServerAccount, readServerRecords } from '../support/emulator/serverData';

const CONTENTION_TIMEOUT_MS = 90_000;

let client;

const redeemReceipt = (receipt, caller = client) => caller.callFunction('redeemReceipt', { receipt });
const syncAccount = async () => (await restoreReplica(client)).getConfirmed().account;

beforeEach(async () => {
  client = await createSignedInClient();
  await syncAccount();
});

describe('redeemReceipt', () => {
  test('takes the plan and expiry from the verifier, not from the request', async () => {
    const purchasedAt = Date.now();
    const request = { receipt: buildReceipt('silver', { purchasedAt }), plan: 'gold', planExpiresAt: 9e15 };
    const expectedPlan = { plan: 'silver', planExpiresAt: purchasedAt + DEFAULT_PERIOD_MS };
    expect(await client.callFunction('redeemReceipt', request)).toMatchObject({ account: expectedPlan });
    expect(await readServerAccount(client.uid)).toMatchObject(expectedPlan);
  });

  test('refuses a forged receipt', async () => {
    const forgedReceipt = buildReceipt('silver').replace('silver', 'gold');
    await expect(redeemReceipt(forgedReceipt)).rejects.toMatchObject({ reason: 'invalidReceipt' });
    expect(await readServerAccount(client.uid)).toMatchObject({ plan: 'bronze', planExpiresAt: null });
  });

  test('refuses another account’s receipt', async () => {
    const receipt = buildReceipt('gold');
    await redeemReceipt(receipt, await createSignedInClient());
    await expect(redeemReceipt(receipt)).rejects.toMatchObject({ reason: 'receiptInUse' });
    expect((await readServerAccount(client.uid)).plan).toBe('bronze');
  });

  test(
    'gives a receipt that two accounts send at once to one of them',
    async () => {
      const request = { receipt: buildReceipt('gold') };
      const callers = [client, await createSignedInClient()];
      const outcomes = await Promise.all(
        callers.map((caller) =>
          handleRedeemReceipt(createEmulatorDependencies(), caller, request).then(
            (reply) => reply.account.plan,
            (error) => error.reason,
          ),
        ),
      );
      expect(outcomes.sort()).toEqual(['gold', 'receiptInUse']);
    },
    CONTENTION_TIMEOUT_MS,
  );

  test('keeps a newer purchase when an old receipt is sent again', async () => {
    const oldReceipt = buildReceipt('gold', { purchasedAt: Date.now() - HOUR_MS });
    await redeemReceipt(oldReceipt);
    await redeemReceipt(buildReceipt('silver'));
    expect((await redeemReceipt(oldReceipt)).account.plan).toBe('silver');
  });
});

test('the verifier’s secrets are bound to the functions that can call it', () => {
  const receiptVerifier = { ...createEmulatorDependencies().receiptVerifier, secrets: ['STORE_KEY'] };
  const functions = createFunctions({
    mailer: localInboxMailer,
    signInLimits: RELAXED_SIGN_IN_LIMITS,
    receiptVerifier,
  });
  for (const name of ['sync', 'settle', 'startUpload', 'finishUpload', 'redeemReceipt']) {
    expect(functions[name].__endpoint.secretEnvironmentVariables).toEqual([{ key: 'STORE_KEY' }]);
  }
});

describe('at expiry', () => {
  test('a renewed purchase extends the plan', async () => {
    const expiredAt = await setExpiredPurchase(client, 'renew');
    expect(await syncAccount()).toMatchObject({ plan: 'silver', planExpiresAt: expiredAt + DEFAULT_PERIOD_MS });
  });

  test('a lapsed purchase downgrades to Bronze', async () => {
    await setExpiredPurchase(client, 'lapse');
    expect(await syncAccount()).toMatchObject({ plan: 'bronze', planExpiresAt: null });
  });

  test('an unreachable verifier leaves the plan, and a retry due in an hour', async () => {
    const expiredAt = await setExpiredPurchase(client, 'unreachable');
    await sendChanges(client, [buildPlayer(), buildPlayer()]);
    expect(await readServerAccount(client.uid)).toMatchObject({
      plan: 'silver',
      playerCount: 2,
      dueAt: expiredAt + HOUR_MS,
    });
  });

  test('the schedule ends the plan of an account that makes no call', async () => {
    await setExpiredPurchase(client, 'lapse');
    await settle.run({ scheduleTime: new Date().toISOString() });
    expect((await readServerAccount(client.uid)).plan).toBe('bronze');
  });
});

describe('after a downgrade', () => {
  let players;

  beforeEach(async () => {
    players = [buildPlayer(), buildPlayer(), buildPlayer()];
    await redeemReceipt(buildReceipt('silver', { purchasedAt: 0 }));
    await sendChanges(client, [...players, buildFinishedGame(players[2].payload.id)]);
    await setExpiredPurchase(client, 'lapse');
  });

  test('a new phone still restores everything', async () => {
    const replica = await restoreReplica(client);
    expect(replica.getConfirmed().account!.plan).toBe('bronze');
    expect([replica.view.players.getAll().length, replica.view.finishedGames.getAll().length]).toEqual([3, 1]);
  });

  test('games can be logged for every existing player', async () => {
    await sendChanges(
      client,
      players.map((player) => buildFinishedGame(player.payload.id)),
    );
    expect(await readServerRecords(client.uid, 'game')).toHaveLength(4);
  });

  test('a player sent in the first sync after the plan lapses is refused', async () => {
    const replica = await openNodeReplica(client);
    await commitOrThrow(replica, [buildPlayer()]);
    await replica.sync();
    expect(replica.store.getState().parkedGroups).toMatchObject([{ reason: 'playerLimit' }]);
  });

  test('an upload is refused while usage is over the new limit', async () => {
    const item = buildMediaItem();
    await sendChanges(client, [item]);
    await adminFirestore.doc(`users/${client.uid}`).update({ storageUsedBytes: 3 * GIGABYTE });
    await setExpiredPurchase(client, 'lapse');
    await expect(client.callFunction('startUpload', { mediaId: item.payload.id })).rejects.toMatchObject({
      reason: 'storageFull',
    });
  });
});

test(
  'one of ten parallel attempts gets the last player slot',
  async () => {
    await redeemReceipt(buildReceipt('silver'));
    await sendChanges(
      client,
      Array.from({ length: 4 }, () => buildPlayer()),
    );
    // The handler runs in this process, because the Functions emulator starts a process for each concurrent call.
    const callFunction = (_name, request) => handleSync(createEmulatorDependencies(), client, request);
    const replicas = await Promise.all(
      Array.from({ length: 10 }, () => openNodeReplica({ uid: client.uid, callFunction })),
    );
    for (const replica of replicas) await commitOrThrow(replica, [buildPlayer()]);

    await Promise.all(replicas.map((replica) => replica.sync()));

    const refusalReasons = replicas.flatMap((replica) =>
      replica.store.getState().parkedGroups.map((group) => group.reason),
    );
    expect(refusalReasons).toEqual(Array(9).fill('playerLimit'));
    expect(await readServerRecords(client.uid, 'player')).toHaveLength(5);
  },
  CONTENTION_TIMEOUT_MS,
);
