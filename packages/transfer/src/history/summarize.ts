import { volumeOf, type LocalDate } from '@tokkun/rules';
import sumBy from 'lodash/sumBy';

import { splitByLogging } from './logging';
import type { Matcher } from '../matching/matchExercises';
import type { FileEntry, FileWorkout } from './model';

export interface HistorySummary {
  workouts: number;
  sets: number;
  warmUpSets: number;
  unmatchedSets: number;
  volumeKg: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

/** Takes workouts oldest first. */
export function summarize(workouts: readonly FileWorkout[], match: Matcher): HistorySummary {
  const sumEntries = (getValue: (entry: FileEntry) => number): number =>
    sumBy(workouts, ({ entries }) => sumBy(entries, getValue));
  return {
    workouts: workouts.length,
    sets: sumEntries(({ sets }) => sets.length),
    warmUpSets: sumEntries(({ sets }) => sets.filter(({ warmUp }) => warmUp).length),
    unmatchedSets: sumEntries(({ exercise, sets }) => (match(exercise) ? 0 : sets.length)),
    volumeKg: sumEntries((entry) => volumeOf(splitByLogging(entry, match(entry.exercise)))),
    firstDate: workouts[0]?.day ?? null,
    lastDate: workouts.at(-1)?.day ?? null,
  };
}
