import uniq from 'lodash/uniq';

import type { Weekday } from '../calendar';
import type { Plan, PlanDay, Routine, Schedule, TrainingDay } from './model';

/** Starts the id of each routine that the user created. An edited generated one keeps its id. */
export const CREATED_ID_PREFIX = 'own:';

export function findRoutine(
  { routines }: Pick<Plan, 'routines'>,
  routineId: string | null,
): Routine | null {
  return routines.find(({ id }) => id === routineId) ?? null;
}

export const getWeekdays = ({ days }: Schedule): Weekday[] => days.map(({ weekday }) => weekday);

export function listScheduledIds({ days, rotation }: Schedule): string[] {
  return uniq([...rotation, ...days.flatMap(({ routineId }) => routineId ?? [])]);
}

export function listScheduledRoutines(plan: Plan): Routine[] {
  return listScheduledIds(plan.schedule).flatMap((id) => findRoutine(plan, id) ?? []);
}

/** The usual day of a routine that is due on `weekday`, to which it may have moved for one week. */
export function findTrainingDay(
  { days, rotation }: Schedule,
  routineId: string,
  weekday: Weekday,
): TrainingDay | undefined {
  const fixedDays = days.filter((day) => day.routineId === routineId);
  const rotationDays = rotation.includes(routineId) ? days.filter((day) => !day.routineId) : [];
  return [...fixedDays, ...rotationDays].find((day) => day.weekday === weekday) ?? fixedDays[0];
}

/** The weekdays that have a fixed routine. Days of the rotation are omitted. */
export function getPlanDays(plan: Plan): PlanDay[] {
  return plan.schedule.days.flatMap(({ weekday, routineId }) => {
    const routine = findRoutine(plan, routineId);
    return routine ? [{ ...routine, weekday }] : [];
  });
}
