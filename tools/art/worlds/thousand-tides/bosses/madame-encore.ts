import {
  addContour,
  createEllipse,
  createRadialGradient,
  createStar,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import {
  BONE,
  BRASS,
  createMaterial,
  drawForm,
  drawForms,
  drawJoinedLimbs,
} from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb, createStripe } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFin, drawIrisEye, drawScales } from '../parts/creatures';
import { drawBeads, drawMusicNote, IRON } from '../parts/props';
import { drawShip } from '../parts/ships';
import { drawSeaPatch } from '../parts/water';

const RIM = '#9CFFF4';
const SKIN = { ...createMaterial('#D8F0F4', RIM), shadow: '#8CA8D8' };
const HAIR = createMaterial('#F0488C', '#FFC0E0');
const DARK_HAIR = createMaterial('#B02C80', '#FFA0D0');
const TAIL = createMaterial('#20BCB0', RIM);
const GOWN = createMaterial('#6C3CC8', '#E0B0FF');
const TAIL_SPINE =
  '26 20 66, 26 84 118, -44 160 122, -56 240 98, 50 284 76, 180 256 50, 238 180 22';

function drawBackHair(): Drawing {
  return [
    drawForm(
      'M-60-270C40-340 130-280 170-210C200-160 260-190 290-150Q250-160 236-136C280-110 330-120 352-60Q310-84 276-70C310-30 290 20 330 50C250 56 240 0 200-10Q200 50 226 84C150 70 140 10 100-10L-60-20Q-110 10-150-6Q-110-30-110-70Q-140-70-160-96C-90-110-130-220-60-270Z',
      DARK_HAIR,
      26,
      {
        lines: 'M110-220C150-130 220-150 270-72M90-150C120-70 200-80 250 6M90-80Q150-50 180 30',
        lights:
          'M120-250C160-210 170-160 236-164C180-140 140-190 120-250ZM150-120C200-100 250-80 270-10C230-70 190-80 150-120Z',
      },
    ),
    drawForms(
      [
        '60 -250 50, 130 -190 50, 170 -90 44, 250 -30 26, 270 40 0',
        '50 -200 40, 96 -100 46, 130 -10 34, 196 30 0',
        '-60 -220 30, -84 -130 36, -90 -40 30, -150 26 0',
      ].map(createLimb),
      HAIR,
      14,
    ),
  ];
}

function drawTail(): Drawing {
  return [
    drawFin('M228 186L246 190', 'M160 80Q210 30 290 20', 5, GOWN, '#70F8E8'),
    drawFin('M236 178L244 198', 'M300 70Q390 120 376 230', 6, GOWN, '#70F8E8'),
    drawForm(createLimb(TAIL_SPINE), TAIL, 28, {
      pattern: [
        fillPath(createStripe(TAIL_SPINE, 0.2, 0.24), '#C8FFE0', 0.6),
        drawScales([-130, 40, 260, 340], 26, TAIL.deep),
      ],
      glints: 'M-84 150Q-106 190-96 230',
    }),
  ];
}

function drawTorso(): Drawing {
  const shoulderFin = drawFin('M10 16L20-10', 'M-56 20Q-56-44 6-48', 5, GOWN, '#FF98D8');
  return [
    drawForm(
      'M-22-150H22Q20-118 40-112Q76-108 84-86L62-40L52 20H-4L-46-40L-76-76Q-70-102-38-106Q-18-114-22-150Z',
      SKIN,
      12,
      { shadows: 'M-24-150H24V-134L-20-116Z', lines: 'M-46-96L-14-90M12-92L50-100' },
    ),
    drawForm(
      'M-56-58Q-34-84-6-58Q30-90 68-64Q66-20 54 14Q72 34 80 62L14 96L-30 52Q-8 30-8 10Q-54-18-56-58Z',
      GOWN,
      20,
      {
        pattern: strokePath('M-56-56Q-34-82-6-56Q30-88 68-62M-6-56Q18 0 14 90', BRASS.base, 6),
        lines: 'M-30-24Q4 10-6 60M44-30Q32 14 50 66',
        glints: 'M-44-50Q-38-62-26-62M14-54Q28-68 44-66',
      },
    ),
    drawFin('M-10 34L14 70', 'M-104 70Q-70 124 0 126', 5, GOWN, '#FF98D8'),
    drawFin('M14 70L62 30', 'M24 132Q110 136 144 66', 6, GOWN, '#FF98D8'),
    drawBeads('M-10 32Q14 96 62 28', 9, 7, BONE),
    drawAt(-62, -84, -30, 1, shoulderFin),
    drawAt(70, -90, 30, 1, flipHorizontally(shoulderFin)),
    drawBeads('M-24-116Q0-76 28-118', 7, 6, BONE),
  ];
}

function drawArms(): Drawing {
  const conch = [
    drawForm(
      'M0 84L-14 44L-26 42L-20 24L-40 14L-28 0L-54-20L-30-26L-40-54L-14-42L-6-72L8-46L34-56L28-30L48-16L28-2Q14 30 0 84Z',
      BONE,
      9,
      {
        lines: 'M-28 0Q0 16 28-2M-20 24Q0 32 16 24',
        pattern: strokePath(
          'M-2-20C8-28 12-10-2-6C-22-6-20-36 0-38C24-38 28-8 10 2',
          BRASS.shadow,
          4,
        ),
      },
    ),
  ];
  return [
    drawJoinedLimbs(['66 -92 40, 116 -112 34, 160 -138 26'], SKIN, 10),
    drawJoinedLimbs(
      [
        '140 -124 32, 166 -144 30, 194 -190 27, 218 -236 17',
        '218 -236 17, 232 -262 32',
        '222 -262 12, 204 -280 10, 200 -306 0',
        '228 -272 11, 230 -304 9, 244 -336 0',
        '236 -272 11, 254 -302 9, 278 -326 0',
        '242 -266 10, 268 -286 8, 298 -298 0',
        '244 -258 9, 270 -262 8, 294 -258 0',
      ],
      GOWN,
      7,
      { glints: 'M164-156L198-214' },
    ),
    drawBeads('M202-232L226-220', 3, 6, BONE),
    drawJoinedLimbs(['-60 -84 40, -100 -56 34, -140 -30 27'], SKIN, 10),
    drawAt(-132, -190, 10, 0.95, conch),
    drawJoinedLimbs(
      [
        '-124 -40 31, -148 -28 30',
        '-148 -28 30, -156 -70 28, -150 -116 17',
        '-150 -116 18, -146 -134 30',
        '-148 -146 11, -128 -146 10, -116 -136 4',
        '-146 -134 11, -130 -132 10, -120 -122 4',
        '-156 -136 9, -178 -146 8, -192 -170 0',
      ],
      GOWN,
      7,
      { glints: 'M-162-44Q-168-76-158-104' },
    ),
  ];
}

function drawHead(): Drawing {
  return [
    drawFin('M52-2L50 24', 'M120-44Q128 4 98 40', 4, TAIL, '#FFFFFF'),
    drawForm('M-56-40C-60-10-62 14-54 34Q-42 66-14 86Q36 66 56 22L60-40Q0-90-56-40Z', SKIN, 7, {
      pattern: [
        fillPath('M-60-50H60V-10L30-26L-10-30L-60-14Z', SKIN.shadow, 0.7),
        fillPath('M4 4Q20-26 58-20V-10ZM-22 6Q-34-20-58-18V-6Z', GOWN.base, 0.8),
        fillPath('M56 20L28 40L24 70L56 50Z', SKIN.shadow, 0.6),
        fillPath(createEllipse(20, 32, 2.4), INK),
      ],
      lines: 'M-15 20Q-20 27-14 29',
    }),
    outlinePath('M-26 40Q-12 40 8 35Q6 62-11 65Q-25 60-26 40Z', '#601034', '#C01850', 4.5),
    fillPath('M-20 57Q-8 48 2 54Q-8 72-20 57Z', '#FF7890'),
    fillPath('M-24 41L6 37L2 48L-1 42L-19 44L-22 50Z', '#FFFFFF'),
    drawIrisEye({
      outline: 'M6 6Q22-10 52-11Q46 12 28 13Q14 13 6 6Z',
      lash: 'M0 10Q22-12 68-16',
      iris: [26, 0, 12],
      color: '#FFB018',
      pupilRatio: 0.3,
    }),
    drawIrisEye({
      outline: 'M-24 8Q-36-6-57-8Q-54 13-40 14Q-30 14-24 8Z',
      lash: 'M-20 12Q-36-8-70-12',
      iris: [-38, 2, 11],
      color: '#FFB018',
      pupilRatio: 0.3,
    }),
    drawFin('M-16-76L36-76', 'M-50-112Q10-156 76-108', 6, BRASS, '#FFFFFF'),
    drawForm(
      'M-10-2Q-28-22-24-48Q-34-30-52-18Q-50-30-48-38Q-62-10-58 20Q-58 56-40 84C-96 44-86-20-76-48C-60-100 0-104 30-92C84-82 92-20 72 20Q62 66 88 104C36 80 58 20 54-16Q42-24 36-44Q34-30 38-20Q12-28 4-52Q-8-30-10-2Z',
      HAIR,
      12,
      {
        lines: 'M-24-48Q-22-76-4-94M4-52Q4-76 8-94M36-44Q36-70 22-90M-48-38Q-44-70-20-90',
        lights:
          'M-72-44L-60-70L-40-74L0-80L44-74L72-46L58-54L54-44L42-62L26-54L16-68L-6-56L-14-68L-34-54L-42-62L-58-44L-62-54Z',
      },
    ),
    drawLines('M2-12Q22-30 48-28M-22-10Q-34-24-54-24', 3, DARK_HAIR.deep),
    drawBeads('M-26-92Q12-104 48-84', 6, 6, BONE),
  ];
}

function drawRocks(): Drawing {
  return [
    drawAt(-270, 306, -20, 0.52, drawShip()),
    drawForm(
      'M-270 330L-226 220L-196 256L-150 170L-90 200L40 130L110 150L150 230L220 280L250 330Z',
      IRON,
      26,
      {
        shadows:
          'M-226 220L-216 330H-170L-196 256ZM-150 170L-136 330H-60L-90 200ZM110 150L80 220L130 330H200L150 230Z',
      },
    ),
  ];
}

export default function drawMadameEncore(): Drawing {
  const shockWave = createRadialGradient([
    [0.1, '#FFF0C8'],
    [0.5, '#58C8E0'],
    [1, '#3038A0'],
  ]);
  return [
    outlinePath(createStar(-50, -100, 280, 240, 18), shockWave, RIM, 4),
    [130, 176, 222].map((radius) =>
      strokePath(createEllipse(-50, -100, radius), '#FFFFFF', 900 / radius, 0.55),
    ),
    addContour([
      drawBackHair(),
      drawRocks(),
      drawAt(0, 322, 0, 0.94, drawSeaPatch()),
      drawTail(),
      drawArms(),
      drawTorso(),
      drawAt(0, -204, 12, 1.02, drawHead()),
      parseSpine('-250 -180 -24, -240 -10 16, -150 -296 12').map(([x, y, angle]) =>
        drawAt(x, y, angle, 0.85, drawMusicNote()),
      ),
    ]),
    drawFlare(-176, -214, 26, '#FFF0B0'),
  ];
}
