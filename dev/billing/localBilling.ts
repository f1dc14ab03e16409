import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { PAID_PLANS, type PaidPlan } from '../../domain/account/billing';
import type { BillingService, Entitlement, PlanOffer } from '../../src/services/billing/billingService';
import { parseStoredJson, readValue, type KeyValueStorage } from '../../src/services/sync/keyValueStorage';
import {
  decodeLocalReceipt,
  DEFAULT_PERIOD_MS,
  encodeLocalReceipt,
  EXPIRY_BEHAVIORS,
  getExpiryTime,
} from './localReceipt';

/** Outside every account's prefix, as a store account outlives a Bootnotes account. */
const STORAGE_KEY = 'bootnotes-dev:billing';

const OFFERS: readonly PlanOffer[] = [
  { plan: 'silver', price: '£2.99', period: 'month' },
  { plan: 'gold', price: '£6.99', period: 'month' },
];

const stateSchema = z.object({
  mode: z.enum(['succeed', 'fail', 'cancel', 'pending']),
  periodMs: z.int().positive(),
  atExpiry: z.enum(EXPIRY_BEHAVIORS),
  receipt: z.string().nullable(),
  pendingPlan: z.enum(PAID_PLANS).nullable(),
});

export type LocalBillingState = z.infer<typeof stateSchema>;

const INITIAL_STATE: LocalBillingState = {
  mode: 'succeed',
  periodMs: DEFAULT_PERIOD_MS,
  atExpiry: 'renew',
  receipt: null,
  pendingPlan: null,
};

export interface LocalBilling extends BillingService {
  readonly store: StoreApi<LocalBillingState>;
  updateState(fields: Partial<LocalBillingState>): Promise<void>;
  approvePendingPurchase(): Promise<void>;
}

interface LocalBillingOptions {
  readonly storage: KeyValueStorage;
  readonly createId: () => string;
  readonly getTime?: () => number;
}

/** A store that charges nothing and responds at once. Its purchase and its settings survive a reload. */
export function createLocalBilling({ storage, createId, getTime = Date.now }: LocalBillingOptions): LocalBilling {
  const store = createStore(() => INITIAL_STATE);
  const loaded = readValue(storage, STORAGE_KEY).then((text) => {
    store.setState(stateSchema.safeParse(parseStoredJson(text)).data ?? INITIAL_STATE);
  });

  async function readState(): Promise<LocalBillingState> {
    await loaded;
    return store.getState();
  }

  async function updateState(fields: Partial<LocalBillingState>): Promise<void> {
    await loaded;
    store.setState(fields);
    await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
  }

  async function assertNotFailing(): Promise<void> {
    if ((await readState()).mode === 'fail') throw new Error('The local billing service has mode=fail');
  }

  async function completePurchase(plan: PaidPlan): Promise<Entitlement> {
    const { periodMs, atExpiry } = await readState();
    const receipt = encodeLocalReceipt({ id: createId(), plan, purchasedAt: getTime(), periodMs, atExpiry });
    await updateState({ receipt, pendingPlan: null });
    return { plan, receipt };
  }

  async function currentEntitlement(): Promise<Entitlement | null> {
    const { receipt } = await readState();
    const purchase = receipt && decodeLocalReceipt(receipt);
    if (!purchase) return null;
    const now = getTime();
    return getExpiryTime(purchase, now) > now ? { plan: purchase.plan, receipt } : null;
  }

  return {
    store,
    updateState,
    currentEntitlement,
    getPlans: async () => OFFERS,
    async purchase(plan) {
      await assertNotFailing();
      const { mode } = await readState();
      if (mode === 'cancel') return { status: 'cancelled' };
      if (mode === 'pending') {
        await updateState({ pendingPlan: plan });
        return { status: 'pending' };
      }
      return { status: 'purchased', entitlement: await completePurchase(plan) };
    },
    async restore() {
      await assertNotFailing();
      return currentEntitlement();
    },
    async approvePendingPurchase() {
      const { pendingPlan } = await readState();
      if (pendingPlan) await completePurchase(pendingPlan);
    },
  };
}
