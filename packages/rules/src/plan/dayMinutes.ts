import sumBy from 'lodash/sumBy';

import type { PlanDay, PlanItem } from './model';

const SECONDS_PER_REP = 3;
const SECONDS_TO_GET_SET = 5;

function setSeconds({ targetSeconds, targetReps, maxReps, restSeconds }: PlanItem): number {
  const middleReps = ((targetReps ?? 0) + (maxReps ?? 0)) / 2;
  return SECONDS_TO_GET_SET + (targetSeconds ?? middleReps * SECONDS_PER_REP) + restSeconds;
}

/** An estimate. The rest after an exercise's last set stands for the walk to the next one. */
export function dayMinutes({ items }: PlanDay): number {
  return Math.round(sumBy(items, (item) => item.sets * setSeconds(item)) / 60);
}
