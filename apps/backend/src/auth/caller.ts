import type { Context } from 'hono';

import type { Account } from '../account/accounts';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { readAccessToken } from './accessTokens';

export function bearerToken(c: Context): string {
  const token = c.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('access_token_invalid');
  return token;
}

interface Caller {
  userId: string;
  /** Undefined if the token's sign-in has ended. */
  account: Account | undefined;
}

/** Asks the database each time, so that an ended sign-in loses access before its token expires. */
export async function identifyCaller(
  { keys, signIns, now }: Services,
  c: Context,
): Promise<Caller> {
  const { signInId, userId } = await readAccessToken(keys, bearerToken(c), now());
  return { userId, account: await signIns.findSignedInAccount(signInId, now()) };
}

export async function requireAccount(services: Services, c: Context): Promise<Account> {
  const { account } = await identifyCaller(services, c);
  if (!account) throw new ApiError('sign_in_ended');
  return account;
}
