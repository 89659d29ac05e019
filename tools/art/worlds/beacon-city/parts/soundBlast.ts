import {
  createEllipse,
  createRadialGradient,
  createStar,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { BRASS, drawForm } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';

export function drawHorns(): Drawing {
  const horn = [
    drawForm('M-9 0Q-8-150-58-214H58Q8-150 9 0Z', BRASS, 14, {
      glints: 'M-6-110Q-12-166-32-192',
      lines: 'M-14-120Q0-114 14-120',
    }),
    outlinePath(
      createEllipse(0, -218, 62, 26),
      createRadialGradient([
        [0.2, '#301028'],
        [0.7, BRASS.shadow],
        [1, BRASS.base],
      ]),
      BRASS.light,
      6,
    ),
  ];
  return [
    [-74, 1.2],
    [78, 1.12],
    [-48, 1.24],
    [52, 1.2],
    [-22, 1.12],
    [26, 1.1],
  ].map(([angle = 0, scale = 1]) => drawAt(20 + angle * 0.7, -90, angle, scale, horn));
}

export function drawShockWave(): Drawing {
  const burst = createRadialGradient([
    [0.4, '#FFF0C0'],
    [0.7, '#FF7850'],
    [1, '#C82860'],
  ]);
  return drawAt(0, -20, 0, 1, [
    outlinePath(createStar(0, 0, 368, 300, 22), burst, '#FFD8A0', 3),
    strokePath([230, 262, 290].map((radius) => createEllipse(0, 0, radius)).join(''), '#FFF8E0', 5),
  ]);
}

export function drawRoar(): Drawing {
  const blast = drawLines('M100 0L260 0', 11, '#FFFCE8');
  return [24, 46, 72, 100, 124, 150].map((angle, index) =>
    drawAt(-6, -46, angle, index % 2 ? 1.1 : 0.9, blast),
  );
}
