import {
  applyTransform,
  createEllipse,
  createTones,
  drawStrokes,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawElectricArc } from '../../../parts/lightning';
import { drawImpact } from '../../../parts/sparks';
import { drawSpineSegments } from '../../../parts/spines';
import { drawDebris, drawPlume } from '../parts/effects';
import { drawLens, drawStripes } from '../parts/features';
import { createFrame, nestFrame, type Anchor } from '../parts/frames';
import {
  BRASS,
  createMaterial,
  FROST_LIGHT,
  IRON,
  SIGNAL_RED,
  STEEL,
  WOOD,
} from '../parts/materials';
import { drawHose, drawJoint, drawPiston } from '../parts/mechanisms';
import { createBoxOutline, createGearOutline } from '../parts/outlines';
import { assembleMachine, drawLathe, drawLimb, drawPlate } from '../parts/solids';

const OLIVE = createMaterial('#9CB854');
const WOOL = createTones('#F6EBD3');
const RED_WOOL = createTones('#E0453C');
const HIP: Anchor = [-262, -196, -40];
const KNEE: Anchor = [-50, -150, 0];

function drawGate(): Drawing {
  const gate = createFrame([288, 56, -120], [-66, 0, 6]);
  const grain = strokePath(
    'M-14 -250Q-4 -120 -14 0T-10 280M12 -220Q4 -60 14 60T10 260',
    WOOD.tones.shadow,
    2.5,
  );
  return [
    [-62, 0, 62].map((x) =>
      drawPlate(
        nestFrame(gate, [x, 0, 0], [0, 0, x / 50]),
        'M-30 -250L0 -292 30 -250 30 290 -30 290Z',
        22,
        { ...WOOD, decal: grain },
      ),
    ),
    [-185, 205].map((y) =>
      drawPlate(nestFrame(gate, [0, y, 10], [0, 0, y / 40]), createBoxOutline(196, 40), 10, {
        ...IRON,
        hasRivets: true,
      }),
    ),
  ];
}

function drawTornHip(): Drawing {
  return [
    drawHose('-250 -210 14, -300 -262 13, -282 -312 11, -316 -338 9', SIGNAL_RED, 0),
    drawHose('-260 -180 18, -330 -160 18, -346 -96 16, -322 -48 14', IRON),
    drawHose('-260 -200 11, -320 -216 11, -356 -250 9', BRASS, 0),
    drawPlate(createFrame([-272, -196, -40], [-30, 0, 10]), createGearOutline(62, 10, 14), 18, {
      ...BRASS,
      bevel: 2,
    }),
    drawPiston([-230, -130, -20], [-20, 20, 0], 19),
    drawLimb(HIP, KNEE, 78, {
      ...OLIVE,
      sideCount: 8,
      hasRivets: true,
      profile: '0.05 1.05, 0.5 1, 0.5 0.85, 1 0.7',
    }),
    drawPlate(
      createFrame([-226, -206, 40], [-12, -18, 12], 1.1),
      'M-44 -74L-20 -46 -76 -40 -38 -16 -72 6 -30 14 -48 54 50 40 62 -44Z',
      12,
      {
        ...createMaterial('#B4C86A'),
        bevel: 2,
        decal: [fillPath('M4 -70H40V60H4Z', '#F4C542'), drawStripes('M4 -70H40V60H4Z', INK, 11)],
      },
    ),
  ];
}

function drawKneeFace(): Drawing {
  const head = createFrame([-42, -168, 90], [14, -8, -12], 1.08);
  const teeth = [
    outlinePath('M-50 46L-36 26H40L54 52L36 66L0 60L-38 68Z', '#F4F1E4', INK, 5),
    strokePath('M-48 47L0 43L52 49M-28 28V64M-9 28V60M10 28V60M29 28V63', INK, 2.6),
  ];
  return [
    drawPlate(head, 'M-62 -84L0 -108 62 -84 92 -26 76 62 0 112 -76 62 -92 -26Z', 90, {
      ...OLIVE,
      bevel: 16,
      hasRivets: true,
      decal: teeth,
    }),
    drawLathe(nestFrame(head, [40, -18, 0]), '0 28, 12 28, 15 24', {
      ...BRASS,
      decal: drawLens(0, 0, 21, '#FFB627'),
    }),
    drawLathe(nestFrame(head, [-34, -22, 0]), '0 40, 14 40, 18 35', {
      ...BRASS,
      decal: drawLens(0, 0, 32, '#FFB627'),
    }),
    drawPlate(nestFrame(head, [0, 0, 30]), 'M-96 -84L0 -46 86 -72 80 -46 2 -18 -88 -56Z', 26, IRON),
  ];
}

function drawSock(): Drawing {
  const spine = '0 20 0, 44 130 0, 92 196 0, 176 166 0, 262 84 0';
  const stripes = fillPath(
    'M-40 108Q50 112 106 46L116 70Q56 138 -30 138ZM-14 168Q66 164 120 92L126 110Q76 190 0 198ZM130 108Q126 200 150 270L184 246Q150 190 146 100ZM166 88Q180 170 220 224L246 200Q200 150 186 66ZM204 50Q220 120 272 176L292 146Q240 110 224 38Z',
    RED_WOOL.base,
  );
  const stitches = drawSpineSegments(spine, 14, () =>
    strokePath(
      range(-66, 100, 19)
        .map((y) => `M-3 ${y}l7 4l-7 4`)
        .join(''),
      '#5A1E3A',
      1.4,
      0.35,
    ),
  );
  const darn = applyTransform('translate(48 250) rotate(28)', [
    shadePath(createEllipse(0, 0, 62, 46), createTones('#4E8FD0'), {
      detail: strokePath(
        range(-60, 61, 11)
          .map((offset) => `M${offset} -50V50M-64 ${offset}H64`)
          .join(''),
        '#C8E6FF',
        2,
      ),
    }),
  ]);
  const shadow = fillPath(
    'M-50 60Q20 80 90 10L100 46Q30 110 -34 100ZM10 250Q100 270 170 214Q250 160 290 90L330 130L120 320L10 300Z',
    '#2B1B5E',
    0.36,
  );
  const folds = drawStrokes(
    [
      [122, 116, 62, 170, 7, -8],
      [126, 118, 116, 186, 6, -6],
      [112, 92, 40, 122, 6, -8],
      [-24, 140, 30, 146, 5, 6],
    ],
    RED_WOOL.line,
  );
  const ribs = strokePath(
    range(-70, 80, 13)
      .map((x) => `M${x} ${-14 - x * 0.42}l30 84`)
      .join(''),
    RED_WOOL.deep,
    2.4,
  );
  return [
    shadePath(
      'M-48 56Q-34 100 -26 122Q-32 140 -14 160Q6 200 4 236Q14 296 84 290Q130 282 166 246Q230 222 280 160Q316 110 284 66Q240 26 200 58Q160 100 126 116Q112 96 110 76Q96 60 84 6Z',
      WOOL,
      { depth: 20, rim: FROST_LIGHT, detail: [stripes, stitches, darn, shadow, folds] },
    ),
    shadePath('M-68 22Q10 20 76 -38Q98 -10 100 22Q40 82 -44 82Q-64 56 -68 22Z', RED_WOOL, {
      depth: 12,
      detail: ribs,
    }),
    outlinePath(
      'M216 62L232 46L256 44L276 54L292 78L296 104L276 112L262 100L240 100L234 82Z',
      INK,
      RED_WOOL.base,
      5,
    ),
    drawLimb([268, 98, 80], [322, 58, 90], 17, {
      ...STEEL,
      sideCount: 6,
      profile: '0 1, 0.6 1.1, 1 0.3',
    }),
    drawLimb([244, 80, 80], [288, -2, 90], 26, {
      ...STEEL,
      sideCount: 6,
      profile: '0 0.9, 0.3 0.9, 0.32 1.1, 0.7 1.1, 1 0.3',
    }),
  ];
}

export default function drawOddSock(): Drawing {
  return [
    drawStrokes(
      [
        [-330, 40, 30, 330, 30, 74],
        [-270, 40, -20, 250, 14, 44],
      ],
      '#DDF2FF',
    ),
    drawPlume('-270 -230 30, -226 -296 56, -150 -326 76', createTones('#8C88A6'), 6),
    assembleMachine(drawGate()),
    drawImpact([268, 40], 122),
    assembleMachine([
      drawTornHip(),
      drawLimb(KNEE, [30, 90, 40], 70, {
        ...OLIVE,
        sideCount: 8,
        hasRivets: true,
        profile: '0.1 0.8, 0.4 1.1, 0.56 1.05, 0.56 0.9, 0.9 0.8',
      }),
      drawJoint([-128, -112, 40], 44, [-35, 0]),
      drawSock(),
      drawKneeFace(),
    ]),
    drawDebris('190 -70 26, 150 -130 16, 350 -40 20, 346 190 24, 206 300 16', WOOD),
    drawElectricArc([-318, -340], [-250, -372], FROST_LIGHT),
    drawElectricArc([-322, -44], [-270, 20], FROST_LIGHT),
    drawImpact([-354, -252], 26, FROST_LIGHT),
  ];
}
