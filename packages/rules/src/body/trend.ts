import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { daysBetween, type LocalDate } from '../calendar';
import type { Measurement, MeasurementKind } from './measurements';

export type Reading = Omit<Measurement, 'kind'>;

/** The trend on a day depends only on the readings of this many days, that day included. */
export const TREND_WINDOW_DAYS = 60;
const HALF_LIFE_DAYS = 10;
const WEIGHTS_BY_AGE = times(TREND_WINDOW_DAYS, (ageDays) => 2 ** (-ageDays / HALF_LIFE_DAYS));
/** Ridge penalty in days². It flattens the line through readings that span only a few days. */
const SLOPE_PENALTY = 10;

const RATE_WINDOW_DAYS = 28;
const DAYS_PER_WEEK = 7;
const FAST_LOSS = { sharePerWeek: 0.01, minDays: 14 };

interface WeightedPoint {
  x: number;
  y: number;
  weight: number;
}

/** Weighted least squares. */
function fitLine(points: WeightedPoint[], slopePenalty = 0): { slope: number; intercept: number } {
  const sumWeighted = (getTerm: (point: WeightedPoint) => number): number =>
    sumBy(points, (point) => point.weight * getTerm(point));
  const totalWeight = sumBy(points, 'weight');
  const meanX = sumWeighted(({ x }) => x) / totalWeight;
  const meanY = sumWeighted(({ y }) => y) / totalWeight;
  const slope =
    sumWeighted(({ x, y }) => (x - meanX) * (y - meanY)) /
    (sumWeighted(({ x }) => (x - meanX) ** 2) + slopePenalty);
  return { slope, intercept: meanY - slope * meanX };
}

/** Returns a function that gives the smoothed value at an index of `readings`, which are oldest first. */
export function createTrend(readings: readonly Reading[]): (index: number) => number {
  const origin = readings[0]?.day ?? '';
  const numbered = readings.map(({ day, value }) => ({
    dayNumber: daysBetween(origin, day),
    value,
  }));
  return (index) => {
    const endDayNumber = numbered[index]?.dayNumber ?? NaN;
    const points = numbered
      .slice(Math.max(0, index + 1 - TREND_WINDOW_DAYS), index + 1)
      .map(({ dayNumber, value }) => {
        const x = dayNumber - endDayNumber;
        return { x, y: value, weight: WEIGHTS_BY_AGE[-x] ?? 0 };
      })
      .filter(({ weight }) => weight > 0);
    const values = points.map(({ y }) => y);
    // A line overshoots a sudden change, to a value that was never measured.
    return clamp(
      fitLine(points, SLOPE_PENALTY).intercept,
      Math.min(...values),
      Math.max(...values),
    );
  };
}

export interface WeeklyRate {
  changePerWeek: number;
  /** The days of the first and last readings that it rests on. */
  firstDay: LocalDate;
  lastDay: LocalDate;
}

/** Null until `readings`, which are oldest first, span a week. */
export function calculateWeeklyRate(readings: readonly Reading[]): WeeklyRate | null {
  const lastDay = readings.at(-1)?.day;
  if (lastDay === undefined) return null;
  const points = readings.map(({ day, value }) => ({
    day,
    x: daysBetween(lastDay, day),
    y: value,
    weight: 1,
  }));
  const weekOld = findLast(points, ({ x }) => x <= -DAYS_PER_WEEK);
  if (!weekOld) return null;
  const fitted = points.filter(({ x }) => x >= Math.min(weekOld.x, -RATE_WINDOW_DAYS));
  const firstDay = (fitted[0] ?? weekOld).day;
  return { changePerWeek: fitLine(fitted).slope * DAYS_PER_WEEK, firstDay, lastDay };
}

/** Whether weight has fallen by over 1% a week, for long enough to be more than water. */
export function isFastLoss(kind: MeasurementKind, trend: number, rate: WeeklyRate): boolean {
  return (
    kind === 'weight' &&
    daysBetween(rate.firstDay, rate.lastDay) >= FAST_LOSS.minDays &&
    rate.changePerWeek < -FAST_LOSS.sharePerWeek * trend
  );
}
