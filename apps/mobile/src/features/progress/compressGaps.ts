import { HOUR, type Instant } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';

const MIN_GAP_LIMIT_MS = 30 * 24 * HOUR;
const MEDIAN_GAP_MULTIPLE = 5;

/** Chart positions for ascending `times`, with each long gap shortened so that it hides no detail. */
export function compressGaps(times: readonly Instant[]): Instant[] {
  const gaps = times.map((time, index) => time - (times[index - 1] ?? time));
  const medianGap = sortBy(gaps)[Math.floor(gaps.length / 2)] ?? 0;
  const maxGap = Math.max(MIN_GAP_LIMIT_MS, MEDIAN_GAP_MULTIPLE * medianGap);
  let position = 0;
  return gaps.map((gap) => (position += Math.min(gap, maxGap)));
}
