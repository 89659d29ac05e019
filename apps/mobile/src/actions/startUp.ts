import { openAccount, type Account, type LocalServices } from '../account/account';
import { readThemeId } from '../db/characterRepo';
import { logError } from './errorLog';
import { rollPeriods } from './game/rollPeriods';
import type { SessionResult } from './workout';

export interface StartedAccount {
  account: Account;
  /** Null until onboarding is finished. */
  themeId: string | null;
  /** That of a session which was left running, and has now finished itself. */
  idleResult: SessionResult | null;
}

export const readWorldId = (account: Account): Promise<string | null> =>
  account.db.read(readThemeId);

export async function startUp(services: LocalServices, userId: string): Promise<StartedAccount> {
  const account = await openAccount(services, userId);
  try {
    // A full disk must not keep anyone from reading and exporting their data.
    const logFailure = (error: unknown): Promise<null> =>
      logError(services, 'open', error).then(() => null);
    const rolled = await rollPeriods(account).catch(logFailure);
    return { account, themeId: await readWorldId(account), idleResult: rolled?.idleResult ?? null };
  } catch (error) {
    await account.db.close();
    throw error;
  }
}
