import {
  addMirror,
  createEllipse,
  createLinearGradient,
  drawGlow,
  fillPath,
  mixColors,
  outlinePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { drawBand, fillGradient } from '../../../parts/gradients';
import { drawHaze } from '../../../parts/haze';
import { createTufts } from '../../../parts/outlines';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { scatterAlongCurve, scatterInEllipse } from '../../../parts/scattering';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawFoliage } from '../parts/landscape';
import { drawFlower, drawGrass } from '../parts/terrain';

const MOON: Point = [400, 400];
const WING =
  'M2 -6C20 -50 70 -76 112 -70C116 -30 90 0 56 6C84 24 76 56 52 64Q44 90 54 116Q24 90 20 56Q4 30 2 -6Z';

function drawMoth(): Drawing {
  const eyespot = [
    outlinePath(createEllipse(0, 0, 15, 11), '#FFD878', '#8C78C8', 2),
    fillPath(createEllipse(0, 0, 6, 8), '#38286C'),
    fillPath(createEllipse(-3, -3, 2), '#FFFFFF'),
  ];
  return [
    addMirror([
      outlinePath(
        WING,
        createLinearGradient([
          [0, '#FFFFFF'],
          [1, '#B4C0F8'],
        ]),
        '#7C78C8',
        1.2,
      ),
      drawLines('M6 -6Q50 -54 106 -64M6 -4Q50 -10 96 -22M6 0L56 6M8 6Q34 40 44 84', 1.8, '#9C98DC'),
      drawCopies('68 -36 -24 1, 46 36 40 0.66', eyespot),
      drawLines('M3 -24Q10 -52 30 -64', 8, '#F0C880'),
    ]),
    outlinePath(
      createTufts('M0 -26C16 -22 12 30 0 44C-12 30 -16 -22 0 -26Z', 6, 90),
      '#FFFFFF',
      '#9C98DC',
      1,
    ),
  ];
}

function drawMothCanopy(curve: string, count: number, scale: number, color: string): Drawing {
  const random = createRandom(count);
  return sampleCurve(curve, count).map(({ point: [x, y] }) =>
    drawAt(
      x + random(-170, 170) * scale,
      y + random(-210, 210) * scale,
      random(-70, 70),
      scale * random(0.6, 1.1),
      addMirror(fillPath(WING, mixColors(color, '#6868C0', random(0, 0.45)))),
    ),
  );
}

function drawOrchardTree(): Drawing {
  const trunk =
    'M-30 1180Q60 1060 40 860Q20 700 -20 560L10 540Q50 640 76 700Q110 600 90 440L116 440Q146 580 116 740Q170 690 230 600L242 614Q190 730 120 830Q110 1060 190 1170Z';
  return [
    drawAt(4, -2, 0, 1, fillPath(trunk, '#98A8F0')),
    fillGradient(trunk, '#38347C', '#141840'),
    drawLines('M70 760Q96 900 70 1100M100 860Q96 1000 130 1120M50 700L20 600', 6, '#6C70C0', 0.5),
    drawFoliage('M-20 1190L170 1180', 4, 1.05, '#101C40', '#38689C'),
    drawFoliage('M-20 200Q-10 400 10 560', 6, 1.7, '#4C4CA0', '#8C90DC'),
    drawFoliage('M-30 300Q100 420 170 580', 6, 1.7, '#4C4CA0', '#8C90DC'),
    drawMothCanopy('M10 140Q70 380 30 620', 40, 0.26, '#E0E0FF'),
    drawMothCanopy('M-20 230Q60 480 220 600', 34, 0.36, '#FFFFFF'),
  ];
}

function drawGlade(): Drawing {
  const flower = [
    drawGlow(0, 0, 60, 60, '#48B8FF', 0.6),
    drawLines('M0 0Q-6 40 2 80', 4, '#3C9C9C'),
    drawFlower('#70D0FF'),
  ];
  return [
    drawFoliage('M-20 800Q400 850 820 800', 14, 1.2, '#5C64B4', '#A8B0EC'),
    drawMothCanopy('M140 770Q400 840 660 770', 60, 0.11, '#FFFFFF'),
    drawBand(860, 1600, [
      [0, '#6C9CC4'],
      [0.25, '#28607C'],
      [1, '#0C1C38'],
    ]),
    range(6).map((row) =>
      drawGrass(
        `M0 ${900 + row ** 2 * 20}L800 ${906 + row ** 2 * 20}`,
        50 - row * 7,
        14 + row * 13,
        mixColors('#6498BC', '#143450', row / 5),
      ),
    ),
    drawGlow(400, 980, 260, 130, '#D0F0FF', 0.5),
    drawHaze(790, 910, '#D8D8FF', 0.6),
    fillPath('M-30 1170L190 1166L60 1500H-30ZM830 1130L620 1126L760 1460H830Z', '#0C1438', 0.4),
    scatterInEllipse([180, 900, 640, 1020], 22, 0.26, flower),
    scatterInEllipse([160, 1040, 660, 1220], 12, 0.55, flower),
    drawGrass('M0 1600L800 1600', 14, 240, '#0A1830'),
    scatterAlongCurve('M40 1290Q400 1520 770 1280', 7, 1.2, flower),
  ];
}

export default function drawMothOrchard(): Drawing {
  return [
    drawBand(0, 900, [
      [0, '#141450'],
      [0.5, '#3C449C'],
      [1, '#E0A8D0'],
    ]),
    drawSparks(5, 30, [100, 0, 700, 300], '#D8E0FF'),
    drawGlow(...MOON, 420, 420, '#D8E4FF', 0.9),
    fillGradient(createEllipse(...MOON, 180), '#FFFDEC', '#FFE8B8'),
    drawGlade(),
    drawRays(MOON, 900, [58, 72, 86, 102, 116], '#E8F0FF', 0.5),
    drawMothCanopy('M420 740C760 560 640 160 240 110', 26, 0.13, '#FFFFFF'),
    drawOrchardTree(),
    drawAt(810, -40, 0, 1, flipHorizontally(drawOrchardTree())),
    drawCopies('390 400 -16 1.6, 110 520 24 0.7, 700 400 -34 0.75, 120 220 30 0.5', drawMoth()),
    drawSparks(8, 26, [160, 560, 640, 1100], '#C8F4FF'),
  ];
}
