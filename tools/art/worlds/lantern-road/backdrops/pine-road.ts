import {
  addMirror,
  applyBlur,
  clipToPath,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { createEvenGradient } from '../../../parts/gradients';
import { drawGlowingHaze, drawVignette } from '../../../parts/haze';
import { drawCopies } from '../../../parts/placement';
import { scatterAlongPath, scatterCopies } from '../../../parts/scattering';
import { createLimbs } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawStars } from '../parts/props';
import {
  createRidge,
  drawGalaxy,
  drawGrassTuft,
  drawLitLantern,
  drawPineFoliage,
  drawSky,
  drawTallCedar,
  VIGNETTE,
} from '../parts/scenery';

const SLAB = 'M-62-6Q-56-22-30-21L40-20Q66-16 64 0Q58 16 30 15L-40 14Q-62 12-62-6Z';

function drawRiverValley(): Drawing {
  const willow = [
    strokePath('M0 0Q8-40-4-70', '#101C38', 7),
    drawInk(
      range(-5, 6)
        .map((index) => `M-4-70Q${index * 11} -110 ${index * 11} ${-8 - Math.abs(index) * 3}`)
        .join(''),
      '#1C4458',
      8,
    ),
  ];
  return [
    fillPath(
      createRidge(
        'M-20 740Q100 670 220 730Q360 720 450 610L480 604Q560 720 660 716Q740 670 830 700',
        900,
      ),
      createEvenGradient(['#242C68', '#4A64A0']),
    ),
    drawGlowingHaze(770, '#8AA8D8'),
    fillPath(createRidge('M-20 770Q160 740 330 800Q560 810 830 756', 900), '#1E3060'),
    fillPath('M0 826Q400 806 800 822V940H0Z', createEvenGradient(['#4A68A8', '#0C1230'])),
    scatterCopies(40, [100, 826, 720, 900], drawInk('M-30 0L30 0', '#B8D0FF', 2.6, 0.6), 0),
    strokePath('M430 920L456 872M440 876H476M446 872V890M472 868V890', '#141830', 8),
    fillPath('M484 866Q520 876 560 860L548 880H494ZM508 868Q520 846 538 866Z', '#10142C'),
    drawCopies('290 916 0 1.2', willow),
  ];
}

function drawRoad(): Drawing {
  const road =
    'M416 912C360 950 470 980 380 1040C280 1110 160 1300-20 1600H820C640 1330 520 1150 510 1060C520 980 410 950 446 912Z';
  const slab = [drawCopies('0 6', fillPath(SLAB, '#2A1C38', 0.5)), fillPath(SLAB, '#C8A0A0', 0.45)];
  const paving = times(20, (row) => {
    const y = 990 + row * 9 + row * row * 1.2;
    const scale = 0.16 + row * 0.062;
    return scatterAlongPath(
      `M${-row * 23} ${y}Q400 ${y + row} 860 ${y - 4}`,
      138 * scale,
      drawCopies(`0 0 0 ${row % 2 ? scale : -scale}`, slab),
      0.18,
    );
  });
  return [
    fillPath(
      createRidge('M-20 900Q400 920 830 896', 1600, 3),
      createEvenGradient(['#183450', '#142838', '#080C1C']),
    ),
    scatterCopies(46, [0, 910, 800, 940], drawCopies('0 0 0 0.5', drawGrassTuft('#10243C')), 8),
    scatterCopies(44, [0, 1000, 800, 1300], drawCopies('0 0 0 0.7', drawGrassTuft('#28505C')), 8),
    fillPath(road, createEvenGradient(['#5A6494', '#94687A', '#2A2040'])),
    clipToPath(road, paving),
    drawCopies(
      '372 1044 0 0.4, 300 1130 0 0.6, 190 1280 0 1, 100 1410 0 1.3, 516 1060 0 0.4, 560 1170 0 0.7, 650 1330 0 1.1',
      drawGrassTuft('#244450'),
    ),
    drawGlow(420, 1160, 400, 150, '#FF8A5A', 0.5),
    applyBlur(
      6,
      fillPath('M110 1170L180 1180L0 1400V1260ZM620 1180L690 1170L800 1260V1400Z', '#060818', 0.6),
    ),
  ];
}

function drawPines(): Drawing {
  return [
    drawCopies(
      '96 920 0 0.6, 30 930 0 0.9, 200 916 0 0.3, 706 920 0 0.64, 770 930 0 1, 606 912 0 0.28',
      drawTallCedar('#12243E', '#1E3C5C'),
    ),
    fillPath(
      createLimbs(
        '-10 1250 90, 30 800 60, -10 480 50, 60 220 34, 220 130 8',
        '820 700 50, 770 330 36, 800 140 24, 660 70 6',
      ),
      '#0C1024',
    ),
    drawCopies(
      '50 250 6 1.2, 200 130 -4 1.05, 30 80 0 1.3, 760 210 -6 1, 680 66 4 1.2, 0 600 0 0.9, 810 560 0 0.9',
      drawPineFoliage('#0C2030', '#2A5A6C'),
    ),
  ];
}

function drawShrineGate(): Drawing {
  const beam = createEvenGradient(['#6A1830', '#E0503C', '#FF8A54', '#7A1C34'], 0);
  const streamer = fillPath('M-3 0H7L1 18H13L5 38H17L4 66L-6 62L2 46H-10L-2 26H-12Z', '#FFE4CC');
  return drawCopies('400 0', [
    addMirror([
      fillPath(
        'M206 330H252L286 1160H228Z',
        createEvenGradient(['#F0704A', '#A82C38', '#48142C'], 20),
      ),
      drawInk('M209 440L226 1040', '#FFC08A', 6, 0.8),
      fillPath('M220 1110H292L296 1180Q258 1194 218 1180Z', '#1C162C'),
    ]),
    fillPath('M-20 340H20V410H-20Z', '#A82C38'),
    fillPath('M-314 402H314V440H-314Z', beam),
    fillPath('M-330 300Q0 336 330 300L318 340Q0 366-318 340Z', beam),
    fillPath('M-366 256Q0 316 366 256L346 302Q0 340-346 302Z', '#1C1830'),
    drawInk('M-366 256Q0 316 366 256', '#8A9AE0', 5),
    drawInk('M-300 439L300 439', '#FFD8A0', 5),
    strokePath('M-216 450Q0 500 216 450', '#C89A68', 9),
    drawCopies('-160 464, -80 474, 0 478, 176 462', streamer),
  ]);
}

function drawBroom(): Drawing {
  return [
    strokePath('M176 880L232 1120', '#C8965C', 7),
    fillPath(
      'M222 1100L236 1096L290 1192L268 1186L262 1200L246 1190L232 1204L220 1196Z',
      '#A87848',
    ),
    drawInk('M230 1110L236 1196M234 1110L264 1190', '#48283A', 3),
  ];
}

export default function drawPineRoad(): Drawing {
  return [
    drawSky(['#080A28', '#1C1C58', '#4A5C9C'], 780),
    drawCopies('400 300 -52', drawGalaxy()),
    drawStars(150, [0, 0, 800, 700]),
    drawRiverValley(),
    drawRoad(),
    drawPines(),
    drawShrineGate(),
    drawBroom(),
    drawCopies('496 452 0 1.25', drawLitLantern()),
    scatterCopies(16, [330, 400, 680, 740], drawGlow(0, 0, 8, 8, '#FFE0A0', 1)),
    drawCopies('30 1440 0 2.6, 770 1480 0 -3, 110 1620 0 3', drawGrassTuft('#070C1A')),
    drawVignette('#060618', VIGNETTE),
  ];
}
