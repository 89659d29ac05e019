import { randomUUID } from 'node:crypto';

import type { AccountReply, AuthReply } from '@tokkun/contract';
import type { Context } from 'hono';
import pull from 'lodash/pull';

import * as accountEndpoints from '../../apps/backend/src/account/endpoints';
import { describeEntitlement } from '../../apps/backend/src/account/entitlements';
import { bearerToken } from '../../apps/backend/src/auth/authenticate';
import * as authEndpoints from '../../apps/backend/src/auth/endpoints';
import { ApiError } from '../../apps/backend/src/http/errors';
import type { Api } from '../../apps/backend/src/http/shell';
import { randomCode, writeCodeMail, type CodePurpose } from '../../apps/backend/src/mail/codeMail';
import { randomToken, sha256 } from '../../apps/backend/src/secrets';
import type { Inbox } from '../server/inbox';
import { sampleEntitlement } from '../server/seedSampleAccounts';
import { newAccount, type AccountBook, type StandInAccount } from './accountBook';

function describe({ user, scenario }: StandInAccount): AccountReply {
  return { user, entitlement: describeEntitlement(sampleEntitlement(scenario), new Date()) };
}

function signIn(account: StandInAccount, token = randomToken()): AuthReply {
  if (!account.tokens.includes(token)) account.tokens.push(token);
  return { accessToken: token, refreshToken: token, ...describe(account) };
}

export function holderOf(book: AccountBook, token: string): StandInAccount {
  const account = book.byToken(token);
  if (!account) throw new ApiError('sign_in_ended');
  return account;
}

function mailCode(inbox: Inbox, account: StandInAccount, purpose: CodePurpose): void {
  const code = randomCode();
  account.codes[purpose] = code;
  inbox.receive(writeCodeMail(account.user.email, purpose, code));
}

function redeemCode(
  account: StandInAccount | undefined,
  purpose: CodePurpose,
  code: string,
): StandInAccount {
  if (account?.codes[purpose] !== code) throw new ApiError('invalid_code');
  delete account.codes[purpose];
  account.user.emailConfirmed = true;
  return account;
}

export function addStandInAuthRoutes(api: Api, book: AccountBook, inbox: Inbox): void {
  api.openapi(authEndpoints.signUp, (c) => {
    const { email, password } = c.req.valid('json');
    if (book.byEmail.has(email)) throw new ApiError('email_taken');
    const account = newAccount(randomUUID(), email, password);
    book.byEmail.set(email, account);
    mailCode(inbox, account, 'confirm-email');
    return c.json(signIn(account), 201);
  });

  api.openapi(authEndpoints.logIn, (c) => {
    const { email, password } = c.req.valid('json');
    const account = book.byEmail.get(email);
    if (account?.passwordHash !== sha256(password)) throw new ApiError('invalid_credentials');
    return c.json(signIn(account), 200);
  });

  api.openapi(authEndpoints.refresh, (c) => {
    const { refreshToken } = c.req.valid('json');
    return c.json(signIn(holderOf(book, refreshToken), refreshToken), 200);
  });

  api.openapi(authEndpoints.logOut, (c) => {
    const { refreshToken } = c.req.valid('json');
    pull(book.byToken(refreshToken)?.tokens ?? [], refreshToken);
    return c.body(null, 204);
  });

  api.openapi(authEndpoints.forgotPassword, (c) => {
    const account = book.byEmail.get(c.req.valid('json').email);
    if (account) mailCode(inbox, account, 'reset-password');
    return c.body(null, 204);
  });

  api.openapi(authEndpoints.resetPassword, (c) => {
    const { email, code, password } = c.req.valid('json');
    const account = redeemCode(book.byEmail.get(email), 'reset-password', code);
    Object.assign(account, { passwordHash: sha256(password), tokens: [] });
    return c.json(signIn(account), 200);
  });
}

export function addStandInAccountRoutes(api: Api, book: AccountBook, inbox: Inbox): void {
  const caller = (c: Context): StandInAccount => holderOf(book, bearerToken(c));

  api.openapi(accountEndpoints.show, (c) => c.json(describe(caller(c)), 200));

  api.openapi(accountEndpoints.status, (c) => {
    const { userId } = c.req.valid('json');
    return c.json(
      { exists: [...book.byEmail.values()].some(({ user }) => user.id === userId) },
      200,
    );
  });

  api.openapi(accountEndpoints.remove, (c) => {
    book.byEmail.delete(caller(c).user.email);
    return c.body(null, 204);
  });

  api.openapi(accountEndpoints.resendConfirmation, (c) => {
    mailCode(inbox, caller(c), 'confirm-email');
    return c.body(null, 204);
  });

  api.openapi(accountEndpoints.confirmEmail, (c) =>
    c.json(describe(redeemCode(caller(c), 'confirm-email', c.req.valid('json').code)), 200),
  );
}
