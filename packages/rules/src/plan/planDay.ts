import type { DayKind } from './doses';
import type { PlanDay } from './model';

export function hasExercise({ items }: PlanDay, id: string): boolean {
  return items.some(({ exerciseId }) => exerciseId === id);
}

export function dayKindOf({ items }: PlanDay): DayKind {
  return items.some(({ part }) => part === 'main') ? 'lifting' : 'light';
}
