import { addContour, createStar, drawGlow, fillPath, strokePath, type Drawing } from '@tokkun/art';
import range from 'lodash/range';

import { createMaterial, drawForm, drawLimbs } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createSkin, drawEyePair } from '../parts/face';
import { drawHand, drawSandalledFoot, drawWrappedLimb } from '../parts/limbs';
import { CRIMSON, drawCloudCurl, drawTextile, MOTIFS, PAPER, STRAW, TIMBER } from '../parts/props';

const RIM = '#9CE4FF';
const SUIT = createMaterial('#5468C8', RIM);
const SKIN = createSkin('#FFD2A8');
const LEAF = createMaterial('#74CC58', '#E4FF9C');
const SHEET = createMaterial('#E8DDB4');
const SMOKE = createMaterial('#E6DEF6');

function drawTwig(): Drawing {
  const leaf = drawForm('M0 0Q-22-24 0-54Q22-24 0 0Z', LEAF, 6, { lines: 'M0 0L0-40' });
  return [
    drawForm(createLimb('0 0 8, 4 -36 6, 0 -66 4'), TIMBER, 2),
    drawCopies('2 -26 -62 0.7, 4 -40 56 0.7, 0 -60 -8 0.8', leaf),
  ];
}

function drawHead(): Drawing {
  return [
    drawLimbs(['50 -56 14, 72 -96 24, 104 -122 0', '56 -50 14, 92 -76 22, 130 -90 0'], SUIT),
    drawForm('M-68-30Q-62-86 0-88Q62-86 74-24Q78 30 42 60Q4 82-22 78Q-70 48-68-30Z', SUIT, 15, {
      lines: 'M-14 26Q-22 44-20 68M-8 34Q24 46 56 32M0 54Q20 58 40 50',
      glints: 'M-50-62Q-34-80-8-80',
    }),
    drawForm('M-62-34Q0-48 58-34Q68 0 54 28Q10 30-14 18Q-34 30-57 28Q-68 0-62-34Z', SKIN, 5, {
      pattern: [drawGlow(38, 22, 22, 10, '#FF5A6A'), drawGlow(-46, 23, 15, 9, '#FF5A6A')],
    }),
    drawAt(0, -3, 0, 1, drawEyePair({ iris: '#FFB020', openness: 1.15 })),
    fillPath(createStar(22, -3, 9, 2.6) + createStar(-37, -2, 7, 2), '#FFFFFF'),
    drawLimbs(
      [
        '-4 -46 20, -12 -30 14, -10 -12 0',
        '52 -44 16, 58 -24 13, 54 0 0',
        '-54 -42 14, -64 -28 12, -76 -18 0',
      ],
      TIMBER,
      4,
    ),
    drawCopies('-52 -50 -34 0.74, 44 -54 6 0.76', drawTwig()),
    drawWrappedLimb('-66 -42 12, -4 -56 14, 68 -44 12', PAPER),
  ];
}

function drawLegs(): Drawing {
  return [
    drawAt(268, 150, -96, 1.05, drawSandalledFoot(SUIT)),
    drawWrappedLimb('176 206 54, 222 180 46, 266 150 30', PAPER),
    drawForm(
      'M10 100L84 96Q150 116 196 174Q212 214 184 238Q130 246 80 214Q30 196 0 160Z',
      SUIT,
      24,
      {
        lines: 'M70 140Q120 150 160 190M70 180Q110 214 156 220',
        pattern: drawAt(
          160,
          196,
          20,
          1,
          drawForm('M-18-16H18V16H-18Z', STRAW, 3, {
            lines: 'M-22-6L-10-6M-22 6L-10 6M10-6L22-6M10 6L22 6',
          }),
        ),
      },
    ),
    drawAt(-8, 306, -34, 1.05, drawSandalledFoot(SUIT)),
    drawWrappedLimb('-52 230 54, -28 268 46, -8 304 30', PAPER),
    drawForm('M-40 90L64 116Q66 170 20 206Q0 244-44 258Q-90 250-94 210Q-84 140-40 90Z', SUIT, 26, {
      lines: 'M20 140Q0 190-46 214M20 204Q-4 214-20 212',
    }),
  ];
}

function drawTorso(): Drawing {
  return [
    drawAt(262, -98, 22, 1, drawHand('open', SKIN)),
    drawWrappedLimb('226 4 48, 246 -44 44, 262 -94 34', PAPER),
    drawForm('M100-40Q160-30 204-26L256-8Q256 36 222 46Q160 50 104 34Z', SUIT, 18, {
      lines: 'M204-24Q200 4 214 24M150 0Q172 20 196 22',
    }),
    drawForm('M-20-64L130-36Q140 30 84 108L104 150L30 142L-50 120Q-50 20-20-64Z', SUIT, 28, {
      pattern: [
        drawTextile(MOTIFS.crosses, RIM, 0.25),
        strokePath('M110-20L10 90M10-40L46 48', SUIT.deep, 16),
      ],
    }),
    drawForm('M-46 74Q20 100 94 88L84 118Q10 128-50 102Z', CRIMSON, 8),
    drawLimbs(['36 112 18, 54 146 26, 46 190 0', '32 112 18, 16 144 22, -8 166 0'], CRIMSON),
    drawForm('M-16-76Q50-40 140-60Q156-30 126-8Q50 20-18-36Z', CRIMSON, 14, {
      lines: 'M0-44Q60-6 130-34',
    }),
  ];
}

function drawPaintedFence(): Drawing {
  const internode = drawForm('M-22-52Q-14 0-22 52Q0 58 22 52Q14 0 22-52Q0-46-22-52Z', LEAF, 12);
  const cane = range(-260, 300, 108).map((y) => drawAt(0, y, 0, 1, internode));
  return [
    drawCopies('-316 0 5 1, -262 44 4 1, -208 -10 4 1, -154 36 4 1, -100 0 5 1, -46 40 5 1', cane),
    drawWrappedLimb('-380 96 16, -200 126 16, -20 90 16', STRAW),
  ];
}

function drawDisguise(): Drawing {
  const outline =
    'M-318-214Q-200-168-92-196Q-76-110-30-40Q-50 80-96 196Q-150 176-196 222Q-270 190-364 232Q-296 30-318-214Z';
  return [
    drawForm(outline, SHEET, 18, {
      pattern: [drawPaintedFence(), strokePath(outline, SHEET.base, 30)],
      shadows:
        'M-34-40Q-150 60-196 222L-160 196Q-130 70-34-40ZM-34-44Q-190-10-300-170Q-190-40-34-44ZM-290-60Q-270 100-310 214L-280 208Q-260 80-290-60Z',
    }),
    drawForm(createLimb('-350 -226 13, -200 -204 13, -70 -200 13'), TIMBER, 4),
    drawForm('M-92-196Q-76-110-30-40Q-100-50-156-88Q-104-120-92-196Z', SHEET, 16, {
      lines: 'M-124-90Q-80-80-44-48',
    }),
    drawAt(8, -8, -72, 1, drawHand('grip', SKIN)),
  ];
}

export default function drawApprenticeNobody(): Drawing {
  return [
    addContour([
      drawCopies(
        '200 296 -14 0.9, 110 322 -4 1.15, -260 256 4 1.15, -160 316 0 1.3',
        drawCloudCurl(SMOKE),
      ),
      drawLimbs(['110 -30 36, 180 64 44, 270 74 20, 330 36 46, 384 60 0'], CRIMSON, 12),
      drawLegs(),
      drawTorso(),
      drawAt(62, -160, 15, 1.55, drawHead()),
      drawDisguise(),
    ]),
    drawLines('M336-226Q370-196 368-150M354-246Q386-220 388-186', 6, '#FFF0C8'),
    drawFlare(-110, -276, 34, '#FFD060'),
    drawSparks(4, 6, [-220, -350, -40, -240], '#FFE9A0'),
  ];
}
