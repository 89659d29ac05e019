import {
  applyBlur,
  applyOpacity,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createTones,
  drawGlow,
  drawStrokes,
  fillPath,
  getPolarPoint,
  mixColors,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { drawBand } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud } from '../../../parts/weather';
import { createRandom } from '../../../random';
import { drawPine } from '../parts/landscape';
import { drawHandwriting } from '../parts/props';
import { drawFoliage, drawGrass, drawPeak } from '../parts/terrain';

const SUNLIGHT = '#FFC878';
const BEAM = '#40242C';

function drawSunset(): Drawing {
  return [
    drawBand(0, 960, [
      [0, '#30307C'],
      [0.35, '#B05C94'],
      [0.62, '#FF9C68'],
      [0.85, '#FFE0A0'],
    ]),
    drawCloud('M-160 300Q200 180 560 220', 40, '#8C4C90', '#FFB890', [-4, 8]),
    drawGlow(90, 600, 360, 320, '#FFF0B8', 1),
    fillPath(createEllipse(90, 600, 42), '#FFFCE0'),
    drawPeak([520, 200], 700, ['#FFC0A0', '#68489C', '#E88C88']),
    drawPeak([10, 660], 320, ['#C87888', '#8C588C', '#F0A080']),
    drawBand(930, 1600, [
      [0, '#E09860'],
      [0.35, '#945450'],
      [1, '#2C1C38'],
    ]),
    drawFoliage('30 920 80, 170 920 70, 280 910 60', ['#54385C', '#8C5858']),
  ];
}

function drawThatch(): Drawing {
  const outline = 'M400 430H840V716Q500 730 214 700L208 676Q330 580 400 430Z';
  const random = createRandom(2);
  const listStraws = (): Segment[] =>
    times(170, () => {
      const [x, y] = [random(220, 820), random(420, 700)];
      return [x, y, x - (760 - x) / 14, y + 50, 3];
    });
  return [
    fillPath(
      outline,
      createLinearGradient(
        [
          [0, '#F8BC68'],
          [0.5, '#A86844'],
          [1, '#5C3844'],
        ],
        25,
      ),
    ),
    clipToPath(outline, [
      drawStrokes(listStraws(), BEAM, 0.3),
      drawStrokes(listStraws(), SUNLIGHT, 0.35),
      fillPath('M200 676Q500 704 840 690V740H200Z', BEAM, 0.6),
    ]),
    strokePath(
      `M384 428H820${range(420, 820, 70)
        .map((x) => `M${x} 412l-4 40`)
        .join('')}`,
      BEAM,
      16,
    ),
    applyBlur(9, drawLines('M700 420C640 340 780 280 720 130', 40, '#F0C8D0', 0.55)),
  ];
}

function drawPaperLantern(): Drawing {
  return [
    drawGlow(0, 44, 100, 100, '#FF7038', 0.8),
    fillPath(
      createEllipse(0, 44, 25, 33),
      createRadialGradient([
        [0, '#FFE8A0'],
        [1, '#E83828'],
      ]),
    ),
    strokePath('M-22 30H22M-25 44H25M-22 58H22', '#A02820', 1.2),
    strokePath('M0 0V10M-10 12H10M-10 77H10', BEAM, 5),
  ];
}

function drawInn(): Drawing {
  const lattice = range(300, 800, 18)
    .map((x) => `M${x} 760V880`)
    .join('');
  return [
    fillPath('M280 970H800V1150L520 1090Z', '#40244C', 0.45),
    fillPath(
      'M280 700H800V970H280Z',
      createLinearGradient([
        [0, '#48282C'],
        [0.25, '#F0A050'],
        [0.66, '#FFE4A0'],
        [0.67, '#6C3C34'],
        [1, '#48282C'],
      ]),
    ),
    strokePath(`${lattice}M280 800H800M280 840H800`, BEAM, 2),
    fillPath(
      'M460 750H620V970H460Z',
      createLinearGradient([
        [0, '#C05830'],
        [1, '#FFE090'],
      ]),
    ),
    strokePath('M284 710V970M456 720V970M624 720V970M284 754H800M270 970H800', BEAM, 14),
    fillPath('M464 760h49l3 100h-50ZM516 760h48l5 102h-49ZM567 760h49l4 100h-47Z', '#683070'),
    range(0, 360, 72).map((angle) =>
      fillPath(createEllipse(...getPolarPoint([542, 810], 16, angle - 90), 10), '#FFE8F0'),
    ),
    fillPath(
      'M480 930H560V938H552V970H546V938H494V970H488V938H480ZM504 916H532Q528 930 518 930Q508 930 504 916ZM588 860H591V916Q612 920 608 946H572Q568 920 588 916Z',
      '#904428',
    ),
    drawThatch(),
    outlinePath('M300 716H346V860H300Z', '#E8C088', BEAM, 5),
    drawAt(323, 788, 0, 1.8, drawHandwriting()),
    drawCopies('410 716 0 1, 672 718 0 1', drawPaperLantern()),
    drawGlow(540, 1010, 170, 50, SUNLIGHT, 0.7),
  ];
}

function drawWoodpile(): Drawing {
  const random = createRandom(8);
  return range(5).map((row) =>
    range(610 + row * 19, 830, 39).map((x) =>
      drawAt(x, 1100 - row * 34, random(0, 360), random(0.9, 1.08), [
        outlinePath(
          createEllipse(0, 0, 19),
          mixColors('#F0B470', '#905444', random(0, 1)),
          BEAM,
          5,
        ),
        strokePath(`${createEllipse(1, 0, 9)}M0 0L16 6`, BEAM, 1.4, 0.5),
      ]),
    ),
  );
}

function drawChoppingBlock(): Drawing {
  return drawAt(170, 1130, 0, 1, [
    fillPath('M-50 60L50 40L260 120L120 150Z', '#40244C', 0.4),
    shadePath('M-50 0H50L58 60Q0 80-58 60Z', createTones('#8C5438'), { depth: 30, lineWidth: 1.5 }),
    outlinePath(createEllipse(0, 0, 50, 14) + createEllipse(0, 0, 26, 6), '#F0BC78', '#8C5438', 2),
    strokePath('M0-36L110-110', BEAM, 11),
    strokePath('M0-39L108-112', SUNLIGHT, 3),
    shadePath('M-18-46L8-58L18-26L34-2L-14 2Z', createTones('#B8B8D0'), { lineWidth: 1.5 }),
  ]);
}

function drawWashingLine(): Drawing {
  const sheet = shadePath(
    'M0 0L80 4Q76 70 104 136Q60 150 20 136Q0 70 0 0Z',
    createTones('#FFE4CC'),
    {
      lineWidth: 0,
      detail: drawLines('M24 6Q24 80 46 140M56 8Q54 70 76 140', 8, '#C888A0', 0.5),
    },
  );
  return [
    strokePath('M-10 750Q140 790 284 770', BEAM, 3),
    strokePath('M26 730L18 1020', BEAM, 9),
    drawCopies('50 764 6 1, 160 778 -2 0.86', sheet),
  ];
}

function drawWoodChips(): Drawing {
  const random = createRandom(11);
  return [SUNLIGHT, BEAM].map((color) => {
    const chips = times(80, (): Segment => {
      const [x, y] = [random(0, 800), random(1000, 1520)];
      const length = (y - 900) * random(0.04, 0.14);
      return [x, y, x + length, y + random(-4, 4), length / 7];
    });
    return drawStrokes(chips, color, 0.3);
  });
}

function drawSteppingStones(): Drawing {
  return sampleCurve('M540 1000Q480 1130 360 1540', 7).map(({ point: [x, y], ratio }, index) =>
    drawAt(
      x + (index % 2) * 24,
      y,
      0,
      0.6 + ratio * 1.3,
      shadePath(
        'M-60 0L-36-14L34-15L62-2L44 14L-34 16Z',
        createTones(mixColors('#F0BC90', '#584064', ratio)),
        { depth: 8, lineWidth: 0 },
      ),
    ),
  );
}

export default function drawInnYard(): Drawing {
  return [
    drawSunset(),
    drawAt(290, 700, -14, 1.5, drawPine('#40305C', '#E8946C')),
    drawInn(),
    drawWashingLine(),
    drawWoodChips(),
    drawSteppingStones(),
    drawWoodpile(),
    drawChoppingBlock(),
    drawGrass('M570 1124L820 1130', 30, '#48304C'),
    drawGrass('M-20 1030L150 1010', 32, '#80504C'),
    drawGrass('M-40 1590Q400 1760 840 1580', 230, '#1C142C'),
    drawRays([90, 600], 900, [-30, -8, 20, 42, 62], SUNLIGHT, 0.4),
    applyOpacity(0.7, drawVignette()),
  ];
}
