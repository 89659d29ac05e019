import {
  addMirror,
  applyBlur,
  applyTransform,
  clipToPath,
  createEllipse,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawSpotlight } from '../../../parts/beams';
import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawSpecks } from '../../../parts/particles';
import { createPainter } from '../parts/painter';
import { getSunColor } from '../parts/props';
import {
  CANVAS,
  drawBucket,
  drawFloorSeams,
  drawPipe,
  drawStarField,
  VIGNETTE,
} from '../parts/scenery';

const LIGHT = '#FFE9B0';
const paintBronze = createPainter('#E09A38', LIGHT, '#8C4424');

function drawTier(index: number): Drawing {
  const top = 400 + index * 62 + index ** 2 * 3;
  const sag = 300 - index * 34;
  const edge = `M-20 ${top}Q400 ${top + sag} 820 ${top}`;
  const outline = `${edge}V1200H-20Z`;
  return [
    fillPath(outline, mixColors('#7A4490', '#1C1440', index / 7)),
    clipToPath(
      outline,
      applyBlur(
        1.3,
        ['#F0A080', '#7C8CE8', '#FFE0A0'].map((color, colorIndex) =>
          drawSpecks(
            index * 3 + colorIndex,
            210 - index * 22,
            [0, top, 800, top + 200],
            color,
            2 + index * 0.55,
          ),
        ),
      ),
    ),
    strokePath(edge, '#1C1238', 14 + index),
    strokePath(edge, index % 2 ? '#5AD8FF' : '#FFB84D', 3, Math.max(0, 1 - index / 6)),
  ];
}

function drawPennants(): Drawing {
  return times(15, (index) => {
    const x = index * 56 + 8;
    const y = 548 - ((x - 400) / 420) ** 2 * 150;
    return applyTransform(`translate(${x} ${y})`, [
      strokePath('M0 0V-54', '#1C1238', 3),
      fillPath('M0-54Q16-56 32-44Q14-38 0-34Z', getSunColor(index)),
    ]);
  });
}

function drawGong(): Drawing {
  return applyTransform('translate(400 320)', [
    drawGlow(0, 0, 330, 330, '#FF9A3C', 0.8),
    addMirror(drawPipe('M80-110L250-340', 12, '#8C6A5A')),
    paintBronze(createStar(0, 0, 166, 140, 24), { depth: 8 }),
    paintBronze(createEllipse(0, 0, 138), { gloss: 4 }),
    paintBronze(createEllipse(0, 0, 108), {
      depth: -12,
      detail: drawGlow(-30, -34, 110, 110, '#FFF6D0'),
    }),
    paintBronze('M-76 0H62V18L38 24Q22 40 48 58H-38Q-12 40-28 26Q-60 22-76 0Z', { depth: 7 }),
    drawGlint(4, -40, 44),
  ]);
}

function drawFloodlight(): Drawing {
  return applyTransform('translate(310 250) rotate(-16)', [
    strokePath('M-14 30L-50 200M14 30L-14 200M-14 50L4 90L-34 130L-8 170', '#1C1238', 6),
    fillPath(createRectangle(-58, -40, 116, 80, 8), '#1C1238'),
    drawGlow(0, 0, 170, 150, LIGHT),
    times(6, (index) =>
      fillPath(
        createEllipse((index % 3) * 36 - 36, Math.floor(index / 3) * 36 - 18, 14),
        '#FFFFFF',
      ),
    ),
    drawGlow(0, 0, 280, 9, '#FFFFFF', 1),
  ]);
}

function drawRing(): Drawing {
  const floor = 'M130 1080H670L800 1150V1600H0V1150Z';
  return [
    fillPath(floor, createEvenGradient(['#6A5C8C', '#2A2448', '#100C20'])),
    clipToPath(floor, [
      drawFloorSeams([400, 860], 1080, INK),
      drawGlow(400, 1210, 380, 140, LIGHT, 0.7),
      applyTransform(
        'translate(400 1260) scale(1 .32)',
        strokePath(createEllipse(0, 0, 290) + createStar(0, 0, 270, 100, 8), '#FFC23D', 8, 0.7),
      ),
      drawGlow(130, 1140, 30, 170, '#3C8CFF'),
      drawGlow(670, 1140, 30, 170, '#FFC23D'),
    ]),
    [870, 935, 1000].map((y, index) =>
      drawPipe(
        `M-20 ${y + index * 30}L130 ${y}Q400 ${y + 18} 670 ${y}L820 ${y + index * 30}`,
        12,
        index === 1 ? '#E8E4F4' : '#E8404C',
      ),
    ),
    createPainter('#3C7CF0', LIGHT)(createRectangle(108, 830, 44, 258, 14), { gloss: 3 }),
    createPainter('#FFC23D', LIGHT)(createRectangle(648, 830, 44, 258, 14), { gloss: 3 }),
    drawPipe('M84 1090L70 1176M136 1090L150 1176M78 1140H142', 10, '#A8683C'),
    paintBronze(createEllipse(110, 1086, 46, 13), { depth: 6 }),
    applyTransform('translate(200 1180) scale(.66)', drawBucket()),
  ];
}

export default function drawArenaRing(): Drawing {
  return [
    fillPath(
      CANVAS,
      createEvenGradient(['#080824', '#30206C', '#E0688C', '#30206C', '#080824', '#080824']),
    ),
    drawStarField(1, [0, 0, 800, 540]),
    drawPennants(),
    times(8, drawTier),
    drawGlow(400, 700, 520, 300, '#FF9A6A', 0.5),
    drawGong(),
    applyBlur(
      6,
      applyTransform(
        'translate(400 0)',
        addMirror([
          drawSpotlight([310, 250], 17, 1150, 380, '#FFF8E8', 0.75),
          drawSpotlight([310, 250], 36, 900, 120, '#8FD8FF'),
        ]),
      ),
    ),
    drawRing(),
    drawVignette('#08061C', VIGNETTE),
    applyTransform('translate(400 0)', addMirror(drawFloodlight())),
  ];
}
