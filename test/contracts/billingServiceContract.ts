import { PAID_PLANS, redeemRequestSchema } from '../../domain/account/billing';
import type { BillingService } from '../../src/services/billing/billingService';

/** Drives one store account that has no purchase yet. */
interface BillingTestDriver {
  /** Each call is a new app start on the same device. */
  createService(): BillingService | Promise<BillingService>;
  /** Decides how the following purchases end. */
  setPurchaseMode(mode: 'succeed' | 'fail' | 'cancel' | 'pending'): Promise<void>;
  approvePendingPurchase(): Promise<void>;
  /** Ends the subscription, as cancelling it and waiting for its expiry does. */
  endSubscription(): Promise<void>;
}

export function describeBillingServiceContract(
  name: string,
  createDriver: () => BillingTestDriver | Promise<BillingTestDriver>,
) {
  describe(`${name} meets the BillingService contract`, () => {
    let driver: BillingTestDriver;
    let billing: BillingService;

    beforeEach(async () => {
      driver = await createDriver();
      billing = await driver.createService();
      await driver.setPurchaseMode('succeed');
    });

    test('offers each paid plan once, with a price and a period', async () => {
      const offers = await billing.getPlans();
      expect(offers.map((offer) => offer.plan).sort()).toEqual([...PAID_PLANS].sort());
      for (const offer of offers) {
        expect(offer).toMatchObject({
          price: expect.stringMatching(/\d/),
          period: expect.stringMatching(/^(month|year)$/),
        });
      }
    });

    test('reports no entitlement before a purchase', async () => {
      expect([await billing.currentEntitlement(), await billing.restore()]).toEqual([null, null]);
    });

    test.each(PAID_PLANS)('a purchase of %s returns a receipt that fits a redeemReceipt request', async (plan) => {
      const result = await billing.purchase(plan);
      expect(result).toMatchObject({ status: 'purchased', entitlement: { plan } });
      expect(redeemRequestSchema.safeParse(Reflect.get(result, 'entitlement')).success).toBe(true);
    });

    test.each(['currentEntitlement', 'restore'] as const)(
      '%s reports the last purchase after a restart',
      async (method) => {
        await billing.purchase('silver');
        await billing.purchase('gold');
        const restartedBilling = await driver.createService();
        expect(await restartedBilling[method]()).toMatchObject({ plan: 'gold', receipt: expect.any(String) });
      },
    );

    test('a cancelled purchase resolves and leaves the entitlement unchanged', async () => {
      await billing.purchase('silver');
      await driver.setPurchaseMode('cancel');
      expect(await billing.purchase('gold')).toEqual({ status: 'cancelled' });
      expect(await billing.currentEntitlement()).toMatchObject({ plan: 'silver' });
    });

    test('a failed purchase rejects and grants nothing', async () => {
      await driver.setPurchaseMode('fail');
      await expect(billing.purchase('silver')).rejects.toBeDefined();
      expect(await billing.currentEntitlement()).toBeNull();
    });

    test('a pending purchase resolves at once and grants nothing', async () => {
      await driver.setPurchaseMode('pending');
      expect(await billing.purchase('silver')).toEqual({ status: 'pending' });
      expect(await billing.currentEntitlement()).toBeNull();
    });

    test('a pending purchase that is approved after a restart becomes the entitlement', async () => {
      await driver.setPurchaseMode('pending');
      await billing.purchase('silver');
      const restartedBilling = await driver.createService();
      await driver.approvePendingPurchase();
      expect(await restartedBilling.currentEntitlement()).toMatchObject({ plan: 'silver' });
    });

    test('reports no entitlement once the subscription has ended', async () => {
      await billing.purchase('silver');
      await driver.endSubscription();
      expect([await billing.currentEntitlement(), await billing.restore()]).toEqual([null, null]);
    });
  });
}
