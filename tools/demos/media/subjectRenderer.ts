import type { Scene } from '../demo';
import { loadFigure } from '../figure/cache';
import { frameLoop } from '../render/camera';
import { createInsetPainter } from '../render/inset';
import { createRenderer } from '../render/renderer';
import type { Subject } from '../subjects';

/** Draws a subject's scenes, with its athlete and inset, through a camera that frames `framedScenes`. */
export function createSubjectRenderer(
  { athlete, demo: { view, inset }, exercise: { muscles } }: Subject,
  framedScenes: Scene[],
  size: number,
): (scene: Scene) => Int32Array {
  const figure = loadFigure(athlete);
  const camera = frameLoop(view, framedScenes, { hasInset: inset !== undefined });
  const drawScene = createRenderer(figure, muscles, camera, size);
  const paintInset = inset && createInsetPainter(figure, muscles, inset, size);
  return (scene) => {
    const picture = drawScene(scene);
    paintInset?.(picture, scene.workingSide);
    return picture;
  };
}
