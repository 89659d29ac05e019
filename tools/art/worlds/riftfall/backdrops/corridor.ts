import {
  applyBlur,
  createEllipse,
  createLinearGradient,
  createRectangle,
  createTones,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Gradient,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { BRASS, drawForm } from '../../../parts/form';
import type { Interval } from '../../../parts/geometry';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';

const DAYLIGHT = '#C8F0FF';
const LAMPLIGHT = '#FFD890';
const HALF_WIDTH = 480;
const CEILING = -700;
const FLOOR = 760;
const LENGTH: Interval = [0.7, 6];
const camera = createCamera(400, 600);

function drawWallDoor(x: number, depth: number, color: string): Drawing {
  const tones = createTones(mixColors(color, '#78A8C0', depth / 11));
  const createPart = (heights: Interval, start: number, end: number): string =>
    camera.createWall(x, heights, [depth + start, depth + end]);
  const panels = [0.04, 0.2].map(
    (start) =>
      createPart([-170, 220], start, start + 0.11) + createPart([350, 680], start, start + 0.11),
  );
  return [
    outlinePath(createPart([-430, FLOOR], -0.04, 0.4), '#9CA8B0', '#283050', 1.5),
    outlinePath(
      createPart([-240, FLOOR], 0, 0.35),
      createLinearGradient([
        [0, tones.base],
        [1, tones.deep],
      ]),
      tones.line,
      2,
    ),
    outlinePath(panels.join(''), tones.shadow, tones.deep, 3 / depth),
    outlinePath(createPart([-400, -270], 0, 0.35), '#F0C888', tones.deep, 2),
    camera.drawUpright(x * 0.96, 280, depth + 0.3, drawForm(createEllipse(0, 0, 15), BRASS, 6)),
    fillPath(
      camera.createFloor(FLOOR, [x, x * 0.5], [depth, depth + 0.35]),
      createLinearGradient(
        [
          [0, LAMPLIGHT, 0.4],
          [1, LAMPLIGHT, 0],
        ],
        x < 0 ? 0 : 180,
      ),
    ),
  ];
}

function drawWall(x: number): Drawing {
  const createPaint = (near: string, far: string): Gradient =>
    createLinearGradient(
      [
        [0.3, near],
        [1, far],
      ],
      x < 0 ? 0 : 180,
    );
  return [
    fillPath(camera.createWall(x, [CEILING, FLOOR], LENGTH), createPaint('#3C3C68', '#A8B8B8')),
    fillPath(camera.createWall(x, [180, FLOOR], LENGTH), createPaint('#10303C', '#489088')),
    fillPath(
      camera.createWall(x, [166, 190], LENGTH) + camera.createWall(x, [700, FLOOR], LENGTH),
      '#1C2440',
      0.8,
    ),
    fillPath(
      camera.createWall(x, [-620, -596], LENGTH) + camera.createWall(x, [-570, -560], LENGTH),
      '#282C54',
      0.7,
    ),
    outlinePath(
      [1.9, 2.84].map((depth) => camera.createWall(x, [-150, 60], [depth, depth + 0.17])).join(''),
      '#D8D0B8',
      '#504058',
      2,
    ),
    [4.6, 3.2, 2.15, 1.3].map((depth) =>
      drawWallDoor(x, depth + (x > 0 ? 0.16 : 0), x > 0 ? '#A05040' : '#886040'),
    ),
  ];
}

function drawFloor(): Drawing {
  const tiles = range(0.7, 5.9, 0.2).flatMap((depth, row) =>
    range(-HALF_WIDTH + (row % 2) * 160, HALF_WIDTH, 320).map((x) =>
      camera.createFloor(FLOOR, [x, x + 160], [depth, depth + 0.2]),
    ),
  );
  return [
    fillPath(
      camera.createFloor(FLOOR, [-HALF_WIDTH, HALF_WIDTH], LENGTH),
      createLinearGradient([
        [0, '#98B8C8'],
        [0.3, '#585C88'],
        [1, '#201C40'],
      ]),
    ),
    fillPath(tiles.join(''), '#181838', 0.42),
    applyBlur(
      3,
      fillPath(
        [-170, 14]
          .flatMap((x) =>
            [1.25, 1.75, 2.5].map((depth) =>
              camera.createFloor(FLOOR, [x, x + 156], [depth, depth * 1.34]),
            ),
          )
          .join(''),
        DAYLIGHT,
        0.26,
      ),
    ),
    drawGlow(400, 960, 110, 360, DAYLIGHT, 0.6),
  ];
}

function drawWindow(): Drawing {
  const pane = 'M-290 260V-300Q-280-560 0-570Q280-560 290-300V260Z';
  return camera.drawUpright(0, 0, 6, [
    fillPath(createRectangle(-HALF_WIDTH, CEILING, HALF_WIDTH * 2, FLOOR - CEILING), '#6888A8'),
    outlinePath(
      pane,
      createLinearGradient([
        [0, '#B0E0FF'],
        [1, '#FFFFFF'],
      ]),
      '#405880',
      30,
    ),
    strokePath('M0-570V260M-290-280H290M-290 0H290', '#405880', 20),
    strokePath(
      range(-200, 201, 66)
        .map((x) => `M${x} 420V680`)
        .join(''),
      '#405880',
      40,
    ),
  ]);
}

function drawCeilingLamp(depth: number): Drawing {
  return camera.drawUpright(0, CEILING, depth, [
    fillPath(
      'M-480 0H480V130Q440 50 340 44H-340Q-440 50-480 130Z',
      mixColors('#20204C', '#7088A8', depth / 6),
    ),
    strokePath('M0 40V170', '#14142C', 6),
    drawGlow(0, 240, 330, 280, LAMPLIGHT, 0.55),
    fillPath('M-84 226Q-66 176-16 166V146H16V166Q66 176 84 226Z', '#1C4048'),
    fillPath(createEllipse(0, 227, 84, 18), '#FFF4D0'),
  ]);
}

function drawChair(): Drawing {
  const drawPost = (x: number, top: number, depth: number): Drawing =>
    camera.drawBox([x, x + 18], [top, FLOOR], [depth, depth + 0.02], '#8C5434');
  return [
    fillPath(camera.createFloor(FLOOR, [-450, -240], [1.4, 1.95]), '#100C2C', 0.4),
    [-440, -268].map((x) => drawPost(x, 220, 1.92)),
    [230, 320].map((top) => camera.drawBox([-440, -250], [top, top + 50], [1.9, 1.92], '#B87444')),
    [-440, -268].map((x) => drawPost(x, 520, 1.7)),
    camera.drawBox([-446, -244], [500, 526], [1.68, 1.92], '#C88850'),
  ];
}

export default function drawCorridor(): Drawing {
  return [
    drawBand(0, 1600, [
      [0, '#181840'],
      [0.3, '#687898'],
    ]),
    drawFloor(),
    [-HALF_WIDTH, HALF_WIDTH].map(drawWall),
    drawWindow(),
    [4.2, 2.8, 1.9, 1.2].map(drawCeilingLamp),
    drawGlow(400, 590, 260, 330, DAYLIGHT, 0.7),
    drawChair(),
    drawRays([400, 550], 860, [58, 72, 86, 102, 114], DAYLIGHT, 0.42),
    drawVignette(),
  ];
}
