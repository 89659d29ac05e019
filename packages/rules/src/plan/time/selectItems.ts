import sortBy from 'lodash/sortBy';

import type { DayKind } from '../doses';
import type { PlanItem, PlanPart } from '../model';
import { classifyRoutine } from '../planDay';
import { isLift } from '../volume';

type Role = PlanPart | 'lift';

/** The order in which a day claims its time. Each entry is the next item of that role. */
const PRIORITIES: Record<DayKind, readonly Role[]> = {
  lifting: [
    'warm-up',
    'lift',
    'lift',
    'lift',
    'warm-up',
    'stretch',
    'lift',
    'cardio',
    'lift',
    'warm-up',
    'stretch',
    'lift',
  ],
  light: ['warm-up', 'cardio', 'lift', 'stretch', 'warm-up', 'stretch', 'lift', 'stretch'],
};

function sortByPriority(items: PlanItem[], rankedLifts: readonly PlanItem[]): PlanItem[] {
  const roles = PRIORITIES[classifyRoutine({ items })];
  return sortBy(items, (item) => {
    const role = isLift(item) ? 'lift' : item.part;
    const peers = isLift(item) ? rankedLifts : items.filter(({ part }) => part === role);
    const priorities = roles.flatMap((other, index) => (other === role ? [index] : []));
    return priorities[peers.indexOf(item)] ?? roles.length;
  });
}

/** Takes each item, most important first, if the selection still `fits`. Keeps the day's order. */
export function selectItems(
  items: PlanItem[],
  rankedLifts: readonly PlanItem[],
  fits: (selection: PlanItem[]) => boolean,
): PlanItem[] {
  return sortByPriority(items, rankedLifts).reduce<PlanItem[]>((selection, candidate) => {
    const extended = items.filter((item) => item === candidate || selection.includes(item));
    return fits(extended) ? extended : selection;
  }, []);
}
