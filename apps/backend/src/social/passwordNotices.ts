import { and, eq, gt, lte } from 'drizzle-orm';

import type { Account } from '../account/accounts';
import type { Queryable } from '../db/connection';
import { pendingPasswordNotices as notices, users } from '../db/schema';
import { writePasswordRemovedMail } from '../mail/passwordRemovedMail';
import type { Services } from '../services';
import { DAY, MINUTE, later } from '../time';

const RETRY_DELAY_MS = 15 * MINUTE;
/** Ends the retries to a recipient that SMTP always rejects. */
const NOTICE_LIFETIME_MS = 3 * DAY;

export async function enqueuePasswordNotice(
  tx: Queryable,
  notice: { userId: string; providerName: string },
  now: Date,
): Promise<void> {
  await tx
    .insert(notices)
    .values({ ...notice, dueAt: now, expiresAt: later(now, NOTICE_LIFETIME_MS) });
}

/** The reply that first reported the removal may have been lost, so later sign-ins repeat it. */
export async function hasPasswordNotice(
  tx: Queryable,
  { user }: Account,
  now: Date,
): Promise<boolean> {
  if (user.passwordHash !== null) return false;
  const isCurrent = and(eq(notices.userId, user.id), gt(notices.expiresAt, now));
  return (await tx.$count(notices, isCurrent)) > 0;
}

/** Postpones each row before its attempt, so other instances skip it and a crash loses nothing. */
export async function sendDuePasswordNotices({ db, logger, mailer, now }: Services): Promise<void> {
  const claimed = await db
    .update(notices)
    .set({ dueAt: later(now(), RETRY_DELAY_MS) })
    .from(users)
    .where(and(eq(users.id, notices.userId), lte(notices.dueAt, now())))
    .returning({ userId: notices.userId, providerName: notices.providerName, email: users.email });
  await Promise.all(
    claimed.map(async ({ userId, providerName, email }) => {
      try {
        await mailer.send(writePasswordRemovedMail(email, providerName));
        await db.update(notices).set({ dueAt: null }).where(eq(notices.userId, userId));
      } catch (error) {
        logger.warn({ err: error }, 'password notice failed');
      }
    }),
  );
}
