import {
  createEllipse,
  FIST,
  GOLD,
  GRIPPING_HAND,
  OPEN_HAND,
  taperLines,
  WOOD,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { CUPPED_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { RIM_COLOR } from '../parts/castParts';

const WINE = '#A02C50';
const CORNFLOWER = '#7C94DC';
const CRUST = '#DC9440';
const FLOUR = '#FFFBF2';

const WRAPPED_PUFF: HairStyle = {
  label: 'Wrapped puff',
  back: [
    {
      kind: 'curls',
      outline: 'M-30 -110C-30 -190 90 -206 144 -144C184 -96 160 -24 100 -16L-26 -100',
      curlSize: 22,
      highlights: 'M10 -150Q80 -186 130 -124M70 -140Q130 -116 138 -64',
      strands: 'M50 -160Q130 -150 150 -90',
    },
  ],
  front: [
    {
      kind: 'curls',
      outline:
        'M-84 -4C-98 -70 -50 -104 4 -104C60 -104 104 -70 96 0L76 8C66 -34 40 -58 -10 -60C-50 -58 -72 -40 -80 -4',
      curlSize: 14,
      highlights: '',
      strands: '',
    },
  ],
};

const HEADWRAP: FigurePart[] = [
  {
    shape:
      'M-90 -30C-108 -96 -56 -138 6 -136C70 -132 118 -80 104 -4C80 -44 40 -74 -20 -76Q-66 -70 -90 -30Z',
    lines: 'M-24 -96Q50 -100 102 -36M-16 -112Q50 -122 92 -80',
    depth: 14,
    color: WINE,
  },
  {
    shape:
      'M-42 -106C-76 -88 -126 -92 -142 -126C-112 -152 -64 -140 -42 -112C-52 -150 -30 -184 8 -188C22 -156 2 -118 -32 -104Z',
    lines: 'M-54 -112Q-86 -122 -116 -122M-34 -120Q-22 -148 -6 -166',
    depth: 9,
    color: '#C03C64',
  },
  { shape: createEllipse(-40, -104, 18, 16), depth: 6, color: WINE },
  { cord: 'M80 56h.1', width: 12, color: GOLD },
];

const PINAFORE: FigurePart[] = [
  {
    shape:
      'M-30 140C-70 150 -106 154 -130 172C-130 230 -166 280 -150 340L-136 400C-170 450 -180 520 -180 600L212 600C212 520 200 450 168 400C190 320 160 230 162 168C134 152 96 146 60 134Q50 190 8 196Q-28 186 -30 140Z',
    pattern: [
      {
        stripe: range(-160, 200, 40)
          .map((x) => `M${x} 130V600M-180 ${x + 330}H210`)
          .join(''),
        width: 15,
        opacity: 0.25,
        color: FLOUR,
      },
    ],
    depth: 13,
  },
  {
    shape:
      'M-72 148Q-104 130 -116 152Q-146 154 -136 184Q-152 206 -128 220Q-132 250 -96 256ZM102 142Q134 124 146 146Q178 148 168 178Q184 200 160 214Q162 246 120 252Z',
    lines:
      'M-116 152L-100 164L-86 172M-128 220L-110 218L-96 218M146 146L130 158L116 166M160 214L142 212L126 212',
    depth: 6,
    color: FLOUR,
  },
  {
    shape:
      'M-80 148L-58 146L-56 236Q6 252 82 232L86 140L110 142L126 260Q140 330 118 396Q170 470 170 600L-146 600Q-146 470 -100 400Q-130 330 -102 260Z',
    shadow: 'M-120 340Q0 390 136 332L120 400L-104 404Z',
    pattern: [
      { cord: 'M-120 400Q10 424 140 396', width: 18, color: WINE },
      {
        motif: 'M0 0Q4 -14 18 -13Q14 -1 0 0Q14 1 18 13Q4 14 0 0Z',
        along: 'M4 330L8 274',
        spacing: 15,
        color: GOLD,
      },
    ],
    depth: 12,
    color: '#F6EAD4',
  },
];

const BAKERS_SHOVEL: FigurePart[] = [
  { cord: 'M0 330L0 -200', width: 17, color: WOOD },
  {
    shape: 'M-10 -170Q-16 -196 -54 -208L-58 -340Q0 -376 58 -340L54 -208Q16 -196 10 -170Z',
    lines: 'M-28 -220Q-34 -270 -28 -320M8 -210Q0 -250 6 -290M32 -230Q36 -270 32 -310',
    pattern: [
      {
        patch: 'M-60 -370H60V-318Q30 -300 10 -322Q-24 -296 -60 -324Z',
        opacity: 0.75,
        color: FLOUR,
      },
    ],
    depth: 11,
    color: '#DCAC6C',
  },
];

const LOAF: FigurePart[] = [
  {
    shape: 'M-84 -20C-96 -92 62 -100 56 -22Q-14 4 -84 -20Z',
    pattern: [
      {
        patch: taperLines(
          'M-58 -36Q-54 -58 -38 -70M-26 -30Q-20 -56 -4 -72M8 -30Q14 -50 26 -62',
          16,
        ),
        color: '#FCE8B8',
      },
    ],
    depth: 12,
    color: CRUST,
  },
];

const BUNCE: Figure = {
  head: {
    skinColor: '#925C3A',
    face: 'heavy',
    nose: 'broad',
    eyeShape: 'round',
    eyeColor: '#74401E',
    hair: WRAPPED_PUFF,
    hairColor: '#44323E',
    browWidth: 4.5,
    rimColor: RIM_COLOR,
  },
  neckWidth: 82,
  shoulders: { far: [-128, 214], near: [160, 210] },
  arms: {
    color: CORNFLOWER,
    width: 98,
    cuffWidth: 98,
    handScale: 1,
    sleeveRatio: 0.2,
    cuffColor: '#C4D0F4',
  },
  layers: {
    torso: PINAFORE,
    skin: [
      { glow: [-66, 62, 24, 20], color: '#D0584C' },
      { glow: [42, 60, 32, 20], color: '#D0584C' },
      {
        patch: taperLines('M-40 110Q-10 120 24 108M2 60Q14 66 18 78M-38 62Q-46 68 -46 78', 2.6),
        opacity: 0.6,
        color: '#40201C',
      },
    ],
    hat: HEADWRAP,
  },
  transform: 'translate(-2 4) scale(0.9)',
};

const PLANTED_SHOVEL = poseArm([-180, 400], GRIPPING_HAND, [-226, 256], 1, BAKERS_SHOVEL);

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'grin', mouthScale: 1.05, lidDrop: [0.3, 0.32], irisScale: 0.86, tilt: 5 },
    far: PLANTED_SHOVEL,
    near: poseArm([240, 384], RESTING_HAND, [108, 410], -76),
    layers: { front: [placeParts(LOAF, [150, 396], -14, 1.15)] },
  },
  happy: {
    face: { mouthScale: 1.4, tilt: 10 },
    far: PLANTED_SHOVEL,
    near: poseArm([216, 400], CUPPED_HAND, [224, 230], 0, [
      {
        stripe: 'M-36 -96q-14 -16 0 -32t0 -30M4 -98q-14 -16 0 -32t0 -36',
        width: 7,
        opacity: 0.5,
        color: FLOUR,
      },
      ...LOAF,
    ]),
  },
  fierce: {
    face: { mouth: 'snarl', mouthScale: 1.2, lidDrop: [0.5, 0.16], irisScale: 0.72, tilt: -6 },
    far: PLANTED_SHOVEL,
    near: poseArm([268, 290], FIST, [240, 116], -16),
  },
  sad: {
    face: { lidDrop: [0.3, 0.52], irisScale: 0.92, mouthScale: 1.2, hasTears: true, tilt: -12 },
    far: poseArm([-186, 410], GRIPPING_HAND, [-204, 316], 0, BAKERS_SHOVEL),
    near: poseArm([190, 340], RESTING_HAND, [92, 140], -22),
  },
  surprised: {
    face: { lidDrop: [-0.04, -0.04], irisScale: 0.68, mouthScale: 1.4, tilt: 0 },
    lean: 2,
    far: PLANTED_SHOVEL,
    near: poseArm([222, 400], OPEN_HAND, [246, 236], 10),
    layers: { front: [placeParts(LOAF, [236, 96], 28, 0.8)] },
  },
};

export default function drawBunce(expression: Expression): Drawing {
  return drawFigure(BUNCE, POSES, expression);
}
