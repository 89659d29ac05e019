import {
  clipToPath,
  createEllipse,
  createLinearGradient,
  drawGlow,
  drawStrokes,
  fillPath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { drawBand, fillGradient } from '../../../parts/gradients';
import { drawFog, drawHaze } from '../../../parts/haze';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterAlongCurve, scatterInEllipse } from '../../../parts/scattering';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawFoliage, drawGroundStreaks, drawRoundHill } from '../parts/landscape';
import { drawBirds, drawTent } from '../parts/miniatures';
import { drawFlower, drawGrass, drawTree } from '../parts/terrain';

const SUN: Point = [250, 590];
const HAZE = '#C8D0E0';

function drawSky(): Drawing {
  return [
    drawBand(0, 700, [
      [0, '#1C3484'],
      [0.4, '#5490D8'],
      [0.75, '#F4C8C0'],
      [1, '#FFEEB0'],
    ]),
    drawSparks(6, 10, [40, 20, 760, 170], '#C8DCFF'),
    drawCloud('M380 440Q620 230 900 380', 110, '#8C90CC', '#FFE8D0', [-12, 8]),
    drawCloud('M-100 330Q80 270 300 320', 44, '#8C9CD8', '#FFDCD0', [4, 8]),
    drawGlow(...SUN, 380, 300, '#FFF4C0', 1),
    fillPath(createEllipse(...SUN, 34), '#FFFFFF'),
  ];
}

function drawHills(): Drawing {
  return [
    drawCopies(
      '40 664 0 0.26, 170 664 0 0.2, 330 664 0 0.22, 420 664 0 0.3, 760 664 0 0.3',
      drawRoundHill(HAZE, 0.7),
    ),
    drawBand(660, 1600, [
      [0, '#E4E4A4'],
      [0.16, '#9CC868'],
      [0.55, '#448C58'],
      [1, '#143C40'],
    ]),
    drawGroundStreaks(662, '#FFF4A0', '#1C5458'),
    drawCopies('430 704 0 0.5, 730 700 0 0.56', drawRoundHill(HAZE, 0.42)),
    drawHaze(620, 740, '#FFF0D8', 0.6),
    fillPath(createEllipse(680, 812, 270, 36) + createEllipse(30, 776, 170, 22), '#1C4858', 0.35),
    drawAt(60, 756, 0, 0.8, drawRoundHill(HAZE, 0.2)),
    drawAt(620, 786, 0, 1.2, drawRoundHill(HAZE, 0.04)),
    scatterInEllipse([370, 788, 860, 826], 70, 0.46, drawTree('#4C9C58')),
    scatterInEllipse([-60, 760, 250, 784], 36, 0.34, drawTree('#6CAC74')),
    drawFog('M340 836Q600 810 900 846M-80 790Q100 780 280 796', 24, '#FFF8E8', 0.55),
  ];
}

function drawRiver(): Drawing {
  const river =
    'M262 664C220 700 330 720 290 770C230 840 120 900 220 1020C300 1120 120 1260 -20 1340V1620H300C520 1380 640 1160 440 1010C300 910 360 840 346 770C350 710 246 700 272 664Z';
  const stone = [
    drawLines('M-40 8Q0 20 40 8', 4, '#FFFFFF', 0.8),
    fillGradient('M-28 6L-18 -12L10 -16L28 4Q0 16 -28 6Z', '#E0D0C0', '#5C5C84'),
  ];
  return [
    strokePath(river, '#D8CC94', 10),
    fillPath(
      river,
      createLinearGradient([
        [0, '#FFF8D0'],
        [0.25, '#F0D0CC'],
        [0.55, '#64A4D8'],
        [1, '#1C3C80'],
      ]),
    ),
    clipToPath(river, [
      drawReflection(290, 760, 620, 90, '#FFFFFF'),
      drawGroundStreaks(800, '#FFFFFF', '#3868B8'),
    ]),
    scatterAlongCurve('M236 1076L480 1056', 6, 0.8, stone),
  ];
}

function drawWillow(): Drawing {
  const random = createRandom(7);
  const drawFronds = (curve: string, color: string): Drawing =>
    sampleCurve(curve, 26).map(({ point: [x, y] }) =>
      drawStrokes([[x, y, x * 1.08, y + random(70, 140), 7, -x / 18]], color),
    );
  return [
    fillPath(createEllipse(20, 4, 110, 16), '#143C48', 0.4),
    drawFronds('M-104 -130Q0 -190 104 -130', '#245C4C'),
    fillPath('M-24 4Q2 -40 -10 -170H12Q10 -40 28 4Z', '#44384C'),
    drawFoliage('M-56 -160Q0 -250 56 -160', 5, 0.85, '#3C8458', '#C0E078'),
    drawFronds('M-100 -160Q0 -210 100 -160', '#4C9458'),
    drawFronds('M-80 -196Q0 -250 94 -186', '#9CCC6C'),
  ];
}

export default function drawHighPlain(): Drawing {
  return [
    drawSky(),
    drawHills(),
    drawRiver(),
    drawCopies('540 900 0 0.7, 640 916 0 0.85, 730 960 0 1.1, 610 990 0 1.2', [
      fillPath('M-48 0L62 -4L110 18L0 20Z', '#143C48', 0.35),
      drawTent(),
    ]),
    drawCopies('140 900 0 0.45, 70 1130 0 1.05', drawWillow()),
    drawRays(SUN, 800, [-150, -122, -96, -66, -40, 30, 70], '#FFF4D0', 0.45),
    drawBirds('M120 460L330 400', 7, 0.7, '#4C4C8C'),
    drawGrass('M520 1360L820 1240', 9, 130, '#2C7050'),
    drawGrass('M330 1640L820 1620', 12, 260, '#103438'),
    scatterInEllipse([560, 1090, 820, 1330], 34, 0.3, drawFlower('#FFE0F0')),
    drawGrass('M440 980Q520 1040 550 1150', 9, 50, '#3C8454'),
  ];
}
