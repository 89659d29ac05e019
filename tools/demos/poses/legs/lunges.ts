import {
  BENCH_TOP,
  VIEW,
  alternate,
  barOnBack,
  createBarbell,
  bottoms,
  dumbbells,
  flatBack,
  flatBench,
  handsOnHips,
  kneesTrackToes,
  offset,
  rack,
  rep,
  splitStance,
  stages,
  standing,
  weightsAtSides,
  type Arm,
  type Demo,
  type Demos,
  type Motion,
  type Pose,
  type Prop,
} from '../../language';
import { bandAtShoulders, bandUnderfoot, bellAtChest, bellByHorns } from './carrying';

const FEET_TOGETHER: Pose = [
  standing({ width: 0.12, toeOut: 3 }),
  { legs: { step: 0.02 }, place: { hips: { x: 0, z: 0 } } },
];

/** For a split stance: the back knee hovers just off the floor. */
export const KNEE_DOWN: Pose = { rightLeg: { tilt: 72 }, place: { hips: { y: 0.52 } } };

export const LUNGE_FORM = [
  flatBack,
  kneesTrackToes,
  bottoms('height of the back knee', offset('y', 'rightKnee'), [0.05, 0.15]),
];

export function lunge(motion: Motion, ...props: Prop[]): Demo {
  return { view: [62, 8], workingSide: 'left', motion, props, form: LUNGE_FORM };
}

function splitSquat(arms: Arm, seconds?: number): Motion {
  return rep({ base: [splitStance(), { pitch: 4, arms }], to: KNEE_DOWN, seconds });
}

function stepForward(arms: Arm): Motion {
  const inTheAir: Pose = {
    leftLeg: { at: [0.12, 0.14, 0.62], tilt: -8 },
    rightLeg: { tilt: 4 },
    place: { hips: { z: 0.17 } },
  };
  const landed: Pose = {
    leftLeg: { at: [0.12, 0, 1.08] },
    rightLeg: { tilt: 36 },
    place: { hips: { y: 0.78, z: 0.52 } },
  };
  const lowered: Pose = [landed, KNEE_DOWN, { pitch: 5, place: { hips: { z: 0.58 } } }];
  return stages(
    [FEET_TOGETHER, { arms }],
    [
      { pose: {}, pause: 0.25, seconds: 0.4 },
      { pose: inTheAir, flows: true, seconds: 0.3 },
      { pose: landed, flows: true, seconds: 0.7 },
      { pose: lowered, pause: 0.1, seconds: 0.5 },
      { pose: landed, flows: true, seconds: 0.3 },
      { pose: inTheAir, flows: true, seconds: 0.4 },
    ],
  );
}

function stepBack(arms: Arm): Motion {
  const inTheAir: Pose = {
    pitch: 8,
    rightLeg: { at: [-0.12, 0.09, -0.36], tilt: 36 },
    place: { hips: { y: 0.88, z: -0.1 } },
  };
  const landed: Pose = {
    pitch: 10,
    rightLeg: { at: [-0.12, 0, -0.8], tilt: 48 },
    place: { hips: { y: 0.74, z: -0.29 } },
  };
  return rep({
    base: [FEET_TOGETHER, { arms }],
    via: [inTheAir, landed],
    to: [landed, KNEE_DOWN, { place: { hips: { z: -0.33 } } }],
    seconds: 1.6,
  });
}

const bulgarianSplitSquat: Demo = {
  view: [66, 8],
  workingSide: 'left',
  motion: rep({
    base: {
      arms: weightsAtSides,
      leftLeg: { at: [0.11, 0, 0.46], toeOut: 2 },
      rightLeg: { at: [-0.11, BENCH_TOP + 0.01, -0.66] },
    },
    from: { pitch: 12, rightLeg: { tilt: 140 }, place: { hips: { y: 0.88, z: 0.08 } } },
    to: { pitch: 20, nod: -10, rightLeg: { tilt: 162 }, place: { hips: { y: 0.53, z: -0.02 } } },
    seconds: 1.4,
  }),
  props: [dumbbells(), flatBench([0, BENCH_TOP, -0.7], { yaw: 90, length: 1 })],
  form: [
    flatBack,
    bottoms(
      'height of the hips over the front knee',
      offset('y', 'hips', 'leftKnee'),
      [-0.05, 0.05],
    ),
  ],
};

export const lunges: Demos = {
  'split-squat': lunge(splitSquat(handsOnHips)),
  'band-split-squat': lunge(splitSquat(bandAtShoulders, 2), bandUnderfoot('left')),
  'bulgarian-split-squat': bulgarianSplitSquat,
  'forward-lunge': lunge(alternate(stepForward(handsOnHips))),
  'barbell-lunge': {
    ...lunge(stepForward(barOnBack), createBarbell(), rack({ z: -0.6 })),
    view: [44, 8],
  },
  'reverse-lunge': lunge(stepBack(handsOnHips)),
  'dumbbell-reverse-lunge': lunge(stepBack(weightsAtSides), dumbbells()),
  'kettlebell-reverse-lunge': {
    ...lunge(stepBack(bellByHorns), bellAtChest),
    view: VIEW.threeQuarter,
  },
};
