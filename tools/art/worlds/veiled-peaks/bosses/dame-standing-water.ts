import {
  addContour,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  formatPoint,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { sampleCurve } from '../../../parts/curves';
import { BRASS, createMaterial, drawForm, drawForms, drawLimbs } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { listSpikes } from '../../../parts/outlines';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawSharpEye } from '../parts/face';
import { drawWrappedLimb } from '../parts/limbs';
import { CRIMSON, drawFeathers, drawTextile, MOTIFS, TIMBER } from '../parts/props';

const RIM = '#D8FFFF';
const DOWN = createMaterial('#F4F8FF', '#9CE8FF');
const QUILL = createMaterial('#6484C0', RIM);
const KIMONO = createMaterial('#3CA8C0', RIM);
const SHANK = createMaterial('#F0A850', '#FFF0B0');
const REED = createMaterial('#5CB87C', '#DCFFB0');

function drawPond(): Drawing {
  const reeds = [
    drawForms(listSpikes('M-24 0L24 0', 4, 110, 9, -86, 12), REED, 3),
    strokePath('M0 0L-12-150', REED.base, 4),
    drawForm(createLimb('-9 -112 12, -12 -146 12'), TIMBER, 4),
  ];
  return [
    fillPath(
      createEllipse(10, 334, 330, 50),
      createRadialGradient([
        [0, '#D8FFFF'],
        [0.5, '#50B8D8'],
        [1, '#28549C'],
      ]),
    ),
    strokePath(
      [50, 130, 230].map((radius) => createEllipse(30, 332, radius, radius / 7)).join(''),
      '#FFFFFF',
      2.4,
      0.8,
    ),
    drawLines('M30 330L34 384', 10, '#2C6494'),
    drawCopies('-270 340 -8 1, 286 340 10 0.86', reeds),
    drawAt(-140, 346, 0, 1, [
      drawForm(createEllipse(0, 4, 46, 10), REED, 3),
      drawFeathers('M-6 0L6 0', 5, [-160, -20], [38, 38], createMaterial('#FFB0D0')),
    ]),
  ];
}

/** The shoulder is at the origin. The sleeve opens to the right and becomes a wing. */
function drawWingedSleeve(): Drawing {
  return [
    drawFeathers('M70 70Q150 20 150-130', 11, [56, -64], [110, 190], QUILL),
    drawFeathers('M60 60Q136 10 140-126', 10, [56, -58], [80, 116], DOWN),
    drawForm('M-14-20Q60-40 122-140L152-128Q160 20 76 88Q30 80-10 56Z', KIMONO, 24, {
      pattern: [
        drawTextile(MOTIFS.waves, RIM, 0.4),
        strokePath('M152-134Q160 20 72 90', BRASS.base, 14),
      ],
      lines: 'M20 10Q80-10 124-96M30 50Q80 40 110-4',
    }),
  ];
}

function drawLegs(): Drawing {
  return [
    drawWrappedLimb('40 130 26, 44 216 14, 44 232 24, 40 250 13, 30 328 13', SHANK),

    drawLimbs(
      [
        '-76 226 14, -104 256 11, -104 296 0',
        '-76 226 14, -72 266 11, -54 300 0',
        '-76 226 14, -44 246 10, -24 274 0',
      ],
      SHANK,
      3,
    ),
    drawWrappedLimb('-150 130 24, -116 176 14, -76 226 15', SHANK),
    drawWrappedLimb('-60 110 32, -120 122 17, -150 130 26', SHANK),
  ];
}

function drawKimono(): Drawing {
  return [
    drawFeathers('M90 110L50 150', 5, [20, 62], [150, 120], DOWN),
    drawForm(
      'M-4-88L50-90Q88-70 92-40L80 50Q116 110 176 150Q130 166 100 150Q104 186 120 214Q60 200 26 160Q0 186-44 196Q-30 166-40 144Q-80 150-108 130Q-96 84-16 48Q-52-20-40-56Z',
      KIMONO,
      28,
      {
        pattern: [
          drawTextile(MOTIFS.waves, RIM, 0.4),
          strokePath('M-12-80L20-14M66-84L-6 24M30 60Q20 130-20 170', DOWN.base, 14),
        ],
        shadows:
          'M6 70Q-30 100-40 144L-66 140Q-40 96 6 70ZM56 66Q96 110 100 150L80 180Q80 120 56 66Z',
      },
    ),
    drawLimbs(['84 34 18, 140 70 30, 200 66 12, 260 110 26, 320 104 0'], CRIMSON),
    drawForm('M-28 12Q30 22 92 8L92 54Q30 70-22 56Z', CRIMSON, 10, {
      pattern: strokePath('M-26 34Q30 46 92 30', BRASS.base, 6),
    }),
  ];
}

function drawHead(): Drawing {
  return [
    drawLimbs(
      ['30 -20 14, 110 -10 14, 170 -34 9, 220 -20 0', '30 -10 12, 100 16 12, 160 10 7, 196 34 0'],
      QUILL,
      4,
    ),
    drawForms([createLimb('-10 -104 4, 100 -40 7'), createLimb('6 -36 4, 92 -116 7')], BRASS, 2),
    drawForm(createEllipse(44, -68, 34, 30), DOWN, 10, {
      lines: 'M20-80Q50-96 68-60M22-64Q44-78 56-48',
    }),
    drawForm(createEllipse(92, -116, 10), CRIMSON, 4),
    drawForm('M-50 10L-20 34Q-100 50-206 84Z', SHANK, 6),
    drawForm(
      'M-62-10Q-34-58 20-52Q66-42 64 4Q62 40 30 52L32 38L8 54L6 42Q-30 42-56 26Z',
      DOWN,
      12,
      {
        pattern: fillPath('M-60-4Q-10-10 66-40V-8Q10 24-50 22Z', '#34407C'),
        lines: 'M-6 28Q14 30 30 18',
      },
    ),
    drawForm('M-62-12Q-52 10-24 22Q-120 44-214 86Q-140 26-62-12Z', SHANK, 8, {
      lines: 'M-96 22L-68 10',
      glints: 'M-74 0L-170 56',
    }),
    drawAt(-12, -4, -12, 1.1, drawSharpEye({ iris: '#FFC820', sclera: '#FFF8C0', openness: 0.8 })),
    drawLimbs(['-44 -8 4, -10 -28 11, 30 -38 9, 56 -30 0'], DOWN, 3),
  ];
}

export default function drawDameStandingWater(): Drawing {
  return [
    fillPath(
      'M0 330L-350-170Q0-470 350-170Z',
      createLinearGradient([
        [0, '#FFF4C8'],
        [0.5, '#78C8D8'],
        [1, '#28549C'],
      ]),
    ),
    strokePath(
      sampleCurve('M-350-170Q0-470 350-170', 13)
        .map(({ point }) => `M0 330L${formatPoint(point)}`)
        .join(''),
      '#28549C',
      2,
      0.35,
    ),
    strokePath('M-350-170Q0-470 350-170', BRASS.base, 7),
    drawPond(),
    addContour([
      drawAt(66, -50, 0, 0.98, drawWingedSleeve()),
      drawAt(-16, -40, -38, 0.94, flipHorizontally(drawWingedSleeve())),
      drawLegs(),
      drawKimono(),
      drawForm(createLimb('24 -56 46, 20 -104 48, 66 -166 44, 56 -226 46, -4 -244 56'), DOWN, 16, {
        pattern: drawLines('M10-90L14-116M26-128L42-148M52-166L54-194', 6, QUILL.shadow),
      }),
      drawFeathers('M6-84L36-76', 4, [120, 80], [60, 56], DOWN),
      drawAt(-26, -236, -2, 1.12, drawHead()),
    ]),
    drawFlare(-262, -134, 44, '#A0F0FF'),
  ];
}
