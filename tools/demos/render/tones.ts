import type { Muscle } from '@tokkun/contract';

import type { Patch } from '../figure/mesh';
import { KIND } from './canvas';
import { PALETTE, mixPixels, pixelOf, type Material } from './palette';

/** The flat colours of a cel-shaded patch. */
export interface Tones {
  shade: number;
  light: number;
  highlight: number;
  rim: number;
  region: number;
}

const SKY = pixelOf(0xbfeaff);
const MATERIALS = Object.keys(PALETTE);
/** The face's features are too fine to be outlined. */
const FEATURES: Material[] = ['ink', 'white', 'iris', 'brow', 'lips'];

/** Areas that also light up as part of a larger muscle. */
const PART_OF: Partial<Record<Muscle, Muscle>> = { abductors: 'glutes', 'rear-delts': 'shoulders' };

function rankOf(muscle: Muscle, working: readonly Muscle[]): number {
  return working.findIndex((worker) => worker === muscle || worker === PART_OF[muscle]);
}

/** The exercise's first muscle is lit brightly, and its others dimly. */
export function figureTones(
  { material, muscle, outline = 0 }: Patch,
  working: readonly Muscle[],
): Tones {
  const rank = muscle && material !== 'trim' ? rankOf(muscle, working) : -1;
  const lit = rank === 0 ? 'primaryMuscle' : 'helperMuscle';
  const [light, shade] = PALETTE[rank < 0 ? material : lit];
  const area =
    rank < 0
      ? MATERIALS.indexOf(FEATURES.includes(material) ? 'face' : material)
      : (outline << 16) | ((rank + 1) << 8);
  return {
    shade: pixelOf(shade),
    light: pixelOf(light),
    highlight: mixPixels(pixelOf(light), 0xffffff, rank === 0 ? 0.14 : 0),
    rim: mixPixels(pixelOf(shade), SKY, 0.3),
    region: (area << 2) | KIND.figure,
  };
}

/** A box's sides, top and ends each catch their own share of the sky, so that its edges show. */
const SKY_BY_FACE = [0, 0.08, 0.035];

export function propTones(material: Material): Tones[] {
  const [light, shade] = PALETTE[material];
  const gloss = material === 'mat' || material === 'wall' ? 0 : 1;
  return SKY_BY_FACE.map((sky, face) => ({
    shade: pixelOf(shade),
    light: mixPixels(pixelOf(light), SKY, sky * gloss),
    highlight: mixPixels(pixelOf(light), SKY, (sky + 0.07) * gloss),
    rim: pixelOf(shade),
    region:
      (face << 8) |
      (MATERIALS.indexOf(material) << 2) |
      (material === 'mat' ? KIND.mat : KIND.prop),
  }));
}
