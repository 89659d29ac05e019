import { getWeekdays, listScheduledRoutines } from '@tokkun/rules';
import type {
  ExerciseLookup,
  Plan,
  PlanItem,
  RoutineChange,
  Schedule,
  Weekday,
} from '@tokkun/rules';
import compact from 'lodash/compact';

import { formatCount, shortWeekdayName } from '../../utils/format';

export const formatWeekdays = (weekdays: readonly Weekday[]): string =>
  weekdays.map(shortWeekdayName).join(', ');

/** "Mon, Thu", "2 of 3 in rotation", or null if the routine is unscheduled. */
export function describePlacement({ days, rotation }: Schedule, routineId: string): string | null {
  const weekdays = days.filter((day) => day.routineId === routineId).map((day) => day.weekday);
  const position = rotation.indexOf(routineId) + 1;
  const parts = [
    formatWeekdays(weekdays),
    position > 0 && `${position} of ${rotation.length} in rotation`,
  ];
  return compact(parts).join(' · ') || null;
}

/** "Mon, Wed, Fri · in rotation" */
export function describeSchedule(schedule: Schedule): string {
  const weekdays = formatWeekdays(getWeekdays(schedule));
  return schedule.rotation.length > 0 ? `${weekdays} · in rotation` : weekdays;
}

export function formatExerciseNames(items: PlanItem[], exerciseOf: ExerciseLookup): string {
  const trainingItems = items.filter(({ part }) => part !== 'warm-up');
  return trainingItems.map(({ exerciseId }) => exerciseOf(exerciseId).name).join(', ');
}

export function describeChange(change: RoutineChange, exerciseOf: ExerciseLookup): string {
  const getName = (id: string): string => exerciseOf(id).name;
  switch (change.kind) {
    case 'added':
      return `Add ${getName(change.exerciseId)}`;
    case 'removed':
      return `Remove ${getName(change.exerciseId)}`;
    case 'swapped':
      return `Swap ${getName(change.exerciseId)} for ${getName(change.replacementId)}`;
    case 'sets':
      return `${getName(change.exerciseId)}: ${formatCount(change.to, 'set')} instead of ${change.from}`;
    case 'order':
      return 'Use this order of exercises';
    case 'supersets':
      return 'Use this workout’s supersets';
  }
}

/** What Regenerate or new settings do to a plan with own routines. Null for any other plan. */
export function describeRebuild(plan: Plan): string | null {
  if (plan.routines.every(({ origin }) => origin === 'generated')) return null;
  return listScheduledRoutines(plan).every(({ origin }) => origin === 'own')
    ? 'Your week has only your own routines, and they stay as they are. Fresh ones wait under Routines until you schedule them.'
    : 'The days made for you get fresh exercises, and their swaps are replaced. Your own routines stay as they are.';
}
