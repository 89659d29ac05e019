import { randomUUID } from 'node:crypto';

import type { AuthReply } from '@tokkun/contract';

import { describeAccount, type Account } from '../account/accounts';
import { ApiError } from '../http/errors';
import { randomToken, sha256 } from '../secrets';
import type { Services } from '../services';
import { DAY, later } from '../time';
import { signAccessToken } from './accessTokens';

const IDLE_LIFETIME = 180 * DAY;

// A refresh token is `family.secret`. The family is the same for a whole sign-in, so a stale
// token is recognised however old it is, with no row kept for it.

function nextRefreshToken(family: string): string {
  return `${family}.${randomToken()}`;
}

function familyOf(refreshToken: string): string {
  return refreshToken.replace(/\..*/, '');
}

async function reply(
  { keys, now }: Services,
  account: Account,
  signInId: string,
  refreshToken: string,
): Promise<AuthReply> {
  const accessToken = await signAccessToken(keys, { signInId, userId: account.user.id }, now());
  return { accessToken, refreshToken, ...describeAccount(account, now()) };
}

export async function startSignIn(services: Services, account: Account): Promise<AuthReply> {
  const id = randomUUID();
  const family = randomToken();
  const refreshToken = nextRefreshToken(family);
  await services.signIns.insert({
    id,
    userId: account.user.id,
    credentialsVersion: account.user.credentialsVersion,
    familyHash: sha256(family),
    newestTokenHash: sha256(refreshToken),
    expiresAt: later(services.now(), IDLE_LIFETIME),
  });
  return reply(services, account, id, refreshToken);
}

export async function refreshSignIn(services: Services, presented: string): Promise<AuthReply> {
  const now = services.now();
  const family = familyOf(presented);
  const successor = nextRefreshToken(family);
  const rotated = await services.signIns.rotate({
    familyHash: sha256(family),
    presentedHash: sha256(presented),
    newestTokenHash: sha256(successor),
    now,
    expiresAt: later(now, IDLE_LIFETIME),
  });
  if (!rotated) throw new ApiError('sign_in_ended');
  return reply(services, rotated, rotated.signInId, successor);
}

export function endSignIn(services: Services, refreshToken: string): Promise<void> {
  return services.signIns.remove(sha256(familyOf(refreshToken)));
}
