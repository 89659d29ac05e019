import { createEllipse, fillPath, type Drawing } from '@tokkun/art';
import times from 'lodash/times';

import { createRandom } from '../random';
import { drawForm, type Material } from './form';
import type { Area, Interval } from './geometry';
import { drawAt } from './placement';

function createDots(
  seed: number,
  count: number,
  [left, top, right, bottom]: Area,
  radii: Interval,
): string {
  const random = createRandom(seed);
  return times(count, () =>
    createEllipse(random(left, right), random(top, bottom), random(...radii)),
  ).join('');
}

/** Snowflakes, stars, embers or dust, seeded by `count`. */
export function drawParticles(
  area: Area,
  count: number,
  maxRadius: number,
  color = '#FFFFFF',
): Drawing {
  return fillPath(createDots(count, count, area, [maxRadius * 0.35, maxRadius]), color, 0.85);
}

/** Like `drawParticles`, but brighter and with a `seed` of its own. */
export function drawSpecks(
  seed: number,
  count: number,
  area: Area,
  color: string,
  maxRadius = 2,
): Drawing {
  return fillPath(createDots(seed, count, area, [maxRadius / 3, maxRadius]), color, 0.9);
}

/** Each mote has an opacity of its own. */
export function drawMotes(count: number, [left, top, right, bottom]: Area, color: string): Drawing {
  const random = createRandom(count);
  return times(count, () =>
    fillPath(
      createEllipse(random(left, right), random(top, bottom), random(1, 3)),
      color,
      random(0.3, 0.9),
    ),
  );
}

export function drawShards(
  seed: number,
  count: number,
  [left, top, right, bottom]: Area,
  material: Material,
): Drawing {
  const random = createRandom(seed);
  const shard = drawForm('M-14-8L6-13L16 2L4 12L-11 8Z', material, 6);
  return times(count, () =>
    drawAt(random(left, right), random(top, bottom), random(0, 360), random(0.4, 1.2), shard),
  );
}
