import { isLift, type Routine, type SuggestedSets } from '@tokkun/rules';
import memoize from 'lodash/memoize';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import type { Training } from '../../db/trainingRepo';
import { readProgression } from '../workout/readProgression';

/** What the logger would start a routine's item with today. */
export interface NextTarget {
  /** Empty unless the item is a lift that has been done before. */
  sets: SuggestedSets['sets'];
  restSeconds: number;
}

/** In the order of the routine's items. Calculated on first use, since Plan shows one routine. */
export type NextTargetsGetter = (routine: Routine) => NextTarget[];

export async function readNextTargets(
  sql: Sql,
  account: Account,
  { plan, profile }: Training,
): Promise<NextTargetsGetter> {
  const getIds = (items: Routine['items']): string[] => items.map((item) => item.exerciseId);
  const allItems = plan.routines.flatMap(({ items }) => items);
  const { getHistory, suggest } = await readProgression(
    sql,
    account,
    getIds(allItems.filter(isLift)),
    profile,
  );

  function getTargets({ items }: Routine): NextTarget[] {
    return items.map((item) => {
      const { exerciseId } = item;
      const hasHistory = isLift(item) && getHistory(exerciseId).length > 0;
      return {
        sets: hasHistory ? suggest(exerciseId, item, getIds(items)).sets : [],
        restSeconds: item.restSeconds,
      };
    });
  }
  return memoize(getTargets);
}
