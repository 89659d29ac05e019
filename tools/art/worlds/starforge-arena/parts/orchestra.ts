import {
  addContour,
  applyTransform,
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { createPainter } from './painter';

const paintStage = createPainter('#F7BE3A', '#FFF8D8');

export function drawOrchestra(): Drawing {
  const musician = [
    fillPath(`${createEllipse(0, -25, 5)}M-7 0L-6-18H6L8 0Z`, INK),
    strokePath('M3-16L15-22M8-28L16-12', INK, 2),
  ];
  return [
    paintStage(createEllipse(0, 346, 270, 36), {
      depth: 8,
      detail: drawGlow(0, 336, 240, 34, '#FFFFFF', 1),
    }),
    times(17, (index) =>
      applyTransform(`translate(${(index - 8) * 28} ${368 - (index - 8) ** 2 * 0.3})`, musician),
    ),
  ];
}

export function drawMusic(): Drawing {
  const note = outlinePath(
    `${createEllipse(-12, 14, 10, 8)}${createEllipse(20, 8, 10, 8)}M-6 14V-26L30-34V8H26V-22L-2-16V14Z`,
    '#FFFFFF',
    '#FFFFFF',
    1,
  );
  return [
    times(5, (index) =>
      applyTransform(
        `translate(0 ${index * 11})`,
        drawTaperedArcs('M-370 240Q60 350 370 110', '#FFF0B8', 3),
      ),
    ),
    addContour(
      applyTransforms(
        [
          'translate(-300 274) rotate(8)',
          'translate(-140 294) scale(.8)',
          'translate(170 240) rotate(-20) scale(1.2)',
          'translate(270 186) rotate(-28)',
        ],
        note,
      ),
      2,
    ),
  ];
}
