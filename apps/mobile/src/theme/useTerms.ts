import type { Term } from '@tokkun/contract';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';

import { formatCount } from '../utils/format';

const PLURALS = { workout: 'workouts', quest: 'quests', boss: 'bosses', mission: 'missions' };

export interface Terms {
  /** "hunt" */
  term(key: Term): string;
  /** "Hunt" */
  capitalTerm(key: Term): string;
  /** "3 hunts" */
  countedTerm(count: number, key: keyof typeof PLURALS): string;
}

export function useTerms(): Terms {
  const { t } = useTranslation();
  return {
    term: (key) => t(key),
    capitalTerm: (key) => upperFirst(t(key)),
    countedTerm: (count, key) => formatCount(count, t(key), t(PLURALS[key])),
  };
}
