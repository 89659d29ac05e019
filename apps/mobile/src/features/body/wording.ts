import { MEASUREMENT_NAMES, getMeasurementScale } from '@tokkun/rules';
import type { MeasurementKind, Unit } from '@tokkun/rules';

import type { BodySummary } from '../../queries/body/summary';

export const MEASURING_TIPS: Record<MeasurementKind, string> = {
  weight: 'Weigh in at the same time of day. Water moves it from day to day, so go by the trend.',
  'body-fat': 'Use the same scale or method each time. The change says more than the number.',
  waist: 'Hold the tape level at your navel, and read it after you breathe out.',
  hips: 'Stand with your feet together, and measure around the widest part.',
  chest: 'Measure around the fullest part, with your arms relaxed.',
  arm: 'Measure the same upper arm each time, at its widest.',
  thigh: 'Stand, and measure the same thigh each time, at its widest.',
};

export const getAddLabel = (kind: MeasurementKind): string =>
  kind === 'weight' ? 'Weigh in' : `Add ${MEASUREMENT_NAMES[kind].toLowerCase()}`;

/** States the change without judging it. */
export function describeRate({ kind, rate }: BodySummary, unit: Unit): string {
  if (!rate) return 'Your weekly change shows after a week of entries';
  return `${getMeasurementScale(kind, unit).formatChange(rate.changePerWeek)} a week`;
}
