import { Box3, Vector3 } from 'three';

import type { Material } from '../render/palette';
import { frameAt, toWorld, type Vec } from '../rig/space';
import { volumesOf } from '../rig/volumes';
import { beam, block, disc, pair, rod, within } from './shapes';
import { backdrop, equipment, makeTranslucent, soft, type Prop } from './solid';

export const BENCH_TOP = 0.44;
export const PULL_UP_BAR = 2.25;
export const DIP_BARS = { height: 1.15, x: 0.27 };

/** Lies under the whole movement, with its top at floor level. */
export function mat(): Prop {
  return (_, { keys }) => {
    const used = new Box3().setFromPoints(keys.flatMap(volumesOf).map(({ centre }) => centre));
    const { x, z } = used.getSize(new Vector3());
    const size: Vec = [Math.max(0.72, x + 0.26), 0.012, Math.max(0.72, z + 0.26)];
    return backdrop(soft(block(used.getCenter(new Vector3()).setY(-0.008), size, 'mat')));
  };
}

/** A wall whose face is at the given z, or x, and which lies beyond it as seen from the origin. */
export function wall(
  face: { z: number } | { x: number },
  height = 2.3,
  material: Material = 'wall',
): Prop {
  const [distance, yaw] = 'z' in face ? [face.z, 0] : [face.x, 90];
  const panel = block(
    [0, height / 2, distance + Math.sign(distance) * 0.03],
    [1.2, height, 0.06],
    material,
  );
  return backdrop(within(frameAt([0, 0, 0], 0, yaw), panel));
}

/** A wall at `z` for views from its far side. Its material is lighter, so it stays visible when blended. */
export function createTranslucentWall(z: number): Prop {
  return makeTranslucent(wall({ z }, undefined, 'iron'));
}

/** `at` is the middle of its top. */
export function box([x, height, z]: Vec, { width = 0.6, depth = 0.45 } = {}): Prop {
  return equipment('box', block([x, height / 2, z], [width, height, depth], 'wood'));
}

/** An upright from the floor to `top`, on a foot that lies across it or along it. */
export function post([x, top, z]: Vec, foot: 'across' | 'along' = 'across'): Prop {
  return [
    beam([x, 0, z], [x, top, z]),
    block([x, 0.02, z], foot === 'across' ? [0.36, 0.04, 0.07] : [0.07, 0.04, 0.6]),
  ];
}

/** A cushion. `face` is the middle of its top, which `pitch` tips forward: at 90 it faces +Z. */
export function pad(face: Vec, { width = 0.28, length = 0.36, pitch = 0 } = {}): Prop {
  return within(frameAt(face, pitch), block([0, -0.03, 0], [width, 0.06, length], 'pad'));
}

/** `at` is the middle of its top. A `yaw` of 90 turns it crosswise, and `pitch` lowers its +Z end. */
export function flatBench(
  at: Vec = [0, BENCH_TOP, -0.35],
  { length = 1.15, yaw = 0, pitch = 0 } = {},
): Prop {
  const top: Vec = [0, at[1], 0];
  const legs = pair((sign) =>
    post(toWorld(frameAt(top, pitch), [0, -0.05, sign * length * 0.36]).toArray()),
  );
  return equipment(
    'bench',
    within(frameAt([at[0], 0, at[2]], 0, yaw), pad(top, { length, pitch }), legs),
  );
}

/** From the hip joints to the surface that the figure sits or lies on. */
export const HIP_DEPTH = 0.095;

/** The seat under `seated` and `reclined`, with a back at `back` degrees from level if given. */
export function seat({ back, height = BENCH_TOP }: { back?: number; height?: number } = {}): Prop {
  const base = [pad([0, height, 0.06], { width: 0.32 }), post([0, height - 0.05, 0.08])];
  if (back === undefined) return base;
  const spine = frameAt([0, height + HIP_DEPTH, 0], back);
  const brace = toWorld(spine, [0, -HIP_DEPTH - 0.085, -0.45]);
  return [
    base,
    within(spine, pad([0, -HIP_DEPTH - 0.008, -0.44], { length: 0.86 })),
    post(brace.toArray()),
    beam([0, 0.03, 0.08], [0, 0.03, brace.z]),
  ];
}

/** An adjustable bench, its back raised `back` degrees. */
export function inclineBench(back: number): Prop {
  return equipment('bench', seat({ back }));
}

interface RackSetting {
  z?: number;
  /** The height of the hooks. */
  hooks?: number;
  /** The height of the safety bars, for a lift that uses them. */
  safeties?: number;
  /** How far the safety bars run from the uprights towards the origin. */
  reach?: number;
}

/** Two uprights at `z`. */
export function rack({ z = -0.55, hooks = 1.35, safeties, reach = 0.7 }: RackSetting = {}): Prop {
  const tip = z - Math.sign(z) * reach;
  const safetyBar = (x: number, y: number): Prop => [
    rod([x, y, z], [x, y, tip], 0.018),
    block([x, y - 0.03, z], [0.075, 0.14, 0.075], 'trim'),
    block([x, y + 0.02, tip], [0.045, 0.08, 0.02], 'trim'),
  ];
  const upright = (sign: number): Prop => [
    post([0.56 * sign, hooks + 0.2, z], 'along'),
    block([0.56 * sign, hooks - 0.03, z], [0.045, 0.03, 0.2], 'steel'),
    safeties === undefined ? [] : safetyBar(0.56 * sign, safeties),
  ];
  return equipment('rack', backdrop(pair(upright)));
}

export function pullUpBar({ height = PULL_UP_BAR, z = 0 } = {}): Prop {
  const uprights = pair((sign) => post([0.68 * sign, height + 0.04, z], 'along'));
  return equipment('pull-up-bar', disc([0, height, z], 0.016, 1.36, 'steel'), backdrop(uprights));
}

export function dipBars(): Prop {
  const { height, x } = DIP_BARS;
  const rail = (sign: number): Prop => [
    rod([x * sign, height, -0.42], [x * sign, height, 0.3], 0.02),
    post([x * sign, height + 0.03, -0.42], 'along'),
  ];
  return equipment('dip-bars', pair(rail));
}
