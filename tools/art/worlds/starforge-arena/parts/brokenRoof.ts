import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  drawGlow,
  fillPath,
  INK,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { createEvenGradient } from '../../../parts/gradients';
import { parsePoints } from '../../../parts/parsing';
import { drawSpecks } from '../../../parts/particles';
import { drawBurst } from '../../../parts/sparks';
import { createPainter } from './painter';

export const STARLIGHT = '#8FF4FF';
export const paintSteel = createPainter('#7C84B4', STARLIGHT);

export function drawRoofHole(): Drawing {
  const tornPlate = paintSteel('M-30-36L18-42L36-8L22 6L30 36L-30 34Z', {
    depth: 10,
    detail: fillPath(createEllipse(16, -28, 3) + createEllipse(18, 26, 3), INK),
  });
  const hole =
    'M-40-250L10-270L4-322L70-316L110-362L160-334L230-356L250-310L330-296L316-240L360-190L320-150L334-80L270-84L230-30L180-66L100-40L80-96L0-100L10-170Z';
  return [
    addContour(
      parsePoints(hole).map(([x, y]) =>
        applyTransform(
          `translate(${x * 0.94 + 10} ${y * 0.9 - 20}) rotate(${(Math.atan2(y + 200, x - 160) * 180) / Math.PI})`,
          tornPlate,
        ),
      ),
      3,
    ),
    fillPath(hole, createEvenGradient(['#120E48', '#2440B0', '#3CA0E8'])),
    clipToPath(hole, [
      drawSpecks(5, 80, [-40, -360, 360, -30], '#FFFFFF'),
      drawGlow(150, -290, 170, 150, STARLIGHT, 0.9),
      drawBurst([150, -296], 50, 220, 30, '#FFFFFF'),
    ]),
    strokePath(hole, INK, 4),
  ];
}
