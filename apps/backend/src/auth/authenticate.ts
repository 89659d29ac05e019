import type { Context } from 'hono';

import { findAccountById, type Account } from '../account/accounts';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { readAccessToken } from './accessTokens';

export function bearerToken(c: Context): string {
  const token = c.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('access_token_invalid');
  return token;
}

/** Asks the database each time, so that an ended sign-in loses access before its token expires. */
export async function authenticate({ keys, signIns, now }: Services, c: Context): Promise<Account> {
  const { signInId } = await readAccessToken(keys, bearerToken(c), now());
  const account = await signIns.findSignedInAccount(signInId, now());
  if (!account) throw new ApiError('sign_in_ended');
  return account;
}

/** Returns true if the request's access token is valid and its user no longer exists. */
export async function isCallerDeleted({ db, keys, now }: Services, c: Context): Promise<boolean> {
  const { userId } = await readAccessToken(keys, bearerToken(c), now());
  return (await findAccountById(db, userId)) === undefined;
}
