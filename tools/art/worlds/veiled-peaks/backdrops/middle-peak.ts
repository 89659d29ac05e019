import {
  applyBlur,
  createEllipse,
  createLinearGradient,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawCloud } from '../../../parts/weather';
import { drawKeep, drawPine, drawStorey } from '../parts/landscape';
import { createRoughShape, drawCliff, drawPeak } from '../parts/terrain';

const MOONLIGHT = '#B8E4FF';
const TILE = '#1E2C60';

function drawNightSky(): Drawing {
  return [
    drawBand(0, 1600, [
      [0, '#080C34'],
      [0.3, '#1C3C84'],
      [0.55, '#5C90C4'],
      [1, '#141C4C'],
    ]),
    drawAt(0, 0, 0, 0.4, drawSparks(4, 90, [0, 0, 2000, 1500], '#DCECFF')),
    drawGlow(400, 310, 400, 400, MOONLIGHT, 0.8),
    fillPath(
      createEllipse(400, 310, 150),
      createLinearGradient(
        [
          [0, '#FFFFEC'],
          [1, '#C4DCF8'],
        ],
        120,
      ),
    ),
    applyBlur(
      5,
      fillPath(
        createRoughShape('420 210, 500 250, 480 310, 430 280, 420 210', 0.25) +
          createRoughShape('300 250, 380 210, 400 290, 470 380, 380 390, 300 250', 0.3),
        '#9CB8E4',
        0.32,
      ),
    ),
    drawPeak([560, 740], 340, ['#90B8E4', '#4870B0', '#6C9CCC']),
    drawCloud('M300 520Q560 430 900 470', 26, '#3C60A4', MOONLIGHT, [-3, -6]),
    drawCloud('M100 1040Q560 960 1000 1020', 70, '#6C94CC', '#DCF0FF', [0, -10]),
  ];
}

function drawMansion(): Drawing {
  return [
    drawCliff('-40 790, 200 780, 446 806, 410 940, 440 1040, 370 1360, -60 1360', [
      '#78A4DC',
      '#202C64',
      '#4C6CAC',
    ]),
    drawGlow(220, 620, 300, 260, '#FFA050', 0.45),
    drawAt(220, 690, 0, 1.25, drawKeep(TILE, MOONLIGHT)),
    drawCopies('40 690 0 0.9, 350 740 0 0.8, 170 736 0 1.05', drawStorey(TILE, MOONLIGHT)),
    fillPath('M0 796H436L446 836H0Z', '#38487C'),
    strokePath(
      `M0 797H436M0 816H440${range(10, 430, 36)
        .map((x) => `M${x} 797v19m18 0v20`)
        .join('')}`,
      '#141C48',
      2,
    ),
    drawAt(40, 950, -8, 0.9, drawPine('#10284C', '#4C8CB0')),
  ];
}

function drawCage(): Drawing {
  const bars = `${range(-50, 51, 20)
    .map((x) => `M${x} 0V120`)
    .join('')}M-58 6H58M-58 114H58`;
  return [
    strokePath('M820 500L570 470M800 600L660 482', '#181838', 14),
    strokePath('M820 494L570 464M584 470L580 600', '#A8BCDC', 3),
    drawAt(578, 640, 3, 1, [
      strokePath('M-52 0L0-42L52 0', '#A8BCDC', 2.5),
      drawAt(8, 6, 0, 0.86, strokePath(bars, '#283060', 5)),
      fillPath('M-60 112L-44 100H62L60 124H-60ZM-64 8L-44-10H46L64 8Z', '#40344C'),
      strokePath(bars, '#281C34', 8),
      drawAt(-2, -2, 0, 1, strokePath(bars, '#D0AC88', 2.5)),
    ]),
  ];
}

function drawNearRoof(): Drawing {
  const camera = createCamera(300, 700);
  const rolls = range(-620, 1000, 90).map((x) => [
    fillPath(camera.createFloor(900, [x, x + 40], [1, 1.8]), '#34508C'),
    fillPath(camera.createFloor(900, [x + 8, x + 15], [1, 1.8]), MOONLIGHT, 0.55),
  ]);
  const courses = range(1, 1.8, 0.09).map((depth) =>
    camera.createFloor(900, [-900, 1000], [depth, depth + 0.008]),
  );
  return [
    drawBand(1190, 1600, [
      [0, TILE],
      [1, '#0C1234'],
    ]),
    rolls,
    fillPath(courses.join(''), '#0A1030', 0.7),
    drawBand(1156, 1216, [
      [0, MOONLIGHT],
      [0.12, '#3C5894'],
      [0.45, '#141C48'],
      [0.5, '#5878B4'],
      [1, '#0A1030'],
    ]),
    drawBand(1216, 1600, [
      [0, '#0A1030', 0],
      [1, '#0A1030', 0.75],
    ]),
  ];
}

export default function drawMiddlePeak(): Drawing {
  return [
    drawNightSky(),
    drawMansion(),
    drawCage(),
    drawCliff('860 380, 770 420, 750 600, 776 760, 730 920, 750 1300, 880 1300', [
      '#78A4DC',
      '#182050',
      '#38508C',
    ]),
    drawAt(776, 900, -38, 0.72, drawPine('#10284C', '#6CB4C8')),
    drawHaze(860, 1100, '#A8CCF0', 0.5),
    applyBlur(9, drawCloud('M-200 1130Q300 1090 960 1190', 64, '#5478B8', '#C4E0FC', [0, -10])),
    drawRays([400, 310], 900, [48, 66, 82], MOONLIGHT, 0.3),
    drawNearRoof(),
    drawVignette(),
  ];
}
