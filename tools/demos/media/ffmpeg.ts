import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import which from 'which';

import { FRAMES_PER_SECOND } from '../motion/take';

export function requireFfmpeg(): void {
  if (!which.sync('ffmpeg', { nothrow: true }))
    throw new Error('Install ffmpeg first: it writes the pictures and clips.');
}

/** Pipes square pictures through ffmpeg, whose remaining arguments say what to make of them. */
export async function encode(
  pictures: Int32Array[],
  size: number,
  output: string[],
): Promise<void> {
  const input = `-v error -y -f rawvideo -pix_fmt rgb0 -s ${size}x${size} -r ${FRAMES_PER_SECOND} -i - -filter_threads 1`;
  const run = promisify(execFile)('ffmpeg', [...input.split(' '), ...output]);
  // When ffmpeg fails, its own message says more than the broken pipe does.
  await Promise.allSettled([
    run,
    pipeline(bytesOf(pictures), run.child.stdin as NodeJS.WritableStream),
  ]);
  await run;
}

function bytesOf(pictures: Int32Array[]): Buffer[] {
  return pictures.map((picture) => Buffer.from(picture.buffer));
}
