import {
  addContour,
  addMirror,
  createEllipse,
  createLinearGradient,
  createStar,
  createSymmetricPath,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawEye, drawFist, drawOpenHand } from '../../../parts/anatomy';
import { drawSkyline } from '../../../parts/buildings';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawMist } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { createLimb } from '../../../parts/spines';
import { drawKey, drawKeyHalo } from '../parts/keys';

const RIM = '#6CFFDC';
const SHROUD = createMaterial('#D4D8EC', RIM);
const ROBE = createMaterial('#2E5C8E', RIM);
const STONE = createMaterial('#8C9CC0', RIM);
const BEDROCK = createMaterial('#8A6460', RIM);

function drawRobe(): Drawing {
  const cosmos = [
    drawGlow(30, 160, 220, 170, '#8A50F0', 0.8),
    drawGlow(90, 260, 200, 90, RIM, 0.6),
    drawSparks(2, 44, [-200, -20, 320, 350], '#FFFFFF'),
  ];
  return [
    drawForm(
      'M-130-80H160Q220 60 290 150Q330 200 380 206Q340 244 290 232Q310 290 356 320Q280 336 226 296Q220 346 240 376Q160 360 120 316Q80 366 10 376Q30 340 10 310L-150 250Q-170 80-130-80Z',
      ROBE,
      36,
      {
        pattern: cosmos,
        shadows:
          'M130 40Q190 200 290 232Q200 150 130 40ZM100 100Q130 240 226 296Q150 210 100 100ZM60 160Q70 260 120 316Q90 240 60 160Z',
      },
    ),
    drawGlow(20, 50, 130, 150, RIM, 0.9),
    fillPath(createStar(20, 30, 150, 30, 12), '#E8FFF8', 0.35),
    outlinePath(
      'M4 44C-36 14-12-30 20-30C52-30 76 14 36 44L56 136H-16Z',
      createLinearGradient([
        [0.3, '#FFFFFF'],
        [1, RIM],
      ]),
      BRASS.base,
      7,
    ),
  ];
}

function drawMantle(): Drawing {
  const cape =
    'M0-130Q120-136 206-92Q236-30 226 50L200 10L186 96L156 30L134 130L108 40L84 70Q70-20 0-50Z';
  const firs = sampleCurve('M96-96Q160-74 220-84', 9).map(
    ({ point: [x, y] }) => `M${x - 7} ${y}l7-22l7 22Z`,
  );
  const side = [
    drawForm(cape, createMaterial('#7048B0', RIM), 24, {
      pattern: strokePath(cape, BRASS.base, 13),
      shadows:
        'M60-110L230-90L226-50L190-56L200 10L170-50L140-54L156 30L116-56L96-64L108 40L70-70Z',
    }),
    drawForm('M70-112L104-152L120-136L154-184L178-138L196-150L236-76Q150-52 70-112Z', STONE, 12, {
      lights: 'M154-184L170-154L156-162L148-146L136-160ZM104-152L116-140L102-132L92-138Z',
      shadows: 'M154-184L162-120L146-70L200-70L178-138Z',
    }),
    outlinePath(firs.join(''), '#30A078', '#144848', 1.5),
  ];
  return drawAt(14, 0, -6, 1, addMirror(side));
}

function drawHead(): Drawing {
  const antler = drawForm(
    [
      '40 -60 22, 96 -90 17, 128 -140 12, 122 -186 0',
      '92 -88 13, 146 -92 9, 182 -128 0',
      '70 -76 13, 72 -126 9, 54 -164 0',
    ]
      .map(createLimb)
      .join(''),
    BONE,
    6,
  );
  const eyes = [
    drawAt(26, 0, -8, 0.53, drawEye(RIM, false)),
    drawAt(21, 28, 2, 0.32, drawEye(RIM, false)),
    drawAt(15, 48, 8, 0.2, drawEye(RIM, false)),
  ];
  return [
    addMirror(antler),
    drawForm(
      'M10-128Q66-90 82-20Q88 30 112 70Q60 110 0 132Q-60 110-110 72Q-86 30-80-20Q-62-90 10-128Z',
      SHROUD,
      20,
      {
        shadows: 'M-110 72L-70 30Q-50 90 0 112Q50 90 74 30L112 70L0 140Z',
        lines: 'M-70 30Q-66 70-30 104M74 30Q68 72 34 102M6-120Q-4-100 0-82',
      },
    ),
    outlinePath(
      createSymmetricPath('M0-78Q46-52 60 0Q54 60 0 104'),
      createLinearGradient([
        [0.4, '#080620'],
        [1, '#124858'],
      ]),
      BRASS.base,
      5,
    ),
    addMirror(eyes),
    drawFlare(0, -38, 26, '#FFE9A0'),
  ];
}

function drawFinger(): Drawing {
  return [
    drawForm('M-17 10L-24-44Q-30-56-22-66L-12-104H12L12-62Q20-52 16-40L21 10Z', STONE, 11, {
      lines: 'M-22-56Q-4-64 14-54M-20-46Q-4-52 14-44',
      pattern: strokePath('M-26-16Q0-24 24-16', BRASS.base, 10),
    }),
    drawForm('M-13-98Q-12-132 14-156Q8-124 13-98Q0-88-13-98Z', BRASS, 5),
  ];
}

function drawCityInHand(): Drawing {
  const fingers = parseSpine('-264 290 -32, -220 308 -20, -172 314 -6, -126 308 10');
  return [
    drawSkyline(4, [-290, 20, -70, 170], 30, '#E8A070', '#FFFBE0'),
    drawSkyline(9, [-326, 86, -40, 176], 28, '#44388C'),
    drawForm(
      'M-336 168Q-190 156-36 168L-56 200L-74 204L-90 240L-120 262L-200 284L-280 244L-292 210L-318 202Z',
      BEDROCK,
      16,
      {
        pattern: fillPath('M-340 150H-30V176Q-190 196-340 176Z', '#48B080'),
        lines: 'M-310 200Q-190 226-60 198',
      },
    ),
    drawAt(-92, 300, 34, 0.92, flipHorizontally(drawFinger())),
    fingers.map(([x, y, angle]) => drawAt(x, y, angle, 0.94, drawFinger())),
    drawForm(
      'M-284 294L-262 280L-242 298L-218 294L-196 308L-172 300L-148 308L-124 296L-104 298L-76 296Q-80 346-130 358Q-240 362-284 294Z',
      STONE,
      16,
      { lines: 'M-240 304L-200 344M-196 312L-172 348M-148 312L-144 348' },
    ),
  ];
}

function drawSleeves(): Drawing {
  return [
    drawForm(
      'M-180-60L-110-40Q-100 160-40 300L-90 374L-130 350L-190 376L-214 330L-270 340Q-270 120-180-60Z',
      ROBE,
      26,
    ),
    drawForm('M170-80L262-84Q284 60 268 190L240 130L222 170Q180 80 170-80Z', ROBE, 20, {
      lines: 'M230 0Q246 60 240 130',
      pattern: strokePath('M258-84Q280 60 264 190', BRASS.base, 14),
    }),
  ];
}

function drawKeyArm(): Drawing {
  return [
    drawAt(296, -70, 5, 1.66, drawKey(RIM)),
    drawAt(292, -52, 5, 0.96, drawFist(STONE)),
    drawFlare(318, -330, 40, '#FFE9A0'),
  ];
}

function drawMoonArm(): Drawing {
  return [
    drawForm(
      'M-190-70L-200-20Q-270-20-322-60Q-326-120-306-170L-278-166Q-280-120-274-88Z',
      STONE,
      14,
      { pattern: strokePath('M-330-134L-270-126M-330-114L-270-106', BRASS.base, 9) },
    ),
    drawAt(-292, -164, -2, 0.66, flipHorizontally(drawOpenHand(STONE, BRASS))),
    drawForm(createEllipse(-288, -236, 38), createMaterial('#FFF2C0'), 14, {
      pattern: fillPath(
        createEllipse(-300, -248, 9) + createEllipse(-278, -226, 6) + createEllipse(-304, -222, 4),
        '#D8C08C',
      ),
    }),
  ];
}

export default function drawPreviousTenant(): Drawing {
  return [
    drawKeyHalo(),
    addContour([
      drawMoonArm(),
      drawRobe(),
      drawSleeves(),
      drawMantle(),
      drawKeyArm(),
      drawAt(-4, -170, -11, 1, drawHead()),
      drawCityInHand(),
    ]),
    drawAt(250, 306, -4, 1, drawMist(SHROUD)),
    drawAt(70, 346, 2, 0.9, drawMist(SHROUD)),
  ];
}
