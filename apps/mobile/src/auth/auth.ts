import type { AccountReply, AuthReply } from '@tokkun/contract';
import { Mutex } from 'async-mutex';

import type { ReadableStore } from '../account/storedValue';
import { UserError } from '../actions/errors';
import type { Api } from '../api/api';
import { isRefusal } from '../api/http';
import type { KeyValueStore } from '../services/storage';
import { authReducer, type AuthEvent } from './authReducer';
import {
  loadAuthState,
  type AuthState,
  type ReadFailureOptions,
  type SignIn,
  type SignInFlags,
  type SocialAttempt,
} from './authState';
import type { AccountOwner } from './localAccounts';

export interface Auth {
  state: ReadableStore<AuthState>;
  accept(reply: AuthReply & SignInFlags, isNewAccount: boolean): Promise<void>;
  /** Calls the API as the signed-in user, renewing the access token when the server asks. */
  withToken<Result>(call: (accessToken: string) => Promise<Result>): Promise<Result>;
  /** Like `withToken`, and keeps the user and entitlement that come back. */
  syncAccount(call: (accessToken: string) => Promise<AccountReply>): Promise<AccountReply>;
  setFlags(flags: SignInFlags): Promise<void>;
  setSocialAttempt(attempt: SocialAttempt | null): Promise<void>;
  /** Works offline: `sendPendingLogouts` ends the sign-in on the server. */
  signOut(): Promise<void>;
  sendPendingLogouts(): Promise<void>;
  forgetDeletedUser(user: AccountOwner): Promise<void>;
}

/** Reads the secure store alone, so the app opens without the network. */
export async function loadAuth(
  secureStorage: KeyValueStore,
  api: Api,
  readFailureOptions: ReadFailureOptions,
): Promise<Auth> {
  const state = await loadAuthState(secureStorage, readFailureOptions);
  const dispatch = (event: AuthEvent): Promise<void> =>
    state.update((current) => authReducer(current, event));
  const renewals = new Mutex();

  function currentSignIn(): SignIn {
    const { signIn } = state.getState();
    if (!signIn) throw new UserError('Please sign in again.');
    return signIn;
  }

  const renew = (stale: SignIn): Promise<string> =>
    renewals.runExclusive(async () => {
      if (currentSignIn().refreshToken === stale.refreshToken) {
        const reply = await api.refresh(stale.refreshToken);
        await dispatch({ type: 'refreshed', presented: stale.refreshToken, reply });
      }
      const { user, accessToken } = currentSignIn();
      if (user.id !== stale.user.id) throw new UserError('Another account has signed in.');
      return accessToken;
    });

  async function withToken<Result>(
    call: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const signIn = currentSignIn();
    try {
      return await call(signIn.accessToken).catch(async (error: unknown) => {
        if (!isRefusal(error, 'access_token_invalid')) throw error;
        return call(await renew(signIn));
      });
    } catch (error) {
      if (isRefusal(error, 'sign_in_ended'))
        await dispatch({ type: 'ended', presented: signIn.refreshToken });
      throw error;
    }
  }

  return {
    state,
    withToken,
    accept: (reply, isNewAccount) =>
      dispatch({ type: 'signed-in', signIn: { ...reply, isNewAccount } }),
    async syncAccount(call) {
      const reply = await withToken(call);
      await dispatch({ type: 'account-read', reply });
      return reply;
    },
    setFlags: (flags) => dispatch({ type: 'flags-changed', flags }),
    setSocialAttempt: (socialAttempt) =>
      dispatch({ type: 'social-attempt-changed', socialAttempt }),
    signOut: () => dispatch({ type: 'signed-out' }),
    async sendPendingLogouts() {
      for (const refreshToken of state.getState().pendingLogouts) {
        await api.logOut(refreshToken);
        await dispatch({ type: 'logout-confirmed', presented: refreshToken });
      }
    },
    forgetDeletedUser: (user) => dispatch({ type: 'account-deleted', user }),
  };
}
