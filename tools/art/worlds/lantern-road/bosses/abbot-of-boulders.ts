import {
  addContour,
  createEllipse,
  createRadialGradient,
  drawGlow,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { createTufts } from '../../../parts/outlines';
import { drawCopies, repeatAroundOrigin } from '../../../parts/placement';
import { scatterAlongPath } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawEye } from '../parts/anatomy';
import { createShader } from '../parts/painting';
import { drawCedar } from '../parts/props';

const shadeForm = createShader('#FFD27A');
const STONE = '#A3A3B0';
const MOSS = '#62A844';
const ROBE = '#E07A2E';
const AMBER = '#FFC23C';

function drawHalo(): Drawing {
  const block = shadeForm('M-34-186L-26-222L30-226L36-188L4-180Z', '#7A7894', {
    depth: 9,
    lines: 'M-10-222L-2-204L-10-192',
  });
  return drawCopies('50 -150 8 0.96', [
    outlinePath(
      createEllipse(0, 0, 200),
      createRadialGradient([
        [0.3, '#FFE9A8'],
        [0.7, '#E0862E'],
        [1, '#7A2E2E'],
      ]),
      AMBER,
      9,
    ),
    repeatAroundOrigin(28, drawInk('M90 0L200 0', '#FFF0C0', 6, 0.6)),
    repeatAroundOrigin(14, block),
  ]);
}

function drawRaisedArm(): Drawing {
  return [
    shadeForm('M130-90L196-116L262-84L322-60L332-8L290 20L210 14L150 0Z', STONE, {
      depth: 26,
      lines: 'M196-112L214-60L204-10M240-40L284-30',
      shadows: 'M150-20L214-40L330-20V30H150Z',
    }),
    shadeForm('M256-40L246-120L262-196L318-200L350-120L340-30L300-4Z', STONE, {
      depth: 26,
      lines: 'M290-190L300-120L284-70M300-120L330-100',
      highlights: 'M268-184L256-120L262-64',
    }),
    shadeForm('M240-262L330-272L340-214L316-184L262-182L236-212Z', STONE, { depth: 20 }),
    drawCopies(
      '326 -262 8 0.9, 300 -272 2, 272 -272 -4, 246 -264 -10 0.95',
      shadeForm('M-14-18L-6-27L9-27L15-17L13 26L-12 26Z', '#BAB8C2', {
        depth: 8,
        lines: 'M-12-6L12-6',
      }),
    ),
    shadeForm('M226-236L246-244L292-236L294-214L254-208L244-190L226-206Z', '#BAB8C2', { depth: 8 }),
    drawMoss('M150-104L196-122L250-94L200-90Z'),
  ];
}

function drawTorso(): Drawing {
  const bead = shadeForm('M-20-8L-8-21L12-19L22-2L14 18L-10 20Z', '#8A5A58', {
    depth: 9,
    highlights: 'M-14-6L-4-15L10-14',
  });
  return [
    shadeForm('M-130-70L-50-120L130-124L200-70L196 40L216 200L-110 210L-116 60Z', STONE, {
      depth: 40,
      shadows: 'M-40-120H150L130-20L50 10L-20-30Z',
      lines: 'M60-10L66 50L130 66L190 36M66 50L60 110M100 100L160 104',
      pattern: drawInk('M170-50L146-10L160 14L138 50', AMBER, 6),
    }),
    shadeForm('M-136-76L-44-126C-20 0 80 100 210 118L230 230L-130 230Z', ROBE, {
      depth: 28,
      pattern: strokePath(
        'M-50-126C-26 6 76 108 210 126M-100-60Q-50 130 200 196M-10 20L-70 70M56 84L10 150M136 116L110 180',
        '#8A2E2E',
        12,
      ),
      lines: 'M-60 100Q-10 180 70 206',
    }),
    scatterAlongPath('M-40-104C-40 20 110 90 156-106', 38, bead, 0.12),
  ];
}

function drawMoss(outline: string): Drawing {
  return shadeForm(createTufts(outline, 17, 90), MOSS, { depth: 12 });
}

function drawMossyLegs(): Drawing {
  const mushroom = [
    outlinePath('M-4 0V-16H4V0Z', '#FFF0DC', INK, 1.6),
    outlinePath('M-15-14Q0-38 15-14Z', '#E84A3C', INK, 1.6),
  ];
  return [
    shadeForm(
      'M-110 180L60 220L200 310L160 356L-30 352L-190 344L-250 306L-246 246L-196 206Z',
      '#8E8CA2',
      { depth: 32, lines: 'M-170 262L-60 262L20 290M-196 210L-170 262L-200 330' },
    ),
    shadeForm(
      'M50 222L200 168L300 186L352 240L340 306L270 340L90 362L-40 360L-104 344L-122 304L-92 286L-20 304L40 298L130 268Z',
      STONE,
      {
        depth: 30,
        shadows: 'M50 222L200 200L262 250L130 270Z',
        lines:
          'M130 268L262 250L296 280M-118 312L-84 318M-112 328L-82 332M-102 342L-76 344M-104 294L-76 304M200 290L186 320L200 346',
        highlights: 'M50 304L134 276L250 260',
      },
    ),
    shadeForm(
      'M-110 150Q50 190 208 138L270 180L262 250Q200 246 160 276Q40 296-60 268Q-130 262-176 276L-190 206Z',
      ROBE,
      {
        depth: 22,
        lines: 'M-130 214Q30 290 220 196M-70 204Q50 244 160 190',
        shadows: 'M-140 220Q30 300 230 200Q40 270-140 220Z',
      },
    ),
    drawMoss('M-250 270L-240 230L-190 198L-100 180L-60 220L-130 240L-170 280L-210 250Z'),
    drawMoss('M170 176L210 156L304 178L354 236L344 284L310 240L280 256L240 210Z'),
    drawMoss('M90 340L160 320L250 326L200 350Z'),
    drawCopies('256 176 -6 1.1, 290 184 12 0.8', mushroom),
    drawCopies(
      '-280 356 0 1.3, -320 358 0 0.9, 346 358 0 1.1, 310 368 0 0.8',
      drawCedar('#2F7A5E'),
    ),
  ];
}

function drawHead(): Drawing {
  const mouth = 'M-48 50Q-12 28 36 46L40 68Q-10 56-50 72Z';
  return [
    shadeForm(
      createLimbs('84 -16 30, 90 24 20, 88 66 28', '-78 -14 22, -84 24 16, -82 60 22'),
      STONE,
      {
        depth: 8,
        lines: 'M86-22Q96 0 88 24',
      },
    ),
    shadeForm(
      'M-76-40L-60-88L-14-112L44-104L82-62L86 10L74 70L30 104L-36 104L-72 66L-82 10Z',
      '#B4B4BE',
      {
        depth: 22,
        shadows: 'M-84-30L-12-6L86-40V8L30 18L4 4L-30 14L-84 8Z',
        lines:
          'M-40 20L-60 44L-60 76M26 18L52 40L54 76M-28 84L18 82M-44-62Q-8-74 40-64M40-104L30-82L44-70',
        highlights: 'M-62-60L-50-84L-14-102',
      },
    ),
    drawCopies('30 -4 0 0.86, -48 -2 0 -0.68 0.82', drawEye(AMBER, 2.5)),
    shadeForm(
      createTufts('M0-20L70-58L92-34L10-10Z', 15, -10) +
        createTufts('M-84-52L-24-20L-30-10L-96-30Z', 15, 190),
      MOSS,
      { depth: 6 },
    ),
    shadeForm('M-18-12L-4-12L16 24L-12 34L-36 24Z', '#C4C4CC', { depth: 9 }),
    outlinePath(mouth, '#F0E8D8', INK, 4),
    drawInk('M-48 61Q-10 42 38 57M-32 42L-32 68M-14 38L-14 64M4 38L4 62M22 42L22 64', INK, 3),
    drawGlow(-10, -44, 30, 30, AMBER, 1),
    outlinePath(createEllipse(-10, -44, 8), '#FFF6CE', '#A85A1E'),
  ];
}

function drawStonePalm(): Drawing {
  const finger = [
    shadeForm('M-19-84L-17-122L-6-134L12-132L20-118L19-84Z', '#C4C2C8', { depth: 10 }),
    shadeForm('M-22-42L-23-78L-14-88L16-88L23-78L22-42Z', '#BAB8C2', { depth: 10 }),
    shadeForm('M-23 14L-25-36L-16-46L18-46L25-36L23 14Z', '#B0AEBA', { depth: 10 }),
  ];
  return [
    drawCopies(
      '-68 -46 -22 0.8, -28 -66 -8 0.98, 18 -70 2 1.06, 62 -58 13 0.96, 66 56 62 1.1 0.86',
      finger,
    ),
    shadeForm('M-90-48L-40-74L40-78L88-56L86 10L98 56L50 108L-40 112L-86 66Z', '#BAB8C2', {
      depth: 22,
      lines: 'M-84-26L-40-42L40-46L84-32M80 14L40 50L26 100M-80 40L-50 60L-42 100',
      pattern: [
        drawGlow(-4, 16, 86, 86, '#FF9A1E', 0.9),
        strokePath(`${createEllipse(-4, 16, 38)}M-24 16H16`, '#FFFBE0', 8),
        drawInk(
          'M-34-10L-52-14L-66-40M24-14L40-22L46-50M30 40L52 46L64 76M-24 52L-22 74L-40 100',
          '#FFE9A0',
          6,
        ),
      ],
    }),
  ];
}

export default function drawAbbotOfBoulders(): Drawing {
  const chip = shadeForm('M-16-6L-2-17L16-8L12 12L-8 15Z', STONE, { depth: 7 });
  return [
    addContour([
      drawHalo(),
      drawRaisedArm(),
      drawTorso(),
      drawMossyLegs(),
      drawCopies('48 -166 7 1.08', drawHead()),
      shadeForm(
        'M-60-112C-130-110-200-40-230 60L-220 180Q-150 230-84 200Q-40 100-44 0Z',
        '#C05E2A',
        {
          depth: 26,
          lines: 'M-70-70Q-100 20-84 150M-60 60Q-70 150-110 196',
        },
      ),
      drawCopies('-204 66 -14 1.1', addContour(drawStonePalm(), 2)),
      drawCopies(
        '-330 -170 20, -250 -220 70 0.7, -340 200 40 0.9, -190 -270 0 0.5, -360 110 0 0.5',
        chip,
      ),
    ]),
  ];
}
