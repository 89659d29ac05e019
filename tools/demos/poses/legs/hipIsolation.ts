import {
  INSET,
  allFours,
  always,
  ankleCuff,
  balanced,
  cable,
  flatBack,
  gap,
  handsClasped,
  handsOnHips,
  locksOut,
  mat,
  miniBand,
  offset,
  peaks,
  rep,
  sideLying,
  stages,
  standing,
  staysStill,
  type Demos,
  type Pose,
} from '../../language';

const wide: Pose = { leftLeg: { at: [0.48, 0, 0.13] }, place: { hips: { x: 0.16 } } };
const across: Pose = [wide, { rightLeg: { at: [0.16, 0, 0.13] }, place: { hips: { x: 0.32 } } }];

export const hipIsolation: Demos = {
  'side-lying-leg-raise': {
    view: [-148, 28],
    workingSide: 'right',
    motion: rep({
      base: [sideLying, { leftLeg: { forward: 30, knee: 65 } }],
      to: { rightLeg: { out: 42 } },
    }),
    props: [mat()],
    form: [staysStill('hips')],
  },
  clamshell: {
    view: [-144, 32],
    workingSide: 'right',
    motion: rep({
      base: [
        sideLying,
        {
          legs: { forward: 48, knee: 96 },
          leftLeg: { out: -2, across: 2, turn: 4 },
          rightLeg: { out: -6 },
          rightArm: handsOnHips,
        },
      ],
      to: { rightLeg: { across: -48, out: -10 } },
      pause: 0.25,
    }),
    props: [mat()],
    form: [
      staysStill('hips'),
      always('gap between the heels', gap('leftHeel', 'rightHeel'), [0, 0.15]),
    ],
  },
  'inner-thigh-lift': {
    view: [-54, 34],
    inset: INSET.innerThighs,
    workingSide: 'left',
    motion: rep({
      base: [sideLying, { rightLeg: { at: [-0.42, 0, 0.36], toeOut: 40, kneeTo: [1, 0, 0.9] } }],
      from: { leftLeg: { out: -8 } },
      to: { leftLeg: { out: -21 } },
      seconds: 1,
      pause: 0.3,
    }),
    props: [mat()],
    form: [
      staysStill('hips'),
      peaks('height of the lower ankle', offset('y', 'leftAnkle'), [0.2, 0.35]),
    ],
  },
  'donkey-kick': {
    view: [106, 14],
    workingSide: 'left',
    motion: rep({
      base: [allFours, { leftLeg: { forward: -14, knee: 92, ankle: 20, plumb: true } }],
      to: { leftLeg: { forward: -90, knee: 90, ankle: 0 } },
      seconds: 1.1,
    }),
    props: [mat()],
    form: [flatBack, staysStill('hips'), locksOut('hip')],
  },
  'band-lateral-walk': {
    view: [160, 9],
    workingSide: 'both',
    motion: stages(
      [
        standing({ width: 0.16, toeOut: 4 }),
        {
          pitch: 26,
          nod: -14,
          arms: handsClasped,
          legs: { step: 0.05 },
          place: { hips: { x: 0, y: 0.8, z: -0.12 } },
        },
      ],
      [{ pose: {} }, { pose: wide }, { pose: across }, { pose: wide }],
    ),
    props: [miniBand('thighs')],
    form: [flatBack, balanced],
    poster: 1,
  },
  'cable-glute-kickback': {
    view: [112, 8],
    workingSide: 'left',
    motion: rep({
      base: [
        standing({ width: 0.1 }),
        {
          pitch: 28,
          nod: -10,
          arms: { at: [0.18, 1.2, 0.66], hand: 'grip' },
          rightLeg: { knee: 14 },
          place: { hips: { x: -0.04, z: -0.06 } },
        },
      ],
      from: { leftLeg: { forward: 52, knee: 42, ankle: -8 } },
      to: { leftLeg: { forward: -12, knee: 14, ankle: -4 } },
    }),
    props: [cable([0, 0.14, 0.51], ankleCuff('left'))],
    form: [flatBack, staysStill('hips')],
  },
};
