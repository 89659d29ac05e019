import { WEEKS_TO_FULL_VOLUME, atVolume, mondayOf } from '@tokkun/rules';
import type { LocalDate, Plan, Profile, Schedule } from '@tokkun/rules';

import type { Sql } from './database';
import { insertRows } from './insertRows';

export interface Training {
  profile: Profile;
  /** At this week's volume. */
  plan: Plan;
  /** As stored, at the starting volume. Edits are made to this one. */
  basePlan: Plan;
  /** Earlier weeks with a planned session, counted only as far as they add volume. */
  trainedWeeks: number;
  /** Oldest first. */
  schedules: Schedule[];
}

const PLAN_DAYS = `(
  SELECT json_group_array(json_object('weekday', weekday, 'name', name, 'items', json((
    SELECT json_group_array(json_object(
      'exerciseId', exercise_id, 'part', part, 'sets', sets, 'targetReps', target_reps,
      'maxReps', max_reps, 'targetSeconds', target_seconds, 'restSeconds', rest_seconds)
      ORDER BY position)
    FROM plan_items WHERE plan_items.weekday = plan_days.weekday))) ORDER BY weekday)
  FROM plan_days)`;

/** The profile, this week's plan and every schedule, in one statement. */
export async function readTraining(sql: Sql, today: LocalDate): Promise<Training> {
  const { json } = await sql.one<{ json: string }>(
    `SELECT json_object(
       'profile', json_object('goal', goal, 'experience', experience,
         'equipment', json(equipment), 'daysPerWeek', days_per_week),
       'basePlan', json_object('id', plan_id, 'createdAt', plan_created_at, 'days', json(${PLAN_DAYS})),
       'trainedWeeks', (SELECT count(*) FROM (
         SELECT DISTINCT week FROM sessions INDEXED BY planned_weeks
         WHERE kind = 'planned' AND status = 'finished' AND week < ?2 LIMIT ${WEEKS_TO_FULL_VOLUME})),
       'schedules', json((
         SELECT json_group_array(json_object('since', since, 'weekdays', json(weekdays)) ORDER BY since)
         FROM schedules WHERE since <= ?1))) AS json
     FROM training`,
    today,
    mondayOf(today),
  );
  const stored: Omit<Training, 'plan'> = JSON.parse(json);
  return { ...stored, plan: atVolume(stored.basePlan, stored.trainedWeeks) };
}

/** Takes a plan at its starting volume, whose weekdays are in force from today. */
export async function saveTraining(
  sql: Sql,
  profile: Profile,
  plan: Plan,
  today: LocalDate,
): Promise<void> {
  await sql.run(
    'REPLACE INTO training VALUES (1, ?, ?, ?, ?, ?, ?)',
    profile.goal,
    profile.experience,
    JSON.stringify(profile.equipment),
    profile.daysPerWeek,
    plan.id,
    plan.createdAt,
  );
  await replaceDays(sql, plan);
  await saveSchedule(sql, { since: today, weekdays: plan.days.map((day) => day.weekday) });
}

async function replaceDays(sql: Sql, { days }: Plan): Promise<void> {
  await sql.run('DELETE FROM plan_days');
  await insertRows(sql, 'plan_days', days, {
    weekday: ({ weekday }) => weekday,
    name: ({ name }) => name,
  });
  const rows = days.flatMap(({ weekday, items }) =>
    items.map((item, position) => ({ ...item, weekday, position })),
  );
  await insertRows(sql, 'plan_items', rows, {
    weekday: ({ weekday }) => weekday,
    position: ({ position }) => position,
    exercise_id: ({ exerciseId }) => exerciseId,
    part: ({ part }) => part,
    sets: ({ sets }) => sets,
    target_reps: ({ targetReps }) => targetReps,
    max_reps: ({ maxReps }) => maxReps,
    target_seconds: ({ targetSeconds }) => targetSeconds,
    rest_seconds: ({ restSeconds }) => restSeconds,
  });
}

/** Adds a row only when the weekdays change, since Home reads every schedule. */
async function saveSchedule(sql: Sql, { since, weekdays }: Schedule): Promise<void> {
  const parameters = [since, JSON.stringify(weekdays)];
  const differsFromNewest =
    '?2 IS NOT (SELECT weekdays FROM schedules ORDER BY since DESC LIMIT 1)';
  // New weekdays replace schedules dated after `since`, which exist only after a clock change.
  await sql.run(`DELETE FROM schedules WHERE since >= ?1 AND ${differsFromNewest}`, ...parameters);
  await sql.run(`INSERT INTO schedules SELECT ?1, ?2 WHERE ${differsFromNewest}`, ...parameters);
}
