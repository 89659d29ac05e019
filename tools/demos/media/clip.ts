import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import sum from 'lodash/sum';
import times from 'lodash/times';

import { createPerformance, sampleScenes, type Performance, type Scene } from '../demo';
import { frameCount, looped, type Moment } from '../motion/take';
import { volumesOf } from '../rig/volumes';
import type { Subject } from '../subjects';
import { encode } from './ffmpeg';
import { clipFile, posterFile } from './files';
import { createSubjectRenderer } from './subjectRenderer';

const CLIP_SIZE = 540;
const POSTER_SIZE = 256;
/** Players hitch as they loop, so a quick movement is repeated to last at least this long. */
const SHORTEST_SECONDS = 1.6;

const H264 = [
  '-vf scale=out_color_matrix=bt709:flags=area+accurate_rnd -pix_fmt yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
  '-c:v libx264 -threads 1 -preset slow -tune animation -crf 27 -profile:v high -level 3.1',
  '-an -movflags +faststart -fflags +bitexact',
].flatMap((line) => line.split(' '));
const WEBP = '-vf format=bgra -c:v libwebp -quality 80 -compression_level 6'.split(' ');

/** Writes an exercise's clip and its poster. */
export async function renderClip(subject: Subject): Promise<void> {
  const { demo } = subject;
  const { videoId } = subject.exercise;
  const performance = createPerformance(demo);
  const draw = memoize(createSubjectRenderer(subject, sampleScenes(performance, 1), CLIP_SIZE));
  const pictures = performance.frames.map((moment) => draw(performance.sceneAt(moment)));
  const repeats = Math.ceil(frameCount(SHORTEST_SECONDS) / pictures.length);
  await encode(times(repeats, () => pictures).flat(), CLIP_SIZE, [...H264, clipFile(videoId)]);

  const scene = posterScene(performance, demo.poster);
  const poster = createSubjectRenderer(subject, [scene], POSTER_SIZE)(scene);
  await encode([poster], POSTER_SIZE, [...WEBP, posterFile(videoId)]);
}

function posterScene({ keys, sceneAt }: Performance, chosen?: number): Scene {
  if (chosen !== undefined) return sceneAt(looped(keys, chosen));
  const start = volumesOf(looped(keys, 0)());
  const travel = (key: Moment): number =>
    // Rounded, so that the first of two mirrored keys wins.
    Math.round(
      100 *
        sum(
          volumesOf(key()).map(({ centre }, index) =>
            centre.distanceTo(looped(start, index).centre),
          ),
        ),
    );
  return sceneAt(maxBy(keys, travel) as Moment);
}
