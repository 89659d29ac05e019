import type { LocalDate, Title } from '@tokkun/rules';

import type { Sql } from './database';

/** A title is a row of the reward ledger that names one. */
export interface EarnedTitle extends Title {
  id: number;
  source: 'boss' | 'story';
  themeId: string;
  earnedOn: LocalDate;
}

const PAGE_SIZE = 30;
const TITLES = `
  SELECT id, title AS name, title_number AS number, source, theme_id AS themeId, day AS earnedOn
  FROM rewards WHERE title IS NOT NULL`;

export function findTitle(sql: Sql, id: number): Promise<EarnedTitle | null> {
  return sql.get(`${TITLES} AND id = ?`, id);
}

export function findEquippedTitle(sql: Sql): Promise<EarnedTitle | null> {
  return sql.get(`${TITLES} AND id = (SELECT equipped_title_id FROM character)`);
}

/** One page, newest first. Null starts at the newest of all. */
export function readTitlesBefore(sql: Sql, id: number | null): Promise<EarnedTitle[]> {
  return sql.all(
    `${TITLES} AND id < coalesce(?, (SELECT max(id) + 1 FROM rewards)) ORDER BY id DESC LIMIT ?`,
    id,
    PAGE_SIZE,
  );
}

export async function countTimesEarned(sql: Sql, name: string): Promise<number> {
  const { times } = await sql.one<{ times: number | null }>(
    'SELECT max(title_number) AS times FROM rewards WHERE title = ?',
    name,
  );
  return times ?? 0;
}

export function saveEquippedTitle(sql: Sql, id: number | null): Promise<void> {
  return sql.run('UPDATE character SET equipped_title_id = ?', id);
}
