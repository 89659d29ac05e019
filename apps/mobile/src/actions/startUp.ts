import { openAccount, type Account, type LocalServices } from '../account/account';
import { readThemeId } from '../db/characterRepo';
import { logError } from './errorLog';
import { rollPeriods } from './game/rollPeriods';

export interface StartedAccount {
  account: Account;
  /** Null until onboarding is finished. */
  themeId: string | null;
}

export const readWorldId = (account: Account): Promise<string | null> =>
  account.db.read(readThemeId);

export async function startUp(services: LocalServices, userId: string): Promise<StartedAccount> {
  const account = await openAccount(services, userId);
  try {
    // A full disk must not keep anyone from reading and exporting their data.
    await rollPeriods(account).catch((error: unknown) => logError(services, 'open', error));
    return { account, themeId: await readWorldId(account) };
  } catch (error) {
    await account.db.close();
    throw error;
  }
}
