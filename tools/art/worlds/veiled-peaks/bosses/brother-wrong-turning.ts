import {
  addContour,
  addMirror,
  createCurve,
  createEllipse,
  createRadialGradient,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import { BONE, createMaterial, drawForm, drawLimbs } from '../../../parts/form';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createSkin, drawFace, drawSharpEye } from '../parts/face';
import { drawPine, drawTraveller } from '../parts/landscape';
import { drawHand, drawSandalledFoot } from '../parts/limbs';
import { CRIMSON, drawHandwriting, PAPER, STRAW, TIMBER } from '../parts/props';

const RIM = '#FFE6A0';
const ROBE = createMaterial('#6C4C9C', '#E0A8FF');
const STOLE = createMaterial('#F29A2E', RIM);
const SKIN = createSkin('#EEBE94', RIM);
const ROAD = createMaterial('#D8CCA8', '#FFFFFF');
const TURF = createMaterial('#4C9C68', '#C8FFB0');

function drawForkedRoad(): Drawing {
  const flagstone = drawForm('M-40 0L-24-13L26-14L42-2L28 12L-22 13Z', ROAD, 6);
  return [
    drawForm(
      'M-320 330Q-290 230-220 200Q0 290 220 200Q300 240 320 326Q200 384 0 384Q-200 384-320 330Z',
      TURF,
      16,
    ),
    addMirror(
      drawCopies('222 226 -30 0.46, 182 248 -26 0.56, 130 272 -20 0.7, 62 298 -14 0.9', flagstone),
    ),
    drawCopies('0 328 0 1.15, -10 362 0 1.3', flagstone),
  ];
}

/** A hillside whose only path is a spiral. */
function drawEndlessPath(): Drawing {
  const spiral = createCurve(
    range(0, 1180, 20).map((angle) => getPolarPoint([0, -20], 326 - angle * 0.17, angle + 120)),
  );
  return [
    drawForm(createEllipse(0, -20, 346), TURF, 8, {
      pattern: [
        fillPath(
          createEllipse(0, -20, 340),
          createRadialGradient([
            [0.3, '#48C8A0'],
            [1, '#143C50'],
          ]),
        ),
        strokePath(spiral, '#123444', 26),
        strokePath(spiral, '#58A898', 18),
      ],
    }),
  ];
}

/** The shoulder is at the origin, and the arm points to the right. */
function drawPointingArm(): Drawing {
  return [
    drawForm('M90 0Q130-10 186-34L198-8Q150 30 100 40Z', SKIN, 10),
    drawAt(186, -19, 74, 0.86, drawHand('point', SKIN)),
    drawCopies('176 -32 0 0.5, 181 -19 0 0.5, 186 -6 0 0.5', drawBead()),
    drawForm('M-10-34Q60-30 124-16Q116 40 134 96Q60 90-10 40Z', ROBE, 20, {
      lines: 'M20-6Q70 14 96 70M60-14Q90 0 104 30',
      pattern: strokePath('M122-20Q112 40 132 100', PAPER.base, 16),
    }),
  ];
}

function drawBead(): Drawing {
  return drawForm(createEllipse(0, 0, 14), CRIMSON, 6, { glints: 'M-8-2Q-7-8 0-9' });
}

function drawBody(): Drawing {
  return [
    drawForm(
      'M-70 90H90Q190 110 204 168Q190 222 90 214L20 244L-40 216Q-170 236-196 180Q-180 120-70 90Z',
      ROBE,
      30,
      {
        lines: 'M-160 170Q-70 150 30 200M170 156Q100 150 20 186M-120 200Q-80 190-40 214',
      },
    ),
    drawAt(-30, 178, -14, 1, drawSandalledFoot(PAPER)),
    drawForm(
      'M-30-110H40Q100-96 112-50Q126 50 104 130Q0 170-100 126Q-120 30-100-56Q-84-96-30-110Z',
      ROBE,
      30,
      {
        pattern: [
          fillPath('M-36-112H44L-4-24Z', SKIN.shadow),
          strokePath('M-40-112L-4-24L48-112', PAPER.base, 14),
        ],
      },
    ),
    drawForm(
      'M50-110Q100-100 116-56Q136 60 124 150Q60 190-10 164Q-70 160-112 120L-108 40Q10 20 50-110Z',
      STOLE,
      28,
      {
        shadows: 'M90-40Q70 90-60 150Q90 120 90-40ZM30 20Q-10 80-100 100Q10 100 30 20Z',
        pattern: strokePath(
          'M84-100Q50 60-110 80M124-20Q80 110-80 140M30-40L116 10M-16 14L70 170M-70 36L-30 164M50 60L126 100',
          '#B04A22',
          7,
        ),
      },
    ),
    sampleCurve('M-60-92C-100 70 50 80 66-92', 13).map(({ point }) =>
      drawAt(...point, 0, 1, drawBead()),
    ),
  ];
}

function drawHead(): Drawing {
  const ribs = range(-150, 151, 25)
    .map((x) => `M6-124L${x}-30`)
    .join('');
  return [
    drawForm(createEllipse(4, -38, 150, 34), createMaterial('#8A5A34'), 10),
    drawForm(createLimb('64 10 20, 70 40 16, 68 62 22'), SKIN, 5),
    drawFace(SKIN, fillPath('M-60-80H70V12Q0 22-60 10Z', '#50246C', 0.5)),
    drawAt(22, 2, 4, 0.98, drawSharpEye({ iris: '#FFD028', openness: 0.62, sclera: '#FFF2B0' })),
    drawLines('M-54 6Q-38-12-22 6', 6.5),
    outlinePath('M-40 44Q-6 60 42 32Q22 66-10 66Q-30 62-40 44Z', '#FFFFFF', INK, 3),
    drawLines('M34 24Q46 28 46 40M8 20Q24 24 42 14', 2.2),
    drawLimbs(
      [
        '4 -20 8, 34 -26 15, 60 -6 12, 72 34 0',
        '-26 -18 8, -48 -22 13, -68 -4 10, -78 30 0',
        '-12 80 18, -16 104 18, 2 134 0',
      ],
      BONE,
      4,
    ),
    drawForm('M-150-40Q-70-76 6-126Q80-78 156-42Q0-62-150-40Z', STRAW, 14, {
      pattern: strokePath(ribs, STRAW.shadow, 2),
    }),
  ];
}

function drawSignpost(): Drawing {
  const board = drawForm('M-44-14H36L58 0L36 14H-44Z', STRAW, 5, {
    pattern: drawAt(0, 0, 90, 1, drawHandwriting()),
  });
  return [
    drawForm('M-7 0V-170H7V0Z', TIMBER, 4),
    drawCopies('4 -146 -24 1, -4 -106 172 1, 4 -64 28 0.9', board),
  ];
}

export default function drawBrotherWrongTurning(): Drawing {
  const arm = drawPointingArm();
  return [
    addContour([
      drawEndlessPath(),
      drawForkedRoad(),

      drawAt(0, 0, -6, 1, [
        drawCopies('80 -70 -42 0.92, 84 30 42 0.88, 84 -36 2 0.96', arm),
        flipHorizontally(drawCopies('80 -74 -50 0.84, 80 30 36 0.8, 50 -44 -6 1.04', arm)),
        drawBody(),
      ]),
      drawAt(-14, -186, 8, 1.2, drawHead()),

      drawAt(262, 330, 8, 0.9, drawSignpost()),
      drawAt(-280, 324, -6, 0.74, drawPine('#1C5C48', '#B8F090')),
    ]),
    drawCopies(
      '-120 280 14 1.1, 4 334 0 1.2, -296 70 -104 0.9, 130 -280 26 0.9, 268 70 104 0.9, -256 -190 -56 0.9, -110 -302 -22 0.8',
      drawTraveller('#58B8F0'),
    ),
  ];
}
