import { EMAIL_CODE_MINUTES } from '@tokkun/contract';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import { findAccountByEmail, type UserRow } from '../account/accounts';
import { emailCodes, users } from '../db/schema';
import { ApiError } from '../http/errors';
import { randomCode, writeCodeMail, type CodePurpose } from '../mail/codeMail';
import { keyedHash, type Keys } from '../secrets';
import type { Services } from '../services';
import { MINUTE, later } from '../time';

const TRIES_PER_CODE = 5;

interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
  clientAddress: string;
}

/** Each purpose has its own allowances, so that using up one never blocks another. */
function getScope(email: string, purpose: CodePurpose): string {
  return `${purpose} ${email}`;
}

function hashCode(keys: Keys, scope: string, code: string): string {
  return keyedHash(keys.emailCodes, `${scope} ${code}`);
}

/** Replaces the earlier code only once SMTP accepts the mail. A failure refunds the allowance. */
async function sendAndStoreCode(
  { db, keys, limits, mailer, now }: Services,
  user: UserRow,
  purpose: CodePurpose,
): Promise<void> {
  const scope = getScope(user.email, purpose);
  const code = randomCode();
  try {
    await mailer.send(writeCodeMail(user.email, purpose, code));
  } catch (cause) {
    await limits.mailsPerEmail.refund(scope);
    const message = 'The e-mail could not be sent. Please try again shortly.';
    throw new ApiError('unavailable', { message, cause });
  }
  const values = {
    codeHash: hashCode(keys, scope, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: later(now(), EMAIL_CODE_MINUTES * MINUTE),
  };
  await db
    .insert(emailCodes)
    .values({ userId: user.id, purpose, ...values })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: values });
}

export async function mailCode(
  services: Services,
  user: UserRow,
  purpose: CodePurpose,
): Promise<void> {
  await services.limits.mailsPerEmail.spend(getScope(user.email, purpose));
  await sendAndStoreCode(services, user, purpose);
}

/** For anonymous callers. Resolves before the look-up, so known and unknown addresses look alike. */
export async function requestCode(
  services: Services,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await services.limits.mailsPerEmail.spend(getScope(email, purpose));
  services.background.run(`mail ${purpose} code`, async () => {
    const account = await findAccountByEmail(services.db, email);
    if (account) await sendAndStoreCode(services, account.user, purpose);
  });
}

/** Consumes the code and returns its user's id, or throws `invalid_code` or `rate_limited`. */
export async function redeemCode(
  { db, keys, limits, now }: Services,
  { email, purpose, code, clientAddress }: CodeAttempt,
): Promise<string> {
  const isRedeemable = and(
    inArray(
      emailCodes.userId,
      db.select({ id: users.id }).from(users).where(eq(users.email, email)),
    ),
    eq(emailCodes.purpose, purpose),
    gt(emailCodes.triesLeft, 0),
    gt(emailCodes.expiresAt, now()),
  );
  // With no code to guess, counting the attempt would only help a stranger lock the owner out.
  if ((await db.$count(emailCodes, isRedeemable)) === 0) throw new ApiError('invalid_code');

  const scope = getScope(email, purpose);
  const clientScope = `${scope} ${clientAddress}`;
  // The client's smaller allowance comes first, so that one client cannot exhaust the shared one.
  await limits.codeTriesPerClient.spend(clientScope);
  await limits.codeTriesPerEmail.spend(scope);

  // One statement compares the code and consumes a try, so parallel guesses gain nothing.
  const matches = eq(emailCodes.codeHash, hashCode(keys, scope, code));
  const [result] = await db
    .update(emailCodes)
    .set({ triesLeft: sql`CASE WHEN ${matches} THEN 0 ELSE ${emailCodes.triesLeft} - 1 END` })
    .where(isRedeemable)
    .returning({ userId: emailCodes.userId, isMatch: sql<boolean>`${matches}` });
  if (!result?.isMatch) throw new ApiError('invalid_code');
  await limits.codeTriesPerClient.reset(clientScope);
  await limits.codeTriesPerEmail.reset(scope);
  return result.userId;
}
