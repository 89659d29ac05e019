import {
  addContour,
  createEllipse,
  createRadialGradient,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { BRASS, createMaterial, drawForm, drawLimbs } from '../../../parts/form';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createSkin, drawEyePair, drawFace } from '../parts/face';
import { drawKeep, drawStorey } from '../parts/landscape';
import { drawHand } from '../parts/limbs';
import { CRIMSON, drawHandwriting, drawLetter, drawTextile, MOTIFS, PAPER } from '../parts/props';

const RIM = '#E8B8FF';
const SILK = createMaterial('#F6F0FF', RIM);
const MOURNING = createMaterial('#4A3488', RIM);
const HAIR = createMaterial('#3A3070', '#B890FF');
const WET_INK = createMaterial('#7848D0', '#FFC0F8');
const SKIN = createSkin('#FFEEE8');

function drawSpiderLily(): Drawing {
  return range(-75, 76, 30).map((angle) =>
    drawAt(0, 0, angle, 1, [
      drawLines('M0 0C-6-30 22-36 12-16', 7, '#F0304C'),
      strokePath('M0 0Q-10-26 0-48', '#FF6C70', 1.6),
    ]),
  );
}

function drawFramedNotes(): Drawing {
  const frame = drawForm('M-30-46H30V46H-30Z', BRASS, 4, {
    pattern: [
      outlinePath('M-21-37H21V37H-21Z', PAPER.base, INK, 5),
      drawCopies('8 0 0 0.9, -8 -6 180 0.7', drawHandwriting()),
    ],
  });
  return [
    fillPath(
      createEllipse(0, -76, 262),
      createRadialGradient([
        [0.2, '#FFE8F8'],
        [0.7, '#B078E0'],
        [1, '#60389C'],
      ]),
    ),
    strokePath(createEllipse(0, -76, 262) + createEllipse(0, -76, 206), BRASS.base, 4),
    range(-104, 105, 26).map((angle) =>
      drawAt(...getPolarPoint([0, -76], 262, angle - 90), angle, 0.94, frame),
    ),
  ];
}

function drawGown(): Drawing {
  return [
    drawForm(
      'M-40-10H50Q60 110 150 190Q240 260 350 250Q310 320 200 322Q60 360-60 326Q-140 336-190 306Q-80 220-70 120Z',
      MOURNING,
      38,
      {
        pattern: drawCopies(
          '110 290 10 1.2, 200 300 30 0.9, 70 200 -10 0.9, -120 310 -20 0.9',
          drawSpiderLily(),
        ),
        lines: 'M40 80Q70 220 250 290',
      },
    ),
    drawForm('M-40 10H14Q-10 180 36 338Q-40 340-100 318Q-50 200-56 120Z', SILK, 24, {
      lines: 'M-24 80Q-24 220-56 320',
      pattern: strokePath('M14 10Q-10 180 36 338', CRIMSON.base, 14),
    }),
    drawForm('M-34-170H6L10-126L-14-96L-36-126Z', SKIN, 16),
    drawForm('M-40-140L-14-104L16-146Q66-132 76-100L50 0H-44Q-76-60-84-108Z', SILK, 20, {
      pattern: strokePath('M-42-140L-14-96M20-146L-36-50', MOURNING.base, 12),
    }),
    drawForm('M-56-50Q0-40 62-56L54 14Q0 28-46 18Z', CRIMSON, 14, {
      pattern: [
        drawTextile(MOTIFS.diamonds, BRASS.base, 0.8),
        strokePath('M-52-14Q0-4 58-20', INK, 6),
      ],
    }),
  ];
}

function drawBrushArm(): Drawing {
  return [
    drawForm('M50-134Q110-110 184-128Q200-20 290 70Q270 150 190 160Q100 70 56-60Z', SILK, 34, {
      pattern: [
        fillPath('M100 60Q170 80 200 20Q240 60 300 40V180H100Z', MOURNING.base),
        drawCopies('210 130 -10 1.1, 150 30 -20 0.8', drawSpiderLily()),
        strokePath('M186-130Q202-20 292 70', CRIMSON.base, 14),
      ],
      lines: 'M90-90Q120 0 170 70M140-96Q156-30 190 20',
    }),
    drawForm(createLimb('290 -212 14, -150 170 24'), HAIR, 7, { glints: 'M270-198L-120 140' }),
    drawForm(createLimb('-128 151 32, -156 175 40'), BRASS, 8),
    drawForm(
      'M-172 160Q-250 160-280 220Q-304 262-362 258Q-290 306-210 274Q-146 246-144 194Z',
      SILK,
      14,
      {
        pattern: fillPath(
          'M-270 180L-228 204L-250 226L-198 222L-216 252L-170 250L-200 320H-380V220Z',
          WET_INK.base,
        ),
        lines: 'M-168 176Q-210 184-232 206M-158 190Q-176 220-200 226',
        glints: 'M-270 236Q-290 264-326 268',
      },
    ),
    drawAt(160, -144, 126, 0.66, drawHand('grip', SKIN)),
  ];
}

function drawOfferingArm(): Drawing {
  return [
    drawAt(-262, -150, -20, 1.15, [
      drawLetter(),
      strokePath('M-28-42Q0-36 30-44Q22 0 32 40Q0 48-26 42Q-36 0-28-42Z', INK, 7),
    ]),
    drawForm(createLimb('-150 -50 30, -196 -66 22'), SKIN, 6),
    drawAt(-190, -64, -48, 0.66, flipHorizontally(drawHand('seal', SKIN))),
    drawForm(
      'M-70-126Q-46-80-60-30Q-80 50-140 110Q-200 100-226 60Q-176 0-170-78Q-120-70-70-126Z',
      SILK,
      26,
      {
        pattern: [
          fillPath('M-240 30Q-180 60-150 30Q-110 50-60 10V130H-240Z', MOURNING.base),
          drawAt(-156, 92, 0, 0.95, drawSpiderLily()),
          strokePath('M-228 60Q-178 0-172-80', CRIMSON.base, 14),
        ],
        lines: 'M-84-80Q-100-20-130 20M-140-56Q-146-10-168 26',
      },
    ),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm('M-66-20Q-76-98 6-100Q86-94 82-6L76 80L-56 70Z', HAIR, 12),
    drawFace(SKIN, [
      drawGlow(30, -4, 34, 18, '#F0305C', 0.7),
      drawGlow(-42, -2, 22, 16, '#F0305C', 0.7),
    ]),
    drawEyePair({ iris: '#F02C58', openness: 0.74 }),
    drawLines('M26 12Q30 32 25 52', 5, HAIR.base),
    fillPath('M-25 56Q-17 51-12 54Q-4 50 8 51Q-2 66-13 65Q-21 63-25 56Z', '#D01C48'),
    drawLines('M-28 55Q-10 62 13 49', 2.4),
    drawForm(
      'M-64-20Q-72-92 4-94Q76-90 74-10L72 58L52 62Q58 10 48-24L14-22L10-44L4-22L-48-18Q-56 20-48 58L-66 52Z',
      HAIR,
      8,
      { pattern: drawLines('M-52-56Q0-80 58-56', 9, '#9C88E0') },
    ),
    drawAt(60, -62, 40, 1.15, drawSpiderLily()),
  ];
}

function drawInkStroke(): Drawing {
  return [
    drawForm(
      createLimb(
        '-350 262 0, -340 312 30, -200 352 46, 60 360 40, 280 330 30, 366 250 18, 350 150 0',
      ),
      WET_INK,
      12,
      { glints: 'M-300 330Q-160 366 0 356M120 356Q280 340 344 280' },
    ),
    drawCopies('-190 350 0 0.2, 130 356 0 0.26, 250 336 0 0.17', drawKeep('#7868B8', '#FFFFFF')),
    drawCopies(
      '-130 348 0 0.17, -70 354 0 0.2, 60 354 0 0.18, 196 342 0 0.16',
      drawStorey('#7868B8', '#FFFFFF'),
    ),
  ];
}

export default function drawPoliteRegret(): Drawing {
  return [
    drawFramedNotes(),
    addContour([
      drawLimbs(
        [
          '20 -200 60, 110 -150 60, 220 -60 50, 310 -30 30, 372 40 0',
          '30 -240 50, 110 -200 46, 190 -200 26, 250 -160 0',
          '-50 -190 40, -100 -140 34, -156 -130 0',
        ],
        HAIR,
        12,
      ),
      drawGown(),
      drawOfferingArm(),
      drawInkStroke(),
      drawBrushArm(),
      drawAt(-18, -224, -9, 1.02, drawHead()),
    ]),
    drawCopies('-310 150 -30 0.7', drawSpiderLily()),
  ];
}
