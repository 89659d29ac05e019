import type { LocalDate, Plan, Profile, Schedule } from '@tokkun/rules';

import type { Sql } from './database';

export interface Training {
  profile: Profile;
  plan: Plan;
  /** Oldest first. */
  schedules: Schedule[];
}

/** The profile, this week's plan and every schedule, in one statement. */
export async function readTraining(sql: Sql, today: LocalDate): Promise<Training> {
  const row = await sql.one<Record<keyof Training, string>>(
    `SELECT profile, plan,
       (SELECT json_group_array(json_object('since', since, 'weekdays', json(weekdays)) ORDER BY since)
        FROM schedules WHERE since <= ?) AS schedules
     FROM training`,
    today,
  );
  return {
    profile: JSON.parse(row.profile),
    plan: JSON.parse(row.plan),
    schedules: JSON.parse(row.schedules),
  };
}

export async function saveTraining(
  sql: Sql,
  profile: Profile,
  plan: Plan,
  today: LocalDate,
): Promise<void> {
  await sql.run(
    'REPLACE INTO training VALUES (1, ?, ?)',
    JSON.stringify(profile),
    JSON.stringify(plan),
  );
  // Schedules dated after today were saved under a wrong clock.
  await sql.run('DELETE FROM schedules WHERE since >= ?', today);
  await sql.run(
    'INSERT INTO schedules VALUES (?, ?)',
    today,
    JSON.stringify(plan.days.map((day) => day.weekday)),
  );
}
