import {
  ORIGIN,
  block,
  bottoms,
  disc,
  equipment,
  frame,
  frameAt,
  kneeBend,
  kneesTrackToes,
  locate,
  pad,
  pair,
  peaks,
  reclined,
  rep,
  rod,
  seat,
  sled,
  toWorld,
  vector,
  weightStack,
  within,
  type Body,
  type Demo,
  type Demos,
  type Point,
  type Pose,
  type Prop,
} from '../../language';
import {
  holdingShoulderRests,
  holdingSideHandles,
  shoulderRests,
  sideHandles,
} from './machineGrips';

const PRESS_FORM = [
  peaks('knee bend', kneeBend(), [85, 110]),
  bottoms('knee bend', kneeBend(), [10, 30]),
];

export const IN_LEG_PRESS: Pose = [
  reclined(28),
  { nod: 12, arms: holdingSideHandles, legs: { kneeTo: [0.25, 1, 0.3] } },
];
export const SLED_TILT = -128;

/** The balls of the feet, `distance` up the sled's 45° rails. */
export function onSled(distance: number, tilt = SLED_TILT): Pose {
  return {
    legs: { at: [0.17, 0.66 + distance * Math.SQRT1_2, distance * Math.SQRT1_2 - 0.08], tilt },
  };
}

/** The middle of the plate is `plateAbove` the balls of the feet. */
export function legPressMachine(plateAbove = -0.07): Prop {
  const carriage = [
    block([0, -0.02, plateAbove], [0.66, 0.04, 0.48], 'iron'),
    disc([0, -0.28, -0.19], 0.025, 1, 'steel'),
    pair((sign) => [
      disc([0.42 * sign, -0.28, -0.19], 0.17, 0.05),
      frame([0.3 * sign, -0.04, 0.05], [0.3 * sign, -0.42, -0.34], [0.3 * sign, -0.08, -0.34]),
    ]),
  ];
  const rails = pair((sign) =>
    frame(
      [0.3 * sign, 0.03, -0.12],
      [0.3 * sign, 1.36, 1.21],
      [0.3 * sign, 0.03, 1.21],
      [0.3 * sign, 0.03, -0.12],
    ),
  );
  return equipment('machine', seat({ back: 28 }), sideHandles, rails, (body) =>
    within(frameAt(pinnedFeet(body), SLED_TILT), carriage),
  );
}

/** Midway between the points on which the two soles press. */
function pinnedFeet({ pose }: Body): Point {
  return vector(pose.legs.left.at ?? ORIGIN).setX(0);
}

const legPress: Demo = {
  view: [100, 14],
  motion: rep({ base: IN_LEG_PRESS, from: onSled(0.897), to: onSled(0.63) }),
  props: [legPressMachine()],
  form: PRESS_FORM,
};

const onUprightPlate = (z: number): Pose => ({ legs: { at: [0.13, 0.8, z], tilt: -84 } });

const seatedLegPress: Demo = {
  view: [96, 16],
  motion: rep({
    base: [reclined(62, 0.5), { nod: 12, arms: holdingSideHandles }],
    from: onUprightPlate(0.68),
    to: onUprightPlate(0.925),
  }),
  props: [
    equipment(
      'machine',
      seat({ back: 62, height: 0.5 }),
      sideHandles,
      sled(
        frame([0, -0.06, 0.05], [0, -0.16, -0.58]),
        block([0, -0.16, -0.58], [0.3, 0.08, 0.26], 'iron', 84),
      ),
      pair((sign) => rod([0.1 * sign, 0.14, 0.08], [0.1 * sign, 0.14, 1.22], 0.018)),
      [0.08, 1.22].map((z) => block([0, 0.09, z], [0.36, 0.18, 0.06])),
      weightStack([-0.55, 0, 0.3], (body) => 2 * locate(body, 'feet').z, { yaw: 90 }),
    ),
  ],
  form: PRESS_FORM,
  poster: 0,
};

const HACK_LEAN = -38;
/** The hips slide up this frame's Y. */
const HACK_TRACK = frameAt([0, 0.156, 0.143], HACK_LEAN);
const HACK_PLATFORM = frameAt([0, 0.32, 0.5], -28);

function upTheTrack(distance: number): Pose {
  const { y, z } = toWorld(HACK_TRACK, [0, distance, 0]);
  return { place: { hips: { y, z } } };
}

const hackCarriage: Prop = ({ trunk }) =>
  within(
    trunk.hips,
    pad([0, 0.36, -0.105], { width: 0.4, length: 0.92, pitch: 90 }),
    disc([0, 0.4, -0.3], 0.025, 0.95, 'steel'),
    block([0, 0.4, -0.23], [0.5, 0.3, 0.14]),
    pair((sign) => disc([0.4 * sign, 0.4, -0.3], 0.16, 0.05)),
  );

const hackRails = pair((sign) => {
  const foot = toWorld(HACK_TRACK, [0.2 * sign, 0.03, -0.22]);
  const top = toWorld(HACK_TRACK, [0.2 * sign, 1.7, -0.22]);
  return frame(foot, top, [top.x, 0.03, top.z], [top.x, 0.03, 0.6], [top.x, 0.32, 0.6]);
});

const hackSquat: Demo = {
  view: [66, 12],
  motion: rep({
    base: {
      pitch: HACK_LEAN,
      nod: 6,
      arms: holdingShoulderRests,
      legs: { at: [0.19, 0.32, 0.5], tilt: -28, toeOut: 8 },
    },
    from: upTheTrack(0.8),
    to: upTheTrack(0.45),
    seconds: 1.4,
  }),
  props: [
    equipment(
      'machine',
      hackCarriage,
      shoulderRests,
      hackRails,
      within(HACK_PLATFORM, block([0, -0.02, -0.06], [0.7, 0.04, 0.55], 'iron')),
    ),
  ],
  form: [...PRESS_FORM, kneesTrackToes],
};

export const legPresses: Demos = {
  'leg-press': legPress,
  'seated-leg-press': seatedLegPress,
  'hack-squat': hackSquat,
};
