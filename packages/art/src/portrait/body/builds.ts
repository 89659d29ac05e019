import { formatPoint, type Point } from '../../paths';

export interface Build {
  label: string;
  /** The body's scale about the base of the neck. */
  scale: Point;
  /** How far each side of the waist is outside the athletic build's. */
  waistOffset: number;
  handScale: number;
}

const NECK_BASE: Point = [14, 140];

export const HERO_BUILDS = {
  slim: { label: 'Slim', scale: [0.83, 1], waistOffset: -3, handScale: 0.9 },
  athletic: { label: 'Athletic', scale: [0.97, 1], waistOffset: 0, handScale: 1 },
  sturdy: { label: 'Sturdy', scale: [1.12, 1], waistOffset: 24, handScale: 1.08 },
} satisfies Record<string, Build>;

export const BUILDS = {
  ...HERO_BUILDS,
  small: { label: 'Small', scale: [0.7, 0.84], waistOffset: 12, handScale: 0.76 },
  lanky: { label: 'Lanky', scale: [0.76, 1.1], waistOffset: 0, handScale: 0.96 },
  stout: { label: 'Stout', scale: [1.16, 1], waistOffset: 52, handScale: 1.08 },
  giant: { label: 'Giant', scale: [1.3, 1.06], waistOffset: 8, handScale: 1.24 },
} satisfies Record<string, Build>;

export type BuildId = keyof typeof BUILDS;

export function scaleToBuild([x, y]: Point, buildId: BuildId): Point {
  const [scaleX, scaleY] = BUILDS[buildId].scale;
  return [NECK_BASE[0] + (x - NECK_BASE[0]) * scaleX, NECK_BASE[1] + (y - NECK_BASE[1]) * scaleY];
}

export function getBuildTransform(buildId: BuildId): string {
  return `translate(${formatPoint(scaleToBuild([0, 0], buildId))}) scale(${BUILDS[buildId].scale.join(' ')})`;
}
