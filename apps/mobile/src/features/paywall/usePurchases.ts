import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Entitlement, SubscriptionPlan } from '@tokkun/contract';

import { recordEntitlement } from '../../actions/recordEntitlement';
import { BillingError, type Product } from '../../services/billing';
import { useAccount, useServices, useTask, type Task } from '../data';
import { useBilling } from './useBilling';

export interface Purchases {
  products: UseQueryResult<Product[]>;
  buy: Task<[SubscriptionPlan]>;
  restore: Task<[]>;
}

type Setback = BillingError['reason'] | 'failed' | 'inactive';

export const PURCHASE_SETBACKS: Record<Setback, string> = {
  cancelled: 'Purchase cancelled. You were not charged.',
  unavailable: 'Store purchases are not available in this version of Tokkun.',
  failed: 'The purchase did not go through. Try again.',
  inactive: 'The store has not confirmed your purchase yet.',
};

const RESTORE_SETBACKS: Record<Setback, string> = {
  ...PURCHASE_SETBACKS,
  cancelled: 'Restore cancelled.',
  failed: 'Your subscription could not be checked. Try again.',
  inactive: 'There is no subscription to restore.',
};

export const setbackOf = (error: unknown): Setback =>
  error instanceof BillingError ? error.reason : 'failed';

export function usePurchases(): Purchases {
  const account = useAccount();
  const billing = useBilling();
  const { toast } = useServices();

  async function settle(
    attempt: Promise<Entitlement>,
    messages: Record<Setback, string>,
  ): Promise<void> {
    const outcome = await attempt.catch(setbackOf);
    if (typeof outcome === 'string') return toast(messages[outcome]);
    await recordEntitlement(account, outcome);
    if (!outcome.active) toast(messages.inactive);
  }

  return {
    products: useQuery({
      queryKey: ['products'],
      queryFn: () => billing.getProducts(),
      retry: false,
    }),
    buy: useTask((plan: SubscriptionPlan) => settle(billing.purchase(plan), PURCHASE_SETBACKS)),
    restore: useTask(() => settle(billing.restore(), RESTORE_SETBACKS)),
  };
}
