import type { Muscle } from '@tokkun/contract';
import memoize from 'lodash/memoize';
import { BoxGeometry, CylinderGeometry, SphereGeometry, type BufferGeometry } from 'three';

import type { Scene } from '../demo';
import { poseFigure, type Figure } from '../figure/figure';
import { plain, surfaceOf, type Mesh } from '../figure/mesh';
import type { Solid } from '../props/solid';
import type { Camera } from './camera';
import { clearCanvas, createCanvas } from './canvas';
import { castShadow, edgeFade, paintStage } from './floor';
import { finishPicture } from './ink';
import { ATHLETE_PALETTES, mixPixels } from './palette';
import { rasterise } from './rasterise';
import { getFigureTones, propTones } from './tones';

const INK_METRES = 0.0038;
const TRANSLUCENT_OPACITY = 0.3;

function meshOf(geometry: BufferGeometry): Mesh {
  const [positions, normals] = [geometry.getAttribute('position'), geometry.getAttribute('normal')];
  return plain(surfaceOf(positions.array, normals.array, geometry.index?.array ?? []), 'frame');
}

const UNIT_SHAPES: Record<Solid['shape'], Mesh> = {
  box: {
    ...meshOf(new BoxGeometry(2, 2, 2)),
    patchOf: Uint8Array.from({ length: 12 }, (_, triangle) => triangle >> 2),
  },
  cylinder: meshOf(new CylinderGeometry(1, 1, 2, 40)),
  sphere: meshOf(new SphereGeometry(1, 28, 18)),
};
/** In short lengths, because a long slanting triangle covers little of the box that is scanned. */
const THIN_ROD = meshOf(new CylinderGeometry(1, 1, 2, 10, 16));

const fadeFor = memoize(edgeFade);
const canvasFor = memoize(createCanvas);

/** Draws scenes as square pictures, whose pixels' bytes are R, G, B and padding. */
export function createRenderer(
  figure: Figure,
  muscles: readonly Muscle[],
  camera: Camera,
  size: number,
): (scene: Scene) => Int32Array {
  const canvas = canvasFor(size * 2);
  const fade = fadeFor(size);
  const backdrop = { fade, stage: paintStage(camera, fade), shadow: new Float32Array(size * size) };
  const pen = Math.max(1, Math.round((INK_METRES * canvas.size) / camera.span));
  const palette = ATHLETE_PALETTES[figure.athlete];

  const drawOpaque = ({ body, solids, workingSide }: Scene): Int32Array => {
    clearCanvas(canvas);
    for (const { mesh, frame } of poseFigure(figure, body)) {
      const tones = mesh.patches.map((patch) =>
        getFigureTones(patch, palette, muscles, workingSide),
      );
      rasterise(canvas, camera, { mesh, frame, tones });
    }
    for (const { shape, frame, halfSize, material } of solids) {
      const mesh = shape === 'cylinder' && halfSize.x < 0.03 ? THIN_ROD : UNIT_SHAPES[shape];
      rasterise(canvas, camera, { mesh, frame, scale: halfSize, tones: propTones(material) });
    }
    castShadow(backdrop.shadow, camera, body);
    return finishPicture(canvas, backdrop, pen);
  };

  return (scene) => {
    const picture = drawOpaque(scene);
    const opaqueSolids = scene.solids.filter((solid) => !solid.translucent);
    if (opaqueSolids.length === scene.solids.length) return picture;
    // The rasteriser has no alpha channel, so this blends a second pass without the translucent solids.
    return drawOpaque({ ...scene, solids: opaqueSolids }).map((pixel, index) =>
      mixPixels(pixel, picture[index] as number, TRANSLUCENT_OPACITY),
    );
  };
}
