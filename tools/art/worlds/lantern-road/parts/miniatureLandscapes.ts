import { addMirror, drawGlow, fillPath, INK, outlinePath, type Drawing } from '@tokkun/art';

import { createEvenGradient } from '../../../parts/gradients';
import { createLobes } from '../../../parts/outlines';
import { drawCopies } from '../../../parts/placement';
import { createShader } from './painting';
import { drawCedar, drawCottage, drawPagoda, drawWaveCrest } from './props';

const shadeForm = createShader('#FFF0B0');

export function drawPond(): Drawing {
  return [
    shadeForm(
      'M-372 330L-310 270L-250 290L-130 250L20 270L150 226L240 250L310 226L374 300Q330 360 0 374Q-280 372-372 330Z',
      '#34507A',
      { depth: 11 },
    ),
    outlinePath(
      'M50 326Q60 312 104 314Q110 300 180 304Q240 304 222 318Q276 322 236 336Q200 336 190 346Q120 356 104 340Q50 340 50 326Z',
      createEvenGradient(['#FFF6C8', '#6AA8E0']),
      INK,
    ),
    drawCopies(
      '-336 332 0 0.8, -306 344 0 0.6, 290 330 0 0.7, 320 320 0 0.8, 346 310 0 0.6, 110 290 0 0.6, 84 296 0 0.5, -130 356 0 0.6',
      drawCedar('#3F8A88'),
    ),
    drawCopies('150 296 0 0.8', drawPagoda('#E0584A', '#C8D4F0')),
  ];
}

export function drawGorge(): Drawing {
  const cliff = shadeForm(
    'M110 372L130 300L170 288L200 306L250 270L310 284L340 262L374 350Q260 378 110 372Z',
    '#6A5A98',
    {
      depth: 11,
      shadows: 'M170 288L180 376H220L200 306ZM250 270L270 376H320L310 284Z',
      highlights: 'M116 356L134 304L168 292',
    },
  );
  return [
    shadeForm(
      createLobes('M-150 356Q-100 296 0 304Q100 296 150 356Q0 380-150 356Z', 28),
      '#C8F4FF',
    ),
    drawCopies('-70 350 0 1.1, 70 352 0 -1.1, 0 364 0 0.8', drawWaveCrest()),
    addMirror([
      cliff,
      drawCopies('310 290 0 0.6, 334 276 0 0.5, 200 312 0 0.5', drawCedar('#2F6A78')),
    ]),
    drawCopies('-164 298 0 0.8', drawPagoda('#F0584A', '#FFE2A8')),
    drawCopies('256 284 0 0.7, 160 298 0 0.6', drawCottage('#FFE2A8', '#B8424A')),
  ];
}

export function drawSleepingWorld(): Drawing {
  return [
    shadeForm('M-290 220L290 220Q300 310 220 346Q0 400-220 346Q-300 310-290 220Z', '#F08A6A', {
      depth: 0,
      pattern: [
        drawGlow(0, 320, 260, 100, '#FFF0A0', 1),
        fillPath(
          'M-300 330L-210 280L-160 312L-100 270L-30 326L60 300L130 264L200 316L250 290L300 330V400H-300Z',
          '#8A5098',
        ),
        fillPath('M-300 350Q0 316 300 350V400H-300Z', '#34407A'),
      ],
    }),
    drawCopies('-10 346 0 0.8', drawPagoda('#E0484A', '#4A4488')),
    drawCopies(
      '-80 350 0 0.7, 56 352 0 0.7, 104 350 0 0.55, -126 348 0 0.55',
      drawCottage('#FFE2A8', '#5A4A88'),
    ),
    drawCopies(
      '-170 348 0 0.6, -196 344 0 0.45, 150 350 0 0.6, 180 346 0 0.5',
      drawCedar('#24506A'),
    ),
  ];
}
