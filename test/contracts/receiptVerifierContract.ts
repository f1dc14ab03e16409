import { PAID_PLANS, type PaidPlan } from '../../domain/account/billing';
import type { ReceiptVerifier } from '../../functions/src/billing/receiptVerifier';

interface VerifierTestDriver {
  readonly verifier: ReceiptVerifier;
  getTime(): number;
  /** Buys `plan` with a new store account, and returns the receipt. `atExpiry` is what the store does afterwards. */
  createPurchase(plan: PaidPlan, atExpiry: 'renew' | 'lapse' | 'unreachable'): Promise<string>;
  /** Returns a well-formed receipt that the store never issued. */
  forgeReceipt(): Promise<string>;
  /** Resolves once the store's clock has reached `time`. */
  advanceTimeTo(time: number): Promise<void>;
}

export function describeReceiptVerifierContract(
  name: string,
  createDriver: () => VerifierTestDriver | Promise<VerifierTestDriver>,
) {
  describe(`${name} meets the ReceiptVerifier contract`, () => {
    let driver: VerifierTestDriver;

    beforeEach(async () => {
      driver = await createDriver();
    });

    async function createVerifiedPurchase(...parameters: Parameters<VerifierTestDriver['createPurchase']>) {
      const receipt = await driver.createPurchase(...parameters);
      return { receipt, purchase: (await driver.verifier.verifyReceipt(receipt))! };
    }

    test.each(PAID_PLANS)('reports the plan and period of a %s receipt', async (plan) => {
      const { purchase } = await createVerifiedPurchase(plan, 'renew');
      expect(purchase.plan).toBe(plan);
      expect(purchase.purchasedAt).toBeLessThanOrEqual(driver.getTime());
      expect(purchase.expiresAt).toBeGreaterThan(driver.getTime());
    });

    test('refuses a forged receipt', async () => {
      expect(await driver.verifier.verifyReceipt(await driver.forgeReceipt())).toBeNull();
    });

    test.each(['gold', '{"plan":"gold"}', ' '])('refuses the malformed input %j without rejecting', async (text) => {
      expect([await driver.verifier.verifyReceipt(text), await driver.verifier.checkPurchase(text)]).toEqual([
        null,
        null,
      ]);
    });

    test('gives different purchases different references', async () => {
      const first = await createVerifiedPurchase('silver', 'renew');
      const second = await createVerifiedPurchase('silver', 'renew');
      expect(first.purchase.reference).not.toBe(second.purchase.reference);
    });

    test('reports the same purchase from its reference', async () => {
      const { purchase } = await createVerifiedPurchase('silver', 'renew');
      expect(await driver.verifier.checkPurchase(purchase.reference)).toEqual(purchase);
    });

    test('a renewal changes only expiresAt', async () => {
      const { purchase } = await createVerifiedPurchase('silver', 'renew');
      await driver.advanceTimeTo(purchase.expiresAt);
      const renewed = await driver.verifier.checkPurchase(purchase.reference);
      expect(renewed).toEqual({ ...purchase, expiresAt: expect.any(Number) });
      expect(renewed!.expiresAt).toBeGreaterThan(purchase.expiresAt);
    });

    test('refuses a lapsed purchase, by receipt and by reference', async () => {
      const { receipt, purchase } = await createVerifiedPurchase('silver', 'lapse');
      await driver.advanceTimeTo(purchase.expiresAt);
      expect(await driver.verifier.verifyReceipt(receipt)).toBeNull();
      expect(await driver.verifier.checkPurchase(purchase.reference)).toBeNull();
    });

    test('rejects, rather than refuses, when the store is unreachable', async () => {
      const { purchase } = await createVerifiedPurchase('silver', 'unreachable');
      await driver.advanceTimeTo(purchase.expiresAt);
      await expect(driver.verifier.checkPurchase(purchase.reference)).rejects.toBeDefined();
    });
  });
}
