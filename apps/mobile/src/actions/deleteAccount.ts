import type { Pace } from '@tokkun/transfer';

import { openAccount } from '../account/account';
import { eraseAccountData } from '../account/accountBase';
import { RefusedError } from '../api/http';
import type { Backend } from '../auth/backend';
import type { AccountOwner, LocalAccount } from '../auth/localAccounts';
import type { Services } from '../services';
import { UserError } from './errors';
import { saveBackup } from './transfer';

type DeletionOutcome = 'deleted' | 'unconfirmed';

async function recordDeletion(
  { auth, localAccounts }: Backend,
  owner: AccountOwner,
  status: 'deleted' | 'erasure-pending',
): Promise<void> {
  await auth.forgetDeletedUser(owner);
  await localAccounts.setStatus(owner, status);
}

/** False after a lost response or a server fault, when the deletion may have been committed. */
function isDefiniteFailure(error: unknown): boolean {
  return (
    error instanceof RefusedError && error.code !== 'internal_error' && error.code !== 'unavailable'
  );
}

function requestDeletion({ api, auth }: Backend): Promise<DeletionOutcome> {
  return auth.withToken(async (token) => {
    try {
      await api.deleteAccount(token);
      return 'deleted';
    } catch (error) {
      if (isDefiniteFailure(error)) throw error;
      return 'unconfirmed';
    }
  });
}

/**
 * The phone's copy is the only one, so it is marked for erasure only after the server confirms.
 * After `unconfirmed`, `checkAccountStatuses` learns the outcome without resending the request.
 */
export async function deleteAccount(
  backend: Backend,
  owner: AccountOwner,
  { isOnline }: { isOnline: boolean },
): Promise<DeletionOutcome> {
  // `fetch` rejects alike for a request that was never sent and for a lost response.
  if (!isOnline) throw new UserError('You are offline, so nothing was deleted.');
  const { localAccounts } = backend;
  return localAccounts.requestQueue.runExclusive(async () => {
    await localAccounts.setStatus(owner, 'deletion-sent');
    const outcome = await requestDeletion(backend).catch(async (error: unknown) => {
      await localAccounts.setStatus(owner, 'active');
      throw error;
    });
    if (outcome === 'deleted') await recordDeletion(backend, owner, 'erasure-pending');
    return outcome;
  });
}

const mayExist = ({ status }: LocalAccount): boolean =>
  status === 'active' || status === 'deletion-sent';

/** Asks the server which of this phone's accounts have been deleted. */
export function checkAccountStatuses(backend: Backend): Promise<void> {
  const { api, localAccounts } = backend;
  return localAccounts.requestQueue.runExclusive(async () => {
    for (const account of localAccounts.state.getState().filter(mayExist)) {
      const wasDeletionSent = account.status === 'deletion-sent';
      const { exists } = await api.getAccountStatus(account.id);
      if (!exists) {
        await recordDeletion(backend, account, wasDeletionSent ? 'erasure-pending' : 'deleted');
      } else if (wasDeletionSent) {
        await localAccounts.setStatus(account, 'active');
      }
    }
  });
}

/** Waits for the account's database to close first. */
export function eraseDeletedAccount(
  services: Services,
  { localAccounts }: Backend,
  userId: string,
): Promise<void> {
  return localAccounts.getDatabaseLock(userId).runExclusive(async () => {
    await eraseAccountData(services, userId);
    await services.files.deleteCachedCopies();
    await localAccounts.remove(userId);
  });
}

/** Returns false if the user cancels. */
export function backUpDeletedAccount(
  services: Services,
  { localAccounts }: Backend,
  userId: string,
  onProgress: Pace,
): Promise<boolean> {
  return localAccounts.getDatabaseLock(userId).runExclusive(async () => {
    const account = await openAccount(services, userId);
    return saveBackup(account, services.files, onProgress).finally(account.db.close);
  });
}
