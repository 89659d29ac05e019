import {
  applyBlur,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createTones,
  drawGlow,
  drawStrokes,
  fillPath,
  shadePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { drawFlare } from '../../../parts/glows';
import { drawBand } from '../../../parts/gradients';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { createRoughShape, drawPeak } from '../parts/terrain';

const SNOW_SHADOW = '#8CA8E8';

function drawRange(): Drawing {
  return [
    drawBand(0, 1000, [
      [0, '#16348C'],
      [0.4, '#4C90E0'],
      [0.75, '#C4E4FA'],
      [1, '#FFEEDC'],
    ]),
    drawGlow(110, 220, 380, 380, '#FFF4D8', 0.9),
    strokePath(createEllipse(110, 220, 170), '#FFFFFF', 5, 0.16),
    applyBlur(6, drawLines('M450 240Q640 170 900 200M470 270Q640 230 860 250', 22, '#FFFFFF', 0.6)),
    drawPeak([150, 470], 440, ['#F4F0FA', '#94B0E8', '#D4E4FA']),
    drawPeak([730, 400], 500, ['#F4F0FA', '#88A4E0', '#D4E4FA']),
    drawPeak([463, 220], 700, ['#FFE4CC', '#4C68BC', '#C4D8F8']),
    drawCloud('M-160 740Q140 700 400 790', 50, '#C8D8F8', '#FFFFFF', [-4, -8]),
    drawCloud('M480 760Q700 660 960 680', 48, '#BCD0F4', '#FFFFFF', [-4, -8]),
    drawPeak([-10, 600], 380, ['#E8E8FA', '#4058A0', '#B4C8F4']),
    drawPeak([830, 620], 360, ['#FFF0E4', '#4058A0', '#B4C8F4']),
  ];
}

function drawGlacier(): Drawing {
  const random = createRandom(3);
  const drifts = times(60, (): Segment => {
    const [x, y] = [random(-100, 800), random(920, 1600)];
    const length = (y - 820) * random(0.2, 0.5);
    return [x, y, x + length, y + length * 0.1, length / 16, -length / 18];
  });
  return [
    fillPath(
      'M0 880Q200 850 400 890Q620 900 800 850V1600H0Z',
      createLinearGradient([
        [0, '#FFFAF2'],
        [0.4, '#DCE6FC'],
        [1, '#7C94DC'],
      ]),
    ),
    drawStrokes(drifts, SNOW_SHADOW, 0.45),
  ];
}

function drawCrevasse(): Drawing {
  const outline = createRoughShape(
    '560 1020, 420 1040, 300 1130, 140 1170, -60 1250, -60 1460, 180 1350, 300 1240, 420 1190, 470 1090, 560 1020',
    0.12,
  );
  const random = createRandom(9);
  const flutes = range(-10, 540, 7).map((x): Segment => {
    const y = 1180 - x * 0.4;
    return [x, y, x, y + random(90, 250), random(3, 12)];
  });
  return [
    clipToPath(outline, [
      fillPath(outline, '#94E8F8'),
      applyBlur(
        10,
        ['#40B0E4', '#2060B8', '#0C1858'].map((color, index) =>
          drawAt(0, 30 + index * 40, 0, 1, fillPath(outline, color)),
        ),
      ),
      drawStrokes(flutes, '#C8FCFF', 0.3),
    ]),
    strokePath(outline, '#F0F4FF', 6),
  ];
}

function drawHut(): Drawing {
  return drawAt(650, 920, 0, 1, [
    fillPath('M-70 0H70L190 36H20Z', SNOW_SHADOW, 0.7),
    fillPath('M-70 0V-50L-30-86L10-50V4Z', '#A87858'),
    fillPath('M10 4V-56H76V-4Z', '#54446C'),
    strokePath('M-70-12L10-9L76-16M-70-26L10-23L76-29M-70-40L10-37', '#40304C', 2),
    fillPath('M-86-44L-32-100L50-98L94-48Q50-36 14-44L-30-82L-74-38Z', '#FFFFFF'),
    fillPath('M-32-100L50-98L94-48Q50-36 14-44Z', '#C4D4F8'),
    fillPath('M-42 2V-40H-18V3Z', '#FFC060'),
    applyBlur(4, drawLines('M30-100C10-150 80-160 70-230', 16, '#FFFFFF', 0.8)),
  ]);
}

function drawCairn(): Drawing {
  const stone = shadePath('M-60 0L-66-26L-36-46L40-44L66-22L56 2Z', createTones('#8480A0'), {
    depth: 22,
    lineWidth: 1,
    detail: fillPath('M-70-24Q-30-20-10-32Q30-26 60-36V-50H-70Z', '#FFFFFF'),
  });
  return [
    fillPath('M50 1116H170L240 1134L150 1146Z', SNOW_SHADOW, 0.6),
    strokePath('M112 1000L102 740', '#583C40', 7),
    fillPath(
      createLimb('104 756 22, 150 748 26, 196 772 14, 260 756 0') +
        createLimb('104 784 12, 150 796 14, 210 800 0'),
      '#F0582C',
    ),
    drawCopies(
      '108 1116 0 1.1, 114 1072 6 0.9, 104 1036 -7 0.72, 112 1006 5 0.52, 108 984 -4 0.34',
      stone,
    ),
  ];
}

function drawFootprints(): Drawing {
  const prints = sampleCurve('M620 936C520 1000 600 1060 740 1480', 26).map(
    ({ point: [x, y], ratio }, index) =>
      createEllipse(
        x + (index % 2 ? 1 : -1) * (4 + ratio * 16),
        y,
        3 + ratio * 11,
        1 + ratio ** 2 * 10,
      ),
  );
  return fillPath(prints.join(''), '#6884D0', 0.7);
}

export default function drawHighSnows(): Drawing {
  return [
    drawRange(),
    drawGlacier(),
    drawCairn(),
    drawCrevasse(),
    drawHut(),
    drawFootprints(),
    drawRays([110, 220], 1000, [22, 40, 58, 78], '#FFF8E0', 0.45),
    drawFlare(110, 220, 110, '#FFFFFF'),
    drawSparks(2, 30, [0, 880, 800, 1400], '#FFFFFF'),
  ];
}
