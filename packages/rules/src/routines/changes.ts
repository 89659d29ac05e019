import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import pull from 'lodash/pull';
import sortBy from 'lodash/sortBy';

import type { PlanItem } from '../plan/model';
import { groupBySuperset } from '../plan/supersetGroups';
import { isSameRange } from '../workout/progression/comparison';

export type RoutineChange =
  | { kind: 'added' | 'removed'; exerciseId: string }
  | { kind: 'swapped'; exerciseId: string; replacementId: string }
  | { kind: 'sets'; exerciseId: string; from: number; to: number }
  | { kind: 'order' | 'supersets' };

export interface RoutineUpdate {
  /** Empty if the workout followed the routine. */
  changes: RoutineChange[];
  /** The routine's items with every change applied. */
  items: PlanItem[];
}

interface ItemMatch {
  performed: PlanItem;
  /** Undefined for an added exercise. */
  planned: PlanItem | undefined;
}

/** A new exercise counts as a swap if it has the part and the range of a missing one. */
function matchItems(
  plannedItems: readonly PlanItem[],
  performedItems: readonly PlanItem[],
): { matches: ItemMatch[]; removedItems: PlanItem[] } {
  const removedItems = differenceBy(plannedItems, performedItems, 'exerciseId');
  const matches = performedItems.map((performed) => {
    const planned =
      plannedItems.find(({ exerciseId }) => exerciseId === performed.exerciseId) ??
      removedItems.find((item) => item.part === performed.part && isSameRange(item, performed));
    pull(removedItems, planned);
    return { performed, planned };
  });
  return { matches, removedItems };
}

function listItemChanges({ performed, planned }: ItemMatch): RoutineChange[] {
  const { exerciseId, sets } = performed;
  if (!planned) return [{ kind: 'added', exerciseId }];
  const changes: RoutineChange[] = [];
  if (planned.exerciseId !== exerciseId) {
    changes.push({ kind: 'swapped', exerciseId: planned.exerciseId, replacementId: exerciseId });
  }
  if (planned.sets !== sets)
    changes.push({ kind: 'sets', exerciseId, from: planned.sets, to: sets });
  return changes;
}

const listIds = (items: readonly PlanItem[]): string[] => items.map((item) => item.exerciseId);

function listSupersets(items: readonly PlanItem[]): string[][] {
  const supersets = groupBySuperset(items).filter((group) => group.length > 1);
  return sortBy(
    supersets.map((group) => sortBy(listIds(group))),
    0,
  );
}

/** Compares only the items that both the routine and the workout have. */
function listLayoutChanges(
  keptItems: readonly PlanItem[],
  matches: readonly ItemMatch[],
): RoutineChange[] {
  const performedItems = matches.flatMap(({ performed, planned }) =>
    planned ? { ...planned, superset: performed.superset } : [],
  );
  const changes: RoutineChange[] = [];
  if (!isEqual(listIds(keptItems), listIds(performedItems))) changes.push({ kind: 'order' });
  if (!isEqual(listSupersets(keptItems), listSupersets(performedItems))) {
    changes.push({ kind: 'supersets' });
  }
  return changes;
}

function mergeItem({ performed, planned }: ItemMatch): PlanItem {
  if (!planned) return performed;
  const { exerciseId, sets, superset } = performed;
  return {
    ...planned,
    exerciseId,
    sets,
    superset,
    note: exerciseId === planned.exerciseId ? planned.note : null,
    hasFixedSets: planned.hasFixedSets || sets !== planned.sets,
  };
}

/** How a workout differed from its routine. Weights and reps are progression, not changes. */
export function compareWithRoutine(
  plannedItems: readonly PlanItem[],
  performedItems: readonly PlanItem[],
): RoutineUpdate {
  const { matches, removedItems } = matchItems(plannedItems, performedItems);
  const keptItems = plannedItems.filter((item) => !removedItems.includes(item));
  return {
    changes: [
      ...matches.flatMap(listItemChanges),
      ...removedItems.map(({ exerciseId }): RoutineChange => ({ kind: 'removed', exerciseId })),
      ...listLayoutChanges(keptItems, matches),
    ],
    items: matches.map(mergeItem),
  };
}
