import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { usesCircuits } from '../doses';
import { estimateSeconds } from '../estimateDayMinutes';
import type { ExerciseLookup, PlanDay, PlanItem } from '../model';
import { LAST_VOLUME_STEP, growItems, isLift } from '../volume';
import {
  applyArrangement,
  createCircuit,
  createPairs,
  listPairings,
  type Arrangement,
} from './arrangements';
import { rankLifts } from './rankLifts';
import { selectItems } from './selectItems';

const MIN_LIFT_COUNT = 2;

type FitTest = (items: PlanItem[], step: number) => boolean;

/** Sets `droppedAtStep` on each item that no longer fits once the lifts have grown. */
function scheduleDrops(items: PlanItem[], rankedIds: string[], fits: FitTest): PlanItem[] {
  const rankedLifts = sortBy(items.filter(isLift), ({ exerciseId }) =>
    rankedIds.indexOf(exerciseId),
  );
  const stepsByItem = new Map<PlanItem, number>();
  let remaining = items;
  for (const step of range(1, LAST_VOLUME_STEP + 1)) {
    const selected = selectItems(remaining, intersection(rankedLifts, remaining), (selection) =>
      fits(selection, step),
    );
    for (const item of difference(remaining, selected)) stepsByItem.set(item, step);
    remaining = selected;
  }
  return items.map((item) => ({ ...item, droppedAtStep: stepsByItem.get(item) ?? null }));
}

function fitDay(
  items: PlanItem[],
  rankedLifts: PlanItem[],
  maxMinutes: number,
  exerciseOf: ExerciseLookup,
): PlanItem[] {
  const fits: FitTest = (selection, step) =>
    estimateSeconds(growItems(selection, step), exerciseOf) <= maxMinutes * 60;
  const keepsEveryItem = (arrangement: Arrangement): boolean =>
    fits(applyArrangement(items, arrangement), LAST_VOLUME_STEP);

  // One arrangement serves every step, so that the day keeps its shape as the sets grow.
  const arrangement = usesCircuits(maxMinutes)
    ? createCircuit(rankedLifts)
    : (listPairings(items, rankedLifts, exerciseOf).find(keepsEveryItem) ??
      createPairs(rankedLifts, exerciseOf));
  const selectAtStep = (lifts: PlanItem[], step: number): PlanItem[] =>
    selectItems(items, lifts, (selection) => fits(applyArrangement(selection, arrangement), step));

  // A dropped lift never returns, so two that fit together at the last step are ranked first.
  const finalLifts = intersection(rankedLifts, selectAtStep(rankedLifts, LAST_VOLUME_STEP));
  const lifts = union(finalLifts.slice(0, MIN_LIFT_COUNT), rankedLifts);
  const rankedIds = lifts.map(({ exerciseId }) => exerciseId);
  return scheduleDrops(applyArrangement(selectAtStep(lifts, 0), arrangement), rankedIds, fits);
}

/** Pairs and drops exercises so that each day keeps to `maxMinutes` at every volume step. */
export function fitWeek(
  days: PlanDay[],
  maxMinutes: number,
  exerciseOf: ExerciseLookup,
): PlanDay[] {
  const rankings = rankLifts(
    days.map(({ items }) => items),
    exerciseOf,
  );
  return days.map((day, index) => ({
    ...day,
    items: fitDay(day.items, rankings[index] ?? [], maxMinutes, exerciseOf),
  }));
}
