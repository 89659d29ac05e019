import {
  addContour,
  applyTransform,
  createEllipse,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import {
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
  STEEL,
} from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawAmbulance } from '../parts/streetProps';
import { drawGrin } from '../parts/villainFaces';
import { drawPosedHand } from '../parts/villainHands';

const RIM = '#70F0FF';
const COAT = createMaterial('#3C8CA8', RIM);
const LINING = createMaterial('#7C40B0', '#E8A8FF');
const BANDAGE = createTintedMaterial('#FFF6E4', '#B0A8D8', RIM);
const RED = createMaterial('#E83C50', '#FFC0B0');

function drawRibbon(spine: string): Drawing {
  const seams = range(0.06, 1, 0.11).map((ratio) => {
    const { x, y, angle } = sampleSpine(parseSpine(spine), ratio);
    return drawAt(x, y, angle + 20, 1, strokePath('M0-16V2', BANDAGE.shadow, 2));
  });
  return drawForm(createLimb(spine), BANDAGE, 6, { pattern: seams });
}

/** One turn of bandage around nothing, so the inside of its far half shows. */
function drawCoil(x: number, y: number, angle: number, radius: number, height = 22): Drawing {
  const createHalf = (sag: number): string =>
    `M${-radius} 0C${-radius} ${sag} ${radius} ${sag} ${radius} 0V${height}C${radius} ${sag + height} ${-radius} ${sag + height} ${-radius} ${height}Z`;
  return drawAt(x, y, angle, 1, [
    outlinePath(createHalf(-radius * 0.3), BANDAGE.deep, INK, 2),
    drawForm(createHalf(radius * 0.36), BANDAGE, 7),
  ]);
}

function drawTable(): Drawing {
  return [
    drawForm('M-7 30H7V96L40 114H-40L-7 96Z', BRASS, 5),
    drawForm('M-80 0H80L88 56L56 48L30 66L0 54L-34 66L-58 48L-88 56Z', RED, 12, {
      lines: 'M-52 16L-58 48M0 22L0 54M52 16L56 48',
    }),
    drawForm(createEllipse(0, 0, 80, 20), BANDAGE, 5),
    drawForm('M-58 0C-58-56 14-56 14 0Z', STEEL, 9, { glints: 'M-46-12Q-42-32-26-34' }),
    drawForms([createEllipse(-22, -46, 6), 'M38-56H48V-4L58 2H28L38-4Z'], BRASS, 3),
    outlinePath('M43-60Q28-68 45-90Q56-68 43-60Z', '#FFF4B0', '#FF9030', 3),
  ];
}

function drawPipeWrench(): Drawing {
  return [
    drawForm('M12-30V-112Q-10-128-44-112V-94L-36-98L-30-92L-22-98L-14-92H-6V-30Z', STEEL, 6),
    drawForm(
      'M-40-72L-32-76L-24-70L-16-76L-8-70H20V-36L8-24L12 90Q0 102-14 90L-14-36L-40-54Z',
      RED,
      8,
      { lines: 'M-2-14L-1 74' },
    ),
    drawForm(createRectangle(-2, -62, 28, 16, 3), STEEL, 3),
  ];
}

function drawBookings(): Drawing {
  return [
    drawRibbon('0 -40 26, -110 -110 28, -210 -96 8, -310 -110 28, -346 -170 20, -300 -214 8'),
    drawAt(-250, -264, -20, 1.08, [drawTable(), drawCoil(0, 72, 8, 26, 14)]),
    drawRibbon('100 -60 26, 220 -60 30, 320 -100 8, 346 -170 26, 290 -220 22'),
    drawAt(250, -252, 20, 1.04, [
      drawAmbulance(),
      drawRibbon('60 46 10, 76 -10 20, 84 -66 14'),
      drawRibbon('20 36 12, 2 -10 20, 6 -66 14'),
    ]),
    drawRibbon('0 190 24, -80 230 28, -130 310 8, -220 340 26, -290 296 16'),
    drawAt(-296, 276, -16, 1, [
      drawPipeWrench(),
      drawCoil(0, 10, 14, 20, 14),
      drawCoil(0, 38, 14, 20, 14),
    ]),
  ];
}

function drawCoat(): Drawing {
  return [
    drawForm(
      'M-50-110L120-110Q150 60 330 190L270 196L290 260L210 230L190 280L130 220L-30 190L-90 210Q-40 60-50-110Z',
      LINING,
      40,
      { shadows: 'M-40-110H110L150 140L190 280L90 110L60 206L10 90L-30 190Z' },
    ),
    drawCoil(34, -56, -10, 54),
    drawCoil(40, -4, 10, 50),
    drawCoil(48, 50, -8, 46),
    drawForm(
      'M-24-124L-84-100Q-70-20-40 30Q-60 130-130 216L-86 204L-74 236L-44 196L-20 206Q20 80 6 10Q-20-50-24-124Z',
      COAT,
      16,
      { lines: 'M-24 50Q-36 140-74 220' },
    ),
    drawForm(
      'M84-128L150-104Q142-30 126 20Q220 110 372 116L330 146L366 180L296 176L300 216Q140 160 80 30Q70-50 84-128Z',
      COAT,
      26,
      {
        lines: 'M120 40Q200 130 330 146M110 54Q180 150 296 176',
        shadows: 'M120 40Q200 130 330 146L296 176Q180 140 120 40Z',
      },
    ),
    drawForm('M-50-176L10-150H70L132-196L110-110L40-84L-30-110Z', LINING, 14, {
      shadows: 'M-20-160H100L90-110L40-84L-10-110Z',
    }),
    drawForms(
      [
        'M-70-184L-14-134L6 0L-56-72L-36-90L-62-104Z',
        'M146-206L136-116L108-96L130-78L78 4L80-134Z',
      ],
      COAT,
      9,
    ),
  ];
}

function drawVanishedLegs(): Drawing {
  const outlines = [
    'M8 92Q-10 200 30 316',
    'M56 130Q46 220 66 312',
    'M60 130Q110 250 196 310',
    'M98 84Q150 200 226 284',
  ];
  const dashes = outlines.flatMap((curve) =>
    sampleCurve(curve, 9).map(({ point, angle }) =>
      drawAt(...point, angle, 1, strokePath('M-7 0H7', RIM, 5)),
    ),
  );
  const shoe = drawForm('M-20 0H22L26 44Q-20 58-70 52Q-66 30-20 14Z', RED, 9, {
    glints: 'M-54 40Q-40 28-20 24',
    pattern: fillPath(createEllipse(1, 2, 20, 8), INK),
  });
  return [
    dashes,
    drawCoil(26, 230, 10, 28, 14),
    addContour([drawAt(50, 322, -8, 0.9, shoe), drawAt(220, 304, -44, 0.8, shoe)]),
  ];
}

function drawWatch(): Drawing {
  const ticks = range(0, 360, 30).map((angle) =>
    drawAt(0, 0, angle, 1, strokePath('M0-40V-47', INK, 3)),
  );
  return [
    drawForm(createEllipse(0, 0, 62) + createRectangle(-10, -80, 20, 24, 5), BRASS, 9),
    outlinePath(createEllipse(0, 0, 50), '#FFFCF0', INK, 3),
    fillPath('M0 0L-43 25A50 50 0 1 1 0 50Z', RED.base, 0.55),
    ticks,
    strokePath('M-34 20L0 0V40', INK, 5),
  ];
}

function drawArms(): Drawing {
  return [
    drawForm('M140-108Q190-90 204-30L246-30L254 30Q200 44 166 24Q130-30 140-108Z', COAT, 18, {
      lines: 'M204-30Q190-16 186 4',
    }),
    outlinePath(createEllipse(250, 0, 12, 31), LINING.deep, BANDAGE.base, 6),
    drawAt(284, 4, 116, 0.5, drawPosedHand('reach', BANDAGE)),
    drawForm('M-78-104Q-126-80-176-30L-116 44Q-80 0-54-40Z', COAT, 20, {
      lines: 'M-116-62Q-96-46-88-16',
    }),
    drawAt(-148, 8, -38, 1, outlinePath(createEllipse(0, 0, 24, 50), LINING.deep, BANDAGE.base, 8)),
    drawAt(-196, 160, -24, 0.92, drawWatch()),
    drawAt(-184, 22, -78, 1.06, drawPosedHand('clutch', BANDAGE)),
  ];
}

function drawHead(): Drawing {
  const lens = [
    outlinePath(createEllipse(0, 0, 27), '#101840', BRASS.base, 5),
    drawGlow(0, 2, 27, 24, RIM, 1),
    outlinePath('M-20 9Q-2-8 23-11Q18 16-20 9Z', '#FFFFFF', '#20C8F0', 2.4),
    drawLines('M3-8L2 12', 7),
  ];
  return [
    drawRibbon('-50 -46 20, -84 -84 20, -60 -112 7, -100 -132 16, -140 -122 0'),
    outlinePath(createEllipse(0, -36, 63, 16), BANDAGE.deep, INK, 2),
    drawForm('M-64-34C-74-128 70-132 64-40Q30-52-8-24Q-36-46-64-34Z', BANDAGE, 12, {
      lines: 'M-62-60Q0-66 44-92M-44-90Q10-76 62-56M-24-36Q10-62 30-68',
    }),
    drawAt(28, -2, -6, 1.06, lens),
    applyTransform('translate(-40 2) scale(-0.84 1)', lens),
    strokePath('M-18-2Q-8-10 0-4M56-8L70-14', BRASS.base, 5),
    drawForm('M-54 70Q-6 112 62 36L68 10L76 16L70 52Q30 110-12 116Q-40 104-54 70Z', BANDAGE, 6),
    drawGrin(
      'M-48 42Q0 58 48 32Q32 76-8 78Q-34 72-48 42Z',
      'M-40 50L-30 66L-20 54L-10 74L0 54L12 70L20 50L30 58L38 40',
    ),
  ];
}

export default function drawNoShow(): Drawing {
  return [
    addContour([drawBookings(), drawCoat(), drawArms(), drawAt(26, -232, -6, 1.08, drawHead())]),
    drawVanishedLegs(),
  ];
}
