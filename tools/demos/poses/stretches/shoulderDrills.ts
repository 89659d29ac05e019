import {
  always,
  band,
  bothSides,
  cycle,
  flatBack,
  lerp,
  offset,
  radians,
  rep,
  smoothstep,
  stages,
  standing,
  staysStill,
  sweep,
  tiedTo,
  wall,
  type Demos,
  type Pose,
} from '../../language';
import { HIP_CROP_HEIGHT, staysUpright, straightElbow } from './shared';

/** Circles that grow. Played backward, they are the change of direction. */
function armCircles(progress: number): Pose {
  const angle = radians(810 * progress);
  const size = lerp(10, 48, progress);
  return [
    standing(),
    { arms: { out: 88 + size * Math.sin(angle), across: 8 + size * Math.cos(angle), elbow: 5 } },
  ];
}

function shoulderRoll(angle: number): Pose {
  const [ahead, up] = [Math.cos(radians(angle)), Math.sin(radians(angle))];
  return [
    standing(),
    { curl: 4 * ahead, nod: -4 * ahead, arms: { protract: 24 * ahead, shrug: 10 + 17 * up } },
  ];
}

/** The hands spread as the band passes behind the head, and the arms roll over with it. */
function passThrough(progress: number): Pose {
  const behind = smoothstep(progress, 0.4, 0.8);
  return [
    standing({ width: 0.16 }),
    {
      arms: {
        hand: 'grip',
        forward: lerp(22, 325, progress),
        out: lerp(32, 50, behind),
        elbow: 4,
        palm: -60,
      },
    },
  ];
}

const ARMS_PASSING: Pose = {
  arms: { across: 78, elbow: 24 },
  leftArm: { out: 88 },
  rightArm: { out: 64 },
};

export const shoulderDrills: Demos = {
  'arm-circles': {
    view: [30, 8],
    motion: sweep(armCircles, 3.4),
    form: [staysUpright, straightElbow()],
  },
  'arm-swings': {
    view: [18, 12],
    motion: stages(
      [standing({ width: 0.16 }), { arms: { palm: 70 } }],
      bothSides([
        { pose: { arms: { out: 80, across: -18, elbow: 8, protract: -12 } }, seconds: 0.45 },
        { pose: ARMS_PASSING, seconds: 0.35, flows: true },
        {
          pose: {
            arms: { across: 118, elbow: 92, wrist: 45, protract: 16 },
            leftArm: { out: 86 },
            rightArm: { out: 56, turn: -8 },
          },
          seconds: 0.35,
        },
        { pose: ARMS_PASSING, seconds: 0.45, flows: true },
      ]),
    ),
    poster: 0,
    form: [staysUpright],
  },
  'shoulder-rolls': {
    view: [140, 10, HIP_CROP_HEIGHT],
    motion: cycle(shoulderRoll, 3),
    poster: 1,
    form: [staysUpright, straightElbow()],
  },
  'wall-slides': {
    view: [32, 8],
    motion: rep({
      base: {
        legs: { at: [0.14, 0, 0.4], toeOut: 6, knee: 22 },
        arms: { across: -8, turn: 91, palm: -90, protract: -6 },
        place: { hips: { z: 0 } },
      },
      from: { arms: { out: 72, elbow: 106 } },
      to: { arms: { out: 148, elbow: 32, turn: 96 } },
      seconds: 1.6,
    }),
    props: [wall({ z: -0.11 })],
    poster: 0,
    form: [
      flatBack,
      staysStill('shoulders'),
      always('the hands off the wall', offset('z', 'hands'), [-0.11, -0.02]),
    ],
  },
  'band-pass-through': {
    view: [42, 8],
    motion: sweep(passThrough, 2.4),
    props: [band('leftHand', tiedTo('rightHand'))],
    poster: 0,
    form: [flatBack, straightElbow(), staysStill('head')],
  },
};
