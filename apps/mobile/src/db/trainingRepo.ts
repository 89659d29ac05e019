import { WEEKS_TO_FULL_VOLUME, atVolume, mondayOf } from '@tokkun/rules';
import type { Limit, LocalDate, Plan, Profile, Routine, RoutineSource } from '@tokkun/rules';

import { saveSchedule } from './calendarRepo';
import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { readSavedRests } from './exercisePreferenceRepo';
import { readRoutines } from './routineReadRepo';
import { insertRows, selectRow, upsertRows } from './rows';
import { routineItemsTable, routinesTable, schedulesTable, trainingTable } from './tables';

export interface Training extends RoutineSource {
  profile: Profile;
  /** At this week's volume, with the rests that were saved in the logger. */
  plan: Plan;
  /** As stored, at the starting volume. Edits are made to this one. */
  basePlan: Plan;
  /** Earlier weeks with a planned session, counted only as far as they add volume. */
  trainedWeeks: number;
}

/** Which of `routineIds` was done last. */
async function findLastDoneRoutine(sql: Sql, routineIds: string[]): Promise<string | null> {
  if (routineIds.length === 0) return null;
  const row = await sql.get<{ routineId: string }>(
    `SELECT list.value AS routineId, (SELECT max(started_at) FROM sessions
       WHERE routine_id = list.value AND status = 'finished') AS startedAt
     FROM json_each(?) list WHERE startedAt IS NOT NULL ORDER BY startedAt DESC LIMIT 1`,
    JSON.stringify(routineIds),
  );
  return row?.routineId ?? null;
}

/** A rest that was saved in the logger replaces the item's own. */
function applySavedRests(plan: Plan, savedRests: ReadonlyMap<string, number>): Plan {
  const routines = plan.routines.map((routine) => ({
    ...routine,
    items: routine.items.map((item) => {
      const restSeconds = savedRests.get(item.exerciseId);
      return restSeconds === undefined ? item : { ...item, restSeconds };
    }),
  }));
  return { ...plan, routines };
}

/** The profile, and the plan at the volume of the week that holds `today`. */
export async function readTraining(sql: Sql, today: LocalDate): Promise<Training> {
  const { trainedWeeks, ...row } = await sql.one<RawRow & { trainedWeeks: number }>(
    `SELECT ${trainingTable.columns}, ${schedulesTable.columns}, (SELECT count(*) FROM (
       SELECT DISTINCT week FROM sessions INDEXED BY planned_weeks
       CROSS JOIN session_credits ON session_id = sessions.id
       WHERE kind = 'planned' AND status = 'finished' AND week < ? LIMIT ${WEEKS_TO_FULL_VOLUME}
     )) AS trainedWeeks
     FROM training, schedules ORDER BY since DESC LIMIT 1`,
    mondayOf(today),
  );
  const { profile, plan } = trainingTable.decode(row);
  const { days, rotation } = schedulesTable.decode(row);
  const basePlan = { ...plan, routines: await readRoutines(sql), schedule: { days, rotation } };
  const savedRests = await readSavedRests(sql);
  return {
    profile: { ...profile, daysPerWeek: days.length },
    plan: atVolume(applySavedRests(basePlan, savedRests), trainedWeeks),
    basePlan,
    trainedWeeks,
    lastRotationId: await findLastDoneRoutine(sql, rotation),
  };
}

export async function readLimits(sql: Sql): Promise<Limit[]> {
  const training = await selectRow(sql, trainingTable);
  return training?.profile.limits ?? [];
}

/** Takes a plan at its starting volume, whose schedule is in force from today. */
export async function saveTraining(
  sql: Sql,
  profile: Profile,
  plan: Plan,
  today: LocalDate,
): Promise<void> {
  await upsertRows(sql, trainingTable, [{ id: 1, profile, plan }]);
  await replaceRoutines(sql, plan.routines);
  await saveSchedule(sql, plan.schedule, today);
}

async function replaceRoutines(sql: Sql, routines: readonly Routine[]): Promise<void> {
  await sql.run('DELETE FROM routines');
  const routineRows = routines.map((routine, position) => ({ position, routine }));
  await insertRows(sql, routinesTable, routineRows);
  const itemRows = routines.flatMap(({ id, items }) =>
    items.map((item, position) => ({ routineId: id, position, item })),
  );
  await insertRows(sql, routineItemsTable, itemRows);
}
