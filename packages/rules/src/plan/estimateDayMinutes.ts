import type { Exercise } from '@tokkun/contract';
import sumBy from 'lodash/sumBy';

import type { ExerciseLookup, Routine, PlanItem } from './model';

const SECONDS_PER_REP = 3;
const SETUP_SECONDS = 5;

function estimateSetSeconds(item: PlanItem, { perSide }: Exercise): number {
  const meanReps = ((item.targetReps ?? 0) + (item.maxReps ?? 0)) / 2;
  const sideCount = perSide ? 2 : 1;
  const workSeconds = item.targetSeconds ?? meanReps * sideCount * SECONDS_PER_REP;
  return SETUP_SECONDS + workSeconds + item.restSeconds;
}

/** An estimate. The rest after an exercise's last set covers the transition to the next one. */
export function estimateDayMinutes({ items }: Routine, exerciseOf: ExerciseLookup): number {
  const seconds = sumBy(
    items,
    (item) => item.sets * estimateSetSeconds(item, exerciseOf(item.exerciseId)),
  );
  return Math.round(seconds / 60);
}
