import type { Material } from '../render/palette';
import { lerp } from '../rig/space';
import { SKULL } from './head';
import { mirrorMesh, plain, surfaceOf, type Mesh } from './mesh';

/** A shape on the left of the face: its bottom and top as `across` runs from -1 to 1 over `span`. */
interface Feature {
  material: Material;
  span: readonly [number, number];
  edges: (across: number) => readonly [number, number];
}

const COLUMNS = 12;
const ROWS = 4;

const upperLid = (across: number): number => 0.077 + 0.003 * across + 0.011 * (1 - across ** 4);
const lowerLid = (across: number): number => 0.074 + 0.003 * across - 0.013 * (1 - across ** 4);

function oval(material: Material, x: number, y: number, wide: number, tall: number): Feature {
  const half = (across: number): number => tall * Math.sqrt(1 - across * across);
  return {
    material,
    span: [x - wide, x + wide],
    edges: (across) => [y - half(across), y + half(across)],
  };
}

function stroke(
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

/** In the order they are painted. */
const FEATURES: Feature[] = [
  {
    material: 'white',
    span: [0.017, 0.064],
    edges: (across) => [lowerLid(across), upperLid(across)],
  },
  oval('iris', 0.038, 0.0755, 0.0125, 0.0145),
  oval('ink', 0.038, 0.078, 0.006, 0.009),
  oval('white', 0.043, 0.081, 0.0032, 0.0032),
  stroke('ink', [0.015, 0.067], (across) => upperLid(across) - 0.001, [0.0035, 0.0065]),
  stroke(
    'brow',
    [0.014, 0.064],
    (across) => 0.103 + 0.006 * across - 0.002 * across ** 2,
    [0.0055, 0.0025],
  ),
  stroke('lips', [0, 0.018], (across) => 0.023 + 0.0011 * (across + 1) ** 2, [0.0032, 0.002]),
];

function depthOfFace(x: number, y: number): number {
  let z = 0.13;
  for (let step = 0; step < 20; step++) z -= SKULL(x, y, z);
  return z;
}

function decal({ material, span, edges }: Feature, layer: number): Mesh {
  const [positions, normals, triangles]: [number[], number[], number[]] = [[], [], []];
  for (let column = 0; column <= COLUMNS; column++) {
    const x = lerp(...span, column / COLUMNS);
    for (let row = 0; row <= ROWS; row++) {
      const y = lerp(...edges((2 * column) / COLUMNS - 1), row / ROWS);
      const vertex = positions.push(x, y, depthOfFace(x, y) + 0.001 + 0.0003 * layer) / 3 - 1;
      normals.push(0, 0, 1);
      const beside = vertex - ROWS - 1;
      if (column > 0 && row > 0)
        triangles.push(beside - 1, vertex - 1, vertex, beside - 1, vertex, beside);
    }
  }
  return plain(surfaceOf(positions, normals, triangles), material);
}

/** Eyes, brows and a slight smile, as thin layers that lie on the skull. */
export function sculptFace(): Mesh[] {
  return FEATURES.map(decal).flatMap((mesh) => [mesh, mirrorMesh(mesh)]);
}
