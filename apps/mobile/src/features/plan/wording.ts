import type { Exercise } from '@tokkun/contract';
import {
  formatSeconds,
  formatTarget,
  type Clash,
  type PlanItem,
  type Profile,
} from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';

import { weekdayName } from '../../utils/format';
import { GOAL_LABELS, labelOf } from '../../utils/labels';

const MUSCLES_NAMED = 3;

export function describeProfile({ goal, experience, daysPerWeek }: Profile): string {
  return `${GOAL_LABELS[goal]} · ${labelOf(experience)} · ${daysPerWeek} days`;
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
