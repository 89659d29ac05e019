import {
  createEllipse,
  fillPath,
  getPolarPoint,
  mixColors,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';

export const SEA = createMaterial('#1FA8DC', '#9CFFF4');
export const FOAM = {
  ...createMaterial('#F4FFFF'),
  shadow: '#9CDCF0',
  deep: '#58A8D8',
  line: '#1C5A94',
};

const SURFACE =
  'M-360 10Q-320 6-300-22Q-270 8-220-4Q-190-12-176-36Q-140 4-90-6Q-60-12-44-30Q-10 6 50-4Q84-10 100-34Q136 4 190-6Q220-14 236-32Q262 2 300-4Q318-8 326-20Q336 6 362 10';

/** A breaker, 300 wide and 190 high, that stands on the origin and curls to the right. */
export function drawWave(water = SEA): Drawing {
  return [
    drawForm(
      'M-150 20C-90 10-80-60-50-120C-20-180 60-196 104-150Q124-124 112-96C96-128 50-124 44-80C40-30 90 6 150 20Q0 50-150 20Z',
      water,
      22,
      {
        pattern: drawLines(
          'M-100 16C-50-10-60-90-10-130M-50 22C-20-20-30-100 30-134M10 24C-10-30-4-100 50-126M80 22C20-10 10-70 36-104',
          7,
          water.light,
          0.9,
        ),
      },
    ),
    drawForm(
      'M-66-88Q-68-124-46-138Q-44-166-14-170Q0-196 30-188Q60-200 82-180Q116-178 122-150Q146-128 132-92Q126-112 114-114Q120-92 100-74Q104-102 88-112Q88-96 70-90Q78-120 58-132Q46-116 34-136Q20-116 8-138Q-4-112-18-130Q-22-100-40-114Q-46-90-66-88Z',
      FOAM,
      8,
    ),
  ];
}

/** A patch of choppy sea, 720 wide and 100 high, centred on the origin. */
export function drawSeaPatch(water = SEA): Drawing {
  const random = createRandom(4);
  const holes = times(70, () =>
    createEllipse(random(-350, 350), random(6, 26), random(7, 20), random(3, 6)),
  );
  return drawForm(
    `${SURFACE}Q320 30 270 32L296 42Q200 58 130 54L150 62Q0 74-140 60L-116 54Q-220 56-290 40L-262 32Q-320 30-360 10Z`,
    water,
    14,
    {
      pattern: [
        strokePath(SURFACE, water.light, 58, 0.7),
        strokePath(SURFACE, FOAM.base, 30),
        fillPath(holes.join(''), mixColors(water.base, water.light, 0.3)),
      ],
      glints: 'M-220 36Q-160 48-100 38M-40 46Q30 56 90 44M150 36Q200 44 240 32',
    },
  );
}

/** Drops that fly outwards from the left side of `curve`, up to `distance` away. */
export function drawSpray(curve: string, count: number, distance: number): Drawing {
  const random = createRandom(count + distance);
  const drop = fillPath('M-16 0L4-5C13-6 13 6 4 5Z', '#E8FFFF');
  return sampleCurve(curve, count).map(({ point, angle }) => {
    const direction = angle - 90 + random(-24, 24);
    return drawAt(
      ...getPolarPoint(point, random(0, distance), direction),
      direction,
      random(0.35, 1.1),
      drop,
    );
  });
}
