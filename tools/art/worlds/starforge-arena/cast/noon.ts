import {
  addContour,
  addMirror,
  applyTransform,
  createCelTones,
  createEllipse,
  createRectangle,
  createStar,
  createSymmetricPath,
  drawGlow,
  drawParts,
  drawPiece,
  fillPath,
  FIST,
  mixColors,
  OPEN_HAND,
  outlinePath,
  placePath,
  shadePath,
  strokePath,
  taperLines,
  type Drawing,
  type Piece,
  type RaisedArm,
  type SpinePoint,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';
import range from 'lodash/range';

import { createArm } from '../../../parts/acting';
import { RESTING_HAND } from '../../../parts/castHands';
import { drawAt } from '../../../parts/placement';
import { getSunColor } from '../parts/props';

const PLATE = '#F4BC3C';
const BRONZE = '#B8782C';
const JOINT = '#3E2A3C';

interface HelmetPose {
  /** The right half of the slot, which is his only feature. */
  slot: string;
  lightColor: string;
  rayLength: number;
  tilt: number;
}

const HELMET_POSES: Record<Expression, HelmetPose> = {
  calm: { slot: 'M0 4L64 2L62 18L0 20', lightColor: '#FFE9A0', rayLength: 196, tilt: 0 },
  happy: {
    slot: 'M0 18Q34 -34 66 18L56 26Q34 -6 0 30',
    lightColor: '#7CF4A4',
    rayLength: 210,
    tilt: 8,
  },
  fierce: { slot: 'M0 20L70 -16L62 12L0 44', lightColor: '#FF5A3C', rayLength: 232, tilt: -2 },
  sad: {
    slot: 'M0 -4Q22 18 64 26L60 36Q22 30 0 10',
    lightColor: '#5AA8FF',
    rayLength: 160,
    tilt: -10,
  },
  surprised: {
    slot: 'M0 -16Q46 -16 48 12Q46 40 0 40',
    lightColor: '#C8F8FF',
    rayLength: 224,
    tilt: 4,
  },
};

const GAUNTLETS: Partial<Record<Expression, RaisedArm>> = {
  happy: createArm(RESTING_HAND, [-110, 340], 26),
  surprised: createArm(OPEN_HAND, [-160, 290], -6),
  fierce: createArm(FIST, [-160, 270], 8),
  sad: createArm(RESTING_HAND, [-90, 390], 36),
};

const HAND_PLATE: Piece = {
  shape: 'M-34 -8L2 -26L37 -8L30 44Q0 54 -30 44Z',
  lines: 'M-32 16L2 2L34 16',
  finish: 'metal',
};

const SUNS: SpinePoint[] = [
  [-196, 150, 21],
  [196, 150, 21],
  [-140, 122, 12],
  [140, 122, 12],
  [-228, 204, 11],
  [228, 204, 11],
  [-160, 192, 12],
  [160, 192, 12],
  [-84, 236, 16],
  [84, 236, 16],
  [-104, 300, 12],
  [104, 300, 12],
  [-56, 338, 11],
  [56, 338, 11],
  [0, 420, 13],
];

function drawPlate(path: string, color = PLATE, highlights?: string): Drawing {
  const detail = highlights !== undefined && fillPath(taperLines(highlights, 8), '#FFFBE0', 0.9);
  return shadePath(path, createCelTones(color), { depth: 18, detail });
}

function drawSun([x, y, radius]: SpinePoint, color: string): Drawing {
  return drawParts(
    [
      { shape: createEllipse(x, y, radius * 1.5), color: JOINT },
      { patch: createStar(x, y, radius * 1.35, radius * 0.9, 8) },
      { patch: createEllipse(x, y, radius * 0.55), color: '#FFFFFF', opacity: 0.8 },
    ],
    color,
  );
}

function drawHelmet({ slot, lightColor, rayLength }: HelmetPose): Drawing {
  const opening = createSymmetricPath(slot);
  const rays = range(-6, 7).map((index) => {
    const length = rayLength * (index % 2 ? 0.76 : 1) * (1 - Math.abs(index) * 0.025);
    const placeRay = (path: string): string => placePath(path, [0, -12], index * 16 - 90);
    return {
      shape: placeRay(`M60 -12L104 -17L${length} 0L104 17L60 12Z`),
      shadow: placeRay(`M60 0L${length} 0L104 17L60 12Z`),
      color: index % 2 ? '#F08A2C' : '#FFDA68',
    };
  });
  return [
    drawParts(rays, PLATE),
    addMirror(drawPlate(createRectangle(76, -14, 30, 70, 12), BRONZE)),
    drawPlate(
      createSymmetricPath('M0 -112C54 -112 88 -76 88 -20L86 70L44 122L0 136'),
      PLATE,
      'M-70 -36Q-66 -82 -28 -96',
    ),
    drawAt(-7, 0, 0, 1, [
      drawPlate(createSymmetricPath('M0 -26L80 -42L78 48L38 114L0 138'), '#FFD460'),
      drawPiece(
        { shape: createSymmetricPath('M0 -18L72 -32L71 42L0 66'), finish: 'graded' },
        JOINT,
      ),
      drawPlate(createSymmetricPath('M0 -124L14 -100L10 -44L0 -28'), BRONZE),
      addMirror(strokePath('M12 82L10 112M32 76L28 100', BRONZE, 4)),
      drawGlow(0, 14, 104, 50, lightColor, 0.55),
      outlinePath(opening, mixColors(lightColor, '#FFFFFF', 0.6), lightColor, 4),
    ]),
  ];
}

function drawGauntlet({ hand, position, angle }: RaisedArm): Drawing {
  const vambrace: Piece = {
    shape: 'M-34 46Q0 60 34 46L30 70L48 210L-48 210L-30 70Z',
    lines: 'M-30 70Q0 82 30 70M-35 106Q0 120 35 106',
    finish: 'metal',
  };
  return drawAt(
    ...position,
    angle,
    1.5,
    addContour(
      [
        drawParts([hand.palm, ...hand.fingers], '#7A5866'),
        drawParts([vambrace, ...(hand === RESTING_HAND ? [HAND_PLATE] : [])], PLATE),
      ],
      1,
      JOINT,
    ),
  );
}

export default function drawNoon(expression: Expression): Drawing {
  const pose = HELMET_POSES[expression];
  const gauntlet = GAUNTLETS[expression];
  return drawAt(8, 0, 0, 1, [
    drawPiece(
      { shape: createSymmetricPath('M0 120L230 180L272 500L0 500'), finish: 'graded' },
      '#8E2C54',
    ),
    addMirror([
      drawPlate('M150 240L246 240L258 500L160 500Z', JOINT),
      drawPlate('M156 280L252 270L260 380Q210 404 160 384Z'),
      drawPlate('M156 416Q210 392 266 410L262 500L158 500Z'),
    ]),
    drawPlate(createSymmetricPath('M0 400L122 400L128 500L0 500'), BRONZE),
    drawPlate(createSymmetricPath('M0 340L142 330L130 424L0 462')),
    drawPlate(
      createSymmetricPath('M0 110L120 110L172 230Q174 320 130 356Q60 364 0 396'),
      PLATE,
      'M-146 260Q-146 310 -120 336',
    ),
    addMirror([
      fillPath(
        'M124 200L172 244Q174 320 130 356Q60 364 0 396L0 376Q60 352 116 342Q150 290 124 200Z',
        '#8A4A1C',
        0.45,
      ),
      strokePath('M0 280L84 236M0 280L104 300M0 280L56 338M0 214V394', BRONZE, 4),
    ]),
    drawPlate(createSymmetricPath('M0 70L100 60L116 140Q70 196 0 214'), BRONZE),
    drawPlate(createSymmetricPath('M0 70L76 70L80 130Q50 166 0 176'), JOINT),
    addMirror([
      drawPlate('M140 220L262 220L268 284Q210 304 154 280Z', BRONZE),
      drawPlate(
        'M102 100C150 60 232 86 252 150Q260 196 274 226C230 256 164 250 128 220Q126 150 102 100Z',
        PLATE,
        'M160 96Q214 98 236 146',
      ),
    ]),
    SUNS.map((sun, index) => drawSun(sun, getSunColor(2 + (index % 6)))),
    drawSun([0, 280, 29], '#5CE88C'),
    applyTransform(`rotate(${pose.tilt} 0 90)`, drawHelmet(pose)),
    gauntlet && drawGauntlet(gauntlet),
  ]);
}
