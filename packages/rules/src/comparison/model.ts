import type { Exercise } from '@tokkun/contract';

import type { MeasurementKind, Reading } from '../body';
import type { Instant, LocalDate } from '../calendar';
import type { ExerciseSummary } from '../workout';

/** One exercise in one workout. */
export interface DatedSummary extends ExerciseSummary {
  startedAt: Instant;
  day: LocalDate;
}

/** The two ends of one exercise's history. */
export interface ExerciseSpan {
  exercise: Pick<Exercise, 'id' | 'category' | 'pattern' | 'logging' | 'equipment'> & {
    custom: boolean;
  };
  first: DatedSummary;
  last: DatedSummary;
  /** The last few workouts, newest first. */
  recent: DatedSummary[];
}

export type ComparedMetric = keyof Pick<
  ExerciseSummary,
  | 'estimatedMaxKg'
  | 'bestWeightKg'
  | 'leastHelpKg'
  | 'bestReps'
  | 'bestSeconds'
  | 'speed'
  | 'bestDistanceMeters'
>;

export interface MetricReading extends Reading {
  exerciseId: string;
  metric: ComparedMetric;
}

/** The two readings are of different exercises when the user has moved on to a harder version. */
export interface ExerciseComparison {
  subject: 'lift' | 'cardio';
  before: MetricReading;
  after: MetricReading;
}

export interface BodyComparison {
  subject: MeasurementKind;
  before: Reading;
  after: Reading;
}

export type Comparison = ExerciseComparison | BodyComparison;

export const isExerciseComparison = (comparison: Comparison): comparison is ExerciseComparison =>
  comparison.subject === 'lift' || comparison.subject === 'cardio';
