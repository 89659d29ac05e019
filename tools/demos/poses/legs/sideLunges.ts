import {
  alternate,
  always,
  atTheEnd,
  balanced,
  flatBack,
  handsClasped,
  kneeBend,
  kneesTrackToes,
  peaks,
  rep,
  standing,
  type Demo,
  type Demos,
  type Vec,
} from '../../language';
import { armsAhead } from './carrying';

/** In so wide a stance, the knee arrives over its foot only once the weight has. */
const KNEE_OVER_FOOT = atTheEnd(kneesTrackToes);

const lateralLunge: Demo = {
  view: [22, 8],
  workingSide: 'left',
  motion: rep({
    base: [standing({ width: 0.09, toeOut: 3 }), { arms: handsClasped, legs: { step: 0.02 } }],
    from: { place: { hips: { x: 0, z: 0 } } },
    via: [
      { pitch: 6, leftLeg: { at: [0.48, 0.09, 0.13] }, place: { hips: { x: 0.12, z: -0.01 } } },
      {
        pitch: 18,
        nod: -8,
        leftLeg: { at: [0.86, 0, 0.13], toeOut: 8 },
        rightLeg: { knee: 5 },
        place: { hips: { x: 0.42, z: -0.08 } },
      },
    ],
    to: {
      pitch: 40,
      nod: -22,
      leftLeg: { at: [0.86, 0, 0.13], toeOut: 8 },
      rightLeg: { knee: 5 },
      place: { hips: { x: 0.655, z: -0.22 } },
    },
    seconds: 1.5,
  }),
  form: [flatBack, KNEE_OVER_FOOT, always('bend of the trailing knee', kneeBend('right'), [0, 20])],
};

const WIDE_HEEL: Vec = [0.51, 0, -0.05];

const cossackSquat: Demo = {
  view: [14, 8],
  workingSide: 'left',
  motion: alternate(
    rep({
      base: { arms: armsAhead, legs: { heelAt: WIDE_HEEL, toeOut: 22 }, rightLeg: { knee: 6 } },
      from: { place: { hips: { x: 0, z: 0 } } },
      to: {
        pitch: 34,
        nod: -22,
        rightLeg: { tilt: -62, toeOut: 66 },
        place: { hips: { x: 0.385, z: -0.17 } },
      },
      seconds: 1.35,
      pause: 0.1,
    }),
  ),
  form: [flatBack, KNEE_OVER_FOOT, balanced, peaks('knee bend', kneeBend(), [115, 150])],
};

export const sideLunges: Demos = { 'lateral-lunge': lateralLunge, 'cossack-squat': cossackSquat };
