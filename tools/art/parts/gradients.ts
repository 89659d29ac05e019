import {
  createLinearGradient,
  createRectangle,
  fillPath,
  type Drawing,
  type Gradient,
  type GradientStop,
} from '@tokkun/art';

/** A gradient through evenly spaced `colors`. */
export function createEvenGradient(colors: string[], angle = 90): Gradient {
  return createLinearGradient(
    colors.map((color, index) => [index / (colors.length - 1), color]),
    angle,
  );
}

/** Runs from opaque to transparent in the direction of `angle`. */
export function createFade(color: string, angle = 90): Gradient {
  return createLinearGradient(
    [
      [0, color],
      [1, color, 0],
    ],
    angle,
  );
}

export function fillGradient(path: string, topColor: string, bottomColor: string): Drawing {
  return fillPath(path, createEvenGradient([topColor, bottomColor]));
}

/** A full-width band with a vertical gradient. */
export function drawBand(top: number, bottom: number, stops: GradientStop[]): Drawing {
  return fillPath(createRectangle(0, top, 800, bottom - top), createLinearGradient(stops));
}

/** Fills the backdrop's full width between `top` and `bottom`. */
export function drawEvenBand(top: number, bottom: number, colors: string[]): Drawing {
  return fillPath(createRectangle(0, top, 800, bottom - top), createEvenGradient(colors));
}
