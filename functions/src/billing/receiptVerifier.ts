import type { CallableOptions } from 'firebase-functions/https';
import type { PaidPlan } from '../../../domain/account/billing';

/** A subscription as its store reports it now. */
export interface VerifiedPurchase {
  /** The same for every receipt and renewal of one subscription, and enough to ask the store about it again. */
  readonly reference: string;
  readonly plan: PaidPlan;
  /** When the user chose `plan`. A renewal does not change it. */
  readonly purchasedAt: number;
  /** The end of the paid period. */
  readonly expiresAt: number;
}

/**
 * Both methods resolve to null only for a definite rejection: forged, unknown, expired or refunded.
 * They reject when the store gives no answer.
 */
export interface ReceiptVerifier {
  /** Bound to every function that can call the verifier. */
  readonly secrets?: CallableOptions['secrets'];
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
  checkPurchase(reference: string): Promise<VerifiedPurchase | null>;
}
