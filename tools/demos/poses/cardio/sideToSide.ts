import {
  always,
  bothSides,
  flatBack,
  offset,
  peaks,
  rep,
  stages,
  standing,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';
import { counts, foot, hipsAt, lightFeet, neverJumps } from './footwork';

const crouched: Pose = {
  pitch: 34,
  nod: -22,
  arms: { plumb: true, forward: 18, out: 18, elbow: 25 },
};

/** Over the left foot at `x`, with both arms swung to that side. */
function gliding(x: number): Pose {
  return [
    foot('left', [x, 0, 0]),
    hipsAt([x - 0.06, 0.78, -0.14]),
    {
      twist: 20,
      look: -16,
      rightLeg: { toeOut: -8 },
      leftArm: { forward: -35, out: 48 },
      rightArm: { forward: 42, out: -22, turn: -40, elbow: 40 },
    },
  ];
}

const skaterSteps: Demo = {
  view: [156, 10],
  workingSide: 'left',
  motion: counts(
    crouched,
    [
      [standing({ width: 0.4, toeOut: 14 }), hipsAt([0, 0.78, -0.14])],
      [gliding(0.4), foot('right', [0.52, 0, -0.6], 48)],
    ],
    0.5,
  ),
  form: [neverJumps, flatBack, always('height of the hips', offset('y', 'hips'), [0.75, 0.81])],
  poster: 3,
};

const BOUND = 0.6;
const pushingOff: Pose = [
  foot('left', [BOUND, 0, 0], 22),
  foot('right', [-0.06, 0.2, -0.28], 38),
  hipsAt([0.27, 0.91, -0.06]),
  { pitch: 27, twist: 8, leftArm: { forward: -5, out: 36 }, rightArm: { forward: 32, out: 0 } },
];
const inFlight: Pose = [
  hipsAt([0, 1.03, -0.05]),
  { pitch: 24, legs: { at: [0.36, 0.17, 0.02], tilt: 32 } },
];

const skaterHops: Demo = {
  view: [162, 9],
  workingSide: 'left',
  motion: stages(
    [crouched, { legs: { toeOut: 6 } }],
    bothSides([
      { pose: pushingOff, seconds: 0.25, flows: true },
      {
        pose: [gliding(BOUND), foot('right', [0.72, 0.2, -0.68], 75), { pitch: 42 }],
        pause: 0.12,
        seconds: 0.25,
      },
      { pose: pushingOff, seconds: 0.13, flows: true },
      { pose: inFlight, seconds: 0.13, flows: true },
    ]),
  ),
  form: [flatBack, peaks('height of the lower foot', offset('y', 'soles'), [0.1, 0.3])],
  poster: 5,
};

const SKIP = 0.36;

/** Each foot's place, counted in skips from the middle of the run. */
function shuffled(left: number, right: number): Pose {
  const isGathered = left === right;
  return [
    foot('left', [left * SKIP + 0.19, 0, 0], isGathered ? 14 : 4),
    foot('right', [right * SKIP - 0.19, 0, 0], isGathered ? 14 : 4),
    hipsAt([((left + right) * SKIP) / 2, isGathered ? 0.83 : 0.77, -0.12]),
  ];
}

const lateralShuffle: Demo = {
  view: [16, 8],
  motion: rep({
    base: [
      lightFeet,
      {
        pitch: 26,
        nod: -18,
        legs: { toeOut: 16 },
        arms: { forward: 36, out: 16, elbow: 100, palm: -40 },
      },
    ],
    from: [shuffled(-1, -2), hipsAt([-0.62, 0.73, -0.15])],
    via: [shuffled(-1, -1), shuffled(0, -1), shuffled(0, 0), shuffled(1, 0), shuffled(1, 1)],
    to: [shuffled(2, 1), hipsAt([0.62, 0.73, -0.15])],
    seconds: 1.25,
    pause: 0.08,
  }),
  form: [
    flatBack,
    always('gap between the feet', offset('x', 'leftFoot', 'rightFoot'), [0.3, 0.9]),
  ],
  poster: 2,
};

export const sideToSide: Demos = {
  'skater-steps': skaterSteps,
  'skater-hops': skaterHops,
  'lateral-shuffle': lateralShuffle,
};
