import { and, eq, inArray, sql } from 'drizzle-orm';

import { createAccount, findAccount, type Account } from '../account/accounts';
import { lockAccount, reclaimAccount } from '../account/reclaimAccount';
import { inTransaction, type Queryable } from '../db/connection';
import { identities, users } from '../db/schema';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { sealGrant } from './grants';
import type { ProviderIdentity } from './provider';

async function accountForNewIdentity(
  tx: Queryable,
  { email, emailVouched }: ProviderIdentity,
  now: Date,
): Promise<Account> {
  if (!email) {
    const message = 'That account shared no e-mail address. Please sign up with your e-mail.';
    throw new ApiError('social_failed', { message });
  }
  const created = await createAccount(tx, { email, emailConfirmedAt: emailVouched ? now : null });
  if (created) return created;

  const existing = emailVouched && (await lockAccount(tx, email));
  if (!existing) throw new ApiError('email_taken');
  return existing.user.emailConfirmedAt ? existing : reclaimAccount(tx, existing, null, now);
}

/** Finds the identity's account, or links or makes one. A known subject outranks the address. */
export async function linkIdentity(
  { db, keys, now }: Services,
  identity: ProviderIdentity,
): Promise<Account> {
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
      return known;
    }
    const account = await accountForNewIdentity(tx, identity, now());
    await tx
      .insert(identities)
      .values({ providerId, subject, userId: account.user.id, sealedGrant });
    return account;
  });
}
