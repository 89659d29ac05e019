import {
  addMirror,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  formatPoint,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import type { Interval } from '../../../parts/geometry';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawMotes } from '../../../parts/particles';
import { createCamera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { createRandom } from '../../../random';
import {
  drawBookStack,
  drawFlagstones,
  drawLancetWindow,
  drawMasonry,
} from '../parts/architecture';
import { CANDLELIGHT, drawBookChain, drawCandle } from '../parts/stationery';
import { createLancet } from '../parts/town';
import { drawScript } from '../parts/writing';

const MOONLIGHT = '#A8C8FF';
const HAZE = '#6868B8';
const FLOOR = 640;
const BINDINGS = ['#A83850', '#307880', '#C08840', '#5848A0', '#784038'];
const IRON = createMaterial('#282848', MOONLIGHT);
const camera = createCamera(400, 700);

function drawShelves(x: number): Drawing {
  const random = createRandom(x + 900);
  return [
    fillPath(camera.createWall(x, [-900, FLOOR], [0.9, 3.2]), '#1C1434'),
    range(-260, FLOOR, 170).map((y) => [
      range(1.05, 3.15, 0.06).map((depth) => {
        const color = mixColors(BINDINGS[Math.floor(random(0, 5))] ?? INK, HAZE, depth / 7);
        const depths: Interval = [depth, depth + 0.052];
        return [
          fillPath(camera.createWall(x, [y - random(100, 142), y], depths), color),
          fillPath(camera.createWall(x, [y - 90, y - 82], depths), BRASS.base, 0.7),
        ];
      }),
      fillPath(camera.createWall(x, [y, y + 20], [0.9, 3.2]), '#68404C'),
      drawBookChain(
        `M${formatPoint(camera.projectPoint(x, y - 80, 1.2))}Q${formatPoint(camera.projectPoint(x, y + 10, 1.5))} ${formatPoint(camera.projectPoint(x, y - 80, 2.1))}`,
        16,
        0.56,
        createMaterial('#9098C0'),
      ),
    ]),
  ];
}

function drawVaultRib(depth: number): Drawing {
  const color = mixColors('#281C48', HAZE, (depth - 1) / 3);
  const arch = 'M-470 640V-260Q-460-640 0-800Q460-640 470-260V640';
  const spandrel = `${arch}H540V-1300H-540V640Z`;
  return camera.drawUpright(0, 0, depth, [
    fillPath(spandrel, color),
    clipToPath(spandrel, drawMasonry([-540, -1100, 540, 640], 130, INK)),
    strokePath(arch, mixColors(color, INK, 0.4), 58),
    strokePath(arch, mixColors(color, '#D8A8A0', 0.2), 34),
    strokePath(arch, '#FFD8B0', 5, 0.26),
    addMirror(
      outlinePath(
        'M420-290H520V-262L500-226H440L420-262ZM426 590H514V644H426Z',
        mixColors(color, '#D8A8A0', 0.3),
        INK,
        3,
      ),
    ),
  ]);
}

function drawPress(): Drawing {
  return [
    drawGlow(0, 0, 330, 60, INK, 1),
    drawForm('M-20-560H20V-190H-20Z', BRASS, 12, {
      pattern: strokePath(
        range(-540, -190, 20)
          .map((y) => `M-20 ${y}l40-10`)
          .join(''),
        BRASS.deep,
        5,
      ),
    }),
    drawForm(
      'M-190-50V-340Q-180-450 0-460Q180-450 190-340V-50H146V-330Q136-390 0-396Q-136-390-146-330V-50Z',
      IRON,
      16,
      { glints: 'M-172-340Q-160-424-40-440' },
    ),
    drawForms(
      [
        'M-134-160L-40-210H40L134-160V-136H-134Z',
        'M-220-80H220V-36L240 0H150L130-26H-130L-150 0H-240L-220-36Z',
        'M-210-566H210V-544H-210Z',
      ],
      IRON,
      12,
    ),
    drawForms(
      [-220, 0, 220].map((x) => createEllipse(x, -555, 32)),
      BRASS,
      12,
    ),
  ];
}

function drawTeaTable(): Drawing {
  const cup = [
    strokePath('M18-28C40-30 36-8 14-10', BONE.base, 5),
    drawForm('M-24-34H24Q22-8 10-4H30L20 2H-20L-30-4H-10Q-22-8-24-34Z', BONE, 7),
  ];
  return [
    drawGlow(640, 1190, 190, 40, INK),
    camera.drawBox([190, 450], [440, FLOOR], [1.3, 1.7], '#584870'),
    camera.drawUpright(
      0,
      0,
      1.3,
      outlinePath(
        [230, 290, 350, 410].map((x) => createLancet(x, 610, 42, 136)).join(''),
        '#281C48',
        '#806890',
        4,
      ),
    ),
    camera.drawBox([170, 470], [410, 440], [1.26, 1.74], '#886878'),
    camera.drawUpright(410, 410, 1.6, drawAt(0, 0, 0, 1.7, drawCandle(80))),
    [220, 304, 388].map((x) => camera.drawUpright(x, 410, 1.36, cup)),
  ];
}

function drawBlackboard(): Drawing {
  return [
    strokePath('M-90 0L-40-420M90 0L40-420', '#80543C', 14),
    outlinePath(createRectangle(-116, -390, 232, 180), '#1C3438', '#B07C50', 12),
    [-350, -304, -258].map((y) => drawScript(`M-80 ${y}L${y / 2 + 220} ${y}`, 6, 1.8, '#C8D8D8')),
  ];
}

function drawSconce(x: number, depth: number): Drawing {
  return camera.drawUpright(x, -290, depth, [
    drawGlow(0, -70, 300, 340, CANDLELIGHT, 0.5),
    drawAt(-14, 0, 0, 1.3, drawCandle(66)),
    drawAt(20, 0, 0, 1.2, drawCandle(36)),
  ]);
}

export default function drawCrypt(): Drawing {
  return [
    drawBand(0, 900, [
      [0.3, '#484890'],
      [1, '#504888'],
    ]),
    drawMasonry([240, 400, 560, 890], 42, INK),
    drawAt(
      400,
      680,
      0,
      1.5,
      drawLancetWindow(
        130,
        createLinearGradient([
          [0, MOONLIGHT],
          [1, '#FFFFFF'],
        ]),
        '#38387C',
      ),
    ),
    drawBand(898, 1600, [
      [0, '#7874B8'],
      [0.35, '#584068'],
      [1, '#1C1430'],
    ]),
    drawFlagstones(camera, FLOOR, 220, [0.6, 3.1]),
    [-500, 500].map(drawShelves),
    [3.1, 2.2, 1.6, 1.14].map(drawVaultRib),
    drawGlow(400, 590, 250, 300, MOONLIGHT, 0.6),
    drawGlow(400, 1120, 280, 130, MOONLIGHT, 0.5),
    camera.drawUpright(0, FLOOR, 1.85, drawPress()),
    camera.drawUpright(-350, FLOOR, 1.42, drawBlackboard()),
    drawTeaTable(),
    [2.2, 1.6].map((depth) => [-450, 450].map((x) => drawSconce(x, depth))),
    drawAt(110, 1290, 0, 1.1, [
      drawBookStack(BINDINGS.slice(0, 3)),
      drawAt(0, -88, 0, 1, drawCandle(50)),
    ]),
    [
      drawGlow(120, 1160, 260, 240, CANDLELIGHT, 0.36),
      drawGlow(650, 880, 260, 260, CANDLELIGHT, 0.4),
    ],
    drawRays([400, 540], 800, [70, 82, 94, 106], MOONLIGHT, 0.5),
    drawMotes(50, [240, 560, 560, 1150], '#FFFFFF'),
    drawVignette(),
  ];
}
