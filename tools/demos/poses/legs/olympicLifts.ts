import {
  FULL_PLATE,
  OVERHAND,
  always,
  barHanging,
  createBarbell,
  bottoms,
  flatBack,
  kneesTrackToes,
  offset,
  squatDepth,
  stages,
  standing,
  type Arm,
  type Demo,
  type Demos,
  type FormRule,
  type Pose,
} from '../../language';
import { frontRack } from './carrying';
import { handsAt } from './hinges';

interface Lift {
  /** From the midline to each hand. */
  grip: number;
  /** How far below the shoulders the bar hangs with that grip. */
  hang: number;
  /** The bend of the knees with the bar on the floor. */
  knee: number;
  /** The arms as the elbows pass round the bar, and as they receive it. */
  turnover: Arm;
  received: Arm;
  /** The body at the bottom of the catch. */
  caught: Pose;
}

function olympicLift(
  { grip, hang, knee, turnover, received, caught }: Lift,
  ...form: FormRule[]
): Demo {
  const onFloor: Pose = {
    pitch: 60,
    solve: ['pitch'],
    curl: -10,
    nod: -22,
    legs: { knee },
    arms: { forward: 0 },
    place: { hands: { y: FULL_PLATE, z: 0.12 } },
  };
  const atKnees: Pose = [
    handsAt(0.11),
    { pitch: 56, curl: -8, nod: -20, legs: { knee: 34 }, arms: { forward: -5 } },
  ];
  const longArms: Arm = {
    ...OVERHAND,
    on: 'chest',
    at: [grip, -hang, 0.125],
    elbowTo: [1, 0, -0.8],
  };
  const atThighs: Pose = [handsAt(0.12), { legs: { knee: 20 }, arms: longArms }];
  const extended: Pose = [atThighs, handsAt(0.15), { pitch: -5, legs: { knee: 8, tilt: 26 } }];
  const elbowsHigh: Pose = [
    handsAt(0.15),
    {
      pitch: -4,
      legs: { knee: 22 },
      arms: { ...longArms, at: [grip, -0.24, 0.16], elbowTo: [1, 0.4, -0.3] },
    },
  ];
  const turning: Pose = [handsAt(0.17), { legs: { knee: 14 }, arms: { ...longArms, ...turnover } }];
  const standingTall: Pose = { arms: received, legs: { knee: 6 }, place: { hips: { z: 0.01 } } };
  return {
    // A rear view shows more of the glutes, but hides the elbows and the bar position in the catch.
    view: [54, 9],
    motion: stages(
      [standing({ width: 0.18, toeOut: 14 }), { arms: barHanging(grip) }],
      [
        { pose: onFloor, pause: 0.35, seconds: 0.5 },
        { pose: atKnees, seconds: 0.3, flows: true },
        { pose: extended, seconds: 0.17, flows: true },
        { pose: [elbowsHigh, { legs: { tilt: 20, knee: 34 } }], seconds: 0.13, flows: true },
        { pose: [turning, { pitch: 8, legs: { knee: 58 } }], seconds: 0.21, flows: true },
        {
          pose: [standingTall, { pitch: 10, legs: { knee: 68 }, place: { hips: { z: -0.08 } } }],
          seconds: 0.35,
          flows: true,
        },
        { pose: [standingTall, caught], pause: 0.1, seconds: 0.85 },
        { pose: standingTall, pause: 0.45, seconds: 0.4 },
        { pose: turning, seconds: 0.2, flows: true },
        { pose: elbowsHigh, seconds: 0.3, flows: true },
        { pose: atThighs, seconds: 0.45 },
        { pose: atKnees, seconds: 0.5, flows: true },
      ],
    ),
    props: [createBarbell({ plate: FULL_PLATE })],
    form: [
      flatBack,
      kneesTrackToes,
      always('the bar ahead of the ankles', offset('z', 'hands', 'ankles'), [-0.06, 0.2]),
      ...form,
    ],
    poster: 6,
  };
}

const CLEAN = {
  grip: 0.3,
  hang: 0.622,
  knee: 90,
  turnover: { at: [0.3, -0.03, 0.2], elbowTo: [0.7, -0.9, 0] },
  received: frontRack,
} as const;
const DEEP_SQUAT: Pose = {
  pitch: 26,
  curl: -8,
  nod: -12,
  legs: { knee: 126 },
  place: { hips: { z: -0.18 } },
};

export const olympicLifts: Demos = {
  'power-clean': {
    ...olympicLift(
      {
        ...CLEAN,
        caught: { pitch: 14, curl: -4, legs: { knee: 72 }, place: { hips: { z: -0.11 } } },
      },
      bottoms('height of the hips over the knees', offset('y', 'hips', 'knees'), [0.08, 0.4]),
    ),
    view: [100, 8],
    props: [createBarbell({ plate: FULL_PLATE, translucentSide: 'left' })],
  },
  clean: olympicLift({ ...CLEAN, caught: DEEP_SQUAT }, squatDepth),
  snatch: olympicLift(
    {
      grip: 0.48,
      hang: 0.54,
      knee: 102,
      turnover: { at: [0.48, 0.16, 0.19], elbowTo: [1, -0.5, -0.4] },
      received: { ...OVERHAND, on: 'chest', at: [0.48, 0.585, -0.05], elbowTo: [1, -0.5, 0] },
      caught: [DEEP_SQUAT, { arms: { at: [0.48, 0.565, -0.16] } }],
    },
    squatDepth,
  ),
};
