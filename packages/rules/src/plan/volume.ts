import type { Plan, PlanItem } from './model';
import { listScheduledRoutines } from './schedule';
import { groupBySuperset, numberSupersets } from './supersetGroups';

export const VOLUME = { firstSets: 3, mostSets: 5, weeksPerSet: 4 } as const;

export const LAST_VOLUME_STEP = VOLUME.mostSets - VOLUME.firstSets;

/** Trained weeks beyond this many change nothing. */
export const WEEKS_TO_FULL_VOLUME = LAST_VOLUME_STEP * VOLUME.weeksPerSet;

export function isLift({ part }: PlanItem): boolean {
  return part === 'main' || part === 'accessory' || part === 'core';
}

/** A one-sided hold starts above the limit, with a set for each side, and stays as it is. */
export function canGrow(item: PlanItem): boolean {
  return isLift(item) && !item.hasFixedSets && item.sets <= VOLUME.mostSets;
}

const getVolumeStep = (trainedWeeks: number): number =>
  Math.floor(trainedWeeks / VOLUME.weeksPerSet);

/** Adds a set to each lift for each volume step, and leaves out what is dropped by `step`. */
export function growItems(items: readonly PlanItem[], step: number): PlanItem[] {
  const grownItems = items
    .filter(({ droppedAtStep }) => droppedAtStep === null || step < droppedAtStep)
    .map((item) => ({
      ...item,
      sets: canGrow(item) ? Math.min(item.sets + step, VOLUME.mostSets) : item.sets,
    }));
  return numberSupersets(groupBySuperset(grownItems));
}

/** The plan after that many earlier weeks with a planned session in them. Generated lifts grow. */
export function atVolume(plan: Plan, trainedWeeks: number): Plan {
  const step = getVolumeStep(trainedWeeks);
  const routines = plan.routines.map((routine) => ({
    ...routine,
    items: growItems(routine.items, step),
  }));
  return { ...plan, routines };
}

/** The set count to store, so that `atVolume` gives `item.sets` after `trainedWeeks`. */
export function getBaseSets(item: PlanItem, trainedWeeks: number): number {
  return canGrow(item) ? Math.max(1, item.sets - getVolumeStep(trainedWeeks)) : item.sets;
}

/** Weeks of training, this one included, until lifts gain a set. Null at full volume. */
export function weeksToNextSet(trainedWeeks: number): number | null {
  if (trainedWeeks >= WEEKS_TO_FULL_VOLUME) return null;
  return VOLUME.weeksPerSet - (trainedWeeks % VOLUME.weeksPerSet);
}

/** The set counts of the scheduled lifts that grow. Null if the user has fixed them all. */
export function setsPerLift(plan: Plan): { least: number; most: number } | null {
  const counts = listScheduledRoutines(plan)
    .flatMap(({ items }) => items.filter(canGrow))
    .map(({ sets }) => sets);
  return counts.length > 0 ? { least: Math.min(...counts), most: Math.max(...counts) } : null;
}
