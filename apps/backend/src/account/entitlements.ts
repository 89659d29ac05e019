import type { Entitlement, SubscriptionPlan } from '@tokkun/contract';
import { and, eq, gt } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { entitlements } from '../db/schema';

export interface EntitlementRecord {
  plan: SubscriptionPlan;
  expiresAt: Date;
}

export function describeEntitlement(record: EntitlementRecord | null, now: Date): Entitlement {
  return {
    active: record !== null && record.expiresAt > now,
    plan: record?.plan ?? null,
    expiresAt: record?.expiresAt.toISOString() ?? null,
    checkedAt: now.toISOString(),
  };
}

export async function grantEntitlement(
  db: Queryable,
  userId: string,
  record: EntitlementRecord,
): Promise<void> {
  await db
    .insert(entitlements)
    .values({ userId, ...record })
    .onConflictDoUpdate({ target: entitlements.userId, set: record });
}

/** The record stays, so that the app treats the user as lapsed and keeps their data readable. */
export async function revokeEntitlement(db: Queryable, userId: string, now: Date): Promise<void> {
  await db
    .update(entitlements)
    .set({ expiresAt: now })
    .where(and(eq(entitlements.userId, userId), gt(entitlements.expiresAt, now)));
}
