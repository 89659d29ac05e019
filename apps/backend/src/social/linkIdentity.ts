import { and, eq, inArray, sql } from 'drizzle-orm';

import { createAccount, findAccount, type Account } from '../account/accounts';
import { lockAccount, reclaimAccount } from '../account/reclaimAccount';
import { inTransaction, type Queryable } from '../db/connection';
import { identities, users } from '../db/schema';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { sealGrant } from './grants';
import { enqueuePasswordNotice, hasPasswordNotice } from './passwordNotices';
import type { ProviderIdentity } from './provider';

interface LinkResult {
  account: Account;
  passwordRemoved: boolean;
}

async function resolveAccount(
  tx: Queryable,
  { email, emailVouched }: ProviderIdentity,
  now: Date,
): Promise<LinkResult> {
  if (!email) {
    const message = 'That account shared no e-mail address. Please sign up with your e-mail.';
    throw new ApiError('social_failed', { message });
  }
  const created = await createAccount(tx, { email, emailConfirmedAt: emailVouched ? now : null });
  if (created) return { account: created, passwordRemoved: false };

  const existing = emailVouched && (await lockAccount(tx, email));
  if (!existing) throw new ApiError('email_taken');
  if (existing.user.emailConfirmedAt) return { account: existing, passwordRemoved: false };
  return {
    account: await reclaimAccount(tx, existing, null, now),
    passwordRemoved: existing.user.passwordHash !== null,
  };
}

/** Finds the identity's account, or links or makes one. A known subject outranks the address. */
export async function linkIdentity(
  { db, keys, now }: Services,
  identity: ProviderIdentity,
  providerName: string,
): Promise<LinkResult> {
  const { providerId, subject, grant } = identity;
  const sealedGrant = grant && (await sealGrant(keys, grant));
  const isThisIdentity = and(
    eq(identities.providerId, providerId),
    eq(identities.subject, subject),
  );

  return inTransaction(db, async (tx) => {
    // Two first sign-ins of one identity take turns, so the second finds what the first made.
    await tx.execute(
      sql`SELECT pg_advisory_xact_lock(hashtext(${providerId}), hashtext(${subject}))`,
    );
    const owner = tx.select({ id: identities.userId }).from(identities).where(isThisIdentity);
    const known = await findAccount(tx, inArray(users.id, owner));
    if (known) {
      if (sealedGrant) await tx.update(identities).set({ sealedGrant }).where(isThisIdentity);
      return { account: known, passwordRemoved: await hasPasswordNotice(tx, known, now()) };
    }
    const result = await resolveAccount(tx, identity, now());
    const userId = result.account.user.id;
    await tx.insert(identities).values({ providerId, subject, userId, sealedGrant });
    if (result.passwordRemoved) await enqueuePasswordNotice(tx, { userId, providerName }, now());
    return result;
  });
}
