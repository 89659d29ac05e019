import type { Equipment } from '@tokkun/contract';
import times from 'lodash/times';
import { Vector3 } from 'three';

import type { Material } from '../render/palette';
import type { Body } from '../rig/body';
import {
  BACK,
  DOWN,
  FORWARD,
  IN,
  OUT,
  UP,
  toLocal,
  toWorld,
  vector,
  type Frame,
  type Vec,
} from '../rig/space';

export interface Traits {
  /** The catalog's equipment that this is part of. */
  equipment?: readonly Equipment[];
  /** May touch or pass through the figure, as a cable or a mat does. */
  soft?: boolean;
  /** May run out of the picture. */
  backdrop?: boolean;
  /** Drawn partly transparent, so that the camera can look through it. */
  translucent?: boolean;
  /** Held in both hands, which must then not slide along it. */
  twoHanded?: boolean;
}

/** A cylinder runs along its frame's Y. */
export interface Solid extends Traits {
  shape: 'box' | 'cylinder' | 'sphere';
  frame: Frame;
  halfSize: Vector3;
  material: Material;
}

/** The bodies at a motion's keys, for props that are built around the movement. */
export interface Loop {
  start: Body;
  keys: Body[];
  /** How far through the loop this frame first appears, from 0 to 1. */
  phase: number;
}

/** A fixed solid, something that follows the body, or any list of these. */
export type Prop = Solid | ((body: Body, loop: Loop) => Prop) | readonly Prop[];

export function solidsOf(prop: Prop, body: Body, loop: Loop): Solid[] {
  if (typeof prop === 'function') return solidsOf(prop(body, loop), body, loop);
  return 'shape' in prop ? [prop] : prop.flatMap((part) => solidsOf(part, body, loop));
}

function withTraits(traits: Traits, props: Prop): Prop {
  return (body, loop) =>
    solidsOf(props, body, loop).map((solid) => ({
      ...solid,
      ...traits,
      equipment: [...(solid.equipment ?? []), ...(traits.equipment ?? [])],
    }));
}

export const equipment = (name: Equipment, ...parts: Prop[]): Prop =>
  withTraits({ equipment: [name] }, parts);
export const soft = (...parts: Prop[]): Prop => withTraits({ soft: true }, parts);
export const backdrop = (...parts: Prop[]): Prop => withTraits({ backdrop: true }, parts);
export const makeTranslucent = (...parts: Prop[]): Prop => withTraits({ translucent: true }, parts);
export const twoHanded = (...parts: Prop[]): Prop => withTraits({ twoHanded: true }, parts);

/** Negative inside. */
export function distanceTo({ shape, frame, halfSize }: Solid, point: Vector3): number {
  const local = toLocal(frame, point);
  if (shape === 'sphere') return local.length() - halfSize.x;
  const beyond =
    shape === 'box'
      ? local.set(Math.abs(local.x), Math.abs(local.y), Math.abs(local.z)).sub(halfSize)
      : local.set(Math.hypot(local.x, local.z), Math.abs(local.y), -Infinity).sub(halfSize);
  return Math.min(0, Math.max(beyond.x, beyond.y, beyond.z)) + beyond.max(new Vector3()).length();
}

const rims = (count: number, radius: number): Vec[] =>
  [-1, 1].flatMap((y) =>
    times(count, (index): Vec => {
      const angle = (2 * Math.PI * (index + 0.5)) / count;
      return [radius * Math.cos(angle), y, radius * Math.sin(angle)];
    }),
  );

const OUTLINES = {
  box: rims(4, Math.SQRT2),
  cylinder: rims(12, 1),
  sphere: [UP, DOWN, OUT, IN, FORWARD, BACK],
};

/** Points that mark how far a solid reaches. */
export function outlineOf({ shape, frame, halfSize }: Solid): Vector3[] {
  return OUTLINES[shape].map((point) => toWorld(frame, vector(point).multiply(halfSize)));
}
