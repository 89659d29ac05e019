import type { Exercise } from '@tokkun/contract';
import sumBy from 'lodash/sumBy';

import type { ExerciseLookup, PlanItem, Routine } from './model';
import { groupBySuperset } from './supersetGroups';

const SECONDS_PER_REP = 3;
const SETUP_SECONDS = { sameExercise: 5, inSuperset: 10 };

const SECONDS_PER_KM = { bike: 150, machine: 300, run: 390, walk: 720 };

function getSecondsPerKm({ equipment, highImpact }: Exercise): number {
  if (equipment.includes('bike')) return SECONDS_PER_KM.bike;
  if (equipment.includes('rower') || equipment.includes('machine')) return SECONDS_PER_KM.machine;
  return SECONDS_PER_KM[highImpact ? 'run' : 'walk'];
}

/** The time of one set of a timed item, at an easy pace if it goes by distance. Null for reps. */
export function estimateTimedSeconds(item: PlanItem, exercise: Exercise): number | null {
  if (item.targetMeters === null) return item.targetSeconds;
  return Math.round((item.targetMeters / 1000) * getSecondsPerKm(exercise));
}

function estimateWorkSeconds(item: PlanItem, exercise: Exercise): number {
  const meanReps = ((item.targetReps ?? 0) + (item.maxReps ?? 0)) / 2;
  const sideCount = exercise.perSide ? 2 : 1;
  return estimateTimedSeconds(item, exercise) ?? meanReps * sideCount * SECONDS_PER_REP;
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
