import type { LoggingKind } from '@tokkun/contract';
import orderBy from 'lodash/orderBy';

import { isRaceEffort, isRaceKind, listWorkingEfforts, roundDistance } from './distanceSummary';
import { EMPTY_SET } from './model';
import type { LoggedExercise, LoggedSet, SessionSet, SetValues } from './model';
import { calculateSpeed } from './pace';
import { RECORD_KINDS, beatsRecord, earnsTrophy } from './records';
import type { PersonalRecord, RecordKind, RecordValues } from './records';
import { isWorkingSet, liftedKg } from './summary';

type Entry<Set extends LoggedSet = LoggedSet> = Pick<LoggedExercise<Set>, 'logging' | 'sets'>;

/** A working set, or an effort of several, with its value for one kind of record. */
interface Attempt<Set extends LoggedSet = LoggedSet> {
  value: number;
  totals: SetValues;
  sets: Set[];
}

function listAttempts<Set extends LoggedSet>(entry: Entry<Set>, kind: RecordKind): Attempt<Set>[] {
  if (kind === 'distance' || isRaceKind(kind)) {
    return listWorkingEfforts(entry)
      .filter((effort) => kind === 'distance' || isRaceEffort(effort, kind))
      .map(({ sets, distanceMeters, seconds }) => ({
        value: kind === 'distance' ? roundDistance(distanceMeters) : seconds,
        totals: { ...EMPTY_SET, distanceMeters, seconds: seconds || null },
        sets,
      }));
  }
  return entry.sets.filter(isWorkingSet).flatMap((set) => {
    const value = kind === 'weight' ? liftedKg(set, entry.logging) : set[kind];
    return value ? { value, totals: set, sets: [set] } : [];
  });
}

function listMatchingAttempts(entry: Entry, { kind, value }: PersonalRecord): Attempt[] {
  return listAttempts(entry, kind).filter((attempt) => !beatsRecord(kind, value, attempt.value));
}

/** The first of a session's exercises with a working set that reached `record`. */
export function findRecordHolder<Logged extends LoggedExercise>(
  exercises: readonly Logged[],
  record: PersonalRecord,
): Logged | undefined {
  return exercises.find(
    (entry) =>
      entry.exerciseId === record.exerciseId && listMatchingAttempts(entry, record).length > 0,
  );
}

/** The best of the sets that reached `record`. `entries` are its exercise in its session. */
export function findRecordSet(entries: readonly Entry[], record: PersonalRecord): SetValues | null {
  const sets = entries.flatMap((entry) =>
    listMatchingAttempts(entry, record).map(({ totals }) => totals),
  );
  const loadSign = entries[0]?.logging === 'assisted-reps' ? -1 : 1;
  const [best] = orderBy(
    sets,
    [
      (set) => loadSign * (set.weightKg ?? 0),
      (set) => calculateSpeed(set) ?? set.reps ?? set.seconds ?? 0,
    ],
    ['desc', 'desc'],
  );
  return best ?? null;
}

/** The ticked sets of one exercise that beat its records and every set before them, by set id. */
export function liveRecords(
  sets: SessionSet[],
  logging: LoggingKind,
  records: RecordValues,
): Map<number, RecordKind> {
  const entry = { sets, logging };
  const marks = new Map<number, RecordKind>();
  for (const kind of RECORD_KINDS.filter((candidate) => earnsTrophy(candidate, [entry]))) {
    let best = records[kind];
    for (const attempt of listAttempts(entry, kind)) {
      if (best !== undefined && !beatsRecord(kind, attempt.value, best)) continue;
      best = attempt.value;
      const lastSet = attempt.sets.at(-1);
      if (lastSet && !marks.has(lastSet.id)) marks.set(lastSet.id, kind);
    }
  }
  return marks;
}
