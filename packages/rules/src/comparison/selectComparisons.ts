import { PATTERN_GROUPS, PATTERNS, type Goal, type Pattern } from '@tokkun/contract';
import max from 'lodash/max';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';

import { daysBetween } from '../calendar';
import { compareWithFirst, findHeadlineReading } from './metrics';
import type {
  BodyComparison,
  Comparison,
  ExerciseComparison,
  ExerciseSpan,
  MetricReading,
} from './model';
import { createVersionTest, type VersionContext } from './versions';

const MAX_COMPARISONS = 4;
const MAX_ROWS_WITH_BASELINES = 3;
/** A workout is no longer "now" once it is this much older than the newest one. */
const MAX_AGE_DAYS = 60;
/** Over less time, a change in a measurement is mostly water. */
const MIN_BODY_SPAN_DAYS = 7;
/** The main lifts' patterns, then the other multi-joint ones, then the rest. */
const PATTERN_ORDER = union<Pattern>(
  ['squat', 'horizontal-push', 'hinge', 'vertical-pull', 'vertical-push', 'horizontal-pull'],
  PATTERNS,
);

/** The subjects of the rows, in order. One without data is skipped, and any others fill the rest. */
const SUBJECTS_BY_GOAL: Record<Goal, Comparison['subject'][]> = {
  strength: ['lift', 'lift', 'lift', 'cardio', 'lift', 'weight', 'waist'],
  muscle: ['lift', 'lift', 'arm', 'chest', 'thigh', 'weight', 'lift', 'cardio', 'waist'],
  'fat-loss': ['waist', 'weight', 'cardio', 'lift', 'body-fat', 'hips'],
  general: ['lift', 'cardio', 'lift', 'waist', 'weight'],
};

interface ComparisonInput extends VersionContext {
  goal: Goal;
  spans: ExerciseSpan[];
  measurements: BodyComparison[];
}

export interface ThenAndNow {
  comparisons: Comparison[];
  /** Where the user stands in exercises that have not improved yet. */
  baselines: MetricReading[];
}

/** The lifts and distance work that are still trained, with the main lifts first. */
function listCurrentSpans(spans: ExerciseSpan[]): ExerciseSpan[] {
  const newestDay = max(spans.map(({ last }) => last.day)) ?? '';
  const current = spans
    .filter(
      ({ exercise }) => exercise.category === 'strength' || exercise.logging === 'time-distance',
    )
    .map((span) => ({
      ...span,
      recent: span.recent.filter(({ day }) => daysBetween(day, newestDay) <= MAX_AGE_DAYS),
    }))
    .filter(({ recent }) => recent.length > 0);
  return sortBy(
    current,
    // A custom exercise's pattern is only a default, so it ranks with the first single-joint one.
    ({ exercise }) =>
      exercise.custom ? PATTERN_GROUPS.multiJoint.length : PATTERN_ORDER.indexOf(exercise.pattern),
    ({ exercise }) => !exercise.equipment.includes('barbell'),
    ({ last }) => -(last.bestWeightKg ?? last.bestDistanceMeters ?? 0),
    ({ last }) => -last.startedAt,
  );
}

function compareVersions(easier: ExerciseSpan, harder: ExerciseSpan): ExerciseComparison | null {
  const before = findHeadlineReading([easier.first], easier.exercise.logging);
  const after = findHeadlineReading(harder.recent, harder.exercise.logging);
  return before && after ? { subject: 'lift', before, after } : null;
}

function compareExercises(current: ExerciseSpan[], input: ComparisonInput): ExerciseComparison[] {
  const hasMovedOn = createVersionTest(input);
  const isSuccessor = (easier: ExerciseSpan, harder: ExerciseSpan): boolean =>
    harder.exercise.category === 'strength' && hasMovedOn(easier, harder);
  const rows = current
    .filter((span) => !current.some((other) => isSuccessor(span, other)))
    .flatMap((span) => {
      const origin = minBy(
        input.spans.filter((other) => isSuccessor(other, span)),
        ({ first }) => first.startedAt,
      );
      const acrossVersions = origin && compareVersions(origin, span);
      const own = compareWithFirst(span);
      const comparison = own?.after.metric === 'estimatedMaxKg' ? own : (acrossVersions ?? own);
      return comparison ? { pattern: span.exercise.pattern, comparison } : [];
    });
  // Each movement pattern has a turn before any has a second.
  return union(uniqBy(rows, 'pattern'), rows).map(({ comparison }) => comparison);
}

export function selectComparisons(input: ComparisonInput): ThenAndNow {
  const current = listCurrentSpans(input.spans);
  const exercises = compareExercises(current, input);
  const candidates = [
    ...exercises,
    ...input.measurements.filter(
      ({ before, after }) => daysBetween(before.day, after.day) >= MIN_BODY_SPAN_DAYS,
    ),
  ];
  const selected: Comparison[] = [];
  for (const subject of SUBJECTS_BY_GOAL[input.goal]) {
    const next = candidates.find((other) => other.subject === subject && !selected.includes(other));
    if (next) selected.push(next);
  }
  const comparisons = union(selected, candidates).slice(0, MAX_COMPARISONS);

  const comparedIds = exercises.flatMap(({ before, after }) => [
    before.exerciseId,
    after.exerciseId,
  ]);
  const baselines = current
    .filter(({ exercise }) => !comparedIds.includes(exercise.id))
    .flatMap(({ exercise, last }) => findHeadlineReading([last], exercise.logging) ?? [])
    .slice(0, Math.max(0, MAX_ROWS_WITH_BASELINES - comparisons.length));
  return { comparisons, baselines };
}
