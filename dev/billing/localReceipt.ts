import * as z from 'zod';
import { PAID_PLANS } from '../../domain/account/billing';
import { DAY_MS } from '../../domain/utils/time';

export const DEFAULT_PERIOD_MS = 30 * DAY_MS;

/** What the local verifier does once the first period is over. */
export const EXPIRY_BEHAVIORS = ['renew', 'lapse', 'unreachable'] as const;

const localPurchaseSchema = z.object({
  id: z.string(),
  plan: z.enum(PAID_PLANS),
  purchasedAt: z.int(),
  periodMs: z.int().positive(),
  atExpiry: z.enum(EXPIRY_BEHAVIORS),
});

export type LocalPurchase = z.infer<typeof localPurchaseSchema>;

const RECEIPT_PATTERN = /^local:(\d+):(.+)$/;

/** Stands in for a store's signature: it exposes an edited receipt, but anyone can compute it. */
function calculateChecksum(text: string): number {
  return [...text].reduce((checksum, character) => (checksum * 31 + character.charCodeAt(0)) % 1_000_000_007, 0);
}

/** The receipt holds the whole purchase, so the app and the functions need no shared state. */
export function encodeLocalReceipt(purchase: LocalPurchase): string {
  const json = JSON.stringify(purchase);
  return `local:${calculateChecksum(json)}:${json}`;
}

export function decodeLocalReceipt(receipt: string): LocalPurchase | null {
  const [, checksum, json] = RECEIPT_PATTERN.exec(receipt) ?? [];
  if (!json || Number(checksum) !== calculateChecksum(json)) return null;
  try {
    return localPurchaseSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** The end of the last period that was paid for at `now`. */
export function getExpiryTime({ purchasedAt, periodMs, atExpiry }: LocalPurchase, now: number): number {
  const renewalCount = atExpiry === 'renew' ? Math.max(0, Math.floor((now - purchasedAt) / periodMs)) : 0;
  return purchasedAt + (renewalCount + 1) * periodMs;
}
