import type { AuthReply, PasswordReset } from '@tokkun/contract';

import { lockAccount, reclaimAccount } from '../account/reclaimAccount';
import { inTransaction } from '../db/connection';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { redeemCode } from './emailCodes';
import { hashPassword } from './passwords';
import { startSignIn } from './signIns';

export async function resetPassword(
  services: Services,
  { email, code, password }: PasswordReset,
  clientAddress: string,
): Promise<AuthReply> {
  await redeemCode(services, { email, purpose: 'reset-password', code, clientAddress });
  const passwordHash = await hashPassword(password);
  const reclaimed = await inTransaction(services.db, async (tx) => {
    const account = await lockAccount(tx, email);
    if (!account) throw new ApiError('invalid_code');
    return reclaimAccount(tx, account, passwordHash, services.now());
  });
  await services.limits.loginsPerEmail.reset(email);
  return startSignIn(services, reclaimed);
}
