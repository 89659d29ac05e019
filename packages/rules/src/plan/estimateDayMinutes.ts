import type { Exercise } from '@tokkun/contract';
import sumBy from 'lodash/sumBy';

import type { ExerciseLookup, PlanItem, Routine } from './model';
import { groupBySuperset } from './supersetGroups';

const SECONDS_PER_REP = 3;
const SETUP_SECONDS = { sameExercise: 5, inSuperset: 10 };

function estimateWorkSeconds(item: PlanItem, { perSide }: Exercise): number {
  const meanReps = ((item.targetReps ?? 0) + (item.maxReps ?? 0)) / 2;
  const sideCount = perSide ? 2 : 1;
  return item.targetSeconds ?? meanReps * sideCount * SECONDS_PER_REP;
}

/** The rest after the last round covers the transition to the next exercise. */
function estimateGroupSeconds(group: PlanItem[], exerciseOf: ExerciseLookup): number {
  const setupSeconds = SETUP_SECONDS[group.length > 1 ? 'inSuperset' : 'sameExercise'];
  const roundCount = Math.max(...group.map(({ sets }) => sets));
  const activeSeconds = sumBy(
    group,
    (item) => item.sets * (setupSeconds + estimateWorkSeconds(item, exerciseOf(item.exerciseId))),
  );
  return activeSeconds + roundCount * (group.at(-1)?.restSeconds ?? 0);
}

export function estimateSeconds(items: readonly PlanItem[], exerciseOf: ExerciseLookup): number {
  return sumBy(groupBySuperset(items), (group) => estimateGroupSeconds(group, exerciseOf));
}

export function estimateDayMinutes(
  { items }: Pick<Routine, 'items'>,
  exerciseOf: ExerciseLookup,
): number {
  return Math.round(estimateSeconds(items, exerciseOf) / 60);
}
