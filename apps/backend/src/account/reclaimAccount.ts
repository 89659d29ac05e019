import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { identities, signIns, users } from '../db/schema';
import { findAccountByEmail, type Account } from './accounts';

/** Reads an account and holds off other changes to it until the transaction ends. */
export async function lockAccount(tx: Queryable, email: string): Promise<Account | undefined> {
  await tx.select({ id: users.id }).from(users).where(eq(users.email, email)).for('no key update');
  return findAccountByEmail(tx, email);
}

/**
 * Hands a locked account to someone who has just proved that its address is theirs. The password
 * is replaced and every sign-in ends. If the address was never confirmed, a stranger may have
 * made the account, so its identities go too.
 */
export async function reclaimAccount(
  tx: Queryable,
  { user, entitlement }: Account,
  passwordHash: string | null,
  now: Date,
): Promise<Account> {
  const changes = {
    passwordHash,
    credentialsVersion: user.credentialsVersion + 1,
    emailConfirmedAt: user.emailConfirmedAt ?? now,
  };
  await tx.update(users).set(changes).where(eq(users.id, user.id));
  await tx.delete(signIns).where(eq(signIns.userId, user.id));
  if (!user.emailConfirmedAt) await tx.delete(identities).where(eq(identities.userId, user.id));
  return { user: { ...user, ...changes }, entitlement };
}
