import type { AuthReply, PasswordReset } from '@tokkun/contract';

import { findAccountByEmail } from '../account/accounts';
import { lockAccount, reclaimAccount } from '../account/reclaimAccount';
import { inTransaction } from '../db/connection';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { mailCode, redeemCode, spendMailAllowance } from './emailCodes';
import { hashPassword } from './passwords';
import { startSignIn } from './signIns';

/** The reply does not wait for the look-up, so it is the same for known and unknown addresses. */
export async function requestPasswordReset(services: Services, email: string): Promise<void> {
  await spendMailAllowance(services, email, 'reset-password');
  services.background.run('mail reset code', async () => {
    const account = await findAccountByEmail(services.db, email);
    if (account) await mailCode(services, account.user, 'reset-password');
  });
}

export async function resetPassword(
  services: Services,
  { email, code, password }: PasswordReset,
): Promise<AuthReply> {
  await redeemCode(services, email, 'reset-password', code);
  const passwordHash = await hashPassword(password);
  const reclaimed = await inTransaction(services.db, async (tx) => {
    const account = await lockAccount(tx, email);
    if (!account) throw new ApiError('invalid_code');
    return reclaimAccount(tx, account, passwordHash, services.now());
  });
  await services.limits.loginsPerEmail.reset(email);
  return startSignIn(services, reclaimed);
}
