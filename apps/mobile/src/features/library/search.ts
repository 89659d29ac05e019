import {
  PLAN_ROLES,
  type Category,
  type Equipment,
  type Exercise,
  type Muscle,
} from '@tokkun/contract';
import { wordsOf } from '@tokkun/rules';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import { createTextSearch, type TextSearch } from './textSearch';

export interface ExerciseFilters {
  category: Category | null;
  muscle: Muscle | null;
  equipment: Equipment | 'none' | null;
}

export const NO_FILTERS: ExerciseFilters = { category: null, muscle: null, equipment: null };

export interface SearchIndex<Item> {
  /** What can be found. Without a query, results keep this order. */
  exercises: readonly Item[];
  /** Builds the text index on the first call. */
  getTextSearch(): TextSearch;
}

export function indexExercises<Item extends Exercise>(
  exercises: readonly Item[],
): SearchIndex<Item> {
  return { exercises, getTextSearch: once(() => createTextSearch(exercises)) };
}

export function searchExercises<Item extends Exercise>(
  index: SearchIndex<Item>,
  query: string,
  filters = NO_FILTERS,
): Item[] {
  const allowed = index.exercises.filter((exercise) => passes(exercise, filters));
  const onlyAssists = ({ muscles }: Item): boolean =>
    filters.muscle !== null && muscles[0] !== filters.muscle;
  const words = wordsOf(query);
  if (words.length === 0) return sortBy(allowed, onlyAssists);

  const ranks = index.getTextSearch()(words);
  const matches = allowed.flatMap((exercise) => {
    const rank = ranks.get(exercise.id);
    return rank === undefined
      ? []
      : { exercise, rank, roleRank: PLAN_ROLES.indexOf(exercise.role) };
  });
  matches.sort(
    (one, other) =>
      one.rank - other.rank ||
      Number(onlyAssists(one.exercise)) - Number(onlyAssists(other.exercise)) ||
      one.roleRank - other.roleRank ||
      // The best-known exercises go by the most names.
      other.exercise.aliases.length - one.exercise.aliases.length ||
      one.exercise.name.length - other.exercise.name.length,
  );
  return matches.map(({ exercise }) => exercise);
}

function passes(exercise: Exercise, { category, muscle, equipment }: ExerciseFilters): boolean {
  if (category && exercise.category !== category) return false;
  if (muscle && !exercise.muscles.includes(muscle)) return false;
  if (equipment === 'none') return exercise.equipment.length === 0;
  return !equipment || exercise.equipment.includes(equipment);
}
