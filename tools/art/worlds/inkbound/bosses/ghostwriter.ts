import {
  addContour,
  addMirror,
  applyTransform,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createStar,
  createSymmetricPath,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawFist } from '../../../parts/anatomy';
import { drawFlames } from '../../../parts/flames';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare, drawNeon } from '../../../parts/glows';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawFace, drawLashedEye } from '../parts/faces';
import { BECKONING_HAND, drawCurseHand } from '../parts/hands';
import { CRIMSON, drawEnvelope, drawPaperTrail, drawQuill } from '../parts/stationery';
import { drawScript, drawSigil } from '../parts/writing';

const RIM = '#A8FFEE';
const COAT = createMaterial('#2E8C9E', RIM);
const ECTOPLASM = createMaterial('#7CE4D4', '#FFFFFF');
const HAIR = createMaterial('#DCE8FF', RIM);
const SKIN = createMaterial('#C4F0EC', '#FFFFFF');
const WAISTCOAT = createMaterial('#50389A', RIM);

function drawTail(): Drawing {
  return [
    drawForm(
      'M40 10Q140 60 150 150Q160 220 210 250Q160 254 136 220Q136 270 160 304Q80 270 60 150Z',
      COAT,
      20,
      { lines: 'M96 80Q120 150 136 220' },
    ),
    drawForm('M-40 10Q-110 80-200 76Q-170 110-120 110Q-150 140-196 146Q-70 180 0 90Z', COAT, 16),
    drawForm(
      'M-40 30H66C110 90 110 160 76 204L100 200Q60 250 0 256L20 272Q-50 284-110 258C-170 236-210 240-232 272L-252 264C-226 196-150 214-100 206L-140 180Q-80 190-50 166L-84 156C-20 140-10 90-40 30Z',
      ECTOPLASM,
      26,
      {
        pattern: [
          fillPath(
            'M-60 20H120V190H-60Z',
            createLinearGradient([
              [0.15, WAISTCOAT.shadow],
              [1, COAT.base, 0],
            ]),
          ),
          drawScript('M30 100C60 200-40 236-170 222', 14, 1.3, COAT.shadow),
        ],
        lines: 'M70 130Q60 220 0 256M10 110Q0 150-50 166',
        glints: 'M-6 80Q16 150-10 190',
      },
    ),
    drawAt(
      -244,
      268,
      26,
      0.9,
      drawForm('M-26 0H26V18Q58 24 54 72H-54Q-58 24-26 18Z', WAISTCOAT, 12, {
        glints: 'M-30 30Q-44 40-42 62',
        pattern: strokePath('M-28 7H28', BRASS.base, 14),
      }),
    ),
  ];
}

function drawTorso(): Drawing {
  return [
    drawForm('M-30-120L-46-190L20-150L96-200L84-110Z', WAISTCOAT, 10),
    drawForm('M-2-170H44L48-100H-4Z', SKIN, 16),
    drawForm(
      'M-60-104L20-124L110-104Q90-20 64 30L70 60L26 50L4 74L-14 48L-44 54Q-30-10-60-104Z',
      WAISTCOAT,
      20,
      {
        pattern: fillPath(
          [-14, 8, 30].map((y) => createEllipse(-6, y, 4.5) + createEllipse(20, y, 4.5)).join(''),
          BRASS.base,
        ),
      },
    ),
    drawForm('M-16-128L-86-106Q-60-30-54 50Q-20 0-16-128Z', COAT, 10, {
      pattern: strokePath('M-22-126L-56-88L-40-80L-50-66L-30-20', BRASS.base, 4),
    }),
    drawForm('M60-132L136-108Q110-30 84 20L104 84Q30 30 44-40Z', COAT, 18, {
      pattern: strokePath('M66-130L102-92L80-82L90-64L46-14', BRASS.base, 4),
    }),
    drawForms(
      ['M-6-80H36L32-46L20-50L10-28L0-48L-12-44Z', 'M-2-120H42L52-74L32-80L18-62L4-80L-18-72Z'],
      BONE,
      7,
    ),
    drawForm(createStar(18, -116, 16, 10), CRIMSON, 4),
  ];
}

function drawCuff(): Drawing {
  return drawForm('M-20 14L-38-18L-20-14L-12-28L0-16L14-28L20-12L38-16L20 14Z', BONE, 6);
}

/** The victim's face, improved. */
function drawMask(): Drawing {
  const skin = createMaterial('#FFD4B0', '#FFFFFF');
  return drawForm(createSymmetricPath('M0-62Q52-62 50-6Q46 46 0 70'), skin, 10, {
    pattern: addMirror([
      drawLines('M8-6Q24-26 42-6', 7),
      drawLines('M10-30Q26-42 42-30', 3),
      fillPath(createEllipse(30, 12, 12, 6), '#FF7A8A', 0.7),
      fillPath('M0 30L24 24Q16 48 0 48Z', CRIMSON.shadow),
    ]),
    glints: 'M-36-44Q-24-56-6-54',
  });
}

function drawMaskArm(): Drawing {
  return [
    drawForm('M-80-108Q-116-80-150-40L-186-96L-220-74Q-196-10-156 16Q-100-10-56-56Z', COAT, 16, {
      lines: 'M-150-42Q-146-20-156-4M-140-46L-122-28',
    }),
    drawAt(-204, -88, -26, 1, drawCuff()),
    drawAt(-208, -100, -8, 0.72, flipHorizontally(drawCurseHand(BECKONING_HAND, SKIN))),
    drawAt(-206, -244, 6, 1.02, drawMask()),
  ];
}

function drawQuillArm(): Drawing {
  return [
    drawForm('M128-112Q160-100 170-30L216 4L196 42Q150 26 126 0Q100-50 104-84Z', COAT, 16, {
      lines: 'M170-32Q152-26 142-12',
      glints: 'M130-100Q148-84 152-56',
    }),
    drawAt(210, 26, 116, 1, drawCuff()),
    drawAt(232, 158, 14, 1.3, drawQuill(createMaterial('#9C70E8', RIM))),
    drawAt(252, 46, 18, 0.72, drawFist(SKIN)),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm(
      'M50-50C130-110 150-20 250-90Q236-44 190-30Q220-20 250-30Q210 20 150 4Q160 30 190 40Q110 50 60 0Z',
      HAIR,
      14,
      { lines: 'M80-40Q140-50 190-30M84-16Q120-10 150 4' },
    ),
    drawForm('M-66 30Q-100-80-20-104Q70-120 88-40Q92 20 70 66L56 40L40 60Z', HAIR, 20),
    drawFace({
      skin: SKIN,
      eye: applyTransform('rotate(-5) scale(1.08 0.8)', drawLashedEye('#4CFFD8', '#241C4C')),
      brows: 'M4-16Q24-32 52-32M-24-16Q-40-26-58-26',
      mouth: [
        outlinePath('M2 58L11 54L8 66Z', '#FFFFFF', INK, 1.4),
        drawLines('M-28 57Q-4 66 20 47M16 44L24 50M-16 71L-4 71', 3.4),
      ],
      markings: drawScript('M34 24L28 50', 2, 1.1, COAT.base),
    }),
    drawForm(
      'M-14-100Q-84-96-84-20Q-84 20-68 52Q-68 0-54-30Q-50-16-40-8Q-42-40-28-56Q-26-20-4 4Q-10-30 2-56Q16-34 40-26Q30-42 32-56Q60-20 56 44Q84 0 78-50Q66-104 10-102Q16-122 40-128Q-4-132-14-100Z',
      HAIR,
      9,
      {
        lines: 'M-16-94Q-50-76-54-30M-12-92L-28-56M-4-92L2-56M8-92Q28-78 32-56',
        glints: 'M-66-60L-48-82M38-82L58-58',
      },
    ),
  ];
}

export default function drawGhostwriter(): Drawing {
  const figure = [
    drawTail(),
    drawMaskArm(),
    drawQuillArm(),
    drawTorso(),
    drawAt(18, -212, 12, 0.98, drawHead()),
  ];
  return [
    drawAt(-10, -150, 0, 1, [
      fillPath(
        createEllipse(0, 0, 222),
        createRadialGradient([
          [0.2, '#58D0C8'],
          [0.84, '#1C2860'],
        ]),
      ),
      drawSigil(222, ECTOPLASM.base),
    ]),
    drawFlames('M-150 0Q-20-170 160-70', 7, 130, '#48E0C8'),
    drawNeon(
      'M262 102C350 260 220 340 200 300C180 260 310 270 260 326Q170 384 90 334Q50 366-40 340',
      ECTOPLASM.base,
      3.5,
    ),
    addContour([
      drawAt(4, -10, -11, 1, figure),
      drawPaperTrail('M-350-60C-350 60-260 100-316 216', 4, drawAt(0, 0, 0, 1.4, drawEnvelope())),
    ]),
    drawFlare(262, 102, 30, RIM),
  ];
}
