import {
  createEllipse,
  createRadialGradient,
  fillPath,
  outlinePath,
  type Drawing,
} from '@tokkun/art';

import { drawCopies, repeatAroundOrigin } from '../../../parts/placement';
import { drawInk } from '../../../parts/taperedLines';

export const MOONLIGHT = '#FFF0B0';
export const CRESCENT = 'M6-20A21 21 0 1 0 20 8A17 17 0 0 1 6-20Z';

export function drawEclipseHalo(): Drawing {
  return drawCopies('0 -64', [
    outlinePath(
      createEllipse(0, 0, 320),
      createRadialGradient([
        [0.55, '#08061E'],
        [0.68, '#1C1460'],
        [0.74, '#FFF0D0'],
        [0.77, '#A070F0'],
        [0.86, '#34208A'],
        [1, '#1C1460'],
      ]),
      MOONLIGHT,
      4,
    ),
    repeatAroundOrigin(60, drawInk('M232 0L274 0', MOONLIGHT, 3, 0.7)),
    repeatAroundOrigin(20, drawCopies('0 -294 40 0.75', fillPath(CRESCENT, MOONLIGHT))),
  ]);
}
