import maxBy from 'lodash/maxBy';

/** A fault, and how far past its limit it is. */
export interface Reading {
  excess: number;
  problem: string;
}

/** A reading if a length in metres is over its limit, or is no number at all. */
export function overLimit(metres: number, limit: number, what: string): Reading[] {
  if (metres <= limit) return [];
  return [{ excess: metres - limit, problem: `${what} by ${Math.round(metres * 1000)} mm` }];
}

export function outOfRange(
  value: number,
  [least, most]: readonly [number, number],
  what: string,
): Reading[] {
  if (value >= least && value <= most) return [];
  const problem = `${what} is ${Number(value.toPrecision(3))}, outside ${least} to ${most}`;
  return [{ excess: Math.max(least - value, value - most), problem }];
}

export function worst<T extends Reading>(readings: T[]): T | undefined {
  return maxBy(readings, 'excess') ?? readings[0];
}
