import {
  addContour,
  applyTransform,
  createEllipse,
  createRadialGradient,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawEye, drawFist, drawOpenHand } from '../../../parts/anatomy';
import { drawFlames } from '../../../parts/flames';
import { BONE, BRASS, createMaterial, drawForm, drawForms, STEEL } from '../../../parts/form';
import { drawFlare, drawNeon } from '../../../parts/glows';
import { listSpikes } from '../../../parts/outlines';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';

const RIM = '#8CFFB4';
const COAT = createMaterial('#4E5A94', RIM);
const LINING = createMaterial('#A82448');
const APRON = createMaterial('#C8DCD8', RIM);
const LEATHER = createMaterial('#7A4636', RIM);
const GLOVE = createMaterial('#E6ECF4', RIM);
const CHALK_FIGURE =
  'M-16-70C-60-130 60-130 16-70L56-66L84-104L108-88L72-34L36-28L38 20L90 44L96 104L66 108L60 68L4 52L-30 76L-44 122L-74 112L-58 56L-34 24L-36-28L-60-20L-74 18L-102 6L-82-44Z';

function drawChalkOutline(): Drawing {
  return applyTransform('translate(-212 272) scale(1.3 0.74) rotate(-24)', [
    fillPath(CHALK_FIGURE, '#1E5A50', 0.8),
    drawNeon(CHALK_FIGURE, RIM, 4.5),
  ]);
}

function drawCloak(): Drawing {
  return [
    drawForm(
      'M0-150Q150-170 230-80Q290-20 376-30Q350 20 300 30L362 84Q310 90 282 76Q310 140 366 176Q290 186 250 156Q262 220 300 266Q210 250 170 200L40 160Z',
      COAT,
      30,
      {
        lines: 'M170-90Q230 0 300 30M190-10Q240 50 282 76',
        lights: 'M130-136Q200-110 240-62Q190-84 130-136Z',
      },
    ),
    drawForm('M80-60Q190-10 226 96L276 140L220 132L238 204L180 168L168 226L60 150Z', LINING, 26, {
      shadows: 'M80-60Q150 60 180 168Q110 110 80 20ZM150 0Q190 60 220 132Q170 90 150 0Z',
    }),
  ];
}

function drawLegs(): Drawing {
  return [
    drawForm('M90 110L140 100L170 216L222 300L200 314L136 234Z', COAT, 12),
    drawForm('M196 300L224 288L240 330L232 348H160Q170 330 196 322Z', LEATHER, 8),
    drawForm('M20 90L80 110L16 204L44 310L14 318L-32 204Q-20 150 20 90Z', COAT, 16, {
      lines: 'M16 204L-12 196',
    }),
    drawForm('M8 300L46 294L58 352L-20 364Q-60 362-70 340Q-30 350 8 328Z', LEATHER, 9, {
      glints: 'M-30 352Q0 346 14 332',
    }),
  ];
}

function drawTorso(): Drawing {
  const tags = parseSpine('34 58 14, 72 58 -4, 110 46 -24').map(([x, y, angle]) =>
    drawAt(
      x,
      y,
      angle,
      1,
      drawForm('M-5 0H5L13 12V48H-13V12Z', createMaterial('#F2D48C'), 4, {
        lines: 'M-9 22L9 22M-9 33L9 33',
      }),
    ),
  );
  return [
    drawForm(
      'M-60-110L110-120Q130-30 116 36Q166 130 196 256L146 236L120 280L78 244L20 270L4 236L-44 240Q10 130 14 44Q-40-10-60-110Z',
      APRON,
      30,
      {
        shadows:
          'M-60-110H130V0L70-20L30 6L-30-10ZM60 100Q70 180 78 244L40 262ZM104 90Q150 180 146 236L130 250Z',
        lines: 'M44 70Q40 160 4 236M84 70Q110 170 120 270',
      },
    ),
    drawForm('M8 36Q60 40 118 20L124 42Q66 64 14 58Z', LEATHER, 5),
    tags,
    drawForm(
      'M-100-130Q20-200 130-156Q190-120 206-56L164-66L150-26L106-50L70-16L36-52L-10-28L-40-60L-110-50Z',
      COAT,
      22,
      { lines: 'M90-130Q116-90 106-50M130-130Q160-100 164-66M40-110L36-52' },
    ),
    drawForm(
      'M-70-150Q30-210 120-168Q150-146 158-112L116-116L92-86L54-106L14-78L-16-104L-70-90Z',
      COAT,
      14,
      { lights: 'M40-180Q100-180 134-146Q90-160 40-156Z' },
    ),
    drawForm('M-10-200L96-250Q100-180 50-134L-20-124Z', LINING, 14),
  ];
}

function drawChalkArm(): Drawing {
  return [
    drawForm('M130-130L208-150L204-232L246-238Q264-170 252-126Q210-96 156-86Z', COAT, 14, {
      lines: 'M208-150Q228-146 238-132',
    }),
    drawNeon('M212-342C270-390 380-330 350-230Q330-170 290-160', RIM, 3),
    drawAt(226, -262, -10, 0.66, [
      drawForm('M-12 50V-100L-4-122L12-108V50Z', BONE, 6),
      flipHorizontally(drawFist(GLOVE)),
    ]),
    drawFlare(210, -342, 36, RIM),
  ];
}

function drawPushingArm(): Drawing {
  return [
    drawForm('M-70-110L-20-50Q-80 10-160 100L-246 30Q-150-30-70-110Z', COAT, 24, {
      lines: 'M-130-40Q-96-34-84 0M-166-14Q-126-4-112 34',
    }),
    drawAt(-204, 62, 38, 1, drawForm(createEllipse(0, 0, 62, 36), LINING, 14)),
    drawAt(-190, 70, -44, 0.92, flipHorizontally(drawOpenHand(GLOVE, STEEL))),
  ];
}

function drawLens(x: number, y: number, radius: number): Drawing {
  return [
    drawForm(createEllipse(x, y, radius), BRASS, 5),
    fillPath(createEllipse(x, y, radius * 0.76), '#10302C'),
    drawAt(x, y, 0, radius / 46, drawEye(RIM)),
  ];
}

function drawHead(): Drawing {
  return [
    drawForms(listSpikes('M40-40Q70 0 44 40', 5, 84, 22, -78, -10), APRON, 6),
    drawForm('M-54-44H56Q72 20 36 62L-20 66Q-64 30-54-44Z', createMaterial('#342C58', RIM), 12),
    drawLens(-50, -14, 20),
    drawForm('M10 30L14 56Q-90 56-176 130Q-110 40 10 30Z', createMaterial('#C8B8A4'), 8),
    drawForm('M-30-22Q-4 10 30 22L20 42Q-100 44-204 150Q-170 20-30-22Z', BONE, 13, {
      lines: 'M-96 30L-66 16M-50-12Q-22 10-20 44M-44 4L-30-4M-34 18L-18 12M-30 32L-12 28',
      glints: 'M-70 2Q-140 36-172 96',
    }),
    drawLens(16, -10, 29),
    drawForm('M-52-46L-62-140Q0-162 72-140L56-44Z', COAT, 22, {
      pattern: fillPath('M-70-80Q0-66 70-82V-40H-70Z', LINING.base),
      glints: 'M-46-134L-40-86',
    }),
    drawForm('M-112-24Q-70-62 0-54Q70-60 106-72Q96-32 20-32Q-50-40-112-24Z', COAT, 8),
  ];
}

function drawBag(): Drawing {
  return drawAt(300, 312, 8, 0.9, [
    strokePath('M-26-40C-26-82 26-82 26-40', LEATHER.light, 8),
    drawForm('M-50-44H50Q76 0 68 46H-68Q-76 0-50-44Z', createMaterial('#3C345C', RIM), 14, {
      pattern: fillPath('M-7-14H7V2H23V16H7V32H-7V16H-23V2H-7Z', BONE.base),
    }),
    drawForm('M-54-50H54V-36H-54Z', BRASS, 4),
  ]);
}

function drawWatch(): Drawing {
  const ticks = range(0, 360, 30).map((angle) =>
    drawAt(0, 0, angle, 1, fillPath('M-5-132H5L2-106H-2Z', '#2C7A68')),
  );
  return drawAt(-120, -196, 0, 1.14, [
    drawForm(createEllipse(0, 0, 152), BRASS, 8),
    outlinePath(
      createEllipse(0, 0, 140),
      createRadialGradient([
        [0.2, '#F0FFE8'],
        [1, '#62C8A0'],
      ]),
      INK,
      3,
    ),
    ticks,
    fillPath('M0-7L-112-40L-4 8ZM-6 0L-50-70L8-4Z', '#1C4A48'),
  ]);
}

export default function drawNightCoroner(): Drawing {
  return [
    drawChalkOutline(),
    drawFlames('M110-140Q220-90 330-20', 5, 110, '#48D898'),
    addContour([
      drawWatch(),
      drawCloak(),
      drawLegs(),
      drawChalkArm(),
      drawPushingArm(),
      drawTorso(),
      drawAt(-34, -206, -9, 1.06, drawHead()),
      drawBag(),
    ]),
  ];
}
