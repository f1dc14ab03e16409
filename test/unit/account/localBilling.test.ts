import { randomUUID } from 'node:crypto';
import { createLocalBilling } from '../../../dev/billing/localBilling';
import { DEFAULT_PERIOD_MS } from '../../../dev/billing/localReceipt';
import { createLocalReceiptVerifier } from '../../../dev/billing/localReceiptVerifier';
import { createMemoryStorage } from '../../../dev/client/memoryStorage';
import { buildReceipt } from '../../../dev/client/receipts';
import { describeBillingServiceContract } from '../../contracts/billingServiceContract';
import { describeReceiptVerifierContract } from '../../contracts/receiptVerifierContract';

describeBillingServiceContract('the local billing service', () => {
  const storage = createMemoryStorage();
  let now = Date.now();
  let billing;
  return {
    createService() {
      billing = createLocalBilling({ storage, createId: randomUUID, getTime: () => now });
      return billing;
    },
    setPurchaseMode: (mode) => billing.updateState({ mode, atExpiry: 'lapse' }),
    approvePendingPurchase: () => billing.approvePendingPurchase(),
    async endSubscription() {
      now += DEFAULT_PERIOD_MS;
    },
  };
});

describeReceiptVerifierContract('the local verifier', () => {
  let now = Date.now();
  return {
    verifier: createLocalReceiptVerifier(() => now),
    getTime: () => now,
    createPurchase: async (plan, atExpiry) => buildReceipt(plan, { purchasedAt: now, atExpiry }),
    forgeReceipt: async () => buildReceipt('silver').replace('silver', 'gold'),
    async advanceTimeTo(time) {
      now = time;
    },
  };
});
