import { WEEKS_TO_FULL_VOLUME, atVolume, mondayOf } from '@tokkun/rules';
import type { LocalDate, Plan, PlanDay, Profile, Schedule } from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { insertRows, selectRows, upsertRows } from './rows';
import { planDaysTable, planItemsTable, schedulesTable, trainingTable } from './tables';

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

async function readPlanDays(sql: Sql): Promise<PlanDay[]> {
  const days = await selectRows(sql, planDaysTable, 'ORDER BY weekday');
  const itemRows = await selectRows(sql, planItemsTable, 'ORDER BY weekday, position');
  return days.map((day) => ({
    ...day,
    items: itemRows.filter(({ weekday }) => weekday === day.weekday).map(({ item }) => item),
  }));
}

/** The profile, this week's plan and the schedules up to `today`. */
export async function readTraining(sql: Sql, today: LocalDate): Promise<Training> {
  const { trainedWeeks, ...row } = await sql.one<RawRow & { trainedWeeks: number }>(
    `SELECT ${trainingTable.columns}, (SELECT count(*) FROM (
       SELECT DISTINCT week FROM sessions INDEXED BY planned_weeks
       WHERE kind = 'planned' AND status = 'finished' AND week < ? LIMIT ${WEEKS_TO_FULL_VOLUME}
     )) AS trainedWeeks
     FROM training`,
    mondayOf(today),
  );
  const { profile, plan } = trainingTable.decode(row);
  const basePlan = { ...plan, days: await readPlanDays(sql) };
  const schedules = await selectRows(sql, schedulesTable, 'WHERE since <= ? ORDER BY since', today);
  return { profile, plan: atVolume(basePlan, trainedWeeks), basePlan, trainedWeeks, schedules };
}

/** Takes a plan at its starting volume, whose weekdays are in force from today. */
export async function saveTraining(
  sql: Sql,
  profile: Profile,
  plan: Plan,
  today: LocalDate,
): Promise<void> {
  await upsertRows(sql, trainingTable, [{ id: 1, profile, plan }]);
  await replaceDays(sql, plan);
  await saveSchedule(sql, { since: today, weekdays: plan.days.map((day) => day.weekday) });
}

async function replaceDays(sql: Sql, { days }: Plan): Promise<void> {
  await sql.run('DELETE FROM plan_days');
  await insertRows(sql, planDaysTable, days);
  const itemRows = days.flatMap(({ weekday, items }) =>
    items.map((item, position) => ({ weekday, position, item })),
  );
  await insertRows(sql, planItemsTable, itemRows);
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
