import { DEFAULT_HERO } from '@tokkun/art';
import type { Rank } from '@tokkun/contract';

import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { readHeroRow, type HeroIdentity } from '../../db/heroRepo';

export interface HeroView extends HeroIdentity {
  rank: Rank;
  gearIds: string[];
  /** The user has yet to choose a name and a look. */
  isDefault: boolean;
}

export async function readHeroView(sql: Sql, rank: Rank): Promise<HeroView> {
  const { identity, gearIds } = await readHeroRow(sql);
  return { ...(identity ?? DEFAULT_HERO), rank, gearIds, isDefault: identity === null };
}

export function readHero(account: Account): Promise<HeroView> {
  return account.db.read(async (sql) => readHeroView(sql, (await readCharacter(sql)).rank));
}
