import {
  addContour,
  clipToPath,
  createEllipse,
  createRadialGradient,
  createRectangle,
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
import times from 'lodash/times';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawSerpent } from '../parts/creatures';
import { drawBeastEye } from '../parts/faces';
import { CRIMSON, PAPER } from '../parts/stationery';
import { drawChurch, drawTown } from '../parts/town';
import { drawSigil } from '../parts/writing';

const RIM = '#8CF4FF';
const SCALES = createMaterial('#7458E0', RIM);
const MANE = createMaterial('#F4ECFF', RIM);
const SPINE_COLORS = ['#D8485C', '#F0B83E', '#38A8A0', '#F6E9CC', '#5878E0'];
const GLOBE_RADIUS = 150;

function drawShelvedGlobe(): Drawing {
  const random = createRandom(9);
  const outline = createEllipse(0, 0, GLOBE_RADIUS);
  const shelves = range(-150, 150, 36).map((y) => {
    const shelf = `M-160 ${y}Q0 ${y + 60} 160 ${y}`;
    return [
      sampleCurve(shelf, 30).map(({ point: [x, bottom] }) => {
        const height = random(19, 29);
        return fillPath(
          createRectangle(x - 4.5, bottom - height, 9, height),
          SPINE_COLORS[Math.floor(random(0, 5))] ?? INK,
        );
      }),
      strokePath(shelf, BRASS.shadow, 5),
    ];
  });
  return [
    range(0, 360, 40).map((angle) =>
      drawAt(0, 0, angle, 1, [
        drawAt(0, -146, 0, 0.4, drawChurch('#5C50A8')),
        drawTown('M24-144Q52-140 74-126', 4, 0.5, '#5C50A8'),
      ]),
    ),
    outlinePath(outline, '#2A1C50', INK, 5),
    clipToPath(outline, [
      shelves,
      fillPath('M110-110A170 170 0 0 1-130 90L-60 200H200V-60Z', '#1C1050', 0.6),
      drawGlow(-60, -60, 120, 120, '#FFF0C0', 0.6),
    ]),
  ];
}

function drawCoil(): Drawing {
  const spine = parseSpine(
    '70 -226 124, 200 -170 126, 272 -30 122, 250 140 116, 130 270 108, -40 296 100, -200 222 90, -286 70 76, -280 -70 58, -230 -122 44, -176 -130 36',
  );
  const pageFins = times(24, (index) => {
    const { x, y, width, angle } = sampleSpine(spine, index / 27);
    const fin = drawForm('M-30-40Q-20-90 36-108Q26-90 44-78L30-40Z', PAPER, 6, {
      lines: 'M-6-54Q0-70 12-80M6-52L18-70',
    });
    return drawAt(x, y, angle, width / 112, fin);
  });
  return [pageFins, drawSerpent(spine, SCALES, BRASS, 64)];
}

function drawHead(): Drawing {
  return [
    drawForms(
      ['10 -50 26, 30 -100 18, 86 -132 0', '26 -90 13, 8 -112 9, 10 -134 0'].map(createLimb),
      BRASS,
      7,
    ),
    drawForm(
      'M20-60Q110-90 190-50Q150-48 136-34Q186-24 206 20Q170 2 146 8Q178 40 172 86Q150 56 122 52Q132 90 106 126Q100 92 76 82Q66 116 30 132Q40 100 20 80Z',
      MANE,
      16,
      { lines: 'M80-40Q110-44 136-34M90 0Q120-4 146 8M80 36Q104 38 122 52' },
    ),
    drawMouth('M-150 14L24 0Q20 70-104 114Q-104 60-150 14Z', '#38C8F0'),
    drawSerpent(parseSpine('-176 56 34, -120 58 30, -60 56 20, -14 34 0'), SCALES, BRASS, 12),
    drawAt(0, 6, -11, 1, [
      drawTeeth('M-122 82Q-50 72-4 36', 7, -22, 13),
      drawForm(
        'M20 4Q-10 66-126 80Q-144 84-136 100L-108 106L-104 132L-80 106L-60 120L-50 98Q40 86 66 24Z',
        SCALES,
        11,
        { lines: 'M-110 94Q-20 86 26 40' },
      ),
    ]),
    drawTeeth('M-128 20Q-70 28-10 10', 7, 22, 13),
    drawForm(createLimb('-146 14 18, -148 42 12, -136 70 0'), BONE, 5),
    drawForm(
      'M-172 0Q-178-26-156-38L-140-26Q-100-28-72-44Q-54-76-10-76Q50-80 76-40L112-36L84-14L110 14L72 14L84 48Q44 36 22 4Q-20 14-60 26Q-110 20-160 22Z',
      SCALES,
      17,
      {
        lines:
          'M-158-14Q-146-20-138-8M-110-24Q-98-18-96-4M-92-30Q-78-22-78-8M-130 8Q-70 12-30 2M40-10L72 14',
        glints: 'M-134-20Q-100-22-76-36',
      },
    ),
    drawForms(
      [
        '40 -56 32, 96 -92 24, 150 -96 15, 206 -126 0',
        '100 -92 16, 112 -118 11, 140 -136 0',
        '-150 -30 18, -156 -52 11, -144 -76 0',
      ].map(createLimb),
      BRASS,
      8,
    ),
    drawAt(-12, -30, -4, 0.84, drawBeastEye('#48ECFF')),
    drawForm('M-70-30Q-50-66-10-66L60-84L36-56Q-20-56-70-30Z', BRASS, 6),
    drawLines('M-150-4C-230-10-200-90-270-80', 7, BRASS.light),
  ];
}

/** The printer's pointing hand, which means "see". */
function drawManicule(): Drawing {
  return [
    drawForm('M-20-12Q-6-20 6-13H40Q46-8 40-4H16Q22 16 6 17H-20Z', BONE, 4, {
      lines: 'M2 3L18 3M2 10L16 10',
    }),
    drawForm('M-34-16H-20V20H-34Z', CRIMSON, 3),
  ];
}

export default function drawCircularReference(): Drawing {
  return [
    drawAt(-6, 30, 0, 1, [
      fillPath(
        createEllipse(0, 0, 262),
        createRadialGradient([
          [0.5, '#FFF4C8'],
          [0.66, '#E8789C'],
          [0.82, '#38248C'],
        ]),
      ),
      drawSigil(214, '#FFFFFF'),
      drawAt(0, 14, -14, 0.86, drawShelvedGlobe()),
    ]),

    drawAt(0, -2, 0, 0.98, addContour([drawCoil(), drawAt(0, -208, -4, 1.16, drawHead())])),
    [45, 135, 225, 315].map((angle) =>
      drawAt(...getPolarPoint([0, 0], 440, angle), angle - 90, 1.3, drawManicule()),
    ),
    drawFlare(-120, 0, 40, '#FFF4C8'),
  ];
}
