import type { LoggingKind } from '@tokkun/contract';
import maxBy from 'lodash/maxBy';

import type {
  ComparedMetric,
  DatedSummary,
  ExerciseComparison,
  ExerciseSpan,
  MetricReading,
} from './model';

/** In order of preference. */
const METRICS: Record<LoggingKind, ComparedMetric[]> = {
  'weight-reps': ['estimatedMaxKg', 'bestWeightKg', 'bestReps'],
  'bodyweight-reps': ['bestWeightKg', 'bestReps'],
  'assisted-reps': ['leastHelpKg', 'bestReps'],
  time: ['bestSeconds'],
  'weight-time': ['bestWeightKg', 'bestSeconds'],
  'time-distance': ['speed', 'bestDistanceMeters'],
};

/** A smaller change is rounding, or a change of unit. */
const MIN_CHANGE_SHARE = 0.005;
/** A shorter run's pace says nothing against a longer one's. */
const MIN_DISTANCE_SHARE = 0.9;

const getScore = ({ metric, value }: MetricReading): number =>
  metric === 'leastHelpKg' ? -value : value;

function findBestReading(
  summaries: DatedSummary[],
  metric: ComparedMetric,
): MetricReading | undefined {
  const readings = summaries.flatMap(({ exerciseId, day, [metric]: value }) =>
    value === null ? [] : { exerciseId, day, metric, value },
  );
  return maxBy(readings, getScore);
}

/** The best of what was done in `summaries`. It is never an estimate. */
export function findHeadlineReading(
  summaries: DatedSummary[],
  logging: LoggingKind,
): MetricReading | undefined {
  return METRICS[logging]
    .filter((metric) => metric !== 'estimatedMaxKg')
    .map((metric) => findBestReading(summaries, metric))
    .find(Boolean);
}

/** The first workout against the best recent one. Null unless that is an improvement. */
export function compareWithFirst({
  exercise,
  first,
  recent,
}: ExerciseSpan): ExerciseComparison | null {
  const subject = exercise.logging === 'time-distance' ? 'cardio' : 'lift';
  const minDistance = MIN_DISTANCE_SHARE * (first.bestDistanceMeters ?? 0);
  const comparable = recent.filter(
    ({ startedAt, bestDistanceMeters }) =>
      startedAt > first.startedAt && (bestDistanceMeters ?? 0) >= minDistance,
  );
  // No added load is a value, where a missing barbell weight is only missing.
  const fillLoad = (summary: DatedSummary): DatedSummary =>
    exercise.logging === 'bodyweight-reps'
      ? { ...summary, bestWeightKg: summary.bestWeightKg ?? 0 }
      : summary;

  for (const metric of METRICS[exercise.logging]) {
    const before = findBestReading([fillLoad(first)], metric);
    const after = findBestReading(comparable.map(fillLoad), metric);
    if (!before || !after) continue;
    const gain = getScore(after) - getScore(before);
    const threshold = MIN_CHANGE_SHARE * before.value;
    if (gain > threshold) return { subject, before, after };
    // More reps with less weight are no gain, whereas a longer run at a slower pace is.
    if (gain < -threshold && subject === 'lift') return null;
  }
  return null;
}
