import { missions } from '@tokkun/content/missions';
import type { Mission } from '@tokkun/contract';
import { adaptMissions } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readLimits } from '../../db/trainingRepo';

/** The missions that suit the user's limits, with their substitutes in place. */
export async function selectMissions(sql: Sql, account: Account): Promise<Mission[]> {
  return adaptMissions(missions, await readLimits(sql), account.catalog.getState());
}

export const readMissions = (account: Account): Promise<Mission[]> =>
  account.db.read((sql) => selectMissions(sql, account));
