import type { SoundName } from '@tokkun/mobile/src/services/audio';

import {
  renderBell,
  renderBrass,
  renderDrum,
  renderGong,
  renderMallet,
  renderNoise,
} from './instruments';
import {
  addReverb,
  applyFilter,
  mixLayers,
  normalizeSignal,
  type Layer,
  type Signal,
} from './signal';

export const OUTPUT_DIRECTORY = 'apps/mobile/assets/sounds';
/** Lower frequencies use up headroom, and no phone speaker plays them. */
const LOW_CUT_HZ = 90;

interface Cue {
  seconds: number;
  peakDb: number;
  reverbGain: number;
  createLayers(): Layer[];
}

/** One layer for each of the space-separated `notes`. An `interval` of 0 makes a chord. */
function sequenceNotes(
  start: number,
  interval: number,
  gain: number,
  notes: string,
  renderNote: (note: string) => Signal,
): Layer[] {
  return notes.split(' ').map((note, index) => [start + index * interval, gain, renderNote(note)]);
}

/** The timer cues differ in contour, to be told apart by ear: falling is stop, and rising is go. */
const CUES: Record<SoundName, Cue> = {
  countdown: {
    seconds: 0.18,
    peakDb: -5,
    reverbGain: 0,
    createLayers: () => [
      [0, 1, renderMallet('B5', 0.18)],
      [0, 0.1, renderNoise(3000, 2000, 0.02)],
    ],
  },
  setEnd: {
    seconds: 0.85,
    peakDb: -2,
    reverbGain: 0.3,
    createLayers: () => [
      [0, 0.9, renderBell('G6', 0.35)],
      [0.14, 1, renderBell('C6', 0.7)],
      [0.14, 0.4, renderMallet('C5', 0.5)],
    ],
  },
  restEnd: {
    seconds: 0.95,
    peakDb: -2,
    reverbGain: 0.3,
    createLayers: () => [
      ...sequenceNotes(0, 0.11, 1.2, 'B5 E6', (note) => renderMallet(note, 0.2)),
      [0.22, 1, renderBell('B6', 0.7)],
      [0.22, 0.45, renderBrass('E5', 0.4)],
    ],
  },
  sideChange: {
    seconds: 0.7,
    peakDb: -3,
    reverbGain: 0.2,
    createLayers: () =>
      [0, 0.3].flatMap((start) =>
        sequenceNotes(start, 0.1, 1, 'D6 A5', (note) => renderMallet(note, 0.25)),
      ),
  },
  record: {
    seconds: 1.15,
    peakDb: -3,
    reverbGain: 0.5,
    createLayers: () => [
      ...sequenceNotes(0, 0.06, 0.7, 'D6 Gb6 A6 Db7', (note) => renderBell(note, 0.35)),
      ...sequenceNotes(0.26, 0.012, 0.6, 'D6 A6 D7', (note) => renderBell(note, 0.85)),
      [0.1, 0.08, renderNoise(4000, 9000, 0.7, 0.18)],
    ],
  },
  cutIn: {
    seconds: 0.7,
    peakDb: -4,
    reverbGain: 0.3,
    createLayers: () => [
      [0, 1, renderNoise(450, 6000, 0.42, 0.26)],
      [0, 0.5, renderNoise(250, 1400, 0.4, 0.2)],
      [0.27, 0.2, renderGong('E6', 0.42)],
    ],
  },
  hit: {
    seconds: 0.6,
    peakDb: -2,
    reverbGain: 0.35,
    createLayers: () => [
      [0, 0.75, renderDrum(620, 110, 0.3)],
      [0, 0.6, renderNoise(4200, 1800, 0.09)],
      [0.01, 1, renderNoise(1900, 450, 0.42)],
      [0.005, 0.22, renderGong('Ab4', 0.45)],
    ],
  },
  victory: {
    seconds: 2.5,
    peakDb: -2,
    reverbGain: 0.5,
    createLayers: () => [
      ...sequenceNotes(0, 0.11, 1, 'A4 D5 Gb5', (note) => renderBrass(note, 0.14)),
      ...sequenceNotes(0.33, 0, 0.6, 'G4 D5 B5', (note) => renderBrass(note, 0.34)),
      ...sequenceNotes(0.7, 0, 0.6, 'A4 E5 Db6', (note) => renderBrass(note, 0.2)),
      ...sequenceNotes(0.92, 0, 0.58, 'D4 A4 Gb5 D6', (note) => renderBrass(note, 1.3)),
      ...[0.33, 0.92].map((start): Layer => [start, 0.7, renderDrum(260, 147, 0.4)]),
      [0.92, 0.3, renderNoise(7000, 4500, 1.2)],
      ...sequenceNotes(1.05, 0.09, 0.3, 'A6 D7 Gb7 A7', (note) => renderBell(note, 0.9)),
    ],
  },
  rankUp: {
    seconds: 2.3,
    peakDb: -2,
    reverbGain: 0.6,
    createLayers: () => [
      [0, 0.5, renderNoise(500, 7000, 0.8, 0.62)],
      ...sequenceNotes(0, 0.075, 0.6, 'F4 C5 F5 G5 A5 C6 F6 G6', (note) => renderBell(note, 0.4)),
      ...sequenceNotes(0.66, 0, 0.5, 'F4 C5 G5 A5', (note) => renderBrass(note, 1.2, 0.05)),
      ...sequenceNotes(0.66, 0.02, 0.5, 'A6 C7 F7', (note) => renderBell(note, 1.5)),
      [0.66, 0.7, renderDrum(300, 131, 0.45)],
    ],
  },
  bossEntrance: {
    seconds: 2.4,
    peakDb: -2,
    reverbGain: 0.6,
    createLayers: () => [
      ...[0, 0.32, 0.64].flatMap((start): Layer[] => [
        [start, 1.1, renderDrum(380, 98, 0.3)],
        [start, 1.3, renderNoise(1200, 500, 0.22)],
      ]),
      [0.64, 0.7, renderGong('D4', 1.7)],
      ...sequenceNotes(0.64, 0, 0.38, 'D3 Ab3 Ab4 D5 Eb5', (note) => renderBrass(note, 1.5, 0.45)),
    ],
  },
};

export function renderCue(name: SoundName): Signal {
  const { seconds, peakDb, reverbGain, createLayers } = CUES[name];
  const mixed = addReverb(mixLayers(seconds, createLayers()), reverbGain);
  return normalizeSignal(
    applyFilter(mixed, 'highPass', () => LOW_CUT_HZ),
    peakDb,
  );
}
