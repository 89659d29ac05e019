import {
  applyTransform,
  createEllipse,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { BRASS, createMaterial, drawForm, type Material } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';

/** 100 × 200, centered on the origin. */
export function drawDoor(paint: Material): Drawing {
  const panels = [-38, 6]
    .flatMap((left) => [createRectangle(left, -86, 32, 72), createRectangle(left, 22, 32, 64)])
    .join('');
  return [
    drawForm(createRectangle(-50, -100, 100, 200), paint, 6, {
      pattern: [
        drawAt(1.5, 1.5, 0, 1, strokePath(panels, paint.light, 2)),
        outlinePath(panels, paint.shadow, paint.line, 1.6),
      ],
    }),
    drawForm(createEllipse(40, 6, 5), BRASS, 2),
  ];
}

/** A door that stands ajar in a frame full of `lightColor`, with the size of `drawDoor`. */
export function drawOpenDoor(paint: Material, lightColor: string): Drawing {
  const light = createLinearGradient(
    [
      [0.6, lightColor],
      [0.9, '#FFFFFF'],
    ],
    0,
  );
  return [
    drawForm(createRectangle(-58, -108, 116, 212), createMaterial(paint.shadow, lightColor), 5),
    fillPath(createRectangle(-50, -100, 100, 200), light),
    applyTransform('translate(-13 6) skewY(9) scale(0.74 1)', drawDoor(paint)),
    drawGlow(40, 0, 56, 140, lightColor, 0.6),
  ];
}
