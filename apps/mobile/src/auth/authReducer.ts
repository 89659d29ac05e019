import type { AccountReply, AuthReply } from '@tokkun/contract';
import takeRight from 'lodash/takeRight';
import without from 'lodash/without';

import type { AuthState, SignIn, SignInFlags, SocialAttempt } from './authState';
import type { AccountOwner } from './localAccounts';

/** Keeps the state within a secure store's 2,048 bytes. */
export const MAX_PENDING_LOGOUTS = 5;

export type AuthEvent =
  | { type: 'signed-in'; signIn: SignIn }
  | { type: 'refreshed'; presented: string; reply: AuthReply }
  | { type: 'account-read'; reply: AccountReply }
  | { type: 'flags-changed'; flags: SignInFlags }
  | { type: 'social-attempt-changed'; socialAttempt: SocialAttempt | null }
  | { type: 'ended'; presented: string }
  | { type: 'signed-out' }
  | { type: 'logout-confirmed'; presented: string }
  | { type: 'account-deleted'; user: AccountOwner };

/** A reply may arrive after its sign-in is gone, so each is matched to the one that asked. */
export function authReducer(state: AuthState, event: AuthEvent): AuthState {
  const { signIn, endedFor, pendingLogouts } = state;
  switch (event.type) {
    case 'signed-in':
      return { ...state, signIn: event.signIn, endedFor: null, socialAttempt: null };
    case 'refreshed':
      return signIn?.refreshToken === event.presented
        ? { ...state, signIn: { ...signIn, ...event.reply } }
        : state;
    case 'account-read':
      return signIn?.user.id === event.reply.user.id
        ? { ...state, signIn: { ...signIn, ...event.reply } }
        : state;
    case 'flags-changed':
      return signIn ? { ...state, signIn: { ...signIn, ...event.flags } } : state;
    case 'social-attempt-changed':
      return { ...state, socialAttempt: event.socialAttempt };
    case 'ended':
      return signIn?.refreshToken === event.presented
        ? { ...state, signIn: null, endedFor: signIn.user.email }
        : state;
    case 'signed-out': {
      if (!signIn) return state;
      const tokens = takeRight([...pendingLogouts, signIn.refreshToken], MAX_PENDING_LOGOUTS);
      return { ...state, signIn: null, pendingLogouts: tokens };
    }
    case 'logout-confirmed':
      return { ...state, pendingLogouts: without(pendingLogouts, event.presented) };
    case 'account-deleted':
      return {
        ...state,
        signIn: signIn?.user.id === event.user.id ? null : signIn,
        endedFor: endedFor === event.user.email ? null : endedFor,
      };
  }
}
