import {
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createTones,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { drawAt } from '../../../parts/placement';

const EYE_SHAPES = {
  sly: {
    outline: 'M-26 8Q-12-8 6-10Q20-11 31-10Q26 8 8 11Q-10 13-26 8Z',
    lash: 'M-31 11Q-16-13 6-15Q22-16 41-19L30-5Q18-8 6-7Q-12-5-31 11Z',
    irisRadius: 10,
  },
  wild: {
    outline: 'M-26 8Q-16-16 6-18Q22-18 31-10Q30 14 6 17Q-14 18-26 8Z',
    lash: 'M-30 11Q-20-20 6-23Q24-23 38-16L31-4Q22-15 6-15Q-14-13-30 11Z',
    irisRadius: 8,
  },
};

/** About 60 wide, with the inner corner on the left. */
export function drawVillainEye(
  shape: keyof typeof EYE_SHAPES,
  irisColor: string,
  scleraColor = '#FFFFFF',
): Drawing {
  const { outline, lash, irisRadius } = EYE_SHAPES[shape];
  const { base, deep, light } = createTones(irisColor);
  const iris = createLinearGradient([
    [0.1, deep],
    [0.5, base],
    [1, light],
  ]);
  return [
    outlinePath(outline, scleraColor, INK, 1.8),
    clipToPath(outline, [
      outlinePath(createEllipse(2, -1, irisRadius, irisRadius * 1.25), iris, deep, 1.6),
      fillPath(createEllipse(2, -1, irisRadius * 0.3, irisRadius * 0.6), INK),
      drawAt(0, 5, 0, 1, fillPath(lash, '#40287C', 0.3)),
    ]),
    fillPath(lash, INK),
    drawGlow(2, 3, 22, 15, irisColor, 0.45),
    fillPath(createEllipse(-3, -3, 2.6), '#FFFFFF'),
  ];
}

/** Places `eye` twice on a face that is turned to the left and about 125 wide. */
export function drawTurnedEyes(eye: Drawing): Drawing {
  return [drawAt(20, 0, -3, 0.92, eye), applyTransform('translate(-41 1) scale(-0.6 0.86)', eye)];
}

/** Clenched teeth that fill `outline` and meet along `biteLine`. */
export function drawGrin(outline: string, biteLine: string): Drawing {
  return [
    outlinePath(
      outline,
      createLinearGradient([
        [0.1, '#B8B0DC'],
        [0.5, '#FFFFFF'],
      ]),
      INK,
      3,
    ),
    clipToPath(outline, strokePath(biteLine, '#40305C', 1.8)),
  ];
}

/** An open mouth. `teeth` and `tongue` are outlines, clipped to `outline`. */
export function drawShout(outline: string, teeth: string, tongue: string): Drawing {
  return [
    drawMouth(outline, '#8C1838'),
    clipToPath(outline, [
      outlinePath(tongue, '#F0647C', '#701030', 2),
      outlinePath(teeth, '#FFFFFF', INK, 1.6),
    ]),
    strokePath(outline, INK, 3),
  ];
}
