import clamp from 'lodash/clamp';

import type { Plan, PlanItem } from './model';

export const VOLUME = { firstSets: 3, mostSets: 5, weeksPerSet: 4 } as const;

/** Trained weeks beyond this many change nothing. */
export const WEEKS_TO_FULL_VOLUME = (VOLUME.mostSets - VOLUME.firstSets) * VOLUME.weeksPerSet;

export function isLift({ part }: PlanItem): boolean {
  return part === 'main' || part === 'accessory' || part === 'core';
}

/** The plan after that many earlier weeks with a planned session in them. Generated lifts grow. */
export function atVolume(plan: Plan, trainedWeeks: number): Plan {
  const added = Math.floor(trainedWeeks / VOLUME.weeksPerSet);
  const grown = (item: PlanItem): PlanItem => ({
    ...item,
    // A one-sided hold starts above the limit, with a set for each side, and stays as it is.
    sets: item.sets + clamp(VOLUME.mostSets - item.sets, 0, added),
  });
  return {
    ...plan,
    routines: plan.routines.map((routine) => ({
      ...routine,
      items: routine.items.map((item) =>
        routine.origin === 'generated' && isLift(item) ? grown(item) : item,
      ),
    })),
  };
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
