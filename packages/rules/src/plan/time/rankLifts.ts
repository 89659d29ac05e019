import type { Pattern } from '@tokkun/contract';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import type { ExerciseLookup, PlanItem } from '../model';
import { classifyRoutine } from '../planDay';
import { isInGroup } from '../traits';
import { isLift } from '../volume';

type MainMovement = 'squat' | 'hinge' | 'push' | 'pull' | 'core';

const MAIN_MOVEMENTS: Partial<Record<Pattern, MainMovement>> = {
  squat: 'squat',
  hinge: 'hinge',
  'horizontal-push': 'push',
  'vertical-push': 'push',
  'horizontal-pull': 'pull',
  'vertical-pull': 'pull',
  'core-brace': 'core',
  'core-flexion': 'core',
  'core-rotation': 'core',
  'core-side': 'core',
};

/**
 * Each day's lifts, most important first. The days pick in turn, and a main movement that the week
 * still lacks goes first, so that two or three lifts a day cover them all.
 */
export function rankLifts(days: readonly PlanItem[][], exerciseOf: ExerciseLookup): PlanItem[][] {
  const getMovement = ({ exerciseId }: PlanItem): MainMovement | undefined =>
    MAIN_MOVEMENTS[exerciseOf(exerciseId).pattern];
  const addsMovement = (lift: PlanItem, picked: PlanItem[]): boolean =>
    getMovement(lift) !== undefined && !picked.map(getMovement).includes(getMovement(lift));

  const rankings = days.map((items) => ({
    kind: classifyRoutine({ items }),
    lifts: items.filter(isLift),
    picked: [] as PlanItem[],
  }));
  while (rankings.some(({ lifts, picked }) => picked.length < lifts.length)) {
    for (const { lifts, picked } of rankings) {
      // A light day may drop its lifts for cardio, so it covers nothing.
      const pickedInWeek = rankings.flatMap((day) => (day.kind === 'lifting' ? day.picked : []));
      const [next] = sortBy(
        difference(lifts, picked),
        (lift) => !addsMovement(lift, pickedInWeek),
        ({ exerciseId }) => !isInGroup('multiJoint', exerciseOf(exerciseId)),
        (lift) => !addsMovement(lift, picked),
      );
      if (next) picked.push(next);
    }
  }
  return rankings.map(({ picked }) => picked);
}
