import range from 'lodash/range';

import type { Body } from '../rig/body';
import { block } from './shapes';
import { backdrop, soft, type Prop } from './solid';

/** Marks narrow to nothing at this distance, so that none appears suddenly. */
const VISIBLE = 1.2;

/** Lines that pass under a figure that moves on the spot, to show that it is covering ground. */
export function floorMarks(
  spacing: number,
  travelled: (body: Body, phase: number) => number,
): Prop {
  const count = Math.ceil(VISIBLE / spacing);
  return (body, { phase }) => {
    const marks = range(-count, count + 1)
      .map((index) => index * spacing - (travelled(body, phase) % spacing))
      .filter((z) => Math.abs(z) < VISIBLE)
      .map((z) => block([0, -0.004, z], [0.8 * (1 - (z / VISIBLE) ** 4), 0.004, 0.07], 'mat'));
    return backdrop(soft(marks));
  };
}
