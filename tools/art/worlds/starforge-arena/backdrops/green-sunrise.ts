import {
  applyBlur,
  applyTransform,
  createEllipse,
  createRadialGradient,
  createStar,
  createTones,
  drawGlow,
  drawStrokes,
  fillPath,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawSpotlight } from '../../../parts/beams';
import { createEvenGradient } from '../../../parts/gradients';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawBillows } from '../parts/effects';
import { drawTug } from '../parts/props';
import { CANVAS, drawBucket, drawPipe, drawSheet } from '../parts/scenery';

const LIGHT = '#E8FFC0';
const SUN: Point = [470, 470];

function drawSky(): Drawing {
  const cloud = drawBillows(
    5,
    46,
    [
      [-220, 0, 16],
      [-90, -10, 84],
      [40, 0, 66],
      [230, 10, 12],
    ],
    ['#FFFFE0', '#D0F4D0', '#A8DCCC'],
  );
  return [
    fillPath('M0 0H800V720H0Z', createEvenGradient(['#143C78', '#2C8CA0', '#8CE0B0', '#FFF4B8'])),
    drawSpecks(3, 40, [0, 0, 800, 200], '#DFF4FF', 1.6),
    applyBlur(
      10,
      times(12, (index) =>
        drawSpotlight(SUN, index * 30 + (index % 3) * 7, 640, 50 + (index % 4) * 40, LIGHT, 0.45),
      ),
    ),
    applyBlur(
      2,
      applyTransforms(
        [
          'translate(130 250) scale(1.2 .9)',
          'translate(700 180) scale(-1 .7)',
          'translate(720 400) scale(.7 .4)',
          'translate(170 440) scale(-.8 .35)',
        ],
        cloud,
      ),
    ),
    drawGlow(...SUN, 280, 280, '#4CFF8C', 0.9),
    fillPath(
      createEllipse(...SUN, 72),
      createRadialGradient([
        [0.3, '#FFFFFF'],
        [0.8, '#B0FFB0'],
        [1, '#4CF088'],
      ]),
    ),
    applyTransforms(
      [
        'translate(640 290) rotate(160) scale(.4 -.4)',
        'translate(590 260) rotate(160) scale(.26 -.26)',
      ],
      drawTug(),
    ),
  ];
}

function drawValley(): Drawing {
  return [
    fillPath(
      'M0 520L70 470L130 520L210 480L330 570L420 548L500 566L600 520L690 450L750 500L800 480V760H0Z',
      createEvenGradient(['#5C9CB0', '#C0ECC0']),
    ),
    fillPath(
      'M70 470L130 520L96 508L84 530L72 500L40 492ZM210 480L290 540L240 524L226 546L208 506L176 498ZM690 450L730 484L696 480L676 516L664 492L620 506Z',
      '#F4FFF0',
    ),
    fillPath(
      'M0 590L110 560L240 630L380 660L560 650L680 590L800 570V780H0Z',
      createEvenGradient(['#3C8490', '#8CCCA8']),
    ),
    fillPath(
      'M0 700Q400 660 800 700V1000H0Z',
      createEvenGradient(['#D8FFD0', '#48A8B0', '#2C7898']),
    ),
    drawGlow(470, 760, 80, 160, '#FFFFFF', 1),
    times(9, (index) =>
      drawStrokes(
        [[440 - index * 9, 696 + index * 20, 500 + index * 10, 696 + index * 20, 5]],
        '#FFFFFF',
        0.8,
      ),
    ),
    applyTransforms(
      [
        'translate(640 760)',
        'translate(730 820) scale(1.5)',
        'translate(310 730) scale(.7)',
        'translate(590 850) scale(-1.1 1)',
      ],
      [
        fillPath('M-44 2L-10 14L46 6V12L-10 21L-44 8Z', '#8CC8D8'),
        fillPath('M-44 2L-20-8L28-6L46 6L-10 14Z', '#F4FFFA'),
      ],
    ),
  ];
}

function drawHill(): Drawing {
  const hill = 'M0 790C200 770 420 930 800 930V1600H0Z';
  const random = createRandom(8);
  const snow = shadePath(
    'M-110 0C-90-24-40-14-10-26C40-34 60-12 110-8C130 8 70 12 50 22C0 34-20 14-60 20Q-110 18-110 0Z',
    { ...createTones('#F0FFF8'), shadow: '#98C8D8' },
    { depth: 9, lineWidth: 0 },
  );
  const tufts = times(90, (index) => {
    const y = random(950, 1600);
    return applyTransform(`translate(${random(0, 800)} ${y}) scale(${(y - 760) / 520})`, [
      drawTaperedArcs(
        'M0 0Q-2-16-12-26M3 0Q4-20 8-34M6 0Q12-12 22-18',
        index % 2 ? '#B0E870' : '#246C48',
        4,
      ),
      index % 4 === 0 && outlinePath(createStar(8, -34, 7, 4, 5), '#FFD447', '#FFFFFF', 3),
    ]);
  });
  return [
    outlinePath(hill, createEvenGradient(['#A8DC68', '#48A058', '#144844']), LIGHT, 4),
    applyBlur(8, fillPath('M60 900L330 950L230 1130L-60 1060Z', '#144844', 0.3)),
    applyTransforms(
      [
        'translate(660 1010)',
        'translate(90 1150) scale(1.4)',
        'translate(400 960) scale(-.6 .5)',
        'translate(690 1330) scale(-1.8 1.7)',
        'translate(200 1500) scale(2)',
      ],
      snow,
    ),
    drawPipe('M600 880V950M680 880V962M764 876V970M580 900L810 902M580 928L810 942', 9, '#8C6C4C'),
    tufts,
  ];
}

function drawWashingLine(): Drawing {
  return [
    drawPipe('M26 500L34 900M372 610L362 930', 13, '#8C6444'),
    strokePath('M26 520Q190 590 372 626', '#4C3C38', 3),
    applyTransforms(
      [
        'translate(44 528) skewY(20) scale(.72 .76)',
        'translate(214 588) skewY(14) scale(.66 .66) skewX(10)',
      ],
      drawSheet('#FFFFF0', '#78B8B0'),
    ),
  ];
}

export default function drawGreenSunrise(): Drawing {
  return [
    fillPath(CANVAS, '#48A8B0'),
    drawSky(),
    drawValley(),
    drawHill(),
    drawWashingLine(),
    applyTransform('translate(700 1160) scale(.85)', drawBucket()),
    drawGlow(...SUN, 420, 12, '#FFFFFF', 0.9),
    drawGlow(...SUN, 460, 460, LIGHT, 0.25),
  ];
}
