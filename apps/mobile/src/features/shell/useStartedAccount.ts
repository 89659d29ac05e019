import { useCallback, useEffect } from 'react';

import type { ErrorSource } from '../../actions/errorLog';
import { startUp, type StartedAccount } from '../../actions/startUp';
import { useBackend, useServices } from '../data';
import { useAttempt, type Attempt } from './useAttempt';

/** Opens the account. The attempt also fails later, as soon as any statement finds corruption. */
export function useStartedAccount(userId: string): Attempt<StartedAccount> {
  const services = useServices();
  const databaseLock = useBackend().localAccounts.getDatabaseLock(userId);
  const openAccount = useCallback(async () => {
    await databaseLock.acquire();
    return startUp(services, userId).catch((error: unknown) => {
      databaseLock.release();
      throw error;
    });
  }, [databaseLock, services, userId]);
  const closeAccount = useCallback(
    ({ account }: StartedAccount) => account.db.close().finally(() => databaseLock.release()),
    [databaseLock],
  );
  const attempt = useAttempt(openAccount, closeAccount);
  const { fail } = attempt;
  const db = attempt.status === 'done' ? attempt.value.account.db : null;

  // The recovery screen may delete the file, which must be closed by then.
  const closeAndFail = useCallback(
    (error: unknown, source: ErrorSource) => void db?.close().finally(() => fail(error, source)),
    [db, fail],
  );
  useEffect(() => {
    void db?.corruption.then((error) => closeAndFail(error, 'open'));
  }, [db, closeAndFail]);

  return { ...attempt, fail: closeAndFail };
}
