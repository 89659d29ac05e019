import { eq } from 'drizzle-orm';

import { inTransaction } from '../db/connection';
import { identities, pendingRevocations, users } from '../db/schema';
import type { Services } from '../services';
import { revokeDueGrants } from '../social/revocations';

/** Other rows follow by cascade. Grants are queued, so a provider's outage delays no deletion. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, background, now } = services;
  await inTransaction(db, async (tx) => {
    // The lock keeps a concurrent sign-in from adding a grant that the cascade would drop.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    const unlinked = await tx.delete(identities).where(eq(identities.userId, userId)).returning();
    for (const { providerId, sealedGrant } of unlinked) {
      if (!sealedGrant) continue;
      await tx.insert(pendingRevocations).values({ providerId, sealedGrant, dueAt: now() });
    }
    await tx.delete(users).where(eq(users.id, userId));
  });
  background.run('revoke provider grants', () => revokeDueGrants(services));
}
