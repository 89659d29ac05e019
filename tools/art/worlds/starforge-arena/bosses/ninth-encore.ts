import {
  addContour,
  addMirror,
  applyTransform,
  createEllipse,
  createRadialGradient,
  createStar,
  createSymmetricPath,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawWavyFlames } from '../../../parts/flames';
import { drawGlint } from '../../../parts/glows';
import { applyTransforms } from '../../../parts/placement';
import { drawBurst } from '../../../parts/sparks';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawGlowingEye, drawMouth } from '../parts/face';
import { drawFist, drawOpenHand } from '../parts/hands';
import { drawMusic, drawOrchestra } from '../parts/orchestra';
import { createPainter, type Painter } from '../parts/painter';

const RIM = '#FFB8F0';
const paintPorcelain = createPainter('#F2ECFA', RIM);
const paintVelvet = createPainter('#D8244C', '#FF9A7A');
const paintCoat = createPainter('#4A34A0', RIM);
const paintGold = createPainter('#F7BE3A', '#FFF8D8');

function drawOrganWing(): Drawing {
  return times(9, (index) => {
    const length = 372 - Math.abs(index - 2) * 13;
    return applyTransform(
      `rotate(${32 + index * 7.5})`,
      paintGold(`M-5-60L-17 ${-length + 26}L17 ${-length}L5-60Z`, {
        depth: 10,
        gloss: 2,
        detail: fillPath(`M-8 ${90 - length}q8-26 16 0Z`, INK),
      }),
    );
  });
}

function drawCurtain(): Drawing {
  const hem = 'Q330 0 374 70Q300 80 330 200Q250 170 240 310Q190 220 130 250';
  return [
    paintVelvet(`M60-90C160-30 290-30 372-110${hem}C130 170 100 110 40 80Z`, {
      depth: 20,
      shadow:
        'M90-50Q240 10 374 70L330 96Q220 20 90-50ZM70-30Q230 70 330 200L280 204Q210 80 70-30ZM50 0Q200 130 240 310L130 260L40 100Z',
      light: 'M150-40Q270-6 340-60Q280 20 150-40ZM120-10Q240 50 300 120Q220 60 120-10Z',
      detail: strokePath(`M372-110${hem}`, '#F7BE3A', 18),
    }),
    applyTransforms(
      ['translate(368 70)', 'translate(328 198)', 'translate(368 -108)'],
      paintGold('M0 0Q12 8 5 16L11 48H-11L-5 16Q-12 8 0 0Z', { depth: 5 }),
    ),
  ];
}

/** One cracked mask for each form that has been knocked down. */
function drawMaskHalo(): Drawing {
  const mask = paintPorcelain('M-20-22Q0-32 20-22Q24 12 0 28Q-24 12-20-22Z', {
    depth: 6,
    detail: [
      fillPath('M-16-10L-4-4L-12 0ZM16-10L4-4L12 0ZM-10 9Q0 14 10 9Q0 26-10 9Z', INK),
      strokePath('M4-28L0-18L6-12', INK, 1.5),
    ],
  });
  return [
    outlinePath(
      createEllipse(0, 0, 138),
      createRadialGradient([
        [0.2, '#FFFFFF'],
        [0.55, '#F060D0'],
        [1, '#4A1490'],
      ]),
      '#FFD35E',
      5,
    ),
    drawBurst([0, 0], 60, 134, 36, '#FFD8F8'),
    times(8, (index) => applyTransform(`rotate(${index * 30 - 105}) translate(0 -138)`, mask)),
  ];
}

/** An earlier form's head, split open by the one that rose out of it. */
function drawHusk(paintHusk: Painter): Drawing {
  return paintHusk(createSymmetricPath('M0-4L22-30L40-14L66-50L84-28L130-70C116 10 60 64 0 76'), {
    depth: 18,
    detail: addMirror(
      fillPath('M18 20L82-10Q70 28 18 20ZM0 44Q26 44 46 34Q26 62 0 64Z', '#2A0C48'),
    ),
  });
}

function drawHusks(): Drawing {
  return [
    addMirror(
      drawWavyFlames(
        [
          [50, 150, 200, 0, 90, -16],
          [30, 230, 170, 150, 60, -12],
        ],
        ['#8C24C8', '#F060D0', '#FFE0FA'],
      ),
    ),
    fillPath('M-110 100H120L0 340Z', '#FFC0F4'),
    addContour([
      applyTransform('translate(0 322) scale(.22)', drawHusk(paintGold)),
      applyTransform('translate(-6 290) rotate(8) scale(.42)', drawHusk(paintPorcelain)),
      applyTransform('translate(4 234) rotate(-7) scale(.7)', drawHusk(paintGold)),
    ]),
  ];
}

function drawTorso(): Drawing {
  const pauldron = paintGold(
    'M56-112Q100-140 166-164L146-126L180-124L146-96L160-76Q100-56 70-76Z',
    { depth: 12, gloss: 3, lines: 'M80-102Q116-110 146-126M90-84Q120-86 146-96' },
  );
  return [
    paintCoat('M-96-104Q0-136 96-104C90-40 50 0 42 50L96 140H-96L-42 50C-50 0-90-40-96-104Z', {
      depth: 22,
    }),
    paintPorcelain('M-20-160H20L24-120L56-108Q40-20 22 50L0 76L-22 50Q-40-20-56-108L-24-120Z', {
      depth: 12,
      shadow: 'M-30-160H30V-124L0-108L-30-124Z',
      lines: 'M-28 0Q0 14 28 0M-22 26Q0 40 22 26',
    }),
    addMirror([
      paintVelvet('M30-126L70-170L74-100L56-84L66-66L22 50Q44-50 30-126Z', { depth: 8 }),
      pauldron,
    ]),
    drawGlow(0, -56, 60, 60, '#FF4DC8', 0.9),
    paintGold(createStar(0, -56, 36, 17, 9), { depth: 5 }),
    outlinePath(createEllipse(0, -56, 13), '#FFFFFF', '#FF4DC8', 5),
  ];
}

function drawArms(): Drawing {
  return [
    paintCoat('M50-110L200-130L232-226L262-216C260-170 246-120 226-96Q150-60 50-60Z', {
      lines: 'M200-130Q210-118 212-104',
      detail: strokePath('M224-212L270-198', '#F7BE3A', 16),
    }),
    paintPorcelain('M270-240L130-378L258-228Z', { depth: 2 }),
    applyTransform('translate(250 -240) rotate(30) scale(.32)', drawFist(paintPorcelain)),
    paintCoat('M-112-74C-160-60-190-30-206 0L-250 40L-206 86L-160 30Q-120 0-92-30Z', {
      lines: 'M-200 0Q-180 4-168 20',
    }),
    paintGold('M-262 34Q-220 30-194 86L-216 104Q-260 84-262 34Z', { depth: 8 }),
    applyTransform(
      'translate(-226 66) rotate(-148) scale(-1.25 1.15)',
      drawOpenHand(paintPorcelain),
    ),
  ];
}

function drawHead(): Drawing {
  return [
    drawWavyFlames(
      [
        [-30, -30, -104, 50, 46, 12],
        [30, -30, 120, 30, 50, -14],
        [20, -50, 116, -50, 50, -12],
      ],
      ['#2A1668', '#6A4AD8'],
    ),
    paintGold('M-50-40L-76-116L-38-80L-28-124L-10-86L0-142L12-86L32-124L40-80L78-116L52-40Z', {
      depth: 8,
    }),
    paintPorcelain('M-52-56Q0-84 54-56C62-10 50 30-6 78C-50 36-60-10-52-56Z', {
      depth: 10,
      detail: [
        fillPath('M4-80L-4-40L8-20L-4 14L6 40L-6 80H70V-80Z', '#2A1668'),
        drawTaperedArcs('M-32 0Q-36 16-32 30', '#D8244C', 6),
      ],
    }),
    applyTransforms(
      ['translate(27 -16) rotate(-8) scale(.72)', 'translate(-29 -16) rotate(8) scale(-.68 .72)'],
      drawGlowingEye('#FF4DC8'),
    ),
    drawMouth(
      'M-38 16Q-4 40 38 12Q22 52-6 56Q-28 46-38 16Z',
      'M-40 10L-28 36L-22 26L-14 42L-6 30L4 42L10 28L20 36L24 22L32 26L40 6Z',
      createEllipse(-4, 58, 14, 8),
    ),
  ];
}

export default function drawNinthEncore(): Drawing {
  return [
    addContour(
      [
        applyTransform('translate(0 -50)', addMirror(drawOrganWing())),
        applyTransform('scale(.97 1)', addMirror(drawCurtain())),
        drawOrchestra(),
      ],
      3,
    ),
    applyTransform('translate(-20 -214) rotate(-8)', drawMaskHalo()),
    drawMusic(),
    drawHusks(),
    addContour(
      [
        drawArms(),
        applyTransform('rotate(-7 0 60)', drawTorso()),
        applyTransform('translate(6 146) rotate(4) scale(1.08)', drawHusk(paintPorcelain)),
      ],
      4,
    ),
    addContour(applyTransform('translate(-26 -196) rotate(-12) scale(1.02)', drawHead()), 3),
    drawGlint(140, -364, 28),
  ];
}
