import type { PlanItem } from '../plan/model';
import { groupBySuperset, numberSupersets } from '../plan/supersetGroups';

/** Renumbers the supersets, and dissolves any whose members are not adjacent. */
export function normalizeSupersets(items: readonly PlanItem[]): PlanItem[] {
  return numberSupersets(groupBySuperset(items));
}

/** Whether the item at `index` is in a superset with the next item. */
export function isLinkedToNext(items: readonly PlanItem[], index: number): boolean {
  const superset = items[index]?.superset ?? null;
  return superset !== null && items[index + 1]?.superset === superset;
}

/** Joins the item at `index` and the next item into one superset, or splits it between them. */
export function toggleLink(items: readonly PlanItem[], index: number): PlanItem[] {
  const groupsBefore = groupBySuperset(items.slice(0, index + 1));
  const groupsAfter = groupBySuperset(items.slice(index + 1));
  if (isLinkedToNext(items, index)) return numberSupersets([...groupsBefore, ...groupsAfter]);
  const joinedGroup = [...groupsBefore.slice(-1), ...groupsAfter.slice(0, 1)].flat();
  return numberSupersets([...groupsBefore.slice(0, -1), joinedGroup, ...groupsAfter.slice(1)]);
}

export function removeItem(items: readonly PlanItem[], index: number): PlanItem[] {
  return normalizeSupersets(items.filter((_, otherIndex) => otherIndex !== index));
}

/** An item joins a superset that it lands inside, and leaves one that it lands away from. */
export function moveItem(items: readonly PlanItem[], from: number, to: number): PlanItem[] {
  const movedItem = items[from];
  const reordered = items.filter((item) => item !== movedItem);
  if (!movedItem) return reordered;
  const host = isLinkedToNext(reordered, to - 1) ? reordered[to] : movedItem;
  reordered.splice(to, 0, { ...movedItem, superset: host?.superset ?? null });
  return normalizeSupersets(reordered);
}

/** A superset rests after each round, for as long as its last item says. */
export function getRoundRestSeconds(items: readonly PlanItem[], index: number): number {
  return isLinkedToNext(items, index)
    ? getRoundRestSeconds(items, index + 1)
    : (items[index]?.restSeconds ?? 0);
}

/** Sets the rest of the item at `index`, and of the other items in its superset. */
export function changeRest(
  items: readonly PlanItem[],
  index: number,
  restSeconds: number,
): PlanItem[] {
  return groupBySuperset(items).flatMap((group) =>
    group.some((item) => item === items[index])
      ? group.map((item) => ({ ...item, restSeconds }))
      : group,
  );
}
