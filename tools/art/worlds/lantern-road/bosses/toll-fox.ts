import {
  addContour,
  clipToPath,
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawFlame } from '../../../parts/flames';
import type { Area } from '../../../parts/geometry';
import { createEvenGradient } from '../../../parts/gradients';
import { createTufts } from '../../../parts/outlines';
import { drawCopies, tileCopies } from '../../../parts/placement';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawEye, drawFist, drawTeeth } from '../parts/anatomy';
import { createShader } from '../parts/painting';

const shadeForm = createShader('#8FF0FF');
const FUR = '#F58A34';
const CREAM = '#FFF3E0';
const PAW = '#6A3A4A';
const SILK = '#3A8F8A';
const GOLD = '#F5C451';

function drawGate(): Drawing {
  return drawCopies('10 0 5', [
    shadeForm('M-218-280L-182-280L-196 330L-242 330ZM182-280L218-280L242 300L196 300Z', '#D8383C', {
      shadows: 'M-260-280H260V-180H-260Z',
    }),
    shadeForm('M-276-232H276V-202H-276Z', '#D8383C', { depth: 8 }),
    shadeForm('M-306-310Q0-280 306-310L292-274Q0-254-292-274Z', '#D8383C', { depth: 8 }),
    shadeForm('M-334-342Q0-296 334-342L318-308Q0-276-318-308Z', '#4A4468', {
      depth: 8,
      highlights: 'M-300-330Q-160-310-20-310',
    }),
  ]);
}

function drawTail(): Drawing {
  const outline = createTufts(
    'M0 0C40-50 20-110 30-170C40-240 100-280 96-340C170-280 176-200 156-130C136-50 80 10 0 20Z',
    36,
    -80,
  );
  return shadeForm(outline, FUR, {
    depth: 28,
    pattern: shadeForm(
      'M0-190L44-220L52-176L82-222L98-168L122-218L146-176L200-240L150-400L20-360Z',
      CREAM,
      { depth: 0, lineWidth: 0, shadows: 'M110-340Q170-250 130-170H220V-340Z' },
    ),
    lines: 'M60-40Q90-90 84-140M104-60Q126-100 126-140M56-100L58-150M96-240Q112-270 108-300',
  });
}

function drawCoinPrint(area: Area): Drawing {
  return tileCopies(62, area, [
    fillPath(createEllipse(0, 0, 13), GOLD),
    fillPath('M-4-4H4V4H-4Z', '#1F5560'),
  ]);
}

function drawKimono(): Drawing {
  return [
    shadeForm(createLimbs('-90 220 44, -122 290 26, -134 322 24, -172 340 26'), PAW, {
      depth: 8,
      lines: 'M-180 336L-162 330M-174 348L-156 340',
    }),
    shadeForm(
      'M-50 60L76 60C110 130 90 210 130 270Q170 316 232 330C150 366 40 340-20 346Q-60 300-70 262L-140 268C-160 200-130 120-50 60Z',
      SILK,
      {
        depth: 32,
        pattern: [
          drawCoinPrint([-130, 190, 200, 350]),
          strokePath('M-140 268L-70 262Q-60 300-20 346C40 340 150 366 232 330', '#D8383C', 22),
        ],
        shadows: 'M20 100Q-10 200-70 262L-30 330Q30 230 20 100Z',
        lines: 'M20 100Q-10 200-70 262M50 150Q44 250 90 326M-40 110Q-96 160-110 220',
      },
    ),
    shadeForm('M-66-70Q0-110 74-76C100-30 80 30 72 80L-50 80C-74 30-84-20-66-70Z', SILK, {
      depth: 22,
    }),
    shadeForm('M-54-90L56-96Q30-10-26 40Q-62-20-54-90Z', '#D8383C', { depth: 6 }),
    shadeForm(createTufts('M-46-130L44-130Q30-50-20-6Q-50-60-46-130Z', 20, 100), CREAM, {
      shadows: 'M-70-140H70V-90Q0-56-70-80Z',
    }),
    shadeForm('M-64 34Q10 48 82 26L86 92Q10 116-62 98Z', GOLD, {
      pattern: strokePath('M-64 66Q10 82 86 58', '#D8383C', 8),
    }),
  ];
}

function drawAbacus(): Drawing {
  const tooth = outlinePath(
    'M-10-8Q-5-12 0-8Q5-12 10-8Q12 0 7 11L3 10L0 3L-3 10L-7 11Q-12 0-10-8Z',
    '#FFFBEE',
    INK,
    1.6,
  );
  const rods = times(6, (index) =>
    drawCopies(`${index * 27 - 67} 0`, [
      strokePath('M0-52V52', GOLD, 3),
      drawCopies(`0 -37, 0 ${index % 2 ? -4 : 16}, 0 38`, tooth),
    ]),
  );
  return [
    fillPath('M-88-54H88V54H-88Z', '#34182C'),
    rods,
    shadeForm(
      'M-96-62H96V-50H-96ZM-96 50H96V62H-96ZM-96-62H-84V62H-96ZM84-62H96V62H84ZM-90-23H90V-17H-90Z',
      '#B06A3A',
      { depth: 4 },
    ),
  ];
}

function drawAbacusArm(): Drawing {
  return [
    shadeForm(createLimbs('160 -30 38, 196 -70 30, 208 -110 24'), PAW, { depth: 8 }),
    shadeForm(
      'M56-84C100-84 130-50 160-62L200-30C214 40 196 110 160 150C110 130 84 60 66 0Z',
      SILK,
      {
        depth: 24,
        pattern: [
          drawCoinPrint([100, 20, 200, 140]),
          strokePath('M160-62L200-30C214 40 196 110 160 150', '#D8383C', 16),
        ],
        lines: 'M90-40Q120-10 160-16M110 10Q124 70 156 116',
      },
    ),
    drawCopies('232 -176 18', drawAbacus()),
    drawCopies('212 -118 104 0.78', drawFist(PAW)),
  ];
}

function drawStolenShadow(): Drawing {
  const outline =
    'M-290 96C-270 130-276 160-262 190L-236 232L-228 290L-242 292L-256 246L-266 262C-240 290-256 326-282 324C-310 320-314 290-296 266L-312 250L-332 296L-346 290L-326 230L-308 190C-312 150-306 126-306 96Z';
  return [
    outlinePath(outline, createEvenGradient(['#4A3A8C', '#1C1440']), '#B9A0FF', 3.5),
    fillPath(createEllipse(-290, 298, 4, 6) + createEllipse(-271, 298, 4, 6), '#FFFFFF'),
  ];
}

function drawShearsArm(): Drawing {
  const blade = [
    shadeForm('M-8 30L-13-20Q-14-100 6-156L12-10L6 30Z', '#DDE8F5', { depth: 8 }),
    strokePath(createEllipse(0, 52, 15, 23), GOLD, 8),
  ];
  return [
    drawStolenShadow(),
    shadeForm(createLimbs('-170 40 42, -220 62 32, -256 62 28'), PAW, { depth: 8 }),
    shadeForm('M-56-78C-100-64-120-10-190 8C-210 70-196 150-160 196C-100 160-66 90-52 10Z', SILK, {
      depth: 24,
      pattern: [
        drawCoinPrint([-180, 60, -90, 170]),
        strokePath('M-190 8C-210 70-196 150-160 196', '#D8383C', 20),
      ],
      lines: 'M-76-30Q-100 20-160 40M-90 40Q-110 110-150 156',
      highlights: 'M-70-60Q-110-16-160 8',
    }),
    drawCopies('-296 22 -24 0.9, -296 22 12 -0.9', blade),
    outlinePath(createEllipse(-296, 20, 6), GOLD, INK),
    drawCopies('-288 72 -6 0.92', drawFist(PAW)),
  ];
}

function drawHead(): Drawing {
  const grin = 'M-120 30C-80 40-26 32 22 4C14 40-26 64-60 60C-84 56-104 46-120 30Z';
  return [
    shadeForm('M-54-44C-62-96-50-134-30-160C-4-130 8-96 8-60Z', FUR, {
      pattern: [
        fillPath('M-42-56Q-48-100-32-128Q-14-96-14-60Z', PAW),
        drawGlow(-30, -160, 50, 56, INK, 1),
      ],
    }),
    shadeForm('M14-60C30-110 58-146 90-164C102-120 92-66 66-26Z', FUR, {
      pattern: [
        fillPath('M36-56Q52-108 80-134Q84-86 62-42Z', PAW),
        fillPath('M34-54L50-88L54-72L68-88L64-66L76-68L62-36Z', CREAM),
        drawGlow(90, -164, 50, 56, INK, 1),
      ],
    }),
    shadeForm(
      'M-48-58C-20-78 30-76 58-48Q76-12 116-2L90 10Q98 28 114 36L78 38L86 64Q40 62 10 70C-40 80-96 62-128 30C-136 22-134 12-124 8C-96 0-74-12-64-30Z',
      FUR,
      {
        depth: 14,
        pattern: [
          fillPath('M-140 22C-90 22-50 10-22 2C20 6 56-4 78-18L130 0V90H-140Z', CREAM),
          drawInk('M28 18Q54 16 76 2M28 34Q52 36 74 24M-26-42Q-26-58-16-72', '#D8283C', 8),
          fillPath(createEllipse(8, -54, 11, 6) + createEllipse(-46, -50, 6, 5), CREAM),
        ],
        shadows: 'M-100 56Q0 76 60 40L120 20V90H-100Z',
        highlights: 'M-112 10Q-80 0-60-18',
      },
    ),
    outlinePath(grin, '#6A1030', INK, 3),
    clipToPath(grin, [
      drawTeeth('M10 32Q-30 72-104 48', 11, 13),
      drawTeeth('M-110 32C-80 40-26 32 22 4', 12, 15),
    ]),
    drawInk('M12-2Q24 0 28 12', INK, 4),
    outlinePath('M-140 10Q-128 0-114 8Q-116 22-130 26Q-140 20-140 10Z', '#2A1830', INK),
    drawInk('M-28-12Q10-46 62-48', '#D8283C', 20),
    drawCopies('4 -22 -4 0.95 0.8, -60 -24 10 -0.4 0.62', drawEye('#FFD83C')),
  ];
}

export default function drawTollFox(): Drawing {
  return [
    addContour([
      drawGate(),
      drawCopies('100 300 36 0.7, 110 240 12 0.98', drawTail()),
      drawKimono(),
      drawAbacusArm(),
      drawShearsArm(),
      drawCopies('-14 -168 -8 1.16', drawHead()),
    ]),
    drawCopies('-318 -160 -8 0.7, -350 -230 0 0.4', drawFlame('#5CD8FF')),
  ];
}
