import {
  addContour,
  clipToPath,
  createEllipse,
  createRectangle,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawEye, drawFist, drawOpenHand } from '../../../parts/anatomy';
import {
  BONE,
  BRASS,
  createMaterial,
  drawForm,
  drawForms,
  type Material,
} from '../../../parts/form';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';

const CYAN = '#5CE8FF';
const PINK = '#FF6AD0';
const COAT = createMaterial('#D8A868', PINK);
const SUIT = createMaterial('#443C78', CYAN);
const SCARF = createMaterial('#E23A4E');

function drawHead(coat: Material, hat: Material, eyeColor: string): Drawing {
  const grin = 'M-36 30Q4 46 46 18Q30 62-4 62Q-26 54-36 30Z';
  return [
    drawForm('M-84 10L-40 30H50L96-4L76 90H-60Z', createMaterial(coat.shadow), 8),
    drawForm('M-56-40H60Q68 40 30 70L-6 88Q-56 56-56-40Z', createMaterial('#201838'), 8),
    outlinePath(grin, '#FFFFFF', INK, 2),
    clipToPath(grin, strokePath('M-24 30V60M-11 30V66M3 30V66M17 30V60M31 20V56', INK, 2.4)),
    drawForm('M-92 22L-42 46L-8 104L-62 92Z', coat, 8),
    drawForm('M104 8L72 88L-4 106L46 50Z', coat, 10),
    drawForm('M-62-40L-52-106Q-30-126-4-108Q26-130 52-110L70-44Z', hat, 16, {
      pattern: fillPath('M-70-66Q0-52 74-74V-30H-70Z', eyeColor),
      lines: 'M-4-108Q-12-92-6-76',
    }),
    drawForm('M-126-10Q-90-48-56-46Q10-36 68-54Q104-62 128-50Q90-14 10-14Q-60-4-126-10Z', hat, 9, {
      glints: 'M-104-18Q-70-40-40-36',
    }),
    drawAt(28, 4, 0, 0.52, drawEye(eyeColor, false)),
    drawAt(-28, 8, 0, 0.44, flipHorizontally(drawEye(eyeColor, false))),
  ];
}

function drawPlacard(digit: string): Drawing {
  return drawForm(createRectangle(-32, -30, 64, 60, 4), BONE, 6, {
    pattern: strokePath(digit, INK, 7),
  });
}

/** A shadow that peels off to the left of the solid figure. */
function drawDouble(color: string, eyeColor: string): Drawing {
  const smoke = createMaterial(color, eyeColor);
  const scanLines = range(-260, 330, 14)
    .map((y) => `M-380 ${y}H0`)
    .join('');
  return addContour(
    [
      drawForm(
        'M-316-70Q-270-110-200-110L-130-100Q-110 0-130 90Q-110 220 10 330Q-110 310-170 240Q-160 290-130 322Q-230 270-250 170Q-266 200-258 244Q-310 160-280 70Q-330 20-316-70Z',
        smoke,
        28,
        {
          pattern: strokePath(scanLines, eyeColor, 2, 0.2),
          shadows: 'M-250-90L-190-100L-196 30ZM-284 64L-126 50V78L-286 92Z',
          lines:
            'M-280-70L-200 36M-150-90L-192 36M-230 100Q-226 180-172 240M-180 96Q-170 190-100 270',
        },
      ),
      drawForm(
        'M-316-76Q-356-30-366 36Q-350 66-316 62L-262 40L-274 4L-316 14L-284-44Z',
        smoke,
        14,
        { lines: 'M-316 14Q-332 20-340 36' },
      ),
      drawAt(-232, -166, -17, 0.84, drawHead(smoke, smoke, eyeColor)),
    ],
    2,
    eyeColor,
  );
}

function drawLegs(): Drawing {
  return [
    drawForm('M20 120L86 110Q100 170 110 200L176 250L154 280Q90 250 62 222Z', SUIT, 14),
    drawForm('M150 262L178 236Q206 250 204 280L186 330Q164 326 166 296Z', SUIT, 8, {
      glints: 'M186 256Q196 276 186 300',
    }),
    drawForm(
      'M-60 100L24 120Q-10 170-46 204Q-36 260-40 314L-84 316Q-116 240-116 190Q-100 140-60 100Z',
      SUIT,
      20,
      { lines: 'M-92 190Q-76 250-62 310M-46 204Q-62 196-72 180' },
    ),
    drawForm('M-88 306H-38Q-26 340-36 356L-130 372Q-156 362-138 344Z', SUIT, 9, {
      pattern: fillPath('M-100 300H-30V334Q-70 346-108 326Z', BONE.base),
      glints: 'M-136 354Q-120 340-102 340',
    }),
  ];
}

function drawCoat(): Drawing {
  return [
    drawForm('M-54 40L0 50Q-40 130-110 160L-176 150Q-90 110-54 40Z', COAT, 14),
    drawForm(
      'M-10 46L66 30Q130 90 236 96Q216 128 180 140L206 166Q130 206 50 196Q0 130-10 46Z',
      COAT,
      28,
      {
        shadows: 'M40 60Q90 130 180 140Q100 150 40 60ZM16 70Q40 150 90 198L60 198Z',
        lines: 'M60 56Q110 110 190 114',
      },
    ),
    drawForm('M-112-100Q-20-140 96-116Q102-40 66 44L-54 56Q-70-10-112-100Z', COAT, 26, {
      pattern: fillPath('M-46-120H40L-4-10Z', SUIT.deep),
      shadows: 'M-112-100L-60-60L-30 56H-70ZM96-116L50-50L40 44H100Z',
      lines: 'M-4-10L0 50M40-10Q44 14 36 36M-40 0Q-30 20-30 42',
    }),
    drawForms(
      ['M-52-116L-2-8L-66-60L-56-74L-82-84Z', 'M40-124L78-98L52-82L64-66L-4-6Z'],
      createMaterial(COAT.light),
      7,
    ),
    drawForm('M-16-100L8-102L8-84Q50-60 110-70L134-48L100-34Q30-36-10-82Z', SCARF, 8),
    drawForm('M-58 36L70 22L72 48L-56 62Z', createMaterial(COAT.shadow), 5, {
      pattern: strokePath('M-14 34L16 31L18 52L-12 55Z', BRASS.base, 5),
    }),
  ];
}

function drawArms(): Drawing {
  return [
    drawForm('M70-120L136-134L112-196L146-216Q190-160 196-116Q190-92 160-84L90-62Z', COAT, 16, {
      lines: 'M136-134Q154-130 166-116M122-176L158-194',
    }),
    drawAt(150, -270, 20, 1, drawPlacard('M-11-10C-6-26 22-16 8 0L-11 17H13')),
    drawAt(122, -226, -120, 0.62, drawFist(BONE)),
    drawForm('M-108-104Q-66-92-66-46L-84 50L-170 40Q-160-50-108-104Z', COAT, 20, {
      lines: 'M-140-36Q-110-46-82-24M-150-10Q-120-20-92-2',
    }),
    drawForm(createEllipse(-128, 44, 50, 34), createMaterial(COAT.shadow), 8),
    drawAt(-128, 44, -138, 0.86, flipHorizontally(drawOpenHand(BONE, SUIT))),
  ];
}

export default function drawPersonsUnknown(): Drawing {
  const heightLines = range(-330, 200, 66)
    .map((y) => `M-376 ${y}L376 ${y}`)
    .join('');
  return [
    drawLines(heightLines, 4, '#DCE4FF', 0.45),
    drawDouble('#2A76B8', CYAN),
    drawAt(12, 30, 0, 1, flipHorizontally(drawDouble('#9034A8', PINK))),
    drawAt(-262, 8, -14, 1, drawPlacard('M-8-10L3-18V18')),
    drawAt(268, 34, 12, 1, drawPlacard('M-11-15C16-26 16 0-2-1C20 0 14 28-12 15')),
    addContour([
      drawLegs(),
      drawCoat(),
      drawAt(-10, -216, -7, 1.12, drawHead(COAT, SUIT, '#FFC93A')),
      drawArms(),
    ]),
  ];
}
