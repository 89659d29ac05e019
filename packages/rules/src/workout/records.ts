import type { LoggingKind } from '@tokkun/contract';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { Instant, LocalDate } from '../calendar';
import { formatSeconds, formatWeight } from './format';
import type { LoggedExercise, LoggedSet, SessionSet, Unit } from './model';
import { isWorkingSet, liftedKg } from './summary';

export const RECORD_KINDS = ['weight', 'reps', 'seconds'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/**
 * A record must be beaten by 0.05, so that the same weight in the other unit is no record. The
 * hair less lets 60.05 beat 60 in floating point.
 */
export const RECORD_MARGIN = 0.05 - 1e-9;

export interface PersonalRecord {
  exerciseId: string;
  kind: RecordKind;
  /** Kilograms, reps or seconds. */
  value: number;
  sessionId: number;
  startedAt: Instant;
  day: LocalDate;
}

export interface NewRecord extends Pick<PersonalRecord, 'exerciseId' | 'kind' | 'value'> {
  /** Null for a first record. */
  previous: number | null;
}

const beats = (value: number, best: number): boolean => value - best >= RECORD_MARGIN;
const keyOf = (record: PersonalRecord): string => `${record.exerciseId} ${record.kind}`;

/** Replays sessions' bests in order of time, and gives the holder for each exercise and kind. */
export function standingRecords(contenders: readonly PersonalRecord[]): PersonalRecord[] {
  return Object.values(groupBy(sortBy(contenders, 'startedAt', 'sessionId'), keyOf)).map((bests) =>
    bests.reduce((holder, next) => (beats(next.value, holder.value) ? next : holder)),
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
    return previous === null || beats(value, previous)
      ? [{ exerciseId, kind, value, previous }]
      : [];
  });
}

export type RecordValues = Partial<Record<RecordKind, number>>;

function recordValueOf(set: LoggedSet, logging: LoggingKind, kind: RecordKind): number {
  return kind === 'weight' ? liftedKg(set, logging) : (set[kind] ?? 0);
}

/** The first of a session's exercises with a working set that reached `record`. */
export function findRecordHolder<Entry extends LoggedExercise>(
  exercises: readonly Entry[],
  { exerciseId, kind, value }: PersonalRecord,
): Entry | undefined {
  return exercises.find(
    (entry) =>
      entry.exerciseId === exerciseId &&
      entry.sets.some(
        (set) => isWorkingSet(set) && !beats(value, recordValueOf(set, entry.logging, kind)),
      ),
  );
}

/** The ticked sets of one exercise that beat its records and every set before them, by set id. */
export function liveRecords(
  sets: readonly SessionSet[],
  logging: LoggingKind,
  records: RecordValues,
): Map<number, RecordKind> {
  const marks = new Map<number, RecordKind>();
  const bests = { ...records };
  for (const set of sets.filter(isWorkingSet)) {
    for (const kind of RECORD_KINDS) {
      const value = recordValueOf(set, logging, kind);
      if (!beats(value, bests[kind] ?? 0)) continue;
      bests[kind] = value;
      if (!marks.has(set.id)) marks.set(set.id, kind);
    }
  }
  return marks;
}

/** "65 kg", "12 reps", "1:30" */
export function formatRecord(kind: RecordKind, value: number, unit: Unit): string {
  if (kind === 'weight') return formatWeight(value, unit);
  return kind === 'seconds' ? formatSeconds(value) : `${value} ${value === 1 ? 'rep' : 'reps'}`;
}
