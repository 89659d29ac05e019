import { and, eq, gt, sql } from 'drizzle-orm';

import { accountColumns, ownsEntitlement, type Account } from '../account/accounts';
import type { Database } from '../db/connection';
import { entitlements, signIns, users } from '../db/schema';

type NewSignIn = Omit<typeof signIns.$inferSelect, 'previousTokenHash'>;

type Rotation = {
  familyHash: string;
  presentedHash: string;
  newestTokenHash: string;
  now: Date;
  expiresAt: Date;
};

export interface SignInStore {
  findAccountToSignIn(email: string): Promise<Account | undefined>;
  insert(signIn: NewSignIn): Promise<void>;
  findSignedInAccount(signInId: string, now: Date): Promise<Account | undefined>;
  /** Exchanges a good token for its successor. Any other token of the family ends the sign-in. */
  rotate(rotation: Rotation): Promise<(Account & { signInId: string }) | undefined>;
  remove(familyHash: string): Promise<void>;
}

const given = sql.placeholder;

const isAlive = and(
  eq(signIns.userId, users.id),
  eq(signIns.credentialsVersion, users.credentialsVersion),
  gt(signIns.expiresAt, given('now')),
);

/** These are the server's busiest statements, so each is built and planned once. */
export function createSignInStore(db: Database): SignInStore {
  const findByEmail = db
    .select(accountColumns)
    .from(users)
    .leftJoin(entitlements, ownsEntitlement)
    .where(eq(users.email, given('email')))
    .prepare('find_account_to_sign_in');

  const insert = db
    .insert(signIns)
    .values({
      id: given('id'),
      userId: given('userId'),
      credentialsVersion: given('credentialsVersion'),
      familyHash: given('familyHash'),
      newestTokenHash: given('newestTokenHash'),
      expiresAt: given('expiresAt'),
    })
    .prepare('insert_sign_in');

  const findBySignIn = db
    .select(accountColumns)
    .from(signIns)
    .innerJoin(users, isAlive)
    .leftJoin(entitlements, ownsEntitlement)
    .where(eq(signIns.id, given('signInId')))
    .prepare('find_signed_in_account');

  // One statement judges and writes under the row's lock, so simultaneous refreshes take turns.
  const rotate = db
    .update(signIns)
    .set({
      previousTokenHash: sql`${given('presentedHash')}`,
      newestTokenHash: sql`${given('newestTokenHash')}`,
      expiresAt: sql`CASE
        WHEN ${given('presentedHash')} IN (${signIns.newestTokenHash}, ${signIns.previousTokenHash})
        THEN ${given('expiresAt')}::timestamptz
        ELSE 'epoch' END`,
    })
    .from(users)
    .leftJoin(entitlements, ownsEntitlement)
    .where(and(eq(signIns.familyHash, given('familyHash')), isAlive))
    .returning({ ...accountColumns, signInId: signIns.id, expiresAt: signIns.expiresAt })
    .prepare('rotate_refresh_token');

  return {
    async findAccountToSignIn(email) {
      const [account] = await findByEmail.execute({ email });
      return account;
    },
    async insert(signIn) {
      await insert.execute(signIn);
    },
    async findSignedInAccount(signInId, now) {
      const [account] = await findBySignIn.execute({ signInId, now });
      return account;
    },
    async rotate(rotation) {
      const [row] = await rotate.execute(rotation);
      return row && row.expiresAt > rotation.now ? row : undefined;
    },
    async remove(familyHash) {
      await db.delete(signIns).where(eq(signIns.familyHash, familyHash));
    },
  };
}
