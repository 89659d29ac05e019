import type { Material } from '../render/palette';
import { lerp } from '../rig/space';
import type { Field } from './fields';
import { mirrorMesh, plain, surfaceOf, type Mesh } from './mesh';

/** A shape on the left of the face: its bottom and top as `across` runs from -1 to 1 over `span`. */
export interface Feature {
  material: Material;
  span: readonly [number, number];
  edges: (across: number) => readonly [number, number];
}

const COLUMNS = 12;
const ROWS = 4;

export function createOval(
  material: Material,
  x: number,
  y: number,
  wide: number,
  tall: number,
): Feature {
  const half = (across: number): number => tall * Math.sqrt(1 - across * across);
  return {
    material,
    span: [x - wide, x + wide],
    edges: (across) => [y - half(across), y + half(across)],
  };
}

export function createStroke(
  material: Material,
  span: Feature['span'],
  line: (across: number) => number,
  [inner, outer]: Feature['span'],
): Feature {
  return {
    material,
    span,
    edges: (across) => [line(across), line(across) + lerp(inner, outer, (across + 1) / 2)],
  };
}

function getFaceDepth(skull: Field, x: number, y: number): number {
  let z = 0.13;
  for (let step = 0; step < 20; step++) z -= skull(x, y, z);
  return z;
}

function createDecal(skull: Field, { material, span, edges }: Feature, layer: number): Mesh {
  const [positions, normals, triangles]: [number[], number[], number[]] = [[], [], []];
  for (let column = 0; column <= COLUMNS; column++) {
    const x = lerp(...span, column / COLUMNS);
    for (let row = 0; row <= ROWS; row++) {
      const y = lerp(...edges((2 * column) / COLUMNS - 1), row / ROWS);
      const vertex =
        positions.push(x, y, getFaceDepth(skull, x, y) + 0.001 + 0.0003 * layer) / 3 - 1;
      normals.push(0, 0, 1);
      const beside = vertex - ROWS - 1;
      if (column > 0 && row > 0)
        triangles.push(beside - 1, vertex - 1, vertex, beside - 1, vertex, beside);
    }
  }
  return plain(surfaceOf(positions, normals, triangles), material);
}

/** Both halves of the face, as thin layers that lie on `skull`. */
export function sculptFace(skull: Field, features: Feature[]): Mesh[] {
  return features
    .map((feature, layer) => createDecal(skull, feature, layer))
    .flatMap((mesh) => [mesh, mirrorMesh(mesh)]);
}
