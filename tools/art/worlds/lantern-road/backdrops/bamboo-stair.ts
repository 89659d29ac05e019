import {
  addMirror,
  applyBlur,
  createLinearGradient,
  createPolygon,
  createRectangle,
  createSymmetricPath,
  drawGlow,
  drawStrokes,
  fillPath,
  mixColors,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { createEvenGradient } from '../../../parts/gradients';
import { drawGlowingHaze, drawVignette } from '../../../parts/haze';
import { createLobes } from '../../../parts/outlines';
import { drawCopies } from '../../../parts/placement';
import { scatterCopies } from '../../../parts/scattering';
import { drawInk } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawStars } from '../parts/props';
import { createRidge, drawGrassTuft, drawLitLantern, drawSky, VIGNETTE } from '../parts/scenery';

const STEP_COUNT = 28;

function drawBambooStalk(color: string, litColor: string): Drawing {
  const joints = range(-1500, 0, 130)
    .map((y) => `M-13 ${y}Q0 ${y + 6} 13 ${y}`)
    .join('');
  return [
    fillPath('M-12 0V-1600H12V0Z', createEvenGradient([color, color, litColor], 0)),
    strokePath(joints, litColor, 3),
  ];
}

function drawLeafSpray(color: string): Drawing {
  const leaves: Segment[] = [
    [0, 0, 96, 10, 15, -6],
    [0, 0, 76, 56, 15, -6],
    [0, 0, 24, 84, 14, -4],
    [-40, -20, -50, 60, 13, 4],
    [-40, -20, 44, -36, 13, -5],
  ];
  return drawStrokes(leaves, color);
}

function drawFarGrove(): Drawing {
  return [
    applyBlur(
      3,
      drawCopies(
        '400 0',
        addMirror(
          scatterCopies(15, [130, 700, 420, 900], drawBambooStalk('#2A6474', '#3E8088'), 4),
        ),
      ),
    ),
    applyBlur(2, [
      scatterCopies(34, [0, 0, 240, 420], drawLeafSpray('#1C4C5C')),
      scatterCopies(35, [560, 0, 800, 420], drawLeafSpray('#1C4C5C')),
    ]),
    drawGlowingHaze(520, '#8AD8D0', 0.6),
  ];
}

function drawBellGate(): Drawing {
  const bell = [
    strokePath('M0-30V0', '#1A1C30', 2.4),
    fillPath(
      'M-5 0Q-15 2-15 18L-19 40Q0 46 19 40L15 18Q15 2 5 0Z',
      createEvenGradient(['#FFD890', '#B8803C', '#4A3A34'], 0),
    ),
    strokePath('M-16 30H16M0 44V56', '#3A2C2C', 2),
    fillPath('M-4 56H5L8 84H-1Z', '#E8F0E0'),
  ];
  const tiles = range(-8, 9)
    .map((index) => `M${index * 12} 246Q${index * 15} 290 ${index * 21} 316`)
    .join('');
  return drawCopies('400 0', [
    addMirror([
      fillPath('M104 450H420V560H104Z', createEvenGradient(['#3A5A6C', '#7AA4A4'])),
      fillPath('M100 432H420V458H94Z', '#182A40'),
      fillPath('M86 320H108V550H86Z', createEvenGradient(['#A85A50', '#48243A'], 0)),
    ]),
    fillPath('M-136 318H136V338H-136ZM-124 352H124V364H-124Z', '#5A2C3C'),
    drawCopies('0 384 0 1.35, -56 380 0 0.8, 56 380 0 0.8, -160 340 4 0.75, 160 340 4 0.75', bell),
    fillPath(
      createSymmetricPath('M0 238L104 236L114 222L116 246Q140 292 206 292L186 318Q90 326 0 324'),
      createEvenGradient(['#3A5878', '#142038']),
    ),
    strokePath(tiles, '#0E182C', 2.4, 0.7),
    drawInk('M-116 238L116 238M116 246Q140 292 206 292M-116 246Q-140 292-206 292', '#B8F0E8', 4),
  ]);
}

function drawStairs(): Drawing {
  const random = createRandom(5);
  const getStepY = (index: number): number =>
    545 + 300 * (index / STEP_COUNT) + 780 * (index / STEP_COUNT) ** 2.4;
  const getHalfWidth = (y: number): number => 92 + (y - 545) * 0.33;
  return times(STEP_COUNT, (index) => {
    const top = getStepY(index);
    const height = getStepY(index + 1) - top;
    const edgeY = top + height * 0.42;
    const halfWidth = getHalfWidth(top + height) + random(-6, 6);
    const [left, right] = [400 - halfWidth, 400 + halfWidth];
    const color = mixColors('#8AB4B4', '#48546C', Math.min(1, index / 18));
    return [
      fillPath(
        createPolygon([
          [400 - getHalfWidth(top), top],
          [400 + getHalfWidth(top), top],
          [right, edgeY + 1],
          [left, edgeY + 1],
        ]),
        color,
      ),
      fillPath(
        createRectangle(left, edgeY, halfWidth * 2, height * 0.6, 3),
        createEvenGradient([mixColors(color, '#101830', 0.45), mixColors(color, '#101830', 0.7)]),
      ),
      strokePath(
        `M${random(left, 400)} ${edgeY}l3 ${height * 0.55}M${random(400, right)} ${edgeY}l-2 ${height * 0.55}`,
        '#101830',
        2,
        0.6,
      ),
      drawCopies(
        `${left + random(0, 30)} ${edgeY} 0 ${height / 44}, ${right - random(0, 40)} ${edgeY} 0 ${-height / 50}`,
        fillPath(createLobes('M-50 0Q0-22 54-2Q0 20-50 0Z', 14), '#2A5E50'),
      ),
    ];
  });
}

function drawNearGrove(): Drawing {
  return [
    drawCopies(
      '170 800 -2 0.7, 110 900 -1 0.9, 640 790 2 -0.7, 690 930 1 -1',
      drawBambooStalk('#16404C', '#4A9488'),
    ),
    drawCopies(
      '160 806, 104 910 0 1.2, 640 800, 690 940 0 1.3, 240 660 0 0.7, 566 670 0 0.7, 130 1090 0 1.6, 690 1120 0 1.7',
      drawGrassTuft('#1A4C48'),
    ),
    drawCopies('66 1300 -1 1.7, 4 1600 1 2.6', drawBambooStalk('#0E2830', '#A8884C')),
    drawCopies('738 1340 1 -1.6, 800 1640 -1 -2.6', drawBambooStalk('#0A202C', '#2E6C68')),
    drawCopies(
      '66 1320 0 2, 738 1360 0 -2, 30 1620 0 3.4, 780 1630 0 -3.4',
      drawGrassTuft('#0A2428'),
    ),
    drawCopies(
      '40 130 -10 1.7, 130 40 10 1.5, 30 380 0 1.3, 770 160 10 -1.8, 670 60 -10 -1.4, 780 520 0 -1.4, 790 900 0 -1.5',
      drawLeafSpray('#0A242C'),
    ),
  ];
}

export default function drawBambooStair(): Drawing {
  return [
    drawSky(['#0A1434', '#1A4464', '#5AA4A8'], 560),
    drawStars(70, [200, 0, 600, 300]),
    drawGlow(400, 440, 300, 300, '#B8FFF0', 0.6),
    drawFarGrove(),
    drawBellGate(),
    fillPath(
      createRidge('M-20 540Q400 556 830 540', 1600),
      createEvenGradient(['#2E6468', '#10303C', '#060E1C']),
    ),
    scatterCopies(
      90,
      [0, 550, 800, 1150],
      drawCopies('0 0 -130 0.8', drawLeafSpray('#22585A')),
      40,
    ),
    drawStairs(),
    drawGlowingHaze(580, '#A8E8E0', 0.5),
    applyBlur(
      12,
      fillPath(
        'M330 380L360 380L240 1000L130 1000ZM430 380L470 380L680 1000L540 1000Z',
        createLinearGradient([
          [0, '#C8FFF4', 0.24],
          [1, '#C8FFF4', 0],
        ]),
      ),
    ),
    drawNearGrove(),
    drawGlow(290, 900, 320, 240, '#FF8A5A', 0.4),
    strokePath('M150 1030C130 760 150 590 226 606', '#B8884C', 8),
    drawCopies('226 620 0 1.15', drawLitLantern()),
    scatterCopies(16, [180, 200, 700, 1200], drawInk('M-18 0Q0-8 18 0', '#9AD8A0', 8, 0.8)),
    drawVignette('#040A18', VIGNETTE),
  ];
}
