import {
  applyTransform,
  clipToPath,
  createEllipse,
  fillPath,
  getPolarPoint,
  mixColors,
  outlinePath,
  sampleSpine,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { parseSpine } from '../../../parts/parsing';
import { createRandom } from '../../../random';
import { createFrame } from './frames';
import { SNOW, type Material } from './materials';
import { drawPlate } from './solids';

/** Cel-shaded steam or smoke along `spine`, as `parseSpine` takes it. */
export function drawPlume(spine: string, tones = SNOW, clusterCount = 9): Drawing {
  const random = createRandom(spine.length * 7);
  const clusters = range(clusterCount).map((index) => {
    const { x, y, width } = sampleSpine(
      parseSpine(spine),
      (1 - index / (clusterCount - 1)) ** 1.25,
    );
    const puffs = range(0, 360, 52).map((angle) =>
      createEllipse(
        ...getPolarPoint([x, y], width * random(0.2, 0.36), angle + random(-20, 20)),
        width * random(0.15, 0.28),
      ),
    );
    return { width, puffs: [...puffs, createEllipse(x, y, width * 0.26)] };
  });
  return [
    outlinePath(clusters.flatMap(({ puffs }) => puffs).join(''), tones.deep, tones.deep, 3),
    clusters.map(({ puffs, width }) =>
      [puffs.slice(3).join(''), puffs.slice(0, 3).join('')].map((path, index) => [
        fillPath(path, mixColors(tones.shadow, tones.deep, index * 0.45)),
        clipToPath(
          path,
          applyTransform(
            `translate(${-width * 0.08} ${-width * 0.15})`,
            fillPath(path, mixColors(tones.base, tones.shadow, index * 0.5)),
          ),
        ),
      ]),
    ),
  ];
}

/** Tumbling chunks. `chunks` holds triples of x, y and size. */
export function drawDebris(chunks: string, material: Material): Drawing {
  const random = createRandom(chunks.length);
  return parseSpine(chunks).map(([x, y, size]) => {
    const frame = createFrame(
      [x, y, 0],
      [random(-45, 20), random(-40, 30), random(0, 360)],
      size / 40,
    );
    return drawPlate(
      frame,
      `M-22 -8L${random(-8, 4).toFixed(0)} -20 22 -12 ${random(12, 26).toFixed(0)} 12 -12 18Z`,
      20,
      { ...material, bevel: 6 },
    );
  });
}
