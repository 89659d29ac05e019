import {
  addContour,
  applyTransform,
  createEllipse,
  createRectangle,
  createStar,
  createTube,
  drawGlow,
  fillPath,
  getPolarPoint,
  outlinePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawWavyFlames } from '../../../parts/flames';
import { createEvenGradient, createFade } from '../../../parts/gradients';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawBurst } from '../../../parts/sparks';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawEye, drawMouth } from '../parts/face';
import { drawFist } from '../parts/hands';
import { createPainter } from '../parts/painter';
import { drawMiniatureRing } from '../parts/props';

const RIM = '#FFF6C8';
const FRINGE =
  'M-70-56Q-78-30-70-4Q-62-34-48-50L-42-30L-28-54Q-28-30-14-14Q-10-40 4-56L14-38L28-60L42-44L50-56Q62-40 64-14Q74-36 68-60';
const paintPlasma = createPainter('#FFB03A', RIM, '#E8541E');
const paintSunspot = createPainter('#4A2448', '#FF8A1E');
const paintBronze = createPainter('#B0601E', RIM, '#7A2C18');

function drawCorona(): Drawing {
  const tongues = times(15, (index): Segment => {
    const angle = 130 + index * 21;
    return [
      ...getPolarPoint([10, -40], 150, angle),
      ...getPolarPoint([10, -40], index % 2 ? 300 : 350, angle + 12),
      120,
      20,
    ];
  });
  return drawWavyFlames(tongues, ['#8C1438', '#C8222C', '#F0501E']);
}

function drawTail(): Drawing {
  return [
    applyTransform('translate(130 346) scale(.9)', drawMiniatureRing()),
    drawWavyFlames([
      [90, 120, 350, 150, 90, -26],
      [110, 160, 310, 270, 80, -20],
      [60, 150, 10, 310, 70, 14],
      [70, 80, 130, 352, 190, -50],
      [130, 90, 366, 40, 70, -18],
    ]),
  ];
}

function drawBindle(): Drawing {
  const paintCloth = createPainter('#3C7CF0', RIM);
  const spots = times(16, (index) =>
    createEllipse(
      252 + (index % 4) * 32 + (Math.floor(index / 4) % 2) * 14,
      -216 + Math.floor(index / 4) * 28,
      7,
    ),
  );
  return [
    paintSunspot(
      createTube([
        [170, 70, 16],
        [240, -110, 15],
        [312, -290, 13],
      ]),
      { depth: 5 },
    ),
    paintCloth(
      'M296-244L256-282L290-276L302-256L330-290L340-262L310-240C370-220 384-150 340-124C290-104 244-130 254-180Q264-220 296-244Z',
      {
        depth: 18,
        lines: 'M302-238Q290-200 292-176M308-238Q330-210 336-186',
        detail: fillPath(spots.join(''), '#FFFFFF'),
      },
    ),
  ];
}

function drawTorso(): Drawing {
  return [
    paintPlasma('M110-70C170-76 220-20 262 40Q262 80 222 76C180 50 140 20 110 0Z', {
      depth: 20,
      lines: 'M160-40Q176-14 166 12',
    }),
    createPainter('#3C7CF0', RIM)(
      'M-80-50L110-76C140-10 130 60 136 130L106 110L90 160L60 120L20 150C0 90-60 40-80-50Z',
      {
        depth: 24,
        shadow: 'M-80-70H110V-30Q20 20-80-10Z',
        detail: [
          fillPath('M-20 60H150V164H-20Z', createFade('#FFD447', 270)),
          drawGlow(40, 34, 66, 66, '#FFFFFF', 1),
          paintPlasma(createStar(40, 34, 38, 22, 10), { depth: 6 }),
        ],
      },
    ),
    paintSunspot(
      'M56-90L120-130L124-86L150-70C130-20 160 30 196 96L160 84L156 120L120 86C90 30 80-30 56-90Z',
      { depth: 12, detail: strokePath('M104-60L116-20L106 4L136 60', '#FF8A1E', 4) },
    ),
    paintSunspot('M-50-70L-116-96L-100-50C-90 20-60 80-50 140L-24 116L4 130C-10 60-30 0-50-70Z', {
      depth: 12,
    }),
    drawBindle(),
    paintPlasma('M264 46Q256 84 220 74L184-4L232-24Z', {
      detail: strokePath('M186 20L250-6', '#4A2448', 20),
    }),
    applyTransform('translate(206 -34) rotate(110) scale(-.48 .48)', drawFist(paintPlasma)),
  ];
}

function drawMeltingGong(): Drawing {
  return paintBronze(
    'M-366 170C-376 70-300 10-220 14C-120 18-66 100-76 190C-80 230-96 250-98 290C-100 316-122 314-122 290C-124 270-146 270-148 300L-150 352C-152 380-180 378-178 350C-176 300-206 290-212 316C-216 340-240 336-240 314C-242 290-268 290-270 320C-270 366-300 366-298 326C-296 270-360 250-366 170Z',
    {
      depth: 20,
      gloss: 4,
      detail: [
        strokePath(createEllipse(-220, 156, 120) + createEllipse(-220, 156, 100), '#6A3418', 5),
        fillPath('M-380 190H-60V384H-380Z', createFade('#FFB81E', 270)),
        drawGlow(-200, 120, 150, 150, '#FFE23C', 1),
      ],
    },
  );
}

function drawPunch(): Drawing {
  return [
    paintPlasma('M-90-62C-150-70-200-20-240 40L-130 110C-100 60-70 30-66-14Q-66-50-90-62Z', {
      depth: 22,
      lines: 'M-140-36Q-106-24-92 10',
    }),
    drawWavyFlames([
      [-240, 60, -330, -90, 80, 16],
      [-200, 40, -220, -110, 80, -14],
      [-140, 120, -30, 190, 70, 12],
    ]),
    addContour(
      applyTransform(
        'translate(-180 76) rotate(-16) scale(1.02)',
        drawFist(createPainter('#FFF0A0', '#FFFFFF', '#FF8A1E')),
      ),
      3,
      '#7A1420',
    ),
  ];
}

function drawHead(): Drawing {
  return [
    addContour(
      drawWavyFlames(
        [
          [-50, -20, -140, -110, 60, 12],
          [50, -10, 160, -70, 64, -12],
          [-36, -56, -76, -196, 80, 16],
          [44, -46, 150, -170, 84, -16],
          [4, -60, 50, -214, 96, 20],
        ],
        ['#FF8A1E', '#FFD447', '#FFFBE0', '#BFF0FF'],
      ),
      2.5,
      '#7A1420',
    ),
    paintPlasma(
      'M-62-50L-66 6C-60 40-38 66-14 78C20 70 50 48 60 18L86-14L64-10L62-50Q0-90-62-50Z',
      { depth: 11, shadow: 'M-66-30L-14-2L64-40V-4L-14 12L-66 0Z', lines: 'M-16 10Q-24 20-14 23' },
    ),
    fillPath(`${FRINGE}Q0-130-70-56Z`, createEvenGradient(['#FFFBE0', '#FFFBE0', '#FFD447'])),
    strokePath(FRINGE, '#7A1420', 2.6),
    applyTransforms(
      ['translate(22 -4) scale(.92 1)', 'translate(-42 -2) scale(-.66 .94)'],
      drawEye('#1E9CFF'),
    ),
    drawTaperedArcs('M-10-6Q20-32 58-38M-22-4Q-40-26-66-30', '#7A1420', 9),
    drawMouth(
      'M-44 28Q-6 38 42 18Q26 64-12 66Q-34 56-44 28Z',
      'M-46 20H46L34 30L26 44L20 35Q-6 44-26 39L-32 47L-38 34Z',
      createEllipse(-4, 66, 22, 13),
    ),
    applyTransform(
      'translate(48 16) rotate(-24)',
      outlinePath(createRectangle(-9, -8, 22, 9, 3), '#FFFFFF', '#7A1420', 1.4),
    ),
  ];
}

function drawBurningContract(): Drawing {
  return [
    drawWavyFlames([[6, -20, 22, -84, 44, 8]]),
    createPainter('#FBF4E4', RIM)('M-28-30L-10-22L0-34L12-20L28-26L30 40H-26Z', {
      depth: 6,
      lines: 'M-18-8Q0-10 20-8M-18 4Q0 2 20 4M-18 26Q-8 12 2 26',
      detail: fillPath(createEllipse(16, 26, 7), '#D8283C'),
    }),
  ];
}

export default function drawKidKelvin(): Drawing {
  return [
    drawCorona(),
    drawSpecks(7, 50, [-370, -370, 370, 300], '#FFD447', 4),
    drawTail(),
    addContour([drawMeltingGong(), drawTorso()], 3),
    drawBurst([-196, 100], 100, 190, 22, '#FFFFFF'),
    drawPunch(),
    applyTransform('translate(0 -124) rotate(-6) scale(1.2)', drawHead()),
    applyTransforms(
      ['translate(-300 -250) rotate(-24)', 'translate(330 320) rotate(20) scale(.85)'],
      drawBurningContract(),
    ),
  ];
}
