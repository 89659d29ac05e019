import { volumeOf, type LocalDate } from '@tokkun/rules';
import sumBy from 'lodash/sumBy';

import { splitByLogging } from './logging';
import type { Matcher } from '../matching/matchExercises';
import type { FileEntry, FileWorkout } from './model';

export interface HistorySummary {
  workouts: number;
  sets: number;
  unmatchedSets: number;
  volumeKg: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

const countSets = (entries: FileEntry[]): number => sumBy(entries, ({ sets }) => sets.length);

/** Takes workouts oldest first. */
export function summarize(workouts: readonly FileWorkout[], match: Matcher): HistorySummary {
  const entries = workouts.flatMap((workout) => workout.entries);
  return {
    workouts: workouts.length,
    sets: countSets(entries),
    unmatchedSets: countSets(entries.filter(({ exercise }) => !match(exercise))),
    volumeKg: sumBy(entries, (entry) => volumeOf(splitByLogging(entry, match(entry.exercise)))),
    firstDate: workouts[0]?.day ?? null,
    lastDate: workouts.at(-1)?.day ?? null,
  };
}
