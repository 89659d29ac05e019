import {
  addContour,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createSymmetricPath,
  fillPath,
  type Drawing,
} from '@tokkun/art';

import { drawEye, drawMouth, drawTeeth } from '../../../parts/anatomy';
import { createWindows, drawSkyline } from '../../../parts/buildings';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawMist } from '../../../parts/haze';
import { drawLightning } from '../../../parts/lightning';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawBridge } from '../parts/bridge';

const RIM = '#7CE8FF';
const HIDE = createMaterial('#6658B4', RIM);
const RUFF = createMaterial('#F4C468', RIM);
const CLOUD = createMaterial('#C0BCF0');
const MEMBRANE = createMaterial('#3A3494', RIM);

/** The districts nearest the body have already gone dark. */
function drawCityPattern(seed: number): Drawing {
  return [
    fillPath(
      'M0-400H400V200H0Z',
      createLinearGradient([
        [0.1, '#3C34B0'],
        [0.45, '#E860B0'],
        [0.7, '#FFA860'],
      ]),
    ),
    drawSkyline(seed, [60, -250, 400, 60], 40, '#4C3494'),
    drawSkyline(seed + 1, [50, -130, 440, 170], 84, '#241C68', '#FFF080'),
    fillPath(
      'M0-400H400V200H0Z',
      createLinearGradient(
        [
          [0.3, '#100A30', 0.97],
          [0.52, '#100A30', 0],
        ],
        0,
      ),
    ),
  ];
}

function drawWing(seed: number): Drawing {
  return [
    drawForm(
      'M40-70L110-170L180-296Q330-290 374-120Q340-110 356 40Q290 10 262 150Q210 80 150 150Q110 90 40 130Z',
      MEMBRANE,
      8,
      { pattern: drawCityPattern(seed) },
    ),
    drawForms(
      [
        '180 -292 16, 310 -250 13, 376 -112 0',
        '180 -292 15, 296 -160 12, 357 48 0',
        '180 -292 14, 244 -90 11, 262 158 0',
        '180 -292 12, 176 -70 9, 150 156 0',
      ].map(createLimb),
      HIDE,
      5,
    ),
    drawForm(
      'M30-80Q60-130 108-140Q130-220 164-300L196-306L202-280Q164-210 150-124L168-92L134-98Q110-40 56-10Z',
      HIDE,
      14,
      { lines: 'M108-140Q116-124 112-104M70-84Q90-90 100-108', glints: 'M126-180L164-280' },
    ),
    drawForm('M168-298Q160-336 124-346Q186-356 196-302Z', BONE, 6),
  ];
}

function drawTalons(): Drawing {
  return [
    drawForm('M-20-30H20L38 4L22 14L12 2L8 22H-10L-14 2L-24 14L-38 2Z', HIDE, 7),
    drawForms(
      [
        'M-38 0L-24 10Q-34 30-22 52Q-54 30-38 0Z',
        'M-10 18H8Q10 44-2 64Q-12 44-10 18Z',
        'M22 10L38 2Q54 30 22 52Q32 30 22 10Z',
      ],
      BONE,
    ),
  ];
}

function drawUprootedTower(): Drawing {
  const outline = 'M-22-50H-13V-68H-3L0-96L3-68H13V-50H22V84L10 74L2 90L-8 76L-22 86Z';
  const windows = fillPath(createWindows(2, [-16, -44, 20, 74], 6, 0.7), '#FFF080');
  return drawAt(
    -196,
    172,
    -44,
    1.05,
    drawForm(outline, createMaterial('#6878B8', RIM), 9, { pattern: windows }),
  );
}

function drawBody(): Drawing {
  return [
    drawForm(createLimb('80 100 44, 170 160 26, 250 170 18, 296 196 13, 300 230 11'), HIDE, 7),
    drawAt(298, 240, 8, 1, [
      drawForm('M-13 10h8v34h-8ZM5 10h8v34h-8Z', BRASS, 2),
      drawForm('M-10-18H10L22 2V18H-22V2Z', RUFF, 6),
    ]),
    drawForm(
      'M50 50Q130 40 176 104L196 108L178 128L150 170L148 206H110L108 160L126 124Q80 130 50 110Z',
      HIDE,
      18,
      { lines: 'M126 124Q130 108 144 102' },
    ),
    drawAt(130, 212, 0, 1, drawTalons()),
    drawForm(
      'M-126-60L70-100Q124-30 104 40L122 56L102 62Q116 100 96 140L84 124L64 160L48 134L20 146Q-10 100-50 80Q-120 30-126-60Z',
      HIDE,
      34,
      { lines: 'M10 40Q40 80 60 130M-6 84Q40 76 76 44M20 112Q56 102 86 78' },
    ),
    drawUprootedTower(),
    drawForm(
      'M30 80Q30 130-30 126L-70 116L-104 150L-150 166L-166 132L-122 116Q-106 70-76 62Q-20 54 30 80Z',
      HIDE,
      16,
      { lines: 'M-70 116Q-72 100-62 90' },
    ),
    drawAt(-164, 154, 50, 1.15, drawTalons()),
    drawForm(
      'M-110-170L30-180Q80-186 118-160Q92-154 84-142Q122-126 136-90Q108-104 92-100Q116-66 112-24Q96-50 76-54Q84-8 60 30Q54 2 38-8Q34 44-4 76Q0 48-10 32Q-24 76-62 100Q-54 66-62 44Q-84 62-116 62Q-98 40-100 18Q-128 24-156 10Q-132-4-126-24Q-160-28-182-54Q-154-54-140-66Q-170-86-176-120Q-152-104-134-108Q-140-140-110-170Z',
      RUFF,
      20,
      {
        shadows:
          'M-130-160H50L84-110L56-104L66-56L40-62L26-8L10-26L-20 34L-34 16L-66 46L-76 14L-102 14L-100-24L-130-40Z',
        lines: 'M84-142L56-144M92-100L66-104M76-54L60-74M-126-24L-108-40M-140-66L-118-76',
      },
    ),
  ];
}

function drawHead(): Drawing {
  const ear = drawForm(
    'M24-56Q60-130 150-176Q132-140 138-122L118-114L128-96Q108-44 68-16Z',
    HIDE,
    12,
    {
      pattern: fillPath('M50-52Q76-110 124-144Q104-76 68-38Z', '#38207C'),
      glints: 'M64-54Q84-100 116-132',
    },
  );
  return [
    drawAt(-14, 0, 8, 0.86, flipHorizontally(ear)),
    ear,
    drawForm('M-62 20L70 0Q66 70 10 122L-14 158L-26 138L-50 146L-56 116Z', HIDE, 12),
    drawMouth('M-70 36L52 14Q40 80-6 118Q-30 130-48 116Q-44 70-70 36Z', RIM),
    drawFlare(-10, 84, 40, RIM),
    drawTeeth('M-42 116Q-10 126 24 82', 6, -22, 10),
    drawTeeth('M-44 50Q0 54 42 24', 7, 17, 10),
    drawForms(
      ['M-68 38L-48 46Q-52 76-46 104Q-72 78-68 38Z', 'M2 44L26 34Q30 76 4 108Q10 74 2 44Z'],
      BONE,
      5,
    ),
    drawForm(
      'M-66-40L-44-70L-40-96L-20-78L0-112L12-78L38-90L36-62Q70-50 80-20L116-16L88 6L108 30L66 34L56 10Q20 50-30 54Q-62 54-78 34L-72 6L-88-10Z',
      HIDE,
      15,
      {
        shadows: 'M-80-38L-28-4L76-50L62 0L-10 14L-74 6Z',
        lights: 'M-40-66L-20-56L0-84L8-56L30-56L-24-22Z',
        lines: 'M-6 14Q10 18 12 34M8 8Q28 12 30 26M-26-14L-22-54',
      },
    ),
    drawAt(22, -16, -8, 0.82, drawEye('#FFD52B', false)),
    drawAt(-56, -12, 14, 0.5, flipHorizontally(drawEye('#FFD52B', false))),
    drawAt(
      -38,
      10,
      4,
      0.9,
      drawForm(
        createSymmetricPath('M0-34Q6 0 24 6Q24 26 10 26L0 34'),
        createMaterial('#B078C8', RIM),
        5,
        { shadows: 'M-17 10L-5 16L-8 24ZM17 10L8 24L5 16Z' },
      ),
    ),
  ];
}

export default function drawRollingBlackout(): Drawing {
  return [
    fillPath(
      createEllipse(-20, -170, 204),
      createRadialGradient([
        [0.4, '#FFFBE0'],
        [0.92, '#B8D4FF'],
        [1, '#7C98F0'],
      ]),
    ),
    drawAt(-160, -306, -4, 0.8, drawMist(CLOUD)),
    addContour([
      drawAt(14, -4, -7, 1, drawWing(3)),
      drawAt(14, 0, -17, 0.97, flipHorizontally(drawWing(11))),
      drawBridge(RIM),
      drawBody(),
      drawAt(-44, -122, -6, 1.08, drawHead()),
    ]),
    drawLightning('M-266 102Q-330 200-310 316', '#FFD52B'),
    drawFlare(294, 292, 34, '#FFD52B'),
  ];
}
