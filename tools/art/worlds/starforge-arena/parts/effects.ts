import { createEllipse, fillPath, type Drawing, type SpinePoint } from '@tokkun/art';

import { listSpineSamples } from '../../../parts/spines';
import { createRandom } from '../../../random';

/** An elliptical ring round the origin that is `width` thick on the left and tapers to the right. */
export function drawShockRing(
  radiusX: number,
  radiusY: number,
  width: number,
  color: string,
): Drawing {
  const innerArc = `A${radiusX - width / 2} ${radiusY - width / 3} 0 1 0 `;
  const hole = `M${radiusX} 0${innerArc}${width - radiusX} 0${innerArc}${radiusX} 0Z`;
  return fillPath(createEllipse(0, 0, radiusX, radiusY) + hole, color, 0.85);
}

/** Overlapping puffs along `spine`, for foam, steam and cloud. `colors` run from shadow to light. */
export function drawBillows(
  seed: number,
  count: number,
  spine: readonly SpinePoint[],
  colors: readonly string[],
): Drawing {
  const random = createRandom(seed);
  const puffs = listSpineSamples(spine, count).map(({ x, y, width }) => ({
    x,
    y: y + random(-0.25, 0.25) * width,
    radius: random(0.25, 0.5) * width,
  }));
  return colors.map((color, index) => {
    const inset = index * 0.2;
    const circles = puffs.map(({ x, y, radius }) =>
      createEllipse(
        Math.round(x - radius * inset * 0.4),
        y - radius * inset * 0.9,
        Math.round(radius * (1 - inset)),
      ),
    );
    return fillPath(circles.join(''), color);
  });
}
