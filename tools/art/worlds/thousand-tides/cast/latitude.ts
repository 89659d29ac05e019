import {
  applyTransform,
  createEllipse,
  createStar,
  GOLD,
  IVORY,
  LEATHER,
  WOOD,
  type Drawing,
  type Point,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

import {
  createSparkle,
  drawFigureParts,
  placeParts,
  SHOCK_LINES,
  type FigurePart,
} from '../../../parts/figureParts';
import { createLimb } from '../../../parts/spines';
import { RIM_COLOR } from '../parts/castParts';
import { drawGoatHead, GOAT_FUR, type GoatFace } from '../parts/goatHead';

const RED = '#E23C44';

const BODY: FigurePart[] = [
  {
    shape:
      'M206 320C206 284 224 256 252 240Q252 256 248 266L270 258Q268 276 258 288L272 290Q260 322 234 340Z',
    depth: 10,
  },
  {
    shape:
      'M60 270C130 300 180 280 222 306C268 340 256 410 240 450L246 560L196 560L176 452Q120 470 40 450Z',
    shadow: 'M60 270L130 280Q150 370 120 420Q160 424 170 400L180 470L60 470Z',
    lines: 'M186 360Q164 400 176 452',
    depth: 20,
  },
  {
    shape:
      'M-36 90C-40 150 -70 200 -84 256L-104 276L-88 282L-104 318L-84 314Q-86 350 -70 376L-62 362Q-50 404 -20 426L-18 408Q2 432 30 436L40 560L92 560L102 440C134 390 136 320 122 270L136 268Q112 230 110 196L122 196Q98 140 88 40Z',
    shadow: 'M-50 90L100 40L104 110Q40 170 -50 168Z',
    lines:
      'M30 436Q22 396 34 356M-62 362Q-64 346 -60 330M-18 408Q-26 392 -24 374M84 290Q94 306 94 326',
    depth: 22,
  },
  {
    shape:
      'M100 172C120 136 160 140 196 112C196 150 160 180 116 184C150 184 176 204 212 200C186 232 130 222 104 192Z',
    lines: 'M116 172Q146 162 168 144M120 194Q146 208 174 210',
    depth: 8,
    color: RED,
  },
  {
    shape: 'M-52 160Q24 192 104 154L114 192C84 232 20 262 -34 292C-56 262 -72 226 -68 196Z',
    lines: 'M-56 192Q10 222 96 180M-40 232Q0 238 44 222',
    pattern: [
      {
        stripe: 'M-44 212h.1M-30 262h.1M2 196h.1M12 248h.1M56 188h.1M68 214h.1',
        width: 9,
        color: IVORY,
      },
    ],
    depth: 12,
    color: RED,
  },
  { shape: createEllipse(108, 180, 15, 19), depth: 6, color: RED },
  { cord: 'M-16 280L-18 296', width: 8, color: GOLD },
  { shape: createEllipse(-18, 332, 40), finish: 'metal', color: GOLD },
  { shape: createEllipse(-18, 332, 30), color: '#1E6C88' },
  { patch: createStar(-18, 332, 28, 7), color: '#9CDCE0' },
];

const COMPASS_NEEDLE: FigurePart[] = [
  { shape: 'M-7 0L0 -27L7 0Z', color: RED },
  { shape: 'M-7 0L0 27L7 0Z', color: IVORY },
];

/** It hangs from its corner at the origin. */
const SEA_CHART: FigurePart[] = [
  {
    shape: 'M-14 2Q6 0 24 -10Q56 14 92 30Q86 44 74 42Q78 58 62 58Q64 74 50 72L34 98Q0 70 -32 50Z',
    pattern: [
      { patch: 'M-30 40Q0 30 4 52Q28 56 24 76L40 100L-30 70Z', color: '#6CC8D0' },
      { stripe: 'M2 14l6 6m6 5l6 3m7 3l5 3', width: 3, color: LEATHER },
      { stripe: 'M38 32l16 18m1 -17l-18 16', width: 5, color: RED },
    ],
    depth: 6,
    color: '#F2D48C',
  },
];

const BARREL: FigurePart[] = [
  {
    shape: 'M-238 420Q-256 480 -250 560L-84 560Q-78 480 -96 420Z',
    lines: 'M-204 436Q-214 490 -210 550M-164 440L-164 500L-164 550M-126 436Q-116 490 -120 550',
    pattern: [{ cord: 'M-254 452Q-166 486 -80 452', width: 13, color: '#7886A8' }],
    depth: 13,
    color: WOOD,
  },
  { shape: createEllipse(-167, 420, 71, 18), color: '#D4A068' },
];

const HOOF: FigurePart[] = [
  {
    shape: 'M-22 -4L22 -4L27 36L3 38L-2 20L-8 38L-32 36Z',
    highlights: 'M-16 8L-20 18L-22 30',
    depth: 7,
    color: '#74647C',
  },
  { shape: 'M-20 -20L-28 8L-13 2L-6 13L4 2L16 11L25 4L20 -20' },
];

const SNORT: FigurePart[] = [
  {
    shape: 'M0 0Q-20 -8 -30 -20C-44 -36 -64 -22 -58 -8C-78 0 -64 26 -48 18C-34 26 -24 10 0 0Z',
    depth: 6,
    color: '#E4F4FF',
  },
];

function createForeleg(spine: string, hoofPosition: Point, hoofAngle: number): FigurePart[] {
  return [
    { shape: createLimb(`${spine} ${hoofPosition.join(' ')} 38`), depth: 12 },
    placeParts(HOOF, hoofPosition, hoofAngle),
  ];
}

interface GoatPose {
  face: GoatFace;
  /** Degrees. A positive value lifts the chin. */
  tilt: number;
  /** Behind the body. */
  foreleg: FigurePart[];
  /** In the head's coordinates. */
  headParts: FigurePart[];
}

const LEG_ON_BARREL = createForeleg(
  '-40 350 84 -110 318 56 -158 318 46 -166 350 38',
  [-166, 386],
  0,
);

const POSES: Record<Expression, GoatPose> = {
  calm: {
    face: {
      lid: [-8, -14],
      brow: 'M-28 -22C-10 -28 14 -46 40 -30',
      mouthCornerY: 68,
      jawDrop: 0,
      earAngle: 0,
    },
    tilt: 8,
    foreleg: LEG_ON_BARREL,
    headParts: [placeParts(SEA_CHART, [-66, 95], 10, 0.85)],
  },
  happy: {
    face: { brow: 'M-26 -32C-10 -44 16 -44 38 -28', mouthCornerY: 60, jawDrop: 18, earAngle: -20 },
    tilt: 15,
    foreleg: createForeleg('-40 350 84 -116 346 56 -176 330 46 -200 290 38', [-212, 252], 162),
    headParts: [
      { stripe: 'M2 46l6 -14M16 48l6 -14M30 46l6 -14', width: 3, color: '#E8606C' },
      createSparkle(-170, 10, 26),
      createSparkle(-204, 54, 14),
    ],
  },
  fierce: {
    face: {
      lid: [8, -30],
      irisRadius: 17,
      brow: 'M-34 -4C-16 -14 10 -38 40 -44',
      mouthCornerY: 96,
      jawDrop: 24,
      earAngle: -30,
    },
    tilt: -9,
    foreleg: createForeleg('-40 350 84 -110 322 56 -160 312 46 -188 306 38', [-214, 298], 104),
    headParts: [
      placeParts(SNORT, [-142, 52], 20),
      placeParts(SNORT, [-142, 76], -26, 0.8),
      {
        cord: 'M-156 -144q12 2 14 -12M-128 -156q0 14 13 13M-115 -129q-13 -1 -14 13M-143 -116q1 -13 -13 -14',
        width: 5,
        color: '#FF5A5A',
      },
    ],
  },
  sad: {
    face: {
      lid: [-22, -2],
      irisRadius: 23,
      brow: 'M-26 -40C-14 -26 14 -20 40 -16',
      mouthCornerY: 102,
      jawDrop: 0,
      earAngle: 56,
    },
    tilt: -11,
    foreleg: createForeleg('-30 350 80 -30 440 52 -30 500 44', [-30, 560], 0),
    headParts: [
      {
        shape: 'M4 16Q26 20 44 6Q52 14 44 24Q40 34 44 46C52 68 22 70 28 48Q32 36 28 26Q12 26 4 16Z',
        color: '#A8E0FF',
      },
    ],
  },
  surprised: {
    face: {
      lid: [-36, -40],
      irisRadius: 14,
      brow: 'M-26 -42C-12 -58 16 -58 36 -42',
      mouthCornerY: 92,
      jawDrop: 36,
      earAngle: -48,
    },
    tilt: 3,
    foreleg: createForeleg('-40 350 84 -100 310 56 -146 296 46 -156 322 38', [-146, 350], -20),
    headParts: [
      placeParts(SEA_CHART, [-222, 40], 30, 0.85),
      placeParts(SHOCK_LINES, [-130, -130], -40, 1.1),
    ],
  },
};

export default function drawLatitude(expression: Expression): Drawing {
  const { face, tilt, foreleg, headParts } = POSES[expression];
  const needle = placeParts(COMPASS_NEEDLE, [-18, 332], tilt * 5);
  return applyTransform('translate(16 2) scale(0.94)', [
    drawFigureParts([...BARREL, ...foreleg, ...BODY, needle], GOAT_FUR, RIM_COLOR),
    applyTransform(`rotate(${tilt} 20 70)`, [
      drawGoatHead(face),
      drawFigureParts(headParts, GOAT_FUR),
    ]),
  ]);
}
