import {
  createEllipse,
  GOLD,
  IVORY,
  LEATHER,
  OPEN_HAND,
  type Drawing,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { HALF_MOON_GLASSES } from '../../../parts/accessories';
import { CUPPED_HAND, PINCHING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { FISHBONE_BADGE, RIM_COLOR } from '../parts/castParts';

const PINK = '#F490B4';
const WHITE_HAIR = '#F6F2F4';

const CURLS: HairStyle = {
  label: 'Set curls',
  front: [
    {
      kind: 'curls',
      outline:
        'M-90 34C-122 -10 -112 -92 -50 -116C10 -136 92 -122 114 -62C124 -30 120 0 104 16Q86 -6 74 2C68 -30 54 -56 24 -62Q-4 -60 -16 -70C-44 -62 -72 -46 -80 -8L-84 28',
      curlSize: 26,
      highlights: '',
      strands: 'M-98 -10C-90 -110 70 -130 102 -20M-30 -110Q30 -124 76 -98',
    },
  ],
};

/** Its radius is 30. */
function createWoolBall(color: string): FigurePart[] {
  return [
    {
      shape: createEllipse(0, 0, 30),
      lines:
        'M-26 -14Q0 -12 18 24M-18 -24Q10 -18 26 14M-4 -30Q20 -22 30 0M-28 8Q-18 -2 -10 -6M-20 22Q-10 8 0 2M-6 29Q0 18 8 12',
      depth: 7,
      color,
    },
  ];
}

const KNITTING_NEEDLE: FigurePart[] = [
  { shape: 'M-150 0L-128 -4L140 -4L140 4L-128 4Z', color: '#E4C088' },
  { cord: 'M142 0h.1', width: 19, color: '#38C4BC' },
];

const WOUND_BUN: FigurePart[] = [
  placeParts(KNITTING_NEEDLE, [10, -166], -18),
  placeParts(KNITTING_NEEDLE, [10, -166], 200),
  {
    shape: createEllipse(10, -160, 92, 70),
    lines:
      'M-74 -186Q10 -190 70 -108M-50 -212Q40 -206 90 -128M-10 -228Q70 -216 101 -156M-80 -146Q-60 -170 -36 -182M-62 -118Q-40 -154 -6 -170M-30 -100Q-10 -138 22 -154',
    depth: 16,
    color: WHITE_HAIR,
  },
];

const TINY_HAT: FigurePart[] = [
  {
    shape: 'M-66 -4Q-44 -12 -36 -34Q0 -66 36 -34Q44 -12 66 -4Q0 22 -66 -4Z',
    depth: 7,
    color: '#444064',
  },
  { cord: 'M-66 -4Q-44 -12 -36 -34Q0 -66 36 -34Q44 -12 66 -4', width: 4, color: GOLD },
  placeParts(FISHBONE_BADGE, [0, -18], 0, 0.78),
];

const CARDIGAN: FigurePart[] = [
  {
    shape: 'M-124 420L154 420L184 580L-154 580Z',
    lines: 'M-70 470L-76 510L-82 560M90 470L96 510L102 560',
    depth: 13,
    color: '#36788C',
  },
  {
    shape:
      'M-20 126C-60 132 -96 146 -112 176C-150 250 -166 360 -138 440Q14 490 168 436C196 360 180 250 142 172C124 142 86 128 50 120Z',
    shadow: 'M130 160Q170 320 100 420L0 470L200 470L200 160Z',
    pattern: [
      {
        stripe:
          'M-160 372l20 16l20 -12l20 18l20 -14l20 18l20 -14l20 16l20 -14l20 14l20 -16l20 14l20 -18l20 14l20 -18l20 12l20 -18l20 10',
        width: 7,
        color: IVORY,
      },
      { cord: 'M-146 428Q14 478 176 424M4 170Q-14 320 -2 460', width: 20, color: '#DC6C98' },
      { cord: 'M-1 220h.1M-5 264h.1M-6 410h.1', width: 12, color: IVORY },
      { cord: 'M116 140C80 260 -20 350 -160 376', width: 34, color: LEATHER },
    ],
    depth: 13,
  },
  placeParts(createWoolBall('#38C4BC'), [84, 216]),
  placeParts(createWoolBall('#FFD050'), [38, 274]),
  placeParts(createWoolBall('#8C78E8'), [-22, 322]),
  placeParts(createWoolBall('#F0584C'), [-88, 354]),
  {
    shape:
      'M-36 116Q-70 130 -64 152Q-70 176 -46 178Q-36 200 -16 186Q2 190 6 164Q14 190 34 182Q56 194 66 172Q92 168 86 144Q90 122 62 108Z',
    depth: 7,
    color: IVORY,
  },
  { cord: 'M6 160h.1', width: 20, color: GOLD },
];

const SHOUT_WAVES: FigurePart = {
  patch:
    'M-124 20L-236 -40L-206 -4L-256 -6ZM-134 -30L-190 -118L-186 -76L-222 -100ZM150 20L262 -40L232 -4L282 -6ZM156 -30L212 -118L208 -76L244 -100Z',
  color: '#FFE070',
};

const ODD: Figure = {
  head: {
    age: 'elder',
    skinColor: '#9E6842',
    face: 'round',
    nose: 'broad',
    eyeShape: 'gentle',
    eyeColor: '#7A4420',
    hair: CURLS,
    hairColor: WHITE_HAIR,
    browWidth: 5,
    browColor: '#54485A',
    glasses: HALF_MOON_GLASSES,
    rimColor: RIM_COLOR,
  },
  neckWidth: 64,
  shoulders: { far: [-100, 200], near: [130, 196] },
  arms: { color: PINK, width: 76, cuffWidth: 56, handScale: 0.76, cuffColor: '#DC6C98' },
  layers: {
    behindHead: WOUND_BUN,
    torso: CARDIGAN,
    skin: [
      { glow: [44, 70, 30, 22], color: '#E06460' },
      { glow: [-66, 70, 22, 20], color: '#E06460' },
    ],
    face: [{ cord: 'M80 58h.1', width: 14, color: IVORY }],
    hat: [placeParts(TINY_HAT, [-10, -226], -12)],
  },
  transform: 'translate(0 26) scale(0.86)',
};

const WOOL_IN_HAND = poseArm([200, 334], CUPPED_HAND, [112, 350], -40, [
  placeParts(createWoolBall('#70D070'), [-14, -34], 0, 1.6),
]);

const POSES: FigurePoses = {
  calm: {
    face: { mouthScale: 1.5, lidDrop: [0, 0.04], irisScale: 1.04, tilt: 5 },
    far: poseArm([-168, 286], RESTING_HAND, [-96, 134], 10),
    near: WOOL_IN_HAND,
  },
  happy: {
    face: { mouthScale: 1.15, tilt: 11 },
    lean: 1,
    far: poseArm([-182, 312], OPEN_HAND, [-226, 180], -22),
    near: poseArm([186, 296], RESTING_HAND, [104, 140], -22),
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 1.6, lidDrop: [0.44, -0.2], irisScale: 0.7, tilt: -2 },
    head: { face: 'heavy' },
    lean: -2,
    far: poseArm([-206, 260], OPEN_HAND, [-136, 112], -14),
    near: poseArm([226, 256], OPEN_HAND, [124, 122], 10),
    layers: { back: [SHOUT_WAVES], hat: [placeParts(TINY_HAT, [84, -232], 34)] },
  },
  sad: {
    face: { lidDrop: [0.2, 0.44], mouthScale: 1.25, hasTears: true, tilt: -10 },
    far: poseArm([-160, 306], PINCHING_HAND, [-110, 160], 10, [
      {
        shape: 'M0 -24L-58 -40Q-44 -60 -50 -84Q-24 -86 -6 -120Q14 -92 40 -86Q26 -56 0 -24Z',
        lines: 'M-2 -34Q-16 -60 -14 -90',
        depth: 8,
        color: IVORY,
      },
    ]),
    near: WOOL_IN_HAND,
    layers: { hat: [placeParts(TINY_HAT, [-56, -208], -40)] },
  },
  surprised: {
    face: { lidDrop: [-0.3, -0.4], irisScale: 0.72, mouthScale: 1.15, tilt: 1 },
    lean: 3,
    far: poseArm([-178, 320], OPEN_HAND, [-228, 200], -30),
    near: poseArm([206, 316], OPEN_HAND, [254, 196], 28),
    layers: {
      hat: [placeParts(TINY_HAT, [-50, -244], -24)],
      front: [
        { cord: 'M232 50C180 90 280 100 250 150', width: 3, color: '#70D070' },
        placeParts(createWoolBall('#70D070'), [236, 20], 0, 1.2),
      ],
    },
  },
};

export default function drawOdd(expression: Expression): Drawing {
  return drawFigure(ODD, POSES, expression);
}
