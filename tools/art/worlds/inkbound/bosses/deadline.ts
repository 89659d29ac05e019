import {
  addContour,
  addMirror,
  applyTransform,
  createEllipse,
  createRadialGradient,
  createStar,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { BRASS, createMaterial, drawForm, drawForms, STEEL } from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawBeastEye } from '../parts/faces';
import { CLAWING_HAND, drawCurseHand } from '../parts/hands';
import {
  CRIMSON,
  drawBookChain,
  drawCandleFlame,
  drawPaperTrail,
  PAPER,
} from '../parts/stationery';
import { drawChurch, drawTown } from '../parts/town';

const EMBER = '#FF8A32';
const SHROUD = createMaterial('#5E5298', '#FFA860');
const SKELETON = createMaterial('#F0E4CC', '#FFC078');

function drawDial(): Drawing {
  return drawAt(-10, -130, 0, 1, [
    drawForm(createStar(0, 0, 246, 216, 24), BRASS, 6),
    outlinePath(
      createEllipse(0, 0, 208),
      createRadialGradient([
        [0.35, '#FFD070'],
        [0.75, '#E0482E'],
        [1, '#8A1C3C'],
      ]),
      INK,
      4,
    ),
    range(0, 360, 30).map((angle) =>
      drawAt(
        0,
        0,
        angle,
        1,
        strokePath(
          angle % 90 ? 'M-5-196V-166M5-196V-166' : 'M-10-196L10-164M10-196L-10-164',
          '#FFE8B0',
          5,
        ),
      ),
    ),
  ]);
}

function drawShroud(): Drawing {
  return [
    drawForm(
      'M-130-60Q0-130 140-70C210 0 270 10 366-10Q336 40 280 54L350 84Q300 104 262 100Q300 170 372 196Q310 210 270 196Q300 260 350 290Q230 290 160 230L170 290Q100 260 70 210L40 260Q-90 150-130-60Z',
      SHROUD,
      38,
      {
        shadows:
          'M130 0Q200 80 262 100Q180 100 130 0ZM110 70Q190 170 270 196Q170 196 110 70ZM70 130Q110 200 160 230Q90 210 70 130Z',
        lights: 'M160-30Q230 34 300 26Q220 56 160-30ZM150 90Q210 140 250 164Q190 146 150 90Z',
      },
    ),
    fillPath(
      'M-70-30H80Q90 90 36 180Q-50 110-70-30Z',
      createRadialGradient([
        [0, '#FFE8A0'],
        [0.45, EMBER],
        [1, '#501030'],
      ]),
    ),
    range(4).map((index) =>
      drawAt(
        6 + index * 6,
        8 + index * 32,
        -8,
        1 - index * 0.17,
        addMirror(drawForm(createLimb('4 0 14, 40 14 17, 72 -8 8'), SKELETON, 5)),
      ),
    ),
    drawForm(createLimb('2 -20 24, 14 60 16, 30 150 0'), SKELETON, 6),
  ];
}

function drawScythe(): Drawing {
  return [
    drawForm('M110-80Q170-90 236-110L262-50Q240 10 200 30L196 0L170 24Q120 0 110-80Z', SHROUD, 18),
    drawForm(createLimb('300 -330 15, 250 -80 17, 196 190 12'), BRASS, 6),
    drawForm('M196 170Q232 190 180 270Q160 180 196 170Z', BRASS, 7),
    drawForm('M304-346Q150-410 30-310Q170-342 292-280Z', STEEL, 12, {
      pattern: drawLines('M30-310Q170-342 300-278', 14, CRIMSON.base),
      glints: 'M110-346Q190-372 270-346',
    }),
    drawForm(createStar(298, -314, 40, 28, 10), BRASS, 7, {
      pattern: fillPath(createEllipse(298, -314, 14), CRIMSON.base),
    }),
    drawForms(
      range(4).map((index) =>
        createLimb(
          `${234 - index * 3} ${index * 17 - 116} 15, ${262 - index * 3} ${index * 17 - 116} 17, ${274 - index * 3} ${index * 17 - 104} 11`,
        ),
      ),
      SKELETON,
    ),
  ];
}

function drawSkull(): Drawing {
  return [
    drawForm(
      'M-10-124Q70-130 104-50Q124 30 150 70Q80 130-10 136Q-90 120-128 76Q-104 20-98-40Q-80-110-10-124Z',
      SHROUD,
      20,
      { lines: 'M90-30Q100 40 124 72' },
    ),
    fillPath('M-10-100Q80-90 86 20Q70 110-14 126Q-96 90-86 0Q-80-84-10-100Z', INK),
    drawMouth('M-50 40H44L26 104H-38Z', EMBER),
    drawTeeth('M-38 98Q-6 108 28 94', 6, -16, 11, SKELETON),
    drawForm('M-52 50L-40 96Q-6 108 28 92L48 36L58 40L44 104L0 132L-28 130L-52 104Z', SKELETON, 7),
    drawTeeth('M-46 52Q-10 64 34 48', 7, 22, 12, SKELETON),
    drawForm(
      'M-70-30Q-70-88-4-90Q66-88 72-26L66 0L74 20L48 36L40 54Q-10 68-50 56L-54 38L-76 22L-68 2Z',
      SKELETON,
      16,
      {
        lines:
          'M30 34L58 18M-44 38L-64 22M-14-30L-12-6M44-70L34-44M-30 46L-30 60M-10 50L-10 62M12 48L12 60',
      },
    ),
    fillPath(
      'M-4-4L58-34Q62 10 30 16Q6 16-4-4ZM-22-4L-66-30Q-70 10-46 14Q-28 14-22-4ZM-14 14L0 42L-14 36L-26 42Z',
      INK,
    ),
    drawAt(29, -4, -10, 0.56, drawBeastEye(EMBER)),
    applyTransform('translate(-45 -3) rotate(10) scale(-0.4 0.52)', drawBeastEye(EMBER)),
    drawForm(
      'M-36-136Q-8-124 22-140L26-94Q52-88 56-66Q46-58 38-70L34-50Q26-40 20-54Q12-72 4-58L0-34Q-8-24-14-38L-18-62Q-28-72-34-54Q-44-44-46-66Q-62-60-58-74Q-50-88-38-92Z',
      CRIMSON,
      10,
      { glints: 'M-26-124L-28-88' },
    ),
    drawAt(-6, -134, 0, 1.36, drawCandleFlame()),
  ];
}

function drawReachingArm(): Drawing {
  const fingerBones = {
    ...CLAWING_HAND,
    creases: `${CLAWING_HAND.creases}M-8-20L-12-86M4-20L8-88M12-22L25-78`,
  };
  return [
    drawAt(-190, 66, -156, 1.22, flipHorizontally(drawCurseHand(fingerBones, SKELETON, CRIMSON))),
    drawForm(
      'M-110-76Q-50-50-56 20Q-80 90-70 190L-104 136L-116 170L-138 96L-160 100L-176 72L-204 78L-214 54L-262 52Q-190-40-110-76Z',
      SHROUD,
      26,
      {
        shadows:
          'M-110-30Q-100 60-116 170L-138 96Q-110 40-110-30ZM-150-20Q-160 30-204 78Q-176 20-150-20Z',
        lights: 'M-120-62Q-190-20-236 42Q-170-10-120-62Z',
      },
    ),
  ];
}

function drawHourglass(): Drawing {
  return [
    drawBookChain('M-70 10Q20 190 130 20', 15, 0.9, BRASS),
    drawAt(54, 170, -22, 1, [
      drawForm('M-26-46H26Q26-14 5 0Q26 14 26 46H-26Q-26 14-5 0Q-26-14-26-46Z', STEEL, 5, {
        pattern: fillPath('M-10-10H10L1 0V14L30 30V50H-30V30L-1 14V0Z', CRIMSON.base),
        glints: 'M-18-40L-12-18',
      }),
      drawForms(['M-34-56H34V-44H-34Z', 'M-34 44H34V56H-34Z'], BRASS),
    ]),
  ];
}

function drawCalendarLeaf(): Drawing {
  return drawForm('M-28-32H28Q24 4 32 32H-24Q-32 0-28-32Z', PAPER, 5, {
    pattern: strokePath('M-30-27H30M-30-21H30M-12-4L14 22M12-4L-10 22', CRIMSON.base, 7),
  });
}

export default function drawDeadline(): Drawing {
  return [
    addContour([
      drawDial(),
      drawShroud(),
      drawAt(-30, 366, 0, 0.8, drawChurch('#8C7CB8')),
      drawTown('M-350 376Q0 360 340 376', 22, 1.02, '#8C7CB8'),
      drawHourglass(),
      drawScythe(),
      drawReachingArm(),
      drawAt(-20, -124, -11, 1.1, drawSkull()),
      drawPaperTrail('M-230-340Q-380-250-320-60', 4, drawCalendarLeaf()),
    ]),
    drawNeon('M-366 378H360', CRIMSON.base, 4),
  ];
}
