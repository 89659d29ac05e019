import {
  addContour,
  applyBlur,
  createEllipse,
  createRadialGradient,
  createStar,
  createTube,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
  type Segment,
  type SpinePoint,
} from '@tokkun/art';

import { drawSparkle } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { createTufts } from '../../../parts/outlines';
import { parseSpine } from '../../../parts/parsing';
import { drawCopies, repeatAroundOrigin, tileCopies } from '../../../parts/placement';
import { createLimbs, createStripe, repeatAtMidpoints } from '../../../parts/spines';
import { drawInk } from '../../../parts/taperedLines';
import { drawEye, drawFangs, drawTeeth } from '../parts/anatomy';
import { drawGorge } from '../parts/miniatureLandscapes';
import { createShader } from '../parts/painting';
import { drawWaveCrest } from '../parts/props';

const STRIPE_SAMPLE_COUNT = 25;
const shadeForm = createShader('#FFF0B0');
const ROSE = '#F0648A';
const GOLD = '#FFC850';
const FOAM = '#C8F4FF';
const WATER = '#48A8E8';
const TAIL = parseSpine(
  '-20 330 30, -150 290 60, -280 200 74, -300 60 76, -270 -70 66, -296 -190 50, -250 -290 30, -170 -320 6',
);
const COIL = parseSpine(
  '40 340 50, 190 290 84, 286 180 100, 220 84 108, 70 140 114, -80 170 118, -166 70 116, -140 -60 108, -40 -140 100',
);
/** Each band of the dawn sky, from the back to the belly: its color, offset and share of the width. */
const SKY_BANDS = [
  ['#8A4AB8', -0.2, 0.3],
  [ROSE, 0, 0.3],
  ['#FF9A5A', 0.18, 0.24],
] as const;

function drawSerpentBody(spine: SpinePoint[]): Drawing {
  const scales = strokePath(
    'M0-50q-14 8 0 16q-14 8 0 16q-14 8 0 16q-14 8 0 16',
    '#4A1C68',
    1.6,
    0.5,
  );
  const sunrise = [
    drawGlow(0, 24, 56, 50, '#FFF0A0', 1),
    fillPath(createStar(0, 26, 44, 20, 12), '#FFE890'),
    fillPath(createEllipse(0, 26, 21), '#FFFFF4'),
  ];
  return [
    repeatAtMidpoints(spine, 15, drawCopies('0 -44 0 1.1 0.85', drawWaveCrest())),
    shadeForm(createTube(spine), '#4A3AA0', {
      depth: 20,
      pattern: [
        applyBlur(
          6,
          SKY_BANDS.map(([color, offset, width]) =>
            fillPath(createStripe(spine, offset, width, STRIPE_SAMPLE_COUNT), color),
          ),
        ),
        repeatAtMidpoints(spine, 40, scales),
        repeatAtMidpoints(spine, 9, sunrise),
        outlinePath(createStripe(spine, 0.4, 0.28, STRIPE_SAMPLE_COUNT), '#FFE2A8', '#7A2E48', 2.6),
        repeatAtMidpoints(spine, 50, strokePath('M0 27Q-5 38 0 52', '#B8624A', 2.2)),
        fillPath(createStripe(spine, 0.5, 0.16, STRIPE_SAMPLE_COUNT), '#8A3A58', 0.4),
      ],
    }),
  ];
}

function drawSundialHalo(): Drawing {
  return drawCopies('70 -130', [
    fillPath(createStar(0, 0, 256, 196, 24), '#FF9A4A'),
    outlinePath(
      createEllipse(0, 0, 208),
      createRadialGradient([
        [0.2, '#FFF6D0'],
        [0.62, '#FFC060'],
        [1, '#F0645A'],
      ]),
      GOLD,
      5,
    ),
    strokePath(createEllipse(0, 0, 184), '#5A2468', 38),
    repeatAroundOrigin(12, [
      fillPath('M-15-176A15 15 0 0 1 15-176Z', '#FFF0B0'),
      drawCopies('0 0 15', strokePath('M0-194V-174', GOLD, 3)),
    ]),
  ]);
}

function drawForeleg(): Drawing {
  const claws: Segment[] = [
    [-330, 150, -352, 204, 20, 14],
    [-284, 200, -276, 256, 21, 14],
    [-224, 196, -196, 240, 19, 12],
    [-312, 84, -364, 92, 18, 13],
  ];
  const limb = createLimbs(
    '-140 -6 8, -160 36 62, -184 86 44, -214 96 40, -250 122 46',
    '-250 122 34, -298 120 27, -330 150 22',
    '-250 122 34, -282 160 28, -284 200 23',
    '-250 122 32, -236 164 26, -224 196 21',
    '-246 116 28, -278 88 23, -312 84 19',
  );
  return [
    drawFangs(claws),
    shadeForm(limb, ROSE, {
      depth: 13,
      pattern: [
        drawGlow(-160, 30, 110, 120, '#5A34B0', 1),
        drawGlow(-290, 170, 110, 110, GOLD, 1),
        tileCopies(18, [-270, 0, -120, 150], strokePath('M-9 0Q0 12 9 0', '#4A1C68', 1.6, 0.5)),
      ],
      lines:
        'M-296 106L-302 134M-296 154L-268 164M-250 168L-222 160M-200 72L-196 112M-222 80L-218 120',
    }),
  ];
}

function drawMane(): Drawing {
  const locks = [
    '-40 -50 60, -110 -96 50, -170 -90 28, -214 -126 0',
    '-50 -20 60, -130 -40 52, -186 -20 28, -236 -44 0',
    '-50 10 60, -116 22 50, -160 56 26, -210 52 0',
    '-30 40 56, -80 80 44, -96 124 24, -140 144 0',
    '10 70 44, -10 120 32, 0 156 18, -26 190 0',
  ];
  return locks.map((lock) =>
    shadeForm(createLimbs(lock), WATER, {
      pattern: fillPath(createStripe(parseSpine(lock), 0.2, 0.3, STRIPE_SAMPLE_COUNT), FOAM),
    }),
  );
}

function drawHead(): Drawing {
  const horn = shadeForm(
    createLimbs(
      '0 0 28, -40 -56 21, -100 -90 15, -150 -146 0',
      '-36 -52 16, -30 -96 11, -44 -134 0',
      '-90 -84 12, -130 -84 8, -164 -98 0',
    ),
    '#FFF0C8',
    { depth: 8 },
  );
  return [
    drawCopies('30 -66 26 0.8', horn),
    drawMane(),
    outlinePath(
      'M-10 10L170 10C110 50 104 90 134 128L-20 70Z',
      createEvenGradient(['#2A0730', '#8A1848']),
      INK,
    ),
    drawGlow(76, 62, 70, 56, GOLD, 1),
    fillPath(createStar(80, 62, 34, 19, 12), '#FFFBE0'),
    drawTeeth('M124 122Q60 100 10 60', 14, 19),
    drawFangs([[126, 128, 146, 82, 18, 6]]),
    shadeForm(createTufts('M30 110L120 140L70 170Z', 24, 130), FOAM, { depth: 8 }),
    shadeForm(
      'M-50 20L-4 30C20 84 80 112 140 122Q150 144 124 152C60 150-10 120-50 80Z',
      '#FFD8A0',
      {
        depth: 14,
        lines: 'M10 84L-4 106M44 108L34 130M82 122L76 144',
      },
    ),
    drawTeeth('M10 26Q60 14 100 24Q140 30 176 14', 14, 20),
    drawFangs([[150, 18, 142, 82, 21, -8]]),
    shadeForm(
      'M-70-50C-40-90 20-92 56-66Q80-40 116-42L128-66L146-52Q176-56 200-26Q196 0 178 18C150 34 120 24 96 22C60 12 20 20-4 44L-30 84L-42 56L-78 66L-68 34L-104 24L-76 2L-106-26Z',
      ROSE,
      {
        depth: 18,
        pattern: [
          drawGlow(-50, -50, 120, 90, '#5A34B0', 1),
          drawInk('M-14 50C20 4 70 8 100 16Q150 28 192 2', '#FFD8A0', 22),
          fillPath('M70-24L40-62L-40-66L-16-14L30-6Z', '#34145A'),
        ],
        lines: 'M84-44Q74-28 84-12M102-42Q92-26 102-10M120-40Q110-26 118-10M-50 0Q-30 10-34 34',
        highlights: 'M146-46Q172-48 192-26',
      },
    ),
    fillPath('M148-36Q168-36 182-20Q162-20 148-36Z', INK),
    drawCopies('-26 -62 -4 0.95', horn),
    drawCopies('22 -32 10 -1.16', drawEye('#7FF4FF')),
    shadeForm(createTufts('M-34-74L20-70L70-36L16-54Z', 20, -150), GOLD, { depth: 6 }),
    shadeForm(
      createLimbs(
        '150 -6 9, 210 20 8, 236 84 7, 204 140 5, 226 190 0',
        '176 -48 8, 214 -90 7, 196 -150 5, 220 -196 0',
      ),
      '#FFFBE8',
      { depth: 3, lineWidth: 1.6 },
    ),
  ];
}

export default function drawRiverOfHours(): Drawing {
  return [
    drawSundialHalo(),
    addContour([
      drawSerpentBody(TAIL),
      fillPath(createTube(TAIL), '#2A2090', 0.42),
      drawSerpentBody(COIL),
      drawGorge(),
      addContour(drawForeleg(), 1.5),
      drawCopies('50 -142 8 1.08', drawHead()),
    ]),
    drawCopies('340 -300, -350 -290 0 0.7, 356 30 0 0.7', drawSparkle(20, '#FFF0B0')),
  ];
}
