import {
  clipToPath,
  createLinearGradient,
  createRadialGradient,
  createSpike,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';

import { BONE, drawForm, drawForms, type Material } from './form';
import { listSpikes } from './outlines';
import { drawLines } from './taperedLines';

const OPEN_HAND =
  'M-22 14L-26-12Q-52-20-78-40Q-88-62-102-80L-88-91Q-76-72-62-60Q-50-52-42-56L-47-80Q-53-104-68-124Q-62-146-63-166L-47-167Q-48-146-44-129Q-36-104-23-91Q-19-118-24-144Q-13-164-9-187L7-183Q0-162 1-141Q-1-114 6-92Q18-114 23-139Q37-152 46-169L59-160Q48-144 45-127Q34-104 32-83Q48-92 59-108Q75-112 88-121L95-108Q80-100 72-88Q56-74 47-56Q43-24 24-8L22 14Z';
const CLAWS: Segment[] = [
  [-94, -84, -100, -128, 15, -7],
  [-55, -164, -38, -210, 15, -7],
  [-1, -183, 22, -226, 15, -7],
  [52, -163, 88, -192, 14, -7],
  [90, -114, 130, -114, 13, -7],
];

/** The wrist is at the origin, the fingers point up and the thumb is on the left. */
export function drawOpenHand(skin: Material, claws = BONE): Drawing {
  return [
    drawForm(OPEN_HAND, skin, 8, {
      shadows: 'M-26-58Q4-80 32-60Q26-30 6-14Q0-44-26-58Z',
      lines:
        'M-38-56Q-6-46-2-8M-36-74Q4-88 40-66M-66-122L-46-128M-22-142L0-140M24-136L44-127M59-106L71-89M-77-41L-64-58',
    }),
    drawForms(
      CLAWS.map((claw) => `${createSpike(claw)}Z`),
      claws,
    ),
  ];
}

/** Closed around a vertical shaft through the origin, with the wrist on the left. */
export function drawFist(skin: Material): Drawing {
  return [
    drawForm(
      'M-46-18Q-30-44-4-44L32-38Q46-28 38-17Q50-6 40 4Q48 16 36 24Q40 40 22 43L-12 43Q-40 36-48 16Z',
      skin,
      8,
      {
        lines: 'M-10-20Q16-22 40-16M-12 2Q14 0 42 4M-10 23Q12 21 38 24M-8-38Q-22 0-10 40',
        glints: 'M2-10L26-9M0 11L24 12',
      },
    ),
    drawForm('M-42-20Q-34-52-8-56L24-48Q32-36 18-31L-8-34Q-16-18-30-12Z', skin, 5),
  ];
}

/** The inner corner is on the left, and the eye is about 80 wide. */
export function drawEye(color: string, hasPupil = true): Drawing {
  const outline = 'M-38 16Q-8-12 40-22Q36 14 4 19Q-18 21-38 16Z';
  return [
    drawGlow(4, 0, 82, 56, color, 0.9),
    fillPath('M-50 22Q-14-22 56-34Q44 20 6 25Q-20 27-50 22Z', INK),
    fillPath(
      outline,
      createRadialGradient([
        [0.2, '#FFFFFF'],
        [0.95, color],
      ]),
    ),
    hasPupil && clipToPath(outline, drawLines('M4-22Q1 0 4 20', 8)),
    drawLines('M-54 22Q-10-14 54-27', 12),
  ];
}

/** Teeth point down from a left-to-right `curve` if `length` is positive, and up if negative. */
export function drawTeeth(
  curve: string,
  count: number,
  length: number,
  width: number,
  material = BONE,
): Drawing {
  return drawForms(listSpikes(curve, count, length, width, 90, length / 14), material, width / 4);
}

export function drawMouth(path: string, glowColor = '#E23A55'): Drawing {
  return outlinePath(
    path,
    createLinearGradient([
      [0.15, '#22061C'],
      [1, glowColor],
    ]),
    INK,
    4,
  );
}
