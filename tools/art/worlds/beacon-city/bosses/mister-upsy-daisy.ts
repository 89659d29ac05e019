import {
  addContour,
  applyTransform,
  createEllipse,
  createRadialGradient,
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
  createTintedMaterial,
  drawForm,
  drawForms,
  STEEL,
} from '../../../parts/form';
import { parsePoints } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawTaxi } from '../parts/streetProps';
import { drawGrin, drawTurnedEyes, drawVillainEye } from '../parts/villainFaces';
import { drawPosedHand } from '../parts/villainHands';

const RIM = '#A0FFE0';
const COAT = createMaterial('#1CA890', RIM);
const LINING = createMaterial('#E8408C', '#FFC0E0');
const WHITE = createTintedMaterial('#FFFFFF', '#C0B0EC', RIM);
const HAIR = createMaterial('#A868F0', '#F0D0FF');
const HAT = createMaterial('#54408C', RIM);

function drawDentist(): Drawing {
  const skin = createMaterial('#C88C60');
  return [
    drawForms(
      ['-6 20 18, -30 46 15, -22 74 11', '10 20 18, 34 40 15, 58 36 11'].map(createLimb),
      createMaterial('#58B8E0'),
      4,
    ),
    drawForm(
      'M-14-34L-44-44L-52-70L-40-72L-34-54H30L42-74L54-68L40-40L18-32L30 30H-26Z',
      WHITE,
      6,
      { lines: 'M0-40L2 28' },
    ),
    drawForm(createEllipse(0, -64, 16, 18), skin, 4, {
      pattern: [
        fillPath('M-18-62H18V-44H-18ZM-18-84H18V-75H-18Z', '#78D8F0'),
        fillPath(createEllipse(-6, -68, 2.4) + createEllipse(6, -68, 2.4), INK),
      ],
    }),
    drawForms([createEllipse(-47, -76, 7), createEllipse(50, -76, 7)], skin, 2),
    drawForm(
      'M62-116Q72-124 82-116Q100-124 102-104Q98-92 96-74Q88-70 84-92Q76-70 70-74Q68-92 58-102Z',
      WHITE,
      5,
    ),
  ];
}

function drawJuggledLoad(): Drawing {
  return [
    fillPath('M-250 130C-550-466 446-526 316 20C394-474-490-414-250 130Z', '#30D8B0'),
    fillPath('M-250 130C-530-449 429-509 316 20C411-491-510-431-250 130Z', '#E0FFF4'),
    addContour([
      drawAt(-292, -130, -62, 0.9, drawTaxi()),
      drawAt(-160, -306, -22, 0.76, drawTaxi()),
      drawAt(190, -300, 28, 0.86, drawTaxi()),
      drawAt(300, -64, 4, 0.82, drawDentist()),
    ]),
  ];
}

function drawUnicycle(): Drawing {
  const petals = range(0, 360, 30).map((angle) =>
    drawAt(0, 0, angle, 1, outlinePath('M0 0Q-18-46 0-62Q18-46 0 0Z', WHITE.base, WHITE.deep, 2)),
  );
  return [
    applyTransform('translate(70 292) rotate(-10) scale(0.84 1)', [
      petals,
      strokePath(createEllipse(0, 0, 72), HAT.base, 18),
      strokePath(createEllipse(0, 0, 63), BRASS.base, 5),
    ]),
    drawForm('M30 100H44L76 292H62Z', STEEL, 5),
    drawForm(createEllipse(70, 292, 15), BRASS, 5),
  ];
}

function drawLegs(): Drawing {
  const diamonds = range(40, 280, 44).flatMap((y) =>
    range(-60, 240, 28).map((x) => `M${x} ${y}l14 22l-14 22l-14-22Z`),
  );
  const pattern = fillPath(diamonds.join(''), LINING.base, 0.85);
  return [
    drawForm(
      'M40 50L84 36Q150 50 196 84Q210 100 200 120L176 206L150 202Q146 160 160 120Q100 124 48 108Z',
      WHITE,
      16,
      { pattern, shadows: 'M40 100L160 104L200 110L176 210H164L176 120L40 124Z' },
    ),
    drawForm('M144 190L184 194L180 222Q210 250 244 226Q240 270 196 266Q160 256 144 230Z', HAT, 9),
    drawForm(
      'M-6 44L64 50Q68 100 30 122L-14 160Q14 196 26 250L0 260Q-40 210-62 166Q-66 146-52 130Z',
      WHITE,
      16,
      { pattern, shadows: 'M64 50Q68 100 30 122L-14 160L26 250L14 256L-32 158Q30 100 40 50Z' },
    ),
    drawForm('M-8 246L30 236L44 290Q0 312-40 304Q-72 294-68 262Q-44 288-4 272Z', HAT, 9),
    drawForms([createEllipse(-68, 258, 9), createEllipse(246, 222, 9)], BRASS, 3),
  ];
}

function drawCoatTails(): Drawing {
  return [
    drawForm(
      'M50-10Q150 0 220 30Q290 60 356 36Q330 100 240 96Q300 150 366 140Q300 210 210 160Q120 110 40 80Z',
      LINING,
      20,
      {
        lines: 'M100 40Q170 84 240 96',
        pattern: fillPath('M50-20L360 0Q300 76 220 52Q140 20 50 30Z', COAT.base),
      },
    ),
  ];
}

function drawTorso(): Drawing {
  return [
    drawForm('M40-112Q90-106 126-84L146-138L178-130Q168-70 144-38Q100-44 50-60Z', COAT, 14, {
      lines: 'M126-84Q134-70 134-56',
    }),
    drawAt(164, -140, 16, 0.54, drawPosedHand('reach', WHITE)),
    drawForm('M136-150L192-136L178-108L138-118Z', BRASS, 6),
    drawForm(
      'M-76-104Q-10-130 62-112Q80-60 58-6L78 52L40 44L24 72L-14 60Q-16 10-40-20Q-72-56-76-104Z',
      COAT,
      22,
    ),
    drawForm('M-40-100H24Q36-30 34 10L46 58L26 48L12 72Q0 0-40-100Z', BRASS, 9, {
      pattern: fillPath(
        parsePoints('4 -40, 12 -14, 18 12, 24 34')
          .map(([x, y]) => createEllipse(x, y, 4))
          .join(''),
        INK,
      ),
    }),
    drawForms(
      ['M-46-100L0 10L-52-44L-44-56L-66-70Z', 'M26-104L56-76L42-62L52-48L32 4Z'],
      LINING,
      5,
    ),
  ];
}

function drawHatArm(): Drawing {
  const coins = parsePoints('-250 70, -214 40, -268 22, -206 88').map(([x, y], index) =>
    drawAt(x, y, index * 50, 1, drawForm(createEllipse(0, 0, 15, 10), BRASS, 4)),
  );
  return [
    drawForm(
      'M-66-110Q-104-100-116-50Q-140-20-162 22L-112 54Q-84 10-68-30Q-46-70-66-110Z',
      COAT,
      18,
      { lines: 'M-116-50Q-100-40-84-42M-120-30Q-106-22-92-24' },
    ),
    drawAt(-226, 144, 14, 1, [
      drawForm('M-74 0H74Q60 80 76 150Q0 188-76 150Q-60 80-74 0Z', HAT, 30, {
        pattern: fillPath('M-80 30Q0 70 80 30V64Q0 104-80 64Z', LINING.base),
        glints: 'M-46 96Q-46 120-52 146',
      }),
      drawForm('M-124-10Q-90-50 0-46Q90-50 124-10Q100 44 0 48Q-100 44-124-10Z', HAT, 10),
      outlinePath(
        createEllipse(0, -2, 72, 28),
        createRadialGradient([
          [0, '#F0FFF8'],
          [0.5, '#30D8A8'],
          [1, '#182848'],
        ]),
        INK,
        4,
      ),
    ]),
    drawAt(-134, 50, 184, 0.78, drawPosedHand('fist', WHITE)),
    drawForm('M-170 10L-100 34L-100 64L-172 42Z', BRASS, 7),
    coins,
  ];
}

function drawRuff(): Drawing {
  const petal = drawForm('M-8-20Q-30-84 0-116Q30-84 8-20Z', WHITE, 7, { lines: 'M0-40L0-90' });
  return applyTransform('translate(-8 -118) rotate(-8) scale(1 0.5)', [
    range(0, 360, 24).map((angle) => drawAt(0, 0, angle, 1, petal)),
    drawForm(createEllipse(0, 0, 46), BRASS, 8),
  ]);
}

function drawHead(): Drawing {
  return [
    drawForm(
      'M-56 30Q-100 20-116-16L-88-14Q-122-44-118-82L-88-60Q-92-106-60-134L-54-104Q-20-146 34-144L14-118Q70-130 112-100L80-92Q122-70 136-30L102-42Q120-4 108 30L88 8Q80 40 50 52Z',
      HAIR,
      20,
      { lines: 'M-54-104Q-56-80-44-60M14-118Q-6-100-12-76M80-92Q56-90 36-76M102-42Q86-56 66-56' },
    ),
    drawForm(
      'M-58-50Q-66-20-61 0Q-66 18-58 34Q-46 72-22 104Q-14 108-6 102Q36 74 54 36L64-6Q70-80 0-84Q-50-82-58-50Z',
      WHITE,
      10,
      {
        pattern: [
          fillPath('M22-46L38-2L22 42L6-2Z', LINING.base),
          fillPath('M-42-36L-32 0L-43 38L-53 0Z', COAT.base),
        ],
      },
    ),
    drawTurnedEyes(drawVillainEye('sly', '#FFB400')),
    drawLines('M-6-14Q16-38 48-30M-26-14Q-42-32-60-24M-18 14Q-24 28-30 34', 4),
    drawLines('M-52 38Q-18 130 48 26', 9, LINING.base),
    drawGrin(
      'M-50 42Q-6 66 46 30Q28 82-12 86Q-38 78-50 42Z',
      'M-44 56Q-10 80 16 64L22 70L26 58L38 48',
    ),
    drawForm(
      'M-66-20Q-84-84-20-100Q56-108 72-40L62 12Q54-30 34-54Q30-42 16-34Q16-54 4-64Q-8-34-32-22Q-24-44-30-58Q-54-46-66-20Z',
      HAIR,
      9,
      { glints: 'M-52-66Q-40-82-22-86M-8-84L-14-66M20-86Q40-80 50-62' },
    ),
  ];
}

export default function drawMisterUpsyDaisy(): Drawing {
  return [
    drawJuggledLoad(),
    addContour([
      drawCoatTails(),
      drawUnicycle(),
      drawLegs(),
      drawTorso(),
      drawHatArm(),
      drawRuff(),
      drawAt(-4, -208, 12, 0.94, drawHead()),
    ]),
  ];
}
