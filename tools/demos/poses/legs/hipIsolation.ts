import {
  ankleCuff,
  balanced,
  cable,
  flatBack,
  handsClasped,
  mat,
  miniBand,
  rep,
  sideLying,
  stages,
  standing,
  staysStill,
  type Demos,
  type Pose,
} from '../../language';

const wide: Pose = { leftLeg: { at: [0.42, 0, 0.13] }, place: { hips: { x: 0.13 } } };
const across: Pose = [wide, { rightLeg: { at: [0.1, 0, 0.13] }, place: { hips: { x: 0.26 } } }];

export const hipIsolation: Demos = {
  'side-lying-leg-raise': {
    view: [-22, 26],
    motion: rep({
      base: [sideLying, { leftLeg: { forward: 30, knee: 65 } }],
      to: { rightLeg: { out: 42 } },
    }),
    props: [mat()],
    form: [staysStill('hips')],
  },
  'band-lateral-walk': {
    view: [28, 8],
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
