import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import {
  SAMPLE_RATE,
  applyFilter,
  applySaturation,
  createEnvelope,
  renderSignal,
  type Curve,
  type Signal,
} from './signal';

type Overtone = [frequencyRatio: number, gain: number, decayRatio: number];

const TAU = 2 * Math.PI;
/** Overtones above this would alias. */
const MAX_FREQUENCY = SAMPLE_RATE * 0.42;
const PITCH_CLASSES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'];

/** The equal-tempered frequency of a note such as "Bb4". */
function getFrequency(note: string): number {
  const semitones = PITCH_CLASSES.indexOf(note.slice(0, -1)) - 9 + 12 * (Number(note.at(-1)) - 4);
  return 440 * 2 ** (semitones / 12);
}

function createStruckInstrument(overtones: Overtone[]): (note: string, seconds: number) => Signal {
  return (note, seconds) => {
    const frequency = getFrequency(note);
    const audible = overtones.filter(([ratio]) => ratio * frequency < MAX_FREQUENCY);
    const envelope = createEnvelope(0.004, seconds, seconds / 4);
    return renderSignal(
      seconds,
      (time) =>
        envelope(time) *
        sumBy(
          audible,
          ([ratio, gain, decayRatio]) =>
            gain *
            Math.exp((-4 * time) / (seconds * decayRatio)) *
            Math.sin(TAU * frequency * ratio * time),
        ),
    );
  };
}

export const renderMallet = createStruckInstrument([
  [1, 1, 1],
  [2, 0.25, 0.6],
  [3.98, 0.3, 0.25],
]);

/** The detuned unison beats slowly against the fundamental. */
export const renderBell = createStruckInstrument([
  [1, 1, 1],
  [1.003, 0.3, 1],
  [2, 0.45, 0.6],
  [3.01, 0.22, 0.4],
  [4.17, 0.12, 0.2],
  [5.43, 0.06, 0.12],
]);

export const renderGong = createStruckInstrument([
  [1, 0.5, 1],
  [1.52, 0.6, 1],
  [2.31, 0.7, 0.9],
  [2.36, 0.4, 0.9],
  [3.43, 0.55, 0.7],
  [4.79, 0.4, 0.5],
  [6.61, 0.3, 0.4],
  [9.13, 0.2, 0.25],
]);

/** Two detuned voices, which brighten as they get louder and gain vibrato as they are held. */
export function renderBrass(note: string, seconds: number, attack = 0.025): Signal {
  const frequency = getFrequency(note);
  const harmonics = range(1, Math.min(24, MAX_FREQUENCY / frequency));
  const envelope = createEnvelope(attack, seconds, seconds * 0.45);
  return renderSignal(seconds, (time) => {
    const level = envelope(time);
    const vibrato = 0.0001 * Math.min(1, time / 0.4) * Math.sin(TAU * 5.5 * time);
    const phase = TAU * frequency * (time + vibrato);
    return (
      level *
      sumBy(harmonics, (harmonic) => {
        const gain = Math.exp((-harmonic * frequency) / (600 + 2600 * level)) / Math.sqrt(harmonic);
        return (
          gain *
          (Math.sin(harmonic * phase + harmonic ** 2) + 0.5 * Math.sin(harmonic * phase * 1.004))
        );
      })
    );
  });
}

/** A sine whose pitch falls from `startHz` to `endHz`. */
export function renderDrum(startHz: number, endHz: number, seconds: number): Signal {
  const envelope = createEnvelope(0.002, seconds, seconds / 2);
  let phase = 0;
  const sine = renderSignal(seconds, (time) => {
    phase += (TAU * (endHz + (startHz - endHz) * Math.exp(-time / 0.05))) / SAMPLE_RATE;
    return envelope(time) * Math.exp((-4 * time) / seconds) * Math.sin(phase);
  });
  return applySaturation(sine, 4);
}

/** Noise in a band that sweeps from `startHz` to `endHz`. It is seeded, so renders are identical. */
export function renderNoise(
  startHz: number,
  endHz: number,
  seconds: number,
  attack = 0.002,
): Signal {
  let seed = startHz;
  const envelope = createEnvelope(attack, seconds, seconds - attack);
  const noise = renderSignal(seconds, (time) => {
    seed = (seed * 48_271) % 2_147_483_647;
    return envelope(time) ** 2 * (seed / 2 ** 30 - 1);
  });
  const sweep: Curve = (time) => startHz * (endHz / startHz) ** (time / seconds);
  return applySaturation(applyFilter(noise, 'bandPass', sweep, 2.2), 3);
}
