import {
  addMirror,
  applyTransform,
  createEllipse,
  createRadialGradient,
  createTones,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawGradientFlames } from '../../../parts/flames';
import { drawLensFlare } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { createRandom } from '../../../random';
import { drawCanteen } from '../parts/canteen';
import { drawDebris, drawPlume } from '../parts/effects';
import {
  createLampGradient,
  drawClock,
  drawGlowingEyes,
  drawStripes,
  drawTeeth,
} from '../parts/features';
import { createFrame, getAnchor, nestFrame, type Anchor } from '../parts/frames';
import {
  createMaterial,
  createMatteMaterial,
  FIRE_LIGHT,
  IRON,
  SNOW,
  STEEL,
  WOOD,
} from '../parts/materials';
import {
  drawBall,
  drawChain,
  drawHose,
  drawJoint,
  drawLattice,
  drawPiston,
} from '../parts/mechanisms';
import { createGearOutline } from '../parts/outlines';
import { drawCottages, drawPines, drawSnowbank, WINDOW_LIGHT } from '../parts/scenery';
import { assembleMachine, drawColumn, drawLimb, drawPlate } from '../parts/solids';

const BRICK = createMatteMaterial('#B8503F', FIRE_LIGHT);
const SOOTY_BRICK = createMatteMaterial('#6E3C5A', FIRE_LIGHT);
const SLATE = createMaterial('#7C88AC', FIRE_LIGHT);
const CRANE = createMaterial('#F2BC3A', FIRE_LIGHT);
const SMOKE = createTones('#6E5E86');
const WORKS = createFrame([6, -30, 0], [-16, -8, 5]);

function drawWindows(halfWidth: number, top: number, rowCount: number): Drawing {
  const random = createRandom(halfWidth + rowCount);
  const panes = range(rowCount).flatMap((row) =>
    range(-halfWidth, halfWidth, 12).map((x) => `M${x + 3} ${top + row * 19}h6v10h-6Z`),
  );
  return fillPath(panes.filter(() => random(0, 1) < 0.66).join(''), WINDOW_LIGHT);
}

function drawHalo(): Drawing {
  return applyTransform('translate(0 -92)', [
    outlinePath(
      createGearOutline(292, 30, 22),
      createRadialGradient([
        [0.3, '#FFE9A0'],
        [0.66, '#FF8A34'],
        [1, '#B82E3A'],
      ]),
      '#FFC86A',
      3,
    ),
    strokePath(createEllipse(0, 0, 250) + createEllipse(0, 0, 238), '#FFD98A', 2.5),
  ]);
}

function drawChimneys(): Drawing {
  return parseSpine('-250 190 11, 190 214 11, -200 256 13, 142 280 13, -146 306 14, 88 326 14').map(
    ([x, height, radius]) => {
      const [topX, topY] = getAnchor(WORKS, [x, -height - 18, -110]);
      return [
        drawPlume(
          `${topX} ${topY} 18, ${topX + 20} ${topY - 26} 32, ${topX + 62} ${topY - 36} 44`,
          SMOKE,
          5,
        ),
        drawGradientFlames([[topX, topY + 8, topX + 8, topY - 46, 22, 7]]),
        drawColumn(
          WORKS,
          [x, -height, -110],
          `0 ${radius}, 6 ${radius + 4}, 18 ${radius + 4}`,
          IRON,
        ),
        drawColumn(WORKS, [x, 0, -110], `0 ${radius + 10}, ${height} ${radius}`, SOOTY_BRICK),
      ];
    },
  );
}

function drawLeg(hip: Anchor, knee: Anchor, foot: Anchor): Drawing {
  return [
    drawPiston(hip, knee, 28, IRON),
    drawLimb(knee, foot, 40, {
      ...SLATE,
      sideCount: 6,
      hasRivets: true,
      profile: '-0.2 0.4, 0.1 1.1, 0.55 0.9, 0.55 0.5, 0.82 0.5, 0.84 0.8, 1 1.15',
    }),
    drawJoint([knee[0], knee[1], knee[2] + 40], 25),
  ];
}

function drawWorkshops(): Drawing {
  const sawtooth = 'M-84 80L-84 -80 -28 -48 -28 -80 28 -48 28 -80 84 -48 84 80Z';
  const roofSnow = strokePath('M-84 -78L-28 -46M-28 -78L28 -46M28 -78L84 -46', SNOW.base, 13);
  const deckOutline = 'M-270 -16L270 -16 240 22 -240 22Z';
  return [
    drawPlate(nestFrame(WORKS, [0, 150, 0]), 'M-190 -20L190 -20 110 50 -110 50Z', 150, IRON),
    drawPlate(nestFrame(WORKS, [0, 124, 30]), deckOutline, 190, {
      ...CRANE,
      decal: drawStripes(deckOutline, INK, 16),
    }),
    drawPlate(
      nestFrame(WORKS, [-16, -60, -60]),
      'M-200 150L-200 -30 -150 -30 -150 -100 -96 -100 -96 -150 -36 -150 -36 -226 0 -286 36 -226 36 -150 96 -150 96 -100 150 -100 150 -30 200 -30 200 150 60 150 60 172 -60 172 -60 150Z',
      40,
      {
        ...SOOTY_BRICK,
        bevel: 2,
        decal: [drawWindows(190, -136, 11), drawClock(0, -200, 24)],
      },
    ),
    [-226, 226, -130, 130].map((x) =>
      drawPlate(nestFrame(WORKS, [x, 58, 0], [], 0.62), sawtooth, 130, {
        ...BRICK,
        bevel: 2,
        decal: [applyTransform('scale(1.6)', drawWindows(42, -18, 3)), roofSnow],
      }),
    ),
    drawHose('-80 -120 20, -150 -104 20, -170 -30 20', SLATE, 7),
    drawHose('60 -110 20, 128 -84 20, 140 0 20', SLATE, 7),
  ];
}

function drawFacade(): Drawing {
  const facade = nestFrame(WORKS, [10, -30, 80], [], 0.76);
  const mawPath = 'M-88 130L-92 36L-60 14H60L92 36L88 130Z';
  const glazing = addMirror(strokePath('M48 -60V-12M78 -70V-18', INK, 2));
  const decal = [
    drawWindows(42, -140, 3),
    drawGlowingEyes('M18 -30L108 -70L100 -22L30 -10Z', '#FFC21E'),
    glazing,
    outlinePath(mawPath, createLampGradient('#FF7A22'), INK, 6),
    drawTeeth(12, 84, 7, 38),
  ];
  return [
    drawPlate(facade, 'M0 -186L126 -104 126 130 -126 130 -126 -104Z', 110, { ...BRICK, decal }),
    drawPlate(
      nestFrame(facade, [0, 0, 14]),
      'M0 -208L152 -108 140 -92 0 -180 -140 -92 -152 -108Z',
      40,
      createMatteMaterial(SNOW.base),
    ),
    drawPlate(
      nestFrame(facade, [0, 0, 20]),
      'M-140 -112L0 -58 140 -112 132 -86 0 -30 -132 -86Z',
      20,
      { ...SLATE, hasRivets: true },
    ),
    drawPlate(
      nestFrame(facade, [0, 140, 40]),
      'M-130 -60L-104 -84 -92 -24 -70 -22 -58 -52 -44 -20 -30 -20 -18 -46 -6 -20 6 -20 18 -46 30 -20 44 -20 58 -52 70 -22 92 -24 104 -84 130 -60 116 14 60 44 -60 44 -116 14Z',
      44,
      {
        ...SLATE,
        bevel: 3,
        decal: strokePath('M-60 0v24M-30 2v28M0 2v28M30 2v28M60 0v24', '#FFA23E', 8),
      },
    ),
  ];
}

function drawCranes(): Drawing {
  return [
    drawLattice('-200 -20 36, -268 -280 24', 7, CRANE),
    drawLattice('-268 -280 24, -334 -220 16', 3, CRANE),
    drawJoint([-268, -280, 0], 20),
    strokePath('M-334 -220V-170', INK, 4),
    drawDebris('-328 -74 56, -346 -24 14, -316 0 10', WOOD),
    drawCottages('-332 -88 50'),
    [-1, 1].map((side) =>
      drawPlate(
        createFrame([-332, -166, 0]),
        `M0 -8L${side * 40} 16 ${side * 48} 66 ${side * 20} 104 ${side * 32} 62 ${side * 26} 28 0 14Z`,
        10,
        STEEL,
      ),
    ),
    drawLattice('220 20 40, 296 -230 28', 6, CRANE),
    drawLattice('296 -230 28, 352 -150 16', 4, CRANE),
    drawJoint([296, -230, 0], 22),
    drawChain('352 -150 11, 348 -80 11, 336 -20 11', 11),
    drawBall([332, 18, 40], 44, SLATE),
  ];
}

export default function drawWholeWorks(): Drawing {
  return [
    drawHalo(),
    drawPlume('-260 250 170, 0 230 220, 260 250 170', createTones('#F5884A'), 7),
    drawSnowbank(0, 340, 764, 84),
    fillPath(createEllipse(-216, 346, 80, 14), SNOW.deep),
    assembleMachine([
      drawChimneys(),
      drawCranes(),
      drawLeg([-40, 150, -200], [-90, 216, -220], [-70, 318, -220]),
      drawLeg([80, 150, -200], [110, 210, -220], [84, 318, -220]),
      drawLeg([-170, 110, -60], [-316, 130, -60], [-334, 326, -60]),
      drawLeg([190, 110, -60], [320, 150, -60], [334, 324, -60]),
      drawWorkshops(),
      drawLeg([-90, 140, 40], [-176, 104, 130], [-226, 262, 260]),
      drawLeg([100, 160, 40], [200, 180, 100], [216, 338, 110]),
      drawFacade(),
      drawCanteen(nestFrame(WORKS, [186, 88, 50], [], 0.8)),
    ]),
    drawCottages(
      '-110 352 26, -66 366 30, -14 350 24, 30 372 32, 86 356 26, 128 368 24, -236 352 24, -196 356 26',
    ),
    drawPines('-300 364 26, -140 372 28, 60 346 22, 286 364 28, 304 360 20'),
    drawLensFlare(-72, -102, 80, '#FFD23E'),
  ];
}
