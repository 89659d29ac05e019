import { createEllipse, strokePath, type Drawing } from '@tokkun/art';

import { drawCopies } from '../../../parts/placement';
import { createLimbs } from '../../../parts/spines';
import { drawFist } from './anatomy';
import { createShader } from './painting';

const shadeForm = createShader('#A8FFF0');

export function drawSandal(): Drawing {
  return [
    shadeForm('M0-40C24-40 22-10 18 6C22 44-22 44-18 6C-22-10-24-40 0-40Z', '#E8C070', {
      depth: 5,
      lines: 'M-20-22L20-22M-20-8L20-8M-20 6L20 6M-20 20L20 20',
    }),
    strokePath('M-18 10Q-12-14 0-26Q12-14 18 10', '#D8323F', 6),
  ];
}

export function drawTaxCollector(): Drawing {
  const foot = shadeForm('M-12 8L-13-20Q-10-32 4-30L36-24Q44-12 30-8L12-4L12 8Z', '#FFFFFF', {
    depth: 5,
  });
  return [
    shadeForm(
      createLimbs('-128 44 22, -168 14 22, -192 -6 15', '-52 20 22, -44 -14 22, -56 -40 15'),
      '#F2BC94',
      { depth: 6 },
    ),
    drawCopies('-190 -4 -52 -0.9, -54 -34 -14 0.9', foot),
    shadeForm('M-104 140L-116 90L-160 48L-124 14L-84 56L-82 8L-26 4L-26 80L-34 140Z', '#8A55C8', {
      depth: 12,
      lines: 'M-84 56L-72 100M-138 38L-98 92M-56 14L-50 84',
    }),
    shadeForm(createLimbs('0 120 30, 22 84 28, 34 62 30'), '#F4ECDC', { depth: 7 }),
    shadeForm('M30 10L84-4C70 40 110 60 88 100L52 130C62 70 24 56 30 10Z', '#FFF3D0', {
      depth: 6,
      lines: 'M48 20L54 46M66 14L70 50',
      pattern: strokePath(createEllipse(74, 86, 9), '#D8323F', 4),
    }),
    drawCopies('38 44 110 0.48', drawFist('#F2BC94')),
  ];
}
