import type { Account } from '../../account/account';
import { readImports, type PastImport } from '../../db/importRepo';

export const readPastImports = (account: Account): Promise<PastImport[]> =>
  account.db.read(readImports);
