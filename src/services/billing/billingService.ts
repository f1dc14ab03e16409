import type { PaidPlan } from '../../../domain/account/billing';

export interface PlanOffer {
  readonly plan: PaidPlan;
  /** Formatted by the store in the user's currency, such as "£2.99". */
  readonly price: string;
  readonly period: 'month' | 'year';
}

export interface Entitlement {
  readonly plan: PaidPlan;
  /** Opaque proof of the purchase. The server takes the plan from its `ReceiptVerifier`, never from `plan`. */
  readonly receipt: string;
}

type PurchaseResult =
  | { readonly status: 'purchased'; readonly entitlement: Entitlement }
  /** A pending purchase awaits approval or payment. If it completes, `currentEntitlement` reports it. */
  | { readonly status: 'pending' | 'cancelled' };

/** The app store's billing. Each method rejects when the store fails or refuses. */
export interface BillingService {
  /** At most one offer for each paid plan. */
  getPlans(): Promise<readonly PlanOffer[]>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  /** Asks the store for its account's active purchase, and may show the store's sign-in. */
  restore(): Promise<Entitlement | null>;
  /** The latest active purchase that this device knows of. It shows no prompt. */
  currentEntitlement(): Promise<Entitlement | null>;
}
