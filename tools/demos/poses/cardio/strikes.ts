import {
  INSET,
  SIDES,
  alternate,
  always,
  bottoms,
  elbowBend,
  kneeBend,
  offset,
  peaks,
  rep,
  stages,
  standing,
  type Demo,
  type Demos,
  type Pose,
  type Stage,
} from '../../language';
import { foot, hipsAt, neverJumps, softKnees } from './footwork';

const guard: Pose = {
  nod: 6,
  arms: { on: 'chest', at: [0.11, 0.12, 0.22], hand: 'grip', elbowTo: [0.25, -1, 0.1] },
};

/** Side on with the left foot leading. Each foot is `lead` or `rear` metres ahead of its start. */
function boxing(lead: number, rear: number): Pose {
  return [
    foot('left', [0.08, 0, 0.22 + lead]),
    foot('right', [-0.2, 0, -0.26 + rear], 16),
    hipsAt([-0.02, 0.87, (lead + rear) / 2]),
    { pitch: 7, yaw: -28, look: 26, leftLeg: { toeOut: -12 }, rightLeg: { toeOut: 35 } },
  ];
}

const jab: Pose = {
  yaw: -38,
  twist: -14,
  look: 48,
  leftArm: { at: [0.59, 0.14, 0.47], palm: -80, elbowTo: [0.6, -1, -0.3] },
};
const cross: Pose = {
  yaw: 6,
  twist: 22,
  look: -26,
  rightLeg: { toeOut: 2, tilt: 42 },
  rightArm: { at: [0.36, 0.16, 0.6], palm: -80, elbowTo: [0.6, -1, 0] },
};

/** A jab and a cross, thrown `ahead` metres from the start. */
function flurry(ahead: number): Stage[] {
  const stance = boxing(ahead, ahead);
  return [
    { pose: stance, seconds: 0.25 },
    { pose: [stance, jab], pause: 0.04, seconds: 0.25 },
    { pose: stance, seconds: 0.29, flows: true },
    { pose: [stance, cross], pause: 0.04, seconds: 0.33 },
    { pose: stance, seconds: 0.25 },
  ];
}

const shadowBoxing: Demo = {
  // From the right, which is the way that a boxer's chest faces.
  view: [-58, 8],
  motion: stages(
    [guard, { legs: { step: 0.035 } }],
    [
      ...flurry(0),
      { pose: boxing(0.16, 0), seconds: 0.25, flows: true },
      ...flurry(0.16),
      { pose: boxing(0.16, 0), seconds: 0.25, flows: true },
    ],
  ),
  form: [
    softKnees,
    ...SIDES.map((side) => bottoms(`${side} elbow bend`, elbowBend(side), [10, 35])),
  ],
  poster: 1,
};

const frontKicks: Demo = {
  view: [60, 8],
  workingSide: 'left',
  motion: alternate(
    rep({
      base: [standing({ width: 0.11 }), guard, hipsAt([-0.07, 0.915, 0])],
      from: hipsAt([0, 0.905, 0]),
      via: [{ pitch: -3, leftLeg: { forward: 88, knee: 112, ankle: 5 } }],
      to: { pitch: -10, leftLeg: { forward: 74, knee: 18, ankle: -8 } },
      seconds: 0.67,
      pause: 0.06,
    }),
  ),
  form: [softKnees, neverJumps, peaks('height of the kick', offset('y', 'leftAnkle'), [0.4, 0.95])],
  poster: 2,
};

const kneeStrikes: Demo = {
  view: [62, 8],
  inset: INSET.frontOfHips,
  workingSide: { 'hip-flexors': 'left', glutes: 'right' },
  motion: rep({
    base: [foot('right', [-0.09, 0, 0]), { arms: { hand: 'grip', out: 0, width: 0.1 } }],
    from: [
      foot('left', [0.1, 0, -0.66], 48),
      hipsAt([-0.04, 0.85, -0.13]),
      { pitch: 24, arms: { forward: 158, elbow: 12 } },
    ],
    to: [
      hipsAt([-0.05, 0.89, -0.03]),
      {
        pitch: 2,
        curl: 12,
        leftLeg: { forward: 104, out: -3, knee: 118, ankle: 35 },
        arms: { forward: 26, elbow: 68 },
      },
    ],
    seconds: 0.46,
    pause: 0.04,
  }),
  form: [neverJumps, always('bend of the standing knee', kneeBend('right'), [20, 60])],
};

export const strikes: Demos = {
  'shadow-boxing': shadowBoxing,
  'front-kicks': frontKicks,
  'knee-strikes': kneeStrikes,
};
