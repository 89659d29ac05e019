import { createRectangle, fillPath, INK, outlinePath, strokePath, type Drawing } from '@tokkun/art';

import { drawStripes } from './features';
import { drawOnPlane, type Frame } from './frames';
import { createMaterial, SIGNAL_RED } from './materials';
import { createBoxOutline } from './outlines';
import { drawPlate } from './solids';

export function drawCanteen(frame: Frame): Drawing {
  const decal = [
    outlinePath(createRectangle(-44, -12, 88, 30), '#C8FFF0', INK, 2),
    strokePath('M-15 -12V18M15 -12V18M-38 10h16m-8 0v8M-8 10h16m-8 0v8M22 10h16m-8 0v8', INK, 2),
    fillPath('M-54 -28H54V-14H-54Z', '#FFFFFF'),
    drawStripes('M-54 -28H54V-14H-54Z', SIGNAL_RED.tones.base, 9),
  ];
  const teacup =
    'M-16 -58H14Q14 -36 0 -36Q-16 -36 -16 -58M14 -54q14 2 -2 12M-6 -64q-5 -6 0 -12M5 -64q-5 -6 0 -12';
  return [
    drawPlate(frame, createBoxOutline(108, 56, 2), 50, { ...createMaterial('#3FA88C'), decal }),
    drawOnPlane(frame, [strokePath(teacup, INK, 11), strokePath(teacup, '#8CFFE0', 4.5)]),
  ];
}
