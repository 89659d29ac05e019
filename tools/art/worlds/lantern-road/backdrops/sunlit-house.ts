import {
  applyBlur,
  applyOpacity,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createStar,
  createTones,
  drawGlow,
  drawStrokes,
  fillPath,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';

import { createEvenGradient } from '../../../parts/gradients';
import { createLobes } from '../../../parts/outlines';
import { drawCopies, repeatAroundOrigin } from '../../../parts/placement';
import { scatterCopies } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawCedar } from '../parts/props';
import { createRidge, drawGrassTuft, drawSky } from '../parts/scenery';

const SHADOW = '#5A62B0';

function drawSummerHills(): Drawing {
  const cloud = createLobes(
    'M-60 640Q-40 480 60 470Q70 350 170 380Q230 400 220 490Q320 500 340 640Z',
    44,
  );
  return [
    fillPath(cloud, '#C4DCF8'),
    clipToPath(cloud, applyBlur(3, drawCopies('-22 -34', fillPath(cloud, '#FFFFFF')))),
    fillPath(
      createRidge('M-20 660Q60 640 120 570L140 566Q220 660 830 680', 900, 3),
      createEvenGradient(['#78A8D8', '#C0E4E8']),
    ),
    fillPath(
      createRidge('M-20 720Q120 680 300 740L830 740', 950, 3),
      createEvenGradient(['#6AB88A', '#C8E890']),
    ),
    drawCopies('30 750 0 0.9, 62 756 0 0.7, 200 760 0 0.8', drawCedar('#4A9878')),
    fillPath(
      'M0 810Q200 780 800 820V1600H0Z',
      createEvenGradient(['#C0E070', '#78BC50', '#2E7A4C']),
    ),
  ];
}

function drawDoor(): Drawing {
  return [
    fillPath('M410 496L606 478V912L410 896Z', '#6A4838'),
    fillPath(
      'M426 514L590 499V906L426 893Z',
      createEvenGradient(['#2858B8', '#3C90E8', '#58B0F4']),
    ),
    strokePath('M464 511V896M504 508V899M546 504V902', '#1E4898', 2.6),
    strokePath('M428 590L588 581M428 820L588 828', '#2A68C4', 12),
    drawInk('M440 690L442 780M520 840L521 890M562 620L563 680', '#B8E4FF', 4, 0.7),
    strokePath(createEllipse(448, 716, 10), '#3A2C30', 4),
  ];
}

function drawHouse(): Drawing {
  const wall = 'M280 300L800 220V950L280 896Z';
  return [
    fillPath(wall, createEvenGradient(['#FFFBEC', '#FCEBCC'], 30)),
    fillPath('M280 836L800 866V950L280 896Z', '#BCA898'),
    strokePath(
      'M282 866L410 876M330 840V868M370 874V904M610 892L800 908M670 860V896M740 904V942',
      '#84746C',
      2.4,
    ),
    fillPath('M272 300H294V900L272 896ZM280 452L800 396V420L280 470Z', '#7A5440'),
    drawDoor(),
    fillPath('M690 520L800 510V700L690 698Z', '#3A3048'),
    strokePath('M716 520V696M746 516V698M776 514V698M690 608H800', '#B88A5C', 6),
    outlinePath('M690 518L640 500V718L690 700Z', '#A8744C', '#6A4838', 4),
    drawInk('M330 700L344 740L334 770L350 810M640 770L660 800L654 840', '#B8A088', 3),
    clipToPath(
      wall,
      applyOpacity(
        0.3,
        applyBlur(4, [
          fillPath(createLobes('M260 200L820 200L820 470L260 490Z', 60), SHADOW),
          scatterCopies(
            64,
            [280, 400, 800, 610],
            fillPath(createEllipse(0, 0, 44, 16), SHADOW),
            50,
          ),
        ]),
      ),
    ),
  ];
}

function drawStepAndJar(): Drawing {
  const stone = shadePath('M-70 2L-52-18L4-24L56-16L70 4L40 20L-34 22Z', createTones('#E4D0A8'), {
    depth: 9,
    lineWidth: 0,
    detail: drawInk('M-20-22L-8-6L-18 6M24 14L34 0', '#A08870', 2.4),
  });
  return [
    applyBlur(
      5,
      fillPath(
        `M380 984L640 1010L740 990L620 930Z${createEllipse(750, 990, 80, 18)}`,
        '#2A5A58',
        0.5,
      ),
    ),
    fillPath(
      'M366 934L620 956L618 1000Q490 1000 368 976Z',
      createEvenGradient(['#C0A890', '#84788C']),
    ),
    fillPath('M404 892L616 908Q630 936 620 958Q490 964 366 936Z', '#FFF0CC'),
    fillPath(createEllipse(504, 928, 66, 12), '#ECD0A4'),
    drawGlow(490, 924, 170, 60, '#FFF4C0', 0.6),
    fillPath(
      'M664 852C620 890 640 970 672 990H732C766 966 780 890 738 852Z',
      createEvenGradient(['#D89460', '#A05C40', '#5A3848'], 0),
    ),
    outlinePath(createEllipse(701, 850, 42, 11), '#6AB8E8', '#7A4838', 7),
    drawInk('M686 856L694 878L686 890L696 914', '#38202C', 5),
    drawInk('M662 880Q650 910 660 944', '#FFE8C8', 7),
    drawCopies('470 1060, 410 1150 0 -1.25, 440 1270 0 1.55, 360 1430 0 -2', stone),
  ];
}

function drawFoliage(): Drawing {
  const sprig: Segment[] = [
    [0, 0, -40, 20, 14, 4],
    [0, 0, -10, 44, 14, 3],
    [0, 0, 28, 34, 14, -3],
    [0, 0, 44, 2, 13, -4],
  ];
  return [
    fillPath(createEllipse(0, 4, 116, 60), '#1E5C50'),
    ['#246A54', '#3E9450', '#78C050', '#C0E870'].map((color, index) =>
      scatterCopies(
        34 - index * 6,
        [-120, -56 - index * 8, 124 - index * 22, 60 - index * 20],
        drawStrokes(sprig, color),
        50,
      ),
    ),
  ];
}

function drawPeachTree(): Drawing {
  const peach = fillPath(
    'M2-19Q22-10 18 8Q10 22 0 17Q-14 22-19 6Q-20-10 2-19Z',
    createEvenGradient(['#FFE8B0', '#FF9A8A', '#F0587A'], 50),
  );
  return [
    applyBlur(
      7,
      fillPath(createLobes('M90 1040Q240 980 370 1040Q300 1110 90 1040Z', 34), '#1E5A58', 0.45),
    ),
    shadePath(
      createLimbs(
        '100 1030 78, 124 900 52, 116 780 54, 200 650 44, 232 480 38, 420 320 20',
        '226 520 24, 240 360 18, 330 240 10',
        '170 690 22, 130 590 14, 150 500 6',
      ),
      createTones('#94643E'),
      {
        depth: 20,
        lineWidth: 0,
        detail: drawInk('M96 1000Q90 900 130 800M160 730Q200 640 216 560', '#4A3030', 4),
      },
    ),
    drawCopies(
      '740 130 0 1.4, 540 170 10 1.3, 370 230 -10 1.1, 770 290 0 1.2, 600 310 6 1.15, 430 340 0 0.95, 280 350 -10 0.75, 140 500 0 0.5',
      drawFoliage(),
    ),
    drawCopies('300 400, 400 300, 470 400, 560 250, 640 380, 720 220, 750 370, 340 210', peach),
    drawCopies(
      '70 1064, 124 1070 0 -0.9, 300 920 0 0.7, 350 970 0 0.6, 650 1010 0 0.6',
      drawGrassTuft('#58A848'),
    ),
  ];
}

function drawClover(): Drawing {
  const leaf = repeatAroundOrigin(3, fillPath(createEllipse(0, -10, 9), '#A8DC70'));
  const bloom = [
    fillPath(createEllipse(0, 3, 9), '#F0A8C8'),
    fillPath(createEllipse(-1, -1, 8), '#FFFFFF'),
  ];
  return [
    applyBlur(
      9,
      scatterCopies(
        26,
        [0, 880, 800, 1600],
        fillPath(createEllipse(0, 0, 150, 20), '#2E8050', 0.4),
        4,
      ),
    ),
    scatterCopies(170, [0, 860, 800, 1400], drawCopies('0 0 0 0.4', drawGrassTuft('#C4E878')), 14),
    scatterCopies(70, [0, 1060, 800, 1600], leaf),
    scatterCopies(56, [0, 1000, 800, 1560], bloom),
    scatterCopies(22, [0, 1100, 800, 1620], drawGrassTuft('#3E9048'), 10),
  ];
}

export default function drawSunlitHouse(): Drawing {
  const rays = createLinearGradient([
    [0, '#FFFBD8', 0.55],
    [1, '#FFFBD8', 0],
  ]);
  return [
    drawSky(['#2880E0', '#68BCF8', '#D8F4FF'], 720),
    drawSummerHills(),
    drawClover(),
    drawHouse(),
    drawStepAndJar(),
    drawPeachTree(),
    applyBlur(
      10,
      fillPath('M110 200L640 1100L480 1140ZM110 200L330 1200L220 1200ZM110 200L800 760V880Z', rays),
    ),
    drawGlow(110, 200, 300, 300, '#FFF8D0', 0.95),
    applyBlur(
      6,
      drawCopies('110 200', [
        fillPath(createEllipse(0, 0, 46), '#FFFFFF'),
        fillPath(createStar(0, 0, 140, 20, 8), '#FFFFFF', 0.8),
      ]),
    ),
  ];
}
