import { randomUUID } from 'node:crypto';
import type { PaidPlan } from '../../domain/account/billing';
import { DEFAULT_PERIOD_MS, encodeLocalReceipt, type LocalPurchase } from '../billing/localReceipt';

/** A receipt that the local verifier accepts. By default the purchase is made now, and renews. */
export function buildReceipt(plan: PaidPlan, fields: Partial<LocalPurchase> = {}): string {
  const defaults = { purchasedAt: Date.now(), periodMs: DEFAULT_PERIOD_MS, atExpiry: 'renew' } as const;
  return encodeLocalReceipt({ id: randomUUID(), plan, ...defaults, ...fields });
}
