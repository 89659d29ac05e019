import {
  addContour,
  applyTransform,
  createEllipse,
  createRadialGradient,
  createRectangle,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawEye, drawFist, drawMouth, drawTeeth } from '../../../parts/anatomy';
import { drawSkyline } from '../../../parts/buildings';
import { sampleCurve } from '../../../parts/curves';
import { drawFlames } from '../../../parts/flames';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import type { Area } from '../../../parts/geometry';
import { drawFlare } from '../../../parts/glows';
import { drawMist } from '../../../parts/haze';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawDeed, drawDeedJaws, PARCHMENT, WAX } from '../parts/deed';

const RIM = '#FFB85A';
const SCALES = createMaterial('#38A884', RIM);
const BELLY = createMaterial('#E0DC9C');
const GOWN = createMaterial('#54489C', RIM);
const WIG = createMaterial('#EEEAF6');
const HORN = createMaterial('#C89048', RIM);

function drawScalePattern([left, top, right, bottom]: Area): Drawing {
  const arcs = range(top, bottom, 14).flatMap((y, row) =>
    range(left + (row % 2) * 10, right, 20).map((x) => `M${x} ${y}q8 11 16 0`),
  );
  return strokePath(arcs.join(''), SCALES.deep, 1.8, 0.45);
}

function drawGown(): Drawing {
  return [
    drawForm(
      'M-110-110Q20-190 170-130Q240-60 256 60Q290 170 372 220Q320 240 284 226L330 320H-190Q-130 200-140 80Z',
      GOWN,
      40,
      {
        shadows:
          'M150 0Q190 180 270 320H210Q160 180 150 0ZM-90 60Q-90 220-140 320H-96Q-66 200-90 60Z',
        lines: 'M210 40Q230 150 284 226',
      },
    ),
    drawForm('M-50-100H100Q120 100 90 320H-40Q-70 100-50-100Z', createMaterial('#8E2450'), 30, {
      pattern: range(40, 300, 44).map((y) => outlinePath(createEllipse(18, y, 7), BRASS.base, INK)),
      lines: 'M0 0Q6 160 2 320',
    }),
    drawForms(
      [
        'M-72-120L-40-110Q-50 100-26 320H-52Q-86 100-72-120Z',
        'M90-130L126-134Q146 100 108 320H82Q110 100 90-130Z',
      ],
      BRASS,
      8,
    ),
    drawForms(['M4-80L26-76L6 24L-34 16Z', 'M26-76L48-82L74 14L34 24Z'], WIG, 8),
  ];
}

function drawRaisedArm(): Drawing {
  return [
    drawForm('M236-130L256-226L300-220L296-110Z', SCALES, 14, {
      pattern: drawScalePattern([230, -230, 310, -110]),
    }),
    drawForm(
      'M140-130Q190-120 224-150Q280-140 320-160Q346-60 318 70L292 30L270 80Q190 20 150-30Z',
      GOWN,
      28,
      {
        lines: 'M226-130Q220-50 270 60M282-126Q296-50 292 30',
        pattern: strokePath('M224-146Q280-136 322-156', BRASS.base, 20),
      },
    ),
    drawAt(280, -250, 16, 0.92, [
      drawForm('M-8-132H8V100H-8Z', HORN, 4),
      drawForm(createRectangle(-22, -112, 44, 190, 8), PARCHMENT, 12, {
        pattern: fillPath('M-24-84H24V-70H-24Z', WAX.base),
      }),
      flipHorizontally(drawFist(SCALES)),
    ]),
  ];
}

function drawPointingArm(): Drawing {
  return [
    drawForm(
      'M-90-116Q-56-60-76 20L-110 150L-140 110L-186 136Q-220 50-200-54Q-150-70-90-116Z',
      GOWN,
      26,
      { lines: 'M-110-60Q-100 20-140 110M-146-40Q-126 0-136 50' },
    ),
    outlinePath(createEllipse(-182, -4, 30, 52), WAX.deep, BRASS.base, 8),
    drawForm(
      'M-170-30V20L-204 28Q-230 48-262 36Q-276 26-266 16Q-282 6-270-6Q-284-16-272-30L-326-40L-328-62Q-290-68-262-62Q-226-66-204-36Z',
      SCALES,
      11,
      {
        pattern: drawScalePattern([-230, -50, -170, 30]),
        lines: 'M-274-30L-232-26M-272-6L-232-4M-268 16L-232 16M-292-62L-294-40',
      },
    ),
    drawForm('M-204-34Q-226-50-252-30L-256-4L-238 0L-232-18Q-216-6-202-12Z', SCALES, 6),
    drawForm('M-324-63L-322-39Q-350-46-372-42Q-354-64-324-63Z', BONE, 5),
  ];
}

function drawCurls(curve: string, count: number): Drawing {
  const curl = [
    drawForm(createRectangle(-34, -15, 68, 30, 15), WIG, 9),
    strokePath('M22 9C6 8 8-10 21-9C30-7 28 4 20 2', WIG.deep, 2.6),
  ];
  return sampleCurve(curve, count).map(({ point, angle }) => drawAt(...point, angle + 90, 1, curl));
}

function drawHead(): Drawing {
  return [
    drawForm('M-34-70Q-80-100-56-160Q-46-112 0-92Z', HORN, 8),
    drawForm('M-30 30L80-10Q100 70 70 130Q20 150-20 120Z', BELLY, 24, {
      lines: 'M-24 84Q30 104 84 74M-20 106Q30 126 80 100',
    }),
    drawMouth('M-190 10L40-6L20 56L-168 86Q-130 44-190 10Z'),
    drawTeeth('M-164 80Q-70 66 0 32', 8, -22, 13),
    drawForm('M30 6L62 20Q50 76-20 86L-150 108Q-184 104-180 80Q-60 72 30 6Z', SCALES, 10, {
      pattern: fillPath('M-180 98Q-30 84 60 40V120H-180Z', BELLY.base),
    }),
    drawTeeth('M-196 18Q-90 30 6 8', 9, 26, 14),
    drawForm(
      'M-212-4Q-214-36-186-38Q-170-36-160-24Q-110-26-76-48Q-60-84-10-84Q60-84 76-30Q76 20 48 34L34-10Q0 24-50 22Q-90 34-130 22Q-170 32-204 22Z',
      SCALES,
      15,
      {
        pattern: drawScalePattern([-150, -70, 80, 0]),
        shadows: 'M-70-30L-50-60L40-76L34-30L-20-12Z',
        lines: 'M-198-18Q-186-28-176-14M24-18Q42-20 50-2',
        glints: 'M-150-18Q-110-20-82-36',
      },
    ),
    drawForm('M-66-62Q-56-112 14-112Q86-108 98-40L56-30Q36-84-66-62Z', WIG, 12, {
      lines: 'M-44-80Q30-104 70-44M-20-98Q50-110 84-56',
    }),
    drawCurls('M106 130Q112 20 78-52', 8),
    drawForm('M30-92Q90-100 104-164Q142-90 62-62Q36-68 30-92Z', HORN, 10, {
      lines: 'M58-100Q66-80 82-72M80-116Q90-100 104-94',
    }),
    drawAt(-18, -40, 0, 0.82, drawEye('#FF5A3A')),
    strokePath(`${createEllipse(-14, -38, 31)}M12-20Q30 60 70 70`, BRASS.base, 3.5),
  ];
}

function drawStreet(): Drawing {
  const lamps = range(-300, 320, 100).map((x) => [
    strokePath(`M${x} 366V326`, '#D8D4F0', 3, 1),
    drawFlare(x, 324, 17, '#FFE9A0'),
  ]);
  return [
    drawSkyline(5, [-340, 296, 350, 366], 34, '#34306C'),
    drawForm('M-360 362H360L340 376H-340Z', GOWN, 4),
    lamps,
  ];
}

function drawPauldron(): Drawing {
  const books = ['#8E2450', '#2C5C98', '#A85C30'].map((color, index) =>
    drawAt(
      -index * 8,
      -index * 24,
      -index * 5,
      1 - index * 0.14,
      drawForm(createRectangle(-66, -14, 132, 28, 6), createMaterial(color, RIM), 6, {
        pattern: fillPath('M-50-7H66V7H-50Z', PARCHMENT.base),
      }),
    ),
  );
  return drawAt(186, -116, 20, 1, books);
}

export default function drawCounselForTheDark(): Drawing {
  const mist = drawMist(createMaterial('#A898D8', RIM));
  return [
    drawFlames('M-170-60C-250-384 240-384 170-60', 16, 84, '#FF8A38'),
    outlinePath(
      createEllipse(0, -134, 182),
      createRadialGradient([
        [0.6, '#120A2C'],
        [1, '#4A1C58'],
      ]),
      '#FFE9B0',
      7,
    ),
    addContour([
      applyTransform('skewX(7)', drawAt(0, 0, 0, 0.95, drawGown())),
      drawDeed('296 -320 50, 346 -260 54, 356 -170 10, 340 -70 60, 344 20 56, 330 96 8', 34),
      drawRaisedArm(),
      drawPauldron(),
      drawPointingArm(),
      drawDeed(
        '330 96 8, 260 150 70, 160 150 78, 70 180 12, -30 226 80, -130 220 86, -216 194 70',
        44,
      ),
      drawDeedJaws(),
      drawAt(-14, -186, -9, 1.06, drawHead()),
    ]),
    drawAt(250, 280, 0, 1, mist),
    drawAt(-120, 300, 0, 1.1, mist),
    drawAt(70, 304, 0, 1, mist),
    drawStreet(),
  ];
}
