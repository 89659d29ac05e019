import type { Sql } from './database';
import { selectRow, upsertRows } from './rows';
import { heroTable, type HeroIdentity, type HeroRow } from './tables';

export type { HeroIdentity };

export async function readHeroRow(sql: Sql): Promise<HeroRow> {
  return (await selectRow(sql, heroTable)) ?? { id: 1, identity: null, gearIds: [] };
}

export function updateHeroRow(sql: Sql, changes: Partial<HeroRow>): Promise<void> {
  return upsertRows(sql, heroTable, [{ id: 1, ...changes }]);
}
