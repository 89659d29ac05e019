import {
  applyBlur,
  applyOpacity,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createPolygon,
  createSymmetricPath,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { drawSkyline } from '../../../parts/buildings';
import { createMaterial, drawForm } from '../../../parts/form';
import type { Interval } from '../../../parts/geometry';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawReflection, drawRipples } from '../../../parts/weather';
import { drawFacade } from '../parts/architecture';
import { drawPayphone } from '../parts/streetProps';

const CAMERA = createCamera(420, 800);
const WATER_Y = 380;
const MIST = '#68B8C0';
const NIGHT = '#0C1430';
const CELLAR_LIGHT = '#FFD048';

function drawSky(): Drawing {
  return [
    drawBand(0, 900, [
      [0, '#0A1038'],
      [0.45, '#1C4878'],
      [0.9, '#78C8C8'],
    ]),
    drawGlow(480, 290, 340, 340, '#B8F0F0', 0.75),
    fillPath(
      createEllipse(480, 290, 78),
      createLinearGradient([
        [0, '#FFFFF0'],
        [1, '#B8E0E8'],
      ]),
    ),
    drawCloud('M-40 170Q300 40 760 130', 72, '#14204C', '#5890B8', [3, 10]),
    drawCloud('M380 380Q580 310 860 340', 36, '#28507C', '#C8F0F0', [-3, -7]),
    applyBlur(2, drawSkyline(6, [200, 620, 660, 880], 36, '#4888A4', '#5898B0')),
  ];
}

function drawChapel(): Drawing {
  const outline = createSymmetricPath('M0-500L30-340L40-336L38-220L104-140L96-136L96 0L0 0');
  return drawAt(390, 872, -2, 1, [
    drawAt(3, -1, 0, 1, fillPath(outline, '#B8F0F0')),
    fillPath(
      outline,
      createLinearGradient([
        [0, '#1C3460'],
        [1, '#386C88'],
      ]),
    ),
    fillPath(`M-13-260V-300Q0-326 13-300V-260Z${createEllipse(0, -160, 24)}`, '#88D0D0'),
    strokePath(
      'M-24-160H24M0-184V-136M-17-177L17-143M17-177L-17-143M-38-232H38M-38-336H38',
      '#1C3460',
      4,
    ),
    fillPath(
      'M-24 0V-64Q0-104 24-64V0ZM-72-50V-96Q-62-114-52-96V-50ZM52-50V-96Q62-114 72-96V-50Z',
      '#1C3458',
    ),
  ]);
}

function drawBoards(x: number, y: number, [near, far]: Interval, color: string): Drawing {
  return [
    [0, 40],
    [80, 50],
    [110, 130],
  ].map(([start = 0, end = 0]) =>
    outlinePath(
      createPolygon([
        CAMERA.projectPoint(x, y + start, near),
        CAMERA.projectPoint(x, y + end, far),
        CAMERA.projectPoint(x, y + end + 24, far),
        CAMERA.projectPoint(x, y + start + 24, near),
      ]),
      color,
      NIGHT,
      1.4,
    ),
  );
}

function drawHouse(x: number, depths: Interval, index: number): Drawing {
  const [near, far] = depths;
  const top = -560 - (index % 2) * 60;
  const color = mixColors(x < 0 ? '#485078' : '#2C3458', MIST, 0.5 - index * 0.125);
  const boardColor = mixColors('#98806C', color, 0.4);
  const doorDepths: Interval = [near + (far - near) * 0.7, near + (far - near) * 0.94];
  const courses = range(top, WATER_Y, 30).map((y) => CAMERA.createWall(x, [y, y + 2], depths));
  return [
    CAMERA.drawUpright(
      x * 1.14,
      top,
      far - 0.1,
      fillPath(
        'M-50 40V-150H-36V-200H-14V-150H10V-190H32V-150H50V40Z',
        mixColors(color, NIGHT, 0.35),
      ),
    ),
    drawFacade(CAMERA, {
      x,
      top,
      bottom: WATER_Y,
      depths,
      color,
      windowColors: [NIGHT, '#1C3050', '#4888A0'],
    }),
    fillPath(courses.join(''), NIGHT, 0.25),
    fillPath(CAMERA.createWall(x, [110, WATER_Y], doorDepths), NIGHT, 0.85),
    fillPath(CAMERA.createWall(x, [70, WATER_Y], depths), '#182818', 0.35),
    fillPath(CAMERA.createWall(x, [WATER_Y - 3, WATER_Y + 3], depths), '#A8E8E8', 0.6),
    drawBoards(x, 150, doorDepths, boardColor),
    drawBoards(x, top + 230, doorDepths, boardColor),
    drawBoards(x, top + 40, [near + (far - near) * 0.36, near + (far - near) * 0.64], boardColor),
  ];
}

function drawGrating(): Drawing {
  const bars = range(1.24, 1.5, 0.05).map((depth) =>
    CAMERA.createWall(-480, [230, 372], [depth, depth + 0.012]),
  );
  return [
    outlinePath(
      CAMERA.createWall(-480, [230, 372], [1.2, 1.52]),
      createLinearGradient([
        [0, '#FFF8C0'],
        [1, '#F8A028'],
      ]),
      NIGHT,
      8,
    ),
    fillPath(bars.join(''), NIGHT),
    drawGlow(70, 1030, 220, 190, CELLAR_LIGHT, 0.6),
    drawRays([30, 1010], 520, [-16, -2, 12, 28], CELLAR_LIGHT, 0.8),
    drawReflection(90, 1110, 380, 80, CELLAR_LIGHT),
    outlinePath('M44 872L92 864V904L44 918Z', '#28488C', '#D8E0D8', 2.5),
    strokePath('M54 884l5-5v26M69 882q14-12 13 3l-13 17l15-4', '#F0F0E0', 3),
  ];
}

function drawTelegraphPole(): Drawing {
  return [
    strokePath('M596 1010L630 330M570 380L684 372M576 424L676 418', NIGHT, 11),
    strokePath(
      'M574 378Q300 560 40 960M580 424Q360 700 60 960M680 372Q740 420 800 400M574 378Q280 470 0 330M580 424Q280 530 0 400M676 418Q690 600 660 640',
      NIGHT,
      2.4,
    ),
    drawForm('M622 480L560 452V524L622 500Z', createMaterial('#7898A8', '#D0F8F8'), 8),
  ];
}

export default function drawTheSinks(): Drawing {
  const terraces: Interval[] = [
    [4.4, 5.6],
    [3.4, 4.4],
    [2.55, 3.4],
    [1.85, 2.55],
    [1.1, 1.85],
  ];
  return [
    drawSky(),
    drawChapel(),
    drawBand(866, 1600, [
      [0, '#80C8C8'],
      [0.2, '#28607C'],
      [1, '#0A1430'],
    ]),
    applyOpacity(0.4, applyBlur(4, applyTransform('translate(0 1744) scale(1 -1)', drawChapel()))),
    applyBlur(
      7,
      [-480, 480].map((x) =>
        fillPath(CAMERA.createWall(x, [WATER_Y, 1100], [1.1, 5.6]), NIGHT, 0.5),
      ),
    ),
    [-480, 480].map((x) => terraces.map((depths, index) => drawHouse(x, depths, index))),
    drawHaze(700, 960, MIST, 0.4),
    drawRays([480, 290], 800, [76, 96, 112], '#C8F8F8', 0.4),
    drawReflection(460, 890, 600, 80, '#D0F8F8'),
    drawTelegraphPole(),
    drawGrating(),
    drawReflection(690, 1120, 320, 56, '#F88060'),
    clipToPath('M500 700H800V1120Q700 1136 500 1110Z', drawAt(680, 1160, 8, 1.2, drawPayphone())),
    drawGlow(690, 1100, 130, 170, NIGHT, 0.6),
    drawLines('M600 1116Q690 1142 780 1120M570 1130Q690 1166 800 1136', 4, '#C8F0F0', 0.7),
    drawRipples(960),
    drawVignette(),
  ];
}
