import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import unionBy from 'lodash/unionBy';
import xor from 'lodash/xor';

import { WEEKDAYS, type Weekday } from '../calendar';
import { DAYS_PER_WEEK } from './model';
import type { ExerciseLookup, Plan, Profile, TrainingDay } from './model';
import { findClashes, type Clash } from './recovery';
import { CREATED_ID_PREFIX, findRoutine, getWeekdays, listScheduledIds } from './schedule';
import { buildSplit } from './splits';

function mapWeekdays(
  plan: Plan,
  getWeekday: (weekday: Weekday, index: number) => Weekday | undefined,
): Plan {
  const days = plan.schedule.days.map((day, index) => ({
    ...day,
    weekday: getWeekday(day.weekday, index) ?? day.weekday,
  }));
  return { ...plan, schedule: { ...plan.schedule, days: sortBy(days, 'weekday') } };
}

/** If the new weekday is taken, the two workouts trade places. */
export function moveDay(plan: Plan, from: Weekday, to: Weekday): Plan {
  const moves = { [from]: to, [to]: from };
  return mapWeekdays(plan, (weekday) => moves[weekday]);
}

/** The clashes that either weekday would be part of after the move. */
export function clashesOfMove(
  plan: Plan,
  from: Weekday,
  to: Weekday,
  exerciseOf: ExerciseLookup,
): Clash[] {
  return findClashes(moveDay(plan, from, to), exerciseOf).filter(
    ({ weekdays }) => weekdays.includes(from) || weekdays.includes(to),
  );
}

/** Moves only the workouts whose weekday is not in `weekdays`, which has one for each workout. */
export function changeWeekdays(plan: Plan, weekdays: readonly Weekday[]): Plan {
  const current = getWeekdays(plan.schedule);
  const removed = difference(current, weekdays);
  const added = difference(weekdays, current);
  return mapWeekdays(plan, (weekday) => added[removed.indexOf(weekday)]);
}

/** Assigns a generated plan to sorted `weekdays`, in the cyclic order with the fewest clashes. */
export function assignWeekdays(
  plan: Plan,
  weekdays: readonly Weekday[],
  exerciseOf: ExerciseLookup,
): Plan {
  const candidates = weekdays.map((_, offset) =>
    mapWeekdays(plan, (_weekday, index) => weekdays[(index + offset) % weekdays.length]),
  );
  return minBy(candidates, (candidate) => findClashes(candidate, exerciseOf).length) ?? plan;
}

/** The days that `plan` has once it is moved to `weekdays`, which may be more or fewer. */
function listKeptDays(plan: Plan, weekdays: readonly Weekday[]): TrainingDay[] {
  const { days } = changeWeekdays(plan, weekdays).schedule;
  return days.filter(({ weekday }) => weekdays.includes(weekday));
}

/**
 * The `weekdays` that a split is generated for: those without a routine that the user created, so
 * that a Saturday run takes no day out of the split. All of them if too few are left for a split.
 */
export function listSplitWeekdays(plan: Plan, weekdays: readonly Weekday[]): readonly Weekday[] {
  const takenWeekdays = listKeptDays(plan, weekdays)
    .filter(({ routineId }) => routineId?.startsWith(CREATED_ID_PREFIX))
    .map(({ weekday }) => weekday);
  const freeWeekdays = difference(weekdays, takenWeekdays);
  return freeWeekdays.length < Math.min(...DAYS_PER_WEEK) ? weekdays : freeWeekdays;
}

/**
 * Replaces the generated routines of `previous` with those of `generated`, which was made for
 * `listSplitWeekdays`. The schedule is kept if its days and routines still exist. Otherwise own
 * routines keep their weekdays, and the rotation, or else the new split, takes the other days.
 */
export function replaceGeneratedRoutines(
  previous: Plan,
  generated: Plan,
  weekdays: readonly Weekday[],
  exerciseOf: ExerciseLookup,
): Plan {
  const ownRoutines = previous.routines.filter(({ origin }) => origin === 'own');
  const plan = { ...generated, routines: unionBy(ownRoutines, generated.routines, 'id') };
  const hasRoutine = (id: string | null): boolean => findRoutine(plan, id) !== null;
  const { days, rotation } = previous.schedule;
  if (days.length === weekdays.length && listScheduledIds(previous.schedule).every(hasRoutine)) {
    return changeWeekdays({ ...plan, schedule: previous.schedule }, weekdays);
  }

  const keepsRotation = rotation.length > 0 && rotation.every(hasRoutine);
  const keptDays = listKeptDays(previous, weekdays).filter(({ routineId }) =>
    keepsRotation ? hasRoutine(routineId) : findRoutine(plan, routineId)?.origin === 'own',
  );
  const schedule = keepsRotation
    ? { rotation, days: weekdays.map((weekday) => ({ weekday, routineId: null })) }
    : assignWeekdays(plan, listSplitWeekdays(previous, weekdays), exerciseOf).schedule;
  const mergedDays = sortBy(unionBy(keptDays, schedule.days, 'weekday'), 'weekday');
  return { ...plan, schedule: { ...schedule, days: mergedDays } };
}

/** The sum of the squared gaps between sorted `weekdays`, which is lowest for an even spread. */
function measureUnevenness(weekdays: readonly Weekday[]): number {
  const gaps = weekdays.map(
    (weekday, index) =>
      (weekday - (weekdays.at(index - 1) ?? 0) + WEEKDAYS.length) % WEEKDAYS.length,
  );
  return sum(gaps.map((gap) => gap ** 2));
}

/** Adds weekdays to `chosen`, or removes some, until there are `profile.daysPerWeek`. */
export function suggestWeekdays(
  chosen: readonly Weekday[],
  profile: Pick<Profile, 'experience' | 'daysPerWeek'>,
): Weekday[] {
  if (chosen.length === profile.daysPerWeek) return sortBy(chosen);
  const defaults = buildSplit(profile).map(({ weekday }) => weekday);
  const toggles = chosen.length < profile.daysPerWeek ? difference(WEEKDAYS, chosen) : chosen;
  const [best = defaults] = sortBy(
    toggles.map((weekday) => sortBy(xor(chosen, [weekday]))),
    (weekdays) => -intersection(weekdays, defaults).length,
    measureUnevenness,
  );
  return suggestWeekdays(best, profile);
}
