import {
  always,
  balanced,
  bothSides,
  handsOnHips,
  kneeBend,
  offset,
  peaks,
  radians,
  rep,
  stages,
  standing,
  staysStill,
  sweep,
  type Demos,
  type Pose,
} from '../../language';
import { staysUpright } from './shared';

/** One lap of the hips under a still head. Played backward, it is the change of direction. */
function hipCircle(progress: number): Pose {
  const angle = radians(360 * progress);
  const [aside, behind] = [Math.cos(angle), Math.sin(angle)];
  return [
    standing({ width: 0.25, toeOut: 12 }),
    {
      roll: -5 * aside,
      pitch: 10 * behind,
      solve: ['bend', 'curl'],
      arms: handsOnHips,
      place: { hips: { x: 0.13 * aside, z: 0.02 - 0.12 * behind }, head: { x: 0, z: 0.04 } },
    },
  ];
}

const TURNED_LEFT: Pose = {
  yaw: 24,
  twist: 36,
  look: 12,
  leftArm: { forward: -36, out: 8, turn: -96, elbow: 88, wrist: -20 },
  rightArm: { forward: 42, out: -14, turn: -92, elbow: 76, wrist: 35 },
  rightLeg: { tilt: 34, toeOut: -24 },
};

export const spineDrills: Demos = {
  'hip-circles': {
    view: [32, 12],
    motion: sweep(hipCircle, 2.8),
    form: [balanced, staysStill('head', 0.06)],
  },
  'standing-torso-twist': {
    view: [8, 10],
    motion: stages(
      [standing({ width: 0.24 }), { place: { hips: { x: 0, y: 0.905, z: 0.03 } } }],
      bothSides([
        { pose: { arms: { out: 42, turn: -40, elbow: 34 } }, seconds: 0.65, flows: true },
        { pose: TURNED_LEFT, seconds: 0.65 },
      ]),
    ),
    form: [staysUpright, peaks('lift of the heel', offset('y', 'rightHeel'), [0.05, 0.15])],
  },
  'standing-roll-down': {
    view: [100, 8],
    motion: rep({
      base: [standing(), { legs: { knee: 16 }, arms: { plumb: true, forward: 4, out: 7 } }],
      from: { place: { hips: { z: 0.02 } } },
      via: [
        { curl: 14, nod: 42, place: { hips: { z: 0.01 } } },
        { pitch: 16, curl: 62, nod: 36, legs: { knee: 22 }, place: { hips: { z: -0.07 } } },
      ],
      to: { pitch: 60, curl: 64, nod: 22, legs: { knee: 30 }, place: { hips: { z: -0.14 } } },
      seconds: 2.8,
      pause: 0.5,
    }),
    form: [balanced, always('the bend of the knees', kneeBend(), [10, 40])],
  },
};
