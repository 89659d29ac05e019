import {
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  drawGlow,
  fillPath,
  mixColors,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { createMaterial, drawForm } from '../../../parts/form';

export const LANTERN_LIGHT = '#FF6A48';

export function drawAwning(): Drawing {
  return range(0, 11).map((index) => {
    const color = index % 2 ? '#F0D8B8' : '#D03440';
    const [back, front] = [196 + index * 58, 150 + index * 64];
    return [
      fillPath(
        `M${back} 410h58L${front + 64} 510H${front}Z`,
        createLinearGradient([
          [0, mixColors(color, '#281858', 0.75)],
          [1, mixColors(color, '#6848A8', 0.4)],
        ]),
      ),
      fillPath(`M${front} 510h64v34q-32 34-64 0Z`, color),
    ];
  });
}

export function drawLantern(): Drawing {
  const ribs = range(-40, 50, 16)
    .map((y) => `M-50 ${y}Q0 ${y + 12} 50 ${y}`)
    .join('');
  const paper = createEllipse(0, 0, 44, 56);
  return [
    drawGlow(0, 0, 150, 160, LANTERN_LIGHT, 0.7),
    strokePath('M0-90V90', '#401420', 3),
    fillPath(
      paper,
      createRadialGradient([
        [0, '#FFF0A8'],
        [0.5, '#FF7038'],
        [1, '#C81C34'],
      ]),
    ),
    clipToPath(paper, strokePath(ribs, '#901828', 1.5, 0.5)),
    fillPath('M-20-60h40v11h-40ZM-20 49h40v11h-40Z', '#30101C'),
    fillPath('M-3 72h6l5 36h-16Z', '#FFC048'),
  ];
}

export function drawStool(): Drawing {
  return [
    fillPath(
      'M-40 0H40L70 130H-50Z',
      createLinearGradient([
        [0, '#080418', 0.55],
        [1, '#080418', 0],
      ]),
    ),
    strokePath('M-26-160L-40 0M26-160L40 0M-34-60H34', '#140C24', 10),
    strokePath('M-23-160L-37 0M29-160L43 0', '#E8A070', 2),
    drawForm(createRectangle(-48, -186, 96, 32, 15), createMaterial('#D83848'), 9, {
      glints: 'M-34-178L24-180',
    }),
  ];
}
