import {
  applyBlur,
  createRadialGradient,
  createRectangle,
  drawGlow,
  fillPath,
  type Drawing,
} from '@tokkun/art';

import { drawForm, type Material } from './form';
import { drawBand } from './gradients';
import { drawLines } from './taperedLines';

export function drawHaze(top: number, bottom: number, color: string, opacity: number): Drawing {
  return drawBand(top, bottom, [
    [0, color, 0],
    [0.7, color, opacity],
    [1, color, 0],
  ]);
}

export function drawGlowingHaze(y: number, color: string, opacity = 0.5): Drawing {
  return [
    drawGlow(160, y, 460, 60, color, opacity),
    drawGlow(660, y + 26, 420, 50, color, opacity),
  ];
}

export function drawFog(
  curves: string,
  thickness: number,
  color: string,
  opacity: number,
): Drawing {
  return applyBlur(thickness / 7, drawLines(curves, thickness, color, opacity));
}

/** A cel-shaded bank of cloud, 240 wide, that gives a giant its scale. */
export function drawMist(material: Material): Drawing {
  return drawForm(
    'M-124 12Q-96 10-84-2Q-76-22-52-14Q-44-44-10-34Q16-48 34-20Q62-28 72-4Q92 10 126 8Q84 26 40 18Q0 30-40 20Q-84 26-124 12Z',
    material,
    9,
    {
      lines: 'M-52-14C-30-14-30 10-48 6M34-20C10-20 10 8 30 4',
    },
  );
}

export interface VignetteStyle {
  /** The gradient is the ellipse inside this path's bounding box. */
  outline: string;
  /** The fraction of the radius that stays clear. */
  clearRatio: number;
  edgeOpacity: number;
}

const DEFAULT_VIGNETTE: VignetteStyle = {
  outline: createRectangle(-260, -360, 1320, 2160),
  clearRatio: 0.5,
  edgeOpacity: 0.75,
};

export function drawVignette(
  color = '#080620',
  { outline, clearRatio, edgeOpacity } = DEFAULT_VIGNETTE,
): Drawing {
  return fillPath(
    outline,
    createRadialGradient([
      [clearRatio, color, 0],
      [1, color, edgeOpacity],
    ]),
  );
}
