import { randomUUID } from 'node:crypto';
import { createLocalBilling } from '../../../dev/billing/localBilling';
import { createMemoryStorage } from '../../../dev/client/memoryStorage';
import { openNodeReplica } from '../../../dev/client/nodeReplica';
import { CallError } from '../../../domain/errorReasons';
import { getAccountPrefix } from '../../../src/services/sync/storageKeys';
import { OPEN_PURCHASE_TIMEOUT_MS, PurchaseFlow } from '../../../src/stores/purchaseFlow';
import { addAccountHandlers } from '../../support/memory/accountHandlers';
import { createMemoryServer } from '../../support/memory/memoryServer';

const SILVER_REDEEMED = { status: 'redeemed', plan: 'silver' };

let now;
let server;
let storage;
let billing;

const getTime = () => now;
const createServer = (uid) => addAccountHandlers(createMemoryServer({ plan: 'bronze', uid, getTime }));
const failNextCall = (name, reason) => jest.spyOn(server.handlers, name).mockRejectedValueOnce(new CallError(reason));

/** Each call is a new app start on the same device. */
async function startFlow({ uid, callFunction } = server) {
  const replica = await openNodeReplica({ uid, callFunction });
  return new PurchaseFlow({ billing, replica, callFunction, storage, getTime, requestSync: jest.fn() });
}

beforeEach(() => {
  now = Date.now();
  server = createServer('parent');
  storage = createMemoryStorage();
  billing = createLocalBilling({ storage: createMemoryStorage(), createId: randomUUID, getTime });
});

test('nothing is charged while the server is unreachable', async () => {
  failNextCall('sync', 'unreachable');
  expect(await (await startFlow()).purchasePlan('silver')).toEqual({ status: 'failed', reason: 'offline' });
  expect(await billing.currentEntitlement()).toBeNull();
});

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'storeFailed'],
])('a purchase with mode=%s changes nothing', async (mode, reason) => {
  await billing.updateState({ mode });
  expect(await (await startFlow()).purchasePlan('silver')).toEqual({ status: 'failed', reason });
  expect([server.getAccount().plan, await storage.getAllKeys()]).toEqual(['bronze', []]);
});

test.each(['unreachable', 'timeout', 'verifierUnavailable', 'unauthenticated'])(
  'a receipt that fails with reason=%s is redeemed at the next start',
  async (reason) => {
    failNextCall('redeemReceipt', reason);
    expect(await (await startFlow()).purchasePlan('silver')).toEqual({ status: 'open' });
    expect(await (await startFlow()).resumePurchase()).toEqual(SILVER_REDEEMED);
  },
);

test('a purchase is redeemed at the next start if the app is killed before the store returns', async () => {
  const flow = await startFlow();
  const { purchase } = billing;
  await new Promise((resolvePayment) => {
    billing.purchase = (plan) => new Promise(() => purchase(plan).then(resolvePayment));
    void flow.purchasePlan('silver');
  });
  expect(await (await startFlow()).resumePurchase()).toEqual(SILVER_REDEEMED);
});

test('another account on the device does not redeem an open purchase', async () => {
  failNextCall('redeemReceipt', 'unreachable');
  await (await startFlow()).purchasePlan('silver');
  expect(await (await startFlow(createServer('other'))).resumePurchase()).toBeNull();
});

test.each(['invalidReceipt', 'receiptInUse'])('a receipt refused with reason=%s is not sent again', async (reason) => {
  failNextCall('redeemReceipt', reason);
  expect(await (await startFlow()).purchasePlan('silver')).toEqual({ status: 'failed', reason });
  expect(await (await startFlow()).resumePurchase()).toBeNull();
});

test('an unredeemed purchase that the store has refunded is closed', async () => {
  failNextCall('redeemReceipt', 'unreachable');
  const flow = await startFlow();
  await flow.purchasePlan('silver');
  await billing.updateState({ receipt: null });
  await flow.resumePurchase();
  expect(flow.store.getState().openPurchase).toBeNull();
});

test('full storage does not block a purchase', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Quota exceeded'));
  expect(await (await startFlow()).purchasePlan('silver')).toEqual(SILVER_REDEEMED);
});

test('a damaged open purchase is ignored', async () => {
  await storage.setItem(`${getAccountPrefix(server.uid)}openPurchase`, '{"plan":');
  expect(await (await startFlow()).resumePurchase()).toBeNull();
});

test.each([
  ['succeed', 'nothingToRestore'],
  ['fail', 'restoreFailed'],
])('a restore with mode=%s and no purchase reports %s', async (mode, reason) => {
  await billing.updateState({ mode });
  expect(await (await startFlow()).restorePurchase()).toEqual({ status: 'failed', reason });
});

describe('a pending purchase of Gold by a Silver account', () => {
  let flow;

  beforeEach(async () => {
    flow = await startFlow();
    await flow.purchasePlan('silver');
    now += 1;
    await billing.updateState({ mode: 'pending' });
    await flow.purchasePlan('gold');
  });

  test('stays open until it is approved', async () => {
    expect(await flow.resumePurchase()).toBeNull();
    await billing.approvePendingPurchase();
    expect(await flow.resumePurchase()).toEqual({ status: 'redeemed', plan: 'gold' });
  });

  test('stays open after Silver is restored', async () => {
    expect(await flow.restorePurchase()).toEqual(SILVER_REDEEMED);
    expect(flow.store.getState().openPurchase).toMatchObject({ plan: 'gold', status: 'pending' });
  });

  test('stays open after a second attempt is cancelled', async () => {
    await billing.updateState({ mode: 'cancel' });
    await flow.purchasePlan('gold');
    expect(flow.store.getState().openPurchase).toMatchObject({ plan: 'gold', status: 'pending' });
  });

  test('is closed after the timeout', async () => {
    now += OPEN_PURCHASE_TIMEOUT_MS;
    await flow.resumePurchase();
    expect(flow.store.getState().openPurchase).toBeNull();
  });
});
