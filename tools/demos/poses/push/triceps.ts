import {
  INSET,
  OVERHAND,
  beam,
  cable,
  cuppedDumbbell,
  equipment,
  ezBar,
  flatBack,
  flatBench,
  frame,
  gap,
  locate,
  locksOut,
  pad,
  pair,
  post,
  reclined,
  rep,
  ropeHandle,
  seat,
  seated,
  shifted,
  standing,
  staysStill,
  straightBar,
  toLocal,
  toWorld,
  weightStack,
  type Arm,
  type Attachment,
  type Demo,
  type Demos,
  type Pose,
  type Vec,
  type View,
} from '../../language';
import { bandThrough, handLevers, staggered, type ArmMovement } from './shared';

/** The stance sets the upper arms, which stay where they are. */
function extension({ view, stance, from, to, props }: ArmMovement): Demo {
  return {
    view,
    motion: rep({
      base: [stance, { arms: { hand: 'grip' } }],
      from: { arms: from },
      to: { arms: to },
    }),
    props,
    form: [flatBack, locksOut('elbow'), staysStill('leftElbow', 0.06)],
  };
}

const STRAIGHT: Arm = { elbow: 6 };

function pushdown(grip: Arm, finish: Arm, attachment: Attachment, view: View): Demo {
  return extension({
    view,
    stance: [
      standing(),
      {
        pitch: 10,
        legs: { knee: 14 },
        place: { hips: { z: -0.04 } },
        arms: { forward: 8, out: 6, plumb: true, ...grip },
      },
    ],
    from: { elbow: 108 },
    to: { ...STRAIGHT, ...finish },
    props: [cable([0, 2, 0.5], attachment)],
  });
}

/** Turned in so that the hands stay together however the elbows bend. */
const BESIDE_THE_EARS: Pose = { nod: 6, arms: { forward: 168, out: -9, turn: -18 } };

/** In line with the elbows. */
const HINGE: Vec = [0.33, 0.87, 0.32];

const extensionMachine = equipment(
  'machine',
  seat(),
  pad([0, 0.865, 0.24], { width: 0.54, length: 0.18, pitch: 35 }),
  post([0, 0.8, 0.28]),
  handLevers(HINGE),
  pair((sign) =>
    frame([0, 0.76, 0.28], [0.38 * sign, 0.76, HINGE[2]], [0.38 * sign, HINGE[1], HINGE[2]]),
  ),
  beam([0, 0.03, 0.08], [0, 0.03, 0.85]),
  weightStack([0, 0, 0.85], gap('hands', 'shoulders'), { height: 1.2 }),
);

const bandUpTheBack = bandThrough(
  'leftFoot',
  (body) => shifted(locate(body, 'leftHeel'), [0, 0.008, -0.03]),
  (body) =>
    toWorld(body.trunk.chest, [
      0.02,
      0.15,
      Math.min(-0.13, toLocal(body.trunk.chest, locate(body, 'hands')).z),
    ]),
  'hands',
);

export const triceps: Demos = {
  'triceps-pushdown': pushdown({ ...OVERHAND, width: 0.19 }, {}, straightBar(), [116, 8, 0.6]),
  'rope-pushdown': {
    ...pushdown(
      { turn: -30 },
      { forward: 6, out: 12, turn: -10, palm: -35 },
      ropeHandle,
      [46, 10, 0.6],
    ),
    inset: INSET.upperBack,
  },
  'dumbbell-overhead-triceps-extension': extension({
    view: [66, 8, 0.85],
    stance: [standing({ width: 0.16 }), BESIDE_THE_EARS],
    from: { elbow: 14 },
    to: { elbow: 122 },
    props: [cuppedDumbbell('plumb')],
  }),
  'cable-overhead-triceps-extension': extension({
    view: [72, 8],
    stance: [staggered, BESIDE_THE_EARS, { pitch: 28, arms: { forward: 158, out: 0 } }],
    from: { elbow: 122 },
    to: STRAIGHT,
    props: [cable([0, 1.75, -0.75], ropeHandle)],
  }),
  'band-overhead-triceps-extension': extension({
    view: [78, 8],
    stance: [staggered, BESIDE_THE_EARS, { pitch: 4, leftLeg: { at: [0.1, 0, -0.14], tilt: 0 } }],
    from: { elbow: 122 },
    to: { elbow: 12 },
    props: [bandUpTheBack],
  }),
  'skull-crusher': extension({
    view: [58, 16],
    stance: [reclined(0), { arms: { ...OVERHAND, forward: 114, out: 0, width: 0.18 } }],
    from: { ...STRAIGHT, forward: 108 },
    to: { elbow: 100, forward: 117 },
    props: [ezBar(), flatBench()],
  }),
  'machine-triceps-extension': extension({
    view: [108, 10],
    stance: [seated(), { pitch: 8, arms: { forward: 55, out: 0, plumb: true } }],
    from: { elbow: 125 },
    to: STRAIGHT,
    props: [extensionMachine],
  }),
};
