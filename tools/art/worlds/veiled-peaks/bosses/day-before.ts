import {
  addContour,
  createEllipse,
  drawSilhouette,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { BRASS, createMaterial, drawForm, drawLimbs } from '../../../parts/form';
import { drawLightning } from '../../../parts/lightning';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { createSkin, drawEyePair, drawFace } from '../parts/face';
import { drawHand, drawSandalledFoot, drawWrappedLimb } from '../parts/limbs';
import { CRIMSON, drawCoin, drawFeathers, drawLetter, PAPER, TIMBER } from '../parts/props';

const RIM = '#FFF4B0';
const COAT = createMaterial('#FFC22E', RIM);
const TIGHTS = createMaterial('#3C4C9C', '#80E8FF');
const SKIN = createSkin('#C8865C', '#FFE0A8');
const HAIR = createMaterial('#9CF0F0', '#FFFFFF');
const CHEST = createMaterial('#B82C48', '#FFB080');

function drawLegs(): Drawing {
  return [
    drawAt(298, 222, -104, 1.05, drawSandalledFoot(TIGHTS)),
    drawWrappedLimb('176 196 50, 226 200 52, 298 222 28', PAPER),
    drawForm('M10 70L84 34Q150 100 200 176Q204 214 166 222Q70 170 10 70Z', TIGHTS, 22, {
      lines: 'M80 100Q120 150 166 180',
    }),
    drawForm('M50 20Q86 50 60 96Q10 146-110 150Q-160 136-150 96Q-90 40 50 20Z', TIGHTS, 24, {
      lines: 'M20 84Q-40 110-100 108',
      glints: 'M-130 96Q-80 60-20 50',
    }),
    drawAt(-196, 272, 14, 1.5, drawSandalledFoot(TIGHTS)),
    drawWrappedLimb('-128 130 58, -146 190 64, -194 268 42', PAPER),
    drawForm('M-150 88Q-112 84-104 124L-134 166Q-176 136-150 88Z', BRASS, 9, {
      glints: 'M-148 100Q-156 120-146 138',
    }),
    drawFeathers('M-176 250L-172 266', 3, [-30, 14], [90, 60], HAIR),
  ];
}

function drawCoat(): Drawing {
  const hem = strokePath('M300-10Q240 70 110 100', CRIMSON.base, 30);
  return [
    drawForm(
      'M-10-130Q90-70 170-70Q240-70 310-40L250-22L290 16L216 20L230 64L160 54L150 96L60 60Z',
      COAT,
      26,
      { pattern: hem, lines: 'M70-60Q160-20 250-22M80-10Q130 30 160 54M100-20Q160 10 216 20' },
    ),
    drawForm('M-110-160L-60-170L-30-130L60 40L-10 66Q-70 10-124-70Z', SKIN, 18, {
      lines: 'M-100-50Q-70-36-50-60M-70-90Q-50-30-10 20M-50-6L-20-22',
      shadows: 'M-120-160H-50L-50-124L-96-104Z',
    }),
    drawForm('M-56-140Q0-146 26-100Q50-30 90 20L22 52Q-10-50-56-140Z', COAT, 18, {
      pattern: strokePath('M-56-140Q-10-50 22 52', TIGHTS.base, 24),
    }),
    drawForm('M-112-124Q-100-30-14 52L-40 62Q-130-10-148-90Z', COAT, 10, {
      pattern: strokePath('M-112-124Q-100-30-14 52', TIGHTS.base, 18),
    }),
    drawWrappedLimb('-30 56 26, 28 48 30, 84 18 26', CRIMSON),
  ];
}

function drawTeaArm(): Drawing {
  return [
    drawForm('M-130-100L-110-50Q-160-10-206 0Q-236-20-276-76L-252-96Q-220-70-200-48Z', SKIN, 13, {
      lines: 'M-200-48Q-196-36-184-32',
    }),
    drawWrappedLimb('-226 -42 42, -246 -64 38, -264 -86 32', TIGHTS),
    drawForm('M-116-124Q-98-80-116-40L-150-14Q-180-40-184-74Q-160-114-116-124Z', COAT, 14, {
      lines: 'M-130-96Q-150-70-146-40',
    }),
    drawAt(-262, -84, -56, 0.74, flipHorizontally(drawHand('open', SKIN))),
    drawAt(-312, -156, -6, 1, [
      drawForm('M-36-26H36Q38 22 16 28V34H-16V28Q-38 22-36-26Z', createMaterial('#F0FAF4'), 12, {
        pattern: strokePath('M-40 4Q-20-10 0 4T40 4', '#3C7CD0', 7),
      }),
      outlinePath(createEllipse(0, -26, 36, 9), '#8CD858', INK, 3),
    ]),
  ];
}

function drawNewsChest(): Drawing {
  return [
    drawForm(createLimb('-40 -130 13, 290 -262 13'), TIMBER, 4),
    drawAt(216, -226, -22, 1, [
      drawCopies('-24 -50 -10 0.8, 22 -54 20 0.8', drawLetter()),
      drawForm('M-62-40H62V48H-62Z', CHEST, 16, {
        pattern: strokePath('M-62-40H62V48H-62ZM-62-16H62', BRASS.base, 10),
      }),
      drawAt(0, 14, 0, 1.2, drawCoin()),
    ]),
    drawForm('M-4-120L90-84L70-146L98-156Q130-100 128-62Q118-42 90-44L-4-62Z', SKIN, 13),
    drawForm('M-20-132Q30-134 66-104Q66-64 44-38Q-6-44-24-80Z', COAT, 16, {
      lines: 'M6-100Q30-90 40-60',
    }),
    drawAt(88, -140, -22, 0.8, drawHand('grip', SKIN)),
  ];
}

function drawHead(): Drawing {
  return [
    drawLimbs(
      [
        '50 10 30, 96 20 24, 150 8 0',
        '50 -20 40, 116 -24 34, 186 -48 0',
        '40 -50 44, 110 -70 38, 196 -100 0',
        '10 -66 50, 74 -102 36, 150 -130 0',
        '-30 -60 44, 4 -104 36, 70 -136 0',
      ],
      HAIR,
      11,
    ),
    drawFace(SKIN),
    drawEyePair({ iris: '#FF50A0', openness: 0.68 }),
    drawLines('M-2-12Q22-34 48-28M-22-8L-54-22', 5.5),
    outlinePath('M-28 54Q0 56 26 40Q16 64-8 64Z', '#FFFFFF', INK, 2.6),
    drawWrappedLimb('-56 -44 14, 0 -52 16, 64 -36 14', CRIMSON),
    drawLimbs(
      [
        '-6 -80 30, -52 -72 26, -82 -22 0',
        '0 -78 26, -22 -54 20, -16 -14 0',
        '-6 -80 24, 40 -74 26, 96 -84 0',
      ],
      HAIR,
    ),
  ];
}

export default function drawDayBefore(): Drawing {
  const runner = [drawLegs(), drawCoat(), drawAt(-100, -212, -6, 1.08, drawHead())];
  return [
    drawAt(56, 22, 0, 0.9, drawSilhouette(runner, '#D0489C')),
    drawAt(30, 12, 0, 0.95, drawSilhouette(runner, '#48C8F0')),
    drawLines(
      'M60-350L330-350M190-130L390-130M200 110L390 110M-80 240L150 240M-60 310L300 310M-20 340L380 340',
      7,
      '#B8F4FF',
    ),
    drawLightning('M-160 326Q60 350 340 300', '#FFC830', 10),
    addContour([
      runner,
      drawNewsChest(),
      drawTeaArm(),
      drawCopies('340 -310 40 0.7, 344 -170 70 0.8', drawLetter()),
      drawCopies('300 -110 0 0.9, 356 -76 30 0.7, 350 50 10 0.8', drawCoin()),
    ]),
    drawLines(
      'M-320-190C-350-250-270-250-280-310M-300-190C-310-230-230-250-236-290M-282-300Q-270-350-190-356',
      10,
      '#FFFFFF',
      0.8,
    ),
  ];
}
