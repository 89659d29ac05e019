import type { Exercise } from '@tokkun/contract';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';

import { ROUND_REST_SECONDS } from '../doses';
import type { ExerciseLookup, PlanItem } from '../model';
import { hardMuscles } from '../recovery';
import { groupBySuperset, numberSupersets } from '../supersetGroups';
import { isBigBarbellLift, isInGroup } from '../traits';

/** Which lifts share rounds. The groups hold items of the day itself, not copies. */
export interface Arrangement {
  groups: PlanItem[][];
  maxRestSeconds: number;
}

const needsFreshTrunk = (exercise: Exercise): boolean =>
  isBigBarbellLift(exercise) && exercise.muscles.includes('lower-back');

/** Partners must not tire the same muscle, nor need the one barbell. */
function canPair(first: Exercise, second: Exercise): boolean {
  const pair = [first, second];
  return (
    !(pair.some(needsFreshTrunk) && pair.some((exercise) => isInGroup('core', exercise))) &&
    intersection(hardMuscles(first), hardMuscles(second)).length === 0 &&
    !intersection(first.equipment, second.equipment).includes('barbell')
  );
}

/** Neighbours in rank are paired, so that dropping the last lifts leaves whole pairs. */
export function createPairs(
  rankedLifts: readonly PlanItem[],
  exerciseOf: ExerciseLookup,
): Arrangement {
  const groups: PlanItem[][] = [];
  for (const lift of rankedLifts) {
    const exercise = exerciseOf(lift.exerciseId);
    const openGroup = groups.find(
      ([first, second]) => first && !second && canPair(exerciseOf(first.exerciseId), exercise),
    );
    if (openGroup) openGroup.push(lift);
    else groups.push([lift]);
  }
  return { groups, maxRestSeconds: ROUND_REST_SECONDS.maxForPair };
}

export function createCircuit(lifts: PlanItem[]): Arrangement {
  return { groups: [lifts], maxRestSeconds: ROUND_REST_SECONDS.circuit };
}

function getCurrentArrangement(items: readonly PlanItem[]): Arrangement {
  return { groups: groupBySuperset(items), maxRestSeconds: Infinity };
}

/** From the slowest to the fastest: no change, the smaller lifts in pairs, and all in pairs. */
export function listPairings(
  items: readonly PlanItem[],
  rankedLifts: readonly PlanItem[],
  exerciseOf: ExerciseLookup,
): Arrangement[] {
  const smallerLifts = rankedLifts.filter(({ part }) => part !== 'main');
  return [
    getCurrentArrangement(items),
    createPairs(smallerLifts, exerciseOf),
    createPairs(rankedLifts, exerciseOf),
  ];
}

/** Moves each group to the position of its first item, and gives its items one rest. */
export function applyArrangement(
  items: readonly PlanItem[],
  { groups, maxRestSeconds }: Arrangement,
): PlanItem[] {
  const orderedGroups = uniq(
    items.map((item) => groups.find((group) => group.includes(item)) ?? [item]),
  );
  return numberSupersets(
    orderedGroups.map((group) => {
      const members = intersection(items, group);
      if (members.length === 1) return members;
      const longestRest = Math.max(...members.map(({ restSeconds }) => restSeconds));
      return members.map((item) => ({
        ...item,
        restSeconds: Math.min(longestRest, maxRestSeconds),
      }));
    }),
  );
}
