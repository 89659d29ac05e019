import { STATS } from '@tokkun/contract';
import type { StatPoints } from '@tokkun/rules';

type Suffix = 'points' | 'bonus';

/** SQL that gathers the five columns such as `strength_points` into one JSON object. */
export function statsAsJson(suffix: Suffix): string {
  return `json_object(${STATS.map((stat) => `'${stat}', ${stat}_${suffix}`).join(', ')})`;
}

/** The same five columns, for `insertRows`. */
export function statColumns<Item>(
  suffix: Suffix,
  statsOf: (item: Item) => StatPoints,
): Record<string, (item: Item) => number> {
  return Object.fromEntries(
    STATS.map((stat) => [`${stat}_${suffix}`, (item: Item) => statsOf(item)[stat]]),
  );
}
