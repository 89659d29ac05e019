import type { Exercise } from '@tokkun/contract';
import {
  estimateDayMinutes,
  estimateRoutineXp,
  formatGoal,
  formatTarget,
  getRoundCount,
  type Clash,
  type ExerciseLookup,
  type PlanItem,
  type Profile,
  type Routine,
  type Unit,
} from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';

import { formatCount, weekdayName } from '../../utils/format';
import { GOAL_LABELS, labelOf } from '../../utils/labels';

const MUSCLES_NAMED = 3;

export function describeProfile({ goal, experience, daysPerWeek }: Profile): string {
  return `${GOAL_LABELS[goal]} · ${labelOf(experience)} · ${daysPerWeek} days`;
}

/** "6 exercises · 45 min" */
export function describeLength(items: PlanItem[], exerciseOf: ExerciseLookup): string {
  const minutes = Math.max(1, estimateDayMinutes({ items }, exerciseOf));
  return `${formatCount(items.length, 'exercise')} · ${minutes} min`;
}

/** "12 exercises · 41 min · about 130 XP" */
export function describeRoutineSize(routine: Routine, exerciseOf: ExerciseLookup): string {
  const xp = estimateRoutineXp(routine, exerciseOf);
  return `${describeLength(routine.items, exerciseOf)} · about ${xp} XP`;
}

/** "3 × 8–12", "3 × 8–12 each side", "30 s each side", "12 min", "5 km" */
export function describeDose(item: PlanItem, exercise: Exercise, unit: Unit): string {
  const sets = getRoundCount(item, exercise);
  const isSingleEffort = sets === 1 && item.targetReps === null;
  const dose = isSingleEffort ? formatGoal(item, unit) : formatTarget({ ...item, sets }, unit);
  return exercise.perSide ? `${dose} each side` : dose;
}

/** "Quads, glutes, chest and more: trained hard on both Monday and Tuesday." */
export function describeClash({ weekdays, muscles, dependsOnRotation }: Clash): string {
  const named = muscles.slice(0, MUSCLES_NAMED).map(labelOf).join(', ').toLowerCase();
  const more = muscles.length > MUSCLES_NAMED ? ' and more' : '';
  const verb = dependsOnRotation ? 'can be trained' : 'trained';
  return `${upperFirst(named)}${more}: ${verb} hard on both ${weekdays.map(weekdayName).join(' and ')}.`;
}
