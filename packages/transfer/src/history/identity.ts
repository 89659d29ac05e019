import { toKg, type SessionStart } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Matcher } from './matchExercises';
import type { FileWorkout } from './model';

/**
 * What a workout is known by. It leaves out all that can differ between two exports of one
 * workout: names and notes, the order of rows, the time zone, and the seconds of the start.
 */
export type Fingerprint = [
  startMinute: string,
  sets: number,
  reps: number,
  seconds: number,
  summedKg: number,
  /** Of those exercises that the library knew. */
  ...exerciseIds: string[],
];

/** Apps round a weight when they convert it. */
const ROUNDING_KG = 0.03;
/** A file that states no unit is the same file whichever unit the user names. */
const UNIT_MIX_UPS = [1, toKg(1, 'lb'), 1 / toKg(1, 'lb')];

export function startMinuteOf({ day, startTime }: Omit<SessionStart, 'startedAt'>): string {
  return `${day} ${startTime.slice(0, 'HH:mm'.length)}`;
}

export function fingerprintOf(workout: FileWorkout, match: Matcher): Fingerprint {
  const sets = workout.entries.flatMap((entry) => entry.sets);
  const summedKg = sumBy(sets, ({ weightKg }) => weightKg ?? 0);
  return [
    startMinuteOf(workout),
    sets.length,
    sumBy(sets, ({ reps }) => reps ?? 0),
    sumBy(sets, ({ seconds }) => seconds ?? 0),
    round(summedKg, 3),
    ...uniq(workout.entries.flatMap(({ exercise }) => match(exercise)?.id ?? [])),
  ];
}

function haveSameContent(one: Fingerprint, other: Fingerprint): boolean {
  const [, sets, reps, seconds, kg, ...ids] = one;
  const [, otherSets, otherReps, otherSeconds, otherKg, ...otherIds] = other;
  return (
    sets === otherSets &&
    reps === otherReps &&
    seconds === otherSeconds &&
    UNIT_MIX_UPS.some((factor) => Math.abs(kg * factor - otherKg) <= ROUNDING_KG * sets) &&
    (ids.length === 0 || otherIds.length === 0 || ids.some((id) => otherIds.includes(id)))
  );
}

/**
 * The workouts that are not stored yet. A stored workout has a fingerprint as it stands and, if it
 * was imported, another as it came. Each accounts for one workout of the file at most.
 */
export function newWorkouts(
  workouts: readonly FileWorkout[],
  stored: readonly [Fingerprint, ...Fingerprint[]][],
  match: Matcher,
): FileWorkout[] {
  const unclaimed = groupBy(stored, ([[startMinute]]) => startMinute);
  return workouts.filter((workout) => {
    const sameStart = unclaimed[startMinuteOf(workout)];
    if (!sameStart) return true;
    const own = fingerprintOf(workout, match);
    const index = sameStart.findIndex((known) => known.some((one) => haveSameContent(one, own)));
    if (index >= 0) sameStart.splice(index, 1);
    return index < 0;
  });
}
