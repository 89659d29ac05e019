import {
  addMirror,
  createRectangle,
  createSymmetricPath,
  createTones,
  drawGlow,
  fillPath,
  mixColors,
  shadePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { drawBand } from '../../../parts/gradients';
import { drawFog, drawVignette } from '../../../parts/haze';
import { createLobes } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawRain, drawReflection, drawRipples } from '../../../parts/weather';
import { drawFoliage, drawGroundStreaks } from '../parts/landscape';
import { drawHarpoon, drawTent } from '../parts/miniatures';

const VANISHING_POINT: Point = [430, 860];
const NIGHT_HAZE = '#4C7C9C';

/** A vertebra and its two ribs. The origin is at eye level, and the ground is at y = 260. */
function drawRibPair(hazeRatio: number): Drawing {
  const applyHaze = (color: string): string => mixColors(color, NIGHT_HAZE, hazeRatio);
  const bone = { ...createTones(applyHaze('#D4DCE0')), shadow: applyHaze('#5C6894') };
  const rib =
    'M30 -700C260 -770 470 -480 480 -140Q484 90 420 264L372 260Q424 70 412 -140C396 -440 240 -680 30 -640Z';
  const detail = [
    drawGlow(400, 220, 160, 360, '#FFAC50', 0.9 - hazeRatio),
    drawLines(
      'M200 -660Q330 -560 390 -400M440 -260Q456 -100 446 20M300 -560L340 -580',
      5,
      bone.deep,
      0.4,
    ),
    fillPath(
      createLobes('M100 -740Q300 -720 380 -520Q260 -690 100 -690Z', 20),
      applyHaze('#3C8068'),
    ),
  ];
  return [
    addMirror([
      shadePath(rib, bone, { depth: -24, detail, lineWidth: 0 }),
      drawLines(
        'M150 -640Q156 -560 148 -470M190 -620Q186 -560 194 -520M290 -520Q296 -440 288 -360',
        6,
        applyHaze('#2C6C60'),
      ),
    ]),
    shadePath(createSymmetricPath('M0 -770L20 -724L70 -716L52 -680L62 -636Q30 -606 0 -614'), bone, {
      depth: 18,
      lineWidth: 0,
    }),
  ];
}

function drawSkull(): Drawing {
  const bone = createTones('#A8C4D4');
  return [
    shadePath(
      'M350 890Q340 800 400 790Q450 786 470 826L540 850Q552 870 540 880L534 900L526 880L500 882L494 896L486 882L440 890Z',
      bone,
      {
        depth: 10,
        lineWidth: 0,
        detail: fillPath('M416 826Q440 816 452 846Q424 856 416 826Z', bone.deep),
      },
    ),
    drawLines('M280 900L380 872M290 874L390 904M300 890L360 856', 8, '#3C4464'),
    drawFoliage('M300 858L350 846', 3, 0.42, '#C878B0', '#FFE0F0'),
  ];
}

function drawCamp(): Drawing {
  const litTent = [drawGlow(0, -14, 130, 80, '#FFA848', 0.7), drawTent()];
  const lanternLine = 'M70 820Q400 1010 760 800';
  return [
    drawReflection(150, 1130, 380, 70, '#FFB860'),
    drawReflection(630, 1100, 360, 60, '#FFB860'),
    drawCopies('520 950 0 0.7, 290 970 0 0.9, 650 1090 0 1.8, 170 1120 0 2.1', litTent),
    strokePath(lanternLine, '#141C38', 2),
    sampleCurve(lanternLine, 9).map(({ point: [x, y] }) => [
      drawGlow(x, y + 8, 38, 38, '#FFC060'),
      fillPath(createRectangle(x - 5, y, 10, 15, 4), '#FFF0B8'),
    ]),
  ];
}

export default function drawRibCamp(): Drawing {
  return [
    drawBand(0, 900, [
      [0, '#0C1438'],
      [0.55, '#244870'],
      [1, '#78B0C0'],
    ]),
    drawCloud('M-100 150Q400 20 900 170', 90, '#182850', '#4C74A0', [0, 10]),
    drawGlow(430, 700, 340, 340, '#C0F0F0', 0.6),
    drawBand(880, 1600, [
      [0, '#54889C'],
      [0.2, '#24445C'],
      [1, '#0C142C'],
    ]),
    drawGroundStreaks(882, '#78B4D0', '#080C28'),
    drawSkull(),
    [0.3, 0.39, 0.5, 0.64].map((scale) =>
      drawAt(
        VANISHING_POINT[0] - scale * 30,
        VANISHING_POINT[1],
        0,
        scale,
        drawRibPair(0.95 - scale),
      ),
    ),
    drawCloud('M200 500Q380 450 600 500', 30, '#7898BC', '#E0F0F8', [0, -6]),
    [0.8, 1].map((scale) =>
      drawAt(VANISHING_POINT[0] - scale * 30, VANISHING_POINT[1], 0, scale, drawRibPair(1 - scale)),
    ),
    drawAt(664, 440, -140, 1.1, drawHarpoon()),
    drawRays([400, -100], 1200, [72, 84, 98], '#B0E0FF', 0.4),
    drawFog('M-100 960Q400 880 900 960', 70, '#B8DCE8', 0.4),
    drawCamp(),
    drawRipples(1150),
    drawRain(130),
    drawVignette(),
  ];
}
