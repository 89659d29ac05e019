import {
  addContour,
  addMirror,
  createEllipse,
  createLinearGradient,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawSkyline } from '../../../parts/buildings';
import { sampleCurve } from '../../../parts/curves';
import {
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
} from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawClockHalo, drawHourHand } from '../parts/clockHalo';
import { drawVillainEye } from '../parts/villainFaces';

const RIM = '#A8E8FF';
const MOON = createTintedMaterial('#FFFFFF', '#C0C0F8', RIM);
const HAIR = createTintedMaterial('#D0D8FF', '#7878E8', '#FFFFFF');
const ROBE = createMaterial('#3838A8', RIM);
const SLEEVE = createMaterial('#8058E0', RIM);
const WALL = createMaterial('#8880C0', RIM);
const LAMPLIGHT = '#FFD060';
const FEATHER_ROWS = [
  { color: '#3C38B0', length: 190, count: 10 },
  { color: '#6468E0', length: 122, count: 10 },
  { color: '#B4BCFF', length: 60, count: 12 },
];

function drawWing(): Drawing {
  const feathers = FEATHER_ROWS.map(({ color, length, count }) =>
    sampleCurve('M70-70C190-70 200-170 250-250', count).map(({ point, ratio }) =>
      drawAt(...point, 84 - ratio * 136, (length / 100) * (1 - 0.14 * ratio), [
        outlinePath(
          'M0-9Q56-18 100-6Q66 15 0 9Z',
          createLinearGradient(
            [
              [0.3, mixColors(color, '#141050', 0.5)],
              [0.75, color],
              [1, mixColors(color, RIM, 0.7)],
            ],
            0,
          ),
          '#14104C',
          1.4,
        ),
        length > 150 && fillPath(createStar(78, -3, 4.4, 1.1), '#FFFFFF'),
      ]),
    ),
  );
  return [
    feathers,
    drawForm(createLimb('60 -70 34, 160 -96 30, 214 -180 22, 262 -276 2'), HAIR, 7),
  ];
}

function drawRobe(): Drawing {
  return drawForm(
    'M-84-96Q0-130 84-96Q70-20 60 20Q130 130 270 150Q340 160 376 120Q370 200 300 220Q350 240 380 226Q360 300 300 330H-300Q-366 300-380 240Q-340 256-296 230Q-366 210-374 140Q-330 176-260 160Q-130 130-60 20Q-70-20-84-96Z',
    ROBE,
    26,
    {
      pattern: [
        drawGlow(0, 330, 560, 200, '#FF98E8', 1),
        drawLines('M-340 190Q-200 240-90 130M340 176Q200 230 110 110', 16, '#70E8F0', 0.5),
        drawSparks(2, 60, [-370, 60, 370, 300], '#E0E8FF'),
      ],
      lines: 'M-60 60Q-140 200-296 230M60 60Q150 200 300 220',
    },
  );
}

function drawHair(): Drawing {
  return drawForm(
    'M-56-266Q-10-304 44-274Q84-230 76-170Q84-120 130-90L50-50H-50Q-110 20-220 30Q-290 40-320 100Q-330 20-250-8Q-310-10-350 20Q-320-50-220-52Q-110-70-88-160Q-92-220-56-266Z',
    HAIR,
    14,
    {
      shadows: 'M-56-220H56Q56-130 76-70H-76Q-56-130-56-220Z',
      lines: 'M-80-130Q-120-30-250-8M-90-70Q-140-10-220 10',
      glints: 'M-110-100Q-150-46-240-38',
    },
  );
}

function drawBodice(): Drawing {
  return [
    drawForm('M-17-150H17L20-116L66-100L0-40L-66-100L-20-116Z', MOON, 8, {
      shadows: 'M-20-150H20V-130L0-112L-20-128Z',
    }),
    addMirror(
      drawForm('M0-50L30-96L70-116Q110-118 140-140Q130-84 84-72L40-66L0-20Z', ROBE, 8, {
        pattern: strokePath('M0-50L30-96L70-116Q110-118 140-140', BRASS.base, 11),
      }),
    ),
    drawForm(createStar(0, -66, 20, 7), BRASS, 4),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm('M-56-50Q0-100 56-50Q64 0 52 34Q36 68 0 92Q-36 68-52 34Q-64 0-56-50Z', MOON, 9, {
      pattern: addMirror([
        fillPath('M8 10Q26-18 60-14L50 0Z', '#9880F0'),
        drawLines('M8-10Q30-26 54-24', 3, '#5848C0'),
        fillPath(createStar(34, 30, 8, 2), '#6858E0'),
      ]),
      lines: 'M-4 36L4 38',
    }),
    addMirror(drawAt(29, 8, -2, 0.82, drawVillainEye('sly', '#FFB020'))),
    outlinePath('M-17 54Q-5 56 0 58Q5 56 17 53Q2 70-17 54Z', '#8060D8', '#382880', 1.6),
    addMirror(
      drawForm('M0-84Q64-92 74-30Q80 40 58 100Q66 30 54-20Q16-32 0-62Z', HAIR, 7, {
        glints: 'M20-70Q46-62 56-34',
      }),
    ),
    drawForm(
      'M-62-150Q-56-92 0-90Q56-92 62-150Q92-64 0-56Q-92-64-62-150Z',
      createTintedMaterial('#FFECA0', '#F0A840', '#FFFFFF'),
      8,
    ),
    fillPath(createStar(0, -30, 13, 4), '#5848C0'),
  ];
}

function drawLitHouse(): Drawing {
  return [
    drawForm('M-36 0V-62H36V0ZM14-80V-108H26V-70Z', WALL, 8),
    drawForm('M-46-58L0-102L46-58Z', SLEEVE, 6),
    drawGlow(0, -32, 44, 40, LAMPLIGHT, 0.9),
    fillPath('M-15-50H15V-14H-15Z', '#FFF0A8'),
    fillPath(`${createEllipse(0, -33, 5)}M-9-14Q-9-28 0-28Q9-28 9-14Z`, '#603848'),
  ];
}

function drawBellJar(): Drawing {
  const glass = 'M-62 0V-84C-62-156 62-156 62-84V0Z';
  return [
    fillPath(glass, '#16144C'),
    drawLitHouse(),
    outlinePath(
      glass,
      createLinearGradient(
        [
          [0, RIM, 0.5],
          [0.3, RIM, 0],
          [0.8, RIM, 0],
          [1, RIM, 0.5],
        ],
        0,
      ),
      '#E0F8FF',
      3,
    ),
    drawLines('M-50-50Q-56-114-16-126', 7, '#FFFFFF'),
    drawForms([createRectangle(-70, -4, 140, 14, 6), createEllipse(0, -146, 10)], BRASS, 4),
  ];
}

function drawArms(): Drawing {
  const cuff = outlinePath(createEllipse(0, 0, 24, 44), '#14104C', BRASS.base, 6);
  const cradle =
    'M-132 96Q-100 120-64 160Q0 176 56 164L98 132Q108 130 104 142L70 182L108 164Q118 166 110 174L66 202L88 200Q96 204 86 210Q0 232-66 204Q-110 170-152 124Z';
  return [
    drawForm(
      'M-76-84Q-124-84-146-30Q-200 10-206 80Q-216 160-176 226Q-166 160-120 130Q-100 30-66-20Z',
      SLEEVE,
      18,
      { lines: 'M-116-30Q-130 20-160 56M-184 80Q-192 140-178 190' },
    ),
    drawAt(-146, 104, 36, 1, cuff),
    drawForm(cradle, MOON, 9, { lines: 'M70 182Q40 196 0 194M66 202Q30 212-10 208' }),
    drawAt(0, 160, 0, 1.16, drawBellJar()),
    drawForm(createLimb('-92 160 34, -62 176 26, -30 170 18, -10 156 4'), MOON, 5),
    drawForm('M76-84Q140-90 206-26Q226 80 190 190Q170 100 130 40L120-20L66-20Z', SLEEVE, 20, {
      lines: 'M170-20Q196 60 190 150',
    }),
    drawAt(140, -6, -10, 1, cuff),
    drawForm(
      'M142-24Q100-44 62-38L20-36L-22-16Q-28-8-16-10L24-20L-12 6Q-14 16-4 10L36-10L20 22Q22 32 28 24L54-4Q70 0 78 2L62 30Q66 38 72 30L104 4L146 10Z',
      MOON,
      6,
      { lines: 'M24-20L52-24M36-10L58-14' },
    ),
  ];
}

function drawRooftops(): Drawing {
  return [
    drawSkyline(9, [-350, 270, 360, 368], 36, '#201C60', '#383888'),
    parseSpine(
      '-300 366 0.5, -190 372 0.66, -70 368 0.44, 60 372 0.58, 190 368 0.46, 300 370 0.62',
    ).map(([x, y, scale]) => drawAt(x, y, 0, scale, drawBellJar())),
  ];
}

export default function drawFourInTheMorning(): Drawing {
  return [
    addContour([
      drawAt(0, 4, 0, 0.97, addMirror(drawWing())),
      drawClockHalo(),
      drawRobe(),
      drawHair(),
      drawArms(),
      drawBodice(),
      drawHourHand(),
      drawAt(-6, -204, -8, 1.02, drawHead()),
      drawRooftops(),
    ]),
    drawFlare(-88, -340, 22, RIM),
  ];
}
