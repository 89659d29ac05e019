import { EMAIL_CODE_MINUTES } from '@tokkun/contract';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { UserRow } from '../account/accounts';
import { emailCodes, users } from '../db/schema';
import { ApiError } from '../http/errors';
import { randomCode, writeCodeMail, type CodePurpose } from '../mail/codeMail';
import { keyedHash, type Keys } from '../secrets';
import type { Services } from '../services';
import { MINUTE, later } from '../time';

const TRIES_PER_CODE = 5;

/** Each purpose has its own allowances, so that using up one never blocks the other. */
function scope(email: string, purpose: CodePurpose): string {
  return `${purpose} ${email}`;
}

function hashCode(keys: Keys, email: string, purpose: CodePurpose, code: string): string {
  return keyedHash(keys.emailCodes, `${scope(email, purpose)} ${code}`);
}

export function spendMailAllowance(
  { limits }: Services,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  return limits.mailsPerEmail.spend(scope(email, purpose));
}

/** The new code replaces any earlier one for the same purpose. */
export async function mailCode(
  { db, keys, mailer, now }: Services,
  user: UserRow,
  purpose: CodePurpose,
): Promise<void> {
  const code = randomCode();
  const fresh = {
    codeHash: hashCode(keys, user.email, purpose, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: later(now(), EMAIL_CODE_MINUTES * MINUTE),
  };
  await db
    .insert(emailCodes)
    .values({ userId: user.id, purpose, ...fresh })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: fresh });
  await mailer.send(writeCodeMail(user.email, purpose, code));
}

/** One statement judges the code and uses up a try, so guessing in parallel gains nothing. */
export async function redeemCode(
  { db, keys, limits, now }: Services,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  await limits.codeTriesPerEmail.spend(scope(email, purpose));
  const matches = eq(emailCodes.codeHash, hashCode(keys, email, purpose, code));
  const [tried] = await db
    .update(emailCodes)
    .set({ triesLeft: sql`CASE WHEN ${matches} THEN 0 ELSE ${emailCodes.triesLeft} - 1 END` })
    .from(users)
    .where(
      and(
        eq(users.email, email),
        eq(emailCodes.userId, users.id),
        eq(emailCodes.purpose, purpose),
        gt(emailCodes.triesLeft, 0),
        gt(emailCodes.expiresAt, now()),
      ),
    )
    .returning({ matched: sql<boolean>`${matches}` });
  if (!tried?.matched) throw new ApiError('invalid_code');
  await limits.codeTriesPerEmail.reset(scope(email, purpose));
}
