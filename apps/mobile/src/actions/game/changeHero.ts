import { heroLookSchema, selectWornGear } from '@tokkun/art';
import difference from 'lodash/difference';
import { z } from 'zod';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readHeroRow, updateHeroRow, type HeroIdentity } from '../../db/heroRepo';
import { readGearView } from '../../queries/game/readGear';
import { UserError } from '../errors';

const MAX_NAME_LENGTH = 16;

export const heroIdentitySchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters at most`),
  look: heroLookSchema,
});

export interface HeroDraft extends HeroIdentity {
  gearIds: string[];
}

/** Adds `gearId`, which replaces any piece in the same slot. */
export function addGearId(gearIds: readonly string[], gearId: string): string[] {
  return selectWornGear([...gearIds, gearId]).map(({ id }) => id);
}

async function requireEarnedGear(sql: Sql, gearIds: string[]): Promise<void> {
  if (difference(gearIds, (await readGearView(sql)).earnedIds).length > 0) {
    throw new UserError('You have not earned that gear yet.');
  }
}

/** Needs no subscription. */
export function saveHero(account: Account, { gearIds, ...identity }: HeroDraft): Promise<void> {
  return account.db.write(async (sql) => {
    const stored = await readHeroRow(sql);
    await requireEarnedGear(sql, difference(gearIds, stored.gearIds));
    await updateHeroRow(sql, { identity: heroIdentitySchema.parse(identity), gearIds });
  });
}

export function wearGear(account: Account, gearId: string): Promise<void> {
  return account.db.write(async (sql) => {
    await requireEarnedGear(sql, [gearId]);
    const { gearIds } = await readHeroRow(sql);
    await updateHeroRow(sql, { gearIds: addGearId(gearIds, gearId) });
  });
}
