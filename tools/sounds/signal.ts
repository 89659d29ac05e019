export const SAMPLE_RATE = 24_000;
const FADE_IN_SECONDS = 0.002;
const FADE_OUT_FRACTION = 0.2;
/** Delays with no common factor, so that their echoes blur into a tail. */
const REVERB_DELAYS_SECONDS = [0.0297, 0.0371, 0.0411, 0.0437, 0.0533, 0.0677];
const REVERB_DECAY_SECONDS = 0.2;

/** Mono samples from -1 to 1. */
export type Signal = Float32Array;
/** A value as a function of the time in seconds. */
export type Curve = (time: number) => number;
export type Layer = [startSeconds: number, gain: number, signal: Signal];

const toSampleCount = (seconds: number): number => Math.round(seconds * SAMPLE_RATE);
const easeInOut = (fraction: number): number =>
  Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, fraction))) ** 2;

/** Calls `getSample` once for each sample, in order, so it may keep state. */
export function renderSignal(seconds: number, getSample: Curve): Signal {
  return Float32Array.from({ length: toSampleCount(seconds) }, (_, index) =>
    getSample(index / SAMPLE_RATE),
  );
}

/** Rises over `attack`, and falls to zero over the last `release` of `seconds`. */
export function createEnvelope(attack: number, seconds: number, release: number): Curve {
  return (time) => easeInOut(time / attack) * easeInOut((seconds - time) / release);
}

export function getPeak(signal: Signal): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function mixLayers(seconds: number, layers: Layer[]): Signal {
  return layers.reduce<Signal>(
    (mixed, [startSeconds, gain, signal]) => {
      const offset = toSampleCount(startSeconds);
      return mixed.map((sample, index) => sample + gain * (signal[index - offset] ?? 0));
    },
    new Float32Array(toSampleCount(seconds)),
  );
}

/** A state-variable filter, which stays stable while its frequency sweeps. */
export function applyFilter(
  signal: Signal,
  type: 'bandPass' | 'highPass',
  getFrequency: Curve,
  quality = Math.SQRT1_2,
): Signal {
  let bandState = 0;
  let lowState = 0;
  return signal.map((sample, index) => {
    const gain = Math.tan((Math.PI * getFrequency(index / SAMPLE_RATE)) / SAMPLE_RATE);
    const feedback = 1 / quality + gain;
    const high = (sample - feedback * bandState - lowState) / (1 + gain * feedback);
    const band = gain * high + bandState;
    bandState = band + gain * high;
    lowState += 2 * gain * band;
    return type === 'highPass' ? high : band / quality;
  });
}

export function addReverb(signal: Signal, wetGain: number): Signal {
  const echoes = REVERB_DELAYS_SECONDS.map((delay, delayIndex): Layer => {
    const feedback = Math.exp(-delay / REVERB_DECAY_SECONDS);
    const offset = toSampleCount(delay);
    const echo = signal.slice();
    echo.forEach(
      (sample, index) => (echo[index] = sample + feedback * (echo[index - offset] ?? 0)),
    );
    return [delay, ((-1) ** delayIndex * wetGain) / REVERB_DELAYS_SECONDS.length, echo];
  });
  return mixLayers(signal.length / SAMPLE_RATE, [[0, 1, signal], ...echoes]);
}

/** Soft clipping, whose harmonics let a phone speaker suggest bass that it cannot play. */
export function applySaturation(signal: Signal, drive: number): Signal {
  return signal.map((sample) => Math.tanh(sample * drive));
}

/** Fades both ends to zero, which prevents clicks, and scales the peak to `peakDb` dBFS. */
export function normalizeSignal(signal: Signal, peakDb: number): Signal {
  const seconds = (signal.length - 1) / SAMPLE_RATE;
  const envelope = createEnvelope(FADE_IN_SECONDS, seconds, seconds * FADE_OUT_FRACTION);
  const faded = signal.map((sample, index) => sample * envelope(index / SAMPLE_RATE));
  const gain = 10 ** (peakDb / 20) / getPeak(faded);
  return faded.map((sample) => sample * gain);
}
