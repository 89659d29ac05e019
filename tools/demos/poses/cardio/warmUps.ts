import {
  INSET,
  VIEW,
  alternate,
  balanced,
  flatBack,
  kneeBend,
  kneesTrackToes,
  peaks,
  rep,
  standing,
  type Demo,
  type Demos,
  type Path,
  type Pose,
  type View,
} from '../../language';
import { counts, foot, hipsAt, lightFeet, neverJumps, staysTall } from './footwork';

/** Out and back on the left, and then on the right, in time with music. */
function eachSide(view: View, path: Path): Demo {
  return {
    view,
    motion: alternate(rep({ seconds: 0.46, pause: 0, ...path })),
    form: [neverJumps, staysTall, flatBack],
    poster: 1,
  };
}

const feetUnderHips: Pose = [standing({ width: 0.1 }), lightFeet, hipsAt([0, 0.915, 0])];

const stepJacks = eachSide([150, 8], {
  base: [feetUnderHips, standing({ width: 0.08 }), { arms: { across: 8, elbow: 12 } }],
  to: [
    foot('left', [0.5, 0, 0], 32),
    hipsAt([-0.02, 0.88, -0.02]),
    { arms: { out: 162, turn: 85, elbow: 22 } },
  ],
  seconds: 0.58,
});

const heelDigs = eachSide([74, 8], {
  base: [feetUnderHips, { arms: { hand: 'grip', palm: 70, elbow: 18 } }],
  from: { leftLeg: { heelAt: [0.081, 0, -0.054] } },
  to: [
    hipsAt([-0.04, 0.85, -0.04]),
    {
      pitch: 6,
      leftLeg: { heelAt: [0.09, 0, 0.35], tilt: -38 },
      arms: { forward: 12, elbow: 130 },
    },
  ],
});

const kneeLiftAndPull = eachSide(VIEW.threeQuarter, {
  base: [feetUnderHips, { arms: { hand: 'grip', on: 'chest', elbowTo: [0.6, -1, 0.3] } }],
  from: { arms: { at: [0.24, 0.65, 0.14], elbowTo: [0.7, -0.2, 1] } },
  to: [
    foot('left', [0.09, 0.42, 0.3], 25),
    hipsAt([-0.06, 0.922, 0]),
    { arms: { at: [0.27, -0.1, 0.27], elbowTo: [0.2, -1, -0.3] } },
  ],
  seconds: 0.58,
});

const WIDE = 0.27;

const stepAndCurl: Demo = {
  view: VIEW.rearQuarter,
  workingSide: 'left',
  motion: counts(
    [standing({ width: WIDE }), { pitch: 5, arms: { hand: 'grip' } }],
    [
      [hipsAt([0, 0.87, -0.02]), { arms: { forward: 85, elbow: 12 } }],
      [
        hipsAt([-0.2, 0.92, 0]),
        {
          leftLeg: { forward: 0, out: 9, knee: 118, ankle: 22 },
          arms: { forward: -38, out: 16, elbow: 100 },
        },
      ],
    ],
  ),
  form: [neverJumps, staysTall, peaks('knee bend', kneeBend(), [100, 135])],
  poster: 1,
};

const squatAndReach: Demo = {
  view: VIEW.threeQuarter,
  motion: rep({
    base: [standing({ width: 0.21, toeOut: 14 }), { arms: { plumb: true } }],
    from: [hipsAt([0, 0.56, -0.22]), { pitch: 36, nod: -18, arms: { forward: 24, out: -7 } }],
    via: [[hipsAt([0, 0.86, -0.07]), { pitch: 12, arms: { forward: 75, elbow: 30 } }]],
    to: [hipsAt([0, 0.97, 0.07]), { nod: -10, legs: { tilt: 28 }, arms: { forward: 172 } }],
    seconds: 0.92,
    pause: 0.05,
  }),
  form: [flatBack, kneesTrackToes, balanced, neverJumps],
  poster: 0,
};

export const warmUps: Demos = {
  'step-jacks': { ...stepJacks, workingSide: { abductors: 'left' } },
  'heel-digs': { ...heelDigs, workingSide: 'left' },
  'knee-lift-and-pull': {
    ...kneeLiftAndPull,
    workingSide: { 'hip-flexors': 'left' },
    inset: INSET.frontOfHips,
  },
  'step-and-curl': stepAndCurl,
  'squat-and-reach': squatAndReach,
};
