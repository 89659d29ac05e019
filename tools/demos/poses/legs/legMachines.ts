import {
  ORIGIN,
  bottoms,
  disc,
  equipment,
  frame,
  held,
  kneeBend,
  lever,
  locksOut,
  pad,
  pair,
  peaks,
  post,
  reclined,
  rep,
  roller,
  seat,
  sled,
  staysStill,
  toWorld,
  tube,
  vector,
  weightStack,
  type Arm,
  type Demo,
  type Demos,
  type Pose,
  type Spot,
  type Vec,
} from '../../language';

const SIDE_HANDLE: Vec = [0.27, 0.52, 0.06];
const holdingSideHandles: Arm = { at: SIDE_HANDLE, hand: 'grip', elbowTo: [0.4, 0, -1] };
const sideHandles = pair((sign, side) => [
  held(side, disc(ORIGIN, 0.016, 0.16)),
  tube([vector(SIDE_HANDLE, side), [0.27 * sign, 0.37, 0.08], [0, 0.37, 0.08]], 0.013, 'frame'),
]);

/** The balls of the feet, `distance` up the sled's 45° rails. */
function onSled(distance: number): Pose {
  return {
    legs: {
      at: [0.17, 0.66 + distance * Math.SQRT1_2, distance * Math.SQRT1_2 - 0.08],
      tilt: -128,
    },
  };
}

const legPress: Demo = {
  view: [100, 14],
  motion: rep({
    base: [reclined(28), { nod: 12, arms: holdingSideHandles, legs: { kneeTo: [0.25, 1, 0.3] } }],
    from: onSled(0.897),
    to: onSled(0.63),
  }),
  props: [
    equipment(
      'machine',
      seat({ back: 28 }),
      sideHandles,
      sled(
        disc([0, -0.2, -0.12], 0.025, 1, 'steel'),
        pair((sign) => [
          disc([0.42 * sign, -0.2, -0.12], 0.17, 0.05),
          frame([0.3 * sign, -0.04, 0], [0.3 * sign, -0.36, -0.27], [0.3 * sign, -0.02, -0.27]),
        ]),
      ),
      pair((sign) =>
        frame(
          [0.3 * sign, 0.03, -0.12],
          [0.3 * sign, 1.3, 1.15],
          [0.3 * sign, 0.03, 1.15],
          [0.3 * sign, 0.03, -0.12],
        ),
      ),
    ),
  ],
  form: [peaks('knee bend', kneeBend(), [85, 105]), bottoms('knee bend', kneeBend(), [10, 30])],
};

const aboveAnkles: Spot = ({ legs }) => toWorld(legs.left.lower, [0, -0.33, 0.085]).setX(0);

const legExtension: Demo = {
  view: [58, 12],
  motion: rep({
    base: [
      reclined(78, 0.52),
      { arms: holdingSideHandles, legs: { forward: 90, out: 2, plumb: true } },
    ],
    from: { legs: { knee: 95 } },
    to: { legs: { knee: 5 } },
    pause: 0.35,
  }),
  props: [
    equipment(
      'machine',
      seat({ back: 78, height: 0.52 }),
      pad([0, 0.52, 0.27], { width: 0.32, length: 0.12 }),
      sideHandles,
      roller(aboveAnkles),
      lever([-0.28, 0.615, 0.43], aboveAnkles),
      post([-0.34, 0.64, 0.43], 'along'),
      weightStack([-0.55, 0, 0.05], (body) => -body.legs.left.bend / 150, { yaw: 90 }),
    ),
  ],
  form: [locksOut('knee'), staysStill('knees')],
};

export const legMachines: Demos = { 'leg-press': legPress, 'leg-extension': legExtension };
