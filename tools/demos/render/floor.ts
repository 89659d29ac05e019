import { Vector3 } from 'three';

import type { Body } from '../rig/body';
import { UP, direction, smoothstep } from '../rig/space';
import { volumesOf } from '../rig/volumes';
import type { Camera } from './camera';
import { BACKGROUND, mixPixels, pixelOf } from './palette';

const SPOTLIGHT = pixelOf(0x242c3a);
const SPOTLIGHT_RADIUS = 1.15;

/** Adds a soft disc that lies on the floor to a picture-sized map of shares from 0 to 1. */
function addDisc(
  shares: Float32Array,
  camera: Camera,
  over: Vector3,
  radius: number,
  strength: number,
): void {
  const size = Math.sqrt(shares.length) | 0;
  const centre = new Vector3(over.x, 0, over.z)
    .applyMatrix4(camera.projection)
    .multiplyScalar(size);
  const wide = (radius * size) / camera.span;
  const tall = wide * Math.max(0.05, direction(camera.turn, UP).z);
  const right = Math.min(size, centre.x + wide) | 0;
  const bottom = Math.min(size, centre.y + tall + 1) | 0;
  for (let y = Math.max(0, centre.y - tall) | 0; y < bottom; y++) {
    const down = (y - centre.y) / tall;
    for (let x = Math.max(0, centre.x - wide) | 0; x < right; x++) {
      const across = (x - centre.x) / wide;
      const within = 1 - across * across - down * down;
      const share = shares[y * size + x] as number;
      if (within > 0) shares[y * size + x] = share + (1 - share) * within * within * strength;
    }
  }
}

/** How much of a pixel shows: whatever runs out of the picture fades into the card first. */
export function edgeFade(size: number): Float32Array {
  return new Float32Array(size * size).map((_, pixel) => {
    const x = pixel % size;
    const y = (pixel - x) / size;
    return smoothstep(Math.min(x, y, size - 1 - x, size - 1 - y) / size, 0.004, 0.04);
  });
}

/** The empty picture: a pool of light on the floor. */
export function paintStage(camera: Camera, fade: Float32Array): Int32Array {
  const pool = new Float32Array(fade.length);
  addDisc(pool, camera, camera.stage, Math.min(SPOTLIGHT_RADIUS, camera.span * 0.55), 1);
  return new Int32Array(fade.length).map((_, pixel) =>
    mixPixels(
      BACKGROUND,
      SPOTLIGHT,
      Math.min(1, 2 * (pool[pixel] as number)) * (fade[pixel] as number),
    ),
  );
}

/** Shadows are dark and tight under what touches the floor, and faint under what is high. */
export function castShadow(shadow: Float32Array, camera: Camera, body: Body): void {
  shadow.fill(0);
  for (const { centre, radius } of volumesOf(body)) {
    const height = Math.max(0, centre.y - radius);
    addDisc(
      shadow,
      camera,
      centre,
      radius * 1.5 + 0.06 + height * 0.12,
      0.015 + 0.3 / (1 + 90 * height * height),
    );
  }
}
