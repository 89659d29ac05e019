import {
  applyBlur,
  createEllipse,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { drawHaze } from '../../../parts/haze';
import { parsePoints } from '../../../parts/parsing';
import { createCamera } from '../../../parts/perspective';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawBucket, drawCottage, drawPalm, drawRope, IRON, SAND, SCARLET } from '../parts/props';
import {
  drawBarrel,
  drawGulls,
  drawJungle,
  drawMountain,
  drawSummerSea,
  drawSummerSky,
} from '../parts/seascape';
import { drawShip } from '../parts/ships';
import { drawWave } from '../parts/water';

const HORIZON = 640;
const WALL_COLORS = ['#FFF0D0', '#FFC070', '#FF9C98', '#FFFFFF', '#98DCE0'];
const FLAG_COLORS = ['#F84858', '#FFD040', '#FFFFFF', '#28C8A8'];

function drawPassingIsland(): Drawing {
  return drawAt(590, HORIZON + 6, -2, 0.62, [
    drawAt(0, -50, 0, 1, drawMountain()),
    fillPath('M-290 6Q-250-70 0-70Q250-70 290 6Z', SAND.base),
    drawJungle('M-240-26Q0-60 240-26', 12, 36, '#40B870'),
    parsePoints('-220 -40, -150 -70, 170 -60, 236 -30').map((point) =>
      drawAt(...point, -14, 0.6, flipHorizontally(drawPalm())),
    ),
    drawLines('M-560 20L320 10M-480 44Q-100 44 200 20', 22, '#FFFFFF'),
    drawAt(280, 4, 0, 0.4, drawWave()),
  ]);
}

function drawTown(): Drawing {
  const random = createRandom(7);
  const rows = range(0, 8).map((row) => [
    range(-10, 70 + row * 34, 52 + row * 4).map((x, column) =>
      drawAt(
        x + random(-8, 8),
        410 + row * 62 + random(-10, 10),
        0,
        0.8 + row * 0.075,
        drawCottage(
          WALL_COLORS[(row * 2 + column) % WALL_COLORS.length] ?? '#FFFFFF',
          column % 3 ? '#E8603C' : '#3888C8',
          '#38508C',
        ),
      ),
    ),
    drawJungle(`M-10 ${424 + row * 62}L${80 + row * 36} ${424 + row * 62}`, 3 + row, 15, '#48B060'),
  ]);
  return [
    fillPath('M0 340Q120 370 180 540Q290 700 340 870H0Z', '#58A878'),
    drawAt(110, 440, 0, 0.7, drawPalm()),
    rows,
    fillPath('M0 856H360L620 800V816L364 896H0Z', '#9888A8'),
    fillPath('M0 850H350L600 796H622L362 864H0Z', '#FFF0D0'),
    fillPath('M590 800L596 740H614L620 800Z', '#FFFFFF'),
    fillPath('M593 772H617L618 786H592ZM590 742L605 720L620 742Z', SCARLET.base),
    drawGlow(60, 440, 300, 300, '#C8ECFF', 0.55),
    drawLines('M340 902L640 816', 8, '#FFFFFF'),
  ];
}

function drawQuay(): Drawing {
  const camera = createCamera(60, HORIZON);
  const random = createRandom(3);
  const stones = range(0, 16).flatMap((row) =>
    range(-400 + (row % 2) * 100, 1300, 200).map((x) => {
      const depth = 0.96 * 1.095 ** row;
      return outlinePath(
        camera.createFloor(960, [x, Math.min(x + 200, 1200)], [depth, depth * 1.095]),
        mixColors('#FCE8C0', '#D0A890', random(0, 1)),
        '#9C7C80',
        3 / depth,
      );
    }),
  );
  const bollard = [
    fillPath(createEllipse(-50, 4, 80, 14), '#403070', 0.3),
    drawForm('M-34 0L-26-70Q-54-84-36-104Q0-122 36-104Q54-84 26-70L34 0Q0 14-34 0Z', IRON, 14),
  ];
  return [
    stones,
    fillPath(camera.createFloor(960, [1170, 1230], [1, 4.1]), '#FFF8E4'),
    [3.6, 2.4, 1.66].map((depth) =>
      camera.drawUpright(1100, 960, depth, drawAt(0, 0, 0, 1.4, bollard)),
    ),
    drawRope('M724 1160Q770 1220 830 1170', 9, 14),
    applyBlur(
      5,
      fillPath('M0 940L150 960L110 1040L250 1100L190 1220L380 1340L300 1600H0Z', '#483888', 0.3),
    ),
    drawAt(50, 1090, 0, 0.86, drawBarrel()),
    drawAt(90, 1230, 0, 1.1, drawBarrel()),
    fillPath(createEllipse(570, 1296, 60, 12), '#403070', 0.3),
    drawAt(590, 1250, 0, 0.9, drawBucket()),
    drawBand(1200, 1600, [
      [0, '#282060', 0],
      [1, '#282060', 0.6],
    ]),
  ];
}

function drawBunting(curve: string): Drawing {
  return [
    strokePath(curve, '#48385C', 2.5),
    sampleCurve(curve, 18).map(({ point, angle }, index) =>
      drawAt(
        ...point,
        angle,
        1,
        fillPath(
          'M-17 0H17Q16 24 12 44Q-6 26-17 0Z',
          FLAG_COLORS[index % FLAG_COLORS.length] ?? '#FFFFFF',
        ),
      ),
    ),
  ];
}

function drawWindBags(curve: string): Drawing {
  const sack =
    'M-24-12L-10-4L0-16L10-4L26-12L10 18C50 30 62 70 50 104L64 122L38 118Q0 132-38 118L-62 124L-50 102C-62 70-48 30-10 18Z';
  return sampleCurve(curve, 8)
    .slice(1, 5)
    .map(({ point }, index) =>
      drawAt(...point, -20 - (index % 2) * 24, 0.86 - (index % 2) * 0.2, [
        drawForm(sack, createMaterial(WALL_COLORS[index] ?? '#FFFFFF'), 12, {
          pattern: strokePath('M-28 84H10C34 84 30 52 8 58M-22 98H18', '#3888C8', 4),
          lines: 'M-6 20L-22 50M6 20L16 44',
        }),
        drawRope('M-13 16L13 16', 7, 3),
      ]),
    );
}

export default function drawHarbour(): Drawing {
  const line = 'M-20 170Q400 330 820 180';
  return [
    drawSummerSky(HORIZON),
    drawGlow(700, 120, 380, 380, '#FFFFE8', 1),
    drawCloud('M60 620Q330 380 620 620', 110, '#B8D4F8', '#FFFFFF', [10, -14]),
    drawCloud('M560 600Q760 480 940 600', 60, '#C8E0FC', '#FFFFFF', [6, -10]),
    drawSummerSea(HORIZON),
    drawReflection(700, 680, 420, 110, '#FFFFF0'),
    drawPassingIsland(),
    drawHaze(480, 700, '#D0F4FF', 0.3),
    drawAt(350, 720, -8, 0.26, drawShip()),
    drawTown(),
    drawQuay(),
    drawBunting(line),
    drawWindBags(line),
    drawGulls('690 350 1, 752 410 0.6, 300 410 0.5, 590 170 0.7', '#FFFFFF'),
    drawRays([700, 120], 1100, [96, 112, 130, 150], '#FFFFE0', 0.4),
  ];
}
