import {
  canEarnTrophies,
  isWarmUpOrStretch,
  liveRecords,
  type Advice,
  type RecordKind,
  type Removal,
  type Rest,
  type SessionSet,
} from '@tokkun/rules';
import uniqBy from 'lodash/uniqBy';

import type { LoggerExercise, LoggerSession } from '../../queries/workout/readLogger';

export type WorkoutSheetName = 'menu' | 'add' | 'reorder' | 'note' | 'name' | 'abandon';
export type ExerciseSheetName =
  'menu' | 'demo' | 'history' | 'swap' | 'version' | 'note' | 'rest' | 'superset' | 'plates';

export type OpenSheet =
  | { of: 'workout'; name: WorkoutSheetName }
  | { of: 'exercise'; name: ExerciseSheetName; id: number }
  | { of: 'set'; name: 'menu' | 'plates'; id: number }
  | { of: 'player'; name: 'menu' | 'finish' | 'abandon' }
  | { of: 'player'; name: 'pain'; id: number }
  | { of: 'player'; name: 'version'; id: number; advice: Advice };

export type CountdownChoice = 'log' | 'discard' | 'resume';

export interface CountdownOffer {
  exerciseId: string;
  heldSeconds: number;
  targetSeconds: number;
  resolve(choice: CountdownChoice): void;
}

export interface LoggerState {
  /** Only ever what is stored. */
  session: LoggerSession;
  sheet: OpenSheet | null;
  /** The undo stack, oldest first. */
  removals: Removal[];
  /** The set to keep in view: the one being typed in, or the one that comes next. */
  spotlight: { setId: number } | null;
  /** The latest tick since the logger opened, with the countdown that it ended. */
  lastTick: { setId: number; countdown: Rest | null } | null;
  /** Set while the user is asked about an interrupted countdown, which stays stored meanwhile. */
  countdownOffer: CountdownOffer | null;
}

/** Everything untouched keeps its identity, so only the rows of these sets are drawn again. */
export function withSets(session: LoggerSession, sets: readonly SessionSet[]): LoggerSession {
  const changed = new Map(sets.map((set) => [set.id, set]));
  const exercises = session.exercises.map((exercise) =>
    exercise.sets.some(({ id }) => changed.has(id))
      ? { ...exercise, sets: exercise.sets.map((set) => changed.get(set.id) ?? set) }
      : exercise,
  );
  return { ...session, exercises };
}

export interface SetPlace {
  exercise: LoggerExercise;
  set: SessionSet;
}

export function findSet(session: LoggerSession, setId: number): SetPlace | null {
  for (const exercise of session.exercises) {
    const set = exercise.sets.find(({ id }) => id === setId);
    if (set) return { exercise, set };
  }
  return null;
}

/** The record that a set takes. An exercise that is in the session twice is compared as one. */
export function findLiveRecord(
  session: LoggerSession,
  { exerciseId, logging, records, target }: LoggerExercise,
  setId: number,
): RecordKind | undefined {
  if (!canEarnTrophies(session) || isWarmUpOrStretch(target)) return undefined;
  const sets = session.exercises
    .filter((exercise) => exercise.exerciseId === exerciseId)
    .flatMap((exercise) => exercise.sets);
  return liveRecords(sets, logging, records).get(setId);
}

export function countSets(session: LoggerSession): { ticked: number; total: number } {
  const sets = session.exercises.flatMap((exercise) => exercise.sets);
  return { ticked: sets.filter((set) => set.done).length, total: sets.length };
}

/** The exercises that could join this one's superset. */
export function possiblePartners(
  exercises: readonly LoggerExercise[],
  entry: LoggerExercise,
): LoggerExercise[] {
  const outside = exercises.filter(
    ({ id, superset }) => id !== entry.id && (superset === null || superset !== entry.superset),
  );
  return uniqBy(outside, 'exerciseId');
}
