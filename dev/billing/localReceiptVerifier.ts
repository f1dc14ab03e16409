import type { ReceiptVerifier, VerifiedPurchase } from '../../functions/src/billing/receiptVerifier';
import { decodeLocalReceipt, getExpiryTime } from './localReceipt';

/** Accepts the receipts of the local billing service. A receipt is also its purchase's reference. */
export function createLocalReceiptVerifier(getTime: () => number = Date.now): ReceiptVerifier {
  async function verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    const purchase = decodeLocalReceipt(receipt);
    if (!purchase) return null;
    const now = getTime();
    const expiresAt = getExpiryTime(purchase, now);
    if (expiresAt > now)
      return { reference: receipt, plan: purchase.plan, purchasedAt: purchase.purchasedAt, expiresAt };
    if (purchase.atExpiry === 'unreachable') throw new Error(`Simulated store outage for purchase id=${purchase.id}`);
    return null;
  }

  return { verifyReceipt, checkPurchase: verifyReceipt };
}
