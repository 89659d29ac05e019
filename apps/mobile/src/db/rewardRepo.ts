import type { LocalDate, Reward } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';

import type { Sql } from './database';
import { IN_LIST, insertMissingRows } from './rows';
import { rewardsTable } from './tables';

export type PaidReward = Reward & { id: number };

/** Enters rewards in the ledger, and gives back those that it did not hold already. */
export async function insertRewards(
  sql: Sql,
  rewards: readonly Reward[],
  day: LocalDate,
): Promise<PaidReward[]> {
  const rows = rewards.map((reward) => ({ day, reward }));
  const inserted = await insertMissingRows(sql, rewardsTable, rows);
  return sortBy(inserted, 'id').map(({ id, reward }) => ({ ...reward, id }));
}

/** Those of `keys` that have been paid. */
export async function readPaidKeys(
  sql: Sql,
  source: Reward['source'],
  keys: readonly string[],
): Promise<string[]> {
  const rows = await sql.all<{ key: string }>(
    `SELECT key FROM rewards WHERE source = ? AND key ${IN_LIST}`,
    source,
    JSON.stringify(keys),
  );
  return rows.map((row) => row.key);
}
