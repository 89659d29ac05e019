import {
  applyBlur,
  applyOpacity,
  clipToPath,
  createEllipse,
  createSpike,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { createEvenGradient } from '../../../parts/gradients';
import { drawGlowingHaze, drawVignette } from '../../../parts/haze';
import { drawCopies } from '../../../parts/placement';
import { scatterAlongPath, scatterCopies } from '../../../parts/scattering';
import { drawInk } from '../../../parts/taperedLines';
import { drawCedar, drawStars } from '../parts/props';
import {
  createRidge,
  drawGalaxy,
  drawGrassTuft,
  drawSky,
  drawTallCedar,
  VIGNETTE,
} from '../parts/scenery';

const SHORE_Y = 720;

function drawMountain(): Drawing {
  const peak = createRidge(
    'M-20 690Q200 620 330 440Q410 330 452 216L486 200L530 224Q600 420 700 500Q760 560 830 580',
    SHORE_Y,
    7,
  );
  return [
    drawGlow(480, 430, 480, 400, '#6A8AE8', 0.55),
    drawCopies('-3 -3', fillPath(peak, '#A8C0F8')),
    fillPath(peak, createEvenGradient(['#04040F', '#0A0C26', '#1C285C'])),
    fillPath(
      'M456 222L440 310L452 300L410 400L428 392L350 520L384 400ZM488 214L500 300L486 350L520 450L506 350L516 300Z',
      '#2C3A78',
      0.5,
    ),
    drawGlowingHaze(670, '#7A98D8', 0.55),
    fillPath(
      createRidge('M-20 640Q140 640 320 706Q600 716 830 664', SHORE_Y + 2, 4),
      createEvenGradient(['#5A74B4', '#2C407C']),
    ),
    scatterCopies(44, [330, 712, 800, 722], drawCopies('0 0 0 0.6', drawCedar('#16204C')), 0),
  ];
}

function drawIce(): Drawing {
  const lake = `M0 ${SHORE_Y}H800V1600H0Z`;
  const cracks =
    'M520 1080L470 1010L540 950L500 890L560 830L540 780M520 1080L640 1060L700 1000L810 986M520 1080L400 1130L300 1110L160 1190L-10 1200M520 1080L570 1200L500 1320L590 1470L560 1610M570 1200L700 1250L810 1230M400 1130L340 1280L200 1380L170 1560M540 950L650 910L720 860M470 1010L370 990';
  return [
    fillPath(lake, createEvenGradient(['#5878C0', '#243878', '#0A1030'])),
    clipToPath(lake, [
      drawStars(70, [0, 900, 800, 1500]),
      applyOpacity(0.7, applyBlur(5, drawCopies(`0 ${SHORE_Y * 1.85} 0 1 -0.85`, drawMountain()))),
    ]),
    scatterCopies(34, [0, 730, 800, 1400], drawInk('M-170 0Q0-8 170 0', '#B8D4FF', 9, 0.2), 2),
    applyBlur(7, drawInk(cracks, '#58C8FF', 14, 0.35)),
    drawCopies('3 12', drawInk(cracks, '#58A8F0', 9, 0.3)),
    drawInk(cracks, '#DCF4FF', 3),
    scatterAlongPath(
      cracks,
      70,
      drawInk('M0 0L20 14L26 36L54 48M20 14L48 12M10 0L24-20L50-26', '#B8E0FF', 1.8, 0.6),
      0.5,
    ),
    drawInk('M200 723L830 723', '#C8E0FF', 4, 0.8),
  ];
}

function drawLongHouse(): Drawing {
  const icicles = range(14, 250, 15)
    .map((x) => createSpike([x, 752 + x * 0.03, x, 772 + x * 0.03 + ((x * 7) % 19), 5]))
    .join('');
  return [
    fillPath('M10 740H250V836L10 820Z', '#2C2848'),
    fillPath('M250 750L290 660L330 750V822L250 836Z', '#1C1A38'),
    strokePath('M50 760V820M96 760V824M200 760V830M252 770L328 762M290 690V826', '#4A4468', 4),
    fillPath('M124 774H170V832L124 828Z', '#06061A'),
    fillPath(icicles, '#C8E4FF'),
    fillPath(
      'M-20 752Q10 690 50 646Q170 628 292 636Q320 690 350 750Q336 762 324 750L290 680Q270 730 254 764Q120 766-20 752Z',
      createEvenGradient(['#E4EEFF', '#8CA4DC'], 70),
    ),
    drawInk('M70 670Q50 710 30 740M170 664Q156 710 140 746', '#7A90CC', 6, 0.5),
  ];
}

function drawSnowBank(): Drawing {
  return [
    drawCopies('200 700 0 0.45, 130 710 0 0.7, 30 720 0 1.05', drawTallCedar('#121C44', '#8CA4DC')),
    drawLongHouse(),
    fillPath('M0 900L420 872Q340 930 230 960Q150 1040 0 1070Z', '#101A48', 0.5),
    fillPath(
      'M0 796Q60 800 120 826Q230 836 330 806Q390 830 430 866Q330 900 220 924Q150 1000 0 1026Z',
      createEvenGradient(['#D0E0FC', '#6A84C8']),
    ),
    drawInk('M0 880Q120 850 260 880M10 950Q90 940 160 906', '#5A70B8', 16, 0.45),
    drawCopies('250 900 8 0.6, 120 990 10 0.9, 360 868 6 0.45', drawGrassTuft('#2A3060')),
    fillPath(
      'M800 1330Q640 1370 560 1480Q400 1520 330 1600H800Z',
      createEvenGradient(['#8CA4DC', '#34447C']),
    ),
    drawCopies('750 1400 6 2.6, 660 1470 0 1.8', drawGrassTuft('#141A40')),
  ];
}

export default function drawFrozenLake(): Drawing {
  return [
    drawSky(['#0C1038', '#222E78', '#5A78C0'], SHORE_Y),
    drawCopies('400 290 24', drawGalaxy()),
    drawStars(260, [0, 0, 800, 640]),
    drawMountain(),
    drawIce(),
    drawSnowBank(),
    applyBlur(
      2,
      scatterCopies(44, [0, 560, 800, 1500], fillPath(createEllipse(0, 0, 5), '#FFFFFF', 0.7)),
    ),
    drawVignette('#04061C', VIGNETTE),
  ];
}
