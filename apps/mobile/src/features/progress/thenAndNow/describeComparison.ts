import {
  MEASUREMENT_NAMES,
  formatDistance,
  formatRecord,
  formatSeconds,
  formatWeight,
  fromKg,
  getMeasurementScale,
  getPaceScale,
  isExerciseComparison,
} from '@tokkun/rules';
import type { ComparedMetric, Comparison, MetricReading, Unit } from '@tokkun/rules';
import compact from 'lodash/compact';
import round from 'lodash/round';

import type { Catalog } from '../../../account/catalog';

const METRIC_NAMES: Partial<Record<ComparedMetric, string>> = {
  estimatedMaxKg: 'estimated max',
  bestWeightKg: 'weight',
  bestDistanceMeters: 'distance',
};

export function formatReading(
  { exerciseId, metric, value }: MetricReading,
  catalog: Catalog,
  unit: Unit,
): string {
  switch (metric) {
    case 'estimatedMaxKg':
      // An estimate does not deserve hundredths.
      return `${round(fromKg(value, unit), 1)} ${unit}`;
    case 'bestWeightKg':
      return formatWeight(value, unit);
    case 'leastHelpKg':
      return `${formatWeight(value, unit)} of help`;
    case 'bestReps':
      return formatRecord('reps', value, unit);
    case 'bestSeconds':
      return formatSeconds(value);
    case 'bestDistanceMeters':
      return formatDistance(value, unit);
    case 'speed':
      return getPaceScale(catalog.exercise(exerciseId), unit).format(value);
  }
}

interface ComparisonText {
  title: string;
  before: string;
  after: string;
}

export function describeComparison(
  comparison: Comparison,
  catalog: Catalog,
  unit: Unit,
): ComparisonText {
  if (!isExerciseComparison(comparison)) {
    const { subject, before, after } = comparison;
    const { format } = getMeasurementScale(subject, unit);
    return {
      title: MEASUREMENT_NAMES[subject],
      before: format(before.value),
      after: format(after.value),
    };
  }

  const { before, after } = comparison;
  const getName = ({ exerciseId }: MetricReading): string => catalog.exercise(exerciseId).name;
  if (before.exerciseId === after.exerciseId) {
    return {
      title: compact([getName(after), METRIC_NAMES[after.metric]]).join(', '),
      before: formatReading(before, catalog, unit),
      after: formatReading(after, catalog, unit),
    };
  }
  const describeVersion = (reading: MetricReading): string =>
    reading.metric === 'bestReps'
      ? `${getName(reading)} × ${reading.value}`
      : `${getName(reading)}, ${formatReading(reading, catalog, unit)}`;
  return {
    title: 'A harder version',
    before: describeVersion(before),
    after: describeVersion(after),
  };
}
