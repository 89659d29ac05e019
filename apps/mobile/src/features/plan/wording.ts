import type { Exercise } from '@tokkun/contract';
import {
  estimateDayMinutes,
  formatSeconds,
  formatTarget,
  plannedWork,
  sessionXp,
  type Clash,
  type ExerciseLookup,
  type PlanItem,
  type Profile,
  type Routine,
} from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';

import { formatCount, weekdayName } from '../../utils/format';
import { GOAL_LABELS, labelOf } from '../../utils/labels';

const MUSCLES_NAMED = 3;

export function describeProfile({ goal, experience, daysPerWeek }: Profile): string {
  return `${GOAL_LABELS[goal]} · ${labelOf(experience)} · ${daysPerWeek} days`;
}

/** "12 exercises · 41 min · about 130 XP" */
export function describeRoutineSize(routine: Routine, exerciseOf: ExerciseLookup): string {
  const minutes = estimateDayMinutes(routine, exerciseOf);
  const xp = sessionXp(plannedWork(routine)).total;
  return `${formatCount(routine.items.length, 'exercise')} · ${minutes} min · about ${xp} XP`;
}

/** "3 × 8–12", "3 × 8–12 each side", "30 s each side", "12 min" */
export function describeDose(item: PlanItem, { perSide }: Exercise): string {
  const { targetSeconds } = item;
  const sets = perSide && targetSeconds ? Math.ceil(item.sets / 2) : item.sets;
  const dose =
    sets === 1 && targetSeconds ? formatSeconds(targetSeconds) : formatTarget({ ...item, sets });
  return perSide ? `${dose} each side` : dose;
}

/** "Quads, glutes, chest and more: trained hard on both Monday and Tuesday." */
export function describeClash({ weekdays, muscles }: Clash): string {
  const named = muscles.slice(0, MUSCLES_NAMED).map(labelOf).join(', ').toLowerCase();
  const more = muscles.length > MUSCLES_NAMED ? ' and more' : '';
  return `${upperFirst(named)}${more}: trained hard on both ${weekdays.map(weekdayName).join(' and ')}.`;
}
