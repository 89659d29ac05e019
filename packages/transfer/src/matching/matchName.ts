import max from 'lodash/max';
import uniq from 'lodash/uniq';

import type { CatalogIndex, IndexedExercise } from './catalogIndex';
import { COMMON_IMPLEMENTS, fitsUsage } from './evidence';
import { isSubset, type Terms } from './terms';
import type { Usage } from './usage';
import { toTerm } from './vocabulary';

/** The size of the longest spelling of `entry` that `terms` contain, or 0. */
function countSpelledTerms({ spellings }: IndexedExercise, terms: Terms): number {
  return (
    max(spellings.filter((spelling) => isSubset(spelling, terms)).map(({ size }) => size)) ?? 0
  );
}

/** The exercises that allow all of `terms`, and have the longest spelling within them. */
function findCandidates(index: CatalogIndex, terms: Terms): IndexedExercise[] {
  const [firstTerm = ''] = terms;
  const entries = (index.entriesByTerm.get(firstTerm) ?? []).filter(({ allowedTerms }) =>
    isSubset(terms, allowedTerms),
  );
  const termCounts = entries.map((entry) => countSpelledTerms(entry, terms));
  const maxTermCount = Math.max(1, ...termCounts);
  return entries.filter((_, entryIndex) => termCounts[entryIndex] === maxTermCount);
}

function findPlausible(index: CatalogIndex, terms: Terms, usage?: Usage): IndexedExercise[] {
  const isPlausible = (entry: IndexedExercise): boolean => fitsUsage(entry, terms, usage);
  const candidates = findCandidates(index, terms);
  if (candidates.length === 0 || candidates.some(isPlausible))
    return candidates.filter(isPlausible);
  // The weights rule out the usual meaning, as 60 kg does for "Glute Bridge".
  return COMMON_IMPLEMENTS.flatMap((implement) =>
    findCandidates(index, new Set([...terms, toTerm(implement)])),
  ).filter(isPlausible);
}

/** The one catalog exercise that `name` can mean. Null if there is none, or more than one. */
export function matchName(
  index: CatalogIndex,
  name: string,
  usage?: Usage,
): IndexedExercise | null {
  const [match = null, ...otherMatches] = uniq(
    index.listReadings(name).flatMap((terms) => findPlausible(index, terms, usage)),
  );
  return otherMatches.length === 0 ? match : null;
}
