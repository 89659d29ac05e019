import {
  applyBlur,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { BRASS, createMaterial, drawForm, STEEL } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { parsePoints } from '../../../parts/parsing';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawMap, drawTagBoard } from '../parts/wallBoards';

const LAMPLIGHT = '#FFC868';
const ARCH = 'M290 1010V520Q290 350 420 350Q550 350 550 520V1010Z';
const camera = createCamera(420, 680);

function drawBrickWall(): Drawing {
  const random = createRandom(4);
  const bricks = range(0, 1010, 34).map((y, row) =>
    range(-(row % 2) * 40, 800, 80).map((x) =>
      fillPath(createRectangle(x, y, 76, 30, 3), mixColors('#3C3058', '#68445C', random(0, 1))),
    ),
  );
  return [
    drawBand(0, 1020, [
      [0, '#241C40'],
      [1, '#382848'],
    ]),
    bricks,
    drawBand(0, 1020, [
      [0, '#0C0C2C', 0.9],
      [0.4, '#141438', 0.2],
      [1, '#141438', 0.5],
    ]),
  ];
}

function drawTunnel(): Drawing {
  const random = createRandom(9);
  const stacks = [9, 7, 5.5, 4.4, 3.5, 2.8, 2.25].map((depth) => [
    [510, 360, 210, 60, -390, -240, -90].map((top) =>
      [-330, 150].map((offset) => {
        const left = offset + random(-18, 18);
        return [
          camera.drawBox(
            [left, left + 180],
            [top, top + 146],
            [depth, depth * 1.16],
            mixColors('#B08860', '#70688C', random(0, 0.7)),
          ),
          camera.drawUpright(
            left + 56,
            top + 40,
            depth,
            fillPath('M0 0h70v36h-70Z', '#E8E4D8', 0.8),
          ),
        ];
      }),
    ),
    fillPath(ARCH, '#246C88', 0.16),
  ]);
  return [
    strokePath(ARCH, '#181430', 58),
    strokePath(ARCH, '#6C6084', 46),
    strokePath(
      'M266 520h24M550 520h24M280 430l24 10M560 430l-24 10M330 358l16 22M510 358l-16 22M400 326l2 24M440 326l-2 24M266 630h24M550 630h24M266 740h24M550 740h24',
      '#241C40',
      3,
    ),
    clipToPath(ARCH, [
      drawBand(340, 1020, [
        [0, '#081830'],
        [0.5, '#48B0B8'],
        [1, '#102840'],
      ]),
      stacks,
      drawGlow(420, 660, 70, 170, '#B0FFF0', 0.8),
    ]),
  ];
}

function drawPipes(): Drawing {
  const pipes = 'M-10 150H560Q600 150 600 110V0M-10 196H810';
  return [
    strokePath(pipes, '#10102C', 28),
    strokePath(pipes, '#34486C', 18),
    drawAt(0, 6, 0, 1, strokePath(pipes, '#D8A878', 3, 0.7)),
    strokePath('M120 134v32M250 180v32M700 180v32', '#586C94', 12),
    drawRays([400, 240], 860, [52, 66, 80, 98, 112, 122], LAMPLIGHT, 0.34),
    strokePath('M400 0V230', '#0C0C24', 5),
    drawGlow(400, 290, 340, 260, LAMPLIGHT, 0.6),
    fillPath('M330 280Q340 236 386 228V210H414V228Q460 236 470 280Z', '#1C5850'),
    fillPath(createEllipse(400, 281, 70, 12), '#FFF4CC'),
  ];
}

function drawFloor(): Drawing {
  const boards = range(-900, 900, 130).map((x) => camera.createFloor(660, [x, x + 4], [0.7, 2]));
  return [
    drawBand(1010, 1600, [
      [0, '#44304C'],
      [1, '#1C1430'],
    ]),
    fillPath(boards.join(''), '#100C24', 0.7),
    outlinePath(camera.createFloor(660, [-300, 260], [0.8, 1.08]), '#642840', '#946848', 8),
    drawGlow(400, 1270, 480, 130, '#080418', 1),
  ];
}

function drawDesk(): Drawing {
  const drawers = [330, 430, 530].map((top) =>
    [-380, 150].map((left) =>
      camera.drawUpright(left, top, 1.12, [
        strokePath('M10 0h170v84h-170Z', '#2C1828', 3),
        strokePath('M74 40h42', BRASS.base, 7),
      ]),
    ),
  );
  return [
    fillPath('M56 1250h130l8 20h-144Z', '#E8E0D0'),
    camera.drawBox([-200, 160], [300, 560], [1.5, 1.55], '#40243C'),
    camera.drawBox([-380, -190], [300, 640], [1.12, 1.55], '#6C4038'),
    camera.drawBox([150, 340], [300, 660], [1.12, 1.55], '#6C4038'),
    drawers,
    camera.drawBox([-410, 370], [290, 316], [1.08, 1.6], '#985C38'),
    [284, 272, 260, 248, 236].map((top, index) =>
      camera.drawBox(
        [170 + (index % 2) * 10, 300 + (index % 2) * 10],
        [top, top + 9],
        [1.24, 1.42],
        index % 2 ? '#F0C8D0' : '#F0E8D0',
      ),
    ),
    fillPath('M300 896L400 890L416 932L296 940Z', '#FFF4DC'),
    strokePath('M314 906l74-5M314 917l78-5M314 928l40-3', '#907870', 2),
    drawForm('M690 924V818L696 808V784H728V808L734 818V924Z', createMaterial('#C84040'), 12, {
      pattern: fillPath('M686 780h52v36h-52Z', STEEL.base),
      glints: 'M699 826L699 910',
    }),
    strokePath('M498 884c22-4 22 26 0 22', '#D8E0F0', 5),
    drawForm('M462 874H498V916H462Z', STEEL, 9),
    drawLines('M478 868C456 840 500 826 478 790', 7, '#FFFFFF', 0.4),
  ];
}

function drawDeskLamp(): Drawing {
  return [
    drawGlow(190, 800, 330, 330, LAMPLIGHT, 0.6),
    fillPath(
      'M116 780H250L340 930H50Z',
      createLinearGradient([
        [0, '#FFF0B8', 0.7],
        [1, LAMPLIGHT, 0],
      ]),
    ),
    drawForm('M176 780H188V886Q220 890 222 904H142Q144 890 176 886Z', BRASS, 4),
    drawForm('M110 780Q112 736 146 734H222Q254 736 256 780Z', createMaterial('#28B070'), 9, {
      glints: 'M130 750Q180 738 230 746',
    }),
    fillPath(createEllipse(183, 782, 70, 6), '#FFFCE8'),
  ];
}

function drawNearBoxes(): Drawing {
  const boxes = parsePoints('190 620, 220 490, -420 640').map(([left, top]) => [
    camera.drawBox([left, left + 190], [top, top + 130], [0.86, 0.98], '#70504C'),
    camera.drawUpright(left, top, 0.86, [
      fillPath('M50 50h80v40h-80Z', '#B8A8A0'),
      strokePath('M0 24H190', '#30203C', 3),
    ]),
  ]);
  return applyBlur(2, boxes);
}

export default function drawNightDesk(): Drawing {
  return [
    drawBrickWall(),
    drawTunnel(),
    drawMap(),
    drawTagBoard(),
    drawFloor(),
    drawPipes(),
    drawDesk(),
    drawDeskLamp(),
    drawNearBoxes(),
    drawVignette(),
  ];
}
