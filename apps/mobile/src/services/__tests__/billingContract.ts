import { randomUUID } from 'node:crypto';

import { entitlementSchema, SUBSCRIPTION_PLANS, type SubscriptionPlan } from '@tokkun/contract';
import { HOUR } from '@tokkun/rules';

import type { BillingCustomer } from '..';
import { describeEntitlement } from '../../../../backend/src/account/entitlements';
import { BillingError, type BillingService } from '../billing';

/** The adapter under test, and control over the store behind it. */
export interface BillingFixture {
  createBilling(customer: BillingCustomer): BillingService;
  /** As if bought on another phone. Required, like the next two, if the adapter `canSell`. */
  saveSubscription?(
    userId: string,
    subscription: { plan: SubscriptionPlan; expiresAt: number },
  ): unknown;
  disconnect?(): unknown;
  setPurchaseOutcome?(outcome: 'cancel' | 'fail' | 'pending'): unknown;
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
    let grants: Map<string, { plan: SubscriptionPlan; expiresAt: Date }>;
    let isBackendReachable: boolean;

    const createBilling = (customerId: string) =>
      fixture.createBilling({
        userId: customerId,
        async fetchRecord() {
          if (!isBackendReachable) throw new Error('The backend is unreachable');
          return describeEntitlement(grants.get(customerId) ?? null, new Date());
        },
      });

    beforeEach(async () => {
      grants = new Map();
      isBackendReachable = true;
      fixture = await createFixture();
      userId = randomUUID();
      billing = createBilling(userId);
    });

    const saveGrant = (expiresAt: number) =>
      grants.set(userId, { plan: 'annual', expiresAt: new Date(expiresAt) });
    const savePurchase = (expiresAt: number) =>
      fixture.saveSubscription!(userId, { plan: 'annual', expiresAt });

    const sources = [
      {
        source: "an operator's grant",
        save: saveGrant,
        disconnect: () => (isBackendReachable = false),
      },
      ...(canSell
        ? [{ source: 'a purchase', save: savePurchase, disconnect: () => fixture.disconnect!() }]
        : []),
    ];

    describe.each(['getEntitlement', 'restore'] as const)('%s', (method) => {
      const readEntitlement = async () => entitlementSchema.parse(await billing[method]());

      test('is inactive, with no plan or expiry, for a new user', async () => {
        expect(await readEntitlement()).toMatchObject({
          active: false,
          plan: null,
          expiresAt: null,
        });
      });

      describe.each(sources)('with $source', ({ save, disconnect }) => {
        test('reports its plan and expiry', async () => {
          const expiresAt = Date.now() + HOUR;
          await save(expiresAt);
          expect(await readEntitlement()).toMatchObject({
            active: true,
            plan: 'annual',
            expiresAt: new Date(expiresAt).toISOString(),
          });
        });

        test('is inactive after the expiry', async () => {
          await save(Date.now() - HOUR);
          expect((await readEntitlement()).active).toBe(false);
        });

        test('is inactive for another user', async () => {
          await save(Date.now() + HOUR);
          expect((await createBilling(randomUUID())[method]()).active).toBe(false);
        });

        test('rejects when its source is unreachable', async () => {
          await save(Date.now() + HOUR);
          await disconnect();
          await expect(billing[method]()).rejects.toThrow();
        });
      });

      if (!canSell) return;

      test.each([
        ['a grant outlasts a purchase', HOUR, -HOUR],
        ['a purchase outlasts a grant', -HOUR, HOUR],
      ])('is active when %s', async (_, grantTimeLeft, purchaseTimeLeft) => {
        saveGrant(Date.now() + grantTimeLeft);
        await savePurchase(Date.now() + purchaseTimeLeft);
        expect((await readEntitlement()).active).toBe(true);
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
        expect(await createBilling(userId).getEntitlement()).toMatchObject({
          active: true,
          plan,
        });
      },
    );

    test('a purchase that awaits approval resolves as inactive, and grants nothing', async () => {
      await fixture.setPurchaseOutcome!('pending');
      expect(entitlementSchema.parse(await billing.purchase('monthly')).active).toBe(false);
      expect((await billing.getEntitlement()).active).toBe(false);
    });

    test('a purchase is active once it is approved', async () => {
      await fixture.setPurchaseOutcome!('pending');
      await billing.purchase('annual');
      await savePurchase(Date.now() + HOUR);
      expect((await billing.getEntitlement()).active).toBe(true);
    });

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
