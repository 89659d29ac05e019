/** A square of samples, twice as fine as the picture. */
export interface Canvas {
  size: number;
  /** Metres towards the eye. */
  depth: Float32Array;
  colour: Int32Array;
  /** Samples of different regions have a line between them. The low bits hold a `KIND`. */
  region: Int32Array;
  /** For each row, the first and last columns drawn on, so that empty space costs nothing. */
  firstDrawn: Int32Array;
  lastDrawn: Int32Array;
}

export const KIND = { empty: 0, mat: 1, prop: 2, figure: 3 } as const;
export const KIND_BITS = 3;

const FAR = -99;

export function createCanvas(size: number): Canvas {
  return {
    size,
    depth: new Float32Array(size * size).fill(FAR),
    colour: new Int32Array(size * size),
    region: new Int32Array(size * size),
    firstDrawn: new Int32Array(size).fill(size),
    lastDrawn: new Int32Array(size).fill(-1),
  };
}

export function clearCanvas({ size, depth, region, firstDrawn, lastDrawn }: Canvas): void {
  firstDrawn.forEach((first, row) => {
    const end = row * size + (lastDrawn[row] ?? 0) + 1;
    depth.fill(FAR, row * size + first, end);
    region.fill(KIND.empty, row * size + first, end);
  });
  firstDrawn.fill(size);
  lastDrawn.fill(-1);
}
