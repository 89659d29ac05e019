import {
  addContour,
  addMirror,
  createCurve,
  createEllipse,
  createRadialGradient,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import {
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
} from '../../../parts/form';
import { drawMist } from '../../../parts/haze';
import { parsePoints, parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawCitizen, drawPayphone } from '../parts/streetProps';

const RIM = '#FFC878';
const COAT = createTintedMaterial('#DCD8EC', '#8880B8', RIM);
const FELT = createMaterial('#5C5880', RIM);
const FOG = createMaterial('#8068C0', '#E8C8FF');
const TAPE = createMaterial('#FFD030', '#FFF8D0');
const VOID = '#0E0A22';

function drawPhotograph(index: number): Drawing {
  const disasters = [
    'M-24 16V-6H-4V16ZM-26-8Q-30-20-20-28Q-18-18-12-30Q0-18-2-8Z',
    'M-28 16Q-28-26 0-22Q8-16 2-10Q-12-14-6 16Z',
    'M-22 16L-8-24L6-18L-6 16Z',
  ];
  return [
    outlinePath(createRectangle(-34, -38, 68, 76), '#FFF4DC', INK, 2.4),
    fillPath(createRectangle(-28, -32, 56, 50), '#E89848'),
    fillPath(disasters[index % 3] ?? '', '#8C3828'),
    fillPath('M12 18L15-2L18-6H11L16-9V-14H24V-9L28-6H23L27-2V18Z', VOID),
  ];
}

function drawHalo(): Drawing {
  const center: Point = [0, -110];
  return [
    fillPath(createStar(...center, 276, 190, 30), '#FFD890'),
    outlinePath(
      createEllipse(...center, 206),
      createRadialGradient([
        [0.3, '#FFF8E0'],
        [0.75, '#FFB458'],
        [1, '#D85838'],
      ]),
      '#FFF0C8',
      4,
    ),
    range(-192, 14, 22.6).map((angle, index) =>
      drawAt(
        ...getPolarPoint(center, 232, angle),
        angle + 90 + 8 * Math.cos(index * 2),
        0.92,
        drawPhotograph(index),
      ),
    ),
  ];
}

function drawMurmur(): Drawing {
  return [
    outlinePath('M-40-8Q0 6 40-12Q22 24-2 24Q-24 22-40-8Z', VOID, '#E8E0FF', 2.4),
    fillPath('M-32-3Q0 8 32-6L26 5Q0 16-26 6Z', '#FFFFFF'),
  ];
}

/** A plume of the coat's fog that ends in a murmuring copy of its wearer. */
function drawWhisperer(spine: string): Drawing {
  const { x, y, width } = sampleSpine(parseSpine(spine), 1);
  return [
    drawForm(createLimb(spine), FOG, 16, {
      pattern: strokePath(
        createCurve(parseSpine(spine).map(([left, top]) => [left, top])),
        FOG.light,
        3,
        0.5,
      ),
    }),
    drawAt(x, y, x / 16, width / 52, [
      drawForm('M-34-34H34Q40 20 0 44Q-40 20-34-34Z', createMaterial('#201844', RIM), 6),
      drawAt(0, 14, 0, 0.56, drawMurmur()),
      addMirror(fillPath('M5 1L28-10Q24 6 5 1Z', RIM)),
      drawForm('M-66-12Q-50-28-30-30L-24-64Q0-56 26-66L32-34Q54-36 68-32Q20-6-66-12Z', COAT, 7),
    ]),
  ];
}

function drawCoatTails(): Drawing {
  return [
    [
      '-60 120 120, -200 70 70, -310 -10 40, -322 -90 42',
      '60 120 120, 210 50 70, 316 -40 38, 324 -130 40',
      '-60 220 150, -200 200 96, -296 150 56, -312 84 50',
      '60 220 150, 200 180 96, 292 120 56, 310 50 50',
      '0 250 170, -130 290 110, -250 290 76, -296 232 58',
      '0 250 170, 130 290 110, 250 276 76, 294 210 58',
    ].map(drawWhisperer),
    drawGlow(0, 190, 230, 170, VOID, 1),
  ];
}

function drawLegs(): Drawing {
  return [
    drawForm('M10 60H80Q96 170 130 300L76 310Q40 200 10 130Z', FELT, 26, {
      shadows: 'M0 60H100L106 200L30 170Z',
    }),
    drawForm('M-64 50H30Q14 140-10 190L-12 312H-92Q-90 230-84 170Z', FELT, 24, {
      lines: 'M-30 100Q-54 190-54 306',
    }),
    drawForm(
      'M-88 300H-14L-8 346Q-70 364-136 352Q-134 320-88 300Z',
      createMaterial('#383454', RIM),
      9,
      { glints: 'M-118 338Q-100 318-76 316' },
    ),
  ];
}

function drawCoat(): Drawing {
  return [
    drawForm('M-70 0H10Q-40 150-150 270L-158 236L-206 262Q-110 130-70 0Z', COAT, 18, {
      lines: 'M-44 40Q-84 160-158 236',
    }),
    drawForm('M-14 0H76Q110 130 190 270L140 250L128 290Q30 170-14 0Z', COAT, 28, {
      lines: 'M40 40Q74 170 140 250',
      shadows: 'M40 40Q74 170 140 250L128 280Q60 170 40 40Z',
    }),
    drawForm('M-116-140Q0-180 124-146Q100-60 76 14Q0 34-72 14Q-92-60-116-140Z', COAT, 32, {
      lines: 'M-16-70L-8 20',
      pattern: fillPath(
        parsePoints('-38 -52, 24 -52, -34 -22, 22 -22')
          .map(([x, y]) => createEllipse(x, y, 5))
          .join(''),
        VOID,
      ),
    }),
    drawForm('M-74-2Q0 16 78-2L80 20Q0 40-78 20Z', FELT, 5),
    strokePath(createRectangle(-20, 5, 30, 26, 3), BRASS.base, 5),
    drawForm('M-114-144Q-140-136-150-96L-176-30Q-150 30-96 70L-70 34L-116-30L-90-90Z', COAT, 18, {
      lines: 'M-116-30Q-134-34-150-24M-112-40Q-124-54-142-56M-120 40L-92 14',
    }),
    drawForm('M120-150Q150-140 158-100L186-34Q160 30 104 70L76 34L124-32L96-94Z', COAT, 24, {
      lines: 'M124-32Q142-36 160-26M128 40L100 14',
    }),
    drawForms(['M-72 24L-62 32L-96 84L-108 76Z', 'M78 24L116 76L104 84L68 32Z'], FELT, 3),
    drawForm(
      'M-70-176L-150-146Q-190-110-232-100L-190-88L-196-68Q-110-70-14-96Q110-60 230-92L216-108L270-134Q200-126 150-154L74-180Z',
      COAT,
      18,
      { lines: 'M-110-144Q-140-104-190-88M110-146Q150-110 216-108M70-130Q84-100 110-84' },
    ),
  ];
}

function drawHead(): Drawing {
  return [
    fillPath('M-62-40H66L56 60L-8 110L-58 60Z', VOID),
    drawGlow(-4, 16, 70, 30, '#FF5030', 0.7),
    outlinePath(
      'M8 20Q26 4 52 2Q42 24 8 20ZM-20 22Q-34 10-52 12Q-44 28-20 22Z',
      '#FFFFFF',
      '#FFC060',
      2.4,
    ),
    fillPath(createEllipse(40, 9, 4, 6) + createEllipse(-28, 19, 3, 5), VOID),
    drawLines('M-30 54Q0 72 30 46', 6, '#FFF0D8'),
    drawForms(
      [
        'M-98-2L-54 36L-10 118L-20 150L-78 96L-60 82L-88 66Z',
        'M104-14L94 62L64 80L82 96L-20 150L-10 118L54 32Z',
      ],
      COAT,
      10,
    ),
    drawForm('M-66-30L-54-104Q-24-122 0-106Q30-126 58-108L74-36Z', FELT, 18, {
      lines: 'M0-106Q-6-88-20-76',
      pattern: fillPath('M-70-58Q0-44 80-66V-20H-70Z', '#B02840'),
    }),
    drawForm('M-176 10Q-110-38 0-38Q100-46 176-52Q130-6 10-2Q-90 4-176 10Z', FELT, 9, {
      glints: 'M-140-4Q-90-28-30-30',
    }),
  ];
}

function drawCordon(spine: string): Drawing {
  return drawForm(createLimb(spine), TAPE, 5, {
    pattern: strokePath(
      range(0, 400, 30)
        .map((x) => `M${x}-360l40 260`)
        .join(''),
      VOID,
      13,
    ),
  });
}

function drawCrowd(): Drawing {
  const random = createRandom(7);
  return ['#504878', '#28204C'].map((color, row) =>
    range(-340 + row * 17, 350, 34)
      .filter((x) => Math.abs(x - 226) > 44)
      .map((x) => drawAt(x, 356 + row * 18, random(-4, 4), random(0.4, 0.52), drawCitizen(color))),
  );
}

export default function drawNobodysDepartment(): Drawing {
  const mist = drawMist(createMaterial('#D8D4F0', RIM));
  return [
    addContour([drawHalo(), drawCoatTails(), drawLegs()]),
    addContour([
      drawCoat(),
      drawCordon(
        '30 -150 30, 110 -176 30, 170 -206 8, 250 -230 26, 310 -290 8, 366 -306 24, 378 -296 2',
      ),
      drawAt(0, -232, -7, 1.08, drawHead()),
    ]),
    [-230, 230, 70].map((x) => drawAt(x, 346, 0, 1.2, mist)),
    fillPath(createEllipse(0, 366, 376, 16), '#C8C0E8'),
    drawCrowd(),
    drawAt(226, 376, 0, 0.34, drawPayphone()),
  ];
}
