import type { DayKind } from './doses';
import type { Routine } from './model';

export function hasExercise({ items }: Routine, id: string): boolean {
  return items.some(({ exerciseId }) => exerciseId === id);
}

export function dayKindOf({ items }: Routine): DayKind {
  return items.some(({ part }) => part === 'main') ? 'lifting' : 'light';
}
