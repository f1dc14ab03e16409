import { DEFAULT_PERIOD_MS, type LocalPurchase } from '../../../dev/billing/localReceipt';
import { createLocalReceiptVerifier } from '../../../dev/billing/localReceiptVerifier';
import { buildReceipt } from '../../../dev/client/receipts';
import { MINUTE_MS } from '../../../domain/utils/time';
import { createFirestoreAccountStore } from '../../../functions/src/account/firestoreAccountStore';
import { handleRedeemReceipt } from '../../../functions/src/billing/handleRedeemReceipt';
import type { Caller } from '../../../functions/src/callable';
import { adminFirestore } from './admin';

/** For running a handler in the test's process, on the Firestore emulator. */
export function createEmulatorDependencies(getTime = Date.now) {
  return {
    store: createFirestoreAccountStore(adminFirestore),
    getTime,
    receiptVerifier: createLocalReceiptVerifier(getTime),
  };
}

/** Redeems Silver with the server's clock set back, so that its first period ended a minute ago. Returns that time. */
export async function setExpiredPurchase(caller: Caller, atExpiry: LocalPurchase['atExpiry']) {
  const expiredAt = Date.now() - MINUTE_MS;
  const purchasedAt = expiredAt - DEFAULT_PERIOD_MS;
  const receipt = buildReceipt('silver', { purchasedAt, atExpiry });
  await handleRedeemReceipt(
    createEmulatorDependencies(() => purchasedAt),
    caller,
    { receipt },
  );
  return expiredAt;
}
