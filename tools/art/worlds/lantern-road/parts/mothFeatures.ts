import {
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { samplePath } from '../../../parts/curves';
import { createEvenGradient } from '../../../parts/gradients';
import { drawCopies } from '../../../parts/placement';
import { drawInk } from '../../../parts/taperedLines';

export const HEART = 'M0 30C-50-4-34-44-10-32Q-3-28 0-18Q3-28 10-32C34-44 50-4 0 30Z';

export function drawEyespot(): Drawing {
  return [
    drawCopies('0 2 0 1.75', outlinePath(HEART, '#FFE7A8', '#5B2257', 2)),
    drawCopies('0 1 0 1.35', fillPath(HEART, '#5B2257')),
    fillPath(HEART, createEvenGradient(['#FF8FB4', '#E81E63'])),
    drawInk('M-22-8Q-26-26-10-25', '#FFFFFF', 5),
  ];
}

export function drawAntenna(): Drawing {
  const shaft = 'M0 0C0-70 30-130 104-150';
  const barbs = samplePath(shaft, 9)
    .slice(3)
    .map(({ x, y, angle }, index, samples) =>
      drawCopies(
        `${x} ${y} ${angle} ${0.3 + Math.sin((Math.PI * (index + 1)) / (samples.length + 1)) * 0.8}`,
        outlinePath('M22-34Q0-22-6 0Q0 22 22 34Q8 18 4 0Q8-18 22-34Z', '#FFD27A', '#7A3F2A', 1.4),
      ),
    );
  return [barbs, strokePath(shaft, '#7A3478', 5)];
}

export function drawAdoringEye(): Drawing {
  const outline = 'M-28 2C-26-30 10-36 30-8C38 18 18 32-2 31C-20 30-29 18-28 2Z';
  return [
    outlinePath(outline, createEvenGradient(['#2A0B3C', '#9C1766', '#FF6FA5']), INK, 3),
    drawGlow(0, 6, 28, 26, '#FFB45C', 1),
    drawCopies('0 7 0 0.46', fillPath(HEART, '#FFF6CE')),
    fillPath(createEllipse(-13, -11, 6, 7) + createEllipse(19, 17, 3), '#FFFFFF'),
    drawInk('M-31 4C-28-36 16-40 38 4M22-16L48-18M28-6L52 0', INK, 8),
    drawInk('M-24 26Q4 40 32 20', '#BDF1FF', 7),
  ];
}
