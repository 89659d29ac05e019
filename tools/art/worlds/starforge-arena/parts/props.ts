import { fillPath, INK, outlinePath, strokePath, type Drawing } from '@tokkun/art';

import { createFade } from '../../../parts/gradients';
import { createPainter } from './painter';

/** A space tug about 100 units long, heading left. */
export function drawTug(): Drawing {
  const paintHull = createPainter('#D9DEF0', '#8FE9FF');
  return [
    fillPath('M36-7L130 0L36 9Z', createFade('#8FE9FF', 0), 1),
    paintHull('M-18-8L-12-24H10L14-8L30-26H38L36-6Z', { depth: 4 }),
    paintHull('M-52 0Q-40-12 0-11H40V12H-20Q-44 12-52 0Z', {
      depth: 7,
      detail: strokePath('M-50 3H40', '#E8553C', 4),
    }),
    fillPath('M-12-13L-9-20H6L8-13Z', '#FFD96A'),
  ];
}

/** A roped ring about 200 units wide, with the centre of its floor at the origin. */
export function drawMiniatureRing(): Drawing {
  return [
    outlinePath('M-100 0L0 24L100 0V16L0 42L-100 16Z', '#2A2548', INK),
    outlinePath('M-100 0L0-20L100 0L0 24Z', '#B7B4D8', INK),
    strokePath('M-96 0V-34M96 0V-34M0-19V-50M0 22V-12', INK, 5),
    [-30, -20, -10].map((y) =>
      strokePath(`M-96 ${y}L0 ${y - 18}L96 ${y}L0 ${y + 22}Z`, '#FF5A5A', 2),
    ),
  ];
}

const SUN_COLORS = ['#FFD447', '#5CE88C', '#FF6A5A', '#5AB8FF', '#FF9A3C', '#D88CFF', '#5CF0E0'];

export function getSunColor(index: number): string {
  return SUN_COLORS[index % SUN_COLORS.length] ?? '#FFFFFF';
}
