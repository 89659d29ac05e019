import {
  CHARCOAL,
  createEllipse,
  createRectangle,
  GOLD,
  GRIPPING_HAND,
  IVORY,
  KNUCKLE_GRIP,
  OPEN_HAND,
  placeOnEyes,
  POINTING_HAND,
  repeatAlongPath,
  STEEL,
  taperLines,
  type Drawing,
  type Glasses,
  type HairStyle,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { PINCHING_HAND, RESTING_HAND } from '../../../parts/castHands';
import { drawFigure, poseArm, type Figure, type FigurePoses } from '../../../parts/figure';
import { placeParts, SHOCK_LINES, type FigurePart } from '../../../parts/figureParts';
import { CROSSWORD, MUG, PHONE_YELLOW } from '../parts/castProps';

const TEAL = '#2C9C98';
const BLOUSE = '#F8E6C8';

const BEEHIVE: HairStyle = {
  label: 'Beehive',
  back: [
    {
      kind: 'locks',
      shape: 'M-84 -60C-116 -124 -84 -226 14 -228C108 -228 140 -132 104 -56Z',
      strands:
        'M-92 -112C-40 -110 60 -140 92 -194M-82 -164C-30 -160 30 -184 56 -222M-30 -100C30 -104 90 -124 114 -156M-52 -204Q-10 -204 16 -226',
      shadow: 'M-110 -90Q0 -150 130 -96L120 -40L-100 -40Z',
      highlights: 'M-72 -140Q-20 -140 24 -162M-56 -184Q-20 -184 6 -200',
      flyaways: 'M96 -190Q126 -190 134 -164M-84 -150Q-110 -150 -116 -128',
    },
    {
      kind: 'piece',
      shape:
        'M-90 -128C-30 -120 56 -150 80 -206Q62 -184 46 -176Q60 -196 62 -218C34 -168 -20 -146 -90 -128Z',
      lines: 'M-50 -132Q10 -146 48 -178',
      color: '#D8D0D8',
    },
    {
      kind: 'locks',
      shape:
        'M-90 -30C-106 10 -92 44 -118 44C-118 80 -84 92 -60 78L60 84C96 100 136 80 134 42C106 48 120 0 106 -40Z',
      strands: 'M-108 60Q-84 64 -86 20M124 60Q96 72 100 30',
      shadow: 'M-80 0L100 0L80 100L-70 100Z',
    },
  ],
  front: [
    {
      kind: 'locks',
      shape:
        'M-80 24C-108 -20 -104 -70 -76 -98C-40 -130 50 -130 84 -98C110 -72 110 -24 96 8Q84 -4 74 14L66 34C68 0 60 -40 36 -68C20 -44 -14 -34 -44 -36Q-34 -42 -30 -50C-56 -36 -76 -20 -80 24Z',
      strands:
        'M36 -68Q42 -94 38 -116M-30 -50Q6 -66 24 -104M-88 -10C-84 -60 -40 -96 10 -112M64 -16Q76 -60 56 -100M86 0Q98 -50 74 -92',
      highlights: 'M-80 -54Q-64 -88 -30 -104M68 -80Q80 -62 80 -40',
    },
    {
      kind: 'piece',
      shape: 'M36 -68C20 -44 -14 -34 -44 -36C-6 -48 22 -76 30 -118L42 -116Q42 -90 36 -68Z',
      lines: 'M-10 -44Q30 -64 36 -108',
      color: '#D8D0D8',
    },
  ],
};

const HALF_MOONS: Glasses = {
  label: 'Half-moon',
  lenses: 'M2 37L60 34C60 66 4 68 2 37ZM-82 35L-33 37C-35 66 -80 64 -82 35Z',
  frame: 'M-33 39Q-16 30 2 39M60 35L80 14',
  color: '#C4386E',
  frameWidth: 3.6,
};

const PENCIL: FigurePart[] = [
  { shape: 'M-150 -7L130 -7L158 0L130 7L-150 7Z', color: '#F2D6A8' },
  { shape: createRectangle(-150, -7, 280, 14), depth: 5, color: PHONE_YELLOW },
  { shape: createRectangle(-168, -7, 22, 14, 4), color: '#F08A98' },
  { patch: 'M146 -4L160 0L146 4Z', color: CHARCOAL },
];

const HEADSET: FigurePart[] = [
  {
    stripe: 'M60 42C58 110 84 140 72 150M-82 42C-96 100 -70 140 -44 146',
    width: 2.4,
    color: GOLD,
  },
  { cord: 'M96 0C116 -90 50 -130 0 -126Q-60 -122 -88 -84', width: 8, color: '#55566E' },
  { cord: 'M90 44Q84 92 36 96', width: 4, color: STEEL },
  { cord: 'M40 96L28 96', width: 15, color: '#45445E' },
  { shape: createEllipse(92, 24, 23, 32), depth: 7, color: '#55566E' },
  { shape: createEllipse(97, 24, 12, 19), finish: 'metal', color: STEEL },
  { stripe: 'M97 24h.1', width: 8, color: '#F0483E' },
];

const CARDIGAN: FigurePart[] = [
  {
    shape:
      'M-24 128C-56 142 -90 148 -114 164C-112 210 -124 240 -132 280C-138 320 -126 346 -126 372C-136 420 -146 480 -144 560L174 560C176 480 164 420 152 372C160 310 138 230 146 160C118 146 84 140 56 122Q40 164 6 168Q-18 160 -24 128Z',
    shadow: 'M-140 300Q-110 340 -66 346Q-100 362 -140 366ZM160 296Q120 340 66 348Q110 366 160 360Z',
    pattern: [
      {
        shape: 'M-44 120L80 112C70 230 36 330 44 570L-52 570C-44 330 -56 230 -44 120Z',
        depth: 10,
        color: BLOUSE,
        pattern: [
          {
            stripe: repeatAlongPath('M0 -22L1 -22M18 0L19 0M0 22L1 22', 'M4 210L-4 520', 36),
            width: 8,
            color: '#E2789C',
          },
        ],
      },
      {
        shape:
          'M-40 124C-50 230 -36 330 -42 570L-64 570C-58 330 -72 230 -60 134ZM74 116C62 230 28 330 36 570L60 570C52 330 86 230 96 128Z',
        depth: 4,
        color: '#56BCB2',
      },
      { cord: 'M-54 290h.1M-52 346h.1M-52 402h.1M-52 458h.1', width: 11, color: GOLD },
      { shape: 'M76 410L138 404L142 470L78 476Z', lines: 'M76 424L108 422L138 418', depth: 5 },
      { shape: 'M84 226L132 222L133 246L83 250Z', lines: 'M92 238L108 236L124 235', color: IVORY },
    ],
    depth: 12,
  },
  {
    shape:
      'M-26 124Q-18 160 6 168C0 204 -54 204 -50 146ZM58 118Q42 160 6 168C20 208 86 196 80 136Z',
    depth: 6,
    color: '#FFFFFF',
  },
];

const CONNIE: Figure = {
  head: {
    skinColor: '#E6C098',
    face: 'round',
    nose: 'straight',
    eyeShape: 'gentle',
    eyeColor: '#8C9440',
    hair: BEEHIVE,
    hairColor: '#AC4E38',
    browWidth: 4,
    glasses: HALF_MOONS,
    rimColor: '#FF9BE4',
  },
  neckWidth: 74,
  shoulders: { far: [-110, 204], near: [142, 200] },
  arms: {
    color: TEAL,
    width: 82,
    cuffWidth: 62,
    handScale: 0.82,
    sleeveRatio: 0.86,
    cuffColor: '#56BCB2',
  },
  layers: {
    behindHead: [placeParts(PENCIL, [18, -168], 164)],
    torso: CARDIGAN,
    skin: [
      { patch: placeOnEyes('M-22 0C-14 -22 18 -22 29 4Z'), opacity: 0.4, color: '#8A5A9C' },
      {
        patch: taperLines(
          `${placeOnEyes('M-14 24Q2 32 18 24')}M6 68Q16 74 18 88M-40 70Q-44 76 -42 86`,
          2.6,
        ),
        color: '#9A6450',
      },
    ],
    hat: HEADSET,
  },
  transform: 'translate(0 16) scale(0.96)',
};

const CROSSWORD_ARM = poseArm([-168, 396], PINCHING_HAND, [-170, 300], -8, CROSSWORD);

const POSES: FigurePoses = {
  calm: {
    face: { mouth: 'smirk', lidDrop: [0.36, 0.3], irisScale: 0.86, tilt: 3 },
    far: CROSSWORD_ARM,
    near: poseArm([214, 372], KNUCKLE_GRIP, [120, 336], -4, MUG),
  },
  happy: {
    face: { mouthScale: 1.15, tilt: 8 },
    far: CROSSWORD_ARM,
    near: poseArm([204, 372], GRIPPING_HAND, [250, 220], 4, MUG),
  },
  fierce: {
    face: { mouth: 'shout', mouthScale: 0.9, lidDrop: [0.46, 0], irisScale: 0.76, tilt: -6 },
    lean: -3,
    far: poseArm([-176, 372], POINTING_HAND, [-200, 226], -22),
    near: poseArm([228, 262], RESTING_HAND, [138, 84], -30),
  },
  sad: {
    face: { lidDrop: [0.36, 0.52], irisScale: 0.94, tilt: -11 },
    lean: -1,
    far: poseArm([-168, 380], PINCHING_HAND, [-60, 440], 72, CROSSWORD),
    near: poseArm([196, 366], RESTING_HAND, [52, 262], -50),
  },
  surprised: {
    face: { irisScale: 0.6, mouthScale: 1.25, tilt: 0 },
    lean: 3,
    far: poseArm([-168, 386], PINCHING_HAND, [-180, 262], -16, CROSSWORD),
    near: poseArm([200, 376], OPEN_HAND, [220, 236], 14),
    layers: { front: [placeParts(SHOCK_LINES, [-140, -60], -60)] },
  },
};

export default function drawConnie(expression: Expression): Drawing {
  return drawFigure(CONNIE, POSES, expression);
}
