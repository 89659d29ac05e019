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

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  clientAddress: string;
}

interface CodeAttempt extends CodeRequest {
  code: string;
}

/**
 * Each purpose has its own allowances, so that using up one never blocks another. Spend the
 * client's smaller allowance first, so that one client cannot exhaust the shared one.
 */
function getScopes({ email, purpose, clientAddress }: CodeRequest): {
  scope: string;
  clientScope: string;
} {
  const scope = `${purpose} ${email}`;
  return { scope, clientScope: `${scope} ${clientAddress}` };
}

function hashCode(keys: Keys, scope: string, code: string): string {
  return keyedHash(keys.emailCodes, `${scope} ${code}`);
}

async function spendMailAllowances({ limits }: Services, request: CodeRequest): Promise<void> {
  const { scope, clientScope } = getScopes(request);
  await limits.mailsPerClient.spend(clientScope);
  await limits.mailsPerEmail.spend(scope);
}

async function refundMailAllowances({ limits }: Services, request: CodeRequest): Promise<void> {
  const { scope, clientScope } = getScopes(request);
  await limits.mailsPerClient.refund(clientScope);
  await limits.mailsPerEmail.refund(scope);
}

/** Replaces the earlier code only once SMTP accepts the mail. A failure refunds the allowances. */
async function sendAndStoreCode(
  services: Services,
  userId: string,
  request: CodeRequest,
): Promise<void> {
  const { db, keys, mailer, now } = services;
  const { email, purpose } = request;
  const { scope } = getScopes(request);
  const code = randomCode();
  try {
    await mailer.send(writeCodeMail(email, purpose, code));
  } catch (cause) {
    await refundMailAllowances(services, request);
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
    .values({ userId, purpose, ...values })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: values });
}

export async function mailConfirmationCode(
  services: Services,
  user: UserRow,
  clientAddress: string,
): Promise<void> {
  const request: CodeRequest = { email: user.email, purpose: 'confirm-email', clientAddress };
  await spendMailAllowances(services, request);
  await sendAndStoreCode(services, user.id, request);
}

/** For anonymous callers. Resolves before the look-up, so known and unknown addresses look alike. */
export async function requestCode(services: Services, request: CodeRequest): Promise<void> {
  await spendMailAllowances(services, request);
  services.background.run(`mail ${request.purpose} code`, async () => {
    const account = await findAccountByEmail(services.db, request.email);
    if (account) return sendAndStoreCode(services, account.user.id, request);
    // Otherwise, during an SMTP outage, only unknown addresses would reach the rate limit.
    await services.mailer.verifyConnection().catch(() => refundMailAllowances(services, request));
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

  const { scope, clientScope } = getScopes({ email, purpose, clientAddress });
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
