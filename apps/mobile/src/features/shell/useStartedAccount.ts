import { useCallback, useEffect } from 'react';

import { startUp, type StartedAccount } from '../../actions/startUp';
import { useServices } from '../data';
import { useAttempt, type Attempt } from './useAttempt';

const closeAccount = ({ account }: StartedAccount): Promise<void> => account.db.close();

/** Opens the account. The attempt also fails later, as soon as any statement finds corruption. */
export function useStartedAccount(userId: string): Attempt<StartedAccount> {
  const services = useServices();
  const attempt = useAttempt(
    useCallback(() => startUp(services, userId), [services, userId]),
    closeAccount,
  );
  const { fail } = attempt;
  const db = attempt.status === 'done' ? attempt.value.account.db : null;

  useEffect(() => {
    // The recovery screen may delete the file, which must be closed by then.
    void db?.corruption.then((error) => db.close().finally(() => fail(error)));
  }, [db, fail]);

  return attempt;
}
