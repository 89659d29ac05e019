import {
  applyBlur,
  applyOpacity,
  applyTransform,
  createCurve,
  createEllipse,
  createPolygon,
  createStar,
  createTones,
  drawGlow,
  fillPath,
  formatPoint,
  getPolarPoint,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { createEvenGradient, createFade } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawBillows } from '../parts/effects';
import { createPainter } from '../parts/painter';
import { getSunColor } from '../parts/props';
import { CANVAS, drawFloorSeams, drawPipe, VIGNETTE } from '../parts/scenery';

const HAZE = '#F0A068';
const LIGHT = '#FFE4A0';
const VANISHING_POINT: Point = [400, 900];
const HOUSE_COUNT = 7;

/** `x` and `y` are offsets from the vanishing point at a `distance` of 1. */
function projectPoint(x: number, y: number, distance: number): Point {
  return [VANISHING_POINT[0] + x / distance, VANISHING_POINT[1] + y / distance];
}

function createWallPanel(
  x: number,
  top: number,
  bottom: number,
  near: number,
  far: number,
): string {
  return createPolygon([
    projectPoint(x, top, near),
    projectPoint(x, top, far),
    projectPoint(x, bottom, far),
    projectPoint(x, bottom, near),
  ]);
}

/** `side` is -1 for the left of the street and 1 for the right. `index` counts away from the viewer. */
function drawHouse(side: number, index: number): Drawing {
  const x = side * 420;
  const near = 1.22 ** index;
  const far = near * 1.22;
  const top = -720 - ((index * 2 + side + 1) % 3) * 70;
  const sunColor = getSunColor(index + (side > 0 ? 3 : 0));
  const color = mixColors(mixColors(sunColor, '#30204C', 0.42), HAZE, index / 11);
  const { shadow, deep } = createTones(color);
  const windows = [-640, -480, -160, 90].flatMap((y) =>
    [1.03, 1.125].map((ratio) =>
      createWallPanel(x, y, y + (y > 0 ? 170 : 90), near * ratio, near * (ratio + 0.06)),
    ),
  );
  const createLedge = (y: number, drop: number): string =>
    createPolygon([
      projectPoint(x, y, near),
      projectPoint(x, y, far),
      projectPoint(x * 0.86, y + drop, far),
      projectPoint(x * 0.86, y + drop, near),
    ]);
  return [
    fillPath(
      createPolygon([
        projectPoint(x, top, near),
        projectPoint(x * 2, top, near),
        projectPoint(x * 2, 320, near),
        projectPoint(x, 320, near),
      ]),
      shadow,
    ),
    outlinePath(
      createWallPanel(x, top, 320, near, far),
      createEvenGradient([shadow, color, color]),
      deep,
      2,
    ),
    windows.map((pane, paneIndex) =>
      outlinePath(pane, (paneIndex + index) % 3 ? LIGHT : deep, deep, 5 / near),
    ),
    applyTransform(
      `translate(${formatPoint(projectPoint(x, -280, near * 1.1))}) skewY(${side * -32}) scale(${0.55 / near} ${1 / near})`,
      [
        fillPath(createStar(0, 0, 58, 36, 12), sunColor),
        strokePath(createEllipse(0, 0, 31), shadow, 4),
      ],
    ),
    fillPath(createLedge(top, 0), deep),
    outlinePath(createLedge(0, 70), mixColors(color, '#FFFFFF', 0.35), deep, 2),
  ];
}

function drawVault(): Drawing {
  return [2.9, 2.2, 1.7, 1.35].map((distance) => {
    const color = mixColors('#241434', HAZE, (distance - 1) / 3.4);
    const rivets = times(19, (index) =>
      createEllipse(...getPolarPoint([0, -400], 620, 180 + index * 10), 7),
    );
    return applyTransform(`translate(${formatPoint(VANISHING_POINT)}) scale(${1 / distance})`, [
      strokePath('M-620 100V-400A620 620 0 0 1 620-400V100', color, 64),
      strokePath('M-588 100V-400A588 588 0 0 1 588-400V100', HAZE, 5, 0.7),
      fillPath(rivets.join(''), HAZE),
    ]);
  });
}

function drawStaircase(): Drawing {
  const flights = times(12, (index) => {
    const y = 930 - index * 76;
    return applyTransform(`translate(400 ${y}) scale(${index % 2 ? -1 : 1} 1)`, [
      fillPath(`M-96 0H-64${'v-9.5h16'.repeat(8)}H96v10H68L-60 10H-96Z`, '#4C2C50'),
      strokePath('M-96-22H-66L62-98H96', '#4C2C50', 2.5),
      drawGlow(84, -100, 26, 26, LIGHT, 1),
      fillPath(createEllipse(84, -100, 4), '#FFFFFF'),
    ]);
  });
  return [strokePath('M304 0V960M496 0V960', '#5C3858', 9), flights];
}

function drawBulbString(distance: number, y: number): Drawing {
  const points = times(13, (index) =>
    projectPoint(index * 70 - 420, y - (index - 6) ** 2 * 3, distance),
  );
  return [
    strokePath(createCurve(points), INK, 3 / distance),
    points.map(([bulbX, bulbY], index) => [
      drawGlow(bulbX, bulbY + 8, 40 / distance, 40 / distance, getSunColor(index), 0.9),
      fillPath(createEllipse(bulbX, bulbY + 8, 8 / distance), '#FFFBE8'),
    ]),
  ];
}

function drawStreet(): Drawing {
  return [
    fillPath(
      'M0 960H800V1600H0Z',
      createEvenGradient(['#D08860', '#4C3050', '#241838', '#140E24']),
    ),
    drawFloorSeams(VANISHING_POINT, 960, INK),
    times(7, (index) =>
      drawGlow(
        130 + index * 90,
        1240 - (3 - Math.abs(index - 3)) * 30,
        34,
        190,
        getSunColor(index),
        0.4,
      ),
    ),
  ];
}

function drawSaucepans(): Drawing {
  const paintCopper = createPainter('#C8743C', LIGHT);
  return [
    drawGlow(0, 4, 110, 24, INK, 1),
    times(4, (index) =>
      applyTransform(
        `translate(${(index % 2) * 8} ${-index * 46}) rotate(${index % 2 ? 4 : -3}) scale(${1 - index * 0.13})`,
        [
          strokePath(`M0-42H${index % 2 ? -120 : 110}`, '#2C2038', 10),
          paintCopper('M-66-58H66L60-8Q0 8-60-8Z', { gloss: 3 }),
          outlinePath(createEllipse(0, -58, 66, 9), '#4C2430', '#F0B070', 3),
        ],
      ),
    ),
  ];
}

export default function drawDownstairs(): Drawing {
  return [
    fillPath(
      CANVAS,
      createEvenGradient(['#181030', '#5C3460', '#C87060', '#FFD090', '#181030', '#181030']),
    ),
    drawSpecks(2, 160, [100, 150, 700, 900], LIGHT, 2),
    drawVault(),
    drawStaircase(),
    drawStreet(),
    range(HOUSE_COUNT - 1, -1).map((index) => [drawHouse(-1, index), drawHouse(1, index)]),
    drawGlow(400, 900, 300, 260, LIGHT, 0.7),
    applyOpacity(
      0.4,
      applyBlur(
        12,
        drawBillows(
          3,
          14,
          [
            [600, 1060, 40],
            [560, 940, 90],
            [610, 800, 130],
          ],
          ['#FFFFFF'],
        ),
      ),
    ),
    fillPath('M0 0H800V300H0Z', createFade('#100A24')),
    drawPipe('M-20 70H820', 54, '#4C3C60'),
    drawPipe('M-20 150H170Q210 150 210 110V-10M820 140H640Q600 140 600 100V-10', 26, '#8C543C'),
    drawVignette('#0C0820', VIGNETTE),
    drawBulbString(2.8, -420),
    drawBulbString(1.9, -520),
    drawBulbString(1.4, -600),
    drawBulbString(1.02, -600),
    applyTransforms(['translate(90 1250)', 'translate(716 1220) scale(-.8 .8)'], drawSaucepans()),
  ];
}
