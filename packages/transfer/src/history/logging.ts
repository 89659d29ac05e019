import type { Exercise, LoggingKind } from '@tokkun/contract';
import { logsTime, type LoggedExercise, type SetValues } from '@tokkun/rules';
import partition from 'lodash/partition';

import type { FileEntry } from './model';

/** Hevy translates exercise names, so this has the word in several languages. */
const ASSISTED = /as+[iy]st|unterst[üu]tz|destekli|поддержк|гравитрон|[辅輔]助|アシスト|어시스트/i;

/** How these sets were logged, for an exercise that the library cannot speak for. */
export function loggingOfSets(name: string, sets: readonly SetValues[]): LoggingKind {
  const weighted = sets.some(({ weightKg }) => weightKg);
  if (sets.some(({ reps }) => reps !== null)) {
    if (ASSISTED.test(name)) return 'assisted-reps';
    return weighted ? 'weight-reps' : 'bodyweight-reps';
  }
  // A carry keeps its distance, and its weight is what progresses.
  const isCarry = weighted && sets.every(({ seconds }) => seconds === null);
  if (!isCarry && sets.some(({ distanceMeters }) => distanceMeters)) return 'time-distance';
  return weighted ? 'weight-time' : 'time';
}

/**
 * An entry's sets under the kind of logging that shows them. That is the exercise's own, except
 * for sets that lack what it needs, such as a plank counted in reps.
 */
export function splitByLogging(
  entry: FileEntry,
  exercise: Exercise | null,
): Pick<LoggedExercise, 'logging' | 'sets'>[] {
  const { name } = entry.exercise;
  // An assisted set's weight is not a load, even if the user matches it to the unassisted exercise.
  const libraryLogging = ASSISTED.test(name) ? undefined : exercise?.logging;
  const usual = entry.logging ?? libraryLogging ?? loggingOfSets(name, entry.sets);
  const [fitting, others] = partition(entry.sets, ({ reps, seconds }) =>
    logsTime(usual) ? seconds !== null || reps === null : reps !== null,
  );
  // Plain time has no column for a load or a distance that came with it.
  const widen = usual === 'time' && entry.logging === null;
  const timesAlone = (): SetValues[] => fitting.map((set) => ({ ...set, reps: null }));
  return [
    { logging: widen ? loggingOfSets(name, timesAlone()) : usual, sets: fitting },
    { logging: loggingOfSets(name, others), sets: others },
  ].filter(({ sets }) => sets.length > 0);
}
