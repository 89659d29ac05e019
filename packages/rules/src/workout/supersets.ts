import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { LoggedExercise, SessionExercise, SessionSet } from './model';

/** How far one exercise has come, in working sets. */
export interface RoundProgress {
  /** The exercise's sort position in the session. */
  position: number;
  /** Includes skipped sets. */
  ticked: number;
  total: number;
}

const LONGEST_WARM_UP_REST = 60;

export interface TickedInRound {
  warmUp: boolean;
  restSeconds: number;
  /** The ticked set's exercise, with that set counted. */
  progress: RoundProgress;
  /** The other exercises of its superset. */
  partners: readonly RoundProgress[];
}

/**
 * Exercises with equal set counts may be done in any order. Otherwise, as after a swap part-way
 * through, tick counts do not identify the round, so the list order decides.
 */
function hasPendingTurn(partners: readonly RoundProgress[], current: RoundProgress): boolean {
  const hasEqualSetCounts = partners.every((partner) => partner.total === current.total);
  const unfinishedPartners = partners.filter((partner) => partner.ticked < partner.total);
  return unfinishedPartners.some((partner) =>
    hasEqualSetCounts ? partner.ticked < current.ticked : partner.position > current.position,
  );
}

/** The rest that a tick earns. In a superset there is none until every partner has had its turn. */
export function getRestSecondsAfterSet({
  warmUp,
  restSeconds,
  progress,
  partners,
}: TickedInRound): number {
  if (warmUp) return Math.min(restSeconds, LONGEST_WARM_UP_REST);
  return hasPendingTurn(partners, progress) ? 0 : restSeconds;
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

export function getSupersetName(exerciseCount: number): string {
  return exerciseCount > 2 ? 'Circuit' : 'Superset';
}

/** "Superset A" or "Circuit" for each exercise in a group. A circuit has a letter only among several groups. */
export function getSupersetLabels(
  exercises: readonly Pick<LoggedExercise, 'superset'>[],
): (string | null)[] {
  const letters = supersetLetters(exercises);
  const hasOneGroup = uniq(compact(letters)).length === 1;
  return letters.map((letter) => {
    if (!letter) return null;
    const name = getSupersetName(letters.filter((other) => other === letter).length);
    return name === 'Circuit' && hasOneGroup ? name : `${name} ${letter}`;
  });
}

/** `entry` and its superset partners, in list order. */
export function listSuperset<Entry extends Pick<LoggedExercise, 'superset'>>(
  entries: readonly Entry[],
  entry: Entry,
): Entry[] {
  if (entry.superset === null) return [entry];
  return entries.filter(({ superset }) => superset === entry.superset);
}

/** The unticked set that follows `setId`. A superset rotates after each working set. */
export function findNextSet(
  exercises: readonly Pick<SessionExercise, 'superset' | 'sets'>[],
  setId: number,
): SessionSet | null {
  const sets = exercises.flatMap((exercise) => exercise.sets);
  const setIndex = sets.findIndex(({ id }) => id === setId);
  const exerciseIndex = exercises.findIndex((exercise) =>
    exercise.sets.some(({ id }) => id === setId),
  );
  const superset = exercises[exerciseIndex]?.superset ?? null;
  const rotationStart = sets[setIndex]?.warmUp ? exerciseIndex : exerciseIndex + 1;
  const supersetSets = [...exercises.slice(rotationStart), ...exercises.slice(0, rotationStart)]
    .filter((exercise) => superset !== null && exercise.superset === superset)
    .flatMap((exercise) => exercise.sets);
  return [...supersetSets, ...sets.slice(setIndex)].find((set) => !set.done) ?? null;
}
