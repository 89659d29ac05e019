import {
  VIEW,
  always,
  barAtShoulders,
  createBarbell,
  dumbbells,
  flatBack,
  kneesTrackToes,
  locksOut,
  rack,
  squatDepth,
  stages,
  standing,
  trunkLean,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';
import { dumbbellsOnShoulders } from './carrying';
import { SQUAT_FORM, SQUAT_STANCE } from './squat';

const TALL: Pose = { legs: { knee: 6 }, place: { hips: { z: 0.01 } } };

const thruster: Demo = {
  view: VIEW.threeQuarter,
  motion: stages(
    [SQUAT_STANCE, TALL, { arms: dumbbellsOnShoulders }],
    [
      { pose: {}, seconds: 1 },
      {
        pose: { pitch: 26, nod: -20, legs: { knee: 122 }, place: { hips: { z: -0.2 } } },
        seconds: 0.55,
      },
      {
        pose: { legs: { knee: 12 }, arms: { at: [0.215, 0.15, 0.13] } },
        seconds: 0.4,
        flows: true,
      },
      {
        pose: { arms: { at: [0.22, 0.69, 0.01], elbowTo: [0.5, 0, 1] } },
        pause: 0.25,
        seconds: 0.75,
      },
    ],
  ),
  props: [dumbbells()],
  form: [...SQUAT_FORM, squatDepth, locksOut('elbow')],
  poster: 3,
};

const dip: Pose = { legs: { knee: 50 }, place: { hips: { z: -0.03 } } };
const pastTheFace: Pose = { nod: -14, arms: { at: [0.29, 0.26, 0.14], elbowTo: [0.5, -0.7, 0.8] } };

const pushPress: Demo = {
  view: [40, 8],
  motion: stages(
    [standing({ width: 0.16, toeOut: 14 }), TALL, { arms: barAtShoulders }],
    [
      { pose: {}, pause: 0.3, seconds: 0.45 },
      { pose: dip, seconds: 0.2 },
      {
        pose: { nod: -10, legs: { tilt: 8, knee: 12 }, arms: { at: [0.29, 0.07, 0.15] } },
        seconds: 0.13,
        flows: true,
      },
      { pose: [pastTheFace, { legs: { tilt: 14 } }], seconds: 0.35, flows: true },
      { pose: { arms: { at: [0.29, 0.68, 0], elbowTo: [1, 0, 0.5] } }, pause: 0.45, seconds: 0.6 },
      { pose: pastTheFace, seconds: 0.35, flows: true },
      { pose: [dip, { legs: { knee: 38 } }], seconds: 0.4 },
    ],
  ),
  props: [createBarbell(), rack({ z: -0.6 })],
  form: [
    flatBack,
    kneesTrackToes,
    locksOut('elbow'),
    always('lean of the trunk', trunkLean, [0, 5]),
  ],
  poster: 4,
};

export const legDrivenPresses: Demos = { 'dumbbell-thruster': thruster, 'push-press': pushPress };
