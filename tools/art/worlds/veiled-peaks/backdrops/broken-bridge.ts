import {
  applyBlur,
  applyOpacity,
  createEllipse,
  createLinearGradient,
  createStar,
  createTones,
  drawGlow,
  fillPath,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, drawCopies } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawCliff, drawFoliage, drawGrass, drawPeak, type TerrainColors } from '../parts/terrain';

const SUNLIGHT = '#FFD890';
const BARK = '#38202C';
const CANOPY =
  '740 250 130, 560 200 110, 400 290 96, 600 380 84, 790 450 80, 290 390 56, 640 300 90, 490 370 60';

function drawGorge(): Drawing {
  return [
    drawBand(0, 1600, [
      [0, '#38549C'],
      [0.2, '#A88CB8'],
      [0.38, '#FFD098'],
      [0.6, '#F0A080'],
      [1, '#483068'],
    ]),
    drawCloud('M-160 240Q100 130 420 130', 44, '#A084B4', '#FFDCB0', [4, 8]),
    drawGlow(340, 600, 420, 380, '#FFF4C8', 1),
    fillPath(createEllipse(340, 590, 50), '#FFFCE8'),
    drawPeak([540, 580], 340, ['#FFD8A8', '#CC94A0', '#FFD0A0']),
    drawPeak([90, 450], 500, ['#D8A0A0', '#9C74A0', '#FFC898']),
    drawCloud('M-100 900Q400 820 900 900', 66, '#F8B890', '#FFF8D8', [0, -10]),
    drawCloud('M-60 1060Q400 980 860 1080', 76, '#D88C8C', '#FFE4B0', [0, -12]),
  ];
}

function drawStonePost(): Drawing {
  return [
    shadePath('M-28 0L-23-128L-12-142L16-138L24-124L28 0Z', createTones('#A88488'), {
      depth: 20,
      rim: SUNLIGHT,
      lineWidth: 1.5,
      detail: [
        strokePath('M-6-142L0-126L-8-116M-26-50L-8-42L-12-24', BARK, 1.5),
        drawFoliage('-10 -8 34', ['#686838'], 18),
      ],
    }),
    range(-112, -84, 9).map((y) =>
      outlinePath(createLimb(`-23 ${y} 9, 0 ${y + 5} 9, 24 ${y + 3} 9`), '#D8A060', BARK, 1.4),
    ),
  ];
}

function drawFallenSpan(): Drawing {
  const planks = sampleCurve('M244 890Q296 980 282 1160', 10).map(
    ({ point }, index) =>
      index !== 6 &&
      drawAt(
        ...point,
        (index % 3) * 9 - 14,
        1,
        outlinePath('M-32-7H32V7H-32Z', '#8C5440', BARK, 2),
      ),
  );
  return [
    strokePath(
      'M196 770Q230 900 262 990Q270 1100 256 1210M90 790Q200 900 262 880Q320 1000 304 1190M596 770Q540 830 546 960Q550 1000 530 1030',
      '#54302C',
      5,
    ),
    planks,
    drawLines('M530 1028L512 1054M530 1028L528 1060M530 1028L540 1054', 4, '#54302C'),
  ];
}

function drawPersimmonTree(): Drawing {
  const random = createRandom(6);
  const fruit = [
    fillPath(
      createEllipse(0, 0, 13, 11.5),
      createLinearGradient(
        [
          [0, '#FFD050'],
          [1, '#F85814'],
        ],
        60,
      ),
    ),
    fillPath(createStar(0, -10, 8, 3), '#384020'),
  ];
  const limbs = [
    '770 890 96, 740 700 62, 660 530 50, 540 420 30, 400 340 16, 280 400 4',
    '690 580 36, 730 420 28, 720 240 10',
    '600 470 24, 570 330 18, 560 200 6',
    '560 436 12, 470 470 8, 400 460 2',
  ];
  return [
    shadePath(limbs.map(createLimb).join(''), createTones('#54303C'), {
      depth: -16,
      rim: SUNLIGHT,
      lineWidth: 0,
      detail: drawLines(
        'M780 860Q760 700 690 580M750 820Q740 700 700 630M660 530L560 436',
        5,
        BARK,
      ),
    }),
    drawFoliage(CANOPY, ['#581C34', '#A02C30', '#E0602C'], 32),
    parseSpine(CANOPY).map(([x, y, radius]) =>
      times(Math.round(radius / 8), () =>
        drawAt(
          x + random(-1, 1) * radius,
          y + random(-0.3, 0.85) * radius,
          random(-20, 20),
          random(0.8, 1.15),
          fruit,
        ),
      ),
    ),
    drawCopies('410 476 0 1, 462 486 0 1', fruit),
  ];
}

export default function drawBrokenBridge(): Drawing {
  const rock: TerrainColors = ['#F0A070', '#5C3858', '#34244C'];
  return [
    drawGorge(),
    drawPersimmonTree(),
    drawCliff('-40 850, 110 856, 246 870, 214 1000, 240 1120, 180 1300, 220 1640, -60 1640', rock),
    drawCliff('840 840, 690 850, 556 868, 596 1020, 570 1160, 640 1340, 600 1640, 860 1640', rock),
    drawFallenSpan(),
    drawCopies('196 872 2 0.9, 84 900 -2 1.1, 598 872 -3 0.9, 712 900 2 1.1', drawStonePost()),
    drawGrass('M-10 910Q120 910 240 874', 34, '#B88440'),
    drawGrass('M562 874Q680 912 810 906', 36, '#B88440'),
    applyBlur(14, drawCloud('M-200 1380Q400 1220 1000 1360', 70, '#A86C90', '#F8B898', [0, -12])),
    applyBlur(10, drawCloud('M-200 1520Q400 1440 1000 1540', 100, '#604078', '#C88498', [0, -14])),
    drawRays([340, 590], 820, [40, 66, 88, 112, 138], '#FFF0C0', 0.5),
    drawCopies(
      '440 640 20 1, 500 720 80 0.8, 330 800 -40 1, 220 540 50 0.7, 450 960 130 1.3, 150 1180 20 2',
      fillPath('M-14 0Q0-13 15 0Q0 9-14 0Z', '#D84828'),
    ),
    applyOpacity(0.5, drawVignette()),
  ];
}
