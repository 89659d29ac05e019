/** The x axis points right, y down, and z towards the viewer. */
export type Vector = readonly [x: number, y: number, z: number];

export function addVectors(first: Vector, second: Vector, secondScale = 1): Vector {
  const [x, y, z] = scaleVector(second, secondScale);
  return [first[0] + x, first[1] + y, first[2] + z];
}

export function scaleVector([x, y, z]: Vector, scale: number): Vector {
  return [x * scale, y * scale, z * scale];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return addVectors(first, second, -1);
}

/** A `ratio` of 0 gives `from`, and 1 gives `to`. */
export function mixVectors(from: Vector, to: Vector, ratio: number): Vector {
  return addVectors(from, subtractVectors(to, from), ratio);
}

export function sumVectors(vectors: readonly Vector[]): Vector {
  return vectors.reduce((total, vector) => addVectors(total, vector), [0, 0, 0]);
}

export function getCentroid(points: readonly Vector[]): Vector {
  return scaleVector(sumVectors(points), 1 / points.length);
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(...subtractVectors(to, from));
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct([x1, y1, z1]: Vector, [x2, y2, z2]: Vector): Vector {
  return [y1 * z2 - z1 * y2, z1 * x2 - x1 * z2, x1 * y2 - y1 * x2];
}

/** The zero vector is returned unchanged. */
export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (Math.hypot(...vector) || 1));
}
