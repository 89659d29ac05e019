import { authReplySchema } from '@tokkun/contract';
import { z } from 'zod';

import { loadStoredValue, type StoredValue } from '../account/storedValue';
import type { KeyValueStore } from '../services/storage';

const signInFlagsSchema = z.object({
  /** This sign-in removed the account's password, and the user has not acknowledged it yet. */
  passwordRemoved: z.boolean().optional(),
  /** Home no longer invites the user to confirm their address. */
  isEmailPromptDismissed: z.boolean().optional(),
});
export type SignInFlags = z.infer<typeof signInFlagsSchema>;

const signInSchema = authReplySchema.extend({
  ...signInFlagsSchema.shape,
  /** The account was made on this phone, so it has no backup to restore. */
  isNewAccount: z.boolean(),
});
export type SignIn = z.infer<typeof signInSchema>;

const socialAttemptSchema = z.object({
  providerName: z.string(),
  verifier: z.string(),
  /** The last link that was handled, which Android may deliver again. */
  lastRedirectUrl: z.string().optional(),
});
export type SocialAttempt = z.infer<typeof socialAttemptSchema>;

const authStateSchema = z.object({
  signIn: signInSchema.nullable().default(null),
  /** The address whose sign-in was lost, so that Welcome asks for a new one. Empty if unknown. */
  endedFor: z.string().nullable().default(null),
  /** Stored, because Android may kill the app while the provider's page is open. */
  socialAttempt: socialAttemptSchema.nullable().default(null),
  /** The refresh tokens of sign-outs that the server has not confirmed. */
  pendingLogouts: z.array(z.string()).default([]),
});
export type AuthState = z.infer<typeof authStateSchema>;

const SIGNED_OUT: AuthState = authStateSchema.parse({});

export interface ReadFailureOptions {
  /** The address to ask to sign in again. */
  lastEmail: string;
  onReadError(error: unknown): void;
}

/** A secure store that throws, as after a lost Android Keystore key, counts as an ended sign-in. */
export function loadAuthState(
  secureStorage: KeyValueStore,
  { lastEmail, onReadError }: ReadFailureOptions,
): Promise<StoredValue<AuthState>> {
  const getItem = (key: string): Promise<string | null> =>
    secureStorage.getItem(key).catch((error: unknown) => {
      onReadError(error);
      return JSON.stringify({ ...SIGNED_OUT, endedFor: lastEmail });
    });
  return loadStoredValue(
    { ...secureStorage, getItem },
    'sign-in',
    authStateSchema.catch(SIGNED_OUT),
  );
}
