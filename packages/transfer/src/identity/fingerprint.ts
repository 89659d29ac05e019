import { toKg, toMeters, type LoggedSet, type SessionStart } from '@tokkun/rules';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Matcher } from '../matching/matchExercises';
import type { FileWorkout } from '../history/model';
import { checksumOf } from '../values/checksum';

/**
 * What a workout is known by. It leaves out all that can differ between two exports of one
 * workout: names and notes, the order of rows, the time zone, and the seconds of the start.
 */
export interface Fingerprint {
  /** The local "YYYY-MM-DD HH:mm". */
  start: string;
  /** The counts of sets, reps and seconds. */
  counts: [number, number, number];
  summedKg: number;
  /** Of those exercises that the library knew. */
  exerciseIds: string[];
  /** Null for a workout that version 1.0.0 imported. */
  details: {
    /** Ascending. */
    weightsKg: number[];
    meters: number;
    /** Of each set's reps, seconds, type and effort. */
    checksum: number;
  } | null;
}

/** What stored values must be multiplied by to equal the file's. */
export interface UnitFactors {
  weight: number;
  distance: number;
}

/** Apps round a value when they convert it. */
export const ROUNDING = { weightKg: 0.06, distanceShare: 0.005 };

const SAME_UNITS: UnitFactors = { weight: 1, distance: 1 };
const listFactors = (ratio: number): number[] => [1, ratio, 1 / ratio];
const UNIT_MIX_UPS = listFactors(toKg(1, 'lb')).flatMap((weight) =>
  listFactors(toMeters(1, 'lb') / toMeters(1, 'kg')).map((distance) => ({ weight, distance })),
);

export function createFingerprint(
  { day, startTime }: Omit<SessionStart, 'startedAt'>,
  sets: readonly Omit<LoggedSet, 'done'>[],
  exerciseIds: readonly string[],
): Fingerprint {
  const weightsKg = sets.flatMap(({ weightKg }) => weightKg || []).sort((a, b) => a - b);
  const setKeys = sets.map((set) =>
    [set.reps ?? 0, set.seconds ?? 0, Number(set.warmUp), set.tag, set.effort].join(),
  );
  return {
    start: [day, startTime.slice(0, 'HH:mm'.length)].join(' '),
    counts: [
      sets.length,
      sumBy(sets, ({ reps }) => reps ?? 0),
      sumBy(sets, ({ seconds }) => seconds ?? 0),
    ],
    summedKg: round(
      sumBy(sets, ({ weightKg }) => weightKg ?? 0),
      3,
    ),
    exerciseIds: [...uniq(exerciseIds)].sort(),
    details: {
      weightsKg: weightsKg.map((weightKg) => Math.round(weightKg * 100) / 100),
      meters: round(
        sumBy(sets, ({ distanceMeters }) => distanceMeters ?? 0),
        2,
      ),
      checksum: checksumOf(setKeys.sort().join(' ')),
    },
  };
}

export function createFileFingerprint(workout: FileWorkout, match: Matcher): Fingerprint {
  return createFingerprint(
    workout,
    workout.entries.flatMap(({ sets }) => sets),
    workout.entries.flatMap(({ exercise }) => match(exercise)?.id ?? []),
  );
}

export const isCloseDistance = (meters: number, otherMeters: number): boolean =>
  Math.abs(meters - otherMeters) <= ROUNDING.distanceShare * otherMeters;

/** A name that one side matched and the other did not is no difference. */
function haveSameExercises(
  { exerciseIds: ids }: Fingerprint,
  { exerciseIds: otherIds }: Fingerprint,
): boolean {
  return new Set([...ids, ...otherIds]).size === Math.max(ids.length, otherIds.length);
}

function haveSameSets(stored: Fingerprint, file: Fingerprint, factors = SAME_UNITS): boolean {
  if (stored.counts.some((count, index) => count !== file.counts[index])) return false;
  const isClose = (storedKg: number, fileKg = NaN, setCount = 1): boolean =>
    Math.abs(storedKg * factors.weight - fileKg) <= ROUNDING.weightKg * setCount;
  if (!stored.details || !file.details)
    return isClose(stored.summedKg, file.summedKg, file.counts[0]);

  const { weightsKg, meters, checksum } = file.details;
  return (
    stored.details.checksum === checksum &&
    isCloseDistance(stored.details.meters * factors.distance, meters) &&
    stored.details.weightsKg.length === weightsKg.length &&
    stored.details.weightsKg.every((weightKg, index) => isClose(weightKg, weightsKg[index]))
  );
}

export function haveSameContent(
  stored: Fingerprint,
  file: Fingerprint,
  factors = SAME_UNITS,
): boolean {
  return haveSameSets(stored, file, factors) && haveSameExercises(stored, file);
}

/** The factors with which `stored` has the content of `file`, if there are any. */
export function findUnitFactors(stored: Fingerprint, file: Fingerprint): UnitFactors | undefined {
  return UNIT_MIX_UPS.find((factors) => haveSameContent(stored, file, factors));
}
