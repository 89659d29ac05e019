import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';

import { takeTurn } from '../game/turns';
import { DAYS_PER_WEEK, type Plan, type Schedule } from '../plan/model';
import { findRoutine, listScheduledIds } from '../plan/schedule';

export type ScheduleFault = 'too-few-days' | 'too-many-days' | 'empty-rotation' | 'unknown-routine';

export const hasRotationDays = ({ days }: Schedule): boolean =>
  days.some(({ routineId }) => routineId === null);

/** Sorts the days, and drops a rotation that no day takes. */
export function normalizeSchedule(schedule: Schedule): Schedule {
  return {
    days: sortBy(uniqBy(schedule.days, 'weekday'), 'weekday'),
    rotation: hasRotationDays(schedule) ? uniq(schedule.rotation) : [],
  };
}

export function findScheduleFault(plan: Plan, schedule: Schedule): ScheduleFault | null {
  if (schedule.days.length < Math.min(...DAYS_PER_WEEK)) return 'too-few-days';
  if (schedule.days.length > Math.max(...DAYS_PER_WEEK)) return 'too-many-days';
  if (hasRotationDays(schedule) && schedule.rotation.length === 0) return 'empty-rotation';
  return listScheduledIds(schedule).every((id) => findRoutine(plan, id)) ? null : 'unknown-routine';
}

/** The routine's weekdays become rest days, as do those of a rotation that it leaves empty. */
export function unscheduleRoutine(schedule: Schedule, routineId: string): Schedule {
  const rotation = without(schedule.rotation, routineId);
  const days = schedule.days.filter((day) =>
    day.routineId === null ? rotation.length > 0 : day.routineId !== routineId,
  );
  return { days, rotation };
}

/** The same days, rotating the unscheduled own routines if there are several, or else the week's. */
export function convertToRotation({ routines }: Plan, schedule: Schedule): Schedule {
  const scheduledIds = listScheduledIds(schedule);
  const unscheduledIds = routines
    .filter(({ id, origin }) => origin === 'own' && !scheduledIds.includes(id))
    .map(({ id }) => id);
  return {
    days: schedule.days.map(({ weekday }) => ({ weekday, routineId: null })),
    rotation: unscheduledIds.length > 1 ? unscheduledIds : scheduledIds,
  };
}

/** The same days, with one pass of the rotation fixed to them. */
export function convertToWeekdays({ days, rotation }: Schedule): Schedule {
  const rotationDays = days.filter(({ routineId }) => routineId === null && rotation.length > 0);
  const fixedDays = [
    ...days.filter(({ routineId }) => routineId !== null),
    ...rotationDays.map(({ weekday }, index) => ({
      weekday,
      routineId: takeTurn(rotation, index),
    })),
  ];
  return normalizeSchedule({ days: fixedDays, rotation: [] });
}
