import { authReplySchema, type AccountReply, type AuthReply } from '@tokkun/contract';
import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { z } from 'zod';

import { loadStoredValue, type ReadableStore } from '../account/storedValue';
import { UserError } from '../actions/errors';
import type { Api } from '../api/api';
import { isRefusal } from '../api/http';
import type { KeyValueStore } from '../services/storage';
import {
  authReducer,
  SIGNED_OUT,
  type AuthEvent,
  type AuthState,
  type SignIn,
} from './authReducer';

export interface Auth {
  state: ReadableStore<AuthState>;
  accept(reply: AuthReply, isNewAccount: boolean): Promise<void>;
  /** Calls the API as the signed-in user, renewing the access token when the server asks. */
  withToken<Result>(call: (accessToken: string) => Promise<Result>): Promise<Result>;
  /** Like `withToken`, and keeps the user and entitlement that come back. */
  syncAccount(call: (accessToken: string) => Promise<AccountReply>): Promise<AccountReply>;
  signOut(): Promise<void>;
}

const stateSchema = z
  .object({
    signIn: authReplySchema.extend({ isNewAccount: z.boolean() }).nullable(),
    endedFor: z.string().nullable(),
  })
  .catch(SIGNED_OUT);

/** Reads the secure store alone, so the app opens without the network. */
export async function loadAuth(secureStorage: KeyValueStore, api: Api): Promise<Auth> {
  const state = await loadStoredValue<AuthState>(secureStorage, 'sign-in', stateSchema);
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
    async signOut() {
      const { signIn } = state.getState();
      await dispatch({ type: 'signed-out' });
      // Signing out must work offline; the phone has forgotten the token either way.
      if (signIn) api.logOut(signIn.refreshToken).catch(noop);
    },
  };
}
