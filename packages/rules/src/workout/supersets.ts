import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import type { LoggedExercise, SessionExercise, SessionSet } from './model';
import { isWorkingSet } from './summary';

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

/** The set to do after this one: in a superset, that of the exercise which is furthest behind. */
export function setAfter(
  exercises: readonly Pick<SessionExercise, 'superset' | 'sets'>[],
  setId: number,
): SessionSet | null {
  const index = exercises.findIndex(({ sets }) => sets.some((set) => set.id === setId));
  const superset = exercises[index]?.superset ?? null;
  const round = exercises.filter(
    (other) =>
      superset !== null && other.superset === superset && other.sets.some((set) => !set.done),
  );
  const behind = minBy(round, ({ sets }) => sets.filter(isWorkingSet).length);
  const onward = exercises.slice(index).flatMap(({ sets }) => sets);
  const candidates = behind?.sets ?? onward.slice(onward.findIndex((set) => set.id === setId));
  return candidates.find((set) => !set.done) ?? null;
}
