import {
  addContour,
  addMirror,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawSparkle } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { createLobes } from '../../../parts/outlines';
import { drawCopies, repeatAroundOrigin } from '../../../parts/placement';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawEye, drawFist, drawHand, drawTeeth } from '../parts/anatomy';
import { createShader } from '../parts/painting';

const shadeForm = createShader('#FFF0A8');
const SKIN = '#FFEADC';
const SKY = '#58B8F0';
const HAIR = '#3A2E5E';
const CRIMSON = '#E0384F';

function drawSunParasol(): Drawing {
  return drawCopies('70 -160 18 1 0.88', [
    outlinePath(createStar(0, 0, 240, 190, 20), '#FF8A2E', '#8A2E1E'),
    outlinePath(
      createStar(0, 0, 198, 192, 20),
      createRadialGradient([
        [0.1, '#D8283C'],
        [0.58, '#F0602E'],
        [0.6, '#FFE070'],
        [1, '#FFB030'],
      ]),
      '#8A2E1E',
      3,
    ),
    strokePath(createEllipse(0, 0, 160), '#F0602E', 14, 0.8),
    repeatAroundOrigin(20, strokePath('M0-14V-196', '#B8621E', 2.4)),
    outlinePath(
      'M104-110L140-118L134-88L176-66L146-52L160-20L118-40L96-34L108-70Z',
      '#161244',
      '#FFFBE8',
      3,
    ),
    drawCopies('126 -76, 138 -46 0 0.6, 120 -102 0 0.5', drawSparkle(9)),
  ]);
}

function drawSummerPrint(cloudPlacements: string): Drawing {
  return [
    fillPath(
      'M-400 150H400V380H-400Z',
      createLinearGradient([
        [0, '#F0F4FF', 0],
        [0.75, '#F0F4FF'],
      ]),
    ),
    drawCopies(
      cloudPlacements,
      fillPath(createLobes('M-56 10Q-30-34 0-30Q30-30 60 10Z', 22), '#FFFFFF', 0.92),
    ),
  ];
}

function drawRake(): Drawing {
  const tines = range(-4, 5).map((index) => `M0 0L${index * 17} ${112 - index * index}l-3 16`);
  return drawCopies('268 200 -6', [
    shadeForm(createLimbs('0 -300 13, 0 10 14'), '#C8B060', {
      depth: 5,
      lines: 'M-8-240L8-240M-8-100L8-100M-8-40L8-40',
    }),
    strokePath(tines.join(''), INK, 9),
    strokePath(`${tines.join('')}M-38 54Q0 68 38 54`, '#E0C878', 5),
  ]);
}

function drawKimono(): Drawing {
  return [
    shadeForm(
      'M10-10Q70-40 130-6C150 60 120 120 134 190C150 260 190 300 230 340C120 372-90 366-220 336C-100 310-20 250-4 170C6 110-20 50 10-10Z',
      SKY,
      {
        depth: 34,
        pattern: [
          drawSummerPrint('50 210, 110 270 0 0.8'),
          strokePath('M230 340C120 372-90 366-220 336M80 150Q70 280-20 356', CRIMSON, 12),
        ],
        lines: 'M30 170Q10 270-90 330M104 190Q116 280 160 340',
      },
    ),
    shadeForm(
      'M104-20C150-20 170 30 226 26L238 70C240 150 220 210 190 240C140 200 120 120 112 60Z',
      SKY,
      {
        depth: 24,
        pattern: [
          drawSummerPrint('180 130 0 0.8'),
          strokePath('M226 26L238 70C240 150 220 210 190 240', CRIMSON, 16),
        ],
        lines: 'M136 30Q160 70 214 66M150 100Q160 170 190 210',
      },
    ),
    shadeForm('M22-22L108-26Q90 30 44 72Q20 30 22-22Z', CRIMSON, {
      depth: 6,
      pattern: fillPath('M34-26H96Q80 20 48 52Q32 20 34-26Z', '#FFFFFF'),
    }),
    shadeForm('M-6 78Q60 90 136 72L132 142Q60 160-4 144Z', '#FFB838', {
      pattern: [
        drawCopies(
          '24 104, 100 126 20, 84 92 40 0.6',
          fillPath(createStar(0, 0, 17, 9, 8), '#FFF6D0'),
        ),
        strokePath('M-6 114Q60 128 136 108', '#2F8068', 7),
      ],
    }),
  ];
}

function drawPeach(): Drawing {
  return [
    shadeForm('M0 44Q-50 66-86 30Q-40 14 0 44ZM0 44Q40 12 84 28Q54 66 0 44Z', '#58B050', {
      depth: 6,
    }),
    shadeForm(
      'M6-66C24-44 62-34 62 8C60 48 20 58 0 52C-24 58-62 44-60 4C-58-34-16-44 6-66Z',
      '#FFB89A',
      {
        depth: 11,
        pattern: [
          drawGlow(4, -40, 74, 70, '#FF3C78', 1),
          drawInk('M-46 4Q-44-24-20-36', '#FFFFFF', 9),
        ],
        lines: 'M6-60Q30-6 2 50',
      },
    ),
  ];
}

function drawOfferingArm(): Drawing {
  return [
    shadeForm(createLimbs('-110 100 44, -160 128 34, -196 136 36'), SKIN, { depth: 9 }),
    shadeForm('M24-16C-30-10-50 50-128 66C-150 130-140 220-100 274C-30 240 4 150 16 70Z', SKY, {
      depth: 26,
      pattern: [
        drawSummerPrint('-60 140 -10, -20 60 0 0.5'),
        strokePath('M-128 66C-150 130-140 220-100 274', CRIMSON, 22),
      ],
      lines: 'M0 30Q-40 90-110 100M-20 120Q-40 200-90 240',
    }),
    drawCopies('-186 138 -76 -1.08', drawHand('grasping', SKIN, CRIMSON)),
    drawCopies('-268 54 -10 1.02', drawPeach()),
  ];
}

function drawFace(): Drawing {
  const trueFace = 'M14-80L0-44L14-22L0 6L12 26L-2 48L8 100H100V-80Z';
  const grin = 'M-30 42Q10 50 56 20Q44 70 2 70Q-20 62-30 42Z';
  return [
    shadeForm('M-62-40C-56-86 56-86 66-36C72 20 46 76-4 94C-46 76-68 24-62-40Z', SKIN, {
      depth: 10,
      pattern: [
        drawGlow(-40, 26, 26, 16, '#FF6F8E'),
        outlinePath(trueFace, createEvenGradient(['#8AA8E0', '#4A56A8'], 0), INK, 3),
        drawInk('M0-44L-16-50M0 6L-12 0M26 14Q44 16 58 4', INK, 2.6),
      ],
    }),
    drawInk('M-58-8Q-38-26-16-4', CRIMSON, 12, 0.6),
    drawInk('M-60-2Q-38-20-14 2M-52-6L-64-14M-8 16L-12 28L-4 30', INK, 5.5),
    fillPath(createEllipse(-32, -40, 10, 5), HAIR),
    drawCopies('36 -8 -8 0.76 0.95', drawEye('#9CF4FF', 3)),
    outlinePath(grin, '#3A0A2A', CRIMSON, 5),
    clipToPath(grin, [
      drawTeeth('M50 44Q20 84-20 60', 9, 11),
      drawTeeth('M-24 43Q10 50 56 20', 9, 13),
    ]),
  ];
}

function drawHead(): Drawing {
  const hairpin = shadeForm('M0-4L124-8L130 0L124 8L0 4Z', '#F0602E', { depth: 4 });
  return [
    addMirror(drawCopies('10 -70 -10, 10 -76 -30, 6 -80 -52 0.9', hairpin)),
    shadeForm('M-40-100C-64-164 64-168 44-100Z', HAIR, { highlights: 'M-28-128Q0-150 28-132' }),
    shadeForm(
      createLimbs('70 0 30, 92 60 20, 80 110 12, 104 156 0', '-66 0 24, -84 56 14, -74 110 0'),
      HAIR,
      { depth: 6 },
    ),
    shadeForm(
      'M0-112C60-116 104-70 102-20Q98 22 60 30L-58 30Q-96 20-98-22C-98-72-56-114 0-112Z',
      HAIR,
      { highlights: 'M-86-20Q-86-64-50-88M-74-10Q-76-44-62-62M60-88Q86-66 90-34' },
    ),
    drawFace(),
    shadeForm(
      'M-68-26C-74-84-30-100 0-98C40-100 78-80 72-24Q56-66 14-66L2-54L-10-66Q-52-66-68-26Z',
      HAIR,
      { depth: 6, highlights: 'M-44-76Q-24-90-8-84M14-84Q34-90 50-74' },
    ),
    shadeForm('M-38-98Q0-128 40-98L32-88Q0-106-30-88Z', CRIMSON, { depth: 4 }),
  ];
}

function drawSkull(): Drawing {
  return [
    shadeForm('M-26 0C-32-38 30-40 28 0Q26 12 16 14L14 28H-14L-16 14Q-26 12-26 0Z', '#EEE8E0', {
      depth: 8,
      lines: 'M-6 18L-6 30M4 18L4 30',
    }),
    fillPath(`${createEllipse(-12, -2, 8, 9)}${createEllipse(11, -2, 8, 9)}M0 6L4 14H-5Z`, INK),
  ];
}

export default function drawLandladyOfNoon(): Drawing {
  const petal = fillPath('M-14 0Q0-14 14-4L9 0L14 5Q0 12-14 0Z', '#FFB0CC');
  return [
    addContour([
      drawSunParasol(),
      shadeForm(createLimbs('70 -160 12, 130 10 10'), '#8A3E2E', { depth: 4 }),
      drawKimono(),
      drawRake(),
      drawCopies('252 44 -6 -0.72', drawFist(SKIN)),
      shadeForm(
        createLimbs(
          '54 18 14, 68 -26 42, 130 -76 40, 150 -146 38, 100 -196 38, 36 -160 38, -10 -92 40, -70 -96 44',
        ),
        SKIN,
        { depth: 14 },
      ),
      drawOfferingArm(),
      drawCopies('-106 -164 -18 1.18', drawHead()),
      drawCopies('196 336 -14, 318 340 18 0.85, 256 350 6 0.8', drawSkull()),
    ]),
    drawCopies(
      '-330 -220 30, -290 -120 100, -350 -70 -20 0.8, -300 250 60, -220 280 0 0.8, 330 -10 40',
      petal,
    ),
  ];
}
