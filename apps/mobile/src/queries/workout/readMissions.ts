import { missions } from '@tokkun/content/missions';
import type { Mission } from '@tokkun/contract';
import { adaptMissions, mondayOf, type Limit } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Catalog } from '../../account/catalog';
import type { Sql } from '../../db/database';
import { findFight } from '../../db/fightRepo';
import { readLimits } from '../../db/trainingRepo';

// Finding substitutes searches the whole catalog, and every read of Home needs the result.
const lastAdaptations = new WeakMap<Catalog, { limitsKey: string; missions: Mission[] }>();

/** The missions that suit `limits`, with their substitutes in place. */
export function getMissions(account: Account, limits: Limit[]): Mission[] {
  if (limits.length === 0) return missions;
  const catalog = account.catalog.getState();
  const limitsKey = limits.join();
  const cached = lastAdaptations.get(catalog);
  if (cached?.limitsKey === limitsKey) return cached.missions;

  const adaptedMissions = adaptMissions(missions, limits, catalog);
  lastAdaptations.set(catalog, { limitsKey, missions: adaptedMissions });
  return adaptedMissions;
}

export async function selectMissions(sql: Sql, account: Account): Promise<Mission[]> {
  return getMissions(account, await readLimits(sql));
}

export interface MissionsView {
  missions: Mission[];
  isBossDefeated: boolean;
}

export function readMissions(account: Account): Promise<MissionsView> {
  return account.db.read(async (sql) => ({
    missions: await selectMissions(sql, account),
    isBossDefeated: (await findFight(sql, mondayOf(account.today())))?.hp === 0,
  }));
}
