import {
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRectangle,
  createTube,
  drawGlow,
  fillPath,
  formatPoint,
  getPolarPoint,
  INK,
  mixColors,
  sampleSpine,
  strokePath,
  type Drawing,
  type Paint,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { sampleCurve } from '../../../parts/curves';
import { BONE, drawForm, type Material } from '../../../parts/form';
import type { Area } from '../../../parts/geometry';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';

export const SLIT_PUPIL = 'M3 -20Q13 2 3 22Q-7 2 3 -20Z';
export const ROUND_PUPIL = createEllipse(2, 0, 8);
export const BAR_PUPIL = createRectangle(-13, -3, 32, 9, 4);

/** The inner corner is on the left, and the eye is about 80 wide. */
export function drawBeastEye(color: string, pupil = SLIT_PUPIL): Drawing {
  const outline = 'M-38 17Q-20 -12 38 -21Q40 18 4 23Q-20 24 -38 17Z';
  const iris = createLinearGradient([
    [0.1, mixColors(color, INK, 0.35)],
    [0.5, color],
    [1, '#FFFFF0'],
  ]);
  return [
    fillPath('M-58 30Q-28 -22 58 -34Q48 24 6 29Q-24 28 -58 30Z', INK),
    drawGlow(2, 4, 84, 56, color, 0.7),
    fillPath(outline, iris),
    clipToPath(outline, [strokePath(createEllipse(2, 0, 19), INK, 2, 0.45), fillPath(pupil, INK)]),
    drawLines('M-54 25Q-22 -16 56 -26', 11),
    fillPath(createEllipse(17, -6, 5, 4) + createEllipse(-10, 12, 2.5), '#FFFFFF'),
  ];
}

/** A row of fur locks rooted on `curve`. `angles` are the first and last lock's directions. */
export function drawLocks(
  curve: string,
  count: number,
  length: number,
  angles: readonly [first: number, last: number],
  material: Material,
): Drawing {
  const random = createRandom(curve.length + count);
  const createFade = (root: string, tip: string): Paint =>
    createLinearGradient(
      [
        [0, root, 0],
        [0.34, root],
        [1, tip],
      ],
      0,
    );
  const lock = [
    fillPath(
      'M0 -17C35 -26 72 -14 100 12C66 6 40 24 0 17Z',
      createFade(material.base, material.light),
      1,
    ),
    fillPath(
      'M8 4C40 4 66 -6 100 12C66 6 40 24 8 18Z',
      createFade(material.shadow, material.shadow),
      0.85,
    ),
    drawLines('M22 -20C50 -21 78 -9 102 14M26 18C52 14 74 5 102 13', 3.4, material.line, 1),
  ];
  return sampleCurve(curve, count).map(({ point, ratio }) =>
    drawAt(
      ...point,
      angles[0] + (angles[1] - angles[0]) * ratio + random(-9, 9),
      (length / 100) * random(0.78, 1.18),
      lock,
    ),
  );
}

/** A horn, tusk or trunk along `spine` ("x y width" triples), with `ridgeCount` growth rings. */
export function drawHorn(spine: string, material: Material, ridgeCount = 0): Drawing {
  const points = parseSpine(spine);
  const maxWidth = Math.max(...points.map(([, , width]) => width));
  const ridges = times(ridgeCount, (index) => {
    const { x, y, width, angle } = sampleSpine(points, (index + 0.5) / (ridgeCount + 1));
    const [start, control, end] = [-90, 0, 90].map((turn) =>
      formatPoint(getPolarPoint([x, y], width * (turn ? 0.58 : 0.3), angle + turn)),
    );
    const ridge = `M${start}Q${control} ${end}`;
    return [
      drawAt(-2, -3, 0, 1, drawLines(ridge, 4, material.light)),
      drawLines(ridge, 4, material.deep),
    ];
  });
  const highlight = createTube(
    points.map(([x, y, width], index) => [x - width * 0.2, y - width * 0.2, index && width * 0.14]),
  );
  return drawForm(createTube(points), material, maxWidth * 0.28, {
    pattern: [fillPath(highlight, '#FFFFFF', 0.45), ridges],
  });
}

/** Staggered scales that cover `area`, for use as a form's `pattern`. */
export function drawScales([left, top, right, bottom]: Area, size: number, color: string): Drawing {
  const random = createRandom(size);
  const arcs = range(top, bottom, size * 0.7).flatMap((y, rowIndex) =>
    range(left + ((rowIndex % 2) * size) / 2, right, size)
      .filter((x) => random(-0.6, 0.6) + Math.sin(x / 47) * Math.cos(y / 39) > 0.2)
      .map((x) => `M${x} ${y}q${size / 2} ${size * 0.8} ${size} 0`),
  );
  return strokePath(arcs.join(''), color, 1.8, 0.4);
}

/** The fetlock is at the origin, and the toes point down. */
export function drawHoof(material: Material): Drawing {
  return [
    drawForm('M0 -4L32 -6Q46 22 42 50L4 54Q10 24 0 -4Z', material, 10),
    drawForm('M-32 -6L4 -4Q4 28 -8 58L-50 50Q-48 18 -32 -6Z', material, 10, {
      glints: 'M-27 6Q-38 24 -38 44',
    }),
  ];
}

/** The root is at the origin, and the tip hooks down and to the left. */
export function drawClaw(material = BONE): Drawing {
  return drawForm('M-13 0Q0 -14 14 0C20 34 4 62 -26 80C-12 52 -12 28 -13 0Z', material, 7, {
    glints: 'M-3 2Q2 28 -8 52',
  });
}
