import {
  addMirror,
  applyTransform,
  createEllipse,
  createRadialGradient,
  createRectangle,
  drawStrokes,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawSpineSegments } from '../../../parts/spines';
import { createLampGradient } from '../parts/features';
import { createFrame, getAnchor, type Anchor } from '../parts/frames';
import {
  BRASS,
  createMaterial,
  createMatteMaterial,
  ENAMEL,
  IRON,
  STEEL,
  WOOD,
  type Material,
} from '../parts/materials';
import { drawArmoredLimb, drawHand, drawHose, drawJoint, drawLattice } from '../parts/mechanisms';
import { drawSnowbank } from '../parts/scenery';
import { assembleMachine, drawLimb, drawPlate } from '../parts/solids';

const SOUND_COLOR = '#FF8FD8';
const GREEN = createMaterial('#48C2A0');
const CANOPY = createMatteMaterial('#8462C8', SOUND_COLOR);

function drawHorn(root: Anchor, mouth: Anchor, radius: number, material: Material): Drawing {
  const throat = createRadialGradient([
    [0.08, '#FFFFFF'],
    [0.2, SOUND_COLOR],
    [0.42, '#7A2A6E'],
    [0.43, '#2A1440'],
    [1, material.tones.shadow],
  ]);
  const decal = [
    outlinePath(createEllipse(0, 0, radius * 0.88), throat, INK),
    strokePath(createEllipse(0, 0, radius * 0.6), SOUND_COLOR, 2),
  ];
  return drawLimb(root, mouth, radius, {
    ...material,
    decal,
    profile: '0 0.2, 0.35 0.24, 0.6 0.38, 0.8 0.62, 0.95 1, 1 1',
  });
}

function drawSoundWaves(center: Point, angle: number, radii: number[]): Drawing {
  return drawStrokes(
    radii.map((radius): Segment => [
      ...getPolarPoint(center, radius, angle - 36),
      ...getPolarPoint(center, radius, angle + 36),
      10,
      -radius * 0.19,
    ]),
    SOUND_COLOR,
  );
}

/** A cloak of the dagger boards that edge a platform canopy. */
function drawCloak(): Drawing {
  const drawRow = (length: number, material: Material): Drawing =>
    range(8).map((index) =>
      drawPlate(
        createFrame([96 - index * 4, -122 + index * 5, -60], [-10, -10, -92 + index * 12]),
        `M-12 0L12 0 27 ${length + index * 12} 0 ${length + index * 12 + 44} -27 ${length + index * 12}Z`,
        9,
        {
          ...material,
          decal: fillPath(createEllipse(0, length + index * 12 - 4, 8), INK),
        },
      ),
    );
  return [drawRow(218, CANOPY), drawRow(132, createMatteMaterial('#B85CB0', SOUND_COLOR))];
}

function drawBody(): Drawing {
  const chest = createFrame([46, -40, 20], [-26, 14, -22]);
  const valves = [-34, 0, 34].map((x) =>
    outlinePath(createRectangle(x - 11, -30, 22, 58, 11), createLampGradient(SOUND_COLOR), INK, 2),
  );
  return [
    drawLattice('176 200 40, 250 336 16', 4, ENAMEL),
    drawLattice('44 204 42, 30 344 16', 4, ENAMEL),
    drawArmoredLimb([104, 84, 0], [176, 200, 0], 29, GREEN),
    drawArmoredLimb([84, 84, 0], [44, 204, 10], 31, GREEN),
    drawJoint([176, 200, 0], 22, undefined, GREEN),
    drawJoint([44, 204, 0], 24, undefined, GREEN),
    drawLimb([70, 20, 0], [100, 112, 0], 38, {
      ...IRON,
      profile: '0 0.8, 0.5 0.7, 0.5 1.2, 0.8 1.3, 1 0.8',
    }),
    drawPlate(chest, 'M-80 -78L80 -78 116 -44 44 88 -44 88 -116 -44Z', 80, {
      ...GREEN,
      bevel: 14,
      hasRivets: true,
      decal: [outlinePath('M-60 -40H60L46 38H-46Z', INK, BRASS.tones.base, 5), valves],
    }),
    drawArmoredLimb([146, -100, 70], [214, 36, 100], 27, GREEN),
    drawArmoredLimb([214, 36, 100], [110, 30, 130], 24, GREEN),
    drawJoint([214, 36, 110], 20),
    drawJoint([146, -100, 90], 32),
    drawHand(
      createFrame([92, 22, 140], [0, 0, -70], 0.46),
      { curls: [-8, -8, -8, -8, -8], thumbSide: 1 },
      ENAMEL,
    ),
  ];
}

function drawHead(): Drawing {
  const head = createFrame([-72, -178, 120], [-18, 8, -18]);
  const eye = [
    fillPath('M26 -6Q22 30 34 84L42 60L46 72Q40 30 46 -4Z', '#B04A9E'),
    fillPath('M8 -40Q26 -20 62 -10Q44 10 16 0Q8 -16 8 -40Z', INK),
    fillPath('M15 -26Q30 -13 52 -8Q38 2 20 -4Z', createLampGradient(SOUND_COLOR)),
    drawStrokes([[6, -62, 62, -28, 8, 6]], INK),
  ];
  return [
    drawHorn([-40, -180, -40], [128, -262, 110], 62, STEEL),
    drawHorn([-60, -180, -40], [10, -316, 90], 56, BRASS),
    drawHorn([-70, -180, -40], [-132, -318, 90], 56, STEEL),
    drawHorn([-80, -170, -40], [-240, -238, 110], 58, BRASS),
    drawHorn([-80, -160, -40], [-254, -122, 100], 48, STEEL),
    drawHose('-50 -150 44, -10 -120 42, 20 -90 44', IRON, 6),
    drawPlate(head, 'M0 -92Q74 -90 76 -20L62 40 24 96 -24 96 -62 40 -76 -20Q-74 -90 0 -92Z', 54, {
      ...ENAMEL,
      bevel: 12,
      decal: addMirror(eye),
    }),
    drawHorn(getAnchor(head, [0, 52, 0]), [-150, -14, 300], 58, BRASS),
  ];
}

function drawBarbedWire(): Drawing {
  const coil =
    'M-26 26C40 26 34 -36 0 -36S-40 26 26 26M-6 -42l12 12m0 -12l-12 12M18 -6l14 4m-5 -10l-4 15';
  return [
    [-280, -110, 130, 310].map((x) => drawLimb([x, 356, 0], [x + (x % 30), 262, 0], 7, WOOD)),
    drawSpineSegments('-330 316 0, 0 326 0, 340 316 0', 9, () =>
      applyTransform('translate(0 14) scale(1.44 0.8)', [
        strokePath(coil, INK, 6),
        strokePath(coil, STEEL.tones.base, 2.6),
      ]),
    ),
  ];
}

export default function drawPlatformVoice(): Drawing {
  return [
    drawSnowbank(0, 326, 750, 104),
    assembleMachine([
      drawCloak(),
      drawArmoredLimb([-30, -10, -30], [-90, 130, 0], 26, GREEN),
      drawArmoredLimb([-90, 130, 0], [-200, 186, 40], 24, GREEN),
      drawJoint([-90, 130, 10], 21),
      drawHand(
        createFrame([-226, 196, 60], [0, 0, -106], 0.66),
        { curls: [8, 8, 10, 14, 18], thumbSide: 1 },
        ENAMEL,
      ),
      drawBody(),
      drawHead(),
    ]),
    drawBarbedWire(),
    drawSoundWaves([-150, -14], 156, [114, 154, 196]),
    drawSoundWaves([-236, -232], 206, [90, 126]),
    drawSoundWaves([120, -254], -22, [96, 132]),
  ];
}
