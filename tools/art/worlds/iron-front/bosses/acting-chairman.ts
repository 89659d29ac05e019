import {
  addMirror,
  applyTransform,
  createEllipse,
  createSymmetricPath,
  createTones,
  drawStrokes,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawLensFlare } from '../../../parts/glows';
import { drawSparkStreaks } from '../../../parts/sparks';
import { createLimb, drawSpineSegments } from '../../../parts/spines';
import { drawBoardroomWindow, drawDesk, drawOrders, RED_INK } from '../parts/boardroom';
import { drawChairmanPortrait } from '../parts/chairmanPortrait';
import { createLampGradient, drawClock } from '../parts/features';
import { createFrame, nestFrame, type Anchor } from '../parts/frames';
import { BRASS, createMatteMaterial, ENAMEL, SIGNAL_RED, STEEL } from '../parts/materials';
import { drawArmoredLimb, drawChain, drawHand, drawJoint, drawPiston } from '../parts/mechanisms';
import { createBoxOutline, createGearOutline } from '../parts/outlines';
import { assembleMachine, drawColumn, drawLimb, drawPlate } from '../parts/solids';

const GOLD_LIGHT = '#FFD98A';
const SUIT = createMatteMaterial('#56599A', GOLD_LIGHT);
const COLLAR = createTones('#F1EEF2');

function drawStampArm(shoulder: Anchor, elbow: Anchor, wrist: Anchor, roll: number): Drawing {
  const frame = createFrame(wrist, [0, -24, roll]);
  return [
    drawPiston(shoulder, elbow, 16),
    drawArmoredLimb(elbow, wrist, 19, STEEL),
    drawJoint(elbow, 19),
    drawColumn(frame, [0, 70, 0], '0 38, 10 38', SIGNAL_RED),
    drawColumn(frame, [0, 60, 0], '0 41, 14 41, 20 14, 56 10, 74 22, 90 18, 96 2', BRASS),
    drawHand(
      nestFrame(frame, [0, 0, 10], [0, 0, roll > 0 ? -90 : 90], 0.4),
      { curls: [30, 56, 56, 56, 56], thumbSide: roll > 0 ? 1 : -1 },
      ENAMEL,
    ),
  ];
}

function drawSuit(): Drawing {
  const pinstripes = strokePath(
    range(-260, 270, 20)
      .map((x) => `M${x} -130Q${x * 0.95} 60 ${x * 0.6} 290`)
      .join(''),
    SUIT.tones.light,
    1.3,
    0.4,
  );
  const gears = [
    [-16, 20, 34],
    [26, 62, 26],
    [-8, 100, 22],
  ].map(([x, y, radius = 0]) =>
    applyTransform(`translate(${x} ${y})`, [
      outlinePath(createGearOutline(radius, 9, 8), BRASS.tones.base, INK),
      fillPath(createEllipse(0, 0, 7), INK),
    ]),
  );
  const cloth = {
    depth: 30,
    rim: GOLD_LIGHT,
    detail: [
      pinstripes,
      drawStrokes(
        [
          [-150, 20, -70, 220, 14, 12],
          [150, 20, 80, 220, 14, -12],
        ],
        SUIT.tones.deep,
      ),
    ],
  };
  return applyTransform('rotate(-5)', [
    shadePath(
      createSymmetricPath('M0 -120L70 -116L196 -92L232 -108Q236 -30 180 30Q140 120 170 280L0 280'),
      SUIT.tones,
      cloth,
    ),
    outlinePath('M-70 -110H70L50 60L0 170L-50 60Z', createLampGradient('#FF3A3A'), INK),
    gears,
    addMirror([
      shadePath(
        'M64 -122L130 -84L112 -46L146 -44Q90 90 0 176Q56 40 64 -122Z',
        createTones('#8A2C50'),
        { depth: 12, rim: GOLD_LIGHT },
      ),
      shadePath('M0 -66L66 -130L76 -70L40 -36Z', COLLAR, { depth: 6 }),
    ]),
    shadePath('M-18 -72H18L12 -46L30 -6L0 22L-30 -6L-12 -46Z', SIGNAL_RED.tones),
    drawSpineSegments('-176 -94 0, -130 20 0, 0 96 0, 130 20 0, 176 -94 0', 14, () =>
      shadePath(createBoxOutline(34, 28, 8), BRASS.tones, {
        depth: 6,
        detail: outlinePath(createEllipse(0, 0, 6), RED_INK, INK, 1.6),
      }),
    ),
    drawChain('10 176 9, 60 196 9, 112 150 9', 11),
    drawClock(116, 130, 22),
  ]);
}

function drawSleeve(path: string, folds: Segment[]): Drawing {
  return shadePath(path, SUIT.tones, {
    depth: 26,
    rim: GOLD_LIGHT,
    detail: [
      addMirror(
        strokePath(
          range(0, 110, 18)
            .map((x) => `M${150 + x} -130Q${280 + x} 30 ${190 + x} 130`)
            .join(''),
          SUIT.tones.light,
          1.3,
          0.55,
        ),
      ),
      drawStrokes(folds, SUIT.tones.deep),
    ],
  });
}

function drawPenArm(): Drawing {
  const nibDecal = [
    strokePath('M0 30V112', INK, 3),
    fillPath(createEllipse(0, 28, 7), INK),
    fillPath('M-16 76Q0 64 16 80L0 116Z', RED_INK),
  ];
  return [
    drawSleeve('M-236 -88Q-290 -30 -322 60Q-310 120 -230 130L-170 70L-214 44L-164 -20Z', [
      [-300, 50, -220, 44, 9, -12],
      [-262, -20, -214, 30, 8, 6],
    ]),
    drawLimb([-250, 84, 80], [-222, 92, 150], 50, ENAMEL),
    drawPlate(
      createFrame([-166, 190, 200], [0, 0, -21], 0.96),
      'M-20 -6L20 -6 36 40Q10 76 0 116Q-10 76 -36 40Z',
      10,
      { ...BRASS, decal: nibDecal },
    ),
    [
      '0 0.2, 0.03 0.7, 0.08 0.95',
      '0.08 0.9, 0.28 1.05',
      '0.28 1.15, 0.33 1.15',
      '0.33 1.05, 0.8 1, 0.96 0.72, 1 0.86',
    ].map((profile, index) =>
      drawLimb([-306, -178, 140], [-166, 190, 200], 25, {
        ...(index % 2 ? SIGNAL_RED : BRASS),
        profile,
      }),
    ),
    drawHand(
      createFrame([-232, 92, 250], [0, 0, 82], 0.76),
      { curls: [-14, -14, -26, -32, -36], thumbSide: -1 },
      ENAMEL,
    ),
  ];
}

function drawReachingArm(): Drawing {
  return [
    drawSleeve('M220 -128Q290 -70 330 30Q326 90 280 130L196 100L226 36L160 -30Z', [
      [310, 20, 230, 40, 9, 12],
      [260, -56, 222, 16, 8, -6],
    ]),
    drawLimb([256, 90, 80], [246, 124, 130], 48, ENAMEL),
    drawHand(
      createFrame([240, 164, 190], [0, 0, 186], 0.82),
      { curls: [-10, -14, -14, -14, -14], thumbSide: 1 },
      ENAMEL,
    ),
  ];
}

export default function drawActingChairman(): Drawing {
  const signature = createLimb(
    '-118 316 5, -190 344 12, -290 330 8, -250 296 4, -200 322 10, -230 362 6, -110 356 14, 20 340 9, 190 352 0',
  );
  return [
    drawBoardroomWindow(),
    assembleMachine([
      drawStampArm([-120, -80, -60], [-196, -220, -60], [-284, -300, -20], 56),
      drawStampArm([120, -100, -60], [186, -240, -60], [284, -316, -20], -56),
      drawStampArm([150, -80, -60], [232, -150, -60], [302, -186, 0], -30),
      drawSuit(),
    ]),
    drawDesk(),
    outlinePath(signature, RED_INK, '#8A1030', 2),
    assembleMachine([drawChairmanPortrait(), drawReachingArm(), drawPenArm()]),
    drawOrders(),
    drawSparkStreaks([-118, 314], 100, [190, 350], RED_INK),
    drawLensFlare(26, -222, 80, RED_INK),
  ];
}
