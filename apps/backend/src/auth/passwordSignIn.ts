import type { AuthReply, Credentials } from '@tokkun/contract';

import { createAccount } from '../account/accounts';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { mailConfirmationCode } from './emailCodes';
import { hashPassword, passwordMatches } from './passwords';
import { startSignIn } from './signIns';

export async function signUp(
  services: Services,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<AuthReply> {
  const passwordHash = await hashPassword(password);
  const account = await createAccount(services.db, { email, passwordHash });
  if (!account) throw new ApiError('email_taken');
  services.background.run('mail confirmation code', () =>
    mailConfirmationCode(services, account.user, clientAddress),
  );
  return startSignIn(services, account);
}

export async function logIn(
  services: Services,
  { email, password }: Credentials,
): Promise<AuthReply> {
  const { signIns, limits } = services;
  await limits.loginsPerEmail.spend(email);
  const account = await signIns.findAccountToSignIn(email);
  const matches = await passwordMatches(account?.user.passwordHash, password);
  if (!account || !matches) throw new ApiError('invalid_credentials');
  const [reply] = await Promise.all([
    startSignIn(services, account),
    limits.loginsPerEmail.reset(email),
  ]);
  return reply;
}
