import {
  addMirror,
  applyBlur,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  createSymmetricPath,
  createTones,
  drawGlow,
  fillPath,
  mixColors,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { sampleCurve } from '../../../parts/curves';
import { drawBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, drawCopies } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawRain, drawReflection } from '../../../parts/weather';
import { drawFoliage, drawPeak } from '../parts/terrain';

const MIST = '#78C4C4';
const FLAME = '#FFB050';

/** `canes` lists "x lean width". */
function drawBamboo(canes: string, bottom: number, color: string): Drawing {
  const highlight = mixColors(color, '#B8FFE0', 0.3);
  return parseSpine(canes).map(([x, lean, width]) => {
    const nodes = range(60 + (x % 50), 1700, 70 + width * 3).map(
      (y) => `M${-width * 0.56} ${-y}q${width * 0.56} 5 ${width * 1.12} 0`,
    );
    return drawAt(x, bottom, lean, 1, [
      fillPath(
        createRectangle(-width / 2, -1700, width, 1700),
        createLinearGradient(
          [
            [0, color],
            [0.3, highlight],
            [0.7, color],
          ],
          0,
        ),
      ),
      strokePath(nodes.join(''), highlight, 1 + width / 10),
    ]);
  });
}

function drawGrove(): Drawing {
  return [
    drawBand(0, 1600, [
      [0, '#0C1C40'],
      [0.25, '#2C6C88'],
      [0.5, '#58A4A8'],
      [0.62, '#143844'],
      [1, '#08141F'],
    ]),
    drawGlow(410, 260, 320, 300, '#D0FFF4', 0.75),
    drawPeak([250, 250], 560, ['#285878', '#183858', '#408898']),
    drawPeak([580, 210], 600, ['#386C88', '#143050', '#408898']),
    applyBlur(12, drawLines('M40 480Q300 400 620 440M300 520Q560 470 800 520', 36, '#B0E8E0', 0.5)),
    applyBlur(
      2,
      drawBamboo(
        '20 2 12, 70 -2 10, 130 1 13, 190 -3 9, 620 3 10, 670 -1 13, 730 2 10, 780 -2 12',
        1000,
        '#286470',
      ),
    ),
    applyBlur(2, drawFoliage('90 380 130, 720 400 130, 60 860 150, 740 860 150', ['#20586A'], 50)),
    drawHaze(640, 1080, MIST, 0.5),
  ];
}

function drawShrine(): Drawing {
  const lattice =
    range(-84, 85, 14)
      .map((x) => `M${x} 30V190`)
      .join('') +
    range(44, 190, 22)
      .map((y) => `M-90 ${y}H90`)
      .join('');
  const streamer = fillPath('M-4 0H10L2 20H16L6 40H18L4 66L2 48H-8L-2 28H-12Z', '#FFF4DC');
  return drawAt(400, 720, 0, 1, [
    fillPath(
      'M-150-10L0-150L150-10V220H-150Z',
      createLinearGradient([
        [0.2, '#1C1428'],
        [1, '#5C3430'],
      ]),
    ),
    fillPath(
      'M-90 30H90V190H-90Z',
      createRadialGradient([
        [0, '#FFE8A0'],
        [1, '#B8582C'],
      ]),
    ),
    strokePath(lattice, '#381C24', 4),
    addMirror([
      fillPath(
        'M128-30H154V220H128ZM0-18H176V2H0ZM0-100H8V-18H0ZM0-64H80V-52H0Z',
        createLinearGradient([
          [0, '#6C2430'],
          [1, '#D0503C'],
        ]),
      ),
      strokePath('M110 170H200M110 194H200M194 160V220', '#A03C34', 8),
      fillPath(
        'M0-204Q90-80 256-50L236-6Q90-30 0-136Z',
        createLinearGradient([
          [0, '#58A0A0'],
          [1, '#143844'],
        ]),
      ),
      strokePath('M0-184Q90-66 250-38M0-164Q90-52 244-24', '#102C3C', 2.5),
      strokePath('M0-136Q90-30 236-6', '#C89858', 7),
      strokePath('M0-204Q90-80 256-50', '#C8FFF4', 3),
      strokePath('M-10-190L40-254', '#183040', 11),
    ]),
    fillPath(createLimb('-140 6 10, 0 40 30, 140 6 10'), '#D0A458'),
    drawLines(
      sampleCurve('M-120 12Q0 66 120 12', 12)
        .map(({ point: [x, y] }) => `M${x - 7} ${y + 13}L${x + 7} ${y - 13}`)
        .join(''),
      4,
      '#6C4428',
    ),
    drawCopies('-84 32 0 0.8, -2 52 0 0.8, 80 32 0 0.8', streamer),
  ]);
}

function drawSteps(): Drawing {
  return range(10).map((index) => {
    const [top, height, halfWidth] = [
      938 + index * 26 + index ** 2 * 4.2,
      31 + index * 8.4,
      216 + index * 30,
    ];
    const stone = createLinearGradient([
      [0, '#2C5460'],
      [0.42, '#78A8A8'],
      [0.47, '#1C3848'],
      [1, '#102430'],
    ]);
    const joints = range(
      400 - halfWidth + 50 + (index % 2) * 60,
      400 + halfWidth,
      120 + index * 16,
    ).map((x) => `M${x} ${top}v${height}`);
    return [
      fillPath(createRectangle(400 - halfWidth, top, halfWidth * 2, height), stone),
      strokePath(joints.join(''), '#0C1C2C', 2, 0.6),
    ];
  });
}

function drawStoneLantern(): Drawing {
  const outline = createSymmetricPath(
    'M0-290Q22-270 10-252Q30-222 74-220L60-200L36-198L36-140L54-134L40-112L20-108L24-26L54-16L56 0L0 0',
  );
  return drawAt(140, 1110, 0, 1.05, [
    shadePath(outline, createTones('#54787C'), { depth: 18, rim: FLAME, lineWidth: 1.5 }),
    drawGlow(0, -168, 190, 190, FLAME, 0.8),
    fillPath('M-22-190H-2V-148H-22ZM2-190H22V-148H2Z', '#FFF4C0'),
  ]);
}

export default function drawPassShrine(): Drawing {
  return [
    drawGrove(),
    drawSteps(),
    drawBand(940, 1600, [
      [0, '#08141F', 0],
      [1, '#08141F', 0.7],
    ]),
    drawShrine(),
    drawGlow(400, 850, 260, 220, FLAME, 0.4),
    drawReflection(400, 950, 520, 90, FLAME),
    drawFoliage(
      '60 1100 130, 150 1130 70, 60 980 110, 690 980 110, 740 1060 150, 790 1260 110, 0 1300 100',
      ['#0A2430', '#185048'],
      54,
    ),
    drawStoneLantern(),
    drawBamboo('10 2 40, 730 2 30, 796 -3 46', 1620, '#0C3034'),
    drawFoliage('60 130 170, 720 110 180, 790 480 90, 0 520 90', ['#08202C', '#1C5850'], 74),
    drawRain(150),
    drawVignette(),
  ];
}
