import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import unionBy from 'lodash/unionBy';
import xor from 'lodash/xor';

import { WEEKDAYS, type Weekday } from '../calendar';
import type { ExerciseLookup, Plan, Profile, TrainingDay } from './model';
import { findClashes, type Clash } from './recovery';
import { findRoutine, getWeekdays } from './schedule';
import { splitFor } from './splits';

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

/**
 * Replaces the generated routines of `previous`. Its schedule is kept if all of its routines still
 * exist. Otherwise the new split takes `weekdays`, except those that hold an own routine.
 */
export function replaceGeneratedRoutines(
  previous: Plan,
  generated: Plan,
  weekdays: readonly Weekday[],
  exerciseOf: ExerciseLookup,
): Plan {
  const ownRoutines = previous.routines.filter(({ origin }) => origin === 'own');
  const plan = { ...generated, routines: unionBy(ownRoutines, generated.routines, 'id') };
  const { days, rotation } = previous.schedule;
  const scheduledIds = [...rotation, ...days.flatMap(({ routineId }) => routineId ?? [])];
  if (days.length === weekdays.length && scheduledIds.every((id) => findRoutine(plan, id))) {
    return changeWeekdays({ ...plan, schedule: previous.schedule }, weekdays);
  }

  const ownDays = days.filter(({ routineId }) => findRoutine(plan, routineId)?.origin === 'own');
  const preferOwnDay = (day: TrainingDay): TrainingDay =>
    ownDays.find(({ weekday }) => weekday === day.weekday) ?? day;
  const { schedule } = assignWeekdays(plan, weekdays, exerciseOf);
  return { ...plan, schedule: { ...schedule, days: schedule.days.map(preferOwnDay) } };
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
  const defaults = splitFor(profile).map(({ weekday }) => weekday);
  const toggles = chosen.length < profile.daysPerWeek ? difference(WEEKDAYS, chosen) : chosen;
  const [best = defaults] = sortBy(
    toggles.map((weekday) => sortBy(xor(chosen, [weekday]))),
    (weekdays) => -intersection(weekdays, defaults).length,
    measureUnevenness,
  );
  return suggestWeekdays(best, profile);
}
