import {
  createCastShadow,
  createCelTones,
  createEllipse,
  createStar,
  drawParts,
  repeatAlongPath,
  shadePath,
  taperLines,
  WOOD,
  type Drawing,
  type Part,
  type Piece,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawOgreHead, OGRE_SKIN } from '../parts/ogreHead';

const FADED_GOLD = '#CDB47C';
const SOOT = '#1E1622';

const HEAD_TILTS: Record<Expression, number> = {
  calm: 5,
  happy: 9,
  fierce: -3,
  sad: -9,
  surprised: 0,
};

/** The sun wore the near shoulder down, and left its brand there. */
const TORSO =
  'M-60 40C-130 30 -214 50 -244 120C-268 180 -262 300 -256 500L278 500C284 420 290 330 272 260C254 196 190 170 90 110Z';

const TORSO_DETAILS: Part[] = [
  createCastShadow(
    'M-170 130Q0 380 180 150L0 60ZM168 300Q176 400 160 500L200 500Q200 380 168 300ZM10 372Q100 400 168 340Q130 420 30 400Z',
  ),
  {
    patch: taperLines(
      'M150 250Q186 330 166 500M10 370Q100 400 166 338M186 350Q230 372 276 344M60 440Q100 448 134 436',
      4,
    ),
    color: '#3A1020',
  },
  { patch: createStar(214, 262, 50, 32, 12), color: '#F4A078', opacity: 0.75 },
  { stripe: createEllipse(214, 262, 21), width: 3, color: OGRE_SKIN },
];

const CLOUD_MOTIF = 'M-26 10L22 10C38 8 34 -12 18 -8C16 -28 -14 -26 -12 -6C-10 2 2 0 0 -8';

const ROBE: Part[] = [
  {
    shape:
      'M-90 30C-160 26 -224 48 -250 116C-272 180 -268 300 -264 500L110 500C20 400 -70 240 -90 30Z',
    shadow: 'M-150 200Q-130 380 -150 500L-90 500Q-100 340 -150 200Z',
    lines: 'M-140 80Q-110 300 10 490',
    finish: 'graded',
  },
  { cord: 'M-92 34C-70 240 20 400 110 500', width: 16, color: '#4A4478' },
  {
    stripe: repeatAlongPath(
      CLOUD_MOTIF,
      'M-212 116L-200 116M-226 190L-220 190M-220 300L-210 300M-60 440L-50 440M-210 420L-200 420',
      100,
    ),
    width: 4,
    color: '#A0784A',
  },
];

const FOREARM: Piece = {
  shape: 'M-26 50C-30 90 -46 130 -44 220L52 220C50 130 32 90 27 50',
  shadow: 'M10 60L27 56C32 90 50 130 52 220L24 220Q26 120 10 60Z',
};

const PINCHING_HAND: Part[] = [
  ...[
    '-28 0 20 -34 -26 20 -24 -44 17',
    '-14 -12 22 -14 -42 22 4 -56 18',
    '0 -16 23 8 -50 23 32 -62 19',
  ].map((spine) => ({ shape: createLimb(spine) })),
  {
    shape:
      'M-26 60C-28 42 -42 24 -39 -8Q-20 -24 2 -26C14 -56 46 -68 68 -44Q78 -32 72 -26Q64 -22 56 -32C44 -44 28 -34 26 -14C28 6 48 8 56 -10Q62 -24 72 -20Q80 -14 74 -2C66 26 40 38 27 60',
    shadow: 'M74 -2C66 26 40 38 27 60L10 60Q20 30 50 20Z',
    lines: 'M14 -2Q-2 16 2 40M-28 8Q-14 2 0 -8',
  },
  {
    patch:
      'M34 -57Q54 -60 68 -44Q78 -32 72 -26Q64 -22 56 -32Q48 -39 40 -36L43 -44L35 -47L40 -52ZM46 1Q52 -2 56 -10Q62 -24 72 -20Q80 -14 74 -2Q70 12 60 23L57 14L51 15L52 6Z',
    color: SOOT,
  },
];

const SMOKE: Part[] = [
  { patch: createLimb('76 -26 0 88 -44 5 80 -62 7 92 -82 0'), color: '#E4E0F0', opacity: 0.8 },
];

const FESTIVAL_FAN: Part[] = [
  { cord: 'M70 -10L74 -60', width: 4, color: WOOD },
  { shape: createEllipse(76, -82, 28, 26), color: '#FFF4F0' },
  { patch: createStar(76, -82, 17, 10, 8), color: '#FF7A8A' },
];

const HAND_PLACEMENTS: Record<Expression, [x: number, y: number, angle: number]> = {
  calm: [-172, 290, 0],
  happy: [-176, 330, -4],
  fierce: [-190, 250, -4],
  sad: [-156, 366, 14],
  surprised: [-164, 350, -8],
};

export default function drawSnuffer(expression: Expression): Drawing {
  const heldParts = expression === 'happy' ? FESTIVAL_FAN : SMOKE;
  return [
    shadePath(TORSO, createCelTones(OGRE_SKIN), {
      depth: 26,
      rim: '#FFA890',
      detail: drawParts(TORSO_DETAILS, OGRE_SKIN),
    }),
    drawParts(ROBE, FADED_GOLD),
    drawAt(0, -6, HEAD_TILTS[expression], 1, drawOgreHead(expression)),
    drawAt(
      ...HAND_PLACEMENTS[expression],
      1.55,
      drawParts([FOREARM, ...heldParts, ...PINCHING_HAND], OGRE_SKIN),
    ),
  ];
}
