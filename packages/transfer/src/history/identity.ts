import { toKg, type SessionStart } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import remove from 'lodash/remove';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Matcher } from '../matching/matchExercises';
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

/** The fingerprint of a stored workout as it stands and, if it was imported, as it was then. */
export type StoredFingerprints = [Fingerprint, ...Fingerprint[]];

/** `workout` with only its sets from index `start` up to `end`, counted across its entries. */
function sliceSets(workout: FileWorkout, start: number, end = Infinity): FileWorkout {
  const keptSets = new Set(workout.entries.flatMap(({ sets }) => sets).slice(start, end));
  const entries = workout.entries.map((entry) => ({
    ...entry,
    sets: entry.sets.filter((set) => keptSets.has(set)),
  }));
  return { ...workout, entries: entries.filter(({ sets }) => sets.length > 0) };
}

/**
 * Removes from `workout` the leading sets that equal a stored workout, longest first, as often as
 * one does. Each match is removed from `candidates`, so it accounts for one workout at most.
 */
function dropStoredSets(
  workout: FileWorkout,
  candidates: StoredFingerprints[],
  match: Matcher,
): FileWorkout {
  const getSetCount = ([, setCount]: Fingerprint): number => setCount;
  const isPrefix = (stored: Fingerprint): boolean =>
    haveSameContent(stored, fingerprintOf(sliceSets(workout, 0, getSetCount(stored)), match));
  const prefix = maxBy(candidates.flat().filter(isPrefix), getSetCount);
  if (!prefix) return workout;
  remove(candidates, (fingerprints) => fingerprints.includes(prefix));
  return dropStoredSets(sliceSets(workout, getSetCount(prefix)), candidates, match);
}

/**
 * The parts of `workouts` that are not stored yet. A workout that was extended after an earlier
 * export, as a FitNotes day is by a second visit to the gym, keeps only its added sets.
 */
export function findNewWorkouts(
  workouts: readonly FileWorkout[],
  stored: readonly StoredFingerprints[],
  match: Matcher,
): FileWorkout[] {
  const storedByStart = groupBy(stored, ([[startMinute]]) => startMinute);
  return workouts
    .map((workout) => dropStoredSets(workout, storedByStart[startMinuteOf(workout)] ?? [], match))
    .filter(({ entries }) => entries.length > 0);
}
