import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';

import compact from 'lodash/compact';

import { createPerformance, sampleScenes, type Performance, type Scene } from '../demo';
import type { Subject } from '../subjects';
import { clipFile, posterFile, type Manifest } from './files';

/** Raise this when the figure, the shading or the encoding changes. */
const RENDERER_VERSION = 1;
const STRIDE = 8;

function shapeOf({ body, solids }: Scene): unknown {
  const arms = Object.values(body.arms);
  const frames = [
    ...Object.values(body.trunk),
    ...arms.flatMap(({ upper, end }) => [upper, end]),
    ...Object.values(body.legs).flatMap(({ upper, end, toes }) => [upper, end, toes]),
    ...solids.map(({ frame }) => frame),
  ];
  return [
    frames.map(({ position, rotation }) => [...position, ...rotation]),
    arms.map(({ shape }) => shape),
    solids.map(({ shape, halfSize, material, backdrop = false, translucent = false }) => [
      shape,
      ...halfSize,
      material,
      backdrop,
      translucent,
    ]),
  ];
}

/** To thousandths. The odd offset keeps the round numbers that poses use away from a boundary. */
function rounded(_: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.floor(value * 1000 + 0.381966) : value;
}

/** Defaults are omitted, so a new option invalidates only the clips that use it. */
function listOptions(
  { athlete, demo }: Subject,
  { frames, mirroredFrames = [] }: Performance,
): unknown[] {
  const { workingSide = 'both', inset } = demo;
  const mirroredIndexes = mirroredFrames.map((moment) => frames.indexOf(moment));
  return compact([
    athlete !== 'man' && { athlete },
    workingSide !== 'both' && { workingSide, mirroredIndexes },
    inset && { inset },
  ]);
}

/** A hash of what a clip shows, whatever the code that describes it looks like. */
export function calculateFingerprint(subject: Subject): string {
  const { demo, exercise } = subject;
  const performance = createPerformance(demo);
  const order = performance.frames.map((moment) => performance.frames.indexOf(moment));
  const shown = [
    RENDERER_VERSION,
    exercise.muscles,
    demo.view,
    demo.poster,
    order,
    sampleScenes(performance, STRIDE).map(shapeOf),
    ...listOptions(subject, performance),
  ];
  return createHash('sha256').update(JSON.stringify(shown, rounded)).digest('hex').slice(0, 16);
}

/** Whether the clip and the poster exist, and show the demo as it is now. */
export function isCurrent(subject: Subject, manifest: Manifest): boolean {
  const { videoId } = subject.exercise;
  return (
    existsSync(clipFile(videoId)) &&
    existsSync(posterFile(videoId)) &&
    manifest[videoId] === calculateFingerprint(subject)
  );
}
