import clamp from 'lodash/clamp';
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { WEEKDAYS, mondayOf, weekdayOf, type LocalDate, type Weekday } from '../../calendar';
import { DAYS_PER_WEEK, type Schedule, type TrainingDay } from '../../plan/model';
import { getMedian } from '../quantile';

/** One workout that followed a routine. */
export interface Occurrence {
  routineId: string;
  day: LocalDate;
}

/** The share of the workouts that must fall on their routine's weekday to fix it there. */
const MIN_WEEKDAY_SHARE = 0.65;
/** A routine done less than this often, relative to the commonest one, stays unscheduled. */
const MIN_FREQUENCY_RATIO = 0.25;

/** The commonest weekdays of `days`, as many as a typical week has. */
function findUsualWeekdays(days: readonly LocalDate[]): Weekday[] {
  const dayCount = clamp(
    getMedian(Object.values(countBy(days, mondayOf))),
    Math.min(...DAYS_PER_WEEK),
    Math.max(...DAYS_PER_WEEK),
  );
  const counts = countBy(days, weekdayOf);
  // Someone who trains on one weekday gets the second day half a week later.
  const spareWeekday = (getMedian(days.map(weekdayOf)) + 3) % WEEKDAYS.length;
  const ranked = sortBy(
    WEEKDAYS,
    (weekday) => -(counts[weekday] ?? 0),
    (weekday) => weekday !== spareWeekday,
  );
  return sortBy(ranked.slice(0, dayCount));
}

function findUsualRoutine(occurrences: readonly Occurrence[], weekday: Weekday): TrainingDay {
  const onWeekday = occurrences.filter(({ day }) => weekdayOf(day) === weekday);
  const counts = countBy(onWeekday, 'routineId');
  const usual = maxBy(onWeekday, ({ routineId }) => counts[routineId]);
  return { weekday, routineId: usual?.routineId ?? null };
}

/**
 * Fixed weekdays if the user kept to them. Otherwise a rotation, which starts with the routine that
 * was done longest ago. `occurrences` are newest first.
 */
export function inferSchedule(
  occurrences: readonly Occurrence[],
  trainedDays: readonly LocalDate[],
): Schedule {
  const counts = countBy(occurrences, 'routineId');
  const minCount = Math.max(...Object.values(counts)) * MIN_FREQUENCY_RATIO;
  const regular = occurrences.filter(({ routineId }) => (counts[routineId] ?? 0) >= minCount);
  const rotation = uniq(regular.map(({ routineId }) => routineId)).reverse();

  const weekdays = findUsualWeekdays(uniq(trainedDays));
  const days = weekdays.map((weekday) => findUsualRoutine(regular, weekday));
  const onSchedule = regular.filter(({ routineId, day }) =>
    days.some((usual) => usual.routineId === routineId && usual.weekday === weekdayOf(day)),
  );
  const isByWeekday =
    onSchedule.length >= regular.length * MIN_WEEKDAY_SHARE &&
    days.every(({ routineId }) => routineId !== null) &&
    rotation.every((id) => days.some(({ routineId }) => routineId === id));
  return isByWeekday
    ? { days, rotation: [] }
    : { days: weekdays.map((weekday) => ({ weekday, routineId: null })), rotation };
}
