import {
  ORIGIN,
  block,
  disc,
  held,
  pair,
  tube,
  vector,
  within,
  type Arm,
  type Prop,
  type Vec,
} from '../../language';

const SIDE_HANDLE: Vec = [0.27, 0.52, 0.06];

export const holdingSideHandles: Arm = { at: SIDE_HANDLE, hand: 'grip', elbowTo: [0.4, 0, -1] };

/** The grips on either side of a leg machine's seat. */
export const sideHandles = pair((sign, side) => [
  held(side, disc(ORIGIN, 0.016, 0.16)),
  tube([vector(SIDE_HANDLE, side), [0.27 * sign, 0.37, 0.08], [0, 0.37, 0.08]], 0.013, 'frame'),
]);

export const holdingShoulderRests: Arm = {
  on: 'chest',
  at: [0.22, 0.08, 0.22],
  hand: 'grip',
  elbowTo: [0.3, -1, 0.3],
};

/** Pads that ride on the shoulders, each with a handle ahead of it. */
export const shoulderRests: Prop = ({ trunk }) =>
  within(
    trunk.chest,
    pair((sign) => [
      block([0.15 * sign, 0.095, -0.02], [0.1, 0.08, 0.26], 'pad'),
      tube([
        [0.15 * sign, 0.1, 0.1],
        [0.22 * sign, 0.1, 0.15],
        [0.22 * sign, 0.06, 0.3],
      ]),
    ]),
  );
