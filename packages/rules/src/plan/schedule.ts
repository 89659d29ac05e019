import type { Weekday } from '../calendar';
import type { Plan, PlanDay, Routine, Schedule } from './model';

export function findRoutine({ routines }: Plan, routineId: string | null): Routine | null {
  return routines.find(({ id }) => id === routineId) ?? null;
}

export const getWeekdays = ({ days }: Schedule): Weekday[] => days.map(({ weekday }) => weekday);

/** The weekdays that have a fixed routine. Days of the rotation are omitted. */
export function getPlanDays(plan: Plan): PlanDay[] {
  return plan.schedule.days.flatMap(({ weekday, routineId }) => {
    const routine = findRoutine(plan, routineId);
    return routine ? [{ ...routine, weekday }] : [];
  });
}
