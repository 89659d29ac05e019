import { and, eq, inArray, lte } from 'drizzle-orm';
import { errors } from 'jose';

import { pendingRevocations } from '../db/schema';
import type { Services } from '../services';
import { MINUTE, later } from '../time';
import { openGrant } from './grants';

const RETRY_DELAY_MS = 15 * MINUTE;
const BATCH_SIZE = 20;

async function revokeGrant(
  { db, keys, logger, providers }: Services,
  { id, providerId, sealedGrant }: typeof pendingRevocations.$inferSelect,
): Promise<void> {
  try {
    const provider = providers.get(providerId);
    if (!provider) throw new Error(`OIDC_PROVIDERS has no provider with the id ${providerId}`);
    await provider.revoke(await openGrant(keys, sealedGrant));
  } catch (error) {
    // A grant that was encrypted under an earlier SECRET_KEY can never be sent.
    const willRetry = !(error instanceof errors.JWEDecryptionFailed);
    logger.warn({ err: error, providerId, willRetry }, 'grant revocation failed');
    if (willRetry) return;
  }
  await db.delete(pendingRevocations).where(eq(pendingRevocations.id, id));
}

/** Postpones each row before its attempt, so other instances skip it and a crash loses nothing. */
export async function revokeDueGrants(services: Services): Promise<void> {
  const { db, now } = services;
  const { id, dueAt } = pendingRevocations;
  const isDue = lte(dueAt, now());
  const batch = db
    .select({ id })
    .from(pendingRevocations)
    .where(isDue)
    .orderBy(dueAt)
    .limit(BATCH_SIZE);
  const claimed = await db
    .update(pendingRevocations)
    .set({ dueAt: later(now(), RETRY_DELAY_MS) })
    .where(and(inArray(id, batch), isDue))
    .returning();
  await Promise.all(claimed.map((revocation) => revokeGrant(services, revocation)));
}
