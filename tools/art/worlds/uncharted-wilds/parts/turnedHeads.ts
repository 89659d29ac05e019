import { applyTransform, createSymmetricPath, type Drawing } from '@tokkun/art';

const FAR_SIDE_SCALE = 0.76;

/** Adds a foreshortened reflection of `nearSide`, for a head in three-quarter view. */
export function addFarSide(nearSide: Drawing): Drawing {
  return [applyTransform(`scale(${-FAR_SIDE_SCALE} 1)`, nearSide), nearSide];
}

/** Like `createSymmetricPath`, with the reflection foreshortened as in `addFarSide`. */
export function createTurnedPath(halfPath: string): string {
  return createSymmetricPath(halfPath).replace(
    /(-?[\d.]+) (-?[\d.]+)/g,
    (_, x: string, y: string) => `${Math.max(Number(x), Number(x) * FAR_SIDE_SCALE)} ${y}`,
  );
}
