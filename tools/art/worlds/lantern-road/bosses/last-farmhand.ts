import {
  addContour,
  createEllipse,
  createRadialGradient,
  drawGlow,
  fillPath,
  formatPoint,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { samplePath } from '../../../parts/curves';
import { createLobes, createTufts } from '../../../parts/outlines';
import { drawCopies } from '../../../parts/placement';
import { scatterAlongPath, scatterCopies } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawFist, drawHand } from '../parts/anatomy';
import { createShader } from '../parts/painting';

const shadeForm = createShader('#FFB45C');
const STRAW = '#E6B856';
const WOOD = '#9A6A48';
const COAT = '#4A68B0';
const EMBER = '#FF8A1E';

function drawStraw(outline: string, flowAngle: number, color = STRAW): Drawing {
  const stalk = drawCopies(`0 0 ${flowAngle}`, [
    drawInk('M-40 0Q0-5 40 0', '#6A3E24', 3.4, 0.7),
    drawInk('M-30 9Q0 4 44 9', '#FFF0B8', 3.4, 0.8),
  ]);
  const stalks = samplePath(outline, 22).map(({ x, y }, index) =>
    drawCopies(formatPoint(getPolarPoint([x, y], -10 - (index % 4) * 22, flowAngle)), stalk),
  );
  return shadeForm(createTufts(outline, 30, flowAngle), color, { depth: 18, pattern: stalks });
}

function drawField(): Drawing {
  const barley = [
    strokePath('M0 0Q-4-50 10-76L30-62', '#C9A66A', 3.5),
    scatterAlongPath(
      'M26-66L52-34',
      8,
      outlinePath('M12-8L0 0L12 8L6 0Z', '#C9A66A', '#C9A66A', 3),
    ),
  ];
  return [
    shadeForm(
      'M-150 356L-90 322L-20 314L20 292L70 304L110 286L160 312L240 320L310 356Q80 384-150 356Z',
      '#7A5A58',
      {
        lines: 'M84 310L40 340L-30 350M96 312L130 344L210 352M40 340L56 366',
        highlights: 'M-86 328L-20 320L18 300',
      },
    ),
    drawCopies('-70 334 -10 -1, -10 324 0 -0.7, 190 330 8, 250 340 16 0.7', barley),
  ];
}

function drawCoat(): Drawing {
  const patch = [
    outlinePath('M-24-22H24V22H-24Z', '#C8584A', INK, 2),
    strokePath(
      'M-14-28V-16M4-28V-16M18-28V-16M-30-6H-18M-30 10H-18M18 4H30M-6 16V28M10 16V28',
      '#FFF0C8',
      2.4,
    ),
  ];
  return [
    shadeForm(createLimbs('10 80 30, 54 200 26, 88 314 24'), WOOD, {
      depth: 9,
      lines: 'M44 180L66 260M66 220L86 300',
    }),
    drawStraw('M-30 90L70 60Q130 130 140 190L10 200Z', 60),
    shadeForm(
      'M-110-70L60-130C84-60 66 0 70 50C110 90 170 110 214 108L176 136L196 166L134 156L128 196L84 160L56 206L30 164L-14 204L-22 160L-62 176C-40 130-36 100-40 76C-80 40-104-10-110-70Z',
      COAT,
      {
        depth: 30,
        pattern: [
          drawCopies('96 122 -24 0.9', patch),
          fillPath('M-70-80L30-110Q30-20 6 50Q-50 0-70-80Z', '#25142A'),
          drawGlow(-10, -20, 50, 64, EMBER, 1),
          drawInk('M-60-44Q-14-30 32-66M-46-14Q-6-4 28-34M-30 14Q0 20 20-4', STRAW, 11),
          strokePath('M-70-80Q-50 0 6 50Q30-20 30-110', '#D8D0C0', 13),
        ],
        lines: 'M-10 96Q0 130-12 170M30 96L52 170M-84-20Q-64 30-36 56',
      },
    ),
    scatterAlongPath(
      'M-42 78Q16 82 74 48',
      13,
      outlinePath('M-9 9Q-8-8 8-11Q12 6-9 9Z', '#E8D0A0', INK, 2),
    ),
  ];
}

function drawArms(): Drawing {
  const clapper = [
    strokePath('M0 0V30', '#E8D0A0', 3),
    shadeForm('M-17 38L0 26L17 38V76H-17Z', '#D8B080', {
      depth: 5,
      pattern: strokePath('M-9 44V70M0 44V70M9 44V70', '#B8323C', 5),
    }),
  ];
  return [
    shadeForm(createLimbs('-270 10 26, 0 -86 24, 262 -190 20'), WOOD, { depth: 8 }),
    drawCopies('206 -160 -34, 246 -178 -46 0.9', clapper),
    drawStraw('M150-170L200-190L214-150L164-120Z', -20),
    drawStraw('M-220-30L-170-44L-156 14L-206 24Z', 160),
    shadeForm('M30-132L166-180L196-96L168-108L164-62L134-84L112-36L92-64L62-40Z', COAT, {
      depth: 18,
      lines: 'M90-136L108-70M134-150L152-100',
    }),
    shadeForm('M-84-88L-192-44L-186 70L-160 44L-138 92L-120 40L-92 54L-76-10Z', COAT, {
      depth: 18,
      lines: 'M-156-36L-150 40M-116-50L-108 24',
      highlights: 'M-100-72L-180-38',
    }),
    drawCopies('256 -188 56 0.68', drawHand('grasping', WOOD, '#F0E0C0')),
  ];
}

function drawScythe(): Drawing {
  return [
    shadeForm(
      createLimbs('-318 -250 15, -296 -110 18, -268 30 19, -270 170 20, -290 262 21'),
      '#B8885A',
      { depth: 7, lines: 'M-304-170L-286-60M-268 80L-272 180' },
    ),
    shadeForm('M-312 216C-230 290-90 296 20 236C-50 340-230 366-326 280Z', '#B8C8DC', {
      pattern: [
        drawInk('M-312 220C-230 294-90 300 20 238', '#FFFFFF', 24),
        scatterCopies(
          14,
          [-310, 290, -120, 330],
          fillPath(createLobes('M-16 0Q0-16 16 0Q0 14-16 0Z', 9), '#B0603A'),
        ),
      ],
    }),
    shadeForm('M-316 214L-266 226L-276 284L-330 274Z', '#6A6484', {
      depth: 7,
      lines: 'M-320 234L-268 246M-324 254L-272 266',
    }),
    drawCopies('-272 10 -14 1.15', drawFist(WOOD)),
  ];
}

function drawHead(): Drawing {
  const fire = createRadialGradient([
    [0.15, '#FFFBD8'],
    [0.6, '#FFC23C'],
    [1, '#F0501E'],
  ]);
  return [
    shadeForm('M-40 60L44 56L78 108L40 96L26 124L0 100L-30 122L-38 96L-72 102Z', '#C8A478', {
      shadows: 'M-80 50H80V84Q0 112-80 84Z',
    }),
    shadeForm('M-76-50L78-50C92 0 74 56 36 78Q-4 94-40 76C-76 50-90 0-76-50Z', '#E2C69A', {
      depth: 18,
      pattern: strokePath(
        times(16, (index) => `M${index * 11 - 88}-50v150M-90 ${index * 11 - 50}h180`).join(''),
        '#8A6440',
        1,
        0.3,
      ),
      shadows: 'M-90-60H90V-6Q0 22-90 0Z',
      lines: 'M-14-14L-10 14M-2-16L-4 10M-26 68L-20 86M22 70L16 86',
    }),
    drawGlow(-42, 0, 50, 40, EMBER),
    drawGlow(32, -2, 60, 50, EMBER),
    outlinePath('M-68-20L-20 4Q-34 20-54 12Q-68 2-68-20Z', fire, INK, 6),
    outlinePath('M6 4L62-28Q70 2 50 16Q24 26 6 4Z', fire, INK, 6),
    fillPath(createEllipse(-44, 3, 4) + createEllipse(36, 2, 5), INK),
    outlinePath('M-66 26Q-4 56 64 20Q44 74-4 74Q-48 70-66 26Z', fire, INK, 4),
    drawInk('M-44 32L-38 68M-20 30L-18 76M2 32L4 80M24 32L22 72M46 24L38 66', '#3A2028', 4),
    shadeForm('M-168-14Q-70-64-4-136Q70-74 170-42L124-30L108-48L98-26Q-30-32-168-14Z', '#C9964A', {
      depth: 16,
      lines:
        'M-4-132L-120-20M-4-132L-66-24M-4-132L-12-28M-4-132L44-28M-4-132L92-34M-76-70Q0-62 70-84M-120-42Q0-40 120-58',
      highlights: 'M-20-114Q-70-62-140-26',
    }),
  ];
}

export default function drawLastFarmhand(): Drawing {
  const feather = [
    outlinePath('M-34 0Q-6-18 34-4L14 2L20 6Q-10 14-34 0Z', '#34305C', '#A8A0E8', 2),
    strokePath('M-44 2L22-3', '#A8A0E8', 1.6),
  ];
  return [
    addContour([
      drawField(),
      drawStraw('M0-100L130-110Q250-70 326 30Q250 40 270 110Q150 90 40 90Z', 28, '#A8783E'),
      drawStraw('M0-110L110-130Q200-90 250-20Q160-10 150 50L30 30Z', 32),
      drawArms(),
      drawCoat(),
      drawStraw('M-130-84Q-50-150 70-156L90-124Q-20-90-116-56Z', 70),
      drawScythe(),
      drawCopies('-56 -190 -15 1.2', drawHead()),
    ]),
    drawCopies(
      '170 -310 -30, 300 200 40, 226 246 -20 0.7, -170 170 30 0.9, 330 -70 70 0.7',
      feather,
    ),
  ];
}
