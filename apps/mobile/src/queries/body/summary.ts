import { TREND_WINDOW_DAYS, createTrend, calculateWeeklyRate } from '@tokkun/rules';
import type { MeasurementKind, Reading, WeeklyRate } from '@tokkun/rules';

import type { Sql } from '../../db/database';
import { readNewestReadings } from '../../db/measurementRepo';

export interface BodySummary {
  kind: MeasurementKind;
  latest: Reading;
  /** On the day of `latest`. */
  trend: number;
  rate: WeeklyRate | null;
}

/** Null while `kind` has no entry. */
export async function readBodySummary(
  sql: Sql,
  kind: MeasurementKind,
): Promise<BodySummary | null> {
  const readings = await readNewestReadings(sql, kind, TREND_WINDOW_DAYS);
  const [latest] = readings;
  if (!latest) return null;
  readings.reverse();
  return {
    kind,
    latest,
    trend: createTrend(readings)(readings.length - 1),
    rate: calculateWeeklyRate(readings),
  };
}
