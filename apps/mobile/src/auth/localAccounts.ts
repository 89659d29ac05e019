import { Mutex } from 'async-mutex';
import memoize from 'lodash/memoize';
import { z } from 'zod';

import { loadStoredValue, type ReadableStore } from '../account/storedValue';
import type { KeyValueStore } from '../services/storage';

const localAccountSchema = z.object({
  id: z.string(),
  email: z.string(),
  status: z.enum([
    'active',
    // This phone sent a deletion, and does not know its outcome.
    'deletion-sent',
    // Deleted elsewhere. The data stays until the user erases it.
    'deleted',
    // Deleted, and the user has agreed to erase the data.
    'erasure-pending',
  ]),
});
export type LocalAccount = z.infer<typeof localAccountSchema>;
export type AccountOwner = Omit<LocalAccount, 'status'>;

/** The accounts that have data on this phone, signed in or not. */
export interface LocalAccounts {
  /** The most recently changed is last. */
  state: ReadableStore<LocalAccount[]>;
  /** Serializes deletions and status checks, so that no check overtakes a deletion. */
  requestQueue: Mutex;
  /** Held while the account's database is open, because an open file cannot be erased. */
  getDatabaseLock(userId: string): Mutex;
  recordSignIn(owner: AccountOwner): Promise<void>;
  setStatus(owner: AccountOwner, status: LocalAccount['status']): Promise<void>;
  remove(userId: string): Promise<void>;
}

const omitAccount = (accounts: LocalAccount[], userId: string): LocalAccount[] =>
  accounts.filter(({ id }) => id !== userId);

export async function loadLocalAccounts(storage: KeyValueStore): Promise<LocalAccounts> {
  const schema = z.array(localAccountSchema).catch([]);
  const state = await loadStoredValue(storage, 'local-accounts', schema);

  return {
    state,
    requestQueue: new Mutex(),
    getDatabaseLock: memoize<LocalAccounts['getDatabaseLock']>(() => new Mutex()),
    recordSignIn: ({ id, email }) =>
      state.update((accounts) =>
        accounts.some((account) => account.id === id && account.status === 'deletion-sent')
          ? accounts
          : [...omitAccount(accounts, id), { id, email, status: 'active' }],
      ),
    setStatus: ({ id, email }, status) =>
      state.update((accounts) => [...omitAccount(accounts, id), { id, email, status }]),
    remove: (userId) => state.update((accounts) => omitAccount(accounts, userId)),
  };
}
