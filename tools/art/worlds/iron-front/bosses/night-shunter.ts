import {
  addMirror,
  createEllipse,
  createRectangle,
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
import { createEvenGradient } from '../../../parts/gradients';
import { drawDebris, drawPlume } from '../parts/effects';
import { drawGlowingEyes, drawStripes, drawTeeth } from '../parts/features';
import { createFrame, drawOnPlane, getAnchor, nestFrame } from '../parts/frames';
import {
  BRASS,
  createMaterial,
  createMatteMaterial,
  IRON,
  SIGNAL_RED,
  SNOW,
  STEEL,
  WOOD,
} from '../parts/materials';
import { drawArmoredLimb, drawChain, drawJoint, drawPiston, drawWheel } from '../parts/mechanisms';
import { createBoxOutline } from '../parts/outlines';
import { drawSnowbank, WINDOW_LIGHT } from '../parts/scenery';
import { assembleMachine, drawColumn, drawLathe, drawLimb, drawPlate } from '../parts/solids';

const INDIGO = createMaterial('#5F70DC');
const YELLOW = createMaterial('#F5C53A');
const CONCRETE = createMatteMaterial('#C4BDB4');
const CHASSIS = createFrame([16, 176, 0], [-30, 6, 7]);

function drawTrack(x: number): Drawing {
  const frame = nestFrame(CHASSIS, [x, 64, -70], [90]);
  const outline = 'M-170 -62L190 -50Q250 -40 226 24L180 62 -140 62 -206 10Q-232 -52 -170 -62Z';
  const cleats = range(-100, 80, 24).map((angle) =>
    drawPlate(
      nestFrame(nestFrame(CHASSIS, [x - 43, 58, 92], [0, angle]), [0, 0, 62]),
      createBoxOutline(92, 13, 2),
      12,
      STEEL,
    ),
  );
  return [
    drawPlate(frame, outline, 86, { ...IRON, bevel: 10, hasRivets: true }),
    cleats,
    [170, 66, -40, -146].map((offset) => drawWheel(nestFrame(frame, [offset, 0, 10]), 43, YELLOW)),
    drawLimb(getAnchor(frame, [170, 16, 22]), getAnchor(frame, [-146, 16, 22]), 8, SIGNAL_RED),
  ];
}

function drawHull(): Drawing {
  const bladeOutline =
    'M-136 -44L136 -44 146 40 112 76 86 44 56 80 28 46 0 84 -28 46 -56 80 -86 44 -112 76 -146 40Z';
  const grille = [
    outlinePath('M-70 -40H70L56 74H-56Z', INK, STEEL.tones.base, 6),
    strokePath(
      range(-48, 50, 16)
        .map((x) => `M${x} -32L${x * 0.84} 66`)
        .join(''),
      STEEL.tones.shadow,
      6,
    ),
  ];
  const cappedLamp = [
    fillPath(createEllipse(0, 0, 21), INK),
    strokePath('M-19 -15L19 15M19 -15L-19 15', '#E9DFC4', 8),
  ];
  return [
    drawTrack(-96),
    drawColumn(CHASSIS, [90, -120, -210], '0 24, 130 24, 130 31, 200 31, 200 20, 240 24', STEEL),
    drawPlate(nestFrame(CHASSIS, [0, -30, 70]), createBoxOutline(250, 120, 24), 340, {
      ...INDIGO,
      hasRivets: true,
    }),
    drawTrack(182),
    drawPlate(
      nestFrame(CHASSIS, [0, -160, 110], [0, 6]),
      'M-100 -110L100 -110 164 -54 100 110 -100 110 -164 -54Z',
      210,
      { ...INDIGO, bevel: 18, hasRivets: true, decal: grille },
    ),
    [-104, 104].map((x) =>
      drawLathe(nestFrame(CHASSIS, [x, -184, 114]), '0 27, 18 27', { ...BRASS, decal: cappedLamp }),
    ),
    drawPlate(nestFrame(CHASSIS, [-14, 6, 190], [0, -22]), bladeOutline, 22, {
      ...YELLOW,
      decal: addMirror(drawStripes('M-150 -50H0V36H-150Z', INK, 24)),
    }),
  ];
}

function drawHead(): Drawing {
  const head = createFrame([-64, -104, 170], [-18, 10, 6], 1);
  const muzzle = [fillPath('M-44 -6H44L34 34H-34Z', INK), drawTeeth(-8, 42, 6, 22)];
  return [
    drawPlate(
      nestFrame(head, [0, 0, -40]),
      'M-60 -10Q-140 -20 -128 -112Q-106 -56 -56 -54Z',
      24,
      STEEL,
    ),
    drawPlate(head, 'M-60 -62L60 -62 84 -24 72 52 -72 52 -84 -24Z', 80, {
      ...INDIGO,
      bevel: 9,
      decal: [
        fillPath('M-76 -30H76L68 26H-68Z', INK),
        drawGlowingEyes('M14 16L68 -6L60 10L24 20Z', '#4FD8FF'),
      ],
    }),
    drawPlate(nestFrame(head, [14, 0, -30]), 'M60 -10Q140 -20 128 -112Q106 -56 56 -54Z', 24, STEEL),
    drawPlate(nestFrame(head, [0, 0, 18]), 'M-92 -50Q0 -108 92 -50L88 -28 0 -6 -88 -28Z', 60, {
      ...YELLOW,
      decal: addMirror(drawStripes('M-100 -100H0V0H-100Z', INK, 16)),
    }),
    drawPlate(nestFrame(head, [0, 40, 24]), 'M-40 -20L40 -20 66 -4 44 48 -44 48 -66 -4Z', 50, {
      ...IRON,
      decal: muzzle,
    }),
  ];
}

function drawBlockhouse(): Drawing {
  const frame = createFrame([150, -272, 70], [-24, 4, 13]);
  const decal = [
    strokePath(
      'M-110 -26H110M-110 4H110M-110 32H110M-60 -56v30M10 -56v30M-20 32v24M60 32v24',
      CONCRETE.tones.shadow,
      2,
    ),
    outlinePath(createRectangle(-84, -18, 92, 32, 4), WINDOW_LIGHT, INK, 4),
    fillPath('M-74 14V4H-80Q-64 -20 -48 4H-54V14ZM-28 14V4H-34Q-18 -20 -2 4H-8V14Z', INK),
    strokePath('M66 32V-32L34 12H82', '#C22E36', 10),
  ];
  return [
    drawArmoredLimb([116, -10, 90], [290, -60, 80], 52, INDIGO),
    drawPiston([170, -30, 100], [240, -150, 80], 14),
    drawArmoredLimb([290, -54, 80], [196, -190, 60], 48, INDIGO),
    drawJoint([288, -56, 120], 36),
    drawJoint([146, -24, 150], 42, [10], YELLOW),
    drawPlate(
      nestFrame(frame, [0, 54, -6]),
      'M-116 0L116 0 96 28 60 22 20 44 -30 26 -70 38Z',
      100,
      WOOD,
    ),
    drawPlate(frame, 'M-96 -54L96 -54 110 56 -110 56Z', 110, { ...CONCRETE, decal }),
    drawOnPlane(
      nestFrame(frame, [0, -58, 2]),
      shadePath(
        'M-108 8Q-106 -22 -40 -20L60 -18Q124 -22 130 16L80 6 72 20 64 6 -40 8 -48 26 -56 8 -80 8 -86 20 -92 8Z',
        SNOW,
        { depth: 8 },
      ),
    ),
    [-70, 10, 90].map((x) =>
      drawPlate(
        nestFrame(frame, [x, 66, 22], [0, 0, x * 0.2 - 6]),
        'M0 -34L17 4 12 46 -12 46 -17 4Z',
        22,
        YELLOW,
      ),
    ),
  ];
}

function drawHookArm(): Drawing {
  return [
    drawArmoredLimb([-140, -30, -20], [-290, -20, 20], 50, INDIGO),
    drawArmoredLimb([-286, -30, 30], [-296, 130, 120], 46, INDIGO),
    drawJoint([-288, -26, 70], 36),
    drawPlate(
      createFrame([-290, 120, 150], [10, 0, -8], 0.8),
      'M-24 -10L24 -10 22 40Q-30 60 -20 100Q20 134 50 66Q80 150 6 168Q-70 164 -68 90Q-60 50 -24 30Z',
      34,
      { ...STEEL, bevel: 8 },
    ),
  ];
}

export default function drawNightShunter(): Drawing {
  return [
    fillPath(
      createEllipse(-140, -190, 186),
      createEvenGradient(['#FFFBE0', '#D6DCF6', '#7F8CD8'], 70),
    ),
    fillPath(
      createEllipse(-220, -270, 34, 28) +
        createEllipse(-120, -310, 22, 16) +
        createEllipse(-270, -180, 18, 24),
      '#B4BCE8',
      0.6,
    ),
    drawStrokes(
      [
        [-380, -140, -130, -150, 34],
        [-350, -214, -200, -218, 16],
        [-120, -262, 60, -256, 20],
      ],
      '#4A4E96',
    ),
    drawPlume('220 300 50, 306 240 96, 326 130 90', SNOW, 7),
    drawSnowbank(0, 332, 740, 86),
    assembleMachine([
      drawHookArm(),
      drawHull(),
      drawBlockhouse(),
      drawChain('300 -30 17, 270 80 17, 190 110 17, 130 60 17', 15),
      drawHead(),
    ]),
    drawPlume('-20 356 30, -170 340 56, -300 322 76', SNOW, 9),
    drawDebris('330 -170 22, 352 -116 14, 96 -150 16', WOOD),
    drawLensFlare(-126, -100, 60, '#6FE6FF'),
  ];
}
