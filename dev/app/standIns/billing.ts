import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Entitlement, SubscriptionPlan } from '@tokkun/contract';
import {
  BillingError,
  type BillingService,
  type Product,
} from '@tokkun/mobile/src/services/billing';
import type { Instant } from '@tokkun/rules';
import moment from 'moment';

import { controls, movableClock } from '../controls';

const PRODUCTS: Product[] = [
  { plan: 'annual', price: 49.99, displayPrice: '$49.99' },
  { plan: 'monthly', price: 7.99, displayPrice: '$7.99' },
];

interface Receipt {
  plan: SubscriptionPlan;
  expiresAt: Instant;
}

const receiptKeyOf = (userId: string): string => `dev.receipt.${userId}`;

export function saveReceipt(userId: string, receipt: Receipt): Promise<void> {
  return AsyncStorage.setItem(receiptKeyOf(userId), JSON.stringify(receipt));
}

export async function entitlementOf(userId: string): Promise<Entitlement> {
  const receipt: Receipt | null = JSON.parse(
    (await AsyncStorage.getItem(receiptKeyOf(userId))) ?? 'null',
  );
  const now = movableClock.now();
  return {
    active: !!receipt && now < receipt.expiresAt,
    plan: receipt?.plan ?? null,
    expiresAt: receipt && new Date(receipt.expiresAt).toISOString(),
    checkedAt: new Date(now).toISOString(),
  };
}

function reachStore(): void {
  const { offline, storeReachable } = controls.getState();
  if (offline || !storeReachable) throw new Error('The stand-in store is out of reach');
}

let latestCustomer: string | undefined;

export async function expireSubscription(): Promise<void> {
  if (latestCustomer)
    await saveReceipt(latestCustomer, { plan: 'monthly', expiresAt: movableClock.now() });
}

export function localBillingFor({ userId }: { userId: string }): BillingService {
  latestCustomer = userId;

  async function getEntitlement(): Promise<Entitlement> {
    reachStore();
    return entitlementOf(userId);
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      reachStore();
      return PRODUCTS;
    },
    async purchase(plan) {
      reachStore();
      const { purchases } = controls.getState();
      if (purchases === 'cancel') throw new BillingError('cancelled');
      if (purchases === 'fail') throw new Error('The stand-in store declined the card');
      if (purchases === 'pending') return getEntitlement();
      const expiresAt = moment(movableClock.now())
        .add(1, plan === 'annual' ? 'year' : 'month')
        .valueOf();
      await saveReceipt(userId, { plan, expiresAt });
      return getEntitlement();
    },
  };
}
