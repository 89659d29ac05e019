import {
  applyBlur,
  createEllipse,
  createLinearGradient,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { createWindows } from '../../../parts/buildings';
import { BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawHaze } from '../../../parts/haze';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawBeaconTower, drawPaving } from '../parts/architecture';
import { drawSlip } from '../parts/streetProps';

const CAMERA = createCamera(470, 600);
const SUNLIGHT = '#FFE0A0';
const IRON = '#38244C';
const LEAF = createMaterial('#3C8860', SUNLIGHT);
const TERRACOTTA = createMaterial('#C86850', SUNLIGHT);

function drawSunrise(): Drawing {
  return [
    drawBand(0, 610, [
      [0, '#4858C0'],
      [0.35, '#A880D8'],
      [0.68, '#FFA0B0'],
      [1, '#FFE8A8'],
    ]),
    drawGlow(520, 560, 440, 360, '#FFF0C0', 0.95),
    fillPath(createEllipse(520, 566, 54), '#FFFFF0'),
    drawCloud('M300 260Q600 110 920 190', 66, '#B078C8', '#FFE0B8', [-2, 10]),
    drawCloud('M-80 440Q140 360 400 450', 50, '#D888C0', '#FFF0C8', [6, 8]),
    drawCloud('M580 490Q720 440 900 470', 26, '#F0A0B0', '#FFFCE0', [-4, 5]),
    drawBand(600, 1260, [
      [0, '#FFD0B0'],
      [0.12, '#B898D0'],
      [0.4, '#8868B0'],
      [1, '#483878'],
    ]),
    drawReflection(520, 602, 170, 70, '#FFFCE0'),
    fillPath(
      'M0 590Q160 570 300 612L450 640V648L280 640L0 700ZM800 600Q700 610 590 642V650L800 670Z',
      '#B080B8',
    ),
    drawLines(
      'M600 380Q614 368 626 384M626 384Q640 366 656 374M680 420Q690 412 698 424M698 424Q708 410 720 416M420 330Q430 322 438 334M438 334Q448 320 460 326',
      4,
      '#FFF8F0',
    ),
  ];
}

function drawCity(): Drawing {
  const random = createRandom(14);
  const rows = [11, 8.6, 6.8, 5.4, 4.3, 3.4, 2.7].map((depth) => {
    const columns = range(-480 * depth, 340 * depth, 330).toSorted(
      (first, second) => Math.abs(second) - Math.abs(first),
    );
    return columns.map((x) => {
      const top = random(0, 1) < 0.08 ? random(640, 960) : random(1200, 1600);
      const color = mixColors(random(0, 1) < 0.5 ? '#8C4878' : '#54509C', '#F0B0C0', depth / 14);
      return [
        CAMERA.drawBox([x, x + 250], [top, 1900], [depth, depth * 1.1], color),
        depth < 8 &&
          CAMERA.drawUpright(
            x,
            top,
            depth,
            fillPath(
              createWindows(Math.round(top), [26, 40, 240, 1880 - top], 22, 0.5),
              SUNLIGHT,
              0.7,
            ),
          ),
      ];
    });
  });
  return [
    drawAt(230, 400, 0, 0.58, drawBeaconTower('#9868B8', SUNLIGHT)),
    drawFlare(230, 400, 34, SUNLIGHT),
    rows,
    drawHaze(620, 860, '#FFC8B8', 0.55),
  ];
}

function drawBalcony(): Drawing {
  const posts = range(20, 800, 64);
  const scrolls = posts.map((x) => `M${x} 990V1240${createEllipse(x + 32, 1022, 22)}`).join('');
  return [
    drawBand(1230, 1600, [
      [0, '#F0A898'],
      [1, '#684070'],
    ]),
    drawPaving(CAMERA, 1000, 1.58, IRON),
    applyBlur(
      3,
      fillPath(
        posts.map((x) => `M${x - 5} 1240h10L${x + (x - 520) * 0.7 + 12} 1600h-24Z`).join(''),
        IRON,
        0.4,
      ),
    ),
    drawAt(2, -2, 0, 1, strokePath(scrolls, SUNLIGHT, 6)),
    strokePath(`${scrolls}M0 1052H800M0 1230H800`, IRON, 7),
    drawBand(972, 998, [
      [0, SUNLIGHT],
      [0.3, '#985868'],
      [1, IRON],
    ]),
    fillPath(
      'M0 0H800V70L70 130V1260L0 1340Z',
      createLinearGradient([
        [0, '#483068'],
        [1, '#8C5478'],
      ]),
    ),
    strokePath('M800 70L70 130V1260', '#FFC0A8', 5),
    outlinePath(createRectangle(6, 560, 54, 50, 8), '#28488C', '#F8E8D8', 3),
    strokePath('M16 576l6-5v28M46 599V571L32 590H51', '#F8E8D8', 4),
  ];
}

function drawTelescope(): Drawing {
  return [
    drawForms(
      ['220 830 16, 130 1300 10', '226 830 16, 330 1290 10', '222 830 16, 236 1350 12'].map(
        createLimb,
      ),
      createMaterial('#804848', SUNLIGHT),
      6,
    ),
    drawForm(createEllipse(222, 820, 22), BRASS, 7),
    drawAt(222, 780, -20, 1, [
      [
        [-140, 12],
        [-84, 19],
        [-10, 26],
        [66, 32],
      ].map(([x = 0, radius = 0]) =>
        drawForm(createRectangle(x, -radius, 84, radius * 2, 4), BRASS, radius * 0.7, {
          glints: `M${x + 6} ${-radius / 2}L${x + 76} ${-radius / 2}`,
        }),
      ),
      outlinePath(createEllipse(152, 0, 10, 35), '#D8F4FF', BRASS.deep, 5),
      drawFlare(154, -18, 44, SUNLIGHT),
    ]),
  ];
}

function drawGeraniums(seed: number): Drawing {
  const random = createRandom(seed);
  return [
    drawForm('M-56 0H56L42 76H-42Z', TERRACOTTA, 16),
    times(30, () =>
      drawAt(
        random(-60, 60),
        random(-46, 10),
        random(0, 360),
        random(0.7, 1.1),
        drawForm('M0 0Q-20-20 0-40Q20-20 0 0Z', LEAF, 6),
      ),
    ),
    times(12, () =>
      outlinePath(createStar(random(-66, 66), random(-76, -10), 11, 7, 5), '#FF6888', '#FFC0C0', 3),
    ),
  ];
}

function drawTeaTable(): Drawing {
  return drawAt(640, 1130, 0, 1, [
    applyBlur(6, fillPath(createEllipse(24, 256, 130, 44), IRON, 0.4)),
    strokePath('M0 0V200M0 160L-60 230M0 160L60 230', IRON, 12),
    drawForm(createEllipse(0, 0, 136, 36), createMaterial('#F8D8C8'), 10),
    strokePath('M-34-40C0-52 0-6-34-12', '#58B0B8', 7),
    drawAt(56, -62, 16, 0.9, drawSlip('#4888D8')),
    drawForms(
      [createEllipse(30, -40, 17), createEllipse(76, -38, 16)],
      createMaterial('#FF9838'),
      6,
    ),
    drawForms(
      [
        'M4-34H104Q94 4 54 4Q14 4 4-34Z',
        'M-84-8Q-104-14-118-50L-106-48L-86-30Z',
        createEllipse(-60, -56, 7),
        createEllipse(-60, -24, 33, 28),
      ],
      createMaterial('#58B0B8', SUNLIGHT),
      9,
    ),
  ]);
}

export default function drawParadiseTowers(): Drawing {
  return [
    drawSunrise(),
    drawCity(),
    drawRays([520, 566], 820, [30, 62, 100, 128, 158, 204, 236, 284, 322], '#FFF4D0', 0.55),
    drawBalcony(),
    drawTelescope(),
    strokePath('M700 80L650 270M700 80L750 270', IRON, 3),
    drawAt(700, 270, 0, 0.9, drawGeraniums(2)),
    drawAt(716, 930, 0, 0.9, drawGeraniums(5)),
    drawTeaTable(),
  ];
}
