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
  strokePath,
  type Drawing,
} from '@tokkun/art';

import type { Material } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';

interface FaceOptions {
  skin: Material;
  eye: Drawing;
  /** Drawn around (-10, 58). */
  mouth: Drawing;
  /** Curves above the eyes, which are at (-38, 2) and (26, 2). */
  brows: string;
  markings?: Drawing;
}

/** Every curse has a pupil shaped like a pen nib. */
const NIB_PUPIL = 'M0 17L-6-3L-3-15H3L6-3Z';

/** The inner corner is on the left, and the eye is about 90 wide. A tear of ink runs from it. */
export function drawBeastEye(color: string): Drawing {
  const opening = 'M-36 14L-14-6Q14-18 42-22Q40 8 16 18Q-8 24-36 14Z';
  const iris = createLinearGradient([
    [0, mixColors(color, INK, 0.3)],
    [0.5, color],
    [1, '#FFFFFF'],
  ]);
  return [
    drawGlow(4, 0, 78, 54, color, 0.75),
    fillPath(
      'M-52 24L-18-14Q20-28 68-40L50-18Q48 10 26 22L24 42Q28 54 20 55Q13 54 17 42L12 26Q-20 28-36 20Z',
      INK,
    ),
    fillPath(opening, iris),
    clipToPath(opening, [
      strokePath(createEllipse(4, -2, 18, 20), mixColors(color, INK, 0.45), 2.5),
      drawAt(4, -1, 0, 1, fillPath(NIB_PUPIL, INK)),
      fillPath(createEllipse(16, -8, 5, 4), '#FFFFFF'),
    ]),
  ];
}

/** The inner corner is on the left, and the eye is about 90 wide. */
export function drawLashedEye(color: string, scleraColor = '#FFFFFF'): Drawing {
  const opening = 'M-38 12Q-22-14 10-15Q30-16 42-12Q36 16 8 20Q-18 22-38 12Z';
  const iris = createLinearGradient([
    [0.1, mixColors(color, INK, 0.6)],
    [0.55, color],
    [1, '#FFFFFF'],
  ]);
  return [
    fillPath('M-40 8Q-20-36 56-38L44-8Z', mixColors(color, '#502080', 0.6), 0.45),
    fillPath(opening, scleraColor),
    clipToPath(opening, [
      outlinePath(createEllipse(3, -1, 20, 23), iris, INK, 2),
      drawAt(3, -2, 0, 0.9, fillPath(NIB_PUPIL, INK)),
      fillPath(createEllipse(-7, -5, 5.5, 4.5) + createEllipse(14, 9, 2.5), '#FFFFFF'),
    ]),
    fillPath('M-45 17Q-26-22 10-23Q36-24 60-34L50-19L62-18L40 4L38-9Q-12-20-45 17Z', INK),
    drawLines('M-16 21Q22 27 40 2M-28-16Q-6-34 28-31', 3.4),
    drawGlow(3, 6, 40, 30, color, 0.4),
  ];
}

/** A face in three-quarter view, turned to the left. It is 130 wide, with the chin at y = 90. */
export function drawFace({ skin, eye, mouth, brows, markings }: FaceOptions): Drawing {
  const outline =
    'M-58-60Q-67-22-61 0Q-66 22-55 44Q-40 72-18 89Q-10 93 4 87Q48 64 62 26L70-50Q10-110-58-60Z';
  const shade = mixColors(skin.base, skin.shadow, 0.7);
  return [
    outlinePath(
      outline,
      createLinearGradient([
        [0.3, skin.light],
        [1, skin.base],
      ]),
      skin.line,
      2.6,
    ),
    clipToPath(outline, [
      fillPath('M-70-14Q-30-18-12-28Q20-12 50-12Q54 20 38 42Q22 70-10 92L90 90V-110H-70Z', shade),
      markings,
    ]),
    fillPath('M-13 10Q-14 26-22 36L-12 41Q-7 32-13 10Z', shade),
    drawLines('M-15 20Q-18 30-23 36M-24 35L-13 42', 2.6, skin.line),
    drawAt(26, 2, -3, 0.6, eye),
    applyTransform('translate(-39 3) scale(-0.42 0.57)', eye),
    drawLines(brows, 4.6, skin.line),
    mouth,
  ];
}

/** Closed lips for `drawFace`. A positive `smile` lifts their corners. */
export function drawLips(color: string, smile: number): Drawing {
  const [left, right] = [`-28 ${59 - smile / 2}`, `10 ${59 - smile}`];
  return [
    fillPath(`M${left}L-18 54L-14 56L-8 53L${right}Q0 69-13 69Q-24 68 ${left}Z`, color),
    drawLines(`M${left}Q-12 64 ${right}`, 3),
    drawLines('M-18 65L-8 65', 2, '#FFFFFF', 0.8),
  ];
}
