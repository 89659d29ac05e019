import type { ExerciseSummary, Instant, LocalDate, PersonalRecord } from '@tokkun/rules';
import type { Source } from '@tokkun/transfer';

import { defineTable } from '../defineTable';
import { booleanColumn, column, columnGroup, jsonColumn } from '../fields';

export interface ExerciseSummaryRow {
  sessionId: number;
  startedAt: Instant;
  day: LocalDate;
  inMission: boolean;
  summary: ExerciseSummary;
}

export const exerciseSummariesTable = defineTable<ExerciseSummaryRow>('exercise_summaries', {
  sessionId: column('session_id'),
  startedAt: column('started_at'),
  day: column('day'),
  inMission: booleanColumn('in_mission'),
  summary: columnGroup({
    exerciseId: column('exercise_id'),
    bestWeightKg: column('best_weight_kg'),
    bestReps: column('best_reps'),
    bestSeconds: column('best_seconds'),
    estimatedMaxKg: column('estimated_max_kg'),
    leastHelpKg: column('least_help_kg'),
    volumeKg: column('volume_kg'),
    workingSets: column('working_sets'),
    distanceMeters: column('distance_meters'),
    bestDistanceMeters: column('best_distance_meters'),
    speed: column('speed'),
    raceSeconds: columnGroup({
      'fastest-1k': column('seconds_1k'),
      'fastest-mile': column('seconds_mile'),
      'fastest-5k': column('seconds_5k'),
      'fastest-10k': column('seconds_10k'),
    }),
  }),
});

export const recordsTable = defineTable<PersonalRecord>('records', {
  exerciseId: column('exercise_id'),
  kind: column('kind'),
  value: column('value'),
  sessionId: column('session_id'),
  startedAt: column('started_at'),
  day: column('day'),
});

export interface TrainingTotals {
  /** Without missions. The sums below include them. */
  workouts: number;
  missions: number;
  setCount: number;
  seconds: number;
  volumeKg: number;
  distanceMeters: number;
}

export interface MonthTotals extends TrainingTotals {
  /** Its first day. */
  month: LocalDate;
}

export const monthlyTotalsTable = defineTable<MonthTotals>('monthly_totals', {
  month: column('month'),
  workouts: column('workouts'),
  missions: column('missions'),
  setCount: column('set_count'),
  seconds: column('seconds'),
  volumeKg: column('volume_kg'),
  distanceMeters: column('distance_meters'),
});

/** What the user set for an exercise, kept for the next time it comes up. */
export interface ExercisePreference {
  exerciseId: string;
  note: string;
  restSeconds: number | null;
}

export const exercisePreferencesTable = defineTable<ExercisePreference, 'note' | 'restSeconds'>(
  'exercise_preferences',
  {
    exerciseId: column('exercise_id'),
    note: column('note'),
    restSeconds: column('rest_seconds'),
  },
);

export interface ImportHead {
  importedAt: Instant;
  source: Source;
  fileName: string;
}

interface ImportRow {
  id: number;
  head: ImportHead;
  createdExerciseIds: readonly string[];
  matches: [nameKey: string, exerciseId: string][];
}

export const importsTable = defineTable<ImportRow, 'id'>('imports', {
  id: column('id'),
  head: columnGroup({
    importedAt: column('imported_at'),
    source: column('source'),
    fileName: column('file_name'),
  }),
  createdExerciseIds: jsonColumn('created_exercise_ids'),
  matches: jsonColumn('matches'),
});
