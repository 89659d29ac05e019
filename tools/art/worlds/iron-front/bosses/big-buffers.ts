import {
  addMirror,
  applyTransform,
  createEllipse,
  createRectangle,
  createStar,
  createTones,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawLensFlare } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { drawSparkStreaks } from '../../../parts/sparks';
import { drawPlume } from '../parts/effects';
import { createLampGradient, drawAngryEyes, drawStripes, drawTeeth } from '../parts/features';
import { createFrame, nestFrame, type Anchor, type Frame } from '../parts/frames';
import {
  BRASS,
  createMaterial,
  FROST_LIGHT,
  IRON,
  SIGNAL_RED,
  SNOW,
  STEEL,
} from '../parts/materials';
import { drawArmoredLimb, drawChain } from '../parts/mechanisms';
import { createBoxOutline } from '../parts/outlines';
import { drawPines, drawSnowbank, WINDOW_LIGHT } from '../parts/scenery';
import { assembleMachine, drawColumn, drawLathe, drawLimb, drawPlate } from '../parts/solids';

const ARMOR = createMaterial('#8FA3C4', '#FF8A6A');
const EYE_COLOR = '#FF4530';
const TORSO = createFrame([40, -110, -40], [-20, 6, 9]);

function drawLegs(): Drawing {
  const footOutline = 'M-44 -44L44 -44 76 30 -76 30Z';
  const slats = strokePath('M-28 -32L-48 24M-10 -32L-16 24M10 -32L16 24M28 -32L48 24', INK, 6);
  return [
    drawArmoredLimb([-70, 160, -130], [-120, 280, -160], 62, ARMOR),
    drawArmoredLimb([0, 40, -120], [-76, 170, -130], 62, IRON),
    drawPlate(createFrame([-132, 282, -110], [-20]), footOutline, 110, {
      ...SIGNAL_RED,
      decal: slats,
    }),
    drawArmoredLimb([60, 40, -100], [160, 150, -20], 66, IRON),
    drawArmoredLimb([160, 140, -10], [176, 300, -20], 68, ARMOR),
    drawPlate(createFrame([168, 306, 50], [-12]), footOutline, 120, {
      ...SIGNAL_RED,
      decal: slats,
    }),
    drawPlate(
      createFrame([150, 150, 60], [-10, -10, -6]),
      'M-40 -40L0 -58 40 -40 44 20 0 54 -44 20Z',
      36,
      { ...SIGNAL_RED, bevel: 12, hasRivets: true },
    ),
  ];
}

function drawTorso(): Drawing {
  const vents = addMirror(
    range(3).map((row) =>
      outlinePath(
        `M14 ${78 + row * 22}L${96 - row * 18} ${58 + row * 24}v11L14 ${89 + row * 22}Z`,
        createEvenGradient(['#FFE07A', '#FF5A26'], 0),
        INK,
        3,
      ),
    ),
  );
  const beamOutline = createBoxOutline(470, 92, 10);
  return [
    [-120, 120].map((x) =>
      drawColumn(TORSO, [x, -70, -90], '0 30, 110 24, 112 32, 132 36, 134 28', IRON),
    ),
    drawColumn(
      TORSO,
      [0, 215, -70],
      '0 50, 20 84, 44 84, 44 66, 60 66, 60 76, 76 76, 76 66, 110 66',
      IRON,
    ),
    drawPlate(TORSO, 'M-110 -130L110 -130 190 -50 150 70 70 156 -70 156 -150 70 -190 -50Z', 150, {
      ...ARMOR,
      bevel: 20,
      hasRivets: true,
      decal: vents,
    }),
    drawPlate(nestFrame(TORSO, [0, 22, 50]), beamOutline, 60, {
      ...SIGNAL_RED,
      bevel: 8,
      hasRivets: true,
      decal: drawStripes('M-212 -22H216V22H-212Z', '#F8F0DE', 30),
    }),
  ];
}

function drawSignalArm(head: Frame, side: number): Drawing {
  const frame = nestFrame(head, [side * 52, -44, -30], [0, 0, side * 48 - 90]);
  return drawPlate(frame, 'M0 -12L128 -19 110 0 128 19 0 12Z', 9, {
    ...SIGNAL_RED,
    decal: fillPath('M86 -20L70 0L86 20H102L86 0L102 -20Z', '#FFFFFF'),
  });
}

function drawHead(): Drawing {
  const head = createFrame([30, -202, 70], [-20, 10, 6], 1.02);
  const mouth = [
    fillPath('M-50 24H50V70H-50Z', createLampGradient('#FF6A26')),
    drawTeeth(22, 48, 6, 18),
  ];
  return [
    drawSignalArm(head, -1),
    drawSignalArm(head, 1),
    drawPlate(head, 'M-46 -66L46 -66 76 -30 70 60 -70 60 -76 -30Z', 90, {
      ...ARMOR,
      bevel: 10,
      decal: [mouth, drawAngryEyes(-6, 0.9, EYE_COLOR)],
    }),
    drawPlate(nestFrame(head, [0, 0, 16]), 'M-84 -62L0 -36 84 -62 80 -36 0 -6 -80 -36Z', 30, IRON),
    drawPlate(
      nestFrame(head, [0, 8, 22]),
      'M-80 14L-62 8 -52 50 -36 52 -28 38 -18 54 18 54 28 38 36 52 52 50 62 8 80 14 74 72 40 94 -40 94 -74 72Z',
      50,
      { ...STEEL, bevel: 4 },
    ),
    drawLathe(nestFrame(head, [0, -66, -10]), '0 24, 28 27, 32 23', {
      ...BRASS,
      decal: fillPath(createEllipse(0, 0, 20), createLampGradient('#FF2A2A')),
    }),
  ];
}

function drawBuffer(elbow: Anchor, tip: Anchor, radius: number, decal?: Drawing): Drawing {
  const parts = [
    drawLimb(elbow, tip, radius, {
      ...SIGNAL_RED,
      hasRivets: true,
      profile: '-0.1 0.5, 0 0.8, 0.1 0.8, 0.1 0.72, 0.45 0.72, 0.45 0.82, 0.54 0.82',
    }),
    drawLimb(elbow, tip, radius, { ...IRON, profile: '0.54 0.36, 0.9 0.36' }),
    ...[0.58, 0.68, 0.78].map((ratio) =>
      drawLimb(elbow, tip, radius, {
        ...BRASS,
        profile: `${ratio} 0.5, ${ratio + 0.02} 0.56, ${ratio + 0.05} 0.5`,
      }),
    ),
    drawLimb(elbow, tip, radius, {
      ...STEEL,
      sideCount: 36,
      profile: '0.86 0.45, 0.91 1, 0.98 1, 1 0.92',
      decal,
    }),
  ];
  return tip[2] > elbow[2] ? parts : parts.toReversed();
}

function drawArms(): Drawing {
  const polish = [
    fillPath(
      createEllipse(0, 0, 80),
      createEvenGradient(['#F4F8FF', '#8E9CB8', '#DDE6F4', '#565E86'], 20),
    ),
    [26, 52, 78].map((radius) => strokePath(createEllipse(0, 0, radius), IRON.tones.shadow, 1.6)),
    fillPath(createStar(4, 4, 44, 11, 7), IRON.tones.deep, 0.8),
    strokePath('M4 4L-30 -30L-34 -56L-50 -64M4 4L44 18L56 42L72 44M4 4L-22 42L-18 66', INK, 2.4),
  ];
  const pauldron = 'M-70 -30L-30 -72 50 -66 88 -10 80 56 -60 44Z';
  return [
    drawArmoredLimb([250, -90, 0], [312, 30, 0], 52, ARMOR),
    drawBuffer([308, 30, 30], [296, 244, 20], 74),
    drawPlate(createFrame([272, -112, 90], [10, -10, 20]), pauldron, 110, {
      ...ARMOR,
      bevel: 16,
      hasRivets: true,
    }),
    drawLathe(
      createFrame([276, -122, 92], [30, -30]),
      '0 36, 14 34, 14 16, 34 16, 38 44, 48 44, 52 34',
      SIGNAL_RED,
    ),
    drawPlate(createFrame([-166, -168, -20], [-30, -6, -28]), pauldron, 110, {
      ...ARMOR,
      bevel: 16,
      hasRivets: true,
    }),
    drawArmoredLimb([-160, -140, -40], [-120, -40, 40], 54, ARMOR),
    drawBuffer([-110, -56, 50], [-240, 62, 290], 94, polish),
  ];
}

function drawExpress(): Drawing {
  const wheels = [-30, -8, 24].map((x) => outlinePath(createEllipse(x, 0, 9), '#DB3B36', INK, 3));
  const carriage = [
    wheels,
    outlinePath(createRectangle(-42, -34, 80, 30, 4), '#B5563E', INK, 3),
    strokePath('M-30 -22h4M-14 -22h4M4 -22h4M20 -22h4', WINDOW_LIGHT, 8),
  ];
  const engine = [
    shadePath('M-42 -4V-42H-16V-30H20V-46H32V-30Q44 -20 38 -4Z', createTones('#3FA873'), {
      depth: 6,
    }),
    fillPath('M-36 -36h13v12h-13Z', WINDOW_LIGHT),
    wheels,
  ];
  return [
    strokePath('M-350 350H-120Q-50 350 -20 300M-330 358H-110Q-30 360 6 322', INK, 5),
    applyTransform('translate(-290 342)', carriage),
    applyTransform('translate(-204 340) rotate(-4)', carriage),
    applyTransform('translate(-116 332) rotate(-12)', engine),
    drawSparkStreaks([-80, 330], 70, [200, 360]),
  ];
}

export default function drawBigBuffers(): Drawing {
  return [
    drawPlume('-30 -290 30, -130 -316 80, -270 -290 130'),
    drawPlume('196 -270 30, 250 -310 70, 316 -290 96', SNOW, 6),
    drawSnowbank(0, 330, 760, 96),
    drawPlume('-160 290 40, -250 250 80, -316 230 90', SNOW, 6),
    assembleMachine([
      drawLegs(),
      drawTorso(),
      drawChain('-40 -40 15, 10 50 15, 110 60 15, 180 -10 15', 15),
      drawArms(),
      drawHead(),
    ]),
    drawExpress(),
    drawPines('300 356 56, 336 350 42, 60 362 44, 268 366 36'),
    drawLensFlare(-300, -14, 66, FROST_LIGHT),
    drawLensFlare(24, -274, 76, EYE_COLOR),
  ];
}
