import {
  createEllipse,
  createRectangle,
  createStar,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { createMaterial, drawForm, STEEL } from '../../../parts/form';
import { scatterAlongCurve } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';

export const TIMBER = createMaterial('#C07F45', '#FFD9A0');
export const CANVAS = createMaterial('#F6E3B4');

/** Every miniature in this file stands on the origin. */
export function drawTent(): Drawing {
  return [
    outlinePath('M-14 -48L36 -44L62 -4L18 2Z', CANVAS.shadow, CANVAS.line, 1.2),
    outlinePath('M-48 0Q-26 -22 -14 -48Q0 -20 18 2Z', CANVAS.base, CANVAS.line, 1.2),
    fillPath('M-28 0Q-18 -16 -14 -36Q-10 -14 0 1Z', '#FF9E3D'),
    strokePath('M-14 -48V-66M3 -46L33 0M20 -45L48 -2M-14 -48L-66 2', CANVAS.deep, 1.2),
    fillPath('M-14 -66L4 -61L-14 -55Z', '#58C070'),
  ];
}

export function drawExplorer(coatColor: string): Drawing {
  return [
    strokePath('M-3 -16L-9 0M3 -16L8 -8L7 0', '#3A2C4A', 5),
    strokePath('M-5 -30L-14 -34L-18 -44M5 -30L14 -32L19 -41', coatColor, 4.5),
    outlinePath('M-6 -34H6L9 -14H-9Z', coatColor, INK, 1.4),
    outlinePath(createEllipse(0, -40, 6), '#EDB88A', INK, 1.2),
    outlinePath('M-12 -43L-6 -45Q0 -56 6 -45L12 -43Z', CANVAS.base, INK, 1.2),
  ];
}

export function drawCottage(): Drawing {
  return [
    fillPath('M-22 0V-20L-10 -34L2 -20V0Z', '#FFF0D2'),
    fillPath('M2 0V-20H28V0Z', '#C5A6A8'),
    fillPath('M-12 -36H12V-43H18V-36L32 -18H1Z', '#C8483E'),
    fillPath('M-14 0V-13H-6V0Z', '#5A3444'),
    fillPath('M7 -14H13V-6H7ZM17 -14H23V-6H17Z', '#FFE066'),
  ];
}

export function drawShip(): Drawing {
  return [
    strokePath('M-10 -8V-62M14 -8V-52M-28 -12L-44 -20', TIMBER.deep, 2.5),
    outlinePath(
      'M-22 -56H0Q-6 -38 2 -20H-24Q-32 -38 -22 -56ZM6 -46H24Q19 -32 25 -20H6Q0 -32 6 -46Z',
      '#FFF8E6',
      CANVAS.line,
      1.2,
    ),
    outlinePath('M-32 -14L18 -12L20 -18H34L26 2H-20Z', TIMBER.shadow, INK, 1.4),
    drawLines('M-42 3L46 3', 5, '#FFFFFF'),
  ];
}

/** The head is buried at the origin, and the shaft points up. */
export function drawHarpoon(): Drawing {
  return [
    drawLines('M0 -96C34 -100 20 -50 58 -44', 4, CANVAS.base),
    fillPath(createStar(0, 0, 13, 5, 5), INK),
    drawForm('M-3 -96H3V-14L14 -26L7 0H-7L-14 -26L-3 -14Z', STEEL, 2),
    drawForm(createRectangle(-5, -94, 10, 50, 3), createMaterial('#D2603A'), 3),
    strokePath(createEllipse(0, -101, 6), STEEL.base, 3.5),
  ];
}

export function drawBirds(curve: string, count: number, scale: number, color: string): Drawing {
  return scatterAlongCurve(
    curve,
    count,
    scale,
    fillPath('M-16 -5Q-6 -10 0 -1Q7 -12 17 -9Q7 -6 1 5Q-6 -5 -16 -5Z', color, 1),
  );
}
