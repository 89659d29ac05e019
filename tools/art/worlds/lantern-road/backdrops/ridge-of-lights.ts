import {
  applyBlur,
  createEllipse,
  drawGlow,
  fillPath,
  mixColors,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { samplePath, splitSubpaths } from '../../../parts/curves';
import { createEvenGradient } from '../../../parts/gradients';
import { drawGlowingHaze, drawVignette } from '../../../parts/haze';
import { drawCopies } from '../../../parts/placement';
import { scatterAlongPath, scatterCopies } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawCedar, drawStars } from '../parts/props';
import {
  createRidge,
  drawGrassTuft,
  drawPineFoliage,
  drawSky,
  drawTallCedar,
  VIGNETTE,
} from '../parts/scenery';

const HILL_SKYLINES = [
  'M-20 340Q100 290 220 330Q400 350 520 310Q660 280 830 336',
  'M-20 400Q120 340 280 410Q480 440 640 380Q740 360 830 400',
  'M-20 470Q80 430 200 480Q420 540 600 470Q720 420 830 460',
  'M-20 540Q120 520 260 610Q480 660 660 580Q760 540 830 560',
  'M-20 720Q100 650 240 740Q500 820 700 720Q770 690 830 700',
  'M-20 860Q140 850 300 960Q560 1000 830 860',
];

function drawCountry(): Drawing {
  return HILL_SKYLINES.map((skyline, index) => {
    const color = mixColors('#3A3C84', '#0C0E2C', index / (HILL_SKYLINES.length - 1));
    return [
      index > 1 &&
        scatterAlongPath(
          skyline,
          8 + index * 4,
          drawCopies(`0 6 0 ${index * 0.11}`, drawCedar(color, color)),
          0.4,
        ),
      fillPath(
        createRidge(skyline, 480 + index * index * 26 + index * 60, 3),
        createEvenGradient([color, mixColors(color, '#8A5A9C', 0.45)]),
      ),
    ];
  });
}

/** A procession of small flames along `path`. `scale` is 1 in the middle distance. */
function drawLampTrail(path: string, scale: number): Drawing {
  const random = createRandom(path.length);
  const lamps = splitSubpaths(path)
    .flatMap((subpath) => samplePath(subpath, 7 * scale))
    .map(({ x, y }) =>
      createEllipse(x + random(-9, 9) * scale, y + random(-9, 9) * scale, random(1.6, 3.2) * scale),
    )
    .join('');
  return [
    applyBlur(16 * scale, strokePath(path, '#FF6A38', 40 * scale, 0.6)),
    applyBlur(3 * scale, strokePath(lamps, '#FFB050', 6 * scale)),
    fillPath(lamps, '#FFF6D0'),
  ];
}

function drawLitRoads(): Drawing {
  return [
    drawInk('M120 366Q300 380 420 362Q560 350 720 366', '#A8C0F8', 4, 0.8),
    fillPath(
      'M430 704L490 690L480 680L560 676L590 666L680 674L664 686L730 696L690 712L706 724L600 740L520 734L530 722Z',
      createEvenGradient(['#5A6CB8', '#2A3478', '#A86A70']),
    ),
    scatterCopies(14, [510, 690, 670, 730], drawInk('M-22 0L22 0', '#FFC890', 2.4, 0.7), 0),
    drawLampTrail(
      'M420 364C500 380 330 396 400 424C470 446 520 456 440 490M400 424Q280 430 200 390Q140 376 70 392M460 450Q580 420 700 424M420 364Q330 344 250 350M560 432Q600 400 660 396',
      0.38,
    ),
    drawLampTrail(
      'M440 490C330 520 260 540 360 580C470 610 480 630 390 670M320 540Q200 540 130 500Q80 484 20 500M440 612Q580 590 640 530Q700 496 790 506M380 676Q240 680 160 620Q100 590 30 606',
      0.6,
    ),
    drawLampTrail(
      'M390 670C320 720 440 770 540 780C660 800 560 870 420 880M560 786Q700 780 790 740M440 878Q280 850 200 790Q130 760 40 780',
      0.95,
    ),
    drawLampTrail('M420 880C240 900 220 970 380 1010C520 1040 560 1090 440 1170', 1.5),
    drawCopies(
      '70 392 0 0.5, 700 424 0 0.6, 130 504 0 0.7, 690 510 0 0.8, 90 606 0 0.9, 250 350 0 0.4, 130 776, 730 764',
      drawLampCluster(),
    ),
  ];
}

function drawLampCluster(): Drawing {
  return [
    drawGlow(0, 0, 100, 44, '#FF8A48', 0.55),
    scatterCopies(26, [-56, -16, 56, 18], fillPath(createEllipse(0, 0, 2.8), '#FFE8A8')),
  ];
}

function drawLedge(): Drawing {
  const ledge = createRidge(
    'M-20 1020Q120 1040 220 1130Q420 1190 600 1140Q700 1060 830 1050',
    1600,
    3,
  );
  return [
    drawGlow(420, 1140, 420, 170, '#FF8A48', 0.6),
    drawCopies('0 -6', fillPath(ledge, '#FFD0A0')),
    fillPath(ledge, createEvenGradient(['#9A88B8', '#48488C', '#181A44'])),
    fillPath(
      'M40 1180L110 1130L170 1160L210 1230L90 1240ZM620 1230L680 1150L750 1140L800 1200V1260Z',
      '#1C1A40',
    ),
    drawInk('M40 1180L110 1130L170 1160M620 1230L680 1150L750 1140', '#E8C0C0', 12),
    drawCopies(
      '200 1244 6 0.9, 90 1256 0 1.1, 630 1246 -6 0.9, 740 1270 0 1.2',
      drawGrassTuft('#2A2450'),
    ),
    drawInk('M200 1290Q400 1250 640 1310M60 1400Q300 1350 480 1400', '#242458', 20, 0.4),
  ];
}

function drawLeaningPine(): Drawing {
  const trunk = createLimbs(
    '790 1140 70, 770 800 46, 800 500 38, 750 240 28, 600 150 8',
    '776 330 16, 700 280 10, 650 270 4',
  );
  return [
    drawCopies('-4 2', fillPath(trunk, '#C8704C')),
    fillPath(trunk, '#120E28'),
    drawCopies(
      '620 140 -4 1.1, 770 190 4 1.1, 690 264 0 0.7, 760 60 0 1.2',
      drawPineFoliage('#0E142C', '#7A84C0'),
    ),
  ];
}

export default function drawRidgeOfLights(): Drawing {
  return [
    drawSky(['#0A0C30', '#282468', '#5A58A8'], 350),
    drawStars(130, [0, 0, 800, 280]),
    drawCountry(),
    drawGlowingHaze(440, '#B890C8', 0.25),
    drawGlowingHaze(650, '#9A70B8', 0.25),
    drawLitRoads(),
    drawLeaningPine(),
    drawCopies('40 1070 0 0.7, 130 1100 0 0.44', drawTallCedar('#0C0C24', '#6A4C74')),
    drawLedge(),
    scatterCopies(26, [40, 500, 740, 1200], drawGlow(0, 0, 13, 13, '#FFD890', 0.8)),
    drawVignette('#08061C', VIGNETTE),
  ];
}
