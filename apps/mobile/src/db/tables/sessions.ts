import type { Equipment } from '@tokkun/contract';
import type {
  DraftSet,
  Instant,
  LocalDate,
  LoggedSet,
  Rest,
  SessionExercise,
  SessionHead,
} from '@tokkun/rules';
import isEmpty from 'lodash/isEmpty';

import { defineTable } from '../defineTable';
import {
  booleanColumn,
  column,
  columnGroup,
  customColumn,
  jsonColumn,
  nullableGroup,
} from '../fields';
import { parseStoredJson } from '../parseStoredJson';

export interface SessionRow {
  id: number;
  head: Omit<SessionHead, 'id'>;
  /** The Monday of `head.day`. */
  week: LocalDate;
  rest: Rest | null;
  /** That of the place where it was done. Null for the usual equipment. */
  equipment: Equipment[] | null;
  importId: number | null;
  setCount: number;
  volumeKg: number;
  /** The `finishedOn` of a credit that was withdrawn, which applies again if it is restored. */
  withdrawnCreditOn: LocalDate | null;
}

export const sessionsTable = defineTable<SessionRow, 'rest' | 'withdrawnCreditOn'>('sessions', {
  id: column('id'),
  head: columnGroup({
    status: column('status'),
    kind: column('kind'),
    name: column('name'),
    note: column('note'),
    startedAt: column('started_at'),
    endedAt: column('ended_at'),
    day: column('day'),
    startTime: column('start_time'),
    routineId: column('routine_id'),
    scheduledDay: column('scheduled_day'),
    isAdapted: booleanColumn('is_adapted'),
    missionId: column('mission_id'),
  }),
  week: column('week'),
  rest: nullableGroup({
    endsAt: column('rest_ends_at'),
    seconds: column('rest_seconds'),
    timedSetId: column('timed_set_id'),
    pausedAt: column('rest_paused_at'),
  }),
  equipment: jsonColumn('equipment'),
  importId: column('import_id'),
  setCount: column('set_count'),
  volumeKg: column('volume_kg'),
  withdrawnCreditOn: column('withdrawn_credit_on'),
});

export interface SessionExerciseRow {
  id: number;
  sessionId: number;
  position: number;
  exercise: Omit<SessionExercise, 'id' | 'sets'>;
}

export const sessionExercisesTable = defineTable<SessionExerciseRow>('session_exercises', {
  id: column('id'),
  sessionId: column('session_id'),
  position: column('position'),
  exercise: columnGroup({
    exerciseId: column('exercise_id'),
    stat: column('stat'),
    logging: column('logging'),
    note: column('note'),
    superset: column('superset'),
    restSeconds: column('rest_seconds'),
    target: jsonColumn('target'),
    advice: jsonColumn('advice'),
    askedSets: jsonColumn('asked_sets'),
  }),
});

export interface SetRow extends Pick<DraftSet, 'rejected'> {
  id: number;
  sessionExerciseId: number;
  position: number;
  values: Omit<LoggedSet, 'done'>;
  tickedAt: Instant | null;
  /** Null once the set is ticked. */
  skippedAt: Instant | null;
}

export const setsTable = defineTable<SetRow, 'id' | 'skippedAt'>('sets', {
  id: column('id'),
  sessionExerciseId: column('session_exercise_id'),
  position: column('position'),
  values: columnGroup({
    reps: column('reps'),
    weightKg: column('weight_kg'),
    seconds: column('seconds'),
    distanceMeters: column('distance_meters'),
    warmUp: booleanColumn('warm_up'),
    tag: column('tag'),
    effort: column('effort'),
  }),
  tickedAt: column('ticked_at'),
  skippedAt: column('skipped_at'),
  rejected: customColumn(
    'rejected',
    (rejected) => (isEmpty(rejected) ? null : JSON.stringify(rejected)),
    (stored) => (stored === null ? {} : parseStoredJson(String(stored))),
  ),
});
