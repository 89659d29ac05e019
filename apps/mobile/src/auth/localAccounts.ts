import { Mutex } from 'async-mutex';
import memoize from 'lodash/memoize';
import { z } from 'zod';

import { findUserIds } from '../account/accountBase';
import { loadStoredValue, type ReadableStore } from '../account/storedValue';
import type { EnumerableStore } from '../services/storage';

const localAccountSchema = z.object({
  id: z.string(),
  /** Null if the account is known only from its storage keys. */
  email: z.string().nullable(),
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

/** Version 1.0.0 kept no list, so the accounts that were signed out then are missing from it. */
function addUnlistedAccounts(accounts: LocalAccount[], userIds: string[]): LocalAccount[] {
  const unlistedAccounts = userIds
    .filter((userId) => !accounts.some(({ id }) => id === userId))
    .map((id): LocalAccount => ({ id, email: null, status: 'active' }));
  return [...unlistedAccounts, ...accounts];
}

export async function loadLocalAccounts(storage: EnumerableStore): Promise<LocalAccounts> {
  const userIds = findUserIds(await storage.getAllKeys());
  const schema = z
    .array(localAccountSchema)
    .catch([])
    .transform((accounts) => addUnlistedAccounts(accounts, userIds));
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
