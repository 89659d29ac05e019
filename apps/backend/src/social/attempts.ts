import type { SocialExchange, SocialStart } from '@tokkun/contract';
import { and, eq, gt, isNull } from 'drizzle-orm';

import { socialAttempts } from '../db/schema';
import { randomToken, sha256 } from '../secrets';
import type { Services } from '../services';
import { MINUTE, later } from '../time';
import { createState } from './returnUrl';

const LIFETIME = 10 * MINUTE;

type Attempt = typeof socialAttempts.$inferInsert;

export async function openAttempt(
  { db, now }: Services,
  providerId: string,
  { challenge, returnTo }: SocialStart,
): Promise<{ state: string; attempt: Attempt }> {
  const state = createState(returnTo);
  const attempt = {
    stateHash: sha256(state),
    providerId,
    appChallenge: challenge,
    returnTo,
    nonce: randomToken(),
    providerVerifier: randomToken(),
    expiresAt: later(now(), LIFETIME),
  };
  await db.insert(socialAttempts).values(attempt);
  return { state, attempt };
}

/**
 * Records the provider's answer, once. The ticket is made only now and goes to the browser that
 * signed in, so someone who starts an attempt and lures another person through it cannot finish it.
 */
export async function answerAttempt(
  { db, now }: Services,
  providerId: string,
  { state, code }: { state: string; code?: string },
): Promise<{ ticket: string; returnTo: string } | undefined> {
  const ticket = randomToken();
  const [attempt] = await db
    .update(socialAttempts)
    .set({ providerCode: code, ticketHash: sha256(ticket) })
    .where(
      and(
        eq(socialAttempts.stateHash, sha256(state)),
        eq(socialAttempts.providerId, providerId),
        isNull(socialAttempts.ticketHash),
        gt(socialAttempts.expiresAt, now()),
      ),
    )
    .returning();
  return attempt && { ticket, returnTo: attempt.returnTo };
}

/** Gives the attempt up, once, to whoever has both its ticket and the app's verifier. */
export async function takeAttempt(
  { db, now }: Services,
  { ticket, verifier }: SocialExchange,
): Promise<Attempt | undefined> {
  const [attempt] = await db
    .delete(socialAttempts)
    .where(
      and(
        eq(socialAttempts.ticketHash, sha256(ticket)),
        eq(socialAttempts.appChallenge, sha256(verifier)),
        gt(socialAttempts.expiresAt, now()),
      ),
    )
    .returning();
  return attempt;
}
