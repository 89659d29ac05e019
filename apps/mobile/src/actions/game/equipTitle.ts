import type { Account } from '../../account/account';
import { findTitle, saveEquippedTitle } from '../../db/titleRepo';
import { UserError } from '../errors';

/** Shows an earned title on the character card, or none with null. */
export function equipTitle(account: Account, titleId: number | null): Promise<void> {
  return account.db.write(async (sql) => {
    if (titleId !== null && !(await findTitle(sql, titleId))) {
      throw new UserError('You have not earned that title yet.');
    }
    await saveEquippedTitle(sql, titleId);
  });
}
