import {
  addContour,
  addMirror,
  createEllipse,
  createRadialGradient,
  createStar,
  createSymmetricPath,
  createTube,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm, drawLimbs, type Material } from '../../../parts/form';
import { drawFlare, drawNeon } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawSharpEye } from '../parts/face';
import { drawCrag, drawStorey } from '../parts/landscape';
import { drawClaw } from '../parts/limbs';
import { CRIMSON, drawCloudCurl, drawHandwriting } from '../parts/props';

const RIM = '#9CFFF0';
const MIST = createMaterial('#DCE4FA', RIM);
const DEEP_MIST = createMaterial('#8C90D4', RIM);
const ROCK = createMaterial('#3E6C8C', RIM);
const WORD_LIGHT = '#FFC040';
const BODY =
  '-10 300 6, 10 262 22, -50 226 50, -10 170 84, 170 150 120, 268 20 140, 220 -150 160, 60 -190 180';

function drawAvertedEye(): Drawing {
  return drawSharpEye({ iris: '#30F0E0', sclera: '#20184C' });
}

function drawCoils(): Drawing {
  const spine = parseSpine(BODY);
  const curls = range(0.42, 0.95, 0.065).map((ratio) => {
    const { x, y, width, angle } = sampleSpine(spine, ratio);
    return drawAt(
      ...getPolarPoint([x, y], width * 0.42, angle + 90),
      angle + 180,
      width / 170,
      drawCloudCurl(MIST),
    );
  });
  const swallowedWords = range(0.36, 0.95, 0.05).map((ratio) => {
    const { x, y, width, angle } = sampleSpine(spine, ratio);
    const point = getPolarPoint([x, y], width * 0.24, angle - 90);
    return [
      drawGlow(...point, width * 0.5, width * 0.5, WORD_LIGHT, 0.9),
      drawAt(...point, angle + 90, width / 130, drawHandwriting()),
    ];
  });
  return [
    drawForm(createTube(spine), DEEP_MIST, 30, { pattern: swallowedWords }),
    curls,
    drawCopies('276 -60 70 0.9, 262 80 -50 0.8, 150 166 -10 0.66', drawAvertedEye()),
  ];
}

function drawArms(): Drawing {
  return [
    drawForm(
      'M-100-110L-70-10Q-170-20-236-4L-244 70L-304 66Q-330 0-310-60L-350-92L-290-88L-306-130Q-220-90-100-110Z',
      DEEP_MIST,
      26,
      { lines: 'M-280-50Q-220-70-150-60M-236-4Q-250-24-270-24' },
    ),
    drawAt(-274, 54, 176, 1.25, flipHorizontally(drawClaw(MIST, DEEP_MIST))),
    drawAt(-272, 46, 0, 0.62, drawCloudCurl(MIST)),
    drawForm(
      'M50-100Q120-124 150-64Q170-50 182-14Q210-10 230-40Q230 10 204 24Q222 70 228 130L186 146Q144 90 138 30Q96 10 84-24Q44-50 50-100Z',
      DEEP_MIST,
      22,
      { lines: 'M150-64Q130-30 86-24M140 30Q150 10 170 8M176 40L204 120' },
    ),
    drawAt(204, 136, 160, 1.2, drawClaw(MIST, DEEP_MIST)),
    drawAt(200, 128, -24, 0.58, drawCloudCurl(MIST)),
  ];
}

function drawBreast(): Drawing {
  return [
    drawForm(
      'M-190-60H120Q130 50 40 100Q60 70 40 56Q20 130-70 150Q-40 120-50 96Q-90 150-170 140Q-120 120-124 84Q-160 100-200 80Q-150 40-190-60Z',
      MIST,
      34,
      {
        lines: 'M-100 20Q-96 60-124 86M-30 30Q-30 70-50 98M40 0Q50 30 40 58',
        shadows: 'M-190-60H120L70 30L30 10L-20 80L-70 30L-130 50Z',
      },
    ),
    drawCopies('-96 96 -50 0.6, -4 88 -56 0.6', drawAvertedEye()),
  ];
}

function drawMane(): Drawing {
  const drawWisp = (material: Material): Drawing =>
    drawForm(
      'M0-30C50-56 80-10 130-34C160-50 176-40 206-62C196-20 160-14 140-4Q166 4 186-6C160 34 120 14 90 30Q50 46 0 30Z',
      material,
      14,
      {
        pattern: drawLines('M10-8C60-24 90 12 170-30M20 14Q70 22 140-4', 3, material.deep, 0.6),
      },
    );
  return [
    addMirror(
      drawCopies('40 70 66 0.8, 56 30 30 0.8, 60 -20 0 0.86, 50 -60 -26 0.8', drawWisp(DEEP_MIST)),
    ),
    drawCopies('50 -60 0 1.2, 20 -84 -20 0.76', drawWisp(MIST)),
  ];
}

function drawSewnMouth(): Drawing {
  const stitch = [
    strokePath('M-3-25Q4 0-3 25', INK, 8),
    strokePath('M-3-25Q4 0-3 25', CRIMSON.base, 4.5),
  ];
  return [
    drawGlow(0, 90, 130, 80, WORD_LIGHT),
    outlinePath(
      'M-66 108Q-50 62 0 66Q50 62 66 108Q30 96 0 102Q-30 96-66 108Z',
      createRadialGradient([
        [0.4, '#FFFFFF'],
        [1, '#FFB020'],
      ]),
      INK,
      4,
    ),
    sampleCurve('M-48 92Q0 74 48 92', 6).map(({ point, angle }, index) =>
      drawAt(...point, angle + (index % 2 ? 16 : -16), 1, stitch),
    ),
    drawLimbs(['54 108 5, 84 140 5, 74 170 5, 92 200 5'], CRIMSON, 2),
    drawForm(createStar(92, 208, 19, 16, 9), CRIMSON, 5),
    drawFlare(-62, 106, 40, WORD_LIGHT),
  ];
}

function drawHead(): Drawing {
  const hollows = [
    fillPath('M12-34Q50-50 98-20L84 12L60 22L54 76L46 24L36 22L32 46L26 18Q10 0 12-34Z', '#241858'),
    fillPath('M104 10Q70 40 70 100L44 150L110 90Z', MIST.deep, 0.55),
    drawAt(52, -8, 2, 1.2, drawSharpEye({ iris: '#20E8E0', sclera: '#B8FFF4', openness: 0.75 })),
    drawAt(48, -64, 14, 0.66, drawAvertedEye()),
    drawLines('M8-70Q14-46 50-44M8-20Q8 16 18 38M20 36L2 50', 4, MIST.line),
  ];
  return [
    drawMane(),
    addMirror(
      drawForm(
        'M36-104Q84-124 78-160L96-146Q104-176 88-204Q138-170 120-122L146-134Q130-84 84-64Z',
        MIST,
        12,
      ),
    ),
    drawForm(
      createSymmetricPath('M0-122Q70-122 92-66L108 6Q100 40 82 62Q80 120 36 156L0 180'),
      MIST,
      20,
      {
        pattern: [
          addMirror(hollows),
          drawNeon(
            'M-20 106L-28 128L-14 140L-20 164M26 104L34 124L24 142M-4-122L6-100L-6-84L2-62',
            WORD_LIGHT,
            2,
          ),
        ],
      },
    ),
    drawSewnMouth(),
  ];
}

function drawSupper(): Drawing {
  const diner = fillPath(`${createEllipse(56, 24, 9)}M46 34Q60 28 70 40L78 68H40Z`, INK);
  return [
    drawGlow(0, 30, 220, 80, WORD_LIGHT),
    drawStorey('#38487C', RIM),
    fillPath('M-92 10H92V68H-92Z', '#FFDC8C'),
    addMirror([diner, fillPath('M0 52H30V68H25V57H0ZM10 44H24L21 51H13Z', INK)]),
  ];
}

export default function drawThingUnsaid(): Drawing {
  return [
    fillPath(
      createEllipse(0, -10, 366),
      createRadialGradient([
        [0.2, '#3CA8B8'],
        [1, '#1C2458'],
      ]),
    ),
    strokePath(createEllipse(0, -10, 366) + createEllipse(0, -10, 350), RIM, 3),
    addContour([
      drawCopies('-150 230 0 0.55, 130 240 0 0.5, -276 150 0 0.92, 256 200 0 0.72', drawCrag(ROCK)),
      drawCoils(),
      drawBreast(),
      drawArms(),
      drawAt(-66, -150, -12, 1.04, drawHead()),
      drawCopies('-280 346 0 0.9, -160 356 0 0.66', drawCloudCurl(DEEP_MIST)),
      flipHorizontally(drawCopies('-280 348 0 0.9, -150 358 0 0.6', drawCloudCurl(DEEP_MIST))),
      drawAt(-6, 332, 0, 0.6, drawSupper()),
    ]),
  ];
}
