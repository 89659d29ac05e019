import path from 'node:path';

import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { createPerformance, type Performance } from '../demo';
import { looped, type Moment } from '../motion/take';
import type { View } from '../render/camera';
import type { Subject } from '../subjects';
import { encode } from './ffmpeg';
import { createSubjectRenderer } from './subjectRenderer';

export interface SheetOptions {
  /** The side of one frame, in pixels. */
  size: number;
  /** Frames for each exercise. One with more keys than this gets a multiple of it. */
  frames: number;
  /** Replaces each demo's own view. */
  view?: View;
}

const SHEET_WIDTH = 1600;

/** Every key, and frames from the widest gaps between them to fill the strip. */
function strip({ frames, keys }: Performance, length: number): Moment[] {
  const distinct = uniq(frames);
  let picked = keys.map((key) => distinct.indexOf(key));
  while (picked.length % length > 0) {
    const gaps = times(
      picked.length - 1,
      (index) => [looped(picked, index), looped(picked, index + 1)] as const,
    );
    const [from, to] = sortBy(gaps, ([start, end]) => start - end)[0] ?? [0, 0];
    picked = sortBy([...picked, Math.round((from + to) / 2)]);
  }
  return picked.map((index) => looped(distinct, index));
}

export async function writeSheet(
  file: string,
  subjects: Subject[],
  { size, frames, view }: SheetOptions,
): Promise<void> {
  const pictures: Int32Array[] = [];
  const labels = subjects.map((subject) => {
    const { demo, exercise } = subject;
    const performance = createPerformance(demo);
    const scenes = strip(performance, frames).map((moment) => performance.sceneAt(moment));
    const first = pictures.length;
    const viewedSubject = { ...subject, demo: { ...demo, view: view ?? demo.view } };
    pictures.push(...scenes.map(createSubjectRenderer(viewedSubject, scenes, size)));
    const name = exercise.name.replace(/[^\w ()/-]/g, '');
    return `drawtext=text='${name}':x=4:y=3:fontsize=14:fontcolor=white:enable='eq(n,${first})'`;
  });
  const fitting = Math.max(1, Math.floor(SHEET_WIDTH / size));
  const columns = Math.min(pictures.length, fitting - (fitting % frames) || fitting);
  const tile = `tile=${columns}x${Math.ceil(pictures.length / columns)}`;
  await encode(pictures, size, [
    '-vf',
    [...labels, tile].join(','),
    '-pix_fmt',
    'rgb24',
    '-update',
    '1',
    path.resolve(file),
  ]);
}
