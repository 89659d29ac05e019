import type { Exercise, Mission, Muscle } from '@tokkun/contract';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { memoizeWeakly } from '../../memoizeWeakly';
import type { ExerciseLookup } from '../../plan/model';

export interface ExerciseSets {
  exerciseId: string;
  sets: number;
}

const isTrainingExercise = ({ category, pattern }: Exercise): boolean =>
  category !== 'stretch' && pattern !== 'warm-up';

/** Each muscle's fraction of the work. An exercise lists its muscles by falling importance. */
function getMuscleShares(
  work: readonly ExerciseSets[],
  getExercise: ExerciseLookup,
): Map<Muscle, number> {
  const loads = work.flatMap(({ exerciseId, sets }) =>
    getExercise(exerciseId).muscles.map((muscle, index) => ({ muscle, load: sets / (index + 1) })),
  );
  const totalLoad = sumBy(loads, 'load');
  const shares = new Map<Muscle, number>();
  for (const { muscle, load } of loads) {
    shares.set(muscle, (shares.get(muscle) ?? 0) + load / totalLoad);
  }
  return shares;
}

/** Cached for each catalog and mission. */
const getMissionShares = memoizeWeakly((getExercise: ExerciseLookup) =>
  memoizeWeakly(({ steps }: Mission) => getMuscleShares(steps, getExercise)),
);

export const isCoolDown = ({ kind }: Mission): boolean => kind === 'cool-down';

/** The cool-down in `missions` whose muscles overlap most with those that `workout` trains. */
export function selectFinisher(
  missions: readonly Mission[],
  workout: readonly ExerciseSets[],
  getExercise: ExerciseLookup,
): Mission | null {
  const training = workout.filter(({ exerciseId }) => isTrainingExercise(getExercise(exerciseId)));
  const trainedShares = [...getMuscleShares(training, getExercise)];

  // The geometric mean favours covering every trained muscle over dwelling on a few.
  function getOverlap(mission: Mission): number {
    const shares = getMissionShares(getExercise)(mission);
    return sumBy(trainedShares, ([muscle, share]) => Math.sqrt(share * (shares.get(muscle) ?? 0)));
  }
  return maxBy(missions.filter(isCoolDown), getOverlap) ?? null;
}
