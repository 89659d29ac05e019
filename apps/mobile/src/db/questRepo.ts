import {
  mondayOf,
  sundayOf,
  type LocalDate,
  type Quest,
  type QuestWork,
  type SessionKind,
} from '@tokkun/rules';

import type { Sql } from './database';
import { insertRows } from './insertRows';

export interface WeekSession extends QuestWork {
  sessionId: number;
  name: string;
  kind: SessionKind;
  damage: number;
}

export interface QuestBoard {
  /** Today's and this week's, if they have been created. */
  quests: Quest[];
  /** Those that started or finished this week, newest first. */
  sessions: WeekSession[];
}

export async function readQuestBoard(sql: Sql, today: LocalDate): Promise<QuestBoard> {
  const row = await sql.one<Record<keyof QuestBoard, string>>(
    `SELECT
       (SELECT json_group_array(json_object(
          'scope', scope, 'periodStart', period_start, 'type', type, 'target', target,
          'rewardXp', reward_xp, 'claimed', json(iif(rewards.id IS NULL, 'false', 'true'))))
        FROM quests LEFT JOIN rewards
          ON source = 'quest' AND key = scope || ':' || period_start || ':' || type
        WHERE (period_start = ?1 AND scope = 'daily') OR (period_start = ?2 AND scope = 'weekly')
       ) AS quests,
       (SELECT json_group_array(json_object(
          'sessionId', session_id, 'name', sessions.name, 'kind', sessions.kind, 'day', credit.day,
          'finishedOn', credit.finished_on, 'sets', credit.sets, 'reps', credit.reps,
          'seconds', credit.seconds, 'damage', credit.damage)
          ORDER BY credit.finished_on DESC, session_id DESC)
        FROM session_credits AS credit JOIN sessions ON sessions.id = session_id
        WHERE credit.fight_week = ?2 OR credit.day BETWEEN ?2 AND ?3
       ) AS sessions`,
    today,
    mondayOf(today),
    sundayOf(today),
  );
  return { quests: JSON.parse(row.quests), sessions: JSON.parse(row.sessions) };
}

export function insertQuests(sql: Sql, quests: readonly Quest[]): Promise<void> {
  return insertRows(sql, 'quests', quests, {
    period_start: ({ periodStart }) => periodStart,
    scope: ({ scope }) => scope,
    type: ({ type }) => type,
    target: ({ target }) => target,
    reward_xp: ({ rewardXp }) => rewardXp,
  });
}
