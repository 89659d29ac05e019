import {
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  createRectangle,
  createTones,
  drawStrokes,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawLensFlare } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { drawSparkStreaks } from '../../../parts/sparks';
import { drawPlume } from '../parts/effects';
import { drawLens } from '../parts/features';
import { createFrame, getAnchor, nestFrame, type Frame } from '../parts/frames';
import {
  BRASS,
  createMaterial,
  createMatteMaterial,
  ENAMEL,
  IRON,
  SIGNAL_RED,
  STEEL,
  type Material,
} from '../parts/materials';
import {
  drawArmoredLimb,
  drawBadge,
  drawBall,
  drawHand,
  drawHose,
  drawJoint,
  drawPiston,
  drawWheel,
} from '../parts/mechanisms';
import { createBoxOutline } from '../parts/outlines';
import { assembleMachine, drawColumn, drawLathe, drawLimb, drawPlate } from '../parts/solids';

const LIVERY = createMaterial('#D9413F');
const LEATHER = createMatteMaterial('#C98545');
const TEAL = createMatteMaterial('#35A3A0');
const BODY = createFrame([-30, 10, 0], [-24, 10, -20]);

function drawCase(frame: Frame, width: number, height: number, material: Material): Drawing {
  const straps = addMirror([
    outlinePath(createRectangle(width * 0.24, -height, 13, height * 2), '#5B3324', INK, 2),
    strokePath(createRectangle(width * 0.24 - 2, -8, 17, 15), BRASS.tones.light, 3),
  ]);
  const handle = strokePath('M-18 -4Q0 22 18 -4', INK, 6);
  const decal = [strokePath(`M${-width} -12H${width}`, material.tones.line, 2.5), straps, handle];
  return drawPlate(frame, createBoxOutline(width, height, 7), 76, { ...material, decal });
}

function drawSheep(): Drawing {
  const eye = [
    outlinePath(createEllipse(9, -6, 8), '#FFFFFF', INK, 2),
    fillPath(createEllipse(8, -5, 2.4), INK),
  ];
  return [
    strokePath('M222 -290L200 -346M244 -296L238 -358M284 -290L304 -348M298 -276L336 -318', INK, 13),
    strokePath(
      'M222 -290L200 -346M244 -296L238 -358M284 -290L304 -348M298 -276L336 -318',
      '#77708C',
      7,
    ),
    drawPlume('222 -276 66, 256 -274 84, 294 -260 68', createTones('#FFF6E2'), 5),
    strokePath('M264 -314Q272 -270 250 -232', '#5B3324', 10),
    applyTransform('translate(184 -276) rotate(24)', [
      addMirror(outlinePath('M14 -16Q44 -28 46 -6Q28 0 14 -6Z', '#77708C', INK)),
      shadePath('M-20 -18Q0 -34 20 -18Q22 28 0 32Q-22 28 -20 -18Z', createTones('#77708C'), {
        depth: 5,
        detail: [addMirror(eye), fillPath(createEllipse(0, 20, 6, 7), INK)],
      }),
    ]),
  ];
}

function drawLuggage(): Drawing {
  const pillarBox = createFrame([128, -196, 0], [0, 0, 98]);
  return [
    drawArmoredLimb([40, -50, 0], [150, 70, 0], 27, LIVERY),
    drawPiston([150, 70, 0], [216, -10, 0], 17),
    drawJoint([150, 70, 10], 23),
    drawCase(createFrame([232, -54, 0], [-28, -6, -5]), 210, 76, LEATHER),
    drawCase(createFrame([212, -124, 0], [-8, -6, 5]), 170, 58, TEAL),
    drawColumn(pillarBox, [0, 0, 0], '0 38, 36 38, 40 33', IRON),
    drawColumn(pillarBox, [0, 0, 0], '40 33, 176 33, 176 42, 188 42, 204 26, 210 1', SIGNAL_RED),
    strokePath('M292 -186L288 -154', INK, 9),
    outlinePath('M240 -186L270 -183L267 -160L237 -163Z', '#FFF6E2', INK),
    drawCase(createFrame([246, -230, 0], [-24, 12, 10]), 130, 34, createMatteMaterial('#EBC04E')),
    drawSheep(),
    drawHand(
      createFrame([216, 0, 40], [0, -40, 6], 0.52),
      { curls: [8, -8, -8, -8, -8], thumbSide: -1 },
      ENAMEL,
    ),
  ];
}

function drawBody(): Drawing {
  const waistcoat = [
    outlinePath('M-40 -84L0 -14L40 -84Z', '#FFF6E2', INK, 3),
    outlinePath('M-26 -68L26 -46V-68L-26 -46Z', INK, INK),
    addMirror(
      [0, 28, 56].map((y) => [
        strokePath(`M0 ${y}H${40 - y * 0.3}`, BRASS.tones.base, 5),
        outlinePath(createEllipse(40 - y * 0.3, y, 7.5), BRASS.tones.light, INK, 2),
      ]),
    ),
  ];
  return [
    drawWheel(createFrame([84, 250, 0], [28, 0, -14]), 104, createMaterial('#E8B043')),
    drawHose('0 80 60, 22 124 50, 40 156 46', IRON, 7),
    drawPlate(
      createFrame([84, 250, 10], [28, 0, -20]),
      'M-128 -20Q-112 -128 0 -130Q84 -128 134 -74L96 -66Q56 -104 0 -102Q-84 -98 -102 -20Z',
      50,
      LIVERY,
    ),
    drawPiston([38, 120, 50], [90, 250, 30], 19, IRON),
    drawJoint([90, 250, 40], 22, [20]),
    drawPlate(BODY, 'M-62 -80L62 -80 96 -46 56 62 50 106 0 84 -50 106 -56 62 -96 -46Z', 84, {
      ...LIVERY,
      bevel: 14,
      decal: waistcoat,
    }),
    drawBall([50, -62, 30], 33, BRASS),
    drawBall([-116, -10, 0], 33, BRASS),
  ];
}

function drawHead(): Drawing {
  const head = createFrame([-86, -160, 80], [-14, 2, -14], 1.06);
  const grinOutline = 'M-58 16Q0 36 58 12Q46 66 0 68Q-44 66 -58 16Z';
  const grin = [
    outlinePath(grinOutline, createEvenGradient(['#FFFFFF', '#FFE08A']), INK, 5),
    clipToPath(
      grinOutline,
      strokePath('M-38 0V70M-19 0V70M0 0V70M19 0V70M38 0V70M-56 34Q0 58 56 30', INK, 2.6),
    ),
  ];
  const cap = nestFrame(head, [0, -62, -46], [0, 6, -5]);
  return [
    drawPlate(head, 'M-66 -70L66 -70 78 0 66 54 26 88 -26 88 -66 54 -78 0Z', 92, {
      ...STEEL,
      bevel: 10,
      decal: [fillPath('M-70 -70H70V-6Q40 16 0 4Q-40 16 -70 -6Z', IRON.tones.deep), grin],
    }),
    drawJoint(getAnchor(head, [80, 0, -46]), 24, [60]),
    [-33, 33].map((x) =>
      drawLathe(nestFrame(head, [x, -20, 0], [], x < 0 ? 1.1 : 0.92), '0 29, 10 29, 13 25', {
        ...BRASS,
        decal: drawLens(0, 0, 23, '#4DE8FF'),
      }),
    ),
    drawColumn(cap, [0, 0, 0], '0 78, 18 78', BRASS),
    drawColumn(cap, [0, 0, 0], '18 78, 66 78, 74 70, 78 40', LIVERY),
    drawPlate(
      nestFrame(cap, [0, -2, 78], [0, -40]),
      'M-76 -6L76 -6Q66 26 0 28Q-66 26 -76 -6Z',
      7,
      IRON,
    ),
    drawBadge(nestFrame(cap, [0, -40, 86])),
  ];
}

export default function drawKeenPorter(): Drawing {
  return [
    drawPlume('130 340 30, 230 316 80, 310 250 116', createTones('#EADCC4'), 7),
    drawStrokes(
      [
        [190, 170, 370, 96, 9],
        [-130, 372, 150, 356, 10],
      ],
      '#DDF2FF',
    ),
    assembleMachine([
      drawLuggage(),
      drawBody(),
      drawHead(),
      drawArmoredLimb([-120, -6, 20], [-150, 96, 110], 28, LIVERY),
      drawLimb([-146, 96, 110], [-196, 124, 210], 26, {
        ...BRASS,
        profile: '0 0.7, 0.6 0.9, 0.6 1.4, 1 1.5',
      }),
      drawHand(
        createFrame([-186, 140, 250], [6, 14, -134], 0.9),
        { curls: [14, 10, 14, 18, 22], thumbSide: 1 },
        ENAMEL,
      ),
    ]),
    drawSparkStreaks([110, 350], 130, [290, 358]),
    drawLensFlare(-150, -186, 56, '#4DE8FF'),
  ];
}
