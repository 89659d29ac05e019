import type { Abilities } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readActiveEquipment } from '../../db/placeRepo';
import { readTraining } from '../../db/trainingRepo';

/** The user's level and limits, with the equipment of the running session's place. */
export function readSessionAbilities(account: Account): Promise<Abilities> {
  return account.db.read(async (sql) => {
    const { experience, limits, equipment } = (await readTraining(sql, account.today())).profile;
    return { experience, limits, equipment: (await readActiveEquipment(sql)) ?? equipment };
  });
}
