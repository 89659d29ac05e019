import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  createPolygon,
  fillPath,
  getPolarPoint,
  INK,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { createEvenGradient } from '../../../parts/gradients';
import { parseSpine } from '../../../parts/parsing';
import { drawParticles } from '../../../parts/particles';
import { BRASS, ENAMEL, IRON, SNOW, WOOD } from './materials';
import { drawCottages, drawPines } from './scenery';

export const RED_INK = '#FF3450';

export function drawBoardroomWindow(): Drawing {
  const archPath = 'M-286 250V-96A286 286 0 0 1 286 -96V250Z';
  const bars = range(180, 361, 18)
    .map((angle) =>
      createPolygon([getPolarPoint([0, -96], 150, angle), getPolarPoint([0, -96], 286, angle)]),
    )
    .join('');
  return [
    fillPath(archPath, createEvenGradient(['#27407E', '#7FB4E8', '#FFE2B0', '#FF8A4A'])),
    clipToPath(archPath, [
      drawParticles([-286, -380, 286, 200], 110, 4),
      strokePath(
        `${bars}${createEllipse(0, -96, 222)}${createEllipse(0, -96, 150)}M-286 20H286M-286 130H286`,
        BRASS.tones.deep,
        5,
      ),
    ]),
    strokePath(archPath, INK, 20),
    strokePath(archPath, BRASS.tones.base, 13),
    strokePath(archPath, BRASS.tones.light, 3),
  ];
}

export function drawDesk(): Drawing {
  return addContour(
    [
      shadePath('M-384 340H384L372 372H-372Z', WOOD.tones),
      shadePath('M-290 236H290L384 340H-384Z', SNOW, {
        depth: 0,
        detail: [
          fillPath('M-190 236H220L280 290H-170Z', SNOW.shadow),
          strokePath('M-340 300Q-100 250 60 290T360 280', INK, 7),
          strokePath('M-340 300Q-100 250 60 290T360 280', SNOW.base, 2.5),
        ],
      }),
      drawCottages('20 276 24, 60 326 30, 110 312 26, -290 286 24, 300 330 26'),
      drawPines('-20 270 26, 140 334 30, -320 326 30, 336 330 24, -256 264 22'),
    ],
    1.5,
  );
}

export function drawOrders(): Drawing {
  return parseSpine('-346 196 -30, -176 -330 24, 168 -334 -20, 352 150 26, 350 -60 -14').map(
    ([x, y, angle]) =>
      applyTransform(`translate(${x} ${y}) rotate(${angle})`, [
        shadePath('M-20 -30H24Q14 0 22 28L-22 32Q-30 0 -20 -30Z', ENAMEL.tones, { depth: 6 }),
        strokePath('M-14 -18H12M-16 -8H10M-16 2H2', IRON.tones.base, 2),
        strokePath(createEllipse(4, 17, 7), RED_INK, 3),
      ]),
  );
}
