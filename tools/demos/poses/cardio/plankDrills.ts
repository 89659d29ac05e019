import {
  INSET,
  always,
  bothSides,
  flatBack,
  gap,
  highPlank,
  hipBend,
  mat,
  offset,
  palmOnFloor,
  peaks,
  rep,
  stages,
  staysStill,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';

/** A high plank that its shoulders and hips hold in place, which leaves the legs free to move. */
function braced(hipHeight: number): Pose {
  return [
    highPlank,
    {
      straight: false,
      legs: { knee: undefined },
      place: { shoulders: { z: 0.54 }, hips: { y: hipHeight } },
    },
  ];
}

const quietTrunk = [flatBack, staysStill('shoulders'), staysStill('hips')];

const mountainClimbers: Demo = {
  view: [68, 8],
  inset: INSET.abdomen,
  motion: stages(
    [braced(0.52), { legs: { at: [0.09, 0, -0.73], step: 0.05 } }],
    bothSides([
      { pose: { leftLeg: { at: [0.1, 0.07, -0.1], tilt: 95 } }, pause: 0.04, seconds: 0.33 },
    ]),
  ),
  props: [mat()],
  form: [...quietTrunk, peaks('hip bend', hipBend(), [110, 150])],
  poster: 0,
};

const plankJacks: Demo = {
  view: [44, 18],
  inset: INSET.abdomen,
  motion: rep({
    base: [braced(0.45), { legs: { step: 0.08 } }],
    from: { legs: { at: [0.06, 0, -0.765] } },
    to: { legs: { at: [0.42, 0, -0.695] } },
    seconds: 0.33,
    pause: 0.08,
  }),
  props: [mat()],
  form: [...quietTrunk, peaks('gap between the feet', gap('leftFoot', 'rightFoot'), [0.7, 1])],
};

const CREEP = 0.16;

/** How many short steps the left hand has come, and the right, each with the opposite foot. */
function crawled(leftSteps: number, rightSteps: number): Pose {
  const [left, right] = [leftSteps * CREEP, rightSteps * CREEP];
  return {
    leftArm: palmOnFloor([0.21, 0, 0.52 + left]),
    rightArm: palmOnFloor([-0.21, 0, 0.52 + right]),
    leftLeg: { at: [0.12, 0, right - 0.42] },
    rightLeg: { at: [-0.12, 0, left - 0.42] },
    place: { hips: { y: 0.54, z: (left + right) / 2 }, shoulders: { y: 0.575 } },
  };
}

const bearCrawl: Demo = {
  view: [66, 12],
  motion: rep({
    base: {
      pitch: 86,
      nod: -14,
      solve: ['pitch'],
      arms: { step: 0.06 },
      legs: { tilt: 72, step: 0.05 },
    },
    from: crawled(0, 0),
    via: [crawled(1, 0), crawled(1, 2), crawled(3, 2)],
    to: crawled(3, 3),
    seconds: 2,
  }),
  form: [flatBack, always('height of the knee', offset('y', 'leftKnee'), [0.08, 0.18])],
  poster: 2,
};

export const plankDrills: Demos = {
  'mountain-climbers': mountainClimbers,
  'plank-jacks': plankJacks,
  'bear-crawl': bearCrawl,
};
