import type { Term } from '@tokkun/contract';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';

import { findPlainWord, formatTerm } from '../utils/terms';

/** For headings and buttons. Sentences and counts use the plain word alone. */
export interface Terms {
  /** "hunt (workout)" */
  term(key: Term): string;
  /** "Hunt (workout)" */
  capitalTerm(key: Term): string;
  /** "Hunt" and "Workout", for a layout that gives each its own line. */
  splitTerm(key: Term): { label: string; caption: string | undefined };
}

export function useTerms(): Terms {
  const { t } = useTranslation();
  return {
    term: (key) => formatTerm(key, t(key)),
    capitalTerm: (key) => upperFirst(formatTerm(key, t(key))),
    splitTerm(key) {
      const plainWord = findPlainWord(key, t(key));
      return { label: upperFirst(t(key)), caption: plainWord && upperFirst(plainWord) };
    },
  };
}
