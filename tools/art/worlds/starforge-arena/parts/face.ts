import {
  clipToPath,
  createEllipse,
  createTones,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { createEvenGradient } from '../../../parts/gradients';
import { drawTaperedArcs } from '../../../parts/taperedLines';

const EYE_OUTLINE = 'M-28 9Q-10-14 32-17Q31 10 8 15Q-12 17-28 9Z';

/** A glaring eye about 60 units wide, with its inner corner on the left. */
export function drawEye(irisColor: string, scleraColor = '#FFFFFF'): Drawing {
  const iris = createTones(irisColor);
  return [
    outlinePath(EYE_OUTLINE, scleraColor, INK, 2),
    clipToPath(EYE_OUTLINE, [
      outlinePath(
        createEllipse(1, -1, 13, 15),
        createEvenGradient([iris.deep, iris.base, iris.light]),
        iris.line,
        2,
      ),
      fillPath(createEllipse(1, -1, 4.5, 8), INK),
      strokePath('M-28 9Q-10-14 32-17', iris.deep, 11, 0.3),
      fillPath(createEllipse(-5, -3, 3.6) + createEllipse(7, 7, 1.8), '#FFFFFF'),
    ]),
    fillPath('M-33 13Q-14-18 38-23L33-5L30-14Q-8-11-33 13Z', INK),
  ];
}

/** An eye that is lit from within, with the same outline as `drawEye`. */
export function drawGlowingEye(color: string): Drawing {
  return [
    strokePath(EYE_OUTLINE, INK, 10),
    drawGlow(2, 0, 48, 34, color, 0.9),
    outlinePath(EYE_OUTLINE, '#FFFFFF', color, 4),
    drawTaperedArcs('M14-6Q52-16 74-50', color, 9, 0.9),
  ];
}

/** `teeth` and `tongue` are paths, which are clipped to `outline`. */
export function drawMouth(outline: string, teeth: string, tongue: string): Drawing {
  return [
    fillPath(outline, createEvenGradient(['#24061A', '#7C1636'])),
    clipToPath(outline, [
      outlinePath(tongue, '#F0607C', '#8E1F45'),
      outlinePath(teeth, '#FFFBF0', '#5A4668', 1.6),
    ]),
    strokePath(outline, INK, 3.4),
  ];
}
