import { lte } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import {
  emailCodes,
  pendingPasswordNotices,
  rateLimits,
  signIns,
  socialAttempts,
} from '../db/schema';

export async function deleteExpiredRows(db: Queryable, now: Date): Promise<void> {
  for (const table of [signIns, emailCodes, socialAttempts, pendingPasswordNotices]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
