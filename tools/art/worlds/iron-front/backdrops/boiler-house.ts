import {
  applyBlur,
  applyOpacity,
  applyTransform,
  clipToPath,
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawBeam } from '../../../parts/beams';
import { drawGradientFlames } from '../../../parts/flames';
import { createEvenGradient, drawEvenBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawParticles } from '../../../parts/particles';
import { drawSizedCopies } from '../../../parts/placement';
import { createRandom } from '../../../random';
import { drawPlume } from '../parts/effects';
import { createFrame, getAnchor, nestFrame, type Frame } from '../parts/frames';
import { createFloorTiles, drawBrickwork } from '../parts/interiors';
import {
  BRASS,
  createMaterial,
  createMatteMaterial,
  FIRE_LIGHT,
  SIGNAL_RED,
  SNOW,
  STEEL,
} from '../parts/materials';
import { drawHose, drawPiston, drawWheel } from '../parts/mechanisms';
import { createBoxOutline } from '../parts/outlines';
import { assembleMachine, drawLathe, drawLimb, drawPlate } from '../parts/solids';

const BOILER_IRON = createMaterial('#463E58', FIRE_LIGHT);
const COPPER = createMaterial('#B8683E', FIRE_LIGHT);
const CHALK = '#F4E8DC';

function drawTally(x: number, groupCount: number): Drawing {
  const groups = range(groupCount).map(
    (row) => `M${x} ${540 + row * 42}v28m11 -29v29m11 -28v28m11 -29v29m7 -24l-47 19`,
  );
  return strokePath(groups.join(''), CHALK, 3, 0.85);
}

function drawWall(): Drawing {
  const windowPath = 'M44 400V220A76 76 0 0 1 196 220V400Z';
  return [
    drawEvenBand(0, 1040, ['#1A1228', '#44243A', '#7A3A34', '#5A2A2C']),
    drawBrickwork([0, 0, 800, 1030], ['#140C20', '#B8603E']),
    outlinePath(windowPath, createEvenGradient(['#2C4E8E', '#9CCCEC']), '#1E1428', 16),
    strokePath('M94 150V400M146 150V400M44 226H196M44 284H196M44 342H196', '#1E1428', 5),
    fillPath('M52 392V372Q110 392 188 366V392Z', SNOW.base),
    strokePath(
      'M46 512V466Q84 468 76 484Q68 494 46 492M122 512V466Q156 470 136 487Q168 500 122 512M24 524L172 521M98 462L100 760',
      CHALK,
      4,
      0.85,
    ),
    drawTally(38, 5),
    drawTally(120, 2),
    drawEvenBand(1030, 1600, ['#3A2030', '#4E2C34', '#1A1226']),
    fillPath(createFloorTiles([400, 760], 1030), '#120C1E', 0.26),
  ];
}

function drawGauge(frame: Frame, needleAngle: number): Drawing {
  const dial = [
    outlinePath(createEllipse(0, 0, 42), createEvenGradient(['#E8D8C0', '#FFE9B0']), INK),
    range(-120, 121, 24).map((angle) =>
      applyTransform(`rotate(${angle})`, strokePath('M0 -37V-29', angle > 60 ? '#D6302E' : INK, 3)),
    ),
    applyTransform(`rotate(${needleAngle})`, fillPath('M-4 10L0 -34L4 10Z', '#B8202A')),
  ];
  return drawLathe(frame, '0 52, 16 52, 20 46', { ...BRASS, decal: dial });
}

function drawBoiler(): Drawing {
  const front = createFrame([96, -110, 0], [-10]);
  const fireholePath = createEllipse(0, 0, 96);
  const fire = clipToPath(fireholePath, [
    fillPath(fireholePath, createEvenGradient(['#B8281E', '#FF9A2A'])),
    drawGradientFlames([
      [-56, 96, -70, -60, 60, -16],
      [56, 96, 66, -70, 60, 18],
      [0, 100, 8, -130, 100, 24],
    ]),
  ]);
  const numeral = strokePath('M-12 -17Q16 -24 12 -8Q8 0 -3 0Q18 0 13 13Q6 24 -13 16', '#FFE9B0', 6);
  return applyTransform(
    'translate(400 760)',
    assembleMachine([
      drawLimb([130, -340, -120], [130, -800, -120], 84, {
        ...BOILER_IRON,
        hasRivets: true,
        profile: '0 1.2, 0.2 1, 0.5 1, 0.5 1.12, 0.55 1.12, 0.55 1, 1 1',
      }),
      drawHose('-40 -320 36, -70 -480 36, -110 -560 36, -116 -800 36', COPPER, 6),
      drawHose('270 -300 42, 300 -450 42, 350 -490 42, 440 -496 42', COPPER, 5),
      drawWheel(createFrame([-74, -486, 30], [-10, 14]), 44, SIGNAL_RED),
      drawPlate(nestFrame(front, [0, 290, -10]), createBoxOutline(540, 220, 6), 200, {
        ...createMatteMaterial('#3E2636', FIRE_LIGHT),
        decal: [
          drawBrickwork([-270, -110, 270, 110], ['#140C20', '#E88A4E']),
          outlinePath(
            'M-90 104V50Q0 10 90 50V104Z',
            createEvenGradient(['#3A1018', '#FF6A22']),
            INK,
            6,
          ),
        ],
      }),
      drawLathe(front, '-200 284, -10 284, 0 274', {
        ...BOILER_IRON,
        sideCount: 48,
        hasRivets: true,
      }),
      drawLathe(front, '0 246, 14 238', {
        ...BOILER_IRON,
        sideCount: 48,
        hasRivets: true,
        decal: [strokePath('M-240 -40H240', INK, 3), drawGlow(0, 110, 280, 250, '#FF7A2A', 0.9)],
      }),
      drawGauge(nestFrame(front, [-110, -124, 14]), 40),
      drawGauge(nestFrame(front, [116, -118, 14], [], 0.8), -20),
      drawLathe(nestFrame(front, [4, -170, 14]), '0 38, 8 35', { ...SIGNAL_RED, decal: numeral }),
      drawPiston(getAnchor(front, [-180, 90, 30]), getAnchor(front, [-180, -40, 30]), 13),
      drawLathe(nestFrame(front, [0, 84, 14]), '0 124, 18 124, 24 116', {
        ...COPPER,
        sideCount: 32,
        hasRivets: true,
        decal: fire,
      }),
      drawLathe(nestFrame(front, [170, 84, 120], [-58]), '0 100, 14 94', {
        ...COPPER,
        sideCount: 32,
        hasRivets: true,
        decal: strokePath('M-44 -30H44M-54 0H54M-44 30H44', INK, 11),
      }),
    ]),
  );
}

function drawCoalHeap(): Drawing {
  const random = createRandom(6);
  const lumps = range(950, 1330, 38).flatMap((y) =>
    range(-10, (y - 900) * 0.8, 50).map((x) =>
      [x + random(-14, 14), y + random(-12, 12), random(48, 72)].map(Math.round).join(' '),
    ),
  );
  return [
    drawGlow(90, 1340, 400, 90, '#0C0818', 1),
    fillPath('M0 930L60 960L330 1320L0 1350Z', '#161226'),
    strokePath('M170 1100L226 850M226 850l-20 -14l10 -40l48 10l-8 40Z', INK, 15),
    strokePath('M170 1100L226 850M226 850l-20 -14l10 -40l48 10l-8 40Z', '#D8925A', 9),
    shadePath('M140 1020L226 1040L204 1150L116 1130Z', STEEL.tones, { rim: FIRE_LIGHT, depth: 30 }),
    lumps.map((lump, index) =>
      drawSizedCopies(
        lump,
        drawPlate(
          createFrame([0, 0, 0], [random(-40, 40), random(-40, 30), index * 67]),
          'M-56 -20L-8 -50 54 -30 46 32 -30 46Z',
          50,
          { ...createMatteMaterial('#38344E', FIRE_LIGHT), bevel: 16 },
        ),
      ),
    ),
  ];
}

export default function drawBoilerHouse(): Drawing {
  return [
    drawWall(),
    drawBoiler(),
    applyBlur(9, [
      drawBeam([110, 260], [420, 1000], 380, '#A8D4FF', 0.3),
      drawBeam([490, 900], [440, 1640], 900, '#FF9A3A', 0.65),
      applyOpacity(0.4, drawPlume('330 270 20, 400 190 90, 540 130 170')),
    ]),
    drawGlow(490, 1150, 300, 80, '#FFB04A', 0.7),
    drawCoalHeap(),
    drawGlow(490, 750, 200, 200, '#FFE08A', 0.55),
    drawParticles([260, 420, 760, 1150], 46, 3.2, '#FFD27A'),
    drawVignette(),
  ];
}
