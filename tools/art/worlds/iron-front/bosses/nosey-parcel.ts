import {
  applyTransform,
  createEllipse,
  createRadialGradient,
  createRectangle,
  drawGlow,
  drawStrokes,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawLensFlare } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawPlume } from '../parts/effects';
import { drawLens } from '../parts/features';
import { createFrame, getAnchor, nestFrame, projectPolygon, type Anchor } from '../parts/frames';
import {
  BRASS,
  createMatteMaterial,
  ENAMEL,
  IRON,
  SIGNAL_RED,
  SNOW,
  STEEL,
} from '../parts/materials';
import { drawBall, drawHand, drawHose, drawPiston } from '../parts/mechanisms';
import { createBoxOutline } from '../parts/outlines';
import { drawSnowbank, drawSoldiers } from '../parts/scenery';
import { assembleMachine, drawColumn, drawLathe, drawLimb, drawPlate } from '../parts/solids';

const PAPER = createMatteMaterial('#DDA764');
const BRICK = createMatteMaterial('#C0604A');
const BOX = createFrame([-14, -96, 90], [-32, 26, -11], 1.04);

function drawRotor(root: Anchor, hub: Anchor, roll: number): Drawing {
  const frame = createFrame(hub, [0, 24, roll]);
  const [x, y] = getAnchor(frame, [0, -44, 0]);
  return [
    drawPiston(root, hub, 16, IRON),
    drawColumn(
      frame,
      [0, 0, 0],
      '-40 6, -22 26, 0 30, 0 33, 10 33, 10 30, 26 28, 34 10, 56 6',
      SIGNAL_RED,
    ),
    applyTransform(`translate(${x} ${y}) rotate(${roll})`, [
      fillPath(createEllipse(0, 0, 116, 28), '#BFE6FF', 0.25),
      drawStrokes(
        [
          [-116, 0, 70, 22, 7, 16],
          [116, 0, -70, -22, 7, 16],
          [-70, 0, 50, 10, 4, 10],
        ],
        '#FFFFFF',
        0.9,
      ),
      shadePath('M0 0Q-70 -26 -108 -6Q-70 10 0 0Q70 26 108 6Q70 -10 0 0Z', STEEL.tones, {
        depth: 5,
      }),
    ]),
    drawBall([x, y, hub[2]], 11, BRASS),
  ];
}

function drawWrapping(): Drawing {
  const stamp = applyTransform('translate(104 -76) rotate(8)', [
    outlinePath(createRectangle(-24, -28, 48, 56), '#FFF8EA', INK, 2),
    fillPath(createRectangle(-18, -22, 36, 44), '#D6403C'),
    fillPath('M-12 10L-14 -10L-5 0L0 -14L5 0L14 -10L12 10Z', '#FFF8EA'),
    strokePath('M-56 10q10 -8 20 0t20 0t20 0M-56 20q10 -8 20 0t20 0t20 0', INK, 2),
  ]);
  const twine = 'M-160 76H160M58 -130V130';
  return [
    drawStrokes(
      [
        [-146, -110, -90, -70, 5],
        [146, 112, 96, 50, 5],
        [-146, 112, -100, 56, 5],
        [-30, 116, 0, 84, 4],
      ],
      PAPER.tones.shadow,
    ),
    strokePath(twine, INK, 10),
    strokePath(twine, '#FFF1D0', 6),
    stamp,
    outlinePath(
      'M-134 -52L-112 -62L-108 -92L-72 -84L-40 -98L-22 -64L4 -44L40 -40L70 -50L92 -36L132 -40L120 -8L134 22L98 30L82 52L44 40L10 58L-30 42L-66 58L-90 36L-128 32L-120 0Z',
      '#211A38',
      '#FFEAC0',
      5,
    ),
    drawGlow(70, -2, 60, 44, '#8CFF7A'),
    drawLens(70, -2, 29, '#8CF25A'),
    outlinePath('M38 -2Q40 -38 74 -36Q98 -34 104 -14Z', IRON.tones.base, INK, 3),
  ];
}

function drawParcel(): Drawing {
  const twine = [
    [58, -120, 0],
    [58, -120, -190],
    [58, -120, -95],
    [-150, -120, -95],
    [150, -120, -95],
    [150, 120, -95],
    [150, 76, -95],
    [150, 76, 0],
    [150, 76, -190],
  ] as const;
  const twinePath = projectPolygon(twine.map(BOX)).slice(0, -1);
  const [bowX, bowY] = getAnchor(BOX, [58, -120, -95]);
  const bow = `M${bowX} ${bowY}c-100 -10 -70 -100 0 0c20 -110 100 -60 0 0q-40 10 -70 -4`;
  return [
    drawPlate(BOX, createBoxOutline(300, 240, 4), 190, { ...PAPER, decal: drawWrapping() }),
    strokePath(twinePath + bow, INK, 10),
    strokePath(twinePath + bow, '#FFF1D0', 6),
    drawLathe(nestFrame(BOX, [-62, -24, 0], [12, -10]), '0 54, 20 54, 24 48', {
      ...STEEL,
      decal: drawLens(0, 0, 44, '#8CF25A'),
    }),
    drawPlate(
      nestFrame(BOX, [-62, -36, 34]),
      'M-66 -30Q-10 -86 62 -30L54 -16Q-6 -56 -58 -14Z',
      20,
      IRON,
    ),
    drawLimb(getAnchor(BOX, [12, 26, 0]), [-150, 96, 290], 25, {
      ...BRASS,
      profile:
        '0 0.9, 0.28 0.9, 0.28 1.15, 0.33 1.15, 0.33 1.05, 0.6 1.05, 0.6 1.35, 0.65 1.35, 0.65 1.25, 0.9 1.25, 0.9 1.55, 1 1.55',
      decal: outlinePath(
        createEllipse(0, 0, 31),
        createRadialGradient([
          [0.2, '#FFFFFF'],
          [1, '#6FE0C8'],
        ]),
        INK,
        3,
      ),
    }),
  ];
}

function drawTallyArms(): Drawing {
  const tally = strokePath(
    'M-26 -30v26M-15 -30v26M-4 -30v26M7 -30v26M-32 -8L14 -26M-26 10v26M-15 10v26M-4 10v26',
    '#C22E36',
    4,
  );
  return [
    drawHose('110 -20 20, 170 70 18, 200 130 16', STEEL),
    drawHose('170 -60 20, 290 -40 18, 326 30 16', STEEL),
    drawPlate(
      createFrame([232, 140, 60], [-16, 0, 12]),
      'M-24 -62L24 -62 44 -42 44 58 -44 58 -44 -42Z',
      5,
      { ...createMatteMaterial('#FFF3D6'), decal: tally },
    ),
    drawLimb([352, 10, 60], [256, 150, 80], 9, {
      ...BRASS,
      sideCount: 6,
      profile: '0 1, 0.82 1, 1 0.1',
    }),
    drawHand(
      createFrame([326, 44, 80], [40, 0, 200], 0.36),
      { curls: [30, 50, 50, 50], thumbSide: 1 },
      STEEL,
    ),
    drawHand(
      createFrame([178, 120, 90], [0, 0, 100], 0.3),
      { curls: [10, 30, 30, 30], thumbSide: 1 },
      STEEL,
    ),
  ];
}

function drawChimneys(): Drawing {
  const courses = strokePath(
    range(-40, 50, 14)
      .map((y, row) => `M-34 ${y}H34M${row % 2 ? -10 : 10} ${y}v14`)
      .join(''),
    BRICK.tones.deep,
    1.8,
  );
  return parseSpine('-290 300 80, -190 284 100, -70 312 70').map(([x, y, size]) => {
    const frame = createFrame([x, y, 0], [-14, 0, 0], size / 100);
    return [
      drawPlate(frame, createBoxOutline(62, 90, 1), 50, { ...BRICK, decal: courses }),
      drawPlate(nestFrame(frame, [0, -48, 6]), createBoxOutline(76, 14, 3), 62, ENAMEL),
      drawColumn(frame, [0, -54, -25], '0 16, 28 12, 28 16, 36 16', PAPER),
    ];
  });
}

export default function drawNoseyParcel(): Drawing {
  return [
    drawPlume('-294 222 14, -326 170 40, -330 90 66', SNOW, 6),
    drawSnowbank(-130, 342, 480, 64),
    assembleMachine([
      drawChimneys(),
      drawRotor([-110, -150, -40], [-256, -196, -30], -20),
      drawRotor([130, -170, -20], [256, -268, -10], 4),
      drawTallyArms(),
      drawParcel(),
    ]),
    drawSoldiers('24 346 74'),
    fillPath('M-176 84L-350 330Q-230 372 -110 340L-126 112Z', '#D8FFC0', 0.22),
    drawLensFlare(-160, 92, 70, '#B8FFD8'),
  ];
}
