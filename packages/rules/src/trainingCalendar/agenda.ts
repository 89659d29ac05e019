import { listDates, type DateRange, type LocalDate } from '../calendar';
import type { Plan, Routine } from '../plan/model';
import { findRoutine } from '../plan/schedule';
import { findFulfilment, getDayStatus, getSlot } from './days';
import type { DayStatus, TrainingCalendar } from './model';

export interface AgendaDay {
  date: LocalDate;
  status: DayStatus;
  /** Null on a rest day, and if the routine that was done has been deleted. */
  routine: Routine | null;
  /** The date of the session that fulfilled it. */
  doneOn: LocalDate | null;
}

export interface ScheduledWorkout extends Routine {
  date: LocalDate;
}

export interface RoutineSource {
  plan: Plan;
  /** The routine of the plan's rotation that was done last. */
  lastRotationId: string | null;
}

/** Each date's workout and what became of it. `range` must start today or earlier. */
export function buildAgenda(
  calendar: TrainingCalendar,
  { plan, lastRotationId }: RoutineSource,
  range: DateRange,
): AgendaDay[] {
  const { rotation } = plan.schedule;
  // Without a rotation, these stand in for a deleted routine that a past schedule names.
  const cycle = rotation.length > 0 ? rotation : plan.schedule.days.map((day) => day.routineId);
  let cycleIndex = cycle.indexOf(lastRotationId ?? '') + 1;

  function getRoutine(date: LocalDate, status: DayStatus): Routine | null {
    const { isTraining, routineId } = getSlot(calendar, date);
    const fixedRoutine = findRoutine(plan, routineId);
    if (fixedRoutine || !isTraining) return fixedRoutine;
    const nextRoutine = findRoutine(plan, cycle[cycleIndex % cycle.length] ?? null);
    if (status === 'due') cycleIndex += 1;
    return nextRoutine;
  }

  return listDates(...range).map((date) => {
    const status = getDayStatus(calendar, date);
    const session = findFulfilment(calendar, date);
    const routine = session ? findRoutine(plan, session.routineId) : getRoutine(date, status);
    return { date, status, routine, doneOn: session?.day ?? null };
  });
}

/** The workouts that are still due, up to `lastDay` if it is given, soonest first. */
export function listDueWorkouts(
  agenda: readonly AgendaDay[],
  lastDay?: LocalDate,
): ScheduledWorkout[] {
  return agenda.flatMap(({ date, status, routine }) =>
    routine && status === 'due' && date <= (lastDay ?? date) ? [{ ...routine, date }] : [],
  );
}
