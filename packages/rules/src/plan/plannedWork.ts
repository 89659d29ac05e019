import sumBy from 'lodash/sumBy';

import type { WorkTotals } from '../game/work';
import type { Routine } from './model';

/** The least that following the day gives. */
export function plannedWork({ items }: Routine): WorkTotals {
  return {
    sets: sumBy(items, 'sets'),
    reps: sumBy(items, (item) => item.sets * (item.targetReps ?? 0)),
    seconds: sumBy(items, (item) => item.sets * (item.targetSeconds ?? 0)),
  };
}
