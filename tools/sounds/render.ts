import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { SOUND_NAMES } from '@tokkun/mobile/src/services/audio';

import { OUTPUT_DIRECTORY, renderCue } from './cues';
import { SAMPLE_RATE } from './signal';

const FFMPEG_ARGUMENTS = `-y -v error -f f32le -ar ${SAMPLE_RATE} -ac 1 -i - -bitexact`.split(' ');

for (const name of SOUND_NAMES) {
  const outputPath = join(OUTPUT_DIRECTORY, `${name}.wav`);
  execFileSync('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath], { input: renderCue(name) });
  console.log(outputPath);
}
