import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SOUND_NAMES } from '@tokkun/mobile/src/services/audio';
import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';

import { OUTPUT_DIRECTORY, renderCue } from '../cues';
import { SAMPLE_RATE, applyFilter, getPeak } from '../signal';

const WAV_HEADER_BYTES = 44;
const PHONE_SPEAKER_CUTOFF_HZ = 500;

function readSamples(name) {
  const bytes = Uint8Array.from(readFileSync(join(OUTPUT_DIRECTORY, `${name}.wav`)));
  return Float32Array.from(
    new Int16Array(bytes.buffer, WAV_HEADER_BYTES),
    (value) => value / 2 ** 15,
  );
}

const getRmsDb = (samples) => 10 * Math.log10(meanBy(samples, (sample) => sample ** 2));

describe.each(SOUND_NAMES)('%s.wav', (name) => {
  const samples = readSamples(name);

  test('matches its source', () => {
    const rendered = renderCue(name);
    expect(samples).toHaveLength(rendered.length);
    expect(getPeak(rendered.map((sample, index) => sample - samples[index]))).toBeLessThan(1e-4);
  });

  test('keeps 1 dB of headroom', () => {
    expect(20 * Math.log10(getPeak(samples))).toBeLessThan(-1);
  });

  test('starts and ends at zero', () => {
    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  });

  test('exceeds -18 dBFS for 100 ms within a phone speaker’s range', () => {
    const audible = applyFilter(samples, 'highPass', () => PHONE_SPEAKER_CUTOFF_HZ);
    expect(Math.max(...chunk(audible, SAMPLE_RATE / 10).map(getRmsDb))).toBeGreaterThan(-18);
  });
});
