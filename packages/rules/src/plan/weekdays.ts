import sortBy from 'lodash/sortBy';

import type { Weekday } from '../calendar';
import type { ExerciseLookup, Plan, PlanDay } from './model';
import { findClashes, type Clash } from './recovery';

function onWeekdays(
  plan: Plan,
  weekdayFor: (day: PlanDay, index: number) => Weekday | undefined,
): Plan {
  const days = plan.days.map((day, index) => ({
    ...day,
    weekday: weekdayFor(day, index) ?? day.weekday,
  }));
  return { ...plan, days: sortBy(days, 'weekday') };
}

/** If the new weekday is taken, the two workouts trade places. */
export function moveDay(plan: Plan, from: Weekday, to: Weekday): Plan {
  const moves = { [from]: to, [to]: from };
  return onWeekdays(plan, ({ weekday }) => moves[weekday]);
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

/**
 * Lays a new plan on the weekdays that the trainee is used to. The same workouts keep their days;
 * a different split takes them over only if it can without a clash.
 */
export function keepWeekdays(plan: Plan, previous: Plan, exerciseOf: ExerciseLookup): Plan {
  const count = plan.days.length;
  if (previous.days.length !== count) return plan;
  const byName = new Map(previous.days.map(({ name, weekday }) => [name, weekday]));
  if (plan.days.every(({ name }) => byName.has(name))) {
    return onWeekdays(plan, ({ name }) => byName.get(name));
  }
  const rotations = plan.days.map((_, turn) =>
    onWeekdays(plan, (_day, index) => previous.days[(index + turn) % count]?.weekday),
  );
  return rotations.find((rotation) => findClashes(rotation, exerciseOf).length === 0) ?? plan;
}
