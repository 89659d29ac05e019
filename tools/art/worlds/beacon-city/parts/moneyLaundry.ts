import {
  createEllipse,
  createRadialGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { sampleCurve } from '../../../parts/curves';
import { BRASS, createMaterial, drawForm } from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';

const NOTE = createMaterial('#8CDC98');

export function drawBanknote(): Drawing {
  return drawForm('M-23 0H23Q28 44 22 88H-24Q-18 44-23 0Z', NOTE, 6, {
    pattern: strokePath(
      `M-15 8H16Q20 44 15 80H-16Q-11 44-15 8Z${createEllipse(2, 44, 10, 14)}`,
      NOTE.deep,
      2,
    ),
  });
}

export function drawWashingLine(): Drawing {
  const notes = sampleCurve('M-320-322Q0-250 320-338', 8).map(({ point }, index) =>
    drawAt(...point, 12 * Math.cos(index * 2), 0.8, [
      drawBanknote(),
      drawForm('M-5-16H5L4 14H-4Z', BRASS, 2),
      fillPath('M0 98Q12 118 0 120Q-12 118 0 98Z', '#9CE0FF'),
    ]),
  );
  return [strokePath('M-366-334Q0-238 366-352', '#E8DCC8', 3), notes];
}

export function drawBubbles(): Drawing {
  return parseSpine('-336 10 20, -296 60 13, -330 112 26').map(([x, y, radius]) =>
    drawAt(x, y, 0, radius / 20, [
      outlinePath(
        createEllipse(0, 0, 20),
        createRadialGradient([
          [0.5, '#58A0D8'],
          [1, '#E8D0FF'],
        ]),
        '#D8F4FF',
        2,
      ),
      drawLines('M-13-2Q-12-12-2-13', 5, '#FFFFFF'),
    ]),
  );
}
