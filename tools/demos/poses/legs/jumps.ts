import {
  bothSides,
  box,
  flatBack,
  kneesTrackToes,
  offset,
  peaks,
  splitStance,
  stages,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';
import { KNEE_DOWN, lunge } from './lunges';

/** Both feet, with their balls at the height and z given. */
const feetAt = (y: number, z: number, tilt = 0): Pose => ({
  legs: { at: [0.13, y, z], toeOut: 7, tilt },
});

/** A half squat over feet that are at the height and z given. */
function crouchedAt(y: number, z: number): Pose {
  return [
    feetAt(y, z),
    { pitch: 40, nod: -22, legs: { knee: 84 }, place: { hips: { z: z - 0.31 } } },
  ];
}

const LOADED: Pose = [crouchedAt(0, 0.13), { arms: { forward: -20, out: 14, elbow: 14 } }];
const ARMS_UP: Pose = { arms: { forward: 105, out: 12, elbow: 35 } };
const JUMP_FORM = [
  flatBack,
  kneesTrackToes,
  peaks('height of the soles', offset('y', 'soles'), [0.2, 0.6]),
];

const onTiptoe: Pose = [feetAt(0, 0.13, 32), { pitch: 5, place: { hips: { z: 0.05 } } }];

const jumpSquat: Demo = {
  view: [56, 8],
  motion: stages({}, [
    { pose: LOADED, seconds: 0.3, pause: 0.08 },
    { pose: [onTiptoe, ARMS_UP], seconds: 0.25, flows: true },
    {
      pose: [
        feetAt(0.28, 0.13, 45),
        { arms: { forward: 155, out: 14, elbow: 16 }, place: { hips: { z: 0.06 } } },
      ],
      seconds: 0.25,
    },
    { pose: [onTiptoe, ARMS_UP, { legs: { knee: 22 } }], seconds: 0.5, flows: true },
  ]),
  form: JUMP_FORM,
  poster: 2,
};

const BOX = { top: 0.36, z: 0.82 };
const onBox = feetAt(BOX.top, BOX.z);
const hipsAt = (y: number, z: number): Pose => ({ place: { hips: { y, z } } });
const rightFootDown: Pose = [onBox, { rightLeg: { at: [-0.13, 0, 0.13] } }];

const boxJump: Demo = {
  view: [70, 8],
  motion: stages({}, [
    { pose: [feetAt(0, 0.13), { place: { hips: { z: 0.01 } } }], pause: 0.2, seconds: 0.55 },
    { pose: LOADED, seconds: 0.25 },
    {
      pose: [feetAt(0, 0.13, 35), ARMS_UP, { pitch: 14, place: { hips: { z: 0.2 } } }],
      seconds: 0.13,
      flows: true,
    },
    {
      pose: [feetAt(0.33, 0.3, 30), ARMS_UP, hipsAt(1.22, 0.33), { pitch: 18 }],
      seconds: 0.13,
      flows: true,
    },
    {
      pose: [feetAt(0.52, 0.66, 8), ARMS_UP, hipsAt(1.27, 0.44), { pitch: 26, nod: -8 }],
      seconds: 0.13,
      flows: true,
    },
    {
      pose: [onBox, ARMS_UP, hipsAt(1.16, 0.52), { pitch: 32, nod: -16 }],
      seconds: 0.2,
      flows: true,
    },
    { pose: [crouchedAt(BOX.top, BOX.z), ARMS_UP], seconds: 0.6 },
    { pose: [onBox, { place: { hips: { z: 0.7 } } }], pause: 0.2, seconds: 0.45 },
    {
      pose: [
        onBox,
        hipsAt(1.2, 0.58),
        { pitch: 16, rightLeg: { at: [-0.12, BOX.top + 0.05, 0.4], tilt: 25 } },
      ],
      seconds: 0.5,
      flows: true,
    },
    {
      pose: [rightFootDown, hipsAt(0.89, 0.33), { pitch: 16, rightLeg: { tilt: 14 } }],
      seconds: 0.4,
      flows: true,
    },
    {
      pose: [
        rightFootDown,
        hipsAt(0.915, 0.06),
        { pitch: 6, leftLeg: { at: [0.13, BOX.top + 0.03, 0.4], tilt: 15 } },
      ],
      seconds: 0.4,
      flows: true,
    },
  ]),
  props: [box([0, BOX.top, BOX.z - 0.04])],
  form: JUMP_FORM,
  poster: 4,
};

/** A sprinter's arms: the right one is `swing` degrees ahead, and the left as far behind. */
const sprinterArms = (swing: number): Pose => ({
  leftArm: { forward: -swing },
  rightArm: { forward: swing },
});
const leavingTheFloor: Pose = [
  splitStance(),
  sprinterArms(20),
  { leftLeg: { tilt: 16 }, place: { hips: { y: 0.82 } } },
];

const jumpingLunge: Demo = {
  ...lunge(
    stages(
      { pitch: 6, arms: { elbow: 88, hand: 'grip' } },
      bothSides([
        { pose: leavingTheFloor, seconds: 0.38, flows: true },
        {
          pose: [splitStance(), KNEE_DOWN, sprinterArms(45), { place: { hips: { y: 0.57 } } }],
          seconds: 0.3,
        },
        { pose: leavingTheFloor, seconds: 0.25, flows: true },
        {
          pose: [hipsAt(1.1, 0), { legs: { at: [0.11, 0.2, 0.03], tilt: 36, step: 0.02 } }],
          seconds: 0.25,
          flows: true,
        },
      ]),
    ),
  ),
  poster: 1,
};

export const jumps: Demos = {
  'jump-squat': jumpSquat,
  'box-jump': boxJump,
  'jumping-lunge': jumpingLunge,
};
