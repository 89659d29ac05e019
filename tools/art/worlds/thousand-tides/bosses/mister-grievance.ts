import {
  addContour,
  addMirror,
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import {
  BONE,
  createMaterial,
  drawForm,
  drawForms,
  STEEL,
  type Material,
} from '../../../parts/form';
import { getDirection } from '../../../parts/geometry';
import { drawFlare } from '../../../parts/glows';
import { listSpikes } from '../../../parts/outlines';
import { parsePoints } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawIrisEye } from '../parts/creatures';
import { drawBarnacles, drawBeads, SAND, TIMBER } from '../parts/props';
import { FOAM, SEA } from '../parts/water';

const RIM = '#8CFFF0';
const SHELL = createMaterial('#F2542E', RIM);
const DARK_SHELL = createMaterial('#B8323C', RIM);
const BELLY = createMaterial('#FFDCA8');
const LEATHER = createMaterial('#6878C0', RIM);

/** The wrist is at the origin, and the pincers point up. */
function drawClaw(): Drawing {
  return [
    drawForms(listSpikes('M-70-20C-126-90-110-180-60-240', 6, 34, 26, -60), BELLY),
    drawForm(
      'M16-136L42-164L26-178L52-188L38-206L60-212Q66-246 50-284C108-248 130-170 76-100Z',
      SHELL,
      16,
      {
        pattern: [
          drawGlow(56, -270, 70, 90, '#FFF0C8', 1),
          strokePath('M22-150Q44-190 48-214', BELLY.base, 26),
        ],
        glints: 'M76-236Q94-200 86-164',
      },
    ),
    drawForm(
      'M-30 10C-100-20-124-110-100-180C-84-236-44-280 12-302C-16-262-28-234-28-212L-8-212L-24-188L0-184L-16-162L8-150C44-156 80-132 82-90C82-40 56-6 30 10Z',
      SHELL,
      30,
      {
        pattern: [
          drawGlow(0, -290, 90, 120, '#FFF0C8', 1),
          drawGlow(-50, -100, 70, 90, '#FFB040'),
          strokePath('M-16-216Q-16-180-4-160', BELLY.base, 24),
        ],
        lines:
          'M-30-160Q-20-122 30-126M-64-200Q-76-150-58-120M-44-8Q0-30 44-12M10-96L44-60M24-102L52-74',
        glints: 'M-90-90Q-100-150-74-204M-66-218L-50-242',
      },
    ),
    drawBeads('M-54-96Q-50-60-24-40', 4, 7, BELLY),
  ];
}

/** Fits `outline`, which is 100 long on the x axis, between two joints. */
function drawLegPlate(
  outline: string,
  [startX, startY]: Point,
  [endX, endY]: Point,
  material: Material,
): Drawing {
  const angle = getDirection([startX, startY], [endX, endY]);
  const scale = Math.hypot(endX - startX, endY - startY) / 100;
  const plate = drawForm(outline, material, 9, {
    pattern: drawGlow(110, 0, 50, 40, BELLY.base),
    shadows: 'M0 4L110 2V30H0Z',
    glints: 'M16-7L70-10',
  });
  return drawAt(startX, startY, angle, scale, plate);
}

function drawLeg(joints: string, material: Material): Drawing {
  const [hip = [0, 0], knee = hip, tip = knee] = parsePoints(joints);
  return [
    drawLegPlate('M-4-8L14-16L24-25L28-18Q74-20 102 4Q60-2 36 10L30 6L0 10Z', knee, tip, material),
    drawLegPlate(
      'M0-14L30-20L40-31L46-21L64-21L76-33L80-19L124-20L106 0L104 12Q50 26 0 14Z',
      hip,
      knee,
      material,
    ),
  ];
}

function drawBootprint(): Drawing {
  const sole = 'M-104 0C-104-44-30-48 22-26L26 26C-30 44-104 42-104 0ZM44-26H84Q106 0 84 28H46Z';
  return drawAt(0, -100, 8, 1, [
    drawAt(2, 5, 0, 1, fillPath(sole, '#FFC898')),
    outlinePath(sole, '#5E1A34', SHELL.line, 3),
    strokePath(
      'M-78-18L-88 0L-78 18M-54-24L-66 0L-54 24M-30-24L-42 0L-30 24M-6-20L-18 0L-6 20M62-14V16M78-12V14',
      DARK_SHELL.base,
      7,
    ),
    strokePath('M-104 0L-124-8L-134 6M22-26L32-46L24-58M92 16L116 26L122 16', SHELL.line, 3),
  ]);
}

function drawFace(): Drawing {
  return [
    drawForm('M-176-40H176Q184 70 112 124Q0 176-112 124Q-184 70-176-40Z', DARK_SHELL, 24, {
      shadows: 'M-180-40H180L150 30Q80 70 0 46Q-80 70-150 30Z',
    }),
    drawForm('M-126 84L-84 56Q0 40 84 56L126 84Q96 158 0 172Q-96 158-126 84Z', BELLY, 16, {
      lines: 'M-104 108L-70 118M104 108L70 118M-40 130L-46 164M40 130L46 164',
    }),
    drawMouth('M-66 122Q-56 68 0 68Q56 68 66 122Q0 104-66 122Z'),
    drawTeeth('M-40 80Q0 60 40 80', 5, 19, 17),
    addMirror([
      drawForm('M78 70Q112 112 72 142Q46 142 30 100Q56 120 68 110Q78 96 78 70Z', SHELL, 7),
      drawIrisEye({
        outline: 'M20 20L130-26Q134 30 84 42Q44 46 20 20Z',
        lash: 'M10 24L144-30',
        iris: [72, 12, 21],
        color: '#FFB81E',
      }),
    ]),
    drawForm('M118 28Q140 56 132 68Q118 78 110 64Q108 50 118 28Z', FOAM, 5),
  ];
}

function drawCarapace(): Drawing {
  const plaster = drawForm('M-34-10H34V10H-34Z', BONE, 3, { shadows: 'M-8-6H8V6H-8Z' });
  return [
    drawForm(
      'M-190-10L-240-56L-180-62L-210-124L-146-110L-154-180L-100-148Q0-200 104-150L158-186L152-112L214-128L184-64L242-56L194-6Q176 14 152 6L134-34L18 10L0 40L-18 10L-134-34L-152 6Q-176 12-190-10Z',
      SHELL,
      20,
      {
        pattern: [drawGlow(-50, -130, 170, 80, '#FFB848'), drawBootprint()],
        lines:
          'M-146-110Q-160-70-150-30M152-112Q164-70 152-30M-120-50L-24-12M120-50L24-12M-10-40L-4 0M10-40L4 0',
        glints: 'M-96-138Q-50-164 0-164M-192-112L-160-76',
      },
    ),
    drawAt(128, -84, 40, 1, plaster),
    drawAt(128, -84, -44, 1, plaster),
    drawBarnacles('-172 -44 13, -150 -70 10, -186 -22 8'),
  ];
}

function drawStolenBoot(): Drawing {
  return [
    drawForm('M-28-40H30Q22 20 34 66H6L2 56Q-30 72-84 64Q-96 34-56 28Q-22 20-28-40Z', LEATHER, 12, {
      glints: 'M-76 44Q-60 32-42 34',
      lines: 'M-88 56Q-30 62 32 48',
    }),
    drawForm('M-38-58H40L34-24H-34Z', TIMBER, 7),
  ];
}

function drawHerring(): Drawing {
  return [
    drawForm('M-64 0Q-20-36 40-6L70-26L60 0L70 24L40 6Q-20 32-64 0Z', STEEL, 7, {
      pattern: strokePath('M-50-16Q0-26 60-8', SEA.base, 16),
      lines: 'M-34-14Q-24 0-34 14',
    }),
    outlinePath(createEllipse(-45, -3, 6), '#FFFFFF', INK),
    fillPath(createEllipse(-45, -3, 2), INK),
  ];
}

export default function drawMisterGrievance(): Drawing {
  return [
    addContour([
      drawForm(
        'M-280 310Q-200 240-60 226Q80 196 220 206Q330 204 376 250Q330 262 340 288Q290 320 220 330Q120 372-40 356Q-190 354-280 310Z',
        SAND,
        16,
        {
          pattern: fillPath(createEllipse(40, 262, 190, 34), SAND.shadow, 0.8),
          lines: 'M10 326Q70 336 130 330',
        },
      ),
      ['150 20, 290 -6, 368 170', '-40 100, -90 170, -40 290'].map((joints) =>
        drawLeg(joints, DARK_SHELL),
      ),
      ['130 60, 274 76, 300 270', '70 110, 196 160, 170 330'].map((joints) =>
        drawLeg(joints, SHELL),
      ),
      drawForms(
        ['160 -20 50, 240 -44 62, 306 -70 40', '306 -70 40, 330 -116 54, 318 -170 44'].map(
          createLimb,
        ),
        DARK_SHELL,
        14,
      ),
      drawForms(
        ['-90 40 60, -80 130 80, -30 196 54', '-24 196 56, -46 220 76, -90 230 66'].map(createLimb),
        DARK_SHELL,
        18,
      ),
      drawAt(0, -16, -4, 1, [drawFace(), drawCarapace()]),
      drawAt(162, -280, 8, 1.2, drawStolenBoot()),
      drawAt(318, -170, -58, 0.62, flipHorizontally(drawClaw())),
      drawAt(-76, 246, -56, 1.1, drawClaw()),
      drawAt(-220, -150, -38, 1.1, drawHerring()),
    ]),
    drawAt(
      -70,
      -276,
      14,
      1.2,
      drawLines(
        'M-34-10Q-8-8-10-34M10-34Q8-8 34-10M34 10Q8 8 10 34M-10 34Q-8 8-34 10',
        11,
        '#FF5A64',
      ),
    ),
    drawFlare(-338, 50, 42, RIM),
  ];
}
