import type { Exercise } from '@tokkun/contract';

import type { DayKind } from './doses';
import type { PlanItem, Routine } from './model';

export function hasExercise({ items }: Pick<Routine, 'items'>, id: string): boolean {
  return items.some(({ exerciseId }) => exerciseId === id);
}

export function classifyRoutine({ items }: Pick<Routine, 'items'>): DayKind {
  return items.some(({ part }) => part === 'main') ? 'lifting' : 'light';
}

/** A one-sided hold has a set for each side. */
export function getSetsPerRound({ targetSeconds }: PlanItem, { perSide }: Exercise): number {
  return targetSeconds !== null && perSide ? 2 : 1;
}

/** The sets as the user counts them, where both sides of a one-sided hold are one. */
export function getRoundCount(item: PlanItem, exercise: Exercise): number {
  return Math.ceil(item.sets / getSetsPerRound(item, exercise));
}
