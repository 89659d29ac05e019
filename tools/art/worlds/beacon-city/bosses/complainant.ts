import {
  addContour,
  applyTransform,
  createEllipse,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import {
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
} from '../../../parts/form';
import { drawMist } from '../../../parts/haze';
import { drawShards } from '../../../parts/particles';
import { drawAt } from '../../../parts/placement';
import { drawHorns, drawRoar, drawShockWave } from '../parts/soundBlast';
import { drawCitizen, drawTowerBlock } from '../parts/streetProps';
import { drawShout, drawVillainEye } from '../parts/villainFaces';
import { drawPosedHand } from '../parts/villainHands';

const RIM = '#FFE0A0';
const SKIN = createTintedMaterial('#FF6850', '#B82850', RIM);
const TWEED = createMaterial('#38987C', RIM);
const WHISKERS = createTintedMaterial('#FFFFFF', '#B8B0E8', RIM);
const STONE = createMaterial('#98A4D8', RIM);
const TILE = createMaterial('#C8F0F0');

function drawTweedCheck(): Drawing {
  const lines = range(-400, 400, 38).map(
    (offset) =>
      `M${offset}-300Q${offset * 1.3} 0 ${offset * 0.8} 340M-400 ${offset}Q0 ${offset + 70} 400 ${offset}`,
  );
  return strokePath(lines.join(''), '#E8E090', 3, 0.18);
}

function drawTorso(): Drawing {
  return [
    drawForm(
      'M-190-60Q-120-150 30-150Q170-150 226-70Q230 90 156 200L170 330H-90L-84 200Q-170 90-190-60Z',
      TWEED,
      44,
      {
        pattern: drawTweedCheck(),
        lines: 'M16 190L20 330M150 130Q90 190 30 200M-90 140Q-50 186 6 200',
      },
    ),
    drawForm('M-90-110H140Q110 70 16 196Q-70 70-90-110Z', WHISKERS, 22, {
      shadows: 'M-90-110H140L110 10L-20 80L-70 20Z',
    }),
    drawForms(
      [
        'M-96-124Q-70 70 16 198L-110 50L-90 26L-134 0Z',
        'M140-130L180-10L134 20L152 48L16 198Q110 60 140-130Z',
      ],
      TWEED,
      12,
    ),
    drawForm(
      'M-6 30H34Q40 90 120 100L166 146L104 164Q0 130-6 30Z',
      createMaterial('#9040C0', RIM),
      12,
      { pattern: strokePath('M-10 90L50 60M30 140L70 80M84 170L116 90', BRASS.base, 8) },
    ),
  ];
}

function drawRaisedArm(): Drawing {
  return [
    drawForm(
      'M170-104Q244-110 272-30L276-86L352-76Q376 10 340 80Q290 110 230 60Q160 10 170-104Z',
      TWEED,
      28,
      { pattern: drawTweedCheck(), lines: 'M272-30Q284 4 278 36M262-10Q250 14 252 36' },
    ),
    drawAt(314, -92, 6, 1, drawPosedHand('point', SKIN)),
    drawForm('M274-104L356-94L354-64L272-74Z', WHISKERS, 7),
  ];
}

/** City Hall, whose dome is the service bell. */
function drawCityHall(): Drawing {
  return drawAt(-232, 270, -7, 1, [
    drawForm('M-96 0H96V90H-96Z', STONE, 12, {
      pattern: fillPath(
        range(-80, 80, 24)
          .map((x) => createRectangle(x, 24, 11, 50, 5))
          .join(''),
        '#FFE090',
      ),
    }),
    drawForm('M-86-6C-90-116 90-116 86-6Z', BRASS, 22, {
      glints: 'M-66-26Q-58-66-20-76',
      pattern: strokePath('M10-90L-2-62L18-46L6-14', INK, 4),
    }),
    drawForm('M-104-10H104V8H-104Z', STONE, 5),
  ]);
}

function drawPoundingArm(): Drawing {
  return [
    outlinePath(createStar(-244, 180, 124, 56, 11), '#FFF4C0', '#FFA030', 5),
    drawCityHall(),
    drawForm(
      'M-140-104Q-220-120-270-70Q-334-40-330 10L-300 70L-206 60L-214 10Q-160 10-130-30Z',
      TWEED,
      28,
      { pattern: drawTweedCheck(), lines: 'M-214 10Q-236-8-264-4M-204 0Q-212-26-236-38' },
    ),
    drawAt(-254, 66, 176, 1.22, drawPosedHand('fist', SKIN)),
    drawForm('M-312 44Q-256 56-200 38L-198 70Q-256 88-304 76Z', WHISKERS, 8),
  ];
}

function drawFace(): Drawing {
  const eye = drawVillainEye('wild', '#FF9800', '#FFFAC8');
  return [
    drawShout(
      'M-72 40Q-20 22 48 40Q66 100 36 166Q-16 188-62 166Q-86 100-72 40Z',
      'M-80 20H60V60L44 62L36 86L26 64Q-14 68-50 64L-58 84L-66 60H-80ZM-70 156L-58 152L-52 134L-42 158Q-14 166 18 158L28 132L36 152L50 156V200H-70Z',
      'M-56 170Q-54 112-14 122Q30 108 34 170Z',
    ),
    drawGlow(-14, 104, 56, 56, '#FFD060', 1),
    strokePath(
      [12, 26, 42].map((radius) => createEllipse(-14, 104, radius)).join(''),
      '#FFFCE8',
      4,
    ),
    drawAt(30, -24, -14, 1, eye),
    applyTransform('translate(-60 -22) scale(-0.74 0.95) rotate(-14)', eye),
    drawForms(
      [
        'M-10-14L0-48L40-70L38-58L108-92L90-64L116-64Q70-44 44-46Z',
        'M-32-14L-72-42Q-100-42-126-60L-104-62L-118-86L-66-58L-66-68L-38-46Z',
      ],
      WHISKERS,
      6,
    ),
    drawForms(
      [
        'M-22 16Q30 4 66 34Q96 54 136 30Q126 70 90 76L104 92Q60 90 40 56Q0 58-22 40Z',
        'M-22 16V40Q-40 56-66 54Q-84 86-120 84L-108 72Q-142 62-148 30Q-112 50-90 30Q-60 8-22 16Z',
      ],
      WHISKERS,
      8,
    ),
    drawForm('M-26-20L-10-18Q-6 0 8 10Q6 28-26 30Q-52 26-50 10Q-36 0-26-20Z', SKIN, 7, {
      glints: 'M-38 12Q-32 4-26 0',
    }),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm(
      'M-80-70L-140-110L-122-62L-168-58L-128-26L-166 6L-118 12L-90 90H100L150 96L134 58L194 46L152 16L206-22L154-34L186-92L130-74L136-130L80-84Z',
      WHISKERS,
      18,
      { lines: 'M100-40L154-34M104 10L152 16M100-60L130-74' },
    ),
    drawForm(
      'M-90-50Q-86-136 4-138Q96-134 102-46L104-20Q126-26 122 8Q118 34 102 38Q98 130 54 190Q-16 220-74 188Q-106 110-98 20Z',
      SKIN,
      24,
      {
        shadows: 'M-96-40L-20-20L90-60L70-4L0 8L-90 2Z',
        lines: 'M-26-34L-32-76M-12-34L-2-78M-56-86Q-10-102 44-90M76 80Q76 130 56 166',
        glints: 'M-66-90Q-48-120-10-124',
        pattern: strokePath('M44-122q6 12-6 16M58-120q-2 12 12 12M68-96q-12-2-12 10', '#90102C', 5),
      },
    ),
    drawFace(),
  ];
}

function drawHeadquarters(): Drawing {
  const dust = drawMist(createMaterial('#D8C0C8', RIM));
  return [
    [
      [-70, 350, -20, 120],
      [84, 350, 14, 110],
      [180, 346, 24, 150],
      [270, 350, 32, 120],
    ].map(([x = 0, y = 0, angle = 0, height = 0]) =>
      drawAt(x, y, angle, 0.86, drawTowerBlock(height, STONE, '#FFE090')),
    ),
    [-244, 244, -90, 80].map((x) => drawAt(x, 352, 0, 1, dust)),
    [-150, -124, 10, 150].map((x) => drawAt(x, 372, x / 10, 0.32, drawCitizen('#302850'))),
  ];
}

export default function drawComplainant(): Drawing {
  return [
    drawShockWave(),
    addContour([
      drawHorns(),
      drawTorso(),
      drawRaisedArm(),
      drawPoundingArm(),
      drawAt(20, -160, 7, 1.08, drawHead()),
      drawHeadquarters(),
    ]),
    drawRoar(),
    drawShards(3, 6, [170, 100, 300, 200], TILE),
    drawShards(6, 5, [-150, 90, -60, 230], TILE),
  ];
}
