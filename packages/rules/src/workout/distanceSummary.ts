import mapValues from 'lodash/mapValues';
import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { groupEfforts, type DistanceEffort } from './distanceEfforts';
import type { LoggedExercise, LoggedSet } from './model';
import { calculateSpeed } from './pace';
import { toMeters } from './units';

/** The distances that have a record for the fastest time, longest first. */
export const RACES = {
  'fastest-10k': { meters: 10_000, name: '10 km' },
  'fastest-5k': { meters: 5_000, name: '5 km' },
  'fastest-mile': { meters: toMeters(1, 'lb'), name: '1 mile' },
  'fastest-1k': { meters: 1_000, name: '1 km' },
};
export type RaceKind = keyof typeof RACES;
export const RACE_KINDS = Object.keys(RACES) as RaceKind[];
export const isRaceKind = (kind: string): kind is RaceKind => kind in RACES;

/** The addition keeps exactly 2% within it in floating point. */
const RACE_TOLERANCE = 0.02 + 1e-9;
/** The precision at which distances are shown. */
const DISTANCE_STEP_METERS = 10;

export const roundDistance = (meters: number): number =>
  Math.round(meters / DISTANCE_STEP_METERS) * DISTANCE_STEP_METERS;

/** Only a whole effort counts, with its time as logged. */
export function isRaceEffort({ distanceMeters, seconds }: DistanceEffort, kind: RaceKind): boolean {
  return seconds > 0 && Math.abs(distanceMeters / RACES[kind].meters - 1) <= RACE_TOLERANCE;
}

type Entry<Set extends LoggedSet = LoggedSet> = Pick<LoggedExercise<Set>, 'logging' | 'sets'>;

const listDistanceSets = <Set extends LoggedSet>({ logging, sets }: Entry<Set>): Set[] =>
  logging === 'time-distance' ? sets.filter((set) => set.done) : [];

/** The efforts in `entry`'s working sets that have a distance. */
export function listWorkingEfforts<Set extends LoggedSet>(
  entry: Entry<Set>,
): DistanceEffort<Set>[] {
  return groupEfforts(listDistanceSets(entry).filter((set) => !set.warmUp)).filter(
    ({ distanceMeters }) => roundDistance(distanceMeters) > 0,
  );
}

export interface DistanceSummary {
  /** The total, with warm-ups. */
  distanceMeters: number;
  /** The longest effort, after `roundDistance`. */
  bestDistanceMeters: number | null;
  /** Metres per second in the longest effort. */
  speed: number | null;
  raceSeconds: Record<RaceKind, number | null>;
}

export function summarizeDistance(entries: readonly Entry[]): DistanceSummary {
  const efforts = entries.flatMap(listWorkingEfforts);
  const [longest] = orderBy(
    efforts,
    [
      ({ distanceMeters }) => roundDistance(distanceMeters),
      (effort) => calculateSpeed(effort) ?? 0,
    ],
    ['desc', 'desc'],
  );
  return {
    distanceMeters: sumBy(entries.flatMap(listDistanceSets), (set) => set.distanceMeters ?? 0),
    bestDistanceMeters: longest ? roundDistance(longest.distanceMeters) : null,
    speed: longest ? calculateSpeed(longest) : null,
    raceSeconds: mapValues(RACES, (_, kind) => {
      const races = efforts.filter((effort) => isRaceEffort(effort, kind as RaceKind));
      return min(races.map(({ seconds }) => seconds)) ?? null;
    }),
  };
}
