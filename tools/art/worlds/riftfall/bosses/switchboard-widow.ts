import {
  addContour,
  applyTransform,
  createEllipse,
  createTube,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawEye, drawFist, drawOpenHand } from '../../../parts/anatomy';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { getDirection } from '../../../parts/geometry';
import { parsePoints, parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawWeb } from '../parts/mastWeb';

const RIM = '#6CF5E4';
const SHELL = createMaterial('#6A4AA8', RIM);
const DRESS = createMaterial('#C42A5E', '#FF9AC0');
const SKIN = createMaterial('#F0E0F2');
const HAIR = createMaterial('#3A2C6C', RIM);
const RECEIVER = 'M-56 20Q-62-16-34-22Q0-30 34-22Q62-16 56 20L24 20L26-2Q0-8-26-2L-24 20Z';

/** `joints` lists the hip, the knee and the ankle, which ends in a jack plug. */
function drawLeg(joints: string, width: number): Drawing {
  const [hip = [0, 0], knee = [0, 0], ankle = [0, 0]] = parsePoints(joints);
  const angle = getDirection(knee, ankle);
  const drawBone = (start: Point, end: Point): Drawing =>
    drawForm(
      createTube([
        [...start, width * 0.6],
        [start[0] * 0.65 + end[0] * 0.35, start[1] * 0.65 + end[1] * 0.35 - 10, width],
        [...end, width * 0.45],
      ]),
      SHELL,
      width / 3,
    );
  return [
    drawBone(hip, knee),
    drawBone(knee, ankle),
    drawAt(...knee, angle, width / 34, drawForm('M-44 0L-4-17L22-12L30 0L22 12L-4 17Z', DRESS, 6)),
    drawAt(
      ...ankle,
      angle,
      width / 34,
      drawForm('M-8-13H22V-7H52L56-4L62-8L80 0L62 8L56 4L52 7H22V13H-8Z', BRASS, 5, {
        lines: 'M34-9L34 9M44-9L44 9',
      }),
    ),
  ];
}

function drawAbdomen(): Drawing {
  const holes = range(60, 360, 33)
    .map((angle) => createEllipse(...getPolarPoint([0, 0], 62, angle), 13))
    .join('');
  return [
    drawForm('M10 90C20 0 110-40 190-10C270 24 290 130 250 226C160 250 30 210 10 90Z', SHELL, 36, {
      glints: 'M80 10Q130-22 186 2',
    }),
    applyTransform('translate(160 104) rotate(-18) scale(0.92 1.05)', [
      drawForm(createEllipse(0, 0, 86), BRASS, 10),
      outlinePath(holes, '#C8FFF6', INK, 4),
      outlinePath(createEllipse(0, 0, 38), '#241838', INK),
      fillPath('M-20-26H20L4 0L20 26H-20L-4 0Z', '#FF3A56'),
      drawGlow(0, 0, 50, 50, '#FF3A56', 0.5),
    ]),
  ];
}

function drawTorso(): Drawing {
  const sockets = parsePoints('-50 -40, -26 -44, -44 -14, -20 -18, -34 12, -12 8').map(
    ([x, y], index) => outlinePath(createEllipse(x, y, 6), index % 3 ? INK : RIM, BRASS.base, 3),
  );
  return [
    drawForm(
      'M-36 50L30 36Q96 100 100 250L66 216L52 310L16 256L-18 340L-44 250L-96 284Q-100 130-36 50Z',
      DRESS,
      24,
      {
        pattern: [
          fillPath('M-2 60L60 330H-70Z', HAIR.base),
          strokePath(
            'M-2 70L-16 330M-18 130Q-10 120-5 136Q4 120 14 130M-32 180Q-18 168-8 188Q8 168 26 180M-44 232Q-26 216-11 240Q12 216 38 232',
            RIM,
            2,
          ),
        ],
        lines: 'M-30 70Q-70 150-70 250M30 62Q66 130 66 216',
      },
    ),
    drawForm(
      'M-116-84L-66-108H-26L34-104Q40-50 20-10Q14 20 30 46L-2 76L-38 56Q-40 24-68-6Q-100-30-116-84Z',
      DRESS,
      20,
      { pattern: [fillPath('M-72-110H-18L4 0L-2 70L-46 10Z', HAIR.base), sockets] },
    ),
    drawForms(['M-104-148L-70-116L-50-76L-92-98Z', 'M-4-158L-8-104L-50-76L-38-120Z'], BONE, 6),
  ];
}

function drawArms(): Drawing {
  return [
    drawForm(
      'M24-96Q70-84 112-58L126-142L146-140Q150-80 134-30Q122-20 106-26Q60-40 20-60Z',
      HAIR,
      9,
    ),
    drawForm('M4-106Q40-136 66-110Q78-84 56-58Q20-60 4-106Z', DRESS, 12, {
      lines: 'M24-104Q46-96 54-66',
    }),
    drawAt(
      132,
      -176,
      -76,
      1.05,
      drawForm(RECEIVER, createMaterial('#FF4A56'), 8, { glints: 'M-36-15Q0-24 30-16' }),
    ),
    drawAt(124, -164, 200, 0.5, drawFist(SKIN)),
    drawForm('M-126-76L-96-50Q-120-10-150 14L-206 8L-204-18L-160-18Z', HAIR, 9),
    drawForm('M-88-100Q-122-122-144-92Q-152-64-126-44Q-92-52-88-100Z', DRESS, 12, {
      lines: 'M-106-96Q-126-80-126-52',
    }),
    drawAt(-198, -4, -92, 0.6, flipHorizontally(drawOpenHand(SKIN, DRESS))),
  ];
}

function drawHead(): Drawing {
  const smallEyes = parseSpine('-32 -34 5, -16 -42 6, 6 -44 7, 26 -38 6').map(([x, y, radius]) =>
    outlinePath(createEllipse(x, y, radius * 0.8, radius), '#FF3A56', INK, 2),
  );
  return [
    drawForm(
      'M-64-50Q-40-110 30-96Q96-80 90-10Q96 30 124 44Q104 74 70 62Q76 84 54 92L-50 70Q-96 70-100 36Q-70 30-64-50Z',
      HAIR,
      16,
      { lines: 'M70-10Q72 36 100 54' },
    ),
    drawForm('M-56-40Q-40-76 10-74Q60-66 60-10Q58 40-14 82Q-48 52-58 14Z', SKIN, 10, {
      shadows: 'M-60-26Q-20-70 30-52L60-10V-80H-60Z',
      lines: 'M-16 8Q-24 24-14 27',
    }),
    smallEyes,
    drawAt(22, -4, -4, 0.56, drawEye('#FF3A56')),
    drawAt(-38, -2, 4, 0.4, flipHorizontally(drawEye('#FF3A56'))),
    outlinePath('M-36 38Q-8 48 30 26Q12 56-12 58Q-28 54-36 38Z', '#3A0A24', '#C41E50', 4),
    fillPath('M-31 41Q-8 49 22 33L14 54L9 44Q-8 51-20 47L-24 58Z', '#FFFFFF'),
    drawForm('M-14-66Q-50-56-62-16Q-98-50-76-90Q-50-120-22-100Q-8-86-14-66Z', HAIR, 10, {
      lines: 'M-30-70C-70-50-70-110-36-88',
      glints: 'M-76-66Q-72-96-46-102',
    }),
    drawForm('M-16-68Q-20-122 34-126Q92-118 84-60Q78-30 60-10Q48-60-16-68Z', HAIR, 12, {
      lines: 'M10-74C0-124 84-110 52-62',
      glints: 'M-2-98Q20-122 56-110',
    }),
    strokePath('M70 10Q62 62 26 62', BRASS.base, 5),
    drawForm(createEllipse(28, 62, 8), BRASS, 3),
    drawForm(createEllipse(70, -2, 17, 25), BRASS, 6, {
      pattern: outlinePath(createEllipse(72, -2, 8, 13), RIM, INK),
    }),
  ];
}

function drawCocoon(): Drawing {
  return [
    strokePath('M0-56V-20', '#DFFFFA', 3),
    drawAt(0, 0, -24, 1, [
      drawForm(RECEIVER, createMaterial('#FF4A56'), 7),
      drawForm('M-16-30Q0-38 16-30L14 2Q0 8-14 2Z', BONE, 5, { lines: 'M-8-34L-2 6M8-34L2 6' }),
      drawLines('M-58 30Q-40 44-22 30M-66 40Q-40 62-14 40', 6, '#DFFFFA'),
    ]),
  ];
}

function drawVeil(): Drawing {
  return drawForm(
    'M-60-290Q30-320 90-270Q140-230 200-250Q180-206 130-204L160-170Q100-160 70-180L76-130Q10-130-40-170Z',
    createMaterial('#30245C', RIM),
    14,
    {
      lines: 'M10-270Q70-220 130-204M0-230Q30-196 70-180',
      lights: 'M20-294Q70-290 110-250Q70-270 20-294Z',
    },
  );
}

export default function drawSwitchboardWidow(): Drawing {
  return [
    drawWeb(),
    addContour([
      drawLeg('40 70, 246 -170, 306 -60', 26),
      drawLeg('-30 80, -236 -200, -310 -120', 26),
      drawLeg('60 110, 300 10, 344 190', 30),
      drawLeg('-30 130, -270 56, -342 190', 30),
      drawLeg('30 190, 272 196, 280 300', 32),
      drawAbdomen(),
      drawLeg('-30 170, -206 110, -264 270', 40),
      drawLeg('20 190, 130 226, 160 306', 32),
      drawVeil(),
      drawForm('M-78-170H-42L-36-116L-54-96L-74-116Z', SKIN, 16),
      drawLeg('-50 200, -132 150, -150 276', 42),
      drawTorso(),
      drawArms(),
      drawAt(-62, -220, -12, 0.98, drawHead()),
    ]),
    parseSpine('-202 -262 0.52, 206 -66 0.6, -250 -92 0.6').map(([x, y, scale]) =>
      drawAt(x, y, 0, scale, drawCocoon()),
    ),
  ];
}
