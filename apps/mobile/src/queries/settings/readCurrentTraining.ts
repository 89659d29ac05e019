import type { Account } from '../../account/account';
import { readTraining, type Training } from '../../db/trainingRepo';

export function readCurrentTraining(account: Account): Promise<Training> {
  return account.db.read((sql) => readTraining(sql, account.today()));
}
