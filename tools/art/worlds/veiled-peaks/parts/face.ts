import {
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  type Drawing,
} from '@tokkun/art';

import { createMaterial, drawForm, type Material } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';

interface EyeStyle {
  iris: string;
  /** 1 is alert, and 0.6 is narrowed. */
  openness?: number;
  sclera?: string;
}

/** Skin takes rose shadows, because the usual violet turns a pale face grey. */
export function createSkin(base: string, rim?: string): Material {
  return {
    ...createMaterial(base, rim),
    shadow: mixColors(base, '#8C2C58', 0.42),
    deep: mixColors(base, '#7C2444', 0.6),
  };
}

/** A head in three-quarter view, facing left. The eyes are on y = 0, and the chin is at y = 84. */
export function drawFace(skin: Material, markings?: Drawing): Drawing {
  return [
    drawForm('M54-10Q76-26 78 0Q74 26 52 30Z', skin, 4, { lines: 'M60 14Q62-6 72-8' }),
    drawForm(
      'M-54-50Q-30-84 16-78Q62-66 62-14Q60 26 46 46Q18 72-14 84Q-24 82-32 70Q-48 48-55 24Q-57 12-53 0Q-59-24-54-50Z',
      skin,
      7,
      {
        pattern: [
          fillPath(
            'M-60-90H70V-6Q40-38 0-30Q-30-36-60-22ZM-15 6L-25 34L-10 39Q-18 26-15 6Z',
            skin.shadow,
            0.55,
          ),
          markings,
        ],
      },
    ),
    drawLines('M-16 12Q-20 26-26 34M-27 33L-14 39', 2.8, skin.line),
  ];
}

/** The inner corner is on the left, and the eye is about 54 wide. */
export function drawSharpEye({ iris, openness = 1, sclera = '#FFFFFF' }: EyeStyle): Drawing {
  const outline = 'M-24 9Q-14-10 4-12Q18-14 28-11Q24 10 4 13Q-12 14-24 9Z';
  const irisFill = createLinearGradient([
    [0.1, mixColors(iris, INK, 0.6)],
    [0.5, iris],
    [1, mixColors(iris, '#FFFFFF', 0.75)],
  ]);
  return [
    drawGlow(2, 0, 40, 28, iris, 0.45),
    applyTransform(`scale(1 ${openness})`, [
      fillPath(outline, sclera),
      clipToPath(
        outline,
        applyTransform(`scale(1 ${1 / openness})`, [
          outlinePath(createEllipse(1, -1, 11.5, 13.5), irisFill, INK, 1.4),
          fillPath(createEllipse(1, -2, 3.6, 7), INK),
          fillPath(createEllipse(-4, -4, 3.2), '#FFFFFF'),
        ]),
      ),
      fillPath('M-28 12Q-16-15 4-18Q22-19 38-21L29-9L24 4L24-9Q-8-13-28 12Z', INK),
      drawLines('M-12 13Q10 17 24 4', 2.8),
    ]),
  ];
}

/** Both eyes, placed for `drawFace`. */
export function drawEyePair(style: EyeStyle): Drawing {
  const eye = drawSharpEye(style);
  return [
    drawAt(21, 2, -3, 0.92, eye),
    applyTransform('translate(-37 3) rotate(3) scale(-0.6 0.86)', eye),
  ];
}
