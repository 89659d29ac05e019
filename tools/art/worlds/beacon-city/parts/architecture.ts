import {
  addMirror,
  applyBlur,
  clipToPath,
  createLinearGradient,
  createRectangle,
  createSymmetricPath,
  createTones,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { createWindows } from '../../../parts/buildings';
import type { Interval } from '../../../parts/geometry';
import { drawFlare } from '../../../parts/glows';
import type { Camera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { createRandom } from '../../../random';

interface Facade {
  x: number;
  top: number;
  bottom: number;
  depths: Interval;
  color: string;
  /** Each window takes one of these at random. */
  windowColors: string[];
}

/** 640 tall, with the lamp at the origin. */
export function drawBeaconTower(color: string, edgeColor: string): Drawing {
  const outline = createSymmetricPath(
    'M0-110L4-52L30-28L24-24L24 22L42 28L30 48L32 170L46 180L48 300L68 314L70 430L98 446L100 640L0 640',
  );
  const stone = createLinearGradient(
    [
      [0.1, mixColors(color, edgeColor, 0.3)],
      [0.5, color],
      [0.8, mixColors(color, '#140C38', 0.4)],
    ],
    0,
  );
  return [
    outlinePath(outline, stone, mixColors(color, edgeColor, 0.6), 2),
    addMirror(
      strokePath(
        'M0 60V620M16 70V620M36 196V620M56 330V620M82 460V620M0 178H44M0 312H66M0 444H96M0 28H40',
        edgeColor,
        2,
        0.6,
      ),
    ),
    clipToPath(outline, fillPath(createWindows(5, [-96, 70, 100, 640], 5, 0.3), '#FFE8B0', 0.8)),
    fillPath(createRectangle(-21, -22, 42, 42), '#FFF8D8'),
    strokePath('M-8-22V20M8-22V20', color, 2),
  ];
}

export function drawBeaconLight(): Drawing {
  const beam = fillPath(
    'M0-8L760-120V90L0 8Z',
    createLinearGradient(
      [
        [0, '#FFF8D8', 0.95],
        [0.4, '#FFD8C0', 0.35],
        [1, '#FFB0E0', 0],
      ],
      0,
    ),
  );
  return [
    applyBlur(3, drawAt(0, 0, -10, 1, addMirror(beam))),
    drawGlow(0, 0, 210, 210, '#FFD8B0', 0.7),
    drawFlare(0, 0, 76, '#FFF4C8'),
  ];
}

export function drawFacade(
  camera: Camera,
  { x, top, bottom, depths, color, windowColors }: Facade,
): Drawing {
  const random = createRandom(Math.abs(top + x));
  const [near, far] = depths;
  const bayDepth = (far - near) / 3;
  const { deep, light, shadow } = createTones(color);
  const storeys = range(top + 60, bottom - 300, 190).map((y) => [
    fillPath(camera.createWall(x, [y + 140, y + 150], depths), light, 0.35),
    range(3).map((bay) => {
      const start = near + bayDepth * (bay + 0.24);
      const paneColor = windowColors[Math.floor(random(0, windowColors.length))] ?? deep;
      const pane = createLinearGradient([
        [0, paneColor],
        [1, mixColors(paneColor, color, 0.4)],
      ]);
      return [
        outlinePath(
          camera.createWall(x, [y, y + 110], [start, start + bayDepth * 0.54]),
          pane,
          deep,
          6 / near,
        ),
        fillPath(camera.createWall(x, [y + 44, y + 51], [start, start + bayDepth * 0.54]), deep),
      ];
    }),
  ]);
  return [
    camera.drawUpright(
      x,
      top,
      near,
      fillPath(createRectangle(x < 0 ? -700 : 0, 0, 700, bottom - top), shadow),
    ),
    fillPath(
      camera.createWall(x, [top, bottom], depths),
      createLinearGradient([
        [0, shadow],
        [0.8, color],
      ]),
    ),
    outlinePath(
      camera.createWall(x * 0.97, [top - 10, top + 16], depths),
      mixColors(color, light, 0.5),
      deep,
      1,
    ),
    storeys,
  ];
}

export function drawPaving(
  camera: Camera,
  floorY: number,
  farDepth: number,
  color: string,
): Drawing {
  const seams = [
    ...range(-1400, 1401, 200).map((x) => camera.createFloor(floorY, [x, x + 4], [0.4, farDepth])),
    ...range(farDepth, 0.4, -0.18).map((depth) =>
      camera.createFloor(floorY, [-1600, 1600], [depth, depth + 0.005]),
    ),
  ];
  return fillPath(seams.join(''), color, 0.5);
}
