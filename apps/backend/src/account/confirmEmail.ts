import { eq } from 'drizzle-orm';

import { mailCode, redeemCode } from '../auth/emailCodes';
import { users } from '../db/schema';
import type { Services } from '../services';
import type { Account, UserRow } from './accounts';

export async function resendConfirmation(services: Services, user: UserRow): Promise<void> {
  if (user.emailConfirmedAt) return;
  await mailCode(services, user, 'confirm-email');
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
