import { SignJWT, jwtVerify } from 'jose';

import { ApiError } from '../http/errors';
import type { Keys } from '../secrets';
import { MINUTE, later } from '../time';

const LIFETIME = 15 * MINUTE;

export function signAccessToken(keys: Keys, signInId: string, now: Date): Promise<string> {
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(now)
    .setExpirationTime(later(now, LIFETIME))
    .sign(keys.accessTokens);
}

/** Answers the id of the sign-in that the token was issued to. */
export async function readAccessToken(keys: Keys, token: string, now: Date): Promise<string> {
  const checks = { algorithms: ['HS256'], currentDate: now };
  try {
    return (await jwtVerify<{ sid: string }>(token, keys.accessTokens, checks)).payload.sid;
  } catch {
    throw new ApiError('access_token_invalid');
  }
}
