import type { Exercise } from '@tokkun/contract';

import { listImpliedWords } from './impliedWords';
import { parseEnglish, parseName, type Terms } from './terms';

export type LibraryExercise = Exercise & { custom?: boolean };

export interface IndexedExercise {
  exercise: Exercise;
  nameTerms: Terms;
  /** The terms of its name and of each alias. */
  spellings: Terms[];
  /** The terms of all its spellings, and those that it implies. */
  allowedTerms: Terms;
}

export interface CatalogIndex {
  entries: IndexedExercise[];
  /** The entries whose `allowedTerms` include the key. */
  entriesByTerm: ReadonlyMap<string, IndexedExercise[]>;
  /** The terms of `name` in each language that it could be in. */
  listReadings(name: string): Terms[];
}

function indexExercise(exercise: Exercise): IndexedExercise {
  const nameTerms = parseEnglish(exercise.name);
  const spellings = [nameTerms, ...exercise.aliases.map(parseEnglish)];
  const spelledTerms = new Set(spellings.flatMap((terms) => [...terms]));
  const impliedTerms = listImpliedWords(exercise, spelledTerms).flatMap((word) => [
    ...parseEnglish(word),
  ]);
  const allowedTerms = new Set([...spelledTerms, ...impliedTerms]);
  return { exercise, nameTerms, spellings, allowedTerms };
}

function buildIndex(library: readonly LibraryExercise[]): CatalogIndex {
  const entries = library.filter(({ custom }) => !custom).map(indexExercise);
  const entriesByTerm = new Map<string, IndexedExercise[]>();
  for (const entry of entries) {
    for (const term of entry.allowedTerms) {
      entriesByTerm.set(term, [...(entriesByTerm.get(term) ?? []), entry]);
    }
  }
  const catalogTerms = new Set(entriesByTerm.keys());
  return { entries, entriesByTerm, listReadings: (name) => parseName(name, catalogTerms) };
}

const indexCache = new WeakMap<readonly LibraryExercise[], CatalogIndex>();

/** Indexes the catalog exercises of `library` on first use. */
export function getCatalogIndex(library: readonly LibraryExercise[]): CatalogIndex {
  const index = indexCache.get(library) ?? buildIndex(library);
  indexCache.set(library, index);
  return index;
}
