import type { Entitlement } from '@tokkun/contract';

import { HOUR, type Instant } from './calendar';

/** `locked` has never subscribed. `lapsed` may read and correct, but not train or claim. */
export type Access = 'locked' | 'active' | 'lapsed';

const OFFLINE_GRACE = 3 * 24 * HOUR;

export function accessAt(lastKnown: Entitlement | null, now: Instant): Access {
  if (!lastKnown) return 'locked';
  const { active, plan, expiresAt } = lastKnown;
  if (!active) return plan || expiresAt ? 'lapsed' : 'locked';
  return expiresAt === null || now <= Date.parse(expiresAt) + OFFLINE_GRACE ? 'active' : 'lapsed';
}

/** Returns the end of the grace period that `now` is in, or null if it is in none. */
export function getGraceEnd(lastKnown: Entitlement | null, now: Instant): Instant | null {
  if (!lastKnown?.expiresAt || accessAt(lastKnown, now) !== 'active') return null;
  const expiry = Date.parse(lastKnown.expiresAt);
  return now > expiry ? expiry + OFFLINE_GRACE : null;
}

/** A store may forget an ended subscription; its owner must still be able to read their data. */
export function mergeEntitlement(lastKnown: Entitlement | null, checked: Entitlement): Entitlement {
  if (checked.active || checked.expiresAt || !lastKnown) return checked;
  return {
    ...checked,
    plan: checked.plan ?? lastKnown.plan,
    expiresAt: lastKnown.active ? checked.checkedAt : lastKnown.expiresAt,
  };
}
