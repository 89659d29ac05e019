import {
  addContour,
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  createRadialGradient,
  createRectangle,
  createStar,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawEye, drawFist, drawOpenHand } from '../../../parts/anatomy';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { listSpikes } from '../../../parts/outlines';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';

const RIM = '#FFE08A';
const SKIN = createMaterial('#63D3C0', RIM);
const PLUM = createMaterial('#A548C8', RIM);
const ORANGE = createMaterial('#FF9440', RIM);

function drawBell(x: number, y: number): Drawing {
  return drawAt(
    x,
    y,
    0,
    1,
    drawForm(createEllipse(0, 0, 15), BRASS, 6, {
      lines: 'M-15 0Q0 6 15 0M0 4L0 16',
      glints: 'M-9-4Q-7-10 1-10',
    }),
  );
}

function drawWindow(): Drawing {
  const panes = [-92, 6]
    .flatMap((left) => [-126, 6].map((top) => createRectangle(left, top, 86, 118)))
    .join('');
  const curtain = drawForm(
    'M-96-130H-14Q-26-20-76 30Q-56 80-62 130H-96Z',
    createMaterial('#E0566A'),
    10,
    { lines: 'M-44-126Q-48-40-82 24M-72-126Q-70-50-88 10' },
  );
  return applyTransform('translate(-216 160) rotate(-7) skewY(-9)', [
    drawForm(createRectangle(-110, -144, 220, 286), BONE, 10),
    outlinePath(
      panes,
      createRadialGradient([
        [0, '#FFF8D0'],
        [1, '#FFB347'],
      ]),
      INK,
      5,
    ),
    clipToPath(panes, [
      addMirror(curtain),
      fillPath('M-100 90L60-130H96L-100 140Z', '#FFFFFF', 0.25),
    ]),
    drawForm('M-124 140H124L134 164H-134Z', createMaterial('#9A94BC'), 9),
    strokePath(
      'M10-20L-30-70L-36-110M10-20L-50-14L-84-40M10-20L-30 40L-26 90M10-20L40 60L70 84M-30-70L-50-14L-30 40L40 60',
      '#FFFFFF',
      3,
    ),
  ]);
}

function drawWingAndTail(): Drawing {
  return [
    drawForm(
      createLimb(
        '190 110 26, 270 80 20, 296 10 16, 298 -40 15, 346 -84 15, 344 -140 14, 296 -156 12, 264 -122 9',
      ),
      SKIN,
      6,
    ),
    drawForm('M250-138L286-116L248-88Z', ORANGE, 5),
    drawForm('M110 0Q150-70 206-96Q258-50 268 6Q240-14 224 20Q200 0 180 40Z', PLUM, 12, {
      lines: 'M206-94Q226-40 224 20M206-94Q190-30 180 38',
    }),
  ];
}

function drawLegs(): Drawing {
  const shoe = 'M-16-14L18-14Q30 20 14 36Q-40 56-76 24Q-92 0-72-20Q-72 10-48 10Q-24 8-16-14Z';
  return [
    drawForm(
      'M170 110Q240 120 280 176Q300 220 318 262L296 274Q266 236 250 196Q190 186 150 156Z',
      PLUM,
      14,
      { lines: 'M250 196Q252 182 264 176' },
    ),
    drawAt(310, 280, -40, 0.95, [drawForm(shoe, ORANGE, 9), drawBell(-70, -28)]),
    drawForm(
      'M200 120Q190 186 96 204Q126 240 150 290L126 302Q70 256 42 204Q36 184 56 170Q100 126 140 100Z',
      ORANGE,
      16,
      { lines: 'M98 204Q82 196 70 200M150 140Q130 160 104 168' },
    ),
    drawAt(140, 308, -16, 1.05, [drawForm(shoe, PLUM, 9), drawBell(-70, -28)]),
  ];
}

function drawTorso(): Drawing {
  const diamonds = times(20, (index) =>
    createStar(20 + (index % 5) * 48, -20 + Math.floor(index / 5) * 64, 32, 24, 2),
  ).join('');
  return drawForm(
    'M10-30Q90-60 140 0Q170 60 216 92L226 136L192 128L180 166L152 138L118 156L116 116Q40 90 10-30Z',
    PLUM,
    24,
    {
      pattern: fillPath(diamonds, ORANGE.base, 0.85),
      shadows: 'M0-30L150-10L120 50L60 70ZM150 20L230 100L230 150L170 110Z',
    },
  );
}

function drawKnockingArm(): Drawing {
  return [
    fillPath(createStar(-196, 132, 118, 52, 9), '#FFFFFF', 0.92),
    drawForm('M40 0L66 44Q30 90-6 122Q-50 146-100 150L-116 86Q-64 92-30 78Q0 30 40 0Z', SKIN, 16, {
      lines: 'M-30 78Q-16 84-12 100',
    }),
    drawForm('M-84 74L-52 78Q-36 112-48 150L-80 160Z', BRASS, 8, {
      glints: 'M-60 86Q-50 108-54 130',
    }),
    drawAt(-140, 122, -8, 1.5, flipHorizontally(drawFist(SKIN))),
  ];
}

function drawHead(): Drawing {
  const grin = 'M-86 0Q-10 48 90-16Q70 70-18 90Q-70 62-86 0Z';
  return [
    drawForms(listSpikes('M110 40Q30 130-80 70', 6, 62, 44, -90, 6), BONE, 9),
    drawForm('M-86-56Q-140-74-196-66Q-160-10-90 4Z', SKIN, 10, {
      pattern: fillPath('M-98-42L-168-56Q-140-22-98-14Z', '#D9588A'),
    }),
    drawForm('M92-56Q150-92 210-98Q190-54 170-40L152-44L154-26Q130-4 96 4Z', SKIN, 10, {
      pattern: fillPath('M108-42L182-80Q150-36 108-14Z', '#D9588A'),
    }),
    drawForm(
      'M-96-50C-96-100-40-124 10-120C70-116 108-80 104-36L112-6C96 50 44 92-26 134C-44 96-84 66-104 4Z',
      SKIN,
      20,
      {
        shadows: 'M-100-70L-10-44L110-84V-130H-100Z',
        lines: 'M72-26Q96-28 102-6M-98 8Q-94-8-78-10M-34 104Q-18 108 0 100',
      },
    ),
    outlinePath(grin, BONE.base, INK, 5),
    clipToPath(grin, [
      fillPath('M-90 40Q0 100 96 0V100H-90Z', BONE.shadow, 0.6),
      strokePath(
        'M-82 14L-66 44L-56 26L-40 66L-26 38L-8 74L6 38L26 62L36 28L56 42L62 12L80 16',
        INK,
        4,
      ),
    ]),
    drawAt(42, -34, -2, 0.92, drawEye('#FFD52B')),
    drawAt(-58, -30, 6, 0.66, flipHorizontally(drawEye('#FFD52B'))),
    [
      strokePath(createEllipse(-30, 30, 22, 24), INK, 12),
      strokePath(createEllipse(-30, 30, 22, 24), BRASS.base, 7),
      drawForm(createEllipse(-30, 54, 8), BRASS, 3),
    ],
    drawForm('M-16-34Q-6-10 4 2Q-2 16-24 16Q-60 20-92 30Q-50-4-16-34Z', SKIN, 7, {
      glints: 'M-26-16L-62 10',
    }),
    drawForm(
      'M-100-56C-116-110-150-136-196-116C-176-200-60-210 4-124L-10-62Q-50-84-100-56Z',
      ORANGE,
      18,
      { lines: 'M-150-146Q-100-146-70-100M-110-164Q-60-156-34-116' },
    ),
    drawForm(
      'M-10-62L-14-126C20-220 160-226 214-150C160-172 116-140 108-66Q50-96-10-62Z',
      PLUM,
      20,
      { lines: 'M160-172Q90-166 66-104M100-186Q40-170 22-116' },
    ),
    drawForm('M-104-74Q-56-104-10-80Q50-114 112-86L108-62Q46-86-10-54Q-56-78-100-50Z', BRASS, 6),
    drawBell(-198, -104),
    drawBell(218, -138),
  ];
}

function drawPunchline(): Drawing {
  return drawAt(-300, -290, -12, 0.9, [
    drawForm(
      'M-64-30L-40-40L-34-66L-6-52L22-70L34-44L64-40L54-12L70 12L44 26L60 78L10 44L-16 58L-30 34L-62 30L-52 2Z',
      BONE,
      9,
    ),
    strokePath(
      'M-34-20C-34-44 2-42 0-20C-2-6-16-8-16 8M-16 25v1M24-34L22 6M22 24v1',
      PLUM.shadow,
      10,
    ),
  ]);
}

function drawRaisedArm(): Drawing {
  return [
    drawForm('M120-20L214-70L252-176L278-168Q268-100 240-50Q200-10 140 16Z', SKIN, 11, {
      lines: 'M214-70Q226-68 232-58',
    }),
    drawAt(266, -176, 14, 0.62, drawOpenHand(SKIN, PLUM)),
    drawForm('M244-176L284-166L280-146L238-156Z', BRASS, 5),
  ];
}

export default function drawKnockKnock(): Drawing {
  return [
    addContour([
      drawWindow(),
      drawAt(10, 44, 0, 1, drawWingAndTail()),
      drawRaisedArm(),
      drawLegs(),
      drawTorso(),
      drawKnockingArm(),
      drawAt(0, -122, -11, 1.08, drawHead()),
    ]),
    drawLines(
      'M-318 40Q-366 130-316 226M-346 30Q-400 130-344 240M-270 0Q-220-34-160-16',
      8,
      RIM,
      0.9,
    ),
    drawPunchline(),
  ];
}
