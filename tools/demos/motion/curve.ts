/** The two keys being played, with the one before and the one after. */
export type Around<T> = readonly [before: T, from: T, to: T, after: T];

export interface Timing {
  /** The lengths of the stretch before, this stretch and the one after. */
  seconds: readonly [number, number, number];
  /** Whether the movement carries on through this stretch's first key, and its last. */
  flows: readonly [boolean, boolean];
}

/** A little faster than average through a key, which makes up for easing at the stops. */
const CARRY = 1.25;

/** A monotone Hermite spline: it never overshoots a key, so what is planted stays planted. */
export function curve(
  [before, from, to, after]: Around<number>,
  { seconds, flows }: Timing,
  progress: number,
): number {
  const [earlier, current, later] = seconds;
  const change = to - from;
  const leaving = flows[0] ? tangent(((from - before) * current) / earlier, change) : 0;
  const arriving = flows[1] ? tangent(change, ((after - to) * current) / later) : 0;
  const rest = 1 - progress;
  return from + change * ease(progress) + (leaving * rest - arriving * progress) * progress * rest;
}

export function ease(progress: number): number {
  return progress * progress * (3 - 2 * progress);
}

function tangent(into: number, outOf: number): number {
  return into * outOf > 0 ? (CARRY * 2 * into * outOf) / (into + outOf) : 0;
}
