import { randomUUID } from 'node:crypto';

import { entitlementSchema, SUBSCRIPTION_PLANS, type SubscriptionPlan } from '@tokkun/contract';
import { HOUR } from '@tokkun/rules';

import { BillingError, type BillingService } from '../billing';

/** The adapter under test, and control over the store or backend behind it. */
export interface BillingFixture {
  createBilling(userId: string): BillingService;
  /** Records a subscription behind the adapter, as if bought on another phone. */
  saveSubscription(
    userId: string,
    subscription: { plan: SubscriptionPlan; expiresAt: number },
  ): unknown;
  disconnect(): unknown;
  /** Required if the adapter `canSell`. */
  setPurchaseOutcome?(outcome: 'cancel' | 'fail'): unknown;
}

/** Declares the tests that every `BillingService` must pass. `createFixture` runs before each. */
export function describeBillingContract(
  name: string,
  { canSell }: { canSell: boolean },
  createFixture: () => BillingFixture | Promise<BillingFixture>,
) {
  describe(name, () => {
    let fixture: BillingFixture;
    let billing: BillingService;
    let userId: string;

    beforeEach(async () => {
      fixture = await createFixture();
      userId = randomUUID();
      billing = fixture.createBilling(userId);
    });

    async function subscribeUntil(expiresAt: number) {
      await fixture.saveSubscription(userId, { plan: 'annual', expiresAt });
      return { plan: 'annual', expiresAt: new Date(expiresAt).toISOString() };
    }

    describe.each(['getEntitlement', 'restore'] as const)('%s', (method) => {
      const readEntitlement = async () => entitlementSchema.parse(await billing[method]());

      test('is inactive, with no plan or expiry, for a new user', async () => {
        expect(await readEntitlement()).toMatchObject({
          active: false,
          plan: null,
          expiresAt: null,
        });
      });

      test('reports the plan and expiry of a running subscription', async () => {
        const expected = await subscribeUntil(Date.now() + HOUR);
        expect(await readEntitlement()).toMatchObject({ ...expected, active: true });
      });

      test('is inactive after the expiry', async () => {
        await subscribeUntil(Date.now() - HOUR);
        expect((await readEntitlement()).active).toBe(false);
      });

      test("does not report another user's subscription", async () => {
        await subscribeUntil(Date.now() + HOUR);
        expect((await fixture.createBilling(randomUUID())[method]()).active).toBe(false);
      });

      test('rejects when it cannot tell', async () => {
        await subscribeUntil(Date.now() + HOUR);
        await fixture.disconnect();
        await expect(billing[method]()).rejects.toThrow();
      });
    });

    async function expectBillingError(request: Promise<unknown>, reason: BillingError['reason']) {
      await expect(request).rejects.toBeInstanceOf(BillingError);
      await expect(request).rejects.toMatchObject({ reason });
    }

    if (!canSell) {
      test('reports its products as unavailable', () =>
        expectBillingError(billing.getProducts(), 'unavailable'));

      test('reports a purchase as unavailable', () =>
        expectBillingError(billing.purchase('monthly'), 'unavailable'));
      return;
    }

    test('offers each plan once, with a price', async () => {
      const products = await billing.getProducts();
      expect(products.map(({ plan }) => plan).sort()).toEqual([...SUBSCRIPTION_PLANS].sort());
      for (const { price, displayPrice } of products) {
        expect(price).toBeGreaterThan(0);
        expect(displayPrice).not.toBe('');
      }
    });

    test.each(SUBSCRIPTION_PLANS)(
      'a %s purchase is active, also at the next check',
      async (plan) => {
        const purchased = entitlementSchema.parse(await billing.purchase(plan));
        expect(purchased).toMatchObject({ active: true, plan });
        expect(Date.parse(purchased.expiresAt!)).toBeGreaterThan(Date.now());
        expect(await fixture.createBilling(userId).getEntitlement()).toMatchObject({
          active: true,
          plan,
        });
      },
    );

    test('a cancelled purchase rejects as cancelled, and grants nothing', async () => {
      await fixture.setPurchaseOutcome!('cancel');
      await expectBillingError(billing.purchase('monthly'), 'cancelled');
      expect((await billing.getEntitlement()).active).toBe(false);
    });

    test('a declined purchase rejects with another error, and grants nothing', async () => {
      await fixture.setPurchaseOutcome!('fail');
      await expect(billing.purchase('monthly')).rejects.not.toBeInstanceOf(BillingError);
      expect((await billing.getEntitlement()).active).toBe(false);
    });
  });
}
