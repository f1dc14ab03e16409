import { DEFAULT_PERIOD_MS } from '../../../dev/billing/localReceipt';
import { buildPlayer } from '../../../dev/client/changeBuilders';
import { sendChanges } from '../../../dev/client/nodeReplica';
import { buildReceipt } from '../../../dev/client/receipts';
import { getExceededLimit, MAX_RECEIPT_LENGTH, suggestPlan } from '../../../domain/account/billing';
import { GIGABYTE } from '../../../domain/limits';
import { PROTOCOL_VERSION } from '../../../domain/sync/protocol';
import { HOUR_MS, MINUTE_MS } from '../../../domain/utils/time';
import { handleRedeemReceipt } from '../../../functions/src/billing/handleRedeemReceipt';
import { VERIFIER_TIMEOUT_MS } from '../../../functions/src/billing/queryVerifier';
import { PLAN_GRACE_PERIOD_MS } from '../../../functions/src/settle/planExpiry';
import { settleDueAccounts } from '../../../functions/src/settle/settleDueAccounts';
import { addAccountHandlers } from '../../support/memory/accountHandlers';
import { createMemoryServer } from '../../support/memory/memoryServer';

jest.mock('firebase-functions/logger');

const START_TIME = Date.UTC(2027, 0, 1);
const EXPIRY_TIME = START_TIME + DEFAULT_PERIOD_MS;

let now;
let server;

const redeemPlan = (plan, fields = {}) =>
  server.callFunction('redeemReceipt', { receipt: buildReceipt(plan, { purchasedAt: now, ...fields }) });
const pollServer = () => server.callFunction('sync', { protocol: PROTOCOL_VERSION, cursor: 0, ops: [] });

beforeEach(() => {
  now = START_TIME;
  server = addAccountHandlers(createMemoryServer({ plan: 'bronze', getTime: () => now }));
});

afterEach(() => jest.useRealTimers());

describe('redeeming', () => {
  test('a server with no verifier refuses a valid receipt', async () => {
    const { store, getTime, caller } = server;
    await expect(
      handleRedeemReceipt({ store, getTime }, caller, { receipt: buildReceipt('gold') }),
    ).rejects.toMatchObject({ reason: 'verifierUnavailable' });
    expect(server.getAccount().plan).toBe('bronze');
  });

  test('a purchase that the verifier reports with a past expiry is refused', async () => {
    server.verifier.verifyReceipt = async () => ({ reference: 'a', plan: 'gold', purchasedAt: 0, expiresAt: now });
    await expect(redeemPlan('gold')).rejects.toMatchObject({ reason: 'invalidReceipt' });
  });

  test.each([null, {}, { receipt: '' }, { receipt: 7 }, { receipt: 'x'.repeat(MAX_RECEIPT_LENGTH + 1) }])(
    'malformed request %# is refused',
    async (request) => {
      await expect(server.callFunction('redeemReceipt', request)).rejects.toMatchObject({ reason: 'invalidRequest' });
    },
  );

  test('a repeated receipt writes nothing', async () => {
    await redeemPlan('silver', { id: 'a' });
    const { writeCount } = server.store;
    await redeemPlan('silver', { id: 'a' });
    expect(server.store.writeCount).toBe(writeCount);
  });

  test('an older purchase does not replace a newer one, even if it expires later', async () => {
    await redeemPlan('gold');
    const { account } = await redeemPlan('silver', { purchasedAt: now - 1, periodMs: 12 * DEFAULT_PERIOD_MS });
    expect(account).toMatchObject({ plan: 'gold', planExpiresAt: EXPIRY_TIME });
  });
});

describe('expiry', () => {
  test('an idle poll before the expiry costs one read and no verifier call', async () => {
    await redeemPlan('silver');
    const checkPurchase = jest.spyOn(server.verifier, 'checkPurchase');
    now = EXPIRY_TIME - 1;
    server.store.readCount = 0;
    await pollServer();
    expect([server.store.readCount, checkPurchase.mock.calls.length]).toEqual([1, 0]);
  });

  test('an unreachable verifier is queried once an hour, however often the phone syncs', async () => {
    await redeemPlan('silver', { atExpiry: 'unreachable' });
    const checkPurchase = jest.spyOn(server.verifier, 'checkPurchase');
    for (now = EXPIRY_TIME; now < EXPIRY_TIME + 5 * HOUR_MS; now += 7 * MINUTE_MS) await pollServer();
    expect(checkPurchase).toHaveBeenCalledTimes(5);
  });

  test('the schedule keeps the plan for a week of outage, and no longer', async () => {
    await redeemPlan('silver', { atExpiry: 'unreachable' });
    const plans: string[] = [];
    for (now = EXPIRY_TIME; now <= EXPIRY_TIME + PLAN_GRACE_PERIOD_MS; now += HOUR_MS) {
      await settleDueAccounts(server.dependencies, MINUTE_MS);
      plans.push(server.getAccount().plan);
    }
    expect(plans).toEqual([...Array(7 * 24).fill('silver'), 'bronze']);
  });

  test('a verifier that recovers renews the plan', async () => {
    await redeemPlan('silver');
    jest.spyOn(server.verifier, 'checkPurchase').mockRejectedValueOnce(new Error('Outage'));
    now = EXPIRY_TIME;
    await pollServer();
    now += HOUR_MS;
    await pollServer();
    const nextExpiryTime = EXPIRY_TIME + DEFAULT_PERIOD_MS;
    expect(server.getAccount()).toMatchObject({ plan: 'silver', planExpiresAt: nextExpiryTime, dueAt: nextExpiryTime });
  });

  test('sync completes when the verifier never responds', async () => {
    await redeemPlan('silver');
    server.verifier.checkPurchase = () => new Promise(() => undefined);
    now = EXPIRY_TIME;
    jest.useFakeTimers();
    const reply = pollServer();
    await jest.advanceTimersByTimeAsync(VERIFIER_TIMEOUT_MS);
    expect((await reply).account.plan).toBe('silver');
  });

  test('the paid limits apply during an outage', async () => {
    await redeemPlan('silver', { atExpiry: 'unreachable' });
    now = EXPIRY_TIME;
    await sendChanges(server, [buildPlayer(), buildPlayer()]);
    expect(server.getAccount().playerCount).toBe(2);
  });

  // The store runs one transaction at a time, so this also deadlocks if the verifier is called inside one.
  test('a purchase made while the expired one is being checked is kept', async () => {
    await redeemPlan('silver', { atExpiry: 'lapse' });
    now = EXPIRY_TIME;
    jest.spyOn(server.verifier, 'checkPurchase').mockImplementationOnce(() => redeemPlan('gold').then(() => null));
    expect((await pollServer()).account.plan).toBe('gold');
  });

  test('a call other than sync settles the account too', async () => {
    await redeemPlan('silver', { atExpiry: 'lapse' });
    now = EXPIRY_TIME;
    await expect(server.callFunction('redeemReceipt', { receipt: 'unknown' })).rejects.toThrow();
    expect(server.getAccount()).toMatchObject({ plan: 'bronze', dueAt: null });
  });
});

test.each([
  ['bronze', 1, 2, 'silver'],
  ['bronze', 5, 0, 'gold'],
  ['bronze', 1, 6, 'gold'],
  ['silver', 1, 0, 'gold'],
  ['gold', 1, 0, 'gold'],
] as const)(
  'on %s with %i players and %i GB, the suggested plan is %s',
  (plan, playerCount, gigabytes, expectedPlan) => {
    expect(suggestPlan(plan, { playerCount, storageUsedBytes: gigabytes * GIGABYTE })).toBe(expectedPlan);
  },
);

test.each([
  [1, 2 * GIGABYTE, null],
  [2, 0, 'players'],
  [1, 2 * GIGABYTE + 1, 'storage'],
  [2, 3 * GIGABYTE, 'both'],
])(
  'on Bronze with %i players and %i bytes, the exceeded limit is %s',
  (playerCount, storageUsedBytes, expectedLimit) => {
    expect(getExceededLimit('bronze', { playerCount, storageUsedBytes })).toBe(expectedLimit);
  },
);
