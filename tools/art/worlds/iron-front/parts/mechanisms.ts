import {
  applyTransform,
  createEllipse,
  createPolygon,
  createRectangle,
  createStar,
  getPolarPoint,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { createLimb, drawSpineSegments, listSpineSamples } from '../../../parts/spines';
import {
  createFrame,
  getAnchor,
  nestFrame,
  type Anchor,
  type Frame,
  type Rotation,
} from './frames';
import { BRASS, IRON, STEEL, type Material } from './materials';
import { drawLathe, drawLimb, drawPlate } from './solids';
import { addVectors, getDistance, mixVectors } from './vectors';

export const SPIKE_PROFILE = '0 1, 0.35 0.9, 1 0.03';
const BALL_PROFILE = '-1 0.05, -0.87 0.5, -0.5 0.87, 0 1, 0.38 0.92, 0.71 0.71, 0.92 0.38, 1 0.02';

export function drawBall(anchor: Anchor, radius: number, material = IRON): Drawing {
  return drawLathe(createFrame(anchor, [], radius), BALL_PROFILE, {
    ...material,
    sideCount: radius < 20 ? 12 : 24,
  });
}

/** A hinge with a brass hub. */
export function drawJoint(
  anchor: Anchor,
  radius: number,
  rotation: Rotation = [-18, -8],
  material = IRON,
): Drawing {
  const frame = createFrame(anchor, rotation, radius / 40);
  const nut = outlinePath(createStar(0, 0, 10, 10, 3), BRASS.tones.shadow, INK, 2.5);
  return [
    drawLathe(frame, '-22 40, 14 40, 20 33', material),
    drawLathe(frame, '20 22, 26 22, 29 18', { ...BRASS, sideCount: 14, decal: nut }),
  ];
}

export function drawPiston(from: Anchor, to: Anchor, radius: number, material = BRASS): Drawing {
  return [
    drawLimb(from, to, radius * 0.52, STEEL),
    drawLimb(from, mixVectors(from, to, 0.56), radius, {
      ...material,
      profile: '0 1, 0.86 1, 0.86 1.25, 1 1.25',
    }),
  ];
}

/** A ribbed iron core in faceted armor that is widest near `from`. */
export function drawArmoredLimb(
  from: Anchor,
  to: Anchor,
  radius: number,
  material: Material,
): Drawing {
  const core = drawLimb(mixVectors(from, to, 0.74), to, radius * 0.5, {
    ...IRON,
    profile: '0 1, 0.2 1, 0.2 1.2, 0.36 1.2, 0.36 1, 0.52 1, 0.52 1.2, 0.68 1.2, 0.68 1, 1 1',
  });
  const cuff = drawLimb(from, to, radius, {
    ...BRASS,
    sideCount: 7,
    profile: '0.7 0.82, 0.76 0.8',
  });
  const armor = drawLimb(from, to, radius, {
    ...material,
    sideCount: 7,
    hasRivets: radius > 24,
    profile: '0 0.6, 0.1 1, 0.26 1.06, 0.265 0.94, 0.7 0.72',
  });
  return to[2] > from[2] ? [armor, cuff, core] : [core, cuff, armor];
}

interface HandPose {
  /** The bend at each knuckle in degrees, for the thumb and then each finger. */
  curls: readonly number[];
  /** 1 puts the thumb on the positive x side. */
  thumbSide: 1 | -1;
}

/** The palm is about 90 units wide and faces the z axis of `frame`, and the fingers point up. */
export function drawHand(
  frame: Frame,
  { curls, thumbSide }: HandPose,
  material: Material,
): Drawing {
  const scale = getDistance(frame([0, 0, 0]), frame([1, 0, 0]));
  const segments = curls.flatMap((curl, index) => {
    const isThumb = index === 0;
    const x = thumbSide * (isThumb ? 38 : 62.5 - index * 25);
    const y = isThumb ? 16 : -46 + Math.abs(x) * 0.2;
    let knuckle = nestFrame(frame, [x, y, -12], [0, 0, isThumb ? thumbSide * 68 : x * 0.62]);
    return (isThumb ? [40, 44] : [42, 32, 40]).map((length, segmentIndex, lengths) => {
      knuckle = nestFrame(knuckle, [0, 0, 0], [0, -curl]);
      const [start, end] = [getAnchor(knuckle, [0, 0, 0]), getAnchor(knuckle, [0, -length, 0])];
      knuckle = nestFrame(knuckle, [0, -length, 0]);
      const profile =
        segmentIndex === lengths.length - 1
          ? '0.08 0.9, 0.5 0.9, 1.1 0.08'
          : '0.1 0.9, 0.7 1.08, 0.9 0.9';
      const drawing = [
        drawBall(start, 10.5 * scale),
        drawLimb(start, end, 13.5 * scale, { ...material, sideCount: 6, profile }),
      ];
      return { depth: addVectors(start, end)[2] / 2, drawing };
    });
  });
  const pad = [
    outlinePath(createEllipse(0, -2, 17), IRON.tones.shadow, INK),
    outlinePath(createEllipse(0, -2, 9), BRASS.tones.base, INK, 2),
  ];
  const palm = drawPlate(frame, 'M-50 -36L-18 -48 18 -48 50 -36 46 20 24 48 -24 48 -46 20Z', 28, {
    ...material,
    bevel: 9,
    decal: pad,
  });
  return sortBy([{ depth: frame([0, 0, -12])[2], drawing: palm }, ...segments], 'depth').map(
    ({ drawing }) => drawing,
  );
}

/** `spine` is as `parseSpine` takes it. */
export function drawHose(spine: string, material = IRON, ribCount = 16): Drawing {
  const ribs = drawSpineSegments(spine, ribCount, (width) =>
    strokePath(`M0 ${-width / 2}Q5 0 0 ${width / 2}`, material.tones.line, 1.6),
  );
  return shadePath(createLimb(spine), material.tones, {
    depth: 5,
    detail: ribs,
    lineWidth: 2,
  });
}

export function drawChain(spine: string, linkCount: number): Drawing {
  return drawSpineSegments(spine, linkCount, (width, index) => {
    const link =
      index % 2
        ? `M${-width * 0.7} 0H${width * 0.7}`
        : createRectangle(-width * 0.8, -width / 2, width * 1.6, width, width / 2);
    return [
      strokePath(link, INK, width * 0.52),
      strokePath(link, index % 2 ? STEEL.tones.light : STEEL.tones.base, width * 0.28),
    ];
  });
}

/** A flat lattice girder along `spine`. */
export function drawLattice(spine: string, bayCount: number, { tones }: Material): Drawing {
  const samples = listSpineSamples(spine, bayCount + 1);
  const createRail = (getTurn: (index: number) => number): string =>
    createPolygon(
      samples.map(({ x, y, width, angle }, index) =>
        getPolarPoint([x, y], width / 2, angle + getTurn(index)),
      ),
    ).slice(0, -1);
  const braces =
    createRail((index) => (index % 2 ? 90 : -90)) + createRail((index) => (index % 2 ? -90 : 90));
  const rails = createRail(() => 90) + createRail(() => -90);
  return [
    strokePath(braces, tones.line, 5.5),
    strokePath(braces, tones.base, 2.6),
    strokePath(rails, tones.line, 9),
    strokePath(rails, tones.base, 5.5),
    strokePath(rails, tones.light, 1.6),
  ];
}

export function drawWheel(frame: Frame, radius: number, material: Material): Drawing {
  const spokes = range(0, 360, 30).map((angle) =>
    applyTransform(
      `rotate(${angle})`,
      outlinePath('M-6 0L-3.5 -80H3.5L6 0Z', material.tones.base, INK, 2),
    ),
  );
  const decal = [
    outlinePath(createEllipse(0, 0, 84), IRON.tones.deep, INK),
    spokes,
    strokePath(createEllipse(0, 0, 79), material.tones.base, 9),
  ];
  const wheelFrame = nestFrame(frame, [0, 0, 0], [], radius / 100);
  return [
    drawLathe(wheelFrame, '-34 108, -26 108, -26 100, -4 100, 0 95', {
      ...STEEL,
      sideCount: 28,
      decal,
    }),
    drawLathe(wheelFrame, '0 24, 10 24, 16 14', { ...BRASS, sideCount: 12 }),
  ];
}

/** The railway's badge, a winged wheel, 90 units across. */
export function drawBadge(frame: Frame): Drawing {
  const spokes = strokePath('M-9 0H9M0 -9V9M-6 -6L6 6M6 -6L-6 6', BRASS.tones.deep, 2);
  return [
    drawPlate(frame, 'M-46 -14L0 -5 46 -14 38 -2 30 -1 26 7 -26 7 -30 -1 -38 -2Z', 4, BRASS),
    drawLathe(frame, '0 13, 5 13', { ...BRASS, sideCount: 14, decal: spokes }),
  ];
}
