import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { Instant, LocalDate } from '../calendar';
import { RACES, RACE_KINDS, isRaceKind, summarizeDistance } from './distanceSummary';
import { formatClock, formatDistance, formatSeconds, formatWeight } from './format';
import type { LoggedExercise, Unit, SessionKind } from './model';

/** The first that an exercise has is its headline. */
export const RECORD_KINDS = ['weight', 'reps', ...RACE_KINDS, 'distance', 'seconds'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/**
 * A record must be beaten by 0.05, so that the same weight in the other unit is no record. The
 * hair less lets 60.05 beat 60 in floating point.
 */
export const RECORD_MARGIN = 0.05 - 1e-9;

export interface PersonalRecord {
  exerciseId: string;
  kind: RecordKind;
  /** Kilograms, reps, metres or seconds. */
  value: number;
  sessionId: number;
  startedAt: Instant;
  day: LocalDate;
}

export interface NewRecord extends Pick<PersonalRecord, 'exerciseId' | 'kind' | 'value'> {
  /** Null for a first record. */
  previous: number | null;
}

export const beatsRecord = (kind: RecordKind, value: number, best: number): boolean =>
  (isRaceKind(kind) ? best - value : value - best) >= RECORD_MARGIN;

const keyOf = (record: PersonalRecord): string => `${record.exerciseId} ${record.kind}`;

/** Replays sessions' bests in order of time, and gives the holder for each exercise and kind. */
export function standingRecords(contenders: readonly PersonalRecord[]): PersonalRecord[] {
  return Object.values(groupBy(sortBy(contenders, 'startedAt', 'sessionId'), keyOf)).map((bests) =>
    bests.reduce((holder, next) =>
      beatsRecord(next.kind, next.value, holder.value) ? next : holder,
    ),
  );
}

export function newRecords(
  before: readonly PersonalRecord[],
  after: readonly PersonalRecord[],
): NewRecord[] {
  const bests = new Map(before.map((record) => [keyOf(record), record.value]));
  return after.flatMap((record) => {
    const { exerciseId, kind, value } = record;
    const previous = bests.get(keyOf(record)) ?? null;
    return previous === null || beatsRecord(kind, value, previous)
      ? [{ exerciseId, kind, value, previous }]
      : [];
  });
}

export type RecordValues = Partial<Record<RecordKind, number>>;

/** A mission's times are prescribed, so its records are stored but never celebrated. */
export const canEarnTrophies = ({ kind }: { kind: SessionKind }): boolean => kind !== 'mission';

/** Over a distance, a longer time may only be a slower one. `entries` are one exercise in a session. */
export function earnsTrophy(
  kind: RecordKind,
  entries: readonly Pick<LoggedExercise, 'logging' | 'sets'>[],
): boolean {
  return kind !== 'seconds' || summarizeDistance(entries).bestDistanceMeters === null;
}

/** Those of a session's `records` that are announced and counted. */
export function filterTrophies<Held extends Pick<PersonalRecord, 'exerciseId' | 'kind'>>(
  records: readonly Held[],
  exercises: readonly LoggedExercise[],
): Held[] {
  const entries = groupBy(exercises, 'exerciseId');
  return records.filter(({ exerciseId, kind }) => earnsTrophy(kind, entries[exerciseId] ?? []));
}

/** "65 kg", "12 reps", "1:30", "8 km", "5 km in 25:25" */
export function formatRecord(kind: RecordKind, value: number, unit: Unit): string {
  if (isRaceKind(kind)) return `${RACES[kind].name} in ${formatClock(value)}`;
  if (kind === 'distance') return formatDistance(value, unit);
  if (kind === 'weight') return formatWeight(value, unit);
  return kind === 'seconds' ? formatSeconds(value) : `${value} ${value === 1 ? 'rep' : 'reps'}`;
}
