import clamp from 'lodash/clamp';

import type { Plan, PlanItem } from './model';
import { groupBySuperset, numberSupersets } from './supersetGroups';

export const VOLUME = { firstSets: 3, mostSets: 5, weeksPerSet: 4 } as const;

export const LAST_VOLUME_STEP = VOLUME.mostSets - VOLUME.firstSets;

/** Trained weeks beyond this many change nothing. */
export const WEEKS_TO_FULL_VOLUME = LAST_VOLUME_STEP * VOLUME.weeksPerSet;

export function isLift({ part }: PlanItem): boolean {
  return part === 'main' || part === 'accessory' || part === 'core';
}

/** Adds a set to each lift for each volume step, and leaves out what is dropped by `step`. */
export function growItems(items: readonly PlanItem[], step: number): PlanItem[] {
  const grownItems = items
    .filter(({ droppedAtStep }) => droppedAtStep === null || step < droppedAtStep)
    .map((item) => ({
      ...item,
      // A one-sided hold starts above the limit, with a set for each side, and stays as it is.
      sets: item.sets + (isLift(item) ? clamp(VOLUME.mostSets - item.sets, 0, step) : 0),
    }));
  return numberSupersets(groupBySuperset(grownItems));
}

/** The plan after that many earlier weeks with a planned session in them. Generated lifts grow. */
export function atVolume(plan: Plan, trainedWeeks: number): Plan {
  const step = Math.floor(trainedWeeks / VOLUME.weeksPerSet);
  const routines = plan.routines.map((routine) =>
    routine.origin === 'generated'
      ? { ...routine, items: growItems(routine.items, step) }
      : routine,
  );
  return { ...plan, routines };
}

/** Weeks of training, this one included, until lifts gain a set. Null at full volume. */
export function weeksToNextSet(trainedWeeks: number): number | null {
  if (trainedWeeks >= WEEKS_TO_FULL_VOLUME) return null;
  return VOLUME.weeksPerSet - (trainedWeeks % VOLUME.weeksPerSet);
}

export function setsPerLift({ routines }: Plan): { least: number; most: number } {
  const counts = routines
    .flatMap(({ items }) => items.filter(isLift))
    .map(({ sets }) => sets)
    .filter((sets) => sets <= VOLUME.mostSets);
  return { least: Math.min(...counts), most: Math.max(...counts) };
}
