import {
  addContour,
  clipToPath,
  createEllipse,
  createRadialGradient,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';

import { drawSparkle } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { createTufts } from '../../../parts/outlines';
import { drawCopies } from '../../../parts/placement';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawEye, drawFangs, drawTeeth } from '../parts/anatomy';
import { drawPond } from '../parts/miniatureLandscapes';
import { createShader } from '../parts/painting';
import { drawCloud, drawStars } from '../parts/props';

const shadeForm = createShader('#FFF2B0');
const FUR = '#6A74B4';
const DARK_FUR = '#454688';
const SILVER = '#D4DCF4';
const MOONLIGHT = '#FFF0A0';

function drawEmptySky(): Drawing {
  const disc = createEllipse(0, -20, 330);
  return [
    outlinePath(disc, createEvenGradient(['#14082E', '#5A1858', '#F0788A']), MOONLIGHT, 4),
    clipToPath(disc, drawStars(70, [-330, -350, 330, 260])),
  ];
}

function drawPaw(color: string): Drawing {
  const claws: Segment[] = [
    [-52, 14, -74, 46, 15, 8],
    [-20, 22, -34, 58, 17, 8],
    [16, 22, 10, 58, 17, 7],
  ];
  return [
    shadeForm(
      'M-26-30L-30-62L-14-46L-4-72L8-46L26-66L28-36Q46 0 36 24Q16 36 0 26Q-20 36-36 22Q-58 28-64 10Q-56-14-26-30Z',
      color,
      { depth: 11, lines: 'M-36 22Q-34 4-22-8M0 26Q-2 8 6-6' },
    ),
    drawFangs(claws),
  ];
}

function drawHindquarters(): Drawing {
  return [
    shadeForm(
      createTufts(
        'M230-90C200-160 250-200 230-250C216-290 170-300 130-320C230-360 330-300 342-210C348-140 310-80 270-50Z',
        34,
        -110,
      ),
      FUR,
      {
        depth: 28,
        pattern: fillPath(createTufts('M100-380L330-340L320-260L230-240Z', 34, 60), SILVER),
        lines: 'M270-100Q310-160 296-220M250-150Q272-190 262-230',
      },
    ),
    shadeForm('M170 20L250 40L236 120L262 170L246 240L210 240L216 180L170 130Z', DARK_FUR),
    drawCopies('226 236 0 0.56', drawPaw(DARK_FUR)),
    shadeForm('M-150 0L-60 40L-130 150L-206 200L-226 270L-280 262L-256 168L-186 110Z', DARK_FUR, {
      depth: 18,
    }),
    drawCopies('-256 274 8 0.86', drawPaw(DARK_FUR)),
  ];
}

function drawSwallowedMoon(): Drawing {
  const cavity = createTufts(
    'M14-64C60-100 160-90 190-36C198 30 146 104 70 112C14 84-4 0 14-64Z',
    22,
    180,
  );
  const ribs = [
    '40 -104 22, 62 -30 20, 56 50 15, 30 116 4',
    '88 -108 20, 114 -36 18, 110 40 14, 84 112 3',
    '136 -100 18, 162 -40 16, 160 20 12, 140 80 2',
  ];
  return [
    drawGlow(100, 10, 190, 190, '#FFD070', 1),
    outlinePath(cavity, '#3A2A70', INK, 3),
    clipToPath(cavity, [
      drawGlow(100, 10, 150, 150, '#FFC850', 1),
      fillPath(
        createEllipse(100, 8, 84),
        createRadialGradient([
          [0.5, '#FFFFF4'],
          [1, MOONLIGHT],
        ]),
      ),
      fillPath(
        createEllipse(84, -30, 17, 13) +
          createEllipse(138, 16, 14, 20) +
          createEllipse(82, 50, 13) +
          createEllipse(134, -40, 7),
        '#E8CC80',
      ),
    ]),
    clipToPath(cavity, shadeForm(createLimbs(...ribs), DARK_FUR, { depth: 7 })),
  ];
}

function drawTorso(): Drawing {
  return [
    shadeForm(
      createTufts(
        'M-120-120C-60-200 60-180 130-130C190-120 270-120 296-50C300 20 250 40 210 50C170 120 90 160 10 150C-80 130-150 20-120-120Z',
        30,
        0,
      ),
      FUR,
      { depth: 30, pattern: drawSwallowedMoon() },
    ),
    shadeForm(
      'M220-70C270-110 326-60 322 10L334 40L318 36Q310 80 316 100L356 150L346 256L304 256L310 170C260 140 216 90 212 30L200 34L210 0Q204-40 220-70Z',
      FUR,
      {
        depth: 24,
        lines: 'M250 20Q256 80 300 120M330 160L326 230',
        highlights: 'M226-40Q216 30 250 96',
      },
    ),
    drawCopies('324 256 -4 0.68', drawPaw(SILVER)),
    shadeForm(
      'M-90-20C-50-70 24-40 30 30L40 70L22 62Q22 110 34 150L14 144L18 176L-2 166Q-16 230-6 296L-72 296Q-62 220-76 150C-100 100-110 30-90-20Z',
      FUR,
      {
        depth: 26,
        lines: 'M-20 50Q-10 110-34 160M-40 190L-38 270',
        highlights: 'M-70 130Q-54 200-60 260',
      },
    ),
    drawCopies('-38 304 0 1.16', drawPaw(SILVER)),
  ];
}

function drawMane(): Drawing {
  return [
    shadeForm(
      createTufts(
        'M-200-170C-170-260-60-280 20-220C50-160 20-60-20 0C-60 60-120 100-160 90C-210 20-220-80-200-170Z',
        50,
        -14,
      ),
      DARK_FUR,
      {
        depth: 26,
        highlights: 'M-80-236Q-30-246 10-232M-30-190Q10-190 40-170M-30-120Q0-116 24-96',
      },
    ),
    shadeForm(
      createTufts(
        'M-210-120C-160-220-70-220-36-160C-20-90-70 10-150 66C-200 30-220-40-210-120Z',
        40,
        40,
      ),
      SILVER,
      {
        depth: 28,
        shadows: 'M-240-100H-70Q-90-10-220 30Z',
        lines: 'M-150 10Q-146 40-132 60M-110-10Q-100 16-84 26M-76-60Q-60-40-42-34',
      },
    ),
  ];
}

function drawHead(): Drawing {
  return [
    shadeForm('M-30-90Q-24-150 6-186Q34-140 34-90Z', DARK_FUR),
    outlinePath(
      'M-150 6L30 0L50 70L-112 142C-76 96-90 50-150 6Z',
      createEvenGradient(['#2A0716', '#8A1840']),
      INK,
    ),
    drawGlow(-6, 52, 80, 56, MOONLIGHT, 1),
    shadeForm(createLimbs('0 72 20, -50 92 28, -100 96 24, -140 116 4'), '#F0608A', { depth: 7 }),
    drawTeeth('M4 62Q-40 108-104 132', 15, 21),
    drawFangs([[-108, 138, -128, 88, 19, -6]]),
    shadeForm(
      'M20 30L84 30L104 92L70 88L72 120L36 112L24 138L0 130C-40 150-74 168-104 166Q-128 156-122 134C-70 124-20 96 20 30Z',
      SILVER,
      { depth: 14 },
    ),
    drawTeeth('M-160 10Q-120 28-90 20Q-40 22 12 22', 15, 22),
    drawFangs([
      [-132, 14, -122, 84, 23, 8],
      [-40, 16, -38, 58, 18, 4],
    ]),
    shadeForm(
      'M-172-24C-150-42-110-44-80-58C-62-90-20-110 30-104Q80-104 128-80L106-66Q134-50 152-22L120-24Q140 4 142 38L112 22L106 64L80 44L60 70Q44 34 18 26C-20 4-60 26-96 20C-120 28-150 24-166 10Z',
      FUR,
      {
        depth: 18,
        pattern: [
          fillPath(
            'M-180-6C-120-20-80-20-50-18Q10 0 60-30L50-8L96-14L74 8L120 30L70 90L-180 40Z',
            SILVER,
          ),
          fillPath('M-66-40L-30-72L50-84L30-36L-20-20Z', '#241C54'),
        ],
        lines:
          'M-126-40Q-110-30-112-14M-106-46Q-88-34-92-16M-86-54Q-68-42-72-22M-140 8Q-100-4-70 6Q-10-12 34 22M60-60L100-48',
        highlights: 'M-62-72Q-30-100 20-98',
      },
    ),
    shadeForm('M40-84Q66-150 124-176Q130-110 96-60Z', FUR, {
      pattern: fillPath('M62-80Q80-126 112-150Q112-104 92-72L84-90L76-72Z', '#2A1C54'),
    }),
    outlinePath('M-182-26Q-164-42-142-32Q-142-10-168-2Q-182-10-182-26Z', '#1C1434', INK),
    drawInk('M-174-26Q-164-34-150-30', SILVER, 5),
    drawCopies('-14 -48 -10 1.1', drawEye('#FFC83C')),
    drawInk('M-66-34Q-40-76 44-88', INK, 11),
  ];
}

export default function drawMoonSwallower(): Drawing {
  return [
    addContour([
      drawEmptySky(),
      drawPond(),
      drawHindquarters(),
      drawTorso(),
      drawMane(),
      drawCopies('-168 -134 -9 1.06', drawHead()),
    ]),
    drawCopies('-270 150 0 0.9, 170 180 0 -0.8, 110 -230 0 0.7', drawCloud('#B8B4E8')),
    drawCopies(
      '-320 -290, 60 -300 0 0.6, -350 60 0 0.7, 70 210 0 0.6, -130 220 0 0.7',
      drawSparkle(16, MOONLIGHT),
    ),
  ];
}
