import type { AccountReply } from '@tokkun/contract';
import { eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { entitlements, users } from '../db/schema';
import { formatEmail } from './emailAddress';
import { describeEntitlement, type EntitlementRecord } from './entitlements';

export type UserRow = typeof users.$inferSelect;

export interface Account {
  user: UserRow;
  entitlement: EntitlementRecord | null;
}

/** Selects an Account from `users` left-joined to `entitlements` on `ownsEntitlement`. */
export const accountColumns = { user: users, entitlement: entitlements };
export const ownsEntitlement = eq(entitlements.userId, users.id);

export async function findAccount(db: Queryable, condition: SQL): Promise<Account | undefined> {
  const [account] = await db
    .select(accountColumns)
    .from(users)
    .leftJoin(entitlements, ownsEntitlement)
    .where(condition);
  return account;
}

export function findAccountById(db: Queryable, userId: string): Promise<Account | undefined> {
  return findAccount(db, eq(users.id, userId));
}

export function findAccountByEmail(db: Queryable, email: string): Promise<Account | undefined> {
  return findAccount(db, eq(users.email, email));
}

/** Answers undefined when the address is taken. */
export async function createAccount(
  db: Queryable,
  values: typeof users.$inferInsert,
): Promise<Account | undefined> {
  const [user] = await db.insert(users).values(values).onConflictDoNothing().returning();
  return user && { user, entitlement: null };
}

export function describeAccount({ user, entitlement }: Account, now: Date): AccountReply {
  return {
    user: {
      id: user.id,
      email: formatEmail(user.email),
      emailConfirmed: user.emailConfirmedAt !== null,
      createdAt: user.createdAt.toISOString(),
    },
    entitlement: describeEntitlement(entitlement, now),
  };
}
