import {
  addContour,
  addMirror,
  clipToPath,
  createEllipse,
  createSpike,
  createSymmetricPath,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import times from 'lodash/times';

import { createEvenGradient } from '../../../parts/gradients';
import { createTufts } from '../../../parts/outlines';
import { drawCopies, repeatAroundOrigin } from '../../../parts/placement';
import { scatterAlongPath, scatterCopies } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { createShader } from '../parts/painting';

const shadeForm = createShader('#9CFFD8');
const TAWNY = '#C98A4A';
const PALE = '#F6EAD4';
const SLATE = '#7A6A9A';
const SPIRIT = '#5CFFC0';

function drawNameSlip(): Drawing {
  return [
    outlinePath(
      'M-14 0L14 0Q18 40 12 84L-16 80Q-10 40-14 0Z',
      createEvenGradient(['#FFFFFF', '#B8FFE0']),
      '#1E5A50',
      2,
    ),
    drawInk('M-8 12L10 10M2 5Q2 22-8 28M0 18L10 28M-7 38Q14 32 4 44Q-8 52 10 54', INK, 3.6),
    fillPath('M-7 62H6V74H-7Z', '#E0384F'),
  ];
}

function drawFeather(color: string): Drawing {
  return shadeForm('M0-14C70-30 160-30 214-12C180 18 80 28 0 14Z', color, {
    depth: 7,
    lineWidth: 1.8,
    pattern: [
      drawInk('M104-30Q118 0 100 28M140-30Q154-4 134 24', '#5A3A48', 12, 0.6),
      fillPath('M172-30Q186-6 164 20H220V-30Z', '#4A3A66'),
    ],
    lines: 'M0 0Q110 2 206-11',
  });
}

/** The shoulder is at the origin, and the wrist at (110, -150). */
function drawWing(): Drawing {
  const createRow = (count: number, scale: number): string =>
    times(count, (index) => {
      const ratio = index / (count - 1);
      return `${10 + 112 * Math.sin(ratio * 1.7)} ${30 - 180 * Math.sin(ratio * 1.57)} ${66 - ratio * 112} ${scale * (0.72 + ratio * 0.36)} ${0.5 + scale * 0.6}`;
    }).join();
  return [
    drawCopies(createRow(11, 1), drawFeather(PALE)),
    drawCopies(createRow(10, 0.62), drawFeather(TAWNY)),
    shadeForm(
      createTufts('M-40 0C-10-60 50-100 86-166Q124-200 166-196C176-110 120-10 20 70Z', 26, 10),
      SLATE,
      {
        depth: 16,
        pattern: scatterAlongPath('M10 0Q80-70 116-166M40 14Q116-50 144-150', 26, [
          fillPath(createEllipse(0, 3, 6, 9), INK, 0.6),
          fillPath(createEllipse(0, 0, 4, 6), '#FFFFFF'),
        ]),
      },
    ),
    shadeForm(createLimbs('-40 10 44, 30 -70 30, 88 -164 26, 170 -204 0'), TAWNY, { depth: 8 }),
  ];
}

function drawCedarBough(): Drawing {
  const spray = shadeForm(createTufts('M-70 0Q-20-34 70-8Q20 22-70 0Z', 28, 130), '#2F8068', {
    depth: 11,
  });
  return [
    shadeForm(createLimbs('340 250 40, 240 296 32, 110 318 24, 10 352 6'), '#7A4E44', {
      depth: 10,
      lines: 'M330 254Q250 300 150 310',
    }),
    drawCopies('290 312 -14 1, 180 338 -6 0.9, 60 344 -10 0.6, 310 232 -24 0.8', spray),
  ];
}

function drawTalons(): Drawing {
  const claws: Segment[] = [
    [-76, 4, -104, 62, 19, 19],
    [-44, 52, -36, 122, 21, 19],
    [8, 54, 36, 112, 20, 16],
    [48, 2, 74, 50, 17, -14],
  ];
  const toes = createLimbs(
    '0 -12 30, -44 -20 25, -76 2 22',
    '0 -8 32, -34 14 29, -44 50 24',
    '4 -8 30, 4 24 26, 8 52 22',
    '8 -16 24, 32 -12 20, 48 2 19',
  );
  return [
    claws.map((claw) => shadeForm(createSpike(claw), '#C8C4E8', { depth: 8 })),
    shadeForm(createLimbs('44 -76 32, 2 -12 36') + toes, '#D8A058', {
      depth: 10,
      lines:
        'M-30-34L-32-8M-50-32L-46-6M-70-20L-58 2M-46 6L-20 24M-54 26L-26 36M-8 22L20 20M-6 38L22 36M8-50L36-32M-2-34L26-18',
    }),
  ];
}

function drawBody(): Drawing {
  return [
    drawCopies(
      '70 100 20 0.9, 64 110 78 0.86, 70 104 34 0.98, 66 108 63 0.95, 68 106 48 1',
      drawFeather(TAWNY),
    ),
    drawCopies('14 226 -16 0.76', drawTalons()),
    shadeForm(createTufts('M0 90L96 90Q84 160 36 190Q0 160 0 90Z', 22, 110), '#CDBCC0', {
      depth: 14,
    }),
    shadeForm(
      createTufts(
        'M-100-90C-50-150 70-130 96-50C124 20 116 100 70 146C-10 160-110 80-112-10Z',
        28,
        70,
      ),
      PALE,
      {
        depth: 36,
        pattern: [
          fillPath(createTufts('M60-130L150-100L150 160L84 150Q100 20 40-60Z', 24, 80), TAWNY),
          scatterCopies(34, [-90, 0, 70, 140], fillPath('M0-9L6 3L0 9L-6 3Z', '#7A5460'), 14),
        ],
        shadows: 'M-130-120H120V-50Q10 50-130-10Z',
      },
    ),
    drawCopies('-166 196 14 1.24', drawTalons()),
    shadeForm(createTufts('M-86 50Q-30 40-4 96Q-40 150-110 156Q-130 110-86 50Z', 24, 130), PALE, {
      depth: 18,
      lines: 'M-60 84L-86 116M-36 104L-66 132',
    }),
    strokePath('M-104-30Q-10 56 96-34', '#D8283C', 7),
    drawCopies(
      '-86 -14 22 0.72, 76 -16 -22 0.72, -50 4 12 0.8, 38 4 -12 0.8, -6 12 0 0.9',
      drawNameSlip(),
    ),
  ];
}

function drawFace(): Drawing {
  const mask = createSymmetricPath('M0-52C24-96 96-90 102-20C104 44 44 88 0 108');
  const halfFace = [
    drawCopies('44 -6', repeatAroundOrigin(22, drawInk('M36 0L70 0', '#A898B8', 2.6, 0.7))),
    fillPath('M4 40Q4-10 16-22L88-50Q84 20 44 26Q20 26 4 40Z', '#8A6A8A', 0.55),
  ];
  const eye = [
    fillPath('M12 14Q14-8 22-14L82-38Q82 14 44 18Q24 16 12 14Z', '#100A22'),
    drawGlow(48, -4, 40, 34, SPIRIT),
    outlinePath(createEllipse(48, -4, 12), '#100A22', '#D8FFF0', 5),
    fillPath(createEllipse(48, -4, 3), '#FFFFFF'),
    drawInk('M8-8Q40-30 92-46M40 16Q44 40 38 66', '#7A2040', 7),
  ];
  return [
    shadeForm(
      createTufts(
        'M0-104C80-116 124-70 122-10C120 60 60 110 0 122C-60 110-120 60-122-10C-124-70-80-116 0-104Z',
        26,
        70,
      ),
      TAWNY,
      { depth: 20 },
    ),
    strokePath(mask, '#6A3E34', 16),
    shadeForm(mask, '#FFFBF4', {
      depth: 13,
      pattern: addMirror(clipToPath('M0-100H110V110H0Z', halfFace)),
    }),
    addMirror(eye),
    outlinePath(createSymmetricPath('M0 30L22 42Q18 78 0 92'), '#3A0A2A', INK, 3),
    drawGlow(0, 70, 18, 20, SPIRIT, 1),
    shadeForm(createSymmetricPath('M0 2Q12 18 16 38Q6 50 0 72'), '#F0C8A0', { depth: 6 }),
    drawInk('M0-54L0 8', '#8A6A8A', 5),
  ];
}

export default function drawAskerOfNames(): Drawing {
  return [
    drawCopies('-20 -130', [
      drawInk('M-110-130Q0-200 110-130', SPIRIT, 9, 0.9),
      drawInk('M-130-160Q0-244 130-160', SPIRIT, 6, 0.6),
    ]),
    addContour([
      drawCedarBough(),
      drawCopies('56 -36 -6 0.98, -66 -10 -10 -0.84 0.94', drawWing()),
      drawBody(),
      drawCopies('-24 -132 -32 1.02', drawFace()),
    ]),
    drawCopies('-320 70 24 0.8, 300 90 -30 0.85, -220 -340 -24 0.8', drawNameSlip()),
  ];
}
