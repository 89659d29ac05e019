import { createEllipse, createStar, strokePath, type Drawing } from '@tokkun/art';
import times from 'lodash/times';

import { drawEye, drawMouth, drawTeeth } from '../../../parts/anatomy';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { createLimb, listSpineMidpoints } from '../../../parts/spines';
import { createRandom } from '../../../random';

export const PARCHMENT = createMaterial('#F6DFA8');
export const WAX = createMaterial('#D82C48');

/** The width of `spine` narrows wherever the parchment twists. */
export function drawDeed(spine: string, lineCount: number): Drawing {
  const random = createRandom(lineCount);
  const print = listSpineMidpoints(spine, lineCount).map(({ x, y, angle, width }, index) => {
    const script = times(7, () => `q${random(-7, 7)} 4 0 8`).join('');
    return drawAt(
      x,
      y,
      angle,
      width / 80,
      strokePath(`M0-28${script}`, index % 7 ? '#6A4A48' : WAX.base, 2.4),
    );
  });
  return drawForm(createLimb(spine), PARCHMENT, 12, { pattern: print });
}

export function drawDeedJaws(): Drawing {
  const roll = [
    drawForm(createEllipse(0, 0, 19), PARCHMENT, 6),
    strokePath('M14 8C0 22-20 4-8-8C2-16 12-2 2 4', PARCHMENT.line, 2.5),
  ];
  return drawAt(-262, 190, 6, 1, [
    drawMouth('M30-10L-80-50Q-40 0-76 50L30 30Z'),
    drawTeeth('M-74-44L0-4', 5, 24, 13),
    drawTeeth('M-70 42L0 14', 5, -22, 13),
    drawForm(
      'M-90-76Q-20-84 20-50Q40-36 64-34L56 36Q0 76-84 76L-84 44L14 6L-90-44Z',
      PARCHMENT,
      10,
      { lines: 'M-50 44L-46 66M-30 36L-24 62M-10 28L-2 56M12 22L18 50M34-24L36 40' },
    ),
    drawAt(-90, -59, 0, 1, roll),
    drawAt(-84, 59, 0, 1, roll),
    drawForm(createStar(-14, -46, 25, 21, 10), WAX, 5),
    drawAt(-14, -46, 10, 0.46, drawEye('#FFD52B')),
  ]);
}
