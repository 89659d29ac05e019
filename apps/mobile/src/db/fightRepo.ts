import { sundayOf, type Fight, type LocalDate } from '@tokkun/rules';

import { getFightWeek, type Credit } from './creditRepo';
import type { Sql } from './database';
import { IN_LIST, selectRow, selectRows, upsertRows } from './rows';
import { fightsTable, metBossesTable } from './tables';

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

export function findPreviousFight(sql: Sql, week: LocalDate): Promise<Fight | null> {
  return selectRow(sql, fightsTable, `WHERE week_start < ? ${NEWEST_FIRST} LIMIT 1`, week);
}

export function readFightsBefore(sql: Sql, week: LocalDate): Promise<Fight[]> {
  return selectRows(sql, fightsTable, `WHERE ${PAGE_BEFORE}`, week);
}

export function readUnclaimedBefore(sql: Sql, week: LocalDate): Promise<Fight[]> {
  return selectRows(sql, fightsTable, `WHERE hp = 0 AND claimed = 0 AND ${PAGE_BEFORE}`, week);
}

/** Has no entry for a boss that was never fought. */
export async function readLowestHpByBoss(
  sql: Sql,
  bossIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await sql.all<{ bossId: string; lowestHp: number }>(
    `SELECT value AS bossId, (SELECT min(hp) FROM fights WHERE boss_id = value) AS lowestHp
     FROM json_each(?) WHERE lowestHp IS NOT NULL`,
    JSON.stringify(bossIds),
  );
  return new Map(rows.map(({ bossId, lowestHp }) => [bossId, lowestHp]));
}

/** Keeps the boss of `weekStart` as met. Does nothing if that week has no stored fight. */
export function saveMetBoss(sql: Sql, weekStart: LocalDate): Promise<void> {
  return sql.run(
    'INSERT OR IGNORE INTO met_bosses (boss_id) SELECT boss_id FROM fights WHERE week_start = ?',
    weekStart,
  );
}

export async function readMetBossIds(sql: Sql, bossIds: readonly string[]): Promise<string[]> {
  const rows = await selectRows(
    sql,
    metBossesTable,
    `WHERE boss_id ${IN_LIST}`,
    JSON.stringify(bossIds),
  );
  return rows.map(({ bossId }) => bossId);
}

/** True if earlier sessions had already defeated the boss of the session's week. */
export async function isSessionAfterVictory(sql: Sql, sessionId: number): Promise<boolean> {
  const rows = await sql.all(
    `SELECT 1 FROM session_credits credit JOIN fights ON week_start = credit.fight_week
     WHERE credit.session_id = ? AND max_hp <= (
       SELECT sum(damage) FROM session_credits WHERE fight_week = credit.fight_week
         AND (finished_on, session_id) < (credit.finished_on, credit.session_id))`,
    sessionId,
  );
  return rows.length > 0;
}

interface DailyTotals {
  day: LocalDate;
  sessionCount: number;
  setCount: number;
}

/** One row for each trained day of the week. */
export function readDailyTotals(sql: Sql, weekStart: LocalDate): Promise<DailyTotals[]> {
  return sql.all(
    `SELECT day, count(*) AS sessionCount, sum(sets) AS setCount
     FROM session_credits WHERE day BETWEEN ? AND ? GROUP BY day`,
    weekStart,
    sundayOf(weekStart),
  );
}

export function saveFight(sql: Sql, fight: Fight): Promise<void> {
  return upsertRows(sql, fightsTable, [fight]);
}
