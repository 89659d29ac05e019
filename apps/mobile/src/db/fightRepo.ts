import type { Fight, LocalDate } from '@tokkun/rules';

import { getFightWeek, type Credit } from './creditRepo';
import type { Sql } from './database';
import { selectRow, selectRows, upsertRows } from './rows';
import { fightsTable } from './tables';

const PAGE_SIZE = 20;
const NEWEST_FIRST = 'ORDER BY week_start DESC';
const PAGE_BEFORE = `week_start < ? ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`;

export function findFight(sql: Sql, weekStart: LocalDate): Promise<Fight | null> {
  return selectRow(sql, fightsTable, 'WHERE week_start = ?', weekStart);
}

export async function findCreditedFight(sql: Sql, credit: Credit): Promise<Fight | null> {
  const weekStart = getFightWeek(credit);
  return weekStart === null ? null : findFight(sql, weekStart);
}

/** Ignores fights dated after today. */
export function findLatestFight(sql: Sql, today: LocalDate): Promise<Fight | null> {
  return selectRow(sql, fightsTable, `WHERE week_start <= ? ${NEWEST_FIRST} LIMIT 1`, today);
}

export function readFightsBefore(sql: Sql, week: LocalDate): Promise<Fight[]> {
  return selectRows(sql, fightsTable, `WHERE ${PAGE_BEFORE}`, week);
}

export function readUnclaimedBefore(sql: Sql, week: LocalDate): Promise<Fight[]> {
  return selectRows(sql, fightsTable, `WHERE hp = 0 AND claimed = 0 AND ${PAGE_BEFORE}`, week);
}

export function saveFight(sql: Sql, fight: Fight): Promise<void> {
  return upsertRows(sql, fightsTable, [fight]);
}
