import type { Account } from '../account/account';
import { eraseAccountData } from '../account/accountBase';
import type { Backend } from '../auth/backend';

/** The phone's copy is the only one, so it goes only after the server has confirmed. */
export async function deleteAccount(account: Account, { api, auth }: Backend): Promise<void> {
  await auth.withToken(api.deleteAccount);
  try {
    await account.db.close();
    await eraseAccountData(account.services, account.userId);
  } finally {
    await auth.signOut();
  }
}
