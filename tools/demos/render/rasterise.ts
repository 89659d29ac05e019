import { Matrix4, Vector3 } from 'three';

import { store, type Mesh } from '../figure/mesh';
import { direction, type Frame, type Vec } from '../rig/space';
import type { Camera } from './camera';
import type { Canvas } from './canvas';
import type { Tones } from './tones';

export interface Drawing {
  mesh: Mesh;
  frame: Frame;
  scale?: Vector3;
  /** For each of the mesh's patches. */
  tones: Tones[];
}

/** In the camera's axes: a key light from the upper left, and a rim light from behind. */
const KEY_LIGHT: Vec = [-0.46, 0.56, 0.69];
const RIM_LIGHT: Vec = [0.72, 0.1, -0.69];
const [LIT, HIGHLIT, RIMMED] = [0.33, 0.86, 0.4];

/** A projected vertex is its x, y, depth, key light and rim light. */
const STRIDE = 5;
const UNSCALED = new Vector3(1, 1, 1);

export function rasterise(canvas: Canvas, camera: Camera, drawing: Drawing): void {
  const { triangles, patchOf } = drawing.mesh;
  const vertices = project(drawing, camera, canvas.size);
  for (let triangle = 0; triangle < patchOf.length; triangle++) {
    const a = (triangles[triangle * 3] as number) * STRIDE;
    const b = (triangles[triangle * 3 + 1] as number) * STRIDE;
    const c = (triangles[triangle * 3 + 2] as number) * STRIDE;
    fillTriangle(canvas, vertices, a, b, c, drawing.tones[patchOf[triangle] as number] as Tones);
  }
}

function project(
  { mesh, frame, scale = UNSCALED }: Drawing,
  camera: Camera,
  size: number,
): Float32Array {
  const toCanvas = new Matrix4()
    .makeScale(size, size, 1)
    .multiply(camera.projection)
    .multiply(new Matrix4().compose(frame.position, frame.rotation, scale));
  // The two lights are turned into the mesh's axes, which spares turning every normal.
  const toMesh = camera.turn.clone().multiply(frame.rotation).invert();
  const [key, rim] = [direction(toMesh, KEY_LIGHT), direction(toMesh, RIM_LIGHT)];
  const vertices = new Float32Array((mesh.positions.length / 3) * STRIDE);
  const scratch = new Vector3();
  for (let from = 0, to = 0; to < vertices.length; from += 3, to += STRIDE) {
    store(vertices, to, scratch.fromArray(mesh.positions, from).applyMatrix4(toCanvas));
    scratch.fromArray(mesh.normals, from);
    vertices[to + 3] = scratch.dot(key);
    vertices[to + 4] = scratch.dot(rim);
  }
  return vertices;
}

function fillTriangle(
  canvas: Canvas,
  vertices: Float32Array,
  a: number,
  b: number,
  c: number,
  tones: Tones,
): void {
  const ax = vertices[a] as number;
  const ay = vertices[a + 1] as number;
  const bx = (vertices[b] as number) - ax;
  const by = (vertices[b + 1] as number) - ay;
  const cx = (vertices[c] as number) - ax;
  const cy = (vertices[c + 1] as number) - ay;
  const area = bx * cy - by * cx;
  const facesCamera = area < 0;
  if (!facesCamera) return;

  const { size, depth, colour, region, firstDrawn, lastDrawn } = canvas;
  const left = Math.max(0, Math.ceil(ax + least(bx, cx)) | 0);
  const right = Math.min(size - 1, Math.floor(ax - least(-bx, -cx)) | 0);
  const top = Math.max(0, Math.ceil(ay + least(by, cy)) | 0);
  const bottom = Math.min(size - 1, Math.floor(ay - least(-by, -cy)) | 0);
  const inverseArea = 1 / area;
  for (let y = top; y <= bottom; y++) {
    let hasEntered = false;
    for (let x = left; x <= right; x++) {
      const towardsB = ((x - ax) * cy - (y - ay) * cx) * inverseArea;
      const towardsC = ((y - ay) * bx - (x - ax) * by) * inverseArea;
      if (towardsB < -1e-6 || towardsC < -1e-6 || towardsB + towardsC > 1 + 1e-6) {
        if (hasEntered) break;
        continue;
      }
      hasEntered = true;
      const sample = y * size + x;
      const nearness = inside(vertices, a + 2, b + 2, c + 2, towardsB, towardsC);
      if (nearness <= (depth[sample] as number)) continue;
      const light = inside(vertices, a + 3, b + 3, c + 3, towardsB, towardsC);
      if (light > LIT) colour[sample] = light > HIGHLIT ? tones.highlight : tones.light;
      else
        colour[sample] =
          inside(vertices, a + 4, b + 4, c + 4, towardsB, towardsC) > RIMMED
            ? tones.rim
            : tones.shade;
      depth[sample] = nearness;
      region[sample] = tones.region;
      if (x < (firstDrawn[y] as number)) firstDrawn[y] = x;
      if (x > (lastDrawn[y] as number)) lastDrawn[y] = x;
    }
  }
}

/** The least of two offsets and zero, without the cost of Math.min's care for NaN and -0. */
function least(first: number, second: number): number {
  const lesser = (first + second - Math.abs(first - second)) / 2;
  return (lesser - Math.abs(lesser)) / 2;
}

/** A value inside a triangle, from the values at its corners. */
function inside(
  values: Float32Array,
  a: number,
  b: number,
  c: number,
  towardsB: number,
  towardsC: number,
): number {
  const base = values[a] as number;
  return (
    base + ((values[b] as number) - base) * towardsB + ((values[c] as number) - base) * towardsC
  );
}
