import {
  addContour,
  addMirror,
  createEllipse,
  createRadialGradient,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawTeeth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import {
  BONE,
  createMaterial,
  drawForm,
  drawForms,
  drawJoinedLimbs,
  STEEL,
} from '../../../parts/form';
import { parsePoints, parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb, repeatAlongSpine } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFingerBones, drawPlumes } from '../parts/creatures';
import { drawBeads, drawEpaulette } from '../parts/props';
import { drawShip, type ShipStyle } from '../parts/ships';
import { drawSeaPatch, FOAM, SEA } from '../parts/water';

const GHOST_LIGHT = '#68FFD0';
const SKULL = { ...createMaterial('#E8F4E0', GHOST_LIGHT), shadow: '#709CA4' };
const COAT = createMaterial('#2C4C9C', GHOST_LIGHT);
const OLD_GOLD = createMaterial('#D8B850', GHOST_LIGHT);
const KELP = createMaterial('#1C7868', GHOST_LIGHT);
const EEL = createMaterial('#A8C838', '#F0FFB0');
const DEEP_SEA = createMaterial('#14809C', GHOST_LIGHT);
const GHOST_SHIP: ShipStyle = {
  hull: createMaterial('#38587C', GHOST_LIGHT),
  sail: createMaterial('#C8F8EC'),
  lightColor: GHOST_LIGHT,
  isTorn: true,
};

function drawWheelHalo(): Drawing {
  const spoke = drawForm('M-6-120V-272Q-18-296-7-314H7Q18-296 6-272V-120Z', OLD_GOLD, 5);
  const depths = createRadialGradient([
    [0.2, '#D8FFF0'],
    [0.6, '#28C0B0'],
    [1, '#105078'],
  ]);
  return drawAt(0, -70, 0, 1, [
    fillPath(createEllipse(0, 0, 256), depths),
    range(15, 360, 30).map((angle) => drawAt(0, 0, angle, 1, spoke)),
    strokePath(createEllipse(0, 0, 256), OLD_GOLD.line, 30),
    strokePath(createEllipse(0, 0, 256), OLD_GOLD.shadow, 24),
    strokePath(createEllipse(-2, -3, 256), OLD_GOLD.base, 12),
  ]);
}

function drawCoat(): Drawing {
  const ribs = [0, 32, 64, 96].map((y) =>
    createLimb(`4 ${y} 13, ${40 - y / 8} ${y + 14} 15, ${74 - y / 3} ${y - 4} 9`),
  );
  return [
    addMirror(
      drawForm('M40-20L70-130L150-170Q130-90 130-20Z', COAT, 12, {
        pattern: strokePath('M70-130L150-170Q130-90 130-20', OLD_GOLD.base, 14),
      }),
    ),
    drawForm(
      'M-190-30Q0-90 190-30C230 60 230 160 300 270L240 250L230 310H-230L-244 250L-300 266C-230 160-230 60-190-30Z',
      COAT,
      40,
      {
        pattern: [
          fillPath('M-80-60H80L40 200H-40Z', '#0C2848'),
          drawGlow(0, 60, 100, 130, GHOST_LIGHT, 1),
        ],
      },
    ),
    addMirror(drawForms(ribs, SKULL)),
    drawForm(createLimb('0 -70 30, 0 10 20, 0 120 8'), SKULL, 6),
    addMirror([
      drawForm('M64-56L140-30L116 10L134 30L36 220Q76 70 64-56Z', createMaterial('#C8DCE0'), 12, {
        pattern: strokePath('M64-56L140-30L116 10L134 30L36 220', OLD_GOLD.base, 14),
      }),
      drawBeads('M96 0Q92 60 74 110', 4, 7, OLD_GOLD),
    ]),
  ];
}

/** He serves a living ship on a dinner plate. */
function drawPlatterArm(): Drawing {
  return [
    drawForm(
      'M-150-30L-240-30Q-280 50-290 130L-312 150L-284 170L-256 250H-120Q-150 170-140 100Z',
      COAT,
      26,
      { lines: 'M-180 20Q-170 70-186 110' },
    ),
    drawForm(createEllipse(-186, 246, 70, 46), OLD_GOLD, 10, {
      pattern: fillPath(createEllipse(-186, 242, 52, 30), COAT.deep),
    }),
    drawForm(createEllipse(-220, 150, 146, 40), STEEL, 9, {
      pattern: outlinePath(createEllipse(-220, 146, 110, 24), SEA.base, FOAM.base, 4),
    }),
    drawAt(-232, 146, -4, 0.38, drawShip()),
    [
      '-206 246, -286 226, -344 190, -350 140',
      '-196 250, -246 236, -286 208, -284 160',
      '-184 254, -198 240, -218 216, -212 166',
      '-170 250, -150 238, -138 208, -146 164',
      '-160 246, -100 222, -70 184, -84 146',
    ].map((joints) => drawFingerBones(joints, SKULL)),
  ];
}

function drawCandelabrumArm(): Drawing {
  const candle = [
    drawForm('M-9 0V-40H9V0Z', BONE, 5),
    drawForm('M-19-2H19L8 12H-8Z', OLD_GOLD, 4),
    outlinePath('M0-42C-30-50-12-80 4-108C2-84 30-54 0-42Z', '#FFFFFF', GHOST_LIGHT, 6),
  ];
  return [
    drawForm(
      'M150-30H240L254 70L346 84Q350 150 316 200L322 250L294 218L280 262L262 212L232 226Q160 150 150-30Z',
      COAT,
      28,
      {
        lines: 'M254 70Q244 120 262 160M220 100Q226 140 250 170M300 110Q306 150 290 186',
        pattern: strokePath(
          'M150-30Q160 150 232 226L262 212L280 262L294 218L322 250',
          OLD_GOLD.base,
          12,
        ),
      },
    ),
    drawForm('M252 30L352 48L346 92L246 72Z', OLD_GOLD, 10),
    drawAt(306, -70, 4, 1, [
      drawJoinedLimbs(
        ['0 110 16, 0 0 13, 0 -70 12', '-52 -44 10, -40 -4 11, 0 10 12, 40 -4 11, 52 -44 10'],
        OLD_GOLD,
        5,
      ),
      parsePoints('-52 -50, 0 -80, 52 -50').map((point) => drawAt(...point, 0, 1, candle)),
    ]),
    ['336 30, 298 30, 270 18', '338 10, 298 6, 268 -4', '336 -10, 300 -18, 272 -28'].map((joints) =>
      drawFingerBones(joints, SKULL),
    ),
  ];
}

function drawSkull(): Drawing {
  return [
    drawPlumes('M-70-50L-60 0', 'M-150-10Q-140 70-90 110', 4, 30, -12, KELP),
    drawPlumes('M70-50L60 0', 'M166-10Q150 70 96 110', 4, 30, 12, KELP),
    drawForm('M-62 30H64L58 88L20 140L-6 146L-30 138L-58 88Z', SKULL, 12, {
      pattern: fillPath('M-50 40H52L42 96L16 122H-24L-46 96Z', '#081028'),
    }),
    fillPath(
      'M-42 100L-34 84L-28 108L-20 96L-14 118L-4 102L4 118L12 96L20 108L28 84L38 100L16 126H-24Z',
      SKULL.base,
    ),
    drawTeeth('M-44 50Q-4 74 44 50', 7, 19, 13, SKULL),
    drawForm(
      'M-78-70H82Q90-24 78 2L96 22L62 34L50 54Q-4 76-50 54L-60 34L-94 22L-76 2Q-88-24-78-70Z',
      SKULL,
      18,
      {
        shadows: 'M-90-70H90V-46L4-22L-90-42ZM34 32L90 20L52 52ZM-34 32L-88 20L-50 52Z',
        lines: 'M30 16L24 34',
        pattern: fillPath('M-2 8L-14 40L-2 33L10 40ZM6-4L76-42L72 2L52 16L24 14Z', '#0C1C38'),
      },
    ),
    drawGlow(48, -6, 30, 20, GHOST_LIGHT, 0.9),
    outlinePath('M28-2L64-22Q62 6 44 6Z', '#FFFFFF', GHOST_LIGHT, 3),
    drawLines('M50-12C100-14 96-44 150-44', 8, GHOST_LIGHT),
    strokePath('M-84 4L40-56', INK, 6),
    drawEel(),
    drawForm('M-10-8L-74-34L-72 2L-50 18L-22 14Z', createMaterial('#303058'), 6, {
      pattern: fillPath(createStar(-46, -2, 13, 4), OLD_GOLD.base),
    }),
  ];
}

function drawEel(): Drawing {
  const spine = '-44 0 24, -76 36 26, -124 46 26, -156 14 25, -180 -16 28';
  return [
    drawForm(createLimb(spine), EEL, 8, {
      pattern: repeatAlongSpine(spine, 10, fillPath(createEllipse(0, 10, 16), EEL.deep)),
    }),
    drawTeeth('M-226-26L-200-18', 3, 10, 6),
    drawForm('M-166-20Q-180-50-208-42L-238-28L-196-16L-226 4Q-190 10-168-4Z', EEL, 7),
    outlinePath('M-210-28L-188-38Q-188-24-200-25Z', '#FF5040', INK),
  ];
}

/** His hat is the flagship that he went down with. */
function drawHat(): Drawing {
  const brim = 'M-196-96Q-120-84-70-112Q0-136 70-112Q120-84 196-100';
  return [
    drawAt(0, -88, 0, 0.4, drawShip(GHOST_SHIP)),
    drawForm(`${brim}Q160-34 84-44Q0-62-84-42Q-160-32-196-96Z`, COAT, 16, {
      pattern: [
        strokePath(brim, OLD_GOLD.base, 16),
        sampleCurve('M-136-66Q0-106 136-68', 9).map(({ point: [x, y] }) =>
          outlinePath(createRectangle(x - 7, y - 7, 14, 14), GHOST_LIGHT, COAT.line),
        ),
      ],
    }),
  ];
}

export default function drawDrownedAdmiral(): Drawing {
  const fleet = parseSpine('210 314 0.44, 30 320 0.4');
  return addContour([
    drawWheelHalo(),
    drawCoat(),
    drawCandelabrumArm(),
    drawPlatterArm(),
    addMirror(drawAt(192, -44, 14, 1.2, drawEpaulette())),
    drawAt(-4, -132, -8, 1.16, [drawSkull(), drawHat()]),
    drawGlow(90, 280, 200, 110, GHOST_LIGHT, 0.9),
    fleet.map(([x, y, scale]) => drawAt(x, y, 12, scale, flipHorizontally(drawShip(GHOST_SHIP)))),
    drawAt(0, 318, 0, 1.04, drawSeaPatch(DEEP_SEA)),
  ]);
}
