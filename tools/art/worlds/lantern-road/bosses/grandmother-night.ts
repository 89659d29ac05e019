import {
  addContour,
  createCurve,
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawSparkle } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawCopies, tileCopies } from '../../../parts/placement';
import { scatterAlongPath } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawEye, drawHand } from '../parts/anatomy';
import { CRESCENT, drawEclipseHalo, MOONLIGHT } from '../parts/eclipseHalo';
import { drawSleepingWorld } from '../parts/miniatureLandscapes';
import { createShader } from '../parts/painting';
import { drawCloud, drawStars } from '../parts/props';

const shadeForm = createShader('#B8E4FF');
const SKIN = '#B4B0EC';
const HAIR = '#EEF0FF';
const ROBE = '#4A3CA8';

function drawFlowingHair(): Drawing {
  const locks = [
    '-60 -190 50, -140 -190 48, -196 -240 34, -270 -250 20, -300 -310 0',
    '-60 -150 60, -160 -140 58, -240 -176 42, -320 -160 26, -372 -200 0',
    '-60 -120 60, -180 -90 56, -270 -100 44, -330 -50 28, -376 -50 0',
    '-140 -70 50, -260 -40 46, -320 30 32, -372 50 0',
    '50 -190 50, 130 -180 46, 200 -216 34, 250 -280 20, 316 -290 0',
    '50 -140 60, 170 -130 58, 250 -156 42, 316 -150 26, 372 -204 0',
    '80 -100 56, 220 -80 52, 300 -76 36, 346 -30 20, 378 -36 0',
  ];
  const sheen = [
    drawGlow(-330, -150, 220, 300, '#A060FF', 1),
    drawGlow(330, -170, 220, 260, '#40B0FF', 1),
  ];
  return locks.map((lock) => {
    const strand = createCurve(parseSpine(lock).map(([x, y]) => [x, y]));
    const texture = drawCopies('0 -13, 0 -3, 0 8', drawInk(strand, '#5A48A8', 2.4, 0.8));
    const hair = shadeForm(createLimbs(lock), HAIR, {
      depth: 8,
      lineWidth: 1.6,
      pattern: [
        sheen,
        texture,
        scatterAlongPath(strand, 84, drawCopies('0 -9', drawSparkle(9)), 0.4),
      ],
    });
    return drawCopies('0 6 0 0.84, 0 0', hair);
  });
}

function drawRobe(): Drawing {
  const constellation = [
    strokePath('M0 0L30-24L62-14L84 16L122 22L116 56L82 48L84 16', MOONLIGHT, 1.6),
    drawCopies('0 0, 30 -24, 62 -14, 84 16, 122 22, 116 56, 82 48', drawSparkle(8, MOONLIGHT)),
  ];
  return [
    shadeForm(
      'M-90-130C0-170 130-160 200-100C270-60 320 20 330 130L250 240L-270 240L-320 120C-300 10-220-90-90-130Z',
      ROBE,
      {
        depth: 40,
        pattern: [
          drawGlow(-200, 20, 150, 110, '#E060C8', 0.7),
          drawGlow(200, -20, 130, 110, '#40B8FF', 0.6),
          drawStars(80, [-300, -120, 320, 140]),
          drawCopies('140 -60 20', constellation),
        ],
        shadows: 'M130-20Q190 60 180 200H-160Q-170 60-130 0Z',
        lines: 'M140-40Q190 40 186 130M250-20Q290 40 296 100',
      },
    ),
    shadeForm('M-120-116L-70-130L-10 30L80-146L130-130Q90 20-14 120Q-100 20-120-116Z', '#B890E8', {
      depth: 14,
      pattern: scatterAlongPath(
        'M-100-90Q-76 20-14 90Q70 10 104-116',
        34,
        drawCopies('0 0 0 0.42', fillPath(CRESCENT, '#34207A')),
      ),
    }),
    fillPath('M-74-130H82L-10 40Z', '#140C3C'),
  ];
}

function drawStarQuilt(): Drawing {
  const hem =
    'C340 340 310 280 270 286C230 290 220 226 160 226C110 226 90 246 30 240C-30 234-60 270-120 262C-180 256-200 320-260 312C-310 308-330 350-372 320';
  return [
    shadeForm(
      `M-320 130C-200 190-60 180 60 150C150 126 200 90 262 78C340 130 366 220 372 310${hem}C-366 240-350 180-320 130Z`,
      '#3450C8',
      {
        depth: 24,
        pattern: [
          drawGlow(-40, 206, 300, 60, '#80D8FF', 0.9),
          tileCopies(
            58,
            [-380, 110, 380, 340],
            [strokePath('M-29 0L0-46L29 0', '#B8C8FF', 1.6, 0.5), drawSparkle(8, MOONLIGHT)],
          ),
          strokePath(`M372 310${hem}`, MOONLIGHT, 18),
        ],
        shadows:
          'M250 100Q120 190-120 262L-60 262Q140 200 250 100ZM260 100Q230 180 160 226L230 280Q262 190 260 100ZM280 110Q320 220 310 310L356 330Q346 200 280 110ZM-290 150Q-300 240-330 330L-260 316Q-266 230-290 150Z',
      },
    ),
    shadeForm(
      createLimbs('-322 130 14, -170 172 28, 20 160 32, 170 112 32, 262 80 26, 322 130 6'),
      HAIR,
      { lines: 'M-120 176Q0 170 90 140M120 138Q180 112 220 96' },
    ),
  ];
}

function drawFace(): Drawing {
  return [
    shadeForm(
      'M-78-40C-74-104 72-108 80-40C86-10 84 14 72 36C66 66 40 84 22 104Q-6 120-30 102C-48 82-70 64-74 34C-84 12-82-14-78-40Z',
      SKIN,
      {
        depth: 18,
        shadows:
          'M-76-20Q-44-36-16-8Q-30 24-64 16ZM6-8Q40-40 78-22L66 16Q24 26 6-8ZM72 30Q44 44 40 80L70 60ZM-74 30Q-52 44-48 78L-72 60Z',
        lines:
          'M-46-56Q-4-68 44-56M-38-44Q-4-54 34-44M-10-36L-8-16M2-36L0-16M-62 18Q-42 30-22 16M16 16Q40 32 64 16M-26 40Q-46 56-42 84M18 40Q42 56 36 86M66 0L80 6M64 8L76 20M-18 98Q-4 92 12 98',
      },
    ),
    drawCopies('36 0 20 0.86 0.7, -42 0 -20 -0.74 0.7', drawEye('#FFE070', 0)),
    drawInk('M8-28Q44-42 80-14M-16-28Q-48-42-78-12', '#FFFFFF', 11),
    shadeForm('M-10-8Q-14 16-24 34Q-20 46-8 50Q10 46 16 34Q4 16 2-8', '#C8C4F4', {
      depth: 8,
      lineWidth: 1.2,
    }),
    outlinePath('M-30 70Q-14 58-5 63Q6 58 24 68Q10 86-5 85Q-20 84-30 70Z', '#5A2A88', INK, 2),
    fillPath(createEllipse(-4, 72, 13, 4), INK),
  ];
}

function drawHead(): Drawing {
  return [
    shadeForm(createLimbs('-116 -150 3, 110 -112 9'), MOONLIGHT, { depth: 3 }),
    shadeForm('M-46-100C-74-176 70-184 50-100Z', HAIR, {
      depth: 14,
      lines: 'M-30-110Q-36-150 0-158M-6-110Q-6-144 24-150M20-108Q26-128 42-134',
    }),
    drawCopies('-88 52 0 0.8, 92 52 0 -0.8', outlinePath(CRESCENT, MOONLIGHT, INK, 2)),
    drawFace(),
    shadeForm(
      'M-2-76C-40-74-70-50-80 20C-120-20-104-116-2-118C104-120 124-20 82 20C72-50 40-74-2-76Z',
      HAIR,
      {
        depth: 13,
        lines:
          'M-2-116L-2-78M-14-104Q-80-90-92-20M-14-90Q-56-82-74-46M10-104Q80-92 96-20M10-90Q56-82 76-46',
      },
    ),
    drawGlow(0, -108, 60, 50, MOONLIGHT),
    drawCopies('-2 -116 -50 1.6', outlinePath(CRESCENT, '#FFD860', '#6A3A48', 1.6)),
  ];
}

function drawHushingArm(): Drawing {
  return [
    shadeForm(createLimbs('-150 90 56, -90 50 42, -52 14 36'), SKIN),
    shadeForm(
      'M-200-60C-250-30-300 40-290 100C-250 150-170 160-116 140Q-150 100-128 44Q-170 30-176 0Z',
      '#5A4AC0',
      {
        depth: 24,
        pattern: [
          drawStars(20, [-290, -20, -140, 140]),
          strokePath('M-116 140Q-150 100-128 44', '#B890E8', 26),
        ],
        lines: 'M-180 20Q-220 50-230 110',
        highlights: 'M-210-40Q-270 10-278 84',
      },
    ),
    shadeForm(createLimbs('-38 -10 22, -34 -56 19, -32 -84 16, -31 -108 11'), '#D0CCF8', {
      depth: 6,
      lines: 'M-42-56L-26-56M-40-82L-24-82',
    }),
    shadeForm('M-74 24Q-72-6-50-30L-22-30Q0-26 2-6Q0 30-30 42Q-56 50-74 24Z', '#D0CCF8', {
      depth: 10,
    }),
    [
      '-32 30 11, -14 28 14, -4 22 13',
      '-30 12 12, -10 10 16, 2 4 15',
      '-28 -8 12, -10 -12 17, 2 -16 16',
      '-62 16 20, -54 -10 17, -36 -22 13',
    ].map((finger) => shadeForm(createLimbs(finger), '#D0CCF8', { depth: 4, lineWidth: 1.4 })),
    outlinePath('M-36-104Q-36-120-30-128Q-25-118-26-104Q-31-99-36-104Z', MOONLIGHT, INK, 1.6),
  ];
}

function drawTuckingArm(): Drawing {
  return [
    drawCopies('256 30 196 -1.34 1.24', drawHand('open', '#D0CCF8', MOONLIGHT)),
    shadeForm('M150-116C250-100 320-30 336 76Q280 10 186 56Q190-30 150-116Z', '#5A4AC0', {
      depth: 22,
      pattern: [
        drawStars(16, [180, -70, 310, 40]),
        strokePath('M336 76Q280 10 186 56', '#C8A0F0', 34),
      ],
      highlights: 'M186-94Q250-70 290-14',
      lines: 'M200-50Q216-10 214 26M250-40Q274-10 280 20',
    }),
  ];
}

export default function drawGrandmotherNight(): Drawing {
  return [
    drawEclipseHalo(),
    addContour([
      drawFlowingHair(),
      drawRobe(),
      drawSleepingWorld(),
      drawStarQuilt(),
      drawTuckingArm(),
      drawCopies('-16 -166 7 1.08', drawHead()),
      drawCopies('0 12', drawHushingArm()),
    ]),
    drawCopies('-280 340 0 0.75, 286 340 0 -0.7', drawCloud('#C8B8F0')),
    drawCopies('-240 -350, 250 -350 0 0.7, -350 -270 0 0.6', drawSparkle(20, MOONLIGHT)),
  ];
}
