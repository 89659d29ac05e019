import {
  createEllipse,
  createRadialGradient,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { BRASS, drawForm } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';

export function drawClockHalo(): Drawing {
  const ticks = range(0, 360, 6).map((angle) =>
    drawAt(
      0,
      0,
      angle,
      1,
      strokePath(angle % 30 ? 'M0-150V-158' : 'M0-132V-158', '#303088', angle % 30 ? 2 : 7),
    ),
  );
  return drawAt(0, -196, 0, 1, [
    outlinePath(
      createEllipse(0, 0, 172),
      createRadialGradient([
        [0.3, '#5860D0'],
        [0.72, '#C8DCFF'],
        [1, '#FFFFFF'],
      ]),
      BRASS.base,
      8,
    ),
    ticks,
    drawForm('M-5 0V-136L-13-146L0-188L13-146L5-136V0Z', BRASS, 3),
  ]);
}

export function drawHourHand(): Drawing {
  return drawAt(0, -196, 120, 1, drawForm('M-7 0V-128L-22-140L0-190L22-140L7-128V0Z', BRASS, 5));
}
