import {
  applyBlur,
  applyOpacity,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createPolygon,
  drawGlow,
  drawStrokes,
  fillPath,
  formatPoint,
  getPolarPoint,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Gradient,
  type Point,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawBeam } from '../../../parts/beams';
import { drawLensFlare } from '../../../parts/glows';
import { createEvenGradient, drawEvenBand } from '../../../parts/gradients';
import { drawHaze } from '../../../parts/haze';
import { drawSizedCopies } from '../../../parts/placement';
import { createRandom } from '../../../random';
import { drawClouds, drawRidge } from '../parts/atmosphere';
import { drawBrickwork } from '../parts/interiors';
import { drawCottages, WINDOW_LIGHT } from '../parts/scenery';

const ARCH_COUNT = 30;

/** `span` counts arches from the near end, and `drop` is the distance below the parapet there. */
function getViaductPoint(span: number, drop: number): Point {
  const scale = 1 / (1 + span * 0.24);
  return [-130 + 1010 * (1 - scale) - 190 * (1 - scale) ** 3, 588 + (110 + drop) * scale];
}

function drawSeaAndSky(): Drawing {
  const random = createRandom(9);
  const glitter = range(506, 620, 6).map((y): Segment => {
    const [x, halfWidth] = [330 + random(-26, 26), random(14, 30) + (y - 500) * 0.5];
    return [x - halfWidth, y, x + halfWidth, y, 3.4];
  });
  return [
    drawEvenBand(0, 502, ['#2C4A94', '#6C80C4', '#E0A0B8', '#FFC890', '#FFEDB8']),
    applyBlur(
      14,
      [-128, -74, -58].map((angle) =>
        drawBeam([330, 480], getPolarPoint([330, 480], 560, angle), 170, '#FFF4D0', 0.4),
      ),
    ),
    drawClouds('110 190 460, 700 130 400, 660 330 420, 40 390 320', '#A088C0', '#FFD8B0'),
    drawClouds('520 440 260, 150 460 200', '#F0B0A4', '#FFF4D0'),
    drawGlow(330, 478, 300, 220, '#FFF4C8', 1),
    fillPath(createEllipse(330, 478, 48), '#FFFFF4'),
    drawEvenBand(500, 700, ['#F4C0A4', '#7C8CC4', '#4A64A8']),
    drawStrokes(glitter, '#FFF6D8'),
  ];
}

function drawHarbor(): Drawing {
  return [
    fillPath(
      'M800 500Q730 496 680 540L560 572Q600 596 500 620Q300 650 0 610V900H800Z',
      createEvenGradient(['#F6D4D4', '#B0A8D8', '#8A8CC8']),
    ),
    strokePath('M580 572L470 566', '#5A5490', 7),
    outlinePath('M466 566L470 512H480L484 566Z', '#FFF4EA', '#5A5490', 1.5),
    fillPath('M468 534H482V546H467ZM467 512L475 500L483 512Z', '#D6484A'),
    drawLensFlare(475, 514, 40, WINDOW_LIGHT),
    fillPath('M716 540V486L726 446L736 486V540Z', '#6A5A94'),
    applyOpacity(
      0.85,
      drawCottages(
        '760 526 26, 700 546 24, 786 552 30, 738 562 28, 660 562 22, 622 576 24, 690 582 28, 770 592 32, 590 594 22',
      ),
    ),
    drawSizedCopies(
      '420 590 26, 520 548 18, 200 560 20',
      fillPath('M-50 0H50L36 18H-36ZM0 -100L44 -8H0ZM-6 -80V-8H-40Z', '#5A5490'),
    ),
  ];
}

function drawArches(): Drawing {
  const formatSpanPoint = (span: number, drop: number): string =>
    formatPoint(getViaductPoint(span, drop));
  const createCourse = (top: number, bottom: number): string =>
    createPolygon([
      ...range(ARCH_COUNT + 1).map((span) => getViaductPoint(span, top)),
      ...range(ARCH_COUNT, -1).map((span) => getViaductPoint(span, bottom)),
    ]);
  const arches = range(ARCH_COUNT - 1, -1).map((span) => {
    const haze = Math.min(0.75, span / 14);
    const soffit = `${formatSpanPoint(span + 0.87, 190)}C${formatSpanPoint(span + 0.87, 30)} ${formatSpanPoint(span + 0.13, 30)} ${formatSpanPoint(span + 0.13, 190)}`;
    const outline = `M${formatSpanPoint(span, 0)}L${formatSpanPoint(span + 1.02, 0)}L${formatSpanPoint(span + 1.02, 760)}L${formatSpanPoint(span + 0.84, 760)}L${soffit}L${formatSpanPoint(span + 0.16, 760)}L${formatSpanPoint(span, 760)}Z`;
    const createStone = (color: string): Gradient =>
      createLinearGradient([
        [0, mixColors(color, '#E8BCC4', haze)],
        [0.7, mixColors(color, '#6E68AC', 0.7)],
        [1, '#A8A4DC', 0],
      ]);
    return [
      applyTransform(
        `translate(${-48 / (1 + span * 0.4)} 0)`,
        fillPath(outline, createStone('#46345E')),
      ),
      [
        fillPath(outline, createStone('#C8765E')),
        span < 4 &&
          clipToPath(
            outline,
            applyTransform(
              'skewY(-9) scale(0.5)',
              drawBrickwork([0, 1380, 900, 2100], ['#5A3458']),
            ),
          ),
        strokePath(`M${soffit}`, '#FFD0A0', 9 / (1 + span * 0.5)),
      ],
    ];
  });
  return [
    arches.map(([inside]) => inside),
    arches.map(([, face]) => face),
    fillPath(createCourse(22, 36), '#5A3458', 0.6),
    fillPath(createCourse(-12, 6), '#FFF4EC'),
  ];
}

/** A snow-laden fir, 100 units tall. */
function drawFir(color: string): Drawing {
  const random = createRandom(3);
  const boughs = range(-14, -98, -7).map((y) => {
    const reach = (y + 106) * 0.34;
    const branches = [-1, 1, -0.55, 0.5, 0.05].map((side): Segment => [
      0,
      y - 5,
      side * reach * random(0.8, 1.15),
      y + random(5, 11),
      3 + reach * 0.2,
      side * 1.5,
    ]);
    return [
      drawStrokes(branches, color),
      applyTransform(
        'translate(-0.4 -1.3)',
        drawStrokes(
          branches
            .slice(0, 3)
            .map(([x, top, endX, endY, width]): Segment => [
              x,
              top,
              endX * 0.9,
              endY - 1,
              width * 0.4,
            ]),
          mixColors(color, '#FFE8E4', 0.8),
        ),
      ),
    ];
  });
  return [fillPath('M-2 0L0 -106L2 0Z', color), boughs];
}

function drawForeground(): Drawing {
  const post = [
    outlinePath('M-9 0V-150H9V0Z', createEvenGradient(['#C88A62', '#4A3452'], 0), '#33264A', 2),
    fillPath('M-13 -146Q0 -172 13 -146Z', '#FFFFFF'),
  ];
  return [
    fillPath(
      'M800 1020Q620 1060 480 1180Q240 1250 0 1230V1600H800Z',
      createEvenGradient(['#FFE8DC', '#C4C0E8', '#6E78BC']),
    ),
    applyBlur(
      4,
      fillPath(
        'M760 1150L700 1200L820 1460V1170ZM650 1150L606 1190L740 1400L716 1184ZM74 1402L10 1600H44L96 1402ZM277 1370L266 1600H296L295 1370ZM468 1332L520 1600H548L485 1332Z',
        '#4E549C',
        0.45,
      ),
    ),
    drawSizedCopies('566 1170 130, 650 1150 240', drawFir('#3E5480')),
    drawSizedCopies('764 1150 440', drawFir('#243A5C')),
    strokePath(
      'M-20 1290Q40 1300 84 1250Q190 1280 286 1236Q390 1256 476 1214M-20 1360Q40 1360 84 1320Q190 1340 286 1296Q390 1312 476 1268',
      '#33264A',
      2.5,
    ),
    drawSizedCopies('84 1404 120, 286 1372 106, 476 1334 94', post),
  ];
}

export default function drawViaduct(): Drawing {
  return [
    drawSeaAndSky(),
    drawHarbor(),
    drawEvenBand(880, 1600, ['#8A8CC8', '#5A62A8']),
    drawRidge(790, 110, ['#FFE0D4', '#9C98D0'], '#7470B4'),
    drawSizedCopies(
      range(0, 820, 27)
        .map((x) => `${x} ${850 + ((x * 7) % 40)} ${44 + (x % 22)}`)
        .join(),
      drawFir('#7478B4'),
    ),
    drawRidge(990, 130, ['#F4D4DC', '#7C80C0'], '#54589E'),
    drawArches(),
    fillPath(
      'M800 590Q700 592 622 598Q600 640 560 690Q520 760 470 800H800Z',
      createLinearGradient([
        [0, '#E4C8DC'],
        [0.5, '#B4AADA'],
        [1, '#9C98D0', 0],
      ]),
    ),
    drawSizedCopies(
      '650 650 36, 690 668 44, 740 646 38, 776 676 50, 618 690 40',
      drawFir('#7C78B4'),
    ),
    drawHaze(863, 1236, '#E4D4EC', 0.8),
    drawGlow(340, 600, 460, 220, '#FFD8A0', 0.4),
    drawForeground(),
    drawSizedCopies(
      '520 250 26, 580 216 18, 470 206 15',
      strokePath('M-80 0Q-40 -40 0 10Q40 -50 84 -16', '#FFF8F0', 12),
    ),
  ];
}
