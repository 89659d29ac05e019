import {
  applyTransform,
  createTones,
  drawStrokes,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawSizedCopies } from '../../../parts/placement';
import { SNOW } from './materials';

export const WINDOW_LIGHT = '#FFD875';

export function drawPines(positions: string): Drawing {
  return drawSizedCopies(positions, [
    outlinePath(
      'M0 -100L16 -68H9L25 -38H15L33 -8H4V0H-4V-8H-33L-15 -38H-25L-9 -68H-16Z',
      '#24505A',
      '#141C38',
      3,
    ),
    fillPath(
      'M0 -100L8 -78L-2 -74L-15 -69ZM-7 -64L10 -52L-4 -46L-23 -40ZM-13 -34L12 -22L-8 -16L-30 -10Z',
      SNOW.base,
    ),
  ]);
}

export function drawCottages(positions: string): Drawing {
  return drawSizedCopies(positions, [
    outlinePath('M-50 0V-40L-24 -70L2 -40V0Z', '#B9705A', INK, 4),
    outlinePath('M2 0V-40H56V-4Z', '#6B4258', INK, 4),
    outlinePath('M16 -64V-86H28V-64Z', '#6B4258', INK, 4),
    outlinePath('M-26 -73H36L62 -38H2Z', SNOW.base, INK, 4),
    fillPath('M-33 -36h17v18h-17ZM12 -29h12v15h-12ZM34 -29h12v14h-12Z', WINDOW_LIGHT),
  ]);
}

/** Seen from behind, in greatcoat and helmet, with a shovel. */
export function drawSoldiers(positions: string): Drawing {
  const coat = createTones('#66713F');
  return drawSizedCopies(positions, [
    strokePath('M-8 -26L-14 -2M8 -26L15 -2', INK, 10),
    strokePath('M30 -4L36 -86', INK, 4),
    outlinePath('M28 -84L30 -104L39 -110L45 -102L44 -83Z', '#C9D4E0', INK, 3),
    shadePath('M-14 -78H14L34 -58L30 -50L16 -58L22 -22L-28 -20L-18 -54L-24 -44L-28 -52Z', coat, {
      depth: 9,
      lineWidth: 3.5,
    }),
    outlinePath('M10 -82Q-14 -86 -42 -82L-34 -76L-42 -68Q-14 -76 10 -74Z', '#DB3B36', INK, 2.5),
    shadePath('M-20 -83L-12 -89Q0 -108 12 -89L20 -83Q0 -77 -20 -83Z', coat, {
      depth: 4,
      lineWidth: 3.5,
    }),
  ]);
}

/** A drift of snow, centered on `x` and `y`. */
export function drawSnowbank(x: number, y: number, width: number, height: number): Drawing {
  const outline =
    'M-350 14Q-300 -6 -250 -14Q-200 -44 -120 -36Q-40 -56 50 -40Q150 -52 220 -22Q300 -14 350 12L270 20L300 30Q200 44 120 38Q40 56 -60 44Q-170 48 -220 30L-290 32L-270 22Z';
  const ripples = drawStrokes(
    [
      [-260, 8, -90, 14, 9, 5],
      [-30, 26, 150, 18, 8, 4],
      [120, -4, 270, 6, 8, -4],
      [-170, -14, 170, -14, 34, 3],
    ],
    SNOW.shadow,
  );
  return applyTransform(
    `translate(${x} ${y}) scale(${width / 700} ${height / 100})`,
    shadePath(outline, SNOW, { depth: 14, detail: ripples }),
  );
}
