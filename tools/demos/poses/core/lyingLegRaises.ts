import {
  alternate,
  always,
  atTheEnd,
  bottoms,
  flatBack,
  gap,
  hipBend,
  hold,
  mat,
  offset,
  palmOnFloor,
  peaks,
  rep,
  staysStill,
  supine,
  type Demo,
  type Demos,
  type FormRule,
  type Motion,
  type Pose,
} from '../../language';

/** On the back, with the knees over the hips and the shins level. */
export const TABLETOP: Pose = [supine, { legs: { forward: 90, out: 0, knee: 90, ankle: 20 } }];

const STRETCHED_OUT: Pose = [supine, { legs: { forward: 2, out: -1, knee: 3, ankle: 35 } }];
const ARMS_OVERHEAD: Pose = { arms: { forward: 178, out: 6, elbow: 4, palm: 0 } };
const STEADY_TRUNK = [flatBack, staysStill('hips', 0.01), staysStill('shoulders', 0.01)];

function onMat(motion: Motion, form: FormRule[]): Demo {
  return { view: [74, 26], motion, props: [mat()], form };
}

export const lyingLegRaises: Demos = {
  'dead-bug': onMat(
    alternate(
      rep({
        base: [TABLETOP, { arms: { forward: 90, out: 2, elbow: 4, palm: 0 } }],
        to: { leftArm: { forward: 172 }, rightLeg: { forward: 10, knee: 4 } },
        seconds: 1.15,
      }),
    ),
    STEADY_TRUNK,
  ),
  'lying-leg-raise': onMat(
    rep({
      base: STRETCHED_OUT,
      from: { legs: { forward: 7 } },
      to: { legs: { forward: 90 } },
      seconds: 1.7,
    }),
    [...STEADY_TRUNK, peaks('hip bend', hipBend(), [85, 95])],
  ),
  'reverse-crunch': onMat(
    rep({
      base: [
        TABLETOP,
        {
          place: { hips: undefined, shoulders: { y: 0.104, z: -0.5 } },
          arms: { ...palmOnFloor([0.31, 0, 0.08]), elbowTo: [1, 0, 0] },
        },
      ],
      to: { pitch: -132, curl: 42, legs: { forward: 98, knee: 100 } },
    }),
    [staysStill('shoulders', 0.01), peaks('height of the hips', offset('y', 'hips'), [0.18, 0.3])],
  ),
  'hollow-hold': onMat(
    hold({
      base: [STRETCHED_OUT, ARMS_OVERHEAD],
      from: { arms: { forward: 60 }, legs: { forward: 85, knee: 90 } },
      via: [{ curl: 22, nod: 14, arms: { forward: 95 }, legs: { forward: 62, knee: 66 } }],
      to: { curl: 24, nod: 14, arms: { forward: 172 }, legs: { forward: 18 } },
      seconds: 1.3,
    }),
    [
      staysStill('hips', 0.01),
      atTheEnd(always('height of the ankles', offset('y', 'ankles'), [0.2, 0.45])),
    ],
  ),
  'v-up': onMat(
    rep({
      base: [STRETCHED_OUT, ARMS_OVERHEAD],
      to: { pitch: -54, curl: 28, nod: 6, arms: { forward: 88 }, legs: { forward: 98 } },
      seconds: 1.1,
    }),
    [staysStill('hips', 0.01), bottoms('reach to the feet', gap('hands', 'ankles'), [0, 0.25])],
  ),
};
