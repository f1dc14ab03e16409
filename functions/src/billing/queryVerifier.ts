import { warn as logWarning } from 'firebase-functions/logger';
import { SECOND_MS } from '../../../domain/utils/time';
import type { AccountDependencies } from '../account/accountDependencies';
import type { ReceiptVerifier, VerifiedPurchase } from './receiptVerifier';

/** Well inside the app's 15 s call timeout, so that a sync completes while the store does not respond. */
export const VERIFIER_TIMEOUT_MS = 6 * SECOND_MS;

type Verification =
  { readonly status: 'active'; readonly purchase: VerifiedPurchase } | { readonly status: 'inactive' | 'unavailable' };

/** Never rejects. Call it outside a transaction, which may run several times. */
export async function queryVerifier(
  { receiptVerifier, getTime }: AccountDependencies,
  query: (verifier: ReceiptVerifier) => Promise<VerifiedPurchase | null>,
): Promise<Verification> {
  if (!receiptVerifier) return { status: 'unavailable' };

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No response within ${VERIFIER_TIMEOUT_MS} ms`)), VERIFIER_TIMEOUT_MS);
  });
  try {
    const purchase = await Promise.race([query(receiptVerifier), timeout]);
    return purchase && purchase.expiresAt > getTime() ? { status: 'active', purchase } : { status: 'inactive' };
  } catch (error) {
    logWarning('The receipt verifier failed', error);
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
