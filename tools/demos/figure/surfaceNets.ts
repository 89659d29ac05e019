import { Vector3 } from 'three';

import { clamp, vector, type Vec } from '../rig/space';
import type { Field } from './fields';
import { surfaceOf, type Surface } from './mesh';

/** Meshes a field between two corners: one vertex in each cell that the surface crosses. */
export function surfaceNets(field: Field, low: Vec, high: Vec, cell: number): Surface {
  const counts = vector(high).sub(vector(low)).divideScalar(cell).ceil().addScalar(1);
  const [row, layer] = [counts.x, counts.x * counts.y];
  const pointAt = (index: number): Vector3 =>
    new Vector3(index % row, Math.floor((index % layer) / row), Math.floor(index / layer))
      .multiplyScalar(cell)
      .add(vector(low));

  const inside = new Uint8Array(layer * counts.z);
  for (let index = 0, distance = 0; index < inside.length; index++) {
    // Far from the surface, the last distance shows that this point is outside too.
    const isFar = index % row > 0 && distance > 4 * cell;
    distance = isFar ? distance - 2 * cell : field(...pointAt(index).toArray());
    inside[index] = Number(distance < 0);
  }

  const corners = [1, row, row + 1, layer, layer + 1, layer + row, layer + row + 1];
  const axes = [
    [1, row, layer],
    [row, layer, 1],
    [layer, 1, row],
  ] as const;
  const vertexOf = new Uint32Array(inside.length);
  const [positions, normals, triangles]: [number[], number[], number[]] = [[], [], []];
  for (let index = 0; index < inside.length - layer - row - 1; index++) {
    if (corners.every((corner) => inside[index + corner] === inside[index])) continue;
    const point = ontoSurface(field, pointAt(index).addScalar(cell / 2), cell);
    vertexOf[index] = positions.length / 3;
    positions.push(...point);
    normals.push(...gradient(field, point, cell));
    for (const [along, first, second] of axes) {
      if (inside[index] === inside[index + along]) continue;
      const quad = [0, first, first + second, 0, first + second, second].map(
        (back) => vertexOf[index - back] ?? 0,
      );
      triangles.push(...(inside[index] ? quad : quad.reverse()));
    }
  }
  return surfaceOf(positions, normals, triangles);
}

function ontoSurface(field: Field, point: Vector3, cell: number): Vector3 {
  for (let step = 0; step < 3; step++) {
    const distance = clamp(field(point.x, point.y, point.z), -cell, cell);
    point.addScaledVector(gradient(field, point, cell / 5), -distance);
  }
  return point;
}

function gradient(field: Field, { x, y, z }: Vector3, reach: number): Vector3 {
  return new Vector3(
    field(x + reach, y, z) - field(x - reach, y, z),
    field(x, y + reach, z) - field(x, y - reach, z),
    field(x, y, z + reach) - field(x, y, z - reach),
  ).normalize();
}
