import sortBy from 'lodash/sortBy';
import without from 'lodash/without';

import type { LoggedExercise } from './model';

type Groupable = Pick<LoggedExercise, 'superset'>;

const isSameGroup = (first: Groupable, second: Groupable): boolean =>
  first === second || (first.superset !== null && first.superset === second.superset);

/** Makes each superset contiguous, at the position of its first exercise. */
export function gatherSupersets<Entry extends Groupable>(exercises: readonly Entry[]): Entry[] {
  return sortBy(exercises, (entry) => exercises.findIndex((other) => isSameGroup(entry, other)));
}

/**
 * Moves `moved` past the exercise at `toIndex`. Within its superset it moves alone. Otherwise its
 * whole superset moves, and lands outside any other.
 */
export function reorderExercises<Entry extends Groupable>(
  exercises: readonly Entry[],
  moved: Entry,
  toIndex: number,
): Entry[] {
  const target = exercises[toIndex] ?? moved;
  const getBlock = (entry: Entry): Entry[] =>
    isSameGroup(moved, target) ? [entry] : exercises.filter((other) => isSameGroup(entry, other));
  if (target === moved) return [...exercises];

  const order = without(exercises, ...getBlock(moved));
  const targetIndexes = getBlock(target).map((entry) => order.indexOf(entry));
  const isMovingDown = toIndex > exercises.indexOf(moved);
  const index = isMovingDown ? Math.max(...targetIndexes) + 1 : Math.min(...targetIndexes);
  order.splice(index, 0, ...getBlock(moved));
  return order;
}
