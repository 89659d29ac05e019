import { STATS } from '@tokkun/contract';
import type { LocalDate, Reward } from '@tokkun/rules';

import type { Sql } from './database';

export type PaidReward = Reward & { id: number };

/** Enters rewards in the ledger, and gives back those that it did not hold already. */
export async function insertRewards(
  sql: Sql,
  rewards: readonly Reward[],
  day: LocalDate,
): Promise<PaidReward[]> {
  const entered = await sql.all<Pick<PaidReward, 'id' | 'source' | 'key'>>(
    `INSERT INTO rewards (theme_id, day, source, key, xp, title, title_number,
       ${STATS.map((stat) => `${stat}_bonus`).join()})
     SELECT value ->> 'themeId', ?, value ->> 'source', value ->> 'key', value ->> 'xp',
       value ->> '$.title.name', value ->> '$.title.number',
       ${STATS.map((stat) => `value ->> '$.statBonuses.${stat}'`).join()}
     FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING RETURNING id, source, key`,
    day,
    JSON.stringify(rewards),
  );
  return rewards.flatMap((reward) => {
    const row = entered.find(({ source, key }) => source === reward.source && key === reward.key);
    return row ? [{ ...reward, id: row.id }] : [];
  });
}

/** Those of `keys` that have been paid. */
export async function readPaidKeys(
  sql: Sql,
  source: Reward['source'],
  keys: readonly string[],
): Promise<string[]> {
  const rows = await sql.all<{ key: string }>(
    'SELECT key FROM rewards WHERE source = ? AND key IN (SELECT value FROM json_each(?))',
    source,
    JSON.stringify(keys),
  );
  return rows.map((row) => row.key);
}
