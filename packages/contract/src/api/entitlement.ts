import { z } from 'zod';

export const SUBSCRIPTION_PLANS = ['monthly', 'annual'] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

/** A lapsed subscription keeps its plan and expiry; one that never began has neither. */
export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(SUBSCRIPTION_PLANS).nullable(),
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
