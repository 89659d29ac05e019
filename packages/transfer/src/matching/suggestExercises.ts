import type { Exercise, LoggingKind, Muscle } from '@tokkun/contract';
import { logsTime } from '@tokkun/rules';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { getCatalogIndex } from './catalogIndex';
import type { CatalogIndex, IndexedExercise, LibraryExercise } from './catalogIndex';
import { COMMON_IMPLEMENTS, findImplement, fitsUsage } from './evidence';
import { hasAnyWord, type Terms } from './terms';
import type { Usage } from './usage';

export type SuggestionQuery = Pick<Exercise, 'name' | 'muscles' | 'logging'>;

const SUGGESTION_COUNT = 3;
const SCORE_WEIGHTS = { wording: 3, muscle: 2, logging: 1.5, implement: 1.25, staple: 0.25 };
/** An exercise for other muscles needs this much of its wording in common. */
const MIN_WORDING_SIMILARITY = 0.5;

/** The share of `terms` that is in `otherTerms`. A term that few exercises have counts for more. */
function measureCoverage(index: CatalogIndex, terms: Terms, otherTerms: Terms): number {
  const getRarity = (term: string): number =>
    Math.log(1 + index.entries.length / (index.entriesByTerm.get(term)?.length ?? 1));
  const sharedTerms = [...terms].filter((term) => otherTerms.has(term));
  return sharedTerms.length === 0
    ? 0
    : sumBy(sharedTerms, getRarity) / sumBy([...terms], getRarity);
}

function compareWording(index: CatalogIndex, entry: IndexedExercise, terms: Terms): number {
  const coverages = entry.spellings.map((spelling) => measureCoverage(index, spelling, terms));
  return (measureCoverage(index, terms, entry.allowedTerms) + Math.max(...coverages)) / 2;
}

/** 1 if `muscle` is the primary muscle of `exercise`, and less the later it is listed. */
function compareMuscle({ muscles }: Exercise, muscle?: Muscle): number {
  return muscle && muscles.includes(muscle) ? 1 / (muscles.indexOf(muscle) + 1) : 0;
}

function compareLogging(first: LoggingKind, second: LoggingKind): number {
  if (first === second) return 1;
  return logsTime(first) === logsTime(second) ? 0.5 : 0;
}

/** A name with no `implement` is unlikely to mean a band or a kettlebell. */
function compareImplement({ allowedTerms }: IndexedExercise, implement?: string): number {
  return Number(hasAnyWord(allowedTerms, implement ? [implement] : COMMON_IMPLEMENTS));
}

/** Up to three catalog exercises that `query` may be, the likeliest first. */
export function suggestExercises(
  library: readonly LibraryExercise[],
  query: SuggestionQuery,
  usage?: Usage,
): Exercise[] {
  const index = getCatalogIndex(library);
  const terms = new Set(index.listReadings(query.name)[0]);
  const implement = findImplement(terms);

  const candidates = index.entries.flatMap((entry) => {
    const { exercise } = entry;
    const wording = compareWording(index, entry, terms);
    const muscle = compareMuscle(exercise, query.muscles[0]);
    const isRelated = muscle > 0 || wording >= MIN_WORDING_SIMILARITY;
    if (!isRelated || !fitsUsage(entry, terms, usage)) return [];
    const score =
      SCORE_WEIGHTS.wording * wording +
      SCORE_WEIGHTS.muscle * muscle +
      SCORE_WEIGHTS.logging * compareLogging(exercise.logging, query.logging) +
      SCORE_WEIGHTS.implement * compareImplement(entry, implement) +
      SCORE_WEIGHTS.staple * Number(exercise.role === 'staple');
    return { exercise, score };
  });
  return orderBy(candidates, 'score', 'desc')
    .slice(0, SUGGESTION_COUNT)
    .map(({ exercise }) => exercise);
}
