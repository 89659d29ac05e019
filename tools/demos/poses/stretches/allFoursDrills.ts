import {
  allFours,
  flatBack,
  mat,
  rep,
  stages,
  staysStill,
  type Demos,
  type Pose,
  type Stage,
} from '../../language';
import { straightElbow, straightKnee } from './shared';

const handsUnderShoulders: Pose = [allFours, { arms: { at: [0.2, 0, 0.53] } }];

function swayed(x: number, z: number): Stage {
  return { pose: { solve: ['pitch', 'spin', 'twist'], place: { hips: { x, z } } }, seconds: 0.9 };
}

export const allFoursDrills: Demos = {
  'cat-cow': {
    view: [82, 14],
    motion: rep({
      base: handsUnderShoulders,
      from: { curl: -32, nod: -14 },
      to: { curl: 56, nod: 30 },
      seconds: 2,
      pause: 0.4,
    }),
    props: [mat()],
    form: [straightElbow(), staysStill('hips')],
  },
  'wrist-rocks': {
    view: [52, 16],
    motion: stages(handsUnderShoulders, [
      swayed(0, 0),
      swayed(0, 0.1),
      swayed(0, -0.12),
      swayed(0.09, 0),
      swayed(-0.09, 0),
    ]),
    props: [mat()],
    poster: 1,
    form: [flatBack, straightElbow(), straightElbow('right')],
  },
  'adductor-rock-back': {
    view: [-24, 12],
    workingSide: 'left',
    motion: rep({
      base: [
        allFours,
        {
          nod: -12,
          arms: { at: [0.2, 0, 0.5] },
          leftLeg: { at: [0.925, 0, 0.04], toeOut: 40, kneeTo: [0, 1, -0.6] },
        },
      ],
      from: { place: { hips: { z: 0.04 } } },
      to: { place: { hips: { z: -0.3 } } },
      seconds: 1.6,
      pause: 0.3,
    }),
    props: [mat()],
    form: [flatBack, straightKnee()],
  },
};
