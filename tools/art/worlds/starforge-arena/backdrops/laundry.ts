import {
  addMirror,
  applyBlur,
  applyOpacity,
  applyTransform,
  clipToPath,
  createEllipse,
  createRadialGradient,
  createRectangle,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawSpotlight } from '../../../parts/beams';
import { createEvenGradient, createFade } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawBillows } from '../parts/effects';
import { createPainter } from '../parts/painter';
import { getSunColor } from '../parts/props';
import {
  CANVAS,
  drawBucket,
  drawFloorSeams,
  drawPipe,
  drawSheet,
  VIGNETTE,
} from '../parts/scenery';

const LIGHT = '#B8FFF4';
const paintEnamel = createPainter('#4C8088', LIGHT);
const paintBrass = createPainter('#D0903C', '#FFF0C8');

function drawRoom(): Drawing {
  const courses = times(16, (index) => `M250 ${index * 52 + 200}L400 ${index * 83 - 64}`).join('');
  return [
    fillPath(CANVAS, createEvenGradient(['#141C30', '#2C5460', '#3C6C70', '#141C30'])),
    fillPath('M0 980H800V1600H0Z', createEvenGradient(['#5C8890', '#2C405C', '#141830'])),
    drawFloorSeams([400, 640], 980, INK),
    applyTransform(
      'translate(400 0)',
      addMirror([
        fillPath(
          'M250 200L400-64V1184L250 980Z',
          createEvenGradient(['#2C2438', '#8C5C4C', '#3C3048']),
        ),
        strokePath(courses, INK, 2, 0.3),
      ]),
    ),
    drawPipe('M-20 130H200Q240 130 240 170V300M820 170H590Q550 170 550 210V300', 36, '#B0683C'),
    drawPipe('M-20 60H820M330 60V290M470 60V290', 20, '#58788C'),
  ];
}

function drawWashingMachine(): Drawing {
  const porthole = createEllipse(0, 0, 160);
  return applyTransform('translate(400 610)', [
    paintEnamel(createRectangle(-232, -340, 464, 730, 36), {
      depth: 24,
      shadow: 'M-240-222H240V-210H-240ZM-240 330H240V400H-240Z',
      detail: [
        fillPath('M-240-100H240V400H-240Z', createFade('#141C38', 270), 0.7),
        addMirror([
          strokePath('M90 240H180M90 264H180M90 288H180', '#141C38', 9),
          times(14, (index) =>
            outlinePath(createEllipse(210, index * 46 - 300, 5), '#A8C8C8', '#1C3040', 2),
          ),
        ]),
      ],
    }),
    drawPipe(
      `M-30 190L-40 410M30 190L40 410${times(7, (index) => `M-32 ${index * 28 + 216}H32`).join('')}`,
      7,
      '#D0903C',
    ),
    paintBrass(createEllipse(0, -280, 44), {
      depth: 8,
      detail: strokePath('M0-280L-24-304', '#A8202C', 9),
    }),
    times(9, (index) =>
      fillPath(createEllipse(...getPolarPoint([0, -280], 54, 160 + index * 27.5), 3), INK),
    ),
    times(3, (index) =>
      outlinePath(createEllipse(100 + index * 38, -280, 12), getSunColor(index), INK),
    ),
    outlinePath(
      createRectangle(-190, -300, 106, 40, 6),
      createEvenGradient(['#0C4C4C', '#3CE0B8']),
      INK,
    ),
    paintBrass(createEllipse(0, 0, 196), { gloss: 4 }),
    times(16, (index) =>
      fillPath(createEllipse(...getPolarPoint([0, 0], 178, index * 22.5), 6), '#6A3C24'),
    ),
    outlinePath(
      porthole,
      createRadialGradient([
        [0, '#FFFFFF'],
        [0.45, '#6AF0E0'],
        [1, '#145C9C'],
      ]),
      INK,
      5,
    ),
    clipToPath(porthole, [
      times(9, (index) =>
        applyTransform(
          `rotate(${index * 40})`,
          drawTaperedArcs('M30 0Q120-20 124 104', '#FFFFFF', 13, 0.5),
        ),
      ),
      drawSpecks(2, 40, [-160, -160, 160, 160], '#E8FFFF', 7),
    ]),
    drawGlow(0, 0, 360, 360, LIGHT, 0.5),
    applyBlur(
      8,
      [-40, -14, 16, 42].map((angle) => drawSpotlight([0, 0], angle, 680, 130, LIGHT, 0.35)),
    ),
    drawGlow(0, 560, 210, 260, LIGHT, 0.6),
  ]);
}

function drawChalkTallies(): Drawing {
  return applyTransform(
    'translate(14 690) skewY(-10)',
    times(12, (index) =>
      applyTransform(
        `translate(${(index % 3) * 44} ${Math.floor(index / 3) * 50})`,
        strokePath('M2 0V30M11 1V31M19 0V29M27 1V30M-2 24L32 6', '#FFF6E8', 2.4, 0.8),
      ),
    ),
  );
}

function drawShelf(): Drawing {
  return applyTransform('translate(660 800) skewY(10)', [
    paintBrass('M22-124H112V0H22Z', { depth: 5 }),
    fillPath('M31-115H103V-9H31Z', createEvenGradient(['#4C9C8C', '#F4E4B8'])),
    fillPath(createEllipse(67, -97, 10), '#8CFF9C'),
    strokePath(
      `${createEllipse(67, -68, 4)}M67-62V-38L58-16M67-38L76-16M50-78L67-56L84-78M44-60L67-48L90-60`,
      '#3C3040',
      5,
    ),
    createPainter('#F08CA8', LIGHT)('M80-46H136V0H80Z', {
      depth: 8,
      light: createEllipse(106, -24, 16, 11),
    }),
    paintBrass('M-6 0H150V14H-6Z', { depth: 5 }),
  ]);
}

function drawBasket(): Drawing {
  return applyTransform('translate(670 1230)', [
    drawGlow(0, 4, 170, 34, INK, 1),
    times(4, (index) =>
      createPainter(index % 2 ? '#F4F4FF' : '#A8D0F0', LIGHT)(
        createRectangle(-78 + (index % 2) * 10, -150 - index * 26, 150, 30, 14),
        { depth: 8 },
      ),
    ),
    paintBrass('M-108-126H108L88 0H-88Z', {
      depth: 22,
      detail: times(6, (index) =>
        strokePath(
          `M-110 ${index * 20 - 112}H110M${index * 36 - 90}-126L${index * 30 - 75} 0`,
          '#6A3C24',
          3,
        ),
      ),
    }),
  ]);
}

function drawLamp(): Drawing {
  return [
    strokePath('M0-300V0', INK, 4),
    drawSpotlight([0, 20], 0, 640, 420, '#FFD890'),
    drawGlow(0, 34, 130, 110, '#FFD890'),
    fillPath(createEllipse(0, 32, 17), '#FFFFFF'),
    createPainter('#2C7C64', '#FFD890')('M-52 30Q-40-10 0-12Q40-10 52 30Z', { depth: 8 }),
  ];
}

export default function drawLaundry(): Drawing {
  const sheets = [
    strokePath('M400 200L200 350M400 330L214 420', '#E8D8B8', 3),
    applyTransform('translate(214 418) skewY(-25) scale(.5 .72)', drawSheet('#C8E8EC', '#54789C')),
    applyTransform('translate(266 300) skewY(-37) scale(.8 1.24)', drawSheet('#FFF6E8', '#8090C0')),
  ];
  return [
    drawRoom(),
    drawWashingMachine(),
    drawChalkTallies(),
    drawShelf(),
    applyTransform('translate(400 0)', addMirror(sheets)),
    applyOpacity(
      0.5,
      applyBlur(14, [
        drawBillows(
          4,
          24,
          [
            [0, 1020, 150],
            [250, 1000, 110],
            [520, 1010, 90],
            [800, 980, 170],
          ],
          ['#8CC0D8', '#FFFFFF'],
        ),
        drawBillows(
          6,
          10,
          [
            [550, 280, 30],
            [590, 180, 100],
            [520, 70, 170],
          ],
          ['#FFFFFF'],
        ),
      ]),
    ),
    drawBasket(),
    applyTransform('translate(110 1210)', drawBucket()),
    drawVignette('#0C0C20', VIGNETTE),
    applyTransforms(['translate(150 190)', 'translate(660 210) scale(.85)'], drawLamp()),
  ];
}
