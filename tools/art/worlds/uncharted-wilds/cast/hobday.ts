import {
  CHARCOAL,
  createCastShadow,
  createRectangle,
  FIST,
  GRIPPING_HAND,
  KNUCKLE_GRIP,
  NAPE,
  OPEN_HAND,
  repeatAlongPath,
  WOOD,
  type Drawing,
  type HairLayer,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { VICTORY_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, type FigurePart } from '../../../parts/figureParts';
import { HARPOON } from '../parts/castProps';

const NAVY = '#3A5088';
const HEMP = '#E2C68C';

const WINDSWEPT_FRINGE: HairLayer = {
  kind: 'locks',
  shape:
    'M-72 84C-92 62 -98 36 -96 12Q-106 24 -122 22C-106 4 -108 -20 -104 -42Q-116 -38 -128 -46C-106 -54 -102 -84 -82 -106C-66 -126 -46 -132 -32 -126C-10 -152 40 -146 66 -128Q88 -134 104 -124Q92 -120 90 -112C112 -94 116 -70 118 -50Q124 -34 138 -28Q126 -22 116 -28C118 0 112 22 102 40Q98 12 86 2C86 30 78 56 60 76C70 46 68 20 62 -4Q60 4 62 14C46 0 38 -18 34 -36Q32 -22 38 -8C16 -18 2 -36 -4 -54Q-10 -26 2 2C-24 -16 -34 -44 -34 -70C-52 -56 -60 -36 -60 -14Q-68 -24 -68 -36C-82 0 -82 44 -72 84Z',
  strands:
    'M-34 -70Q-38 -100 -32 -126M-4 -54Q-14 -80 -24 -102M34 -36C26 -70 4 -98 -22 -112M62 -4C62 -60 30 -106 -14 -120M86 2C90 -50 64 -104 20 -126M116 -28Q104 -74 76 -104M-68 -36Q-62 -76 -42 -100M-96 12C-94 -40 -78 -88 -48 -112',
  shadow:
    'M62 -30L76 -14L76 -52L98 -26L92 -72L150 -40L130 90L56 90ZM-130 0L-92 -24L-88 -4L-72 -40L-60 90L-120 90Z',
  highlights:
    'M-88 -52Q-80 -84 -60 -102M-10 -100Q10 -86 20 -62M14 -108Q40 -92 50 -64M50 -106Q72 -88 80 -62M-66 -62Q-60 -80 -50 -90',
  flyaways: 'M-32 -124C-44 -156 -20 -174 6 -168',
};

const PLAIT_END: FigurePart[] = [
  {
    shape:
      'M-12 0C-36 20 -34 48 -40 66Q-24 60 -18 48Q-14 74 4 88Q4 66 12 54Q20 66 34 68C26 46 36 20 12 0Z',
    lines: 'M-18 50Q-16 28 -8 12M12 56Q12 32 6 12',
    depth: 8,
    color: '#DB6E34',
  },
  { cord: 'M-16 0L16 0M-15 9L15 9', width: 7, color: '#58C2B0' },
];

function createHair(plaitLine: string): HairStyle {
  return {
    label: 'Untidy plait',
    back: [NAPE],
    front: [{ kind: 'braids', lines: plaitLine, width: 50 }, WINDSWEPT_FRINGE],
  };
}

function createRope(line: string): FigurePart[] {
  return [
    { cord: line, width: 13, color: HEMP },
    { stripe: repeatAlongPath('M-4 -6L4 6', line, 17), width: 3, color: '#C4A068' },
  ];
}

const JERSEY: FigurePart[] = [
  {
    shape:
      'M-18 142C-46 158 -82 160 -108 166C-98 200 -98 228 -106 262C-114 300 -90 322 -82 346Q-72 390 -78 424L-96 560L122 560L102 424Q98 384 108 340C120 290 116 220 140 162C110 156 76 154 50 136Z',
    shadow:
      'M-110 300Q-60 336 -10 320Q50 340 112 296L104 350Q40 366 -10 340Q-50 356 -90 346ZM-40 160Q10 220 76 150Z',
    lines: 'M-80 410Q-50 428 -20 424M100 396Q76 418 44 420',
    pattern: [
      {
        stripe: repeatAlongPath(
          'M-14 -9C0 -9 0 9 14 9M-14 9Q-8 9 -4 5M4 -5Q8 -9 14 -9',
          'M2 200C-12 280 -6 380 -2 500M70 190C66 280 56 380 62 500M-62 196C-78 280 -52 380 -56 500',
          28,
        ),
        width: 3.4,
        color: '#4E66A2',
      },
      {
        stripe: 'M36 190C28 280 26 380 30 500M-30 196C-44 280 -30 380 -30 500',
        width: 2.4,
        color: '#2E4074',
      },
      createCastShadow('M-104 170C-80 300 10 420 110 470L110 400L-60 160Z'),
    ],
    depth: 12,
  },
  {
    shape: 'M-24 122Q10 142 52 112Q64 130 64 154Q16 194 -32 164Q-32 140 -24 122Z',
    lines:
      'M-16 132L-19 150L-19 168M-2 136L-3 156L-3 174M14 136L15 156L15 174M30 130L33 150L33 170M44 124L48 142L49 162',
    depth: 9,
  },
  ...createRope('M-100 166C-88 290 10 420 96 450Q124 458 112 432'),
  ...createRope('M-84 160C-74 280 24 400 96 428Q128 436 108 408'),
  ...createRope('M-68 158C-52 260 30 374 92 404Q122 412 104 384'),
  { stripe: 'M-12 176Q-6 214 12 232Q38 206 44 170', width: 2.6, color: HEMP },
  { cord: 'M12 236L16 300', width: 11, color: '#DCE4F0' },
  { stripe: 'M12 246h2M14 266h.1M15 278h.1M15 290h.1', width: 4.5, color: CHARCOAL },
];

const PLASTER: FigurePart = placeParts(
  [
    { shape: createRectangle(-17, -6, 34, 13, 4), color: '#FBEBD0' },
    { patch: createRectangle(-6, -4, 12, 9), color: '#E2B48E' },
  ],
  [44, 62],
  -28,
);

const HOBDAY: Figure = {
  head: {
    skinColor: '#FADCC4',
    face: 'oval',
    eyeShape: 'upturned',
    eyeColor: '#35B0A8',
    hair: createHair('M94 62C100 110 112 150 104 236'),
    hairColor: '#DB6E34',
    browWidth: 6,
    hasFreckles: true,
    rimColor: '#B4F0A0',
  },
  neckWidth: 60,
  shoulders: { far: [-104, 198], near: [136, 194] },
  arms: { color: NAVY, width: 68, cuffWidth: 64, handScale: 0.82, sleeveRatio: 0.5 },
  layers: { torso: JERSEY, skin: [PLASTER], face: [placeParts(PLAIT_END, [102, 258], 4)] },
};

const LONG_HARPOON: FigurePart[] = [...HARPOON, { cord: 'M0 0L0 320', width: 17, color: WOOD }];
const SHOULDERED_HARPOON = {
  far: poseArm([-186, 376], GRIPPING_HAND, [-196, 188], 66),
  layers: { back: [placeParts(HARPOON, [-196, 188], 75, 0.9)] },
};
const FLYING_PLAIT = {
  head: { hair: createHair('M96 50C116 96 150 96 182 72') },
  layers: { face: [placeParts(PLAIT_END, [200, 56], 214, 0.85)] },
};

const POSES: FigurePoses = {
  calm: {
    ...SHOULDERED_HARPOON,
    face: { mouth: 'smirk', lidDrop: [0.2, 0.12], brow: 'M-24 -22C-10 -28 12 -37 30 -33', tilt: 5 },
    near: poseArm([232, 340], KNUCKLE_GRIP, [138, 440], -98),
  },
  happy: {
    ...SHOULDERED_HARPOON,
    face: { mouthScale: 1.35, isFlushed: true, tilt: 9 },
    near: poseArm([196, 384], VICTORY_HAND, [222, 222], 12),
  },
  fierce: {
    ...FLYING_PLAIT,
    face: { mouthScale: 1.35, lidDrop: [0.38, 0], irisScale: 0.8, tilt: -6 },
    lean: -4,
    far: poseArm([-150, 384], GRIPPING_HAND, [-190, 252], 0, LONG_HARPOON),
    near: poseArm([196, 376], FIST, [96, 262], -34),
  },
  sad: {
    face: { lidDrop: [0.2, 0.44], tilt: -12 },
    lean: -2,
    far: poseArm([-140, 400], GRIPPING_HAND, [-192, 290], -1, LONG_HARPOON),
    near: poseArm([166, 380], KNUCKLE_GRIP, [16, 284], -8),
  },
  surprised: {
    ...FLYING_PLAIT,
    face: { irisScale: 0.6, mouthScale: 1.4, tilt: -1 },
    lean: 1,
    far: poseArm([-150, 388], GRIPPING_HAND, [-188, 270], -8, LONG_HARPOON),
    near: poseArm([180, 384], OPEN_HAND, [212, 244], 16),
  },
};

export default function drawHobday(expression: Expression): Drawing {
  return drawFigure(HOBDAY, POSES, expression);
}
