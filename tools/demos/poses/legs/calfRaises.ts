import {
  always,
  anklePoint,
  barOnBack,
  beam,
  block,
  bottoms,
  createTempoRep,
  disc,
  dumbbells,
  equipment,
  frame,
  handsOnHips,
  kneeBend,
  locate,
  pair,
  palmOnWall,
  peaks,
  rep,
  smithMachine,
  standing,
  toWorld,
  trunkLean,
  wall,
  weightStack,
  weightsAtSides,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type Tempo,
  type View,
} from '../../language';
import { holdingShoulderRests, shoulderRests } from './machineGrips';

export const FULL_POINT = peaks('point of the ankle', anklePoint(), [25, 50]);
export const LONG_LEGS = always('knee bend', kneeBend(), [0, 25]);

const STANDING_FORM = [FULL_POINT, LONG_LEGS, always('lean of the trunk', trunkLean, [0, 8])];
const CALF_VIEW: View = [112, 7];
const STANCE = standing({ width: 0.11, toeOut: 2 });
const HEELS_RAISED: Pose = { legs: { tilt: 42 } };
const DEFAULT_TEMPO: Tempo = { moveSeconds: 1, holdSeconds: 0.5, returnSeconds: 2 };

function createStandingRaise(setUp: Pose, top: Pose, prop: Prop, tempo = DEFAULT_TEMPO): Demo {
  return {
    view: CALF_VIEW,
    motion: createTempoRep(
      {
        base: [STANCE, setUp],
        to: [HEELS_RAISED, top],
      },
      tempo,
    ),
    props: [prop],
    form: STANDING_FORM,
  };
}

const OVER_ARCHES: Pose = { place: { hips: { z: 0.03 } } };
const OVER_TOES: Pose = { place: { hips: { z: 0.09 } } };
const WALL = 0.52;
const STEP = 0.16;

const standingMachine = equipment(
  'machine',
  shoulderRests,
  block([0, STEP - 0.02, 0.19], [0.6, 0.04, 0.18], 'iron'),
  disc([0, 1.62, 0.8], 0.04, 0.44),
  pair((sign) => [
    frame([0.27 * sign, STEP - 0.04, 0.19], [0.27 * sign, 0.03, 0.19], [0.2 * sign, 0.03, 0.8]),
    ({ trunk }) =>
      beam(toWorld(trunk.chest, [0.15 * sign, 0.13, 0]), [0.15 * sign, 1.62, 0.8], 0.04),
  ]),
  weightStack([0, 0, 0.8], (body) => 2 * locate(body, 'shoulders').y, { height: 1.62 }),
);

const tibialisRaise: Demo = {
  view: [58, 8],
  motion: rep({
    base: {
      legs: { heelAt: [0.11, 0, -0.05], toeOut: 3 },
      arms: { out: 12, forward: -4 },
      place: { hips: { z: -0.28 } },
    },
    to: { legs: { tilt: -42 } },
    seconds: 1,
    pause: 0.3,
  }),
  props: [wall({ z: -0.385 })],
  form: [LONG_LEGS, bottoms('point of the ankle', anklePoint(), [-30, -15])],
};

const ON_MACHINE: Pose = [
  STANCE,
  OVER_ARCHES,
  { arms: holdingShoulderRests, legs: { at: [0.11, STEP, 0.13], tilt: -20 } },
];

const machineRaise: Demo = {
  view: CALF_VIEW,
  motion: rep({ base: ON_MACHINE, to: [HEELS_RAISED, OVER_TOES], pause: 1 }),
  props: [standingMachine],
  form: STANDING_FORM,
};

export const calfRaises: Demos = {
  'calf-raise': createStandingRaise(
    [OVER_ARCHES, { arms: palmOnWall([0.22, 1.36, WALL]) }],
    OVER_TOES,
    wall({ z: WALL }),
  ),
  'single-leg-calf-raise': {
    ...createStandingRaise(
      [
        OVER_ARCHES,
        {
          leftArm: handsOnHips,
          rightArm: palmOnWall([-0.14, 1.36, WALL]),
          rightLeg: { forward: 4, out: -6, turn: 22, knee: 48, ankle: 25 },
          place: { hips: { x: 0.06 } },
        },
      ],
      OVER_TOES,
      wall({ z: WALL }),
    ),
    workingSide: 'left',
  },
  'dumbbell-calf-raise': createStandingRaise(
    [OVER_ARCHES, { arms: weightsAtSides }],
    OVER_TOES,
    dumbbells(),
    { moveSeconds: 1, holdSeconds: 2, returnSeconds: 1.25 },
  ),
  'smith-machine-calf-raise': {
    ...createStandingRaise(
      { pitch: 4, arms: barOnBack, place: { hands: { z: 0 } } },
      {},
      smithMachine(),
    ),
    view: [138, 8],
  },
  'machine-standing-calf-raise': machineRaise,
  'tibialis-raise': tibialisRaise,
};
