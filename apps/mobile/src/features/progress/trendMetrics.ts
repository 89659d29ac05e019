import type { Exercise, LoggingKind } from '@tokkun/contract';
import {
  formatClock,
  formatDistance,
  formatRecord,
  formatSeconds,
  formatVolume,
  formatWeight,
  fromKg,
  fromMeters,
  getPaceScale,
  type ComparedMetric,
  type DatedSummary,
  type Instant,
  type LocalDate,
  type Unit,
} from '@tokkun/rules';

import { formatNumber } from '../../utils/format';

type MetricKey = Exclude<ComparedMetric, 'bestDistanceMeters'> | 'volumeKg' | 'distanceMeters';
type ChartedExercise = Pick<Exercise, 'logging' | 'name' | 'equipment'>;

interface Metric {
  tab: string;
  title: string;
  /** From the stored value to the number on the axis. */
  plot(value: number, unit: Unit): number;
  describe(value: number, unit: Unit): string;
  formatAxis(plotted: number): string;
}

const weighed = { plot: fromKg, describe: formatWeight, formatAxis: formatNumber };
const whole = (format: (value: number) => string): Pick<Metric, 'plot' | 'formatAxis'> => ({
  plot: (value) => value,
  formatAxis: (value) => (Number.isInteger(value) ? format(value) : ''),
});

const METRICS: Record<Exclude<MetricKey, 'speed'>, Metric> = {
  bestWeightKg: { ...weighed, tab: 'Weight', title: 'Best weight' },
  estimatedMaxKg: { ...weighed, tab: 'Est. 1RM', title: 'Estimated one-rep max' },
  volumeKg: { ...weighed, tab: 'Volume', title: 'Volume', describe: formatVolume },
  leastHelpKg: { ...weighed, tab: 'Help', title: 'Least help' },
  bestReps: {
    ...whole(formatNumber),
    tab: 'Reps',
    title: 'Most reps',
    describe: (reps, unit) => formatRecord('reps', reps, unit),
  },
  bestSeconds: {
    ...whole(formatClock),
    tab: 'Time',
    title: 'Longest set',
    describe: formatSeconds,
  },
  distanceMeters: {
    tab: 'Distance',
    title: 'Distance',
    plot: fromMeters,
    describe: formatDistance,
    formatAxis: formatNumber,
  },
};

function createPaceMetric(exercise: ChartedExercise, unit: Unit): Metric {
  const scale = getPaceScale(exercise, unit);
  return {
    tab: scale.name,
    title: scale.name,
    plot: scale.toDisplayed,
    describe: scale.format,
    formatAxis: scale.formatNumber,
  };
}

const CHARTED: Record<LoggingKind, MetricKey[]> = {
  'weight-reps': ['bestWeightKg', 'estimatedMaxKg', 'volumeKg', 'bestReps'],
  'bodyweight-reps': ['bestReps', 'bestWeightKg', 'volumeKg'],
  'assisted-reps': ['leastHelpKg', 'bestReps'],
  time: ['bestSeconds'],
  'weight-time': ['bestWeightKg', 'bestSeconds'],
  'time-distance': ['speed', 'distanceMeters', 'bestSeconds'],
};
const MOST_CHARTS = 3;

export interface Series extends Pick<Metric, 'tab' | 'title' | 'formatAxis'> {
  points: { startedAt: Instant; day: LocalDate; value: number; text: string }[];
}

/** The charts that suit how an exercise is logged, leaving out any with nothing to draw. */
export function buildSeries(
  trend: DatedSummary[],
  exercise: ChartedExercise,
  unit: Unit,
): Series[] {
  return CHARTED[exercise.logging]
    .map((key) => {
      const { plot, describe, ...labels } =
        key === 'speed' ? createPaceMetric(exercise, unit) : METRICS[key];
      const points = trend.flatMap(({ startedAt, day, [key]: stored }) =>
        // No help at all is an achievement, but no volume only means that nothing was loaded.
        stored === null || (stored === 0 && key === 'volumeKg')
          ? []
          : { startedAt, day, value: plot(stored, unit), text: describe(stored, unit) },
      );
      return { ...labels, points };
    })
    .filter(({ points }) => points.length > 0)
    .slice(0, MOST_CHARTS);
}
