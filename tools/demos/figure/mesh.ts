import type { Muscle } from '@tokkun/contract';
import type { Vector3 } from 'three';

import type { Material } from '../render/palette';
import type { Side } from '../rig/space';

/** An area of one colour. */
export interface Patch {
  material: Material;
  muscle?: Muscle;
  /** The half of the body that `muscle` is on. */
  side?: Side;
  /** Patches with different outlines have a line drawn between them. */
  outline?: number;
}

export interface Surface {
  positions: Float32Array;
  normals: Float32Array;
  /** Three vertices for each triangle, anticlockwise from outside. */
  triangles: Uint32Array;
}

export interface Mesh extends Surface {
  patches: Patch[];
  /** For each triangle, its index in `patches`. */
  patchOf: Uint8Array;
}

export function surfaceOf(
  positions: ArrayLike<number>,
  normals: ArrayLike<number>,
  triangles: ArrayLike<number>,
): Surface {
  return {
    positions: Float32Array.from(positions),
    normals: Float32Array.from(normals),
    triangles: Uint32Array.from(triangles),
  };
}

export function plain(surface: Surface, material: Material): Mesh {
  return {
    ...surface,
    patches: [{ material }],
    patchOf: new Uint8Array(surface.triangles.length / 3),
  };
}

export function mirrorMesh(mesh: Mesh): Mesh {
  const flipX = (value: number, index: number): number => (index % 3 === 0 ? -value : value);
  return {
    patches: mesh.patches,
    positions: mesh.positions.map(flipX),
    normals: mesh.normals.map(flipX),
    triangles: mesh.triangles.toReversed(),
    patchOf: mesh.patchOf.toReversed(),
  };
}

/** Vector3's own `toArray` serves every kind of array, which makes it several times slower. */
export function store(values: Float32Array, offset: number, { x, y, z }: Vector3): void {
  values[offset] = x;
  values[offset + 1] = y;
  values[offset + 2] = z;
}
