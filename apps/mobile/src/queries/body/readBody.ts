import { TREND_WINDOW_DAYS, addDays, createTrend } from '@tokkun/rules';
import type {
  LocalDate,
  Measurement,
  MeasurementGoal,
  MeasurementKind,
  Reading,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import * as repo from '../../db/measurementRepo';
import { readBodySummary, type BodySummary } from './summary';

const MAX_CHART_POINTS = 120;
const ENTRIES_PER_PAGE = 30;

/** The newest entry of each kind that has one. */
export async function readLatestMeasurements(account: Account): Promise<Measurement[]> {
  const spans = await account.db.read(repo.readMeasurementSpans);
  return spans.map(({ subject, after }) => ({ kind: subject, ...after }));
}

/** Of weight, or else of the first kind that has an entry. */
export function readBodyHeadline(account: Account): Promise<BodySummary | null> {
  return account.db.read(async (sql) => {
    const [span] = await repo.readMeasurementSpans(sql);
    return span ? readBodySummary(sql, span.subject) : null;
  });
}

export interface BodyTrend extends BodySummary {
  goal: MeasurementGoal | null;
  /** Oldest first. Of a long range, an even sample that keeps both ends. */
  points: (Reading & { trend: number })[];
}

/** The chart covers the `dayCount` days up to the newest entry, or all of them if that is null. */
export function readBodyTrend(
  account: Account,
  kind: MeasurementKind,
  dayCount: number | null,
): Promise<BodyTrend | null> {
  return account.db.read(async (sql) => {
    const summary = await readBodySummary(sql, kind);
    if (!summary) return null;
    const rowCount = dayCount && dayCount + TREND_WINDOW_DAYS;
    const readings = (await repo.readNewestReadings(sql, kind, rowCount)).reverse();
    const firstDay = dayCount === null ? '' : addDays(summary.latest.day, 1 - dayCount);
    // The last two always show, so that a long gap leaves a line to draw.
    const shown = [...readings.entries()].filter(
      ([index, { day }]) => day >= firstDay || index >= readings.length - 2,
    );
    const stride = Math.ceil(shown.length / MAX_CHART_POINTS);
    const getTrend = createTrend(readings);
    const points = shown
      .filter((_, position) => position % stride === 0 || position === shown.length - 1)
      .map(([index, reading]) => ({ ...reading, trend: getTrend(index) }));
    return { ...summary, goal: await repo.findGoal(sql, kind), points };
  });
}

/** Newest first. */
export async function readMeasurementsPage(
  account: Account,
  last: Measurement | null,
  kind: MeasurementKind,
): Promise<Measurement[]> {
  const readings = await account.db.read((sql) =>
    repo.readNewestReadings(sql, kind, ENTRIES_PER_PAGE, last?.day),
  );
  return readings.map((reading) => ({ kind, ...reading }));
}

/** The entry on `day`, or else the last one before it. */
export async function readPreviousReading(
  account: Account,
  kind: MeasurementKind,
  day: LocalDate,
): Promise<Reading | null> {
  const [reading] = await account.db.read((sql) =>
    repo.readNewestReadings(sql, kind, 1, addDays(day, 1)),
  );
  return reading ?? null;
}
