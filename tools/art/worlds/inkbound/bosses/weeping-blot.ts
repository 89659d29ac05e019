import { addContour, fillPath, strokePath, type Drawing } from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { createMaterial, drawForm, drawForms } from '../../../parts/form';
import { listSpikes } from '../../../parts/outlines';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFace, drawLashedEye } from '../parts/faces';
import { CLAWING_HAND, drawCurseHand, PINCHING_HAND } from '../parts/hands';
import { CRIMSON, drawQuill, PAPER } from '../parts/stationery';
import { drawInkSpray, drawScript } from '../parts/writing';

const TEARS = '#8CF0FF';
const WET_INK = createMaterial('#3E5CE0', TEARS);
const DEEP_INK = createMaterial('#30309C', TEARS);
const PORCELAIN = createMaterial('#D8E8FF', TEARS);

function drawPoem(): Drawing {
  return [
    drawForm(
      'M-250 226L250 196Q290 270 360 320Q40 350-290 374Q-350 366-340 336Q-300 290-250 226Z',
      PAPER,
      12,
      {
        pattern: ['M-270 300L280 270', 'M-296 340L300 304'].map((line) =>
          drawScript(line, 30, 1.5, PAPER.deep),
        ),
      },
    ),
    drawForm(
      'M-150 240Q0 190 190 222Q270 226 244 250Q200 258 232 280Q236 300 170 292Q120 290 110 318Q80 340 40 312Q0 300-50 324Q-110 334-96 304Q-100 286-170 292Q-226 280-180 264Q-140 258-150 240Z',
      DEEP_INK,
      8,
      { glints: 'M-70 306Q-40 304-20 294M150 278L200 282' },
    ),
  ];
}

function drawBody(): Drawing {
  return [
    drawForm(
      'M-60-310C40-370 150-310 200-230Q230-180 290-200Q316-214 306-240Q300-266 324-262C374-230 340-130 262-126Q290-86 336-100Q366-104 356-76Q320-30 250-40Q296 20 280 100Q268 128 256 102Q250 40 200 30L40 0Z',
      DEEP_INK,
      24,
      {
        glints: 'M90-300Q160-270 190-206M240-160Q310-150 332-206',
        lines: 'M130-220Q180-120 262-126M150-130Q190-50 250-40',
      },
    ),
    drawForms(
      [
        '60 -270 50, 140 -220 44, 190 -130 26, 250 -92 8, 276 -96 18',
        '60 -310 30, 150 -316 24, 210 -280 8, 240 -284 18',
      ].map(createLimb),
      WET_INK,
      10,
    ),
    drawForm(
      'M-140-100L60-160Q80-120 120-112C170-90 170-10 146 50C120 120 100 190 150 196Q186 196 190 160Q200 138 212 160Q220 220 180 256Q40 300-110 262Q-150 240-156 200Q-146 180-134 200Q-116 226-84 216Q-100 190-88 176Q-76 172-70 190Q-30 206-28 160C-34 100-110 70-140 0Z',
      WET_INK,
      44,
      {
        shadows:
          'M-110-80Q-20-20 70-130Q70-20 20 10L14 60Q4 76-4 58L-10 14Q-30 0-40 26Q-52 36-56 10Q-100-10-110-80ZM90 40Q30 150 80 270L20 276Q10 140 90 40Z',
        glints: 'M-60 80Q-10 130-12 186M-130 232Q-90 256-40 236M150 216Q186 214 198 184',
        lines: 'M120 30Q70 130 110 230M-20 80Q20 170-10 250',
      },
    ),
  ];
}

function drawShoulders(): Drawing {
  return [
    drawForm('M-130-200H50L80-100L-130-70Z', DEEP_INK, 6),
    drawForm(
      'M-46-130L10-150Q16-110 40-104L104-100Q100-72 78-74Q64-74 60-52Q52-36 42-54Q26-64 20-32Q10-8 0-30Q-10-48-26-30Q-36-20-44-40Q-70-46-110-56L-48-76Q-38-90-46-130Z',
      PORCELAIN,
      10,
      { shadows: 'M-50-130L14-150L18-116L-42-72Z', lines: 'M-70-58L-16-58M8-66L60-88' },
    ),
  ];
}

function drawReachingArm(): Drawing {
  return [
    drawAt(-214, 34, -160, 1.1, drawCurseHand(CLAWING_HAND, PORCELAIN, WET_INK)),
    drawForm(
      'M-130-110Q-86-70-110-10Q-136 0-140 40L-140 84Q-134 108-150 110Q-164 106-158 84L-164 52Q-176 40-192 62L-200 88Q-212 98-216 82Q-214 56-230 64Q-250 76-246 54L-252 22Q-220-20-190-50Q-170-100-130-110Z',
      WET_INK,
      20,
      { glints: 'M-146-90Q-176-56-186-30M-204-20L-234 24' },
    ),
  ];
}

function drawRoseArm(): Drawing {
  return [
    drawForm(
      'M110-104Q170-110 200-40Q230 20 226 70L222 150Q230 180 212 182Q196 178 204 150L198 100Q184 84 172 108Q160 124 154 96L96 60L112 26L172 40Q150 0 116-20Z',
      WET_INK,
      18,
      { glints: 'M150-84Q184-50 196-4' },
    ),
    strokePath('M30 70Q14 10-14 0Q-38-4-44 24', '#58B088', 6),
    drawForm('M-44 14Q-8 26-18 70L-34 62L-46 84L-60 62L-80 66Q-82 22-44 14Z', CRIMSON, 9, {
      lines: 'M-44 18Q-28 40-34 64M-46 20Q-64 40-60 64',
    }),
    drawAt(120, 44, -54, 0.74, drawCurseHand(PINCHING_HAND, PORCELAIN, WET_INK)),
  ];
}

function drawHead(): Drawing {
  const tears =
    'M8 14Q26 20 44 12Q32 36 36 70L20 82Q24 40 8 14ZM-56 12Q-42 18-28 14Q-38 40-32 76L-46 60Q-46 34-56 12Z';
  return [
    drawFace({
      skin: PORCELAIN,
      eye: drawAt(0, 0, 16, 1.08, drawLashedEye(TEARS, '#1C1858')),
      brows: 'M2-34Q18-16 50-14M-20-34Q-34-16-58-14',
      mouth: [
        drawMouth('M-28 68Q-24 52-12 54Q2 52 8 68Q-10 64-28 68Z', WET_INK.base),
        drawLines('M-22 58Q-10 54 2 58', 4, '#FFFFFF'),
      ],
      markings: [
        fillPath(tears, WET_INK.base),
        drawLines('M26 20Q30 40 28 66M-42 20Q-40 40-40 56', 4, TEARS),
      ],
    }),
    drawForm(
      'M0-108Q-92-104-90-10Q-92 50-76 104Q-62 122-60 100Q-74 30-60-22Q-50-40-36-50Q-22-54-19-30L-18-8Q-10 6-4-8L-2-38Q4-60 20-48Q30-30 40-42Q62-40 60 20L50 104Q56 132 72 110Q100 30 92-30Q84-104 0-108Z',
      createMaterial('#5C94FA', TEARS),
      13,
      {
        glints: 'M-76-40Q-66-88-20-96M10-94Q50-90 66-60M74 0L66 84',
        lines: 'M-8-100Q-44-80-58-26M2-96Q34-76 42-44',
      },
    ),
    drawForms(listSpikes('M-84-56Q0-130 88-62', 9, 44, 18, -34, 4), createMaterial('#7CC8B0'), 5),
  ];
}

export default function drawWeepingBlot(): Drawing {
  return [
    drawInkSpray('M-300-60Q-300-220-220-300', 7, TEARS),
    drawInkSpray('M200-346Q280-340 340-300', 4, WET_INK.light),
    addContour([
      drawPoem(),
      drawAt(262, 290, 8, 0.8, drawQuill(PORCELAIN)),
      drawBody(),
      drawShoulders(),
      drawReachingArm(),
      drawRoseArm(),
      drawAt(-46, -192, -14, 1.22, drawHead()),
    ]),
  ];
}
