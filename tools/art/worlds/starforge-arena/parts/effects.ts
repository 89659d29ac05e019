import {
  applyTransform,
  createEllipse,
  createLinearGradient,
  createStar,
  createTube,
  drawStrokes,
  fillPath,
  getPolarPoint,
  sampleSpine,
  type Drawing,
  type Gradient,
  type Point,
  type Segment,
  type SpinePoint,
} from '@tokkun/art';
import times from 'lodash/times';

import { createRandom } from '../../../random';

export type Bounds = readonly [left: number, top: number, right: number, bottom: number];

const FIRE_COLORS = ['#E8341C', '#FF8A1E', '#FFD447', '#FFFBE0'];

/** The stops are evenly spaced, from top to bottom. */
export function createVerticalGradient(...colors: string[]): Gradient {
  return createLinearGradient(colors.map((color, index) => [index / (colors.length - 1), color]));
}

/** Runs from opaque to transparent in the direction of `angle`. */
export function createFade(color: string, angle = 90): Gradient {
  return createLinearGradient(
    [
      [0, color],
      [1, color, 0],
    ],
    angle,
  );
}

/** Draws a copy of `drawing` under each of `transforms`. */
export function drawCopies(transforms: readonly string[], drawing: Drawing): Drawing {
  return transforms.map((transform) => applyTransform(transform, drawing));
}

export function drawGlint(x: number, y: number, radius: number, color = '#FFF3C4'): Drawing {
  return [
    fillPath(createStar(x, y, radius * 0.55, radius / 5, 8), color, 1),
    fillPath(createStar(x, y, radius, radius / 7), '#FFFFFF', 1),
  ];
}

export function drawSpecks(
  seed: number,
  count: number,
  bounds: Bounds,
  color: string,
  maxRadius = 2,
): Drawing {
  const random = createRandom(seed);
  const [left, top, right, bottom] = bounds;
  const specks = times(count, () =>
    createEllipse(random(left, right), random(top, bottom), random(maxRadius / 3, maxRadius)),
  );
  return fillPath(specks.join(''), color, 0.9);
}

/** Streaks that point away from `center`, between the two radii. */
export function drawBurst(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  count: number,
  color: string,
): Drawing {
  const random = createRandom(count);
  const range = (outerRadius - innerRadius) * 0.4;
  const streaks = times(count, (index): Segment => {
    const angle = ((index + random(0, 0.8)) * 360) / count;
    return [
      ...getPolarPoint(center, innerRadius + random(0, range), angle),
      ...getPolarPoint(center, outerRadius - random(0, range), angle),
      random(3, 8),
    ];
  });
  return drawStrokes(streaks, color, 0.9);
}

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

function createFlame(
  [startX, startY, endX, endY, width, bend = 0]: Segment,
  scale: number,
): string {
  const angle = (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
  const length = Math.hypot(endX - startX, endY - startY);
  const reach = 0.35 + 0.65 * scale;
  const spine = [0.8, 1, 0.8, 0.45, 0.2, 0].map((widthRatio, index): SpinePoint => {
    const ratio = (index / 5) * reach;
    const axisPoint = getPolarPoint([startX, startY], length * ratio, angle);
    return [
      ...getPolarPoint(axisPoint, bend * Math.sin(ratio * Math.PI * 2), angle + 90),
      width * widthRatio * scale,
    ];
  });
  return createTube(spine);
}

/** S-curved tongues that merge into one fire. `colors` run from its edge to its core. */
export function drawFlames(tongues: readonly Segment[], colors = FIRE_COLORS): Drawing {
  return colors.map((color, index) =>
    tongues.map((tongue) => fillPath(createFlame(tongue, 1 - index / colors.length), color)),
  );
}

/** Overlapping puffs along `spine`, for foam, steam and cloud. `colors` run from shadow to light. */
export function drawBillows(
  seed: number,
  count: number,
  spine: readonly SpinePoint[],
  colors: readonly string[],
): Drawing {
  const random = createRandom(seed);
  const puffs = times(count, (index) => {
    const { x, y, width } = sampleSpine(spine, index / (count - 1));
    return { x, y: y + random(-0.25, 0.25) * width, radius: random(0.25, 0.5) * width };
  });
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
