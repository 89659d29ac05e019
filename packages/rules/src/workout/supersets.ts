import uniq from 'lodash/uniq';

import type { LoggedExercise } from './model';

/** How far one exercise has come, in working sets. */
export interface RoundProgress {
  ticked: number;
  total: number;
}

const LONGEST_WARM_UP_REST = 60;

export interface TickedInRound {
  warmUp: boolean;
  restSeconds: number;
  /** The exercise's ticked working sets, this one included. */
  round: number;
  /** The other exercises of its superset. */
  partners: readonly RoundProgress[];
}

/** The rest that a tick earns. In a superset there is none until every partner has had its turn. */
export function restAfterSet({ warmUp, restSeconds, round, partners }: TickedInRound): number {
  if (warmUp) return Math.min(restSeconds, LONGEST_WARM_UP_REST);
  const waiting = partners.some(({ ticked, total }) => ticked < Math.min(round, total));
  return waiting ? 0 : restSeconds;
}

/** "A", "B"… for each exercise in a superset, and null for one that has no partner. */
export function supersetLetters(
  exercises: readonly Pick<LoggedExercise, 'superset'>[],
): (string | null)[] {
  const numbers = exercises.map((exercise) => exercise.superset);
  const shared = uniq(numbers).filter(
    (number) => number !== null && numbers.indexOf(number) !== numbers.lastIndexOf(number),
  );
  return numbers.map((number) =>
    shared.includes(number) ? String.fromCharCode(65 + (shared.indexOf(number) % 26)) : null,
  );
}
