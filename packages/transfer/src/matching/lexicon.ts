import { wordsOf } from '@tokkun/rules';

import { plainText } from '../values/text';

/** Each key replaces the comma-separated phrases of its value. The key '' removes them. */
export type PhraseTable = Record<string, string>;

export interface Lexicon {
  /** Whether `word` is part of any phrase. */
  hasWord(word: string): boolean;
  /** Replaces each phrase, longest first, and keeps the other words. */
  rewriteWords(words: readonly string[]): string[];
}

export type Stemmer = (word: string) => string;

export const splitWords = (text: string): string[] => wordsOf(plainText(text));

/** Removes `suffix`, and leaves at least three letters so that "toe" is not "to". */
export function createStemmer(suffix: RegExp): Stemmer {
  const pattern = new RegExp(`^(.{3,}?)(?:${suffix.source})$`);
  return (word) => word.replace(pattern, '$1');
}

export function createLexicon(table: PhraseTable, getStem: Stemmer): Lexicon {
  const phrases = Object.entries(table).flatMap(([replacement, list]) =>
    list.split(',').map((phrase) => ({ stems: splitWords(phrase).map(getStem), replacement })),
  );
  const replacements = new Map(
    phrases.map(({ stems, replacement }) => [stems.join(' '), splitWords(replacement)]),
  );
  const knownStems = new Set(phrases.flatMap(({ stems }) => stems));
  const maxPhraseLength = Math.max(...phrases.map(({ stems }) => stems.length));

  function findLeadingPhrase(stems: string[]): { length: number; replacement?: string[] } {
    for (let length = stems.length; length > 0; length--) {
      const replacement = replacements.get(stems.slice(0, length).join(' '));
      if (replacement) return { length, replacement };
    }
    return { length: 1 };
  }

  return {
    hasWord: (word) => knownStems.has(getStem(word)),
    rewriteWords(words) {
      const stems = words.map(getStem);
      const rewritten: string[] = [];
      let index = 0;
      while (index < words.length) {
        const phrase = findLeadingPhrase(stems.slice(index, index + maxPhraseLength));
        rewritten.push(...(phrase.replacement ?? words.slice(index, index + 1)));
        index += phrase.length;
      }
      return rewritten;
    },
  };
}
