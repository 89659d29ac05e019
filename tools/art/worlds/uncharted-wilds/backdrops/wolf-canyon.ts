import {
  applyTransform,
  createEllipse,
  createLinearGradient,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawRays } from '../../../parts/beams';
import { BRASS, createMaterial, drawForm } from '../../../parts/form';
import { drawBand, fillGradient } from '../../../parts/gradients';
import { drawFog, drawHaze } from '../../../parts/haze';
import { createTufts } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { scatterInEllipse } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { drawLocks } from '../parts/creatures';
import { drawCliff, drawFoliage, drawGroundStreaks, PAW_PRINT } from '../parts/landscape';
import { drawBirds, TIMBER } from '../parts/miniatures';
import { drawGrass } from '../parts/terrain';
import { addFarSide, createTurnedPath } from '../parts/turnedHeads';

const FUR = { ...createMaterial('#A4ACC8', '#FFF0D0'), shadow: '#7478A8', line: '#545484' };
const PALE_FUR = { ...createMaterial('#E8E8F4', '#FFF8E0'), shadow: '#ACACD0', line: '#7474A0' };

function drawWolfHead(): Drawing {
  const eye = 'M34 -14Q52 -44 92 -36Q84 -6 34 -14Z';
  return [
    addFarSide([
      drawForm('M40 -116Q70 -210 124 -244Q156 -160 126 -66Z', FUR, 14, {
        shadows: 'M70 -112Q88 -180 118 -206Q134 -150 114 -92Z',
      }),
      drawLocks('M60 110Q150 60 110 -80', 10, 104, [66, -8], FUR),
    ]),
    drawForm(
      createTurnedPath('M0 -134Q70 -134 116 -84Q140 -40 150 20L128 16L136 58L110 50Q90 110 0 130'),
      FUR,
      20,
      {
        pattern: addFarSide([
          fillPath('M24 20Q80 6 140 -24L160 130H0Z', PALE_FUR.base),
          drawLines('M28 -62Q50 -78 78 -62', 14, PALE_FUR.base),
          drawLines('M4 -50L10 -116M30 -88L48 -120', 7, FUR.shadow),
        ]),
      },
    ),
    addFarSide([
      drawGlow(62, -26, 56, 40, '#FFC860', 0.6),
      outlinePath(
        eye,
        createLinearGradient([
          [0, '#A86828'],
          [1, '#FFDC88'],
        ]),
        '#2C2444',
        5,
      ),
      fillPath(createEllipse(62, -26, 8, 10), '#2C2444'),
      fillPath(createEllipse(69, -31, 3.5), '#FFFFFF'),
      drawLines('M22 0Q44 -56 112 -34', 7, '#2C2444'),
    ]),
    drawForm('M-62 130Q-20 150 46 112Q34 168 -22 172Q-56 166 -62 130Z', PALE_FUR, 10),
    drawForm(
      'M-18 -10Q2 -22 24 -8Q34 40 62 76Q70 128 20 146Q-10 154 -30 140Q-70 154 -80 112Q-76 70 -40 40Z',
      PALE_FUR,
      14,
      {
        pattern: fillPath('M-22 -24H28Q20 40 6 84H-60Q-26 30 -22 -24Z', FUR.base),
        lines: 'M-30 116L-30 144',
      },
    ),
    drawGlow(2, -12, 40, 34, FUR.base, 1),
    drawLocks('M-24 -112L34 -112', 4, 52, [-110, -70], FUR),
    drawForm('M-66 84Q-30 66 10 84Q10 112 -30 124Q-64 112 -66 84Z', createMaterial('#44405C'), 8, {
      glints: 'M-52 86Q-32 78 -10 84',
    }),
  ];
}

function drawWolf(): Drawing {
  const paw = drawForm(
    'M-60 -70Q0 -100 56 -64Q92 -20 84 20Q60 36 40 24Q14 42 -10 26Q-40 40 -56 22Q-90 24 -88 -6Z',
    PALE_FUR,
    16,
    { lines: 'M-46 -20Q-60 0 -56 22M-4 -20L-10 26M38 -20Q46 0 40 24' },
  );
  return [
    drawForm(createTufts('M180 860Q170 520 400 470Q600 340 800 440L800 860Z', 44, 20), FUR, 40),
    drawLocks('M250 680Q430 800 640 600', 10, 130, [110, 50], PALE_FUR),
    drawCopies('240 850 8 1, 560 860 -6 1.15', paw),
    drawAt(400, 500, -6, 1.22, drawWolfHead()),
  ];
}

function drawOak(): Drawing {
  return [
    fillPath(createEllipse(150, 1130, 150, 22), '#38204C', 0.4),
    drawForm(
      'M70 1134Q110 1060 90 980L40 910L60 900L112 956L130 880L152 886L140 970L204 920L214 936L144 1010Q140 1080 176 1134Z',
      createMaterial('#6C4848', '#FFD098'),
      14,
    ),
    drawFoliage('M30 860Q110 790 190 860', 5, 0.9, '#2C5C4C', '#C0D868'),
    drawFoliage('M0 920Q110 890 226 922', 7, 0.8, '#244C48', '#A0C860'),
    drawGrass('M60 1140L190 1140', 8, 44, '#6C7844'),
  ];
}

function drawBoulder(): Drawing {
  return [
    fillPath(createEllipse(10, 4, 40, 7), '#38204C', 0.3),
    fillPath('M-30 4L-22 -20L6 -30L28 -14L32 4Z', '#8C5058'),
    fillPath('M-30 4L-22 -20L6 -30L12 -16L-10 -8Z', '#E8A078'),
  ];
}

function drawMedicineChest(): Drawing {
  return [
    fillPath(createEllipse(10, 4, 84, 12), '#38204C', 0.4),
    drawForm('M-56 0V-50Q-54 -76 -30 -76H36Q58 -74 58 -50V0Z', TIMBER, 14, {
      pattern: [
        strokePath('M-36 -78V0M38 -78V0M-58 -48H60', BRASS.base, 6),
        strokePath('M0 -36V-12M-12 -24H12', '#D8FFD8', 8),
      ],
    }),
  ];
}

export default function drawWolfCanyon(): Drawing {
  return [
    drawBand(0, 900, [
      [0, '#4C94DC'],
      [0.35, '#C4E0F0'],
      [0.7, '#FFF0D0'],
    ]),
    drawGlow(300, 150, 300, 300, '#FFFBE0', 1),
    drawCliff(
      'M0 250L190 280L220 420L300 470L520 450L580 260L800 220V900H0Z',
      '#ECC0AC',
      '#F4DCD0',
      '#FFF4E0',
    ),
    drawBand(850, 1600, [
      [0, '#F4D4B8'],
      [0.3, '#CC8864'],
      [1, '#48283C'],
    ]),
    drawGroundStreaks(860, '#FFE0B0', '#5C2C48'),
    drawWolf(),
    drawHaze(560, 980, '#FFF0E4', 0.62),
    drawCliff(
      'M-20 60L110 100L130 260L104 330L160 420L146 620L186 720L170 850L220 950L-20 1000Z',
      '#E08860',
      '#B86C6C',
      '#FFE0A8',
    ),
    drawCliff(
      'M820 40L700 90L670 250L700 340L660 470L690 640L644 780L660 870L610 960L820 1010Z',
      '#F4A468',
      '#C06C60',
      '#FFF0B8',
    ),
    drawFog('M-60 960Q300 880 620 950M260 930Q600 900 900 990', 70, '#FFFFFF', 0.75),
    drawCliff(
      'M-20 -20H60L76 180L40 300L70 520L36 760L70 1100L-20 1200Z',
      '#8C4450',
      '#542C4C',
      '#F0A070',
    ),
    drawCliff(
      'M820 -20H770L744 200L776 420L740 660L764 860L716 1180L820 1260Z',
      '#A04C4C',
      '#542C4C',
      '#FFB878',
    ),
    applyTransform('translate(410 1290) scale(1.5 0.62)', [
      drawAt(0, 9, 0, 1, fillPath(PAW_PRINT, '#F0B488', 0.7)),
      fillGradient(PAW_PRINT, '#8C5454', '#5C3448'),
    ]),
    scatterInEllipse([160, 980, 760, 1180], 14, 0.6, drawBoulder()),
    drawCopies('60 1420 0 3, 760 1480 0 3.8, 660 1520 0 1.6', drawBoulder()),
    drawOak(),
    drawAt(640, 1120, 0, 0.9, drawMedicineChest()),
    drawRays([300, 150], 1200, [40, 58, 78, 100], '#FFF4D0', 0.4),
    drawBirds('M190 300L300 220', 5, 0.6, '#7C6C94'),
  ];
}
