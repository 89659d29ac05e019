import {
  applyTransform,
  createEllipse,
  createTones,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
  type Point,
  type Tones,
} from '@tokkun/art';

import { drawRays } from '../../../parts/beams';
import { drawBand } from '../../../parts/gradients';
import { drawFog } from '../../../parts/haze';
import { createLobes } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterInEllipse } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud } from '../../../parts/weather';
import { drawScales } from '../parts/creatures';
import { drawCliff, drawGroundStreaks, drawRoundHill } from '../parts/landscape';
import { drawBirds } from '../parts/miniatures';
import { drawGrass, drawTree, drawWaterfall } from '../parts/terrain';

const SUN: Point = [150, 606];
const SHELL_SEAMS =
  'M-150 -120L-84 -136L-46 -92L44 -92L84 -140L150 -122M-84 -136L-50 -190L46 -192L84 -140M-46 -92L-72 -30L-190 -44M44 -92L74 -30L192 -46M-72 -30L74 -30';
const HAZE = '#F8B888';

function drawTortoiseHead(skin: Tones): Drawing {
  const outline =
    'M-130 -40Q-170 -60 -176 -120C-180 -176 -250 -190 -286 -156Q-316 -140 -314 -112L-304 -96Q-290 -70 -246 -72Q-232 20 -140 44Z';
  return shadePath(outline, skin, {
    depth: 16,
    lineWidth: 1,
    detail: [
      drawScales([-320, -190, -130, 40], 13, skin.deep),
      drawLines(
        'M-312 -110Q-280 -92 -236 -106M-244 -60Q-206 -56 -180 -86M-234 -30Q-196 -26 -166 -58M-214 2Q-180 0 -150 -36M-274 -154Q-250 -168 -228 -146M-304 -132L-298 -134',
        3.5,
        skin.line,
      ),
      outlinePath('M-270 -132Q-254 -156 -234 -134Q-250 -118 -270 -132Z', '#A86428', skin.line, 2.5),
      fillPath(createEllipse(-253, -135, 6, 7), INK),
      fillPath(createEllipse(-258, -139, 3), '#FFFFFF'),
      fillPath(
        createLobes('M-280 -180L-190 -180L-180 -130Q-220 -172 -280 -166Z', 10),
        mixColors(skin.base, '#78C040', 0.7),
      ),
      drawAt(3, 2, 0, 1, strokePath(outline, '#FFE8A8', 3, 0.7)),
    ],
  });
}

function drawTortoise(hazeRatio: number): Drawing {
  const applyHaze = (color: string): string => mixColors(color, HAZE, hazeRatio);
  const skin = {
    ...createTones(applyHaze('#A08870')),
    shadow: applyHaze('#5C4864'),
    deep: applyHaze('#3C2C50'),
    line: applyHaze('#30203C'),
  };
  const leg = [
    shadePath('M-40 -10H44Q52 50 38 80L48 126Q0 140 -48 126L-34 76Q-52 40 -40 -10Z', skin, {
      depth: 26,
      lineWidth: 1,
      detail: [
        drawScales([-50, 0, 50, 120], 14, skin.deep),
        fillPath('M-60 -10H60V50L-60 30Z', skin.deep, 0.5),
      ],
    }),
    drawCopies(
      '-32 130 0 1, -8 134 0 1, 18 133 0 1',
      fillPath('M-10 0Q-10 -20 0 -20Q10 -20 10 0Z', applyHaze('#E8D4B0')),
    ),
  ];
  return [
    drawGlow(50, 160, 330, 80, '#40285C', 0.8 * (1 - hazeRatio)),
    fillPath('M-180 0H190Q150 70 0 70Q-140 66 -180 0ZM-60 40H10L14 116H-64Z', skin.deep),
    drawTortoiseHead(skin),
    drawCopies('-112 6 12 1, 132 2 -8 0.96', leg),
    drawRoundHill(HAZE, hazeRatio, [
      strokePath(SHELL_SEAMS, applyHaze('#2C6858'), 4, 0.45),
      strokePath('M-214 0Q0 36 214 0', skin.base, 34),
      drawGlow(-150, -170, 190, 150, '#FFD070', 0.9),
    ]),
    drawCopies('-26 -30 0 1.6, 40 -10 0 1.4', applyTransform('scale(0.55 1)', drawWaterfall())),
  ];
}

function drawCairn(): Drawing {
  return drawCopies(
    '0 0 0 1, 1 -8 6 0.76, 0 -15 -6 0.5',
    outlinePath(createEllipse(0, 0, 13, 6), '#E8D8C8', '#5C4864', 1.5),
  );
}

export default function drawWalkingHills(): Drawing {
  return [
    drawBand(0, 780, [
      [0, '#40348C'],
      [0.36, '#D0709C'],
      [0.7, '#FFB068'],
      [1, '#FFF0B0'],
    ]),
    drawCloud('M-80 250Q300 110 880 230', 66, '#9454A0', '#FFD0A0', [-6, 12]),
    drawGlow(...SUN, 420, 380, '#FFF4C0', 1),
    fillPath(createEllipse(...SUN, 52), '#FFFFF4'),
    drawBand(750, 1600, [
      [0, '#FFD898'],
      [0.2, '#C8A058'],
      [0.55, '#6C6450'],
      [1, '#241C3C'],
    ]),
    drawGroundStreaks(752, '#FFE090', '#38244C'),
    fillPath(
      'M380 860Q300 900 60 880V896Q260 930 380 910C470 1040 300 1200 380 1620H720C480 1260 560 1040 470 860Z',
      '#FFDCA0',
      0.34,
    ),
    drawCopies('120 736 0 0.18, 330 732 0 0.22, 700 730 0 0.26', drawTortoise(0.72)),
    drawCliff(
      'M820 220L750 250L736 380L700 420L710 600L670 800H820Z',
      '#C87C80',
      '#E0A080',
      '#FFE0A0',
    ),
    drawAt(214, 744, 0, 0.4, drawTortoise(0.46)),
    drawCliff(
      'M-20 300L40 330L54 480L84 520L70 680L110 860L-20 900Z',
      '#74487C',
      '#A06868',
      '#FFD090',
    ),
    drawAt(540, 670, 0, 1.36, [drawTortoise(0.04), drawAt(6, -222, 0, 1, drawCairn())]),
    drawFog('M-100 850Q300 800 600 870M300 880Q600 840 960 880', 60, '#FFE0B0', 0.65),
    drawRays(SUN, 1000, [-140, -100, -60, -30, 70, 96, 116], '#FFF0C0', 0.36),
    drawBirds('M330 340Q480 240 660 310', 11, 0.66, '#FFF4E0'),
    scatterInEllipse([-60, 920, 330, 1020], 60, 0.6, drawTree('#8C9C4C')),
    scatterInEllipse([520, 990, 900, 1170], 50, 0.95, drawTree('#68804C')),
    drawCliff(
      'M-20 1130L70 1110L150 1190L200 1320L340 1420L380 1620H-20Z',
      '#5C4060',
      '#1C1430',
      '#F0A870',
    ),
    drawGrass('M380 1630L820 1620', 11, 240, '#1C1830'),
  ];
}
