import {
  addMirror,
  applyBlur,
  applyTransform,
  clipToPath,
  createEllipse,
  createRectangle,
  drawGlow,
  drawStrokes,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawBeam } from '../../../parts/beams';
import { drawLensFlare } from '../../../parts/glows';
import { createEvenGradient, drawEvenBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { drawParticles } from '../../../parts/particles';
import { drawSizedCopies, repeatInDepth } from '../../../parts/placement';
import { createRandom } from '../../../random';
import { createLampGradient, drawStripes } from '../parts/features';
import { createFrame, getAnchor, nestFrame, projectPoint } from '../parts/frames';
import {
  createFloorTiles,
  drawBrickwork,
  drawHangingLamps,
  drawLanterns,
} from '../parts/interiors';
import { BRASS, createMaterial, FIRE_LIGHT, IRON, STEEL } from '../parts/materials';
import { drawBall, drawWheel } from '../parts/mechanisms';
import { createBoxOutline } from '../parts/outlines';
import { WINDOW_LIGHT } from '../parts/scenery';
import { assembleMachine, drawColumn, drawLathe, drawLimb, drawPlate } from '../parts/solids';

const VANISHING_POINT: Point = [660, 860];
const LIVERY = createMaterial('#3F8468', FIRE_LIGHT);
const PLOUGH = createMaterial('#B8483E');
const ENGINE = createFrame([-110, -170, 120], [-33]);

function drawShed(): Drawing {
  const random = createRandom(8);
  const truss =
    'M-900 -480H500M-900 -480L-200 -800L500 -480M-200 -800V-480L-440 -690V-480L-660 -590V-480M-200 -480L40 -690V-480L260 -590V-480';
  return [
    drawEvenBand(0, 1000, ['#0E1630', '#22385A', '#4A6C8C', '#34486A']),
    drawBrickwork([0, 480, 800, 980], ['#16223E']),
    drawSizedCopies('70 800 100, 250 800 100, 570 800 100, 740 800 100', [
      fillPath('M-46 0V-200A46 46 0 0 1 46 -200V0Z', createEvenGradient(['#DCF2FF', '#7CA8CC'])),
      strokePath('M-15 -240V0M15 -240V0M-46 -190H46M-46 -126H46M-46 -62H46', '#22385A', 4),
    ]),
    fillPath('M40 130L250 30L400 300L270 366Z', createEvenGradient(['#F0FAFF', '#8CBCE0'])),
    strokePath('M110 96L314 344M180 64L358 322M116 208L300 120M196 290L352 214', '#22385A', 5),
    repeatInDepth(VANISHING_POINT, [0.66, 0.86, 1.2], (scale) => [
      strokePath(truss, mixColors('#3A5478', '#0A1026', (scale - 0.6) * 1.6), 13),
      fillPath(
        range(-880, 300, 22)
          .map((x) => `M${x + random(-14, 14)} -474h5l-2 ${random(2, 8) ** 2}Z`)
          .join(''),
        '#BFE4FA',
        0.75,
      ),
    ]),
    drawHaze(396, 968, '#8CB4D4', 0.35),
  ];
}

function drawTurntable(): Drawing {
  const rimPath = createEllipse(400, 1130, 600, 176);
  const planks = range(-700, 1500, 70)
    .map((x) => `M${x} 1320L${x * 0.3 + 640} 950`)
    .join('');
  const rails = 'M760 972L-20 1226V1244L760 977ZM300 1030L-20 1104V1116L300 1036Z';
  return [
    drawEvenBand(920, 1600, ['#4A5E80', '#46557C', '#161A34']),
    fillPath(createFloorTiles([400, 700], 920), '#161A34', 0.2),
    outlinePath(rimPath, createEvenGradient(['#2A3252', '#6A6484']), '#12162C', 14),
    clipToPath(rimPath, strokePath(planks, '#1C2040', 2.5, 0.7)),
    strokePath(createEllipse(400, 1136, 622, 188), '#8CA4C8', 4, 0.6),
    applyBlur(12, fillPath('M60 1070L130 1120L470 1120L780 990L700 940L300 980Z', '#080A1C', 0.85)),
    outlinePath(rails, '#A8C0DC', INK, 4),
    drawGlow(400, 1230, 300, 70, '#BFE4FA', 0.4),
  ];
}

function drawChurns(): Drawing {
  return drawSizedCopies('690 1380 100, 772 1440 120', [
    drawGlow(0, 0, 90, 22, INK, 1),
    outlinePath(
      'M-52 0L-44 -110L-26 -142V-160H-34V-172H34V-160H26V-142L44 -110L52 0Q0 16 -52 0Z',
      createEvenGradient(['#FFD8A0', '#A8B4CC', '#3E486E'], 0),
      INK,
      3,
    ),
    strokePath('M-44 -110Q0 -98 44 -110M-50 -22Q0 -8 50 -22M-26 -142Q0 -136 26 -142', INK, 2.5),
  ]);
}

function drawCab(): Drawing {
  const windows = addMirror(
    outlinePath('M70 -150H124L136 -100H70Z', WINDOW_LIGHT, BRASS.tones.base, 6),
  );
  return drawPlate(
    nestFrame(ENGINE, [0, 0, -560]),
    'M-160 170L-160 -130Q-140 -210 0 -214Q140 -210 160 -130L160 170Z',
    220,
    { ...LIVERY, hasRivets: true, decal: windows },
  );
}

function drawRunningGear(): Drawing {
  const side = nestFrame(ENGINE, [140, 0, 0], [90]);
  const nameplate = [
    outlinePath(createRectangle(-100, -22, 200, 44, 12), '#8E2A2E', BRASS.tones.base, 6),
    strokePath(
      'M-82 -11v22q18 0 18 -11t-18 -11M-49 -11c-12 0 -12 22 0 22s12 -22 0 -22M-35 -11l5 22l6 -16l6 16l5 -22M-9 11l9 -22l9 22m-14 -7h10M31 -9c-20 -10 -22 28 0 19v-9h-6M55 -11h-14v22h14m-14 -11h11M65 11v-22c20 0 18 12 2 12l13 10',
      BRASS.tones.light,
      3.6,
    ),
  ];
  return [
    drawPlate(nestFrame(ENGINE, [0, 210, -10]), createBoxOutline(230, 130, 4), 740, IRON),
    [560, 350, 140].map((x) => drawWheel(nestFrame(side, [x, 222, 0]), 98, PLOUGH)),
    drawLimb(getAnchor(side, [560, 256, 24]), getAnchor(side, [120, 256, 24]), 11, STEEL),
    drawPlate(nestFrame(side, [280, 84, 20]), 'M-280 -50L280 -50 280 56 -240 56 -280 20Z', 22, {
      ...LIVERY,
      hasRivets: true,
      decal: applyTransform('scale(1.5)', nameplate),
    }),
  ];
}

function drawBoiler(): Drawing {
  const [nestX, nestY] = getAnchor(ENGINE, [0, -278, -50]);
  const twigs = range(14).map((index): Segment => [
    nestX - 60 + index * 3,
    nestY - ((index * 7) % 22),
    nestX + 26 + index * 3,
    nestY - ((index * 13) % 24),
    5,
    6,
  ]);
  return [
    drawColumn(ENGINE, [0, -120, -330], '0 60, 60 52, 88 36, 100 2', BRASS),
    drawColumn(ENGINE, [0, -120, -70], '0 56, 24 42, 110 46, 124 60, 144 60', {
      ...IRON,
      hasRivets: true,
    }),
    drawStrokes(twigs, '#D8AC68'),
    [-560, -380, -200].map((z) => [
      drawLathe(ENGINE, `${z} 138, ${z + 168} 138`, { ...LIVERY, sideCount: 32, hasRivets: true }),
      drawLathe(ENGINE, `${z + 168} 142, ${z + 180} 142`, { ...BRASS, sideCount: 32 }),
    ]),
  ];
}

function drawFront(): Drawing {
  return [
    drawLathe(ENGINE, '-20 144, 10 144, 16 136', { ...IRON, sideCount: 32, hasRivets: true }),
    drawLathe(ENGINE, '16 112, 34 92, 48 50, 52 2', {
      ...IRON,
      sideCount: 32,
      decal: strokePath('M-10 -40H110M-10 40H110M0 0L-34 30M0 0V46', STEEL.tones.base, 7),
    }),
    drawBall(getAnchor(ENGINE, [0, 0, 56]), 13, BRASS),
    drawLathe(nestFrame(ENGINE, [0, -146, 0]), '0 28, 44 36, 50 32', {
      ...BRASS,
      decal: fillPath(createEllipse(0, 0, 28), createLampGradient('#FFE08A')),
    }),
    drawPlate(nestFrame(ENGINE, [0, 140, 40]), createBoxOutline(330, 50, 4), 40, {
      ...LIVERY,
      hasRivets: true,
    }),
    drawPlate(
      createFrame([-226, 90, 200], [-30]),
      'M10 -96Q0 30 -60 118L-136 92Q-80 20 -96 -90Z',
      8,
      { ...PLOUGH, hasRivets: true },
    ),
    drawPlate(
      createFrame([-226, 90, 210], [14]),
      'M4 -96Q110 -80 216 -128Q170 0 204 104L-56 120Q-4 30 4 -96Z',
      8,
      {
        ...PLOUGH,
        hasRivets: true,
        decal: [
          strokePath('M70 -90Q60 30 24 116M136 -100Q114 20 112 110', PLOUGH.tones.deep, 3),
          drawStripes('M-44 92L196 76L204 106L-58 122Z', '#F1E9D6', 20),
        ],
      },
    ),
  ];
}

export default function drawEngineShed(): Drawing {
  return [
    drawShed(),
    drawTurntable(),
    applyTransform('translate(400 860)', [
      assembleMachine([drawCab(), drawBoiler(), drawRunningGear(), drawFront()]),
      drawLensFlare(...projectPoint(ENGINE([0, -146, 50])), 130, WINDOW_LIGHT),
    ]),
    applyBlur(
      7,
      [0, 80, 160].map((offset) =>
        drawBeam(
          [110 + offset, 150 - offset * 0.3],
          [360 + offset * 2.2, 1300],
          200,
          '#DCF2FF',
          0.42,
        ),
      ),
    ),
    drawHangingLamps('700 440 66'),
    drawChurns(),
    drawLanterns('590 1400 96, 60 1330 80'),
    drawParticles([140, 200, 700, 1150], 80, 2.2, '#E6F4FF'),
    drawVignette(),
  ];
}
