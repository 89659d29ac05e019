import type { Entitlement, SubscriptionPlan } from '@tokkun/contract';

export interface Product {
  plan: SubscriptionPlan;
  /** What the store bills each period, as the store writes it. */
  displayPrice: string;
  price: number;
}

/** Rejections that the Paywall explains. Any other error is shown as a failed purchase. */
export class BillingError extends Error {
  constructor(readonly reason: 'cancelled' | 'unavailable') {
    super(`Purchase ${reason}`);
  }
}

export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(plan: SubscriptionPlan): Promise<Entitlement>;
  /** Gives an inactive entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  /** Rejects when it cannot tell, so that the last known answer stands. */
  getEntitlement(): Promise<Entitlement>;
}
