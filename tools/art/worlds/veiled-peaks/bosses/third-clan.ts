import {
  addContour,
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createStar,
  createSymmetricPath,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import {
  BRASS,
  createMaterial,
  drawForm,
  drawForms,
  drawLimbs,
  type Material,
} from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { listSpikes } from '../../../parts/outlines';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawSharpEye } from '../parts/face';
import { drawCrag, drawKeep, drawPine } from '../parts/landscape';
import { drawClaw, drawWrappedLimb } from '../parts/limbs';
import { CRIMSON, drawCloudCurl } from '../parts/props';

const RIM = '#FFB45C';
const CLOAK = createMaterial('#52449A', RIM);
const ARMOUR = createMaterial('#A82848', RIM);
const GAUNTLET = createMaterial('#8C80C0', '#FFE0A0');
const LARCH = createMaterial('#4CB070', '#E0FFB0');
const SLATE = createMaterial('#94A4C4', '#FFFFFF');
const MIST = createMaterial('#E0CCF0', '#FFE0B0');

function drawEclipse(): Drawing {
  const blade = drawForm('M0-366L14-326L5-310V-290H-5V-310L-14-326Z', BRASS, 5);
  return drawAt(0, -20, 0, 1, [
    range(-52, 53, 13).map((angle) => drawAt(0, 0, angle, 1, blade)),
    fillPath(
      createEllipse(0, 0, 316),
      createRadialGradient([
        [0.62, '#FFF4C0'],
        [0.88, '#FF9838'],
        [1, '#C82848'],
      ]),
    ),
    strokePath(createEllipse(0, 0, 316) + createEllipse(0, 0, 296), '#FFE8A0', 2.5),
  ]);
}

/** The cloak is a mountain, and its opening shows the town that nobody has counted. */
function drawCloak(): Drawing {
  const opening = 'M0-10Q30 160 130 340H-130Q-30 160 0-10Z';
  return [
    drawForm(
      'M-110-110H110L160 20L176 110L214 160L260 330Q0 370-260 330L-220 190L-180 130L-160 20Z',
      CLOAK,
      40,
      {
        shadows:
          'M70 0L110 130L100 180L170 340H270L160 20ZM-80 20L-130 170L-120 220L-170 340L-90 200Z',
        lights:
          'M-160 20L-90 0L-104 60L-122 44L-134 110L-150 90L-180 130ZM-220 190L-170 160L-176 220L-196 204L-226 270ZM90 20L150 30L160 110L134 76L124 100Z',
        pattern: [
          drawLines('M-76 60Q-96 180-150 340M96 130Q116 230 160 340', 9, '#B8E8FF'),
          drawCopies(
            '-120 190 0 0.26, -176 300 0 0.3, 140 200 0 0.28, 176 300 0 0.3, 76 110 0 0.2',
            drawPine('#1C2850', '#60C8A8'),
          ),
        ],
      },
    ),
    outlinePath(
      opening,
      createLinearGradient([
        [0, '#FFF0B0'],
        [0.5, '#FF8040'],
        [1, '#902858'],
      ]),
      BRASS.base,
      6,
    ),
    clipToPath(
      opening,
      drawCopies(
        '0 230 0 0.34, -52 300 0 0.28, 54 304 0 0.3, 0 340 0 0.3',
        drawKeep('#38204C', '#FFD890'),
      ),
    ),
    drawForm('M-96-100H96L80-10L0 50L-80-10Z', ARMOUR, 22, {
      pattern: strokePath('M-96-100L-80-10L0 50L80-10L96-100M-84-40L0 18L84-40', BRASS.base, 7),
    }),
  ];
}

function drawPauldron(): Drawing {
  const plate = drawForm('M-50-22Q20-34 60-14Q84-10 104-32Q98 14 60 20L-50 14Z', ARMOUR, 10, {
    pattern: strokePath('M104-32Q98 14 60 20L-50 14', BRASS.base, 10),
  });
  return drawCopies('140 -52 24 0.9, 132 -80 14 1, 118 -108 4 1.05', plate);
}

function drawPuppeteerArm(): Drawing {
  return [
    drawForm(
      'M120-90Q220-90 300-130L330-80Q300 10 240 70L226 30L190 80L170 30L130 40Z',
      CLOAK,
      26,
      { lines: 'M270-80Q250-20 226 30M210-50L172 30' },
    ),
    drawWrappedLimb('312 -104 66, 300 -60 70, 280 -16 52', ARMOUR),
    drawForms(listSpikes('M330-120L326-56', 3, 46, 20, -120, -6), BRASS, 5),
    drawAt(280, -16, 182, 1.1, drawClaw(GAUNTLET, BRASS)),
    drawForm('M248-30L314-18L304 24L278 48L252 16Z', BRASS, 9, {
      pattern: fillPath(createStar(280, 6, 18, 8), ARMOUR.base),
    }),
  ];
}

function drawCaptivePeak(rock: Material): Drawing {
  return [
    drawNeon(
      'M204 118L232 236M252 152L256 190M304 162L286 190M352 136L304 216M358 76L314 236',
      '#FFB040',
      1.8,
    ),
    addContour(
      [
        drawAt(272, 262, 0, 0.5, applyTransform('scale(1.9 1)', drawCrag(rock))),
        drawAt(272, 264, 0, 0.3, drawKeep(rock.shadow, rock.light)),
      ],
      2,
    ),
  ];
}

function drawClanMask(material: Material): Drawing {
  return drawForm(createSymmetricPath('M0-50Q40-50 42-6Q38 40 0 58'), material, 12, {
    pattern: [
      addMirror(fillPath('M7-2L34-16Q30 6 7-2ZM4-14L34-32L32-24Z', INK)),
      fillPath('M-20 36Q0 14 20 36Q0 28-20 36Z', INK),
    ],
    lines: 'M0-6L-4 16',
  });
}

function drawHead(): Drawing {
  const eye = drawSharpEye({ iris: '#FF5020', sclera: '#FFF0A0', openness: 0.62 });
  return [
    drawAt(-104, 12, -18, 0.96, drawClanMask(LARCH)),
    drawAt(104, 12, 18, 0.96, drawClanMask(SLATE)),
    drawForm(createSymmetricPath('M0-92Q66-86 70-20Q70 50 0 98'), CLOAK, 16),
    fillPath(createSymmetricPath('M0-66L58-40L60 14L0 34'), '#140A28'),
    addMirror([drawGlow(32, -4, 44, 26, '#FF8030'), drawAt(31, -4, -14, 1.04, eye)]),
    drawAt(0, -40, -76, 0.66, eye),
    drawForm(createSymmetricPath('M0 8L16 24L62 12Q56 64 0 100'), BRASS, 13, {
      lines: 'M0 12L0 36',
      glints: 'M-52 24L-20 32',
    }),
    addMirror(
      fillPath(
        'M5 42L12 40L9 80L5 84ZM20 38L27 36L21 68L17 73ZM35 34L42 31L33 56L29 61Z',
        '#48142C',
      ),
    ),

    drawAt(0, -76, 0, 0.3, drawKeep(CLOAK.deep, CLOAK.base)),
    drawForm(createSymmetricPath('M0-96L50-96Q100-56 190-76Q160-36 80-44Q30-50 0-70'), CLOAK, 12, {
      pattern: addMirror([
        strokePath('M20-96L34-54M40-96L70-46M62-86L108-44M96-72L140-48', CLOAK.deep, 3),
        strokePath('M190-76Q160-36 80-44Q30-50 0-70', BRASS.base, 11),
      ]),
    }),
  ];
}

export default function drawThirdClan(): Drawing {
  return [
    drawEclipse(),
    addContour([
      drawLimbs(
        [
          '40 -130 40, 180 -190 44, 260 -200 16, 320 -260 44, 384 -270 0',
          '40 -120 30, 200 -150 30, 300 -176 30, 384 -170 0',
        ],
        CRIMSON,
        12,
      ),
      drawCloak(),
      drawPuppeteerArm(),
      drawAt(0, -60, 0, 1, flipHorizontally(drawPuppeteerArm())),
      addMirror(drawPauldron()),
      drawForm('M-84-140Q0-110 88-146Q100-90 0-52Q-96-86-84-140Z', CRIMSON, 16, {
        lines: 'M-70-110Q0-60 74-114',
      }),
      drawAt(-4, -180, -5, 1.04, drawHead()),
    ]),
    drawCaptivePeak(SLATE),
    drawAt(0, -60, 0, 1, flipHorizontally(drawCaptivePeak(LARCH))),
    drawCopies('-290 326 0 0.95, -150 350 0 0.8', drawCloudCurl(MIST)),
    flipHorizontally(drawCopies('-316 358 0 0.6, -170 350 0 0.8', drawCloudCurl(MIST))),
  ];
}
