import uniqBy from 'lodash/uniqBy';

import type { Fault } from '../entry';
import { findRepeats, plainWords } from './repeats';
import type { Use } from './repeats';

// Shorter sentences, such as a curt line of dialogue, recur without having been copied.
const MIN_SHARED_SENTENCE_WORDS = 6;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

function sentencesOf({ text, place }: Use): Use[] {
  const sentences = Array.from(sentenceSegmenter.segment(text), ({ segment }) => segment.trim());
  return uniqBy(sentences, plainWords)
    .filter((sentence) => countWords(sentence) >= MIN_SHARED_SENTENCE_WORDS)
    .map((sentence) => ({ text: sentence, place }));
}

/** A passage may repeat itself, but not another passage. */
export function findSharedSentences(passages: Use[]): Fault[] {
  return findRepeats(passages.flatMap(sentencesOf));
}
