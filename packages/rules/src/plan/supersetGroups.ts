import type { PlanItem } from './model';

/** Splits `items`, in order, into supersets and single items. */
export function groupBySuperset<Item extends Pick<PlanItem, 'superset'>>(
  items: readonly Item[],
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (item.superset !== null && lastGroup?.[0]?.superset === item.superset) lastGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** Flattens `groups`, and numbers from 1 those that have more than one item. */
export function numberSupersets(groups: readonly PlanItem[][]): PlanItem[] {
  const supersets = groups.filter((group) => group.length > 1);
  return groups.flatMap((group) => {
    const superset = supersets.includes(group) ? supersets.indexOf(group) + 1 : null;
    return group.map((item) => ({ ...item, superset }));
  });
}
