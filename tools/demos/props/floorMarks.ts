import range from 'lodash/range';

import type { Body } from '../rig/body';
import { block } from './shapes';
import { backdrop, soft, type Prop } from './solid';

interface Extent {
  reach?: number;
  width?: number;
}

/**
 * Lines that pass under a figure that moves on the spot, to show that it is covering ground. They
 * narrow to nothing at `reach`, so that none appears suddenly.
 */
export function floorMarks(
  spacing: number,
  travelled: (body: Body, phase: number) => number,
  { reach = 1.2, width = 0.8 }: Extent = {},
): Prop {
  const count = Math.ceil(reach / spacing);
  return (body, { phase }) => {
    const marks = range(-count, count + 1)
      .map((index) => index * spacing - (travelled(body, phase) % spacing))
      .filter((z) => Math.abs(z) < reach)
      .map((z) => block([0, -0.004, z], [width * (1 - (z / reach) ** 4), 0.004, 0.07], 'mat'));
    return backdrop(soft(marks));
  };
}

/** The marks under a `gait`, whose loop is two steps. */
export function strideMarks(stepLength: number, extent?: Extent): Prop {
  return floorMarks(stepLength, (_, phase) => 2 * stepLength * phase, extent);
}
