import { eraseAccountData, type Account } from '../account/account';
import type { Backend } from '../auth/backend';
import type { Services } from '../services';

/** The phone's copy is the only one, so it goes only after the server has confirmed. */
export async function deleteAccount(
  account: Account,
  { api, auth }: Backend,
  services: Services,
): Promise<void> {
  await auth.withToken(api.deleteAccount);
  try {
    await account.db.close();
    await eraseAccountData(services, account.userId);
    services.files.deleteCachedCopies();
  } finally {
    await auth.signOut();
  }
}
