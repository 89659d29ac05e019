import type { Category, Equipment, Muscle } from '@tokkun/contract';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { getCatalogIndex, type LibraryExercise } from './catalogIndex';
import { matchName } from './matchName';
import { isSubset, parseEnglish, type Terms } from './terms';
import { loadVocabulary } from './vocabulary';

export interface ExerciseTraits {
  /** Null unless the name or a category says cardio or stretch. */
  category: Category | null;
  muscles: Muscle[];
  equipment: Equipment[];
}

const parsePhrases = memoize((phrases: string): Terms[] => phrases.split(',').map(parseEnglish));

/** Whether `terms` have all the words of one of the comma-separated `phrases`. */
const hasPhrase = (terms: Terms, phrases: string): boolean =>
  parsePhrases(phrases).some((phrase) => isSubset(phrase, terms));

function findMovementMuscles(terms: Terms): Muscle[] {
  for (const [phrases, ...muscles] of loadVocabulary().traits.movements) {
    if (hasPhrase(terms, phrases)) return muscles;
  }
  return [];
}

/** A broad category such as "Legs" is narrowed to `namedMuscle` if it covers that. */
function findCategoryMuscle(category: Terms, namedMuscle?: Muscle): Muscle | undefined {
  const regions = Object.entries(loadVocabulary().traits.regions);
  const [, muscles = []] = regions.find(([phrases]) => hasPhrase(category, phrases)) ?? [];
  return muscles.find((muscle) => muscle === namedMuscle) ?? muscles[0];
}

/** What an exercise's name, and the categories that another app gave it, say about it. */
export function inferTraits(
  library: readonly LibraryExercise[],
  name: string,
  categories: readonly string[] = [],
): ExerciseTraits {
  const { traits } = loadVocabulary();
  const index = getCatalogIndex(library);
  const readTerms = (text: string): Terms => new Set(index.listReadings(text)[0]);
  const nameTerms = readTerms(name);
  const categoryTerms = categories.map(readTerms);

  const namedMuscles = matchName(index, name)?.exercise.muscles ?? findMovementMuscles(nameTerms);
  const categoryMuscles = uniq(
    categoryTerms.flatMap((terms) => findCategoryMuscle(terms, namedMuscles[0]) ?? []),
  );
  const [, equipment] = traits.equipment.find(([phrases]) => hasPhrase(nameTerms, phrases)) ?? [];
  const category = (['stretch', 'cardio'] as const).find((candidate) =>
    [nameTerms, ...categoryTerms].some((terms) => hasPhrase(terms, traits[candidate])),
  );
  return {
    category: category ?? null,
    muscles: categoryMuscles.length > 0 ? categoryMuscles : namedMuscles,
    equipment: equipment ? [equipment] : [],
  };
}
