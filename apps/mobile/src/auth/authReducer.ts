import type { AccountReply, AuthReply } from '@tokkun/contract';

export type SignIn = AuthReply & {
  /** The account was made on this phone, so it has no backup to restore. */
  isNewAccount: boolean;
};

export interface AuthState {
  signIn: SignIn | null;
  /** Whose sign-in the server ended, so that Welcome can ask them for a new one. */
  endedFor: string | null;
}

export type AuthEvent =
  | { type: 'signed-in'; signIn: SignIn }
  | { type: 'refreshed'; presented: string; reply: AuthReply }
  | { type: 'account-read'; reply: AccountReply }
  | { type: 'ended'; presented: string }
  | { type: 'signed-out' };

export const SIGNED_OUT: AuthState = { signIn: null, endedFor: null };

/** A reply may arrive after its sign-in is gone, so each is matched to the one that asked. */
export function authReducer(state: AuthState, event: AuthEvent): AuthState {
  const { signIn } = state;
  switch (event.type) {
    case 'signed-in':
      return { signIn: event.signIn, endedFor: null };
    case 'refreshed':
      return signIn?.refreshToken === event.presented
        ? { ...state, signIn: { ...signIn, ...event.reply } }
        : state;
    case 'account-read':
      return signIn?.user.id === event.reply.user.id
        ? { ...state, signIn: { ...signIn, ...event.reply } }
        : state;
    case 'ended':
      return signIn?.refreshToken === event.presented
        ? { signIn: null, endedFor: signIn.user.email }
        : state;
    case 'signed-out':
      return SIGNED_OUT;
  }
}
