import type { Exercise } from '@tokkun/contract';
import { keysOf, runsOf, stemOf, wordsOf } from '@tokkun/rules';
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import MiniSearch, { type MatchInfo } from 'minisearch';

import { getTraitPhrases } from './searchTerms';

/** Edits allowed for each letter of a word, when nothing matches as typed. */
const TYPO_RATE = 0.2;
const MIN_TYPO_WORD_LENGTH = 4;

/** The matching exercises' ids, each with its rank. 0 is the closest match. */
export type TextSearch = (words: string[]) => Map<string, number>;

const getTerms = (phrase: string): string[] => runsOf(wordsOf(phrase));

/** The keys of the name, of the aliases, and of the short names, in order of rank. */
function getPhraseKeys({ name, aliases }: Exercise): string[][] {
  // "Squat (Barbell)" marks it as one of the exercises that go by plain "squat".
  const shortNames = aliases
    .filter((alias) => alias.includes('('))
    .map((alias) => alias.replace(/\(.*\)/, ''));
  return [[name], aliases, shortNames].map((phrases) => phrases.map(wordsOf).flatMap(keysOf));
}

/** Each word alone and joined to its neighbours, as in "dead lift". */
function getSpellings(words: string[]): string[][] {
  return words.map((word, index) =>
    uniq([word, (words[index - 1] ?? '') + word, word + (words[index + 1] ?? '')]),
  );
}

/** Whole words of the name rank first, then prefixes of them, then aliases, then traits. */
function rankWord(spellings: string[], stems: string[], match: MatchInfo): number {
  let rank = 3;
  for (const [term, fields] of Object.entries(match)) {
    const isWholeWord = stems.includes(term);
    if (!isWholeWord && !spellings.some((spelling) => term.startsWith(spelling))) continue;
    if (fields.includes('name')) rank = Math.min(rank, isWholeWord ? 0 : 1);
    else if (fields.includes('aliases')) rank = Math.min(rank, 2);
  }
  return rank;
}

export function createTextSearch(exercises: readonly Exercise[]): TextSearch {
  const engine = new MiniSearch({
    fields: ['name', 'aliases', 'traits'],
    storeFields: ['phraseKeys'],
    tokenize: (terms) => uniq(terms.split(' ')),
    processTerm: (term) => term,
  });
  const getTraitTerms = memoize(getTerms);
  engine.addAll(
    exercises.map((exercise) => ({
      id: exercise.id,
      name: getTerms(exercise.name).join(' '),
      aliases: exercise.aliases.flatMap(getTerms).join(' '),
      traits: getTraitPhrases(exercise).flatMap(getTraitTerms).join(' '),
      phraseKeys: getPhraseKeys(exercise),
    })),
  );

  function findAsTyped(words: string[]): Map<string, number> {
    const spellingsByWord = getSpellings(words).map((spellings) => ({
      spellings,
      stems: spellings.map(stemOf),
    }));
    const queries = spellingsByWord.map(({ spellings, stems }) => ({
      combineWith: 'OR' as const,
      queries: [
        { queries: spellings, prefix: true },
        ...stems.filter((stem) => !spellings.includes(stem)),
      ],
    }));
    const keys = keysOf(words);
    return new Map(
      engine.search({ combineWith: 'AND', queries }).map((result) => {
        const phraseKeys: string[][] = result.phraseKeys;
        const phraseRank = phraseKeys.findIndex((known) => keys.some((key) => known.includes(key)));
        if (phraseRank >= 0) return [result.id, phraseRank];
        const wordRanks = spellingsByWord.map(({ spellings, stems }) =>
          rankWord(spellings, stems, result.match),
        );
        return [result.id, phraseKeys.length + Math.max(...wordRanks)];
      }),
    );
  }

  /** `word` if the index knows it, or else the near term that most exercises have. */
  function correctTypo(word: string): string {
    if (word.length < MIN_TYPO_WORD_LENGTH || findAsTyped([word]).size > 0) return word;
    const terms = engine
      .search(`${word} ${stemOf(word)}`, { fuzzy: TYPO_RATE })
      .flatMap((result) => result.terms);
    const counts = countBy(terms);
    return maxBy(terms, (term) => counts[term]) ?? word;
  }

  return (words) => {
    const ranks = findAsTyped(words);
    return ranks.size > 0 ? ranks : findAsTyped(words.map(correctTypo));
  };
}
