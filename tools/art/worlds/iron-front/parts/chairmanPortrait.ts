import {
  addMirror,
  createEllipse,
  createRadialGradient,
  createRectangle,
  createStar,
  createSymmetricPath,
  createTones,
  drawStrokes,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  type Drawing,
} from '@tokkun/art';

import { drawLens } from './features';
import { createFrame, nestFrame } from './frames';
import { BRASS } from './materials';
import { createBoxOutline } from './outlines';
import { drawPlate } from './solids';

const SKIN = createTones('#F0BE9A');
const WHISKERS = createTones('#F1EEF2');

function drawPaintedFace(): Drawing {
  const whisker = shadePath(
    'M40 -52Q72 -52 64 -20L78 -8L68 2L82 26L66 28L72 58L52 52L42 76L26 44Q50 10 40 -52Z',
    WHISKERS,
    { depth: 7 },
  );
  return [
    outlinePath(
      createRectangle(-82, -100, 164, 200),
      createRadialGradient([
        [0, '#5E9A78'],
        [1, '#16342E'],
      ]),
      INK,
      4,
    ),
    shadePath(createSymmetricPath('M0 -84Q52 -82 52 -22L48 36Q34 82 0 84'), SKIN, {
      depth: 16,
      detail: drawStrokes(
        [
          [-28, -58, 28, -58, 2.6, -4],
          [-24, -47, 24, -47, 2.6, -3],
          [-38, 4, -12, 4, 3, 5],
          [-14, 68, 14, 68, 3, -3],
        ],
        SKIN.deep,
      ),
    }),
    addMirror(whisker),
    outlinePath('M-42 -16L-10 -8Q-28 4 -42 -16Z', '#FFFFFF', INK, 3),
    fillPath(createEllipse(-24, -8, 4.5), INK),
    shadePath('M-4 -14L-10 -30L-56 -42L-48 -22Z', WHISKERS, { depth: 3 }),
    shadePath('M-3 -14L-14 22L0 30L13 22L5 -14', SKIN, { depth: 7 }),
    drawStrokes([[-22, 58, 22, 58, 7, -7]], INK),
    addMirror(shadePath('M0 30Q24 20 38 42L54 40Q34 62 0 42Z', WHISKERS, { depth: 4 })),
    outlinePath(
      'M6 -14L18 -40L32 -38L52 -76L58 -48L80 -44L68 -18L78 10L52 8L40 26L28 8L12 6Z',
      '#1A1226',
      '#FFF1D6',
      3,
    ),
    drawLens(40, -16, 20, '#FF2E44'),
  ];
}

export function drawChairmanPortrait(): Drawing {
  const frame = createFrame([-12, -200, 110], [-16, -2, -7], 0.96);
  return [
    drawPlate(
      nestFrame(frame, [0, -116, -6]),
      'M-76 4L-62 -26 -38 -10 -24 -32 -12 -18 0 -42 12 -18 24 -32 38 -10 62 -26 76 4Z',
      14,
      BRASS,
    ),
    drawPlate(frame, createBoxOutline(212, 246, 8), 30, {
      ...BRASS,
      bevel: 7,
      hasRivets: true,
      decal: drawPaintedFace(),
    }),
    [-96, 96].map((x) =>
      [-112, 112].map((y) =>
        drawPlate(nestFrame(frame, [x, y, 8], [0, 0, 45]), createStar(0, 0, 28, 14), 10, BRASS),
      ),
    ),
  ];
}
