import {
  mondayOf,
  type LocalDate,
  type Quest,
  type QuestWork,
  type SessionKind,
} from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { insertRows } from './rows';
import { questsTable } from './tables';

export interface WeekSession extends QuestWork {
  sessionId: number;
  name: string;
  kind: SessionKind;
  damage: number;
}

export interface QuestBoard {
  /** Today's and this week's, if they have been created. */
  quests: Quest[];
  /** Those that count for this week's fight and quests, newest first. */
  sessions: WeekSession[];
}

export function readWeekSessions(sql: Sql, today: LocalDate): Promise<WeekSession[]> {
  return sql.all<WeekSession>(
    `SELECT session_id AS sessionId, name, kind, credit.day, finished_on AS finishedOn,
       sets, reps, seconds, damage
     FROM session_credits credit JOIN sessions ON sessions.id = session_id
     WHERE fight_week = ?
     ORDER BY finished_on DESC, session_id DESC`,
    mondayOf(today),
  );
}

export async function readQuestBoard(sql: Sql, today: LocalDate): Promise<QuestBoard> {
  const quests = await sql.all<RawRow>(
    `SELECT ${questsTable.columns}, rewards.id AS rewardId
     FROM quests LEFT JOIN rewards
       ON source = 'quest' AND key = scope || ':' || period_start || ':' || type
     WHERE (period_start = ? AND scope = 'daily') OR (period_start = ? AND scope = 'weekly')`,
    today,
    mondayOf(today),
  );
  return {
    quests: quests.map((row) => ({ ...questsTable.decode(row), claimed: row.rewardId !== null })),
    sessions: await readWeekSessions(sql, today),
  };
}

/** Whether the quests of `today` and of its week are stored, with a fight in the world `themeId`. */
export async function hasStoredPeriods(
  sql: Sql,
  today: LocalDate,
  themeId: string,
): Promise<boolean> {
  const row = await sql.get(
    `SELECT 1 FROM fights WHERE week_start = ?2 AND theme_id = ?3
       AND EXISTS (SELECT 1 FROM quests WHERE period_start = ?1 AND scope = 'daily')
       AND EXISTS (SELECT 1 FROM quests WHERE period_start = ?2 AND scope = 'weekly')`,
    today,
    mondayOf(today),
    themeId,
  );
  return row !== null;
}

export function insertQuests(sql: Sql, quests: readonly Quest[]): Promise<void> {
  return insertRows(sql, questsTable, quests);
}
