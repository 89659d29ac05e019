import { eq } from 'drizzle-orm';

import { mailCode, redeemCode, spendMailAllowance } from '../auth/emailCodes';
import { users } from '../db/schema';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import type { Account, UserRow } from './accounts';

export async function resendConfirmation(services: Services, user: UserRow): Promise<void> {
  if (user.emailConfirmedAt) return;
  await spendMailAllowance(services, user.email, 'confirm-email');
  await mailCode(services, user, 'confirm-email').catch((cause: unknown) => {
    const message = 'The e-mail could not be sent. Please try again shortly.';
    throw new ApiError('unavailable', { message, cause });
  });
}

export async function confirmEmail(
  services: Services,
  account: Account,
  code: string,
): Promise<Account> {
  const { user } = account;
  await redeemCode(services, user.email, 'confirm-email', code);
  const emailConfirmedAt = services.now();
  await services.db.update(users).set({ emailConfirmedAt }).where(eq(users.id, user.id));
  return { ...account, user: { ...user, emailConfirmedAt } };
}
