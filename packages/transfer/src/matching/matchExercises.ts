import type { Exercise } from '@tokkun/contract';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';

import type { FileExercise } from '../history/model';
import { nameKeyOf } from '../values/text';
import { getCatalogIndex, type LibraryExercise } from './catalogIndex';
import { matchName } from './matchName';
import type { Usage } from './usage';

export type Matcher = (exercise: FileExercise) => Exercise | null;

/** Exercise ids by the key of a name. */
export interface KnownNames {
  /** The names of custom exercises that were renamed or merged away. */
  formerNames?: ReadonlyMap<string, string>;
  /** The names that the user matched by hand in earlier imports. */
  pastMatches?: ReadonlyMap<string, string>;
}

const indexByName = (exercises: readonly Exercise[]): Map<string, Exercise> =>
  new Map(exercises.map((exercise) => [nameKeyOf(exercise.name), exercise]));

/** Matches the user's own names exactly, and then the catalog's by their meaning. */
export function createMatcher(
  library: readonly LibraryExercise[],
  { formerNames, pastMatches }: KnownNames = {},
  usages?: ReadonlyMap<FileExercise, Usage>,
): Matcher {
  const [customExercises, catalogExercises] = partition(library, 'custom');
  const customByName = indexByName(customExercises);
  const catalogByName = indexByName(catalogExercises);
  const libraryById = new Map(library.map((exercise) => [exercise.id, exercise]));

  return memoize((exercise: FileExercise) => {
    const key = nameKeyOf(exercise.name);
    const ownMatch = customByName.get(key) ?? libraryById.get(formerNames?.get(key) ?? '');
    if (exercise.custom) return ownMatch ?? catalogByName.get(key) ?? null;

    const usage = usages?.get(exercise);
    // With a usage, even the catalog's exact name must fit the weights.
    const exactMatch = usage ? ownMatch : (catalogByName.get(key) ?? ownMatch);
    if (exactMatch) return exactMatch;

    const inferredMatch =
      matchName(getCatalogIndex(library), exercise.name, usage)?.exercise ?? null;
    const pastMatch = libraryById.get(pastMatches?.get(key) ?? '');
    // Left unmatched, the name is previewed with the user's own choice.
    return pastMatch && pastMatch !== inferredMatch ? null : inferredMatch;
  });
}
