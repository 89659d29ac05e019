import { splitWords } from './lexicon';
import { loadVocabulary, toTerm } from './vocabulary';

/** The words of a name as English stems, with one wording for synonyms and no filler words. */
export type Terms = ReadonlySet<string>;

const MIN_PART_LENGTH = 3;
const MAX_COMPOUND_LENGTH = 32;

export const hasWord = (terms: Terms, word: string): boolean => terms.has(toTerm(word));

export const hasAnyWord = (terms: Terms, words: readonly string[]): boolean =>
  words.some((word) => hasWord(terms, word));

export const isSubset = (subset: Terms, superset: Terms): boolean =>
  [...subset].every((term) => superset.has(term));

const toTerms = (englishWords: readonly string[]): Terms =>
  new Set(loadVocabulary().english.rewriteWords(englishWords).map(toTerm));

export const parseEnglish = (name: string): Terms => toTerms(splitWords(name));

/** "kurzhantelrudern" gives "kurzhantel" and "rudern". Null unless every part is known. */
function splitCompound(word: string, isKnown: (part: string) => boolean): string[] | null {
  if (isKnown(word)) return [word];
  if (word.length > MAX_COMPOUND_LENGTH) return null;
  for (let length = word.length - MIN_PART_LENGTH; length >= MIN_PART_LENGTH; length--) {
    const head = word.slice(0, length);
    const tail = isKnown(head) ? splitCompound(word.slice(length), isKnown) : null;
    if (tail) return [head, ...tail];
  }
  return null;
}

/**
 * The terms of `name` in each language that leaves the fewest words unknown, English first. A word
 * can differ by language: "rowing" is a cardio machine in English and a row in French.
 */
export function parseName(name: string, catalogTerms: Terms): Terms[] {
  const { english, translations } = loadVocabulary();
  const isEnglish = (word: string): boolean => hasWord(catalogTerms, word) || english.hasWord(word);
  const words = splitWords(name);
  const splitCompounds = (isKnown: (part: string) => boolean): string[] =>
    words.flatMap((word) => splitCompound(word, isKnown) ?? word);

  if (words.every(isEnglish)) return [toTerms(words)];
  const readings = [
    splitCompounds(isEnglish),
    ...translations.map((lexicon) =>
      lexicon.rewriteWords(splitCompounds((part) => lexicon.hasWord(part) || isEnglish(part))),
    ),
  ];
  const unknownCounts = readings.map(
    (reading) => reading.filter((word) => !isEnglish(word)).length,
  );
  const minUnknownCount = Math.min(...unknownCounts);
  return readings.filter((_, index) => unknownCounts[index] === minUnknownCount).map(toTerms);
}
