import { eq } from 'drizzle-orm';

import { mailConfirmationCode, redeemCode } from '../auth/emailCodes';
import { users } from '../db/schema';
import type { Services } from '../services';
import type { Account, UserRow } from './accounts';

export async function resendConfirmation(
  services: Services,
  user: UserRow,
  clientAddress: string,
): Promise<void> {
  if (user.emailConfirmedAt) return;
  await mailConfirmationCode(services, user, clientAddress);
}

export async function confirmEmail(
  services: Services,
  account: Account,
  code: string,
  clientAddress: string,
): Promise<Account> {
  const { user } = account;
  await redeemCode(services, { email: user.email, purpose: 'confirm-email', code, clientAddress });
  const emailConfirmedAt = services.now();
  await services.db.update(users).set({ emailConfirmedAt }).where(eq(users.id, user.id));
  return { ...account, user: { ...user, emailConfirmedAt } };
}
