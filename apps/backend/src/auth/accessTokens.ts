import { SignJWT, jwtVerify } from 'jose';

import { ApiError } from '../http/errors';
import type { Keys } from '../secrets';
import { MINUTE, later } from '../time';

const LIFETIME = 15 * MINUTE;

interface AccessClaims {
  signInId: string;
  userId: string;
}

export function signAccessToken(keys: Keys, claims: AccessClaims, now: Date): Promise<string> {
  return new SignJWT({ sid: claims.signInId, sub: claims.userId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(now)
    .setExpirationTime(later(now, LIFETIME))
    .sign(keys.accessTokens);
}

/** Throws `access_token_invalid` if `token` is expired or its signature does not verify. */
export async function readAccessToken(keys: Keys, token: string, now: Date): Promise<AccessClaims> {
  const checks = { algorithms: ['HS256'], currentDate: now };
  try {
    const { payload } = await jwtVerify<{ sid: string; sub: string }>(
      token,
      keys.accessTokens,
      checks,
    );
    return { signInId: payload.sid, userId: payload.sub };
  } catch {
    throw new ApiError('access_token_invalid');
  }
}
