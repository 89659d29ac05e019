import {
  applyBlur,
  applyTransform,
  clipToPath,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';

import { drawRays } from '../../../parts/beams';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawBand, fillGradient } from '../../../parts/gradients';
import { drawFog, drawHaze } from '../../../parts/haze';
import { createLobes } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterInEllipse } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { drawFoliage, drawGroundStreaks, PAW_PRINT } from '../parts/landscape';
import { drawBirds, drawCottage, drawShip } from '../parts/miniatures';
import { drawFlower, drawGrass, drawPeak, drawTree } from '../parts/terrain';

const SUN: Point = [170, 170];

function drawSky(): Drawing {
  return [
    drawBand(0, 440, [
      [0, '#2C80DC'],
      [0.6, '#8CD0F4'],
      [1, '#FFF4D8'],
    ]),
    drawGlow(...SUN, 300, 300, '#FFFBE0', 1),
    drawCloud('M300 330Q560 230 860 320', 70, '#B4CCF0', '#FFFFFF', [-8, -10]),
    drawCopies(
      '470 420 0 0.5, 610 420 0 0.56, 540 420 0 0.72',
      drawPeak(createMaterial('#94B4DC')),
    ),
    drawHaze(340, 450, '#F0F8F0', 0.8),
  ];
}

function drawCoast(): Drawing {
  const sea = 'M-20 420H300Q200 440 270 462Q330 480 200 506Q130 530 190 560Q170 610 -20 660Z';
  const ruin = fillPath('M-20 0V-22L-10 -12L-4 -18L2 -6L20 -12V0Z', '#8C8498');
  return [
    drawBand(418, 1600, [
      [0, '#C4E4B0'],
      [0.14, '#9CD468'],
      [0.5, '#54A850'],
      [1, '#1C5C48'],
    ]),
    drawGroundStreaks(420, '#F4FFA0', '#247060'),
    fillGradient(
      'M290 426Q350 392 420 414Q470 400 520 420Q620 404 680 396Q750 380 820 404V430Z',
      '#94BCB8',
      '#C4E4B0',
    ),
    drawFog(
      'M300 500Q420 490 500 520M-40 960Q240 900 460 1010M520 680Q700 640 860 700',
      50,
      '#246C68',
      0.24,
    ),
    strokePath(sea, '#FFF0C0', 14),
    fillGradient(sea, '#A4E4F0', '#2098D0'),
    drawReflection(120, 426, 170, 50, '#FFFFFF'),
    scatterInEllipse([290, 446, 390, 476], 12, 0.4, ruin),
    scatterInEllipse([180, 526, 300, 610], 26, 0.42, drawCottage()),
    drawCopies('80 560 0 0.7, 120 500 0 0.42', drawShip()),
    scatterInEllipse([590, 430, 860, 476], 70, 0.3, drawTree('#88C09C')),
    scatterInEllipse([590, 510, 880, 610], 70, 0.6, drawTree('#58AC68')),
  ];
}

function drawPond(): Drawing {
  return applyTransform('scale(1 0.62) rotate(12)', [
    fillPath(
      PAW_PRINT.split(/(?=M)/)
        .map((pad) => createLobes(pad, 13))
        .join(''),
      '#3C8848',
    ),
    applyBlur(6, strokePath(PAW_PRINT, '#2C7448', 22, 0.7)),
    fillPath(PAW_PRINT, '#7C5C48'),
    clipToPath(PAW_PRINT, [
      drawAt(0, 13, 0, 1, fillGradient(PAW_PRINT, '#C4F0FF', '#2890E0')),
      drawLines(
        'M-70 70L30 50M-20 100L80 80M-76 -90L-20 -102M20 -80L80 -92M-150 -10L-96 -22M96 -10L150 -22',
        7,
        '#FFFFFF',
        0.8,
      ),
    ]),
  ]);
}

function drawLookoutTree(): Drawing {
  const bark = createMaterial('#5C4444', '#E8D090');
  return [
    drawFoliage('M-20 1060Q400 1200 820 1040', 12, 1.3, '#2C7854', '#A8DC68'),
    drawFoliage('M-20 1210Q400 1320 820 1180', 8, 2, '#1C5848', '#68B458'),
    drawForm(
      'M820 100L770 140Q720 700 756 1100Q740 1260 520 1300Q260 1320 60 1260L50 1286Q260 1390 540 1400Q700 1410 720 1620H840Z',
      bark,
      -22,
      { lines: 'M790 800Q780 1000 796 1200M200 1320Q400 1366 600 1336M620 1370Q740 1360 770 1520' },
    ),
    drawFoliage('M20 1310L170 1280', 4, 1.3, '#184C40', '#88C858'),
    drawFoliage('M-20 1480Q300 1620 820 1560', 6, 2.8, '#0C302C', '#2C7048'),
    drawFoliage('M480 -10Q740 40 830 270', 7, 1.7, '#184C40', '#78C058'),
  ];
}

export default function drawAmityCoast(): Drawing {
  return [
    drawSky(),
    drawCoast(),
    drawCopies(
      '548 428 0 0.05, 520 437 0 0.075, 566 450 0 0.11, 506 470 0 0.17, 562 504 0 0.26, 462 566 0 0.46, 390 830 0 1.65',
      drawPond(),
    ),
    scatterInEllipse([-80, 720, 130, 960], 34, 1, drawTree('#48A058')),
    scatterInEllipse([600, 900, 860, 1020], 24, 1.2, drawTree('#48A058')),
    drawGrass('M190 926Q250 966 340 962', 12, 30, '#2C7448'),
    drawGrass('M470 978Q530 976 540 940', 7, 32, '#2C7448'),
    scatterInEllipse([120, 980, 600, 1060], 40, 0.16, drawFlower('#FFFFFF')),
    drawBirds('M280 250L420 190', 6, 0.8, '#FFFFFF'),
    drawRays(SUN, 1100, [28, 44, 58, 76, 92], '#FFFBD0', 0.5),
    drawLookoutTree(),
  ];
}
