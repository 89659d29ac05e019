import {
  addContour,
  createEllipse,
  createStar,
  fillPath,
  INK,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { BRASS, createMaterial, drawForm, STEEL } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawFeathers, drawWing } from '../parts/creatures';
import { drawBeastEye } from '../parts/faces';
import { CRIMSON, drawBookChain, PAPER } from '../parts/stationery';
import { drawInkSpray, drawPrint } from '../parts/writing';

const RIM = '#C9B0FF';
const INKY_DOWN = createMaterial('#5B4CB8', RIM);
const BILL = createMaterial('#FF9A32', '#FFE8A0');
const WEBBED_FOOT = 'M14-14Q-20-22-74-44Q-60-20-66-8L-98 4Q-66 14-60 22L-70 48Q-24 22 16 14Z';

function drawBittenLetter(): Drawing {
  const letter =
    'M-80-110H14C96-110 96-8 30 4L44 28Q30 24 30 40Q16 32 12 48L-10 10H-24V84L-4 92V106H-80V92L-62 84V-88L-80-96ZM-24-88V-12H0C48-12 48-88 0-88Z';
  return drawAt(-262, 96, -16, 1, [
    drawAt(14, 10, 0, 1, drawForm(letter, createMaterial('#7A1C40'), 3)),
    drawForm(letter, CRIMSON, 9, { glints: 'M-52-80L-52 20M10-100Q50-96 60-66' }),
  ]);
}

function drawLegs(): Drawing {
  const foot = drawForm(WEBBED_FOOT, BILL, 9, { lines: 'M6-4L-66-36M6 0L-88 4M6 4L-62 40' });
  return [
    drawForm(createLimb('140 180 34, 190 236 22, 214 240 24, 268 250 16'), BILL, 7),
    drawAt(272, 254, -124, 0.86, foot),
    drawForm(createLimb('50 190 40, 26 254 24, 10 270 27, -50 290 21'), BILL, 7),
    drawAt(-58, 292, -4, 1.3, foot),
  ];
}

function drawBody(): Drawing {
  return [
    drawFeathers(
      { roots: 'M190 140L200 90', count: 5, angles: [14, -40], lengths: [120, 160] },
      PAPER,
      INKY_DOWN.base,
    ),
    drawForm(
      'M-74 70C-70 0 0 0 60 24C130 40 190 60 240 70C226 150 170 200 104 208L84 240L70 218L42 240L34 210L4 212L8 194Q-78 164-74 70Z',
      PAPER,
      34,
      {
        pattern: drawAt(0, 0, 14, 1, drawPrint([-30, 70, 230, 190], 15, PAPER.deep)),
        lines: 'M20 170Q40 140 80 144M104 206Q130 180 128 150',
      },
    ),
    drawForm(
      'M-10-170L60-200C130-130 96-60 62-10Q50 24 76 56Q70 72 56 62L52 100Q42 116 34 98L28 76Q14 66 8 88L4 132Q-8 148-16 130L-20 88Q-30 72-40 90Q-50 112-58 92Q-62 76-75 80C-80 10-20-30 14-80Q40-130-10-170Z',
      INKY_DOWN,
      24,
      {
        glints: 'M-56 40Q-42 4-10-26M30-84Q42-106 38-126',
        lines: 'M60-110L48-76M74-96L58-62M20-30L0 0',
      },
    ),
    drawBookChain('M-36-16C-50 50 30 50 62-4', 9, 0.9, BRASS),
    drawForm(createStar(-6, 54, 27, 19, 9), BRASS, 6, {
      pattern: fillPath(createEllipse(-6, 54, 11), CRIMSON.base),
    }),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm(createLimb('-24 -50 28, -22 -92 21, 4 -122 12, 34 -124 0'), BRASS, 7),
    drawMouth('M-156 6L-14 0Q-6 30-40 50L-140 66Q-110 36-156 6Z'),
    drawForm(
      'M-66-20Q-50-64 0-66Q40-68 62-46L108-54L84-24L122-10L84 4L104 36L64 30Q44 64-12 54L-14 8Z',
      INKY_DOWN,
      16,
      {
        pattern: fillPath('M0 22Q40 14 66-10L58 12L74 14Q50 56-8 56Z', PAPER.base),
        glints: 'M-44-40Q-28-58-4-58',
      },
    ),
    drawTeeth('M-128 66Q-70 58-30 34', 6, -17, 13),
    drawForm('M-6 10Q-50 54-140 62Q-158 64-162 54Q-166 84-130 84Q-50 82-2 44Z', BILL, 9),
    drawAt(
      -124,
      44,
      24,
      1,
      drawForm('M-18-44H16L24 56L46 66V80H-8Z', CRIMSON, 8, { glints: 'M-6-10L2 56' }),
    ),
    drawTeeth('M-150 8Q-84 22-30 10', 7, 19, 13),
    drawForm('M-58-34Q-90-8-150-16Q-188-14-184 22Q-170 8-150 12Q-70 30 6 2Q-34 2-58-34Z', BILL, 9, {
      lines: 'M-104-2L-80-8M-6-6Q8 0 8 14',
      glints: 'M-168-4Q-146-12-120-6',
    }),
    drawForm(createLimb('26 -54 34, 48 -96 27, 92 -112 17, 130 -88 0'), BRASS, 9, {
      lines: 'M18-78L48-66M38-106L58-82M72-122L76-98M104-118L98-100',
    }),
    drawAt(4, -26, -4, 0.86, drawBeastEye('#FFE04A')),
  ];
}

function drawTypeBlock(letter: string): Drawing {
  return [
    drawForm('M-24-28L-10-40H36V16L24 28H-24Z', STEEL, 4, {
      shadows: 'M24-28L36-40V16L24 28Z',
      lights: 'M-24-28L-10-40H36L24-28Z',
    }),
    strokePath(letter, INK, 6),
  ];
}

export default function drawMisprint(): Drawing {
  return [
    drawInkSpray('M-330-170Q-290-320-130-330', 8, '#A48CFF'),

    addContour([
      drawWing(
        { roots: 'M-20 70Q-70 40-96 -10', count: 6, angles: [140, 205], lengths: [90, 130] },
        PAPER,
        PAPER,
        INKY_DOWN.base,
      ),
      drawBittenLetter(),
      drawLegs(),
      drawBody(),
      drawWing(
        { roots: 'M104 84Q190 30 176-100', count: 10, angles: [24, -72], lengths: [130, 236] },
        PAPER,
        PAPER,
        INKY_DOWN.base,
      ),
      drawAt(-6, -196, 6, 1.24, drawHead()),
      drawAt(-318, -104, -24, 0.9, drawTypeBlock('M12-12C-18-30-18 30 12 12')),
      drawAt(-290, 300, 16, 1.1, drawTypeBlock('M12-12C-18-30-20 28 12 14V2H2')),
      drawAt(-232, -282, 20, 0.8, drawTypeBlock('M-10-16H10V16H-10M10 0H-6')),
    ]),
  ];
}
