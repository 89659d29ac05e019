import {
  addMirror,
  applyBlur,
  applyTransform,
  clipToPath,
  createEllipse,
  createRadialGradient,
  createStar,
  drawGlow,
  fillPath,
  INK,
  strokePath,
  type Drawing,
  type SpinePoint,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawSpotlight } from '../../../parts/beams';
import { createEvenGradient } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { listSpineSamples } from '../../../parts/spines';
import { createPainter } from '../parts/painter';
import { drawTug } from '../parts/props';
import {
  CANVAS,
  drawFloorSeams,
  drawPipe,
  drawSheet,
  drawStarField,
  VIGNETTE,
} from '../parts/scenery';

const LIGHT = '#FFE0A0';
const WINDOW = 'M170 860V380C170 90 630 90 630 380V860Z';
const paintWood = createPainter('#8C6458', LIGHT);
const paintLinen = createPainter('#D8D8F0', LIGHT);

function drawChain(spine: SpinePoint[]): Drawing {
  return listSpineSamples(spine, 18).map(({ x, y, width, angle }, index) => {
    return applyTransform(
      `translate(${x} ${y}) rotate(${angle})`,
      strokePath(createEllipse(0, 0, width, index % 2 ? 1 : width / 2), '#C87838', 3),
    );
  });
}

function drawCapturedSun(): Drawing {
  return [
    fillPath(WINDOW, createEvenGradient(['#080A30', '#2C2460', '#141848'])),
    drawStarField(6, [170, 150, 630, 860]),
    drawGlow(450, 400, 300, 300, '#FF9A2E', 1),
    applyBlur(5, fillPath(createStar(450, 400, 132, 86, 18), '#FFC23D', 0.8)),
    fillPath(
      createEllipse(450, 400, 90),
      createRadialGradient([
        [0.4, '#FFFFFF'],
        [1, '#FFDC50'],
      ]),
    ),
    drawChain([
      [372, 350, 7],
      [440, 420, 8],
      [532, 440, 7],
    ]),
    drawChain([
      [508, 330, 7],
      [462, 418, 8],
      [384, 464, 7],
    ]),
    drawChain([
      [384, 464, 6],
      [346, 540, 6],
      [290, 596, 6],
    ]),
    drawChain([
      [362, 400, 4],
      [316, 436, 4],
      [264, 450, 4],
    ]),
    drawChain([
      [470, 490, 6],
      [480, 590, 6],
      [466, 680, 6],
    ]),
    applyTransforms(
      [
        'translate(256 614) rotate(-28)',
        'translate(238 456) rotate(-12) scale(.7)',
        'translate(444 710) rotate(-54) scale(.9)',
      ],
      drawTug(),
    ),
  ];
}

function drawWindow(): Drawing {
  return [
    strokePath(WINDOW, '#1C2040', 58),
    clipToPath(WINDOW, [
      drawCapturedSun(),
      fillPath('M170 700L630 240V300L170 760ZM170 790L630 330V346L170 806Z', '#FFFFFF', 0.06),
    ]),
    drawPipe('M322 180V860M170 540H630', 11, '#7C7CA8'),
    drawPipe(WINDOW, 26, '#9C94B8'),
    paintLinen('M140 856H660L684 892H116Z', {
      depth: 8,
      detail: drawGlow(400, 866, 260, 40, LIGHT, 1),
    }),
    drawPipe('M20 130H780', 12, '#B8884C'),
    applyTransform(
      'translate(400 136)',
      addMirror(applyTransform('translate(214 0) scale(.8 2.7)', drawSheet('#6CA8B0', '#1C3860'))),
    ),
  ];
}

function drawBed(): Drawing {
  return [
    drawGlow(180, 1440, 380, 120, INK, 1),
    drawPipe(
      'M20 1100V960Q20 920 60 920H220Q260 920 260 960V1100M80 924V1060M140 924V1060M200 924V1060',
      13,
      '#A8B0D0',
    ),
    paintLinen('M10 1050H270L390 1340V1420H-60Z'),
    paintLinen('M40 1016Q140 996 240 1016Q262 1050 256 1084Q140 1100 24 1084Q20 1050 40 1016Z', {
      lines: 'M80 1046Q140 1066 200 1044',
    }),
    createPainter('#5478B8', LIGHT)('M-10 1130Q150 1110 306 1126L404 1340V1460Q200 1490-10 1460Z', {
      depth: 26,
      lines: 'M40 1200Q160 1180 280 1230M0 1344Q200 1360 400 1340',
      detail: [
        applyBlur(8, fillPath('M130 1110H320L380 1300H40Z', '#FFD070', 0.7)),
        strokePath('M-10 1142Q150 1122 320 1140', '#E8E8F8', 34),
      ],
    }),
  ];
}

function drawBedsideTable(): Drawing {
  return [
    drawGlow(690, 1270, 170, 40, INK, 1),
    paintWood('M600 1060H790V1266H600Z', {
      detail: strokePath(
        `M618 1084H772V1140H618ZM618 1160H772V1246H618Z${createEllipse(695, 1112, 5)}`,
        '#3C2438',
        4,
      ),
    }),
    paintWood('M580 1020H760L800 1062H592Z', {
      depth: 6,
      detail: drawGlow(620, 1030, 120, 40, LIGHT),
    }),
    strokePath('M730 950Q774 960 734 1010', '#B8B8D8', 8),
    paintLinen(
      'M672 924H734Q724 960 742 1000Q744 1040 710 1040Q672 1040 676 1000Q694 960 672 924Z',
      { gloss: 3 },
    ),
    fillPath('M622 990H654L650 1040H626Z', '#C8F0FF', 0.6),
  ];
}

export default function drawInfirmary(): Drawing {
  return [
    fillPath(CANVAS, createEvenGradient(['#1C2448', '#3C4C78', '#4C5480', '#1C2040'])),
    fillPath('M0 900H800V1110H0Z', '#2C4860'),
    strokePath(
      times(14, (index) => `M${index * 60} 904V1110`).join('') + 'M0 902H800',
      '#182440',
      4,
    ),
    fillPath('M0 1110H800V1600H0Z', createEvenGradient(['#4C4C78', '#181834'])),
    drawFloorSeams([400, 760], 1110, INK),
    applyBlur(
      6,
      fillPath('M300 1150H560L590 1290H270ZM266 1310H594L640 1540H220Z', '#FFC060', 0.55),
    ),
    drawWindow(),
    drawGlow(450, 420, 440, 460, '#FFE060', 0.3),
    drawBed(),
    drawBedsideTable(),
    applyBlur(8, [
      drawSpotlight([450, 400], 18, 1000, 260, LIGHT, 0.35),
      drawSpotlight([450, 400], -2, 1100, 200, LIGHT, 0.3),
      drawSpotlight([450, 400], -18, 800, 90, LIGHT, 0.3),
    ]),
    drawSpecks(5, 40, [160, 700, 620, 1200], LIGHT, 2),
    drawVignette('#080A20', VIGNETTE),
  ];
}
