import { eq } from 'drizzle-orm';

import { identities, users } from '../db/schema';
import type { Services } from '../services';
import { openGrant } from '../social/grants';

/** The user's other rows follow by cascade. A provider that is down cannot hold up a deletion. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, keys, providers, background } = services;
  const linked = await db.select().from(identities).where(eq(identities.userId, userId));
  await db.delete(users).where(eq(users.id, userId));
  for (const { providerId, sealedGrant } of linked) {
    if (!sealedGrant) continue;
    background.run('revoke provider grant', async () =>
      providers.get(providerId)?.revoke(await openGrant(keys, sealedGrant)),
    );
  }
}
