import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { PAID_PLANS, type PaidPlan } from '../../domain/account/billing';
import { getCallErrorReason } from '../../domain/errorReasons';
import type { Plan } from '../../domain/account/plans';
import { accountReplySchema } from '../../domain/sync/protocol';
import { DAY_MS } from '../../domain/utils/time';
import type { BillingService, Entitlement } from '../services/billing/billingService';
import type { CallFunction } from '../services/callFunction';
import { parseStoredJson, readValue, type KeyValueStorage } from '../services/sync/keyValueStorage';
import { createMutex } from '../services/sync/mutex';
import { getAccountPrefix } from '../services/sync/storageKeys';
import { hasSucceeded } from '../utils/hasSucceeded';
import type { Replica } from './replica';

/** A store does not report a declined request, so a purchase that has not appeared by then is forgotten. */
export const OPEN_PURCHASE_TIMEOUT_MS = 7 * DAY_MS;

const openPurchaseSchema = z.object({
  plan: z.enum(PAID_PLANS),
  status: z.enum(['started', 'pending', 'paid']),
  startedAt: z.number(),
});

/** A purchase that this account began on this device, and that the server has not yet accepted or refused. */
export type OpenPurchase = z.infer<typeof openPurchaseSchema>;

export type PurchaseFailure =
  | 'unavailable'
  | 'offline'
  | 'cancelled'
  | 'storeFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'invalidReceipt'
  | 'receiptInUse';

export type PurchaseOutcome =
  /** `plan` is the account's plan afterwards. */
  | { readonly status: 'redeemed'; readonly plan: Plan }
  | { readonly status: 'open' }
  | { readonly status: 'failed'; readonly reason: PurchaseFailure };

interface PurchaseFlowOptions {
  readonly billing: BillingService;
  readonly replica: Replica;
  readonly requestSync: () => void;
  readonly callFunction: CallFunction;
  readonly storage: KeyValueStorage;
  readonly getTime: () => number;
}

/**
 * Takes a purchase from the store to the server. The open purchase is stored before the store is called, so that
 * it can be redeemed after a restart. Another account on the device has no such record, and never redeems it unasked.
 */
export class PurchaseFlow {
  readonly store = createStore<{ openPurchase: OpenPurchase | null }>(() => ({ openPurchase: null }));
  private readonly runExclusive = createMutex();
  private readonly storageKey: string;

  constructor(private readonly options: PurchaseFlowOptions) {
    this.storageKey = `${getAccountPrefix(options.replica.uid)}openPurchase`;
    void this.runExclusive(() => this.loadOpenPurchase());
  }

  purchasePlan(plan: PaidPlan): Promise<PurchaseOutcome> {
    return this.runExclusive(async (): Promise<PurchaseOutcome> => {
      if (!(await this.isServerReachable())) return { status: 'failed', reason: 'offline' };

      const previousPurchase = this.store.getState().openPurchase;
      await this.recordPurchase(plan, 'started');
      const result = await this.options.billing.purchase(plan).catch(() => null);
      if (result?.status === 'purchased') return this.redeemEntitlement(result.entitlement);
      if (result?.status === 'pending') {
        await this.recordPurchase(plan, 'pending');
        return { status: 'open' };
      }
      await this.setOpenPurchase(previousPurchase);
      return { status: 'failed', reason: result ? 'cancelled' : 'storeFailed' };
    });
  }

  restorePurchase(): Promise<PurchaseOutcome> {
    return this.runExclusive(async (): Promise<PurchaseOutcome> => {
      if (!(await this.isServerReachable())) return { status: 'failed', reason: 'offline' };
      try {
        const entitlement = await this.options.billing.restore();
        return entitlement ? this.redeemEntitlement(entitlement) : { status: 'failed', reason: 'nothingToRestore' };
      } catch {
        return { status: 'failed', reason: 'restoreFailed' };
      }
    });
  }

  /** Redeems the open purchase if the store has completed it. Resolves to null when there is nothing to redeem. */
  resumePurchase(): Promise<PurchaseOutcome | null> {
    return this.runExclusive(async () => {
      const { openPurchase } = this.store.getState();
      if (!openPurchase) return null;
      try {
        const entitlement = await this.options.billing.currentEntitlement();
        if (entitlement?.plan === openPurchase.plan) return this.redeemEntitlement(entitlement);
      } catch {
        return null;
      }
      const hasTimedOut = this.options.getTime() - openPurchase.startedAt >= OPEN_PURCHASE_TIMEOUT_MS;
      // A paid purchase that the store no longer reports has expired or been refunded.
      if (hasTimedOut || openPurchase.status === 'paid') await this.setOpenPurchase(null);
      return null;
    });
  }

  /** Never rejects. The purchase stays open unless the server gives a definite answer. */
  private async redeemEntitlement({ plan, receipt }: Entitlement): Promise<PurchaseOutcome> {
    const { openPurchase } = this.store.getState();
    // Restoring the present plan must not forget a pending purchase of another.
    const otherPurchase = openPurchase?.status === 'pending' && openPurchase.plan !== plan ? openPurchase : null;
    if (!otherPurchase) await this.recordPurchase(plan, 'paid');
    const outcome = await this.sendReceipt(receipt);
    if (outcome.status !== 'open') await this.setOpenPurchase(otherPurchase);
    this.options.requestSync();
    return outcome;
  }

  private async sendReceipt(receipt: string): Promise<PurchaseOutcome> {
    try {
      const { account } = accountReplySchema.parse(await this.options.callFunction('redeemReceipt', { receipt }));
      this.options.replica.acceptAccount(account);
      return { status: 'redeemed', plan: account.plan };
    } catch (error) {
      const reason = getCallErrorReason(error);
      return reason === 'invalidReceipt' || reason === 'receiptInUse'
        ? { status: 'failed', reason }
        : { status: 'open' };
    }
  }

  private isServerReachable(): Promise<boolean> {
    return hasSucceeded(this.options.replica.sync());
  }

  private async loadOpenPurchase(): Promise<void> {
    const text = await readValue(this.options.storage, this.storageKey).catch(() => null);
    this.store.setState({ openPurchase: openPurchaseSchema.safeParse(parseStoredJson(text)).data ?? null });
  }

  private recordPurchase(plan: PaidPlan, status: OpenPurchase['status']): Promise<void> {
    return this.setOpenPurchase({ plan, status, startedAt: this.options.getTime() });
  }

  private async setOpenPurchase(openPurchase: OpenPurchase | null): Promise<void> {
    const { storage } = this.options;
    this.store.setState({ openPurchase });
    // Full storage must not block a purchase: after a restart, Restore purchases recovers it.
    await hasSucceeded(
      openPurchase
        ? storage.setItem(this.storageKey, JSON.stringify(openPurchase))
        : storage.multiRemove([this.storageKey]),
    );
  }
}
