import {
  applyBlur,
  clipToPath,
  createCurve,
  createEllipse,
  createLinearGradient,
  createRectangle,
  createSymmetricPath,
  drawGlow,
  fillPath,
  getPolarPoint,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawFlame } from '../../../parts/flames';
import { createEvenGradient } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { createLobes } from '../../../parts/outlines';
import { parseSpine } from '../../../parts/parsing';
import { drawCopies } from '../../../parts/placement';
import { scatterAlongPath, scatterCopies } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawStars } from '../parts/props';
import { createRidge, drawGalaxy, drawSky, drawTallCedar, VIGNETTE } from '../parts/scenery';

const DOME = 'M60 900C60 560 180 350 400 340C620 350 740 560 740 900Z';
const MOUTH = 'M190 900L190 700C190 420 610 420 610 700L610 900Z';

function drawCloudSea(): Drawing {
  return ['#6A68B0', '#54549C', '#3E4084'].map((color, index) =>
    drawCopies(
      `${index * -30} ${690 + index * 56}`,
      fillPath(
        createLobes('M-60 0Q400 30 920-10L920 200L-60 200Z', 50 + index * 14),
        createEvenGradient([mixColors(color, '#FFFFFF', 0.25), color, '#242458']),
      ),
    ),
  );
}

function drawChimneyRoofs(): Drawing {
  const roof = [
    fillPath('M-96 0H96V70H-96Z', createEvenGradient(['#2C1C38', '#7A4448'])),
    strokePath('M-70 10V70M-24 10V70M24 10V70M70 10V70', '#201430', 9),
    fillPath(
      createSymmetricPath('M0-50L80-50Q120-4 200-14L176 14Q90 22 0 20'),
      createEvenGradient(['#34386C', '#14142C']),
    ),
    fillPath(createSymmetricPath('M0-56L82-56Q120-10 200-18Q130 6 84-14Q40 0 0-12'), '#B8C0EC'),
  ];
  return [
    fillPath(
      'M386 184L392 164C372 150 394 138 400 116C406 138 428 150 408 164L414 184Z',
      '#C8A060',
    ),
    drawCopies('400 216 0 0.68, 400 300', roof),
  ];
}

function drawKiln(): Drawing {
  const random = createRandom(13);
  const bricks = range(340, 920, 34).map((y, row) =>
    range(-90 + (row % 2) * 6, 90, 12).map((longitude) => {
      const radius = 350 * Math.sqrt(1 - ((910 - y) / 600) ** 2) + 20;
      const [left, right] = [longitude, longitude + 11.3].map(
        (angle) => getPolarPoint([400, 0], radius, angle - 90)[0],
      );
      const top = y - 22 * Math.cos((longitude * Math.PI) / 180);
      return fillPath(
        `M${left} ${top}H${right}v30H${left}Z`,
        mixColors('#6A4050', '#A8685C', random(0, 1)),
      );
    }),
  );
  const archStone = outlinePath(
    'M-23-40H23L20 6H-20Z',
    createEvenGradient(['#7A6078', '#C89480']),
    '#34203C',
    3,
  );
  return [
    outlinePath(DOME, '#3A2440', '#9AA0E0', 5),
    clipToPath(DOME, [
      bricks,
      fillPath(
        DOME,
        createLinearGradient(
          [
            [0, '#100C30', 0.8],
            [0.3, '#100C30', 0.05],
            [0.65, '#100C30', 0.1],
            [1, '#100C30', 0.85],
          ],
          0,
        ),
      ),
      drawGlow(400, 420, 220, 170, '#0C0820', 0.9),
      fillPath(
        createLobes(
          'M130 470Q200 300 400 310Q600 300 670 470Q560 380 400 366Q240 380 130 470Z',
          30,
        ),
        '#A8B0E0',
      ),
    ]),
    fillPath(MOUTH, '#0A0618'),
    scatterAlongPath('M190 880L190 700C190 420 610 420 610 700L610 910', 45, archStone),
  ];
}

function drawClaySun(): Drawing {
  const ball = createEllipse(400, 716, 182);
  return [
    fillPath(ball, createEvenGradient(['#2C2C48', '#7A788C', '#B8A8A4'])),
    clipToPath(ball, [
      drawGlow(350, 780, 190, 150, '#F0D0B8', 0.6),
      applyBlur(16, strokePath(createEllipse(388, 730, 204), '#14102C', 56, 0.7)),
      drawInk(
        'M290 600L316 660L296 700L320 750M316 660L366 676M520 640L490 690L516 740L500 790M260 790L310 810L330 860',
        '#2C2440',
        4,
        0.8,
      ),
      strokePath('M214 690Q400 790 586 690', '#4A2830', 34),
      drawInk('M214 680Q400 780 586 680', '#C88A64', 5),
    ]),
  ];
}

function drawSummit(): Drawing {
  const steps = times(4, (index) => [
    fillPath(
      createRectangle(110 - index * 34, 892 + index * 30, 580 + index * 68, 32),
      mixColors('#3E3054', '#6A4C64', index / 3),
    ),
    fillPath(
      createRectangle(106 - index * 34, 890 + index * 30, 588 + index * 68, 11, 5),
      '#D8BCC8',
    ),
  ]);
  return [
    fillPath(
      createRidge('M-20 900Q400 850 830 900', 1600),
      createEvenGradient(['#54569C', '#8A78B0', '#5A5094']),
    ),
    drawCopies('20 940 0 1.1, 786 940 0 1.2', drawTallCedar('#141838', '#5A64A4')),
    steps,
    drawInk(
      'M-20 1110Q140 1060 300 1100M520 1180Q680 1130 820 1170M-20 1300Q120 1250 260 1290',
      '#44407C',
      22,
      0.4,
    ),
  ];
}

function drawStrap(): Drawing {
  const spine =
    '426 544 14, 456 640 34, 450 780 40, 424 890 40, 430 1000 46, 520 1060 38, 520 1130 48, 380 1176 36, 260 1230 56, 300 1350 80, 620 1640 130';
  const strap = createLimbs(spine);
  const centreLine = createCurve(parseSpine(spine).map(([x, y]) => [x, y]));
  return [
    applyBlur(5, drawCopies('4 8', fillPath(strap, '#201438', 0.55))),
    outlinePath(strap, createEvenGradient(['#4A2830', '#8A4A38', '#5A2C2C']), '#2C1424', 3),
    clipToPath(strap, drawGlow(430, 940, 60, 110, '#FFD8A0', 0.9)),
    scatterAlongPath(centreLine, 22, strokePath('M0-15H9M0 15H9', '#E8C090', 1.6, 0.6)),
    strokePath(createEllipse(454, 738, 32), '#E0B060', 9),
  ];
}

function drawBowlLamp(): Drawing {
  return [
    drawGlow(0, -16, 120, 80, '#FFB060', 0.6),
    drawCopies('0 -18 0 0.5', drawFlame('#FFA03C')),
    fillPath('M-28-20H28Q24 0 10 2H-10Q-24 0-28-20Z', '#4A2C48'),
  ];
}

export default function drawSunKiln(): Drawing {
  return [
    drawSky(['#080A2C', '#242268', '#7A68B0'], 720),
    drawCopies('400 250 -20', drawGalaxy()),
    drawStars(150, [0, 0, 800, 640]),
    drawCloudSea(),
    drawChimneyRoofs(),
    drawKiln(),
    drawClaySun(),
    drawSummit(),
    drawStrap(),
    drawGlow(400, 1000, 560, 360, '#FF8A48', 0.3),
    drawCopies(
      '130 922 0 0.4, 660 922 0 0.4, 220 952 0 0.45, 590 952 0 0.45, 60 984 0 0.5, 300 984 0 0.5, 730 984 0 0.5, 160 1060 0 0.65, 650 1080 0 0.7, 50 1140 0 0.85, 750 1170 0 0.9, 130 1330 0 1.2, 660 1360 0 1.3',
      drawBowlLamp(),
    ),
    scatterCopies(24, [20, 560, 780, 1300], drawGlow(0, 0, 10, 10, '#FFD890', 0.9)),
    drawVignette('#0A0620', VIGNETTE),
  ];
}
