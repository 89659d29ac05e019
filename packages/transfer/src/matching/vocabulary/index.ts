import type { Equipment, Muscle } from '@tokkun/contract';
import once from 'lodash/once';

import { createLexicon, createStemmer, type Lexicon } from '../lexicon';

interface TraitTables {
  /** The first entry with a phrase whose words are all in a name gives its muscles. */
  movements: [phrases: string, ...muscles: Muscle[]][];
  /** The muscles that a category can stand for, the likeliest first. */
  regions: Record<string, Muscle[]>;
  equipment: [phrases: string, equipment: Equipment][];
  cardio: string;
  stretch: string;
}

interface Vocabulary {
  /** From English synonyms to one wording. */
  english: Lexicon;
  /** From each other language to English. */
  translations: Lexicon[];
  traits: TraitTables;
}

/** The form in which English words are compared. */
export const toTerm = createStemmer(/es|e|(?<!s)s/);

/* eslint-disable @typescript-eslint/no-require-imports */
/** Inline requires: Metro evaluates the JSON at the first call, which start-up never makes. */
export const loadVocabulary = once((): Vocabulary => ({
  english: createLexicon(require('./english.json'), toTerm),
  translations: [
    createLexicon(require('./portuguese.json'), createStemmer(/[aeo]s?|s/)),
    createLexicon(require('./spanish.json'), createStemmer(/[aeo]s?|s/)),
    // The English "press" must differ from both "presa" and "pressa".
    createLexicon(require('./italian.json'), createStemmer(/(?<!ss)[aeio]/)),
    createLexicon(require('./french.json'), createStemmer(/ee?s?|s|x/)),
    createLexicon(require('./german.json'), createStemmer(/e[mnrs]?|s/)),
    createLexicon(require('./turkish.json'), toTerm),
  ],
  traits: require('./traits.json'),
}));
