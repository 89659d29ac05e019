import type { LocalDate } from '@tokkun/rules';

import type { Sql } from './database';

export interface WeekXp {
  weekStart: LocalDate;
  sessions: number;
  sessionXp: number;
  /** From quests and bosses, in the week of the claim. */
  rewardXp: number;
  /** Both together. */
  xp: number;
}

export function readXpOfWeeks(sql: Sql, mondays: readonly LocalDate[]): Promise<WeekXp[]> {
  const inWeek = `day BETWEEN week.value AND date(week.value, '+6 days')`;
  return sql.all(
    `WITH weeks AS MATERIALIZED (
       SELECT week.value AS weekStart,
         (SELECT count(*) FROM session_credits WHERE ${inWeek}) AS sessions,
         (SELECT coalesce(sum(xp), 0) FROM session_credits WHERE ${inWeek}) AS sessionXp,
         (SELECT coalesce(sum(xp), 0) FROM rewards WHERE ${inWeek}) AS rewardXp
       FROM json_each(?) AS week)
     SELECT *, sessionXp + rewardXp AS xp FROM weeks ORDER BY weekStart`,
    JSON.stringify(mondays),
  );
}
