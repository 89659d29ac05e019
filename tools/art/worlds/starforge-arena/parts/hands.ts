import { INK, strokePath, type Drawing } from '@tokkun/art';

import { drawTaperedArcs } from '../../../parts/taperedLines';
import { createPainter, type Painter } from './painter';

const FINGERS = [
  'M-100-26Q-100-58-76-60Q-58-60-54-42L-48 28Q-54 48-74 44Q-90 40-93 20Z',
  'M-60-48Q-58-80-30-82Q-8-80-6-60L-6 38Q-12 58-32 56Q-50 52-53 32Z',
  'M-10-58Q-6-90 22-90Q44-86 46-64L42 38Q36 58 16 58Q-4 56-7 36Z',
  'M43-54Q50-80 74-76Q98-70 97-44L86 30Q78 48 60 46Q42 44 40 26Z',
];

/** A boxing glove about 200 units long, pointing up, with its cuff at (0, 100). */
export function drawGlove(color: string, rim: string): Drawing {
  const paintLeather = createPainter(color, rim);
  return [
    createPainter('#F6EEDF', rim)('M-46 40H44L46 98Q0 116-44 98Z', {
      shadow: 'M-50 40H50V62Q0 80-50 62Z',
      detail: [
        strokePath('M-48 88Q0 106 48 88', color, 7),
        strokePath('M8 68L30 82M30 66L8 86', INK, 2.5),
      ],
    }),
    paintLeather(
      'M-46 50C-72 20-84-30-64-66C-42-104 28-108 58-76C76-56 72-24 62-2L44 52Q0 68-46 50Z',
      {
        depth: 22,
        shadow: 'M70-40Q20-44 4-4Q-4 30 10 62H70Z',
        light: 'M-62-30Q-60-84 0-88Q-40-64-46-14Z',
        lines: 'M-30 50Q-36 34-38 18M-10 54Q-12 40-12 28M-8-38Q30-56 64-36',
        detail: drawTaperedArcs('M-54-48Q-44-78-12-82', '#FFFFFF', 9),
      },
    ),
    paintLeather('M22 44C14 20 24-8 50-20C72-28 90-10 83 13C76 34 58 50 38 56Z', {
      depth: 13,
      gloss: 4,
    }),
  ];
}

/** A bare fist about 200 units wide, with its knuckles towards the viewer. */
export function drawFist(paintSkin: Painter): Drawing {
  return [
    paintSkin('M-92-40Q-80-70-20-74L60-66Q98-56 98-10L86 56Q40 100-30 88Q-88 74-92-40Z', {
      shadow: 'M-100 0H100V72L-100 62Z',
    }),
    FINGERS.map((finger) =>
      paintSkin(finger, {
        depth: 13,
        light: 'M-100-30L-56-46L-8-56L44-54L100-44V-100H-100Z',
        lines: 'M-88 14Q-74 22-58 16M-46 24Q-30 32-14 24M2 24Q18 32 34 24M50 14Q64 22 80 14',
      }),
    ),
    paintSkin(
      'M100-12Q122 28 102 62Q78 92 30 88L-6 82Q-24 70-13 53Q-2 42 26 44L66 36Q82 20 86-4Z',
      {
        depth: 14,
        lines: 'M46 46Q54 60 48 76M12 52Q20 64 10 76',
      },
    ),
  ];
}

/** A slender open hand about 130 units long, pointing up, with its wrist at the origin. */
export function drawOpenHand(paintSkin: Painter): Drawing {
  return paintSkin(
    'M-15 6L-20-18Q-44-30-52-50L-68-66Q-52-74-40-58L-26-48L-36-92L-34-130Q-22-124-20-94L-9-68L-6-108L4-144Q13-134 10-106L9-68L22-100L40-126Q45-114 36-94L25-60L44-78L64-90Q64-78 52-66L34-42Q28-20 15-12L15 6Z',
    { depth: 7, lines: 'M-22-44Q-4-38-2-18M-14-56Q6-58 24-46' },
  );
}
