import {
  HIP_DEPTH,
  OUT,
  alternate,
  always,
  atTheEnd,
  band,
  bottoms,
  dumbbell,
  flatBack,
  gap,
  kneeBend,
  kneesUp,
  mat,
  offset,
  pair,
  palmOnFloor,
  rep,
  staysStill,
  straightBody,
  supine,
  tiedTo,
  toWorld,
  type Demo,
  type Demos,
  type Leg,
  type Pose,
  type Prop,
  type Spot,
  type View,
} from '../../language';
import { barOnHips, paddedBarbell } from './carrying';

/** The shoulders stay put, and the trunk tips to whatever height the hips are given. */
const ON_SHOULDERS: Pose = [
  supine,
  kneesUp,
  {
    solve: ['pitch'],
    place: { hips: { z: undefined }, shoulders: { y: 0.1, z: -0.505 } },
    legs: { at: [0.13, 0, 0.53] },
    arms: { ...palmOnFloor([0.28, 0, 0.08]), elbowTo: OUT },
  },
];

/** The neck bends as the trunk tips, which leaves the head on the floor. */
const hipsUp = (y = 0.32): Pose => ({ nod: 187 * (y - HIP_DEPTH), place: { hips: { y } } });

const BRIDGE_VIEW: View = [68, 10];

function bridge(setUp: Pose, top: Pose, ...load: Prop[]): Demo {
  return {
    view: BRIDGE_VIEW,
    motion: rep({ base: [ON_SHOULDERS, setUp], to: [hipsUp(), top], pause: 0.4 }),
    props: [mat(), load],
    form: [flatBack, atTheEnd(straightBody('knees'))],
  };
}

const bandOverHips = pair((sign, side) => {
  const hipBone: Spot = ({ trunk }) => toWorld(trunk.hips, [0.135 * sign, 0.02, 0.095]);
  return [
    band(hipBone, tiedTo(`${side}Hand`)),
    band(
      hipBone,
      tiedTo(({ trunk }) => toWorld(trunk.hips, [0, 0.02, 0.11])),
    ),
  ];
});

const frogPump: Demo = {
  view: [50, 14],
  motion: rep({
    base: [ON_SHOULDERS, { legs: { at: [0.03, 0.02, 0.5], bank: 58, toeOut: 0 } }],
    to: hipsUp(0.25),
    seconds: 0.7,
  }),
  props: [mat()],
  form: [flatBack, always('gap between the knees', gap('leftKnee', 'rightKnee'), [0.55, 0.9])],
};

const march: Demo = {
  view: BRIDGE_VIEW,
  workingSide: 'right',
  motion: alternate(
    rep({
      base: [ON_SHOULDERS, hipsUp()],
      to: { leftLeg: { at: [0.11, 0.78, 0.49], tilt: -62 } },
      seconds: 0.9,
      pause: 0.1,
    }),
  ),
  props: [mat()],
  form: [flatBack, staysStill('hips', 0.01)],
  poster: 3,
};

/** On the heels, each at its own z. The hips sink as the legs lengthen. */
function heelsAt(left: number, right: number): Pose {
  const heel = (x: number, z: number): Leg => ({
    heelAt: [x, 0, z],
    tilt: 10 - 85 * z,
    step: 0.04,
  });
  return [
    hipsUp(0.42 - 0.15 * (left + right)),
    { leftLeg: heel(0.12, left), rightLeg: heel(-0.12, right) },
  ];
}

const walkout: Demo = {
  view: BRIDGE_VIEW,
  motion: rep({
    base: ON_SHOULDERS,
    from: heelsAt(0.38, 0.38),
    via: [heelsAt(0.52, 0.38), heelsAt(0.52, 0.64), heelsAt(0.75, 0.64), heelsAt(0.75, 0.85)],
    to: heelsAt(0.85, 0.85),
    seconds: 2.1,
  }),
  props: [mat()],
  form: [
    flatBack,
    always('height of the hips', offset('y', 'hips'), [0.15, 0.35]),
    bottoms('knee bend', kneeBend(), [10, 40]),
  ],
  poster: 2,
};

export const bridges: Demos = {
  'glute-bridge': bridge({}, {}),
  'single-leg-glute-bridge': {
    ...bridge({ rightLeg: { forward: 146, knee: 6, plumb: true } }, { rightLeg: { forward: 116 } }),
    workingSide: 'left',
  },
  'band-glute-bridge': {
    ...bridge({ arms: { at: [0.28, 0, 0.04] } }, {}, bandOverHips),
    view: [76, 16],
  },
  'dumbbell-glute-bridge': {
    ...bridge(
      { arms: { on: 'hips', at: [0.135, 0.07, 0.155], hand: 'grip', elbowTo: [1, 0, -0.4] } },
      { arms: { at: [0.135, 0.02, 0.15] } },
      dumbbell('both'),
    ),
    view: [108, 18],
  },
  'barbell-glute-bridge': {
    ...bridge({ arms: barOnHips(0.48) }, { arms: barOnHips(0.48, -0.03) }, paddedBarbell),
    view: [42, 12],
  },
  'frog-pump': frogPump,
  'glute-bridge-march': march,
  'hamstring-walkout': walkout,
};
