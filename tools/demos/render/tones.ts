import type { Muscle } from '@tokkun/contract';

import type { Patch } from '../figure/mesh';
import { isSideWorking, type WorkingSide } from '../workingSide';
import { KIND } from './canvas';
import { PALETTE, mixPixels, pixelOf, type Material, type Palette } from './palette';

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

/** The index in `muscles` of the muscle that lights the patch, or -1 if it is unlit. */
function getMuscleRank(
  { material, muscle, side }: Patch,
  muscles: readonly Muscle[],
  workingSide: WorkingSide,
): number {
  if (!muscle || !side || material === 'trim') return -1;
  return muscles.findIndex(
    (candidate) =>
      (candidate === muscle || candidate === PART_OF[muscle]) &&
      isSideWorking(workingSide, candidate, side),
  );
}

/** The exercise's first muscle is lit brightly, and its others dimly. */
export function getFigureTones(
  patch: Patch,
  palette: Palette,
  muscles: readonly Muscle[],
  workingSide: WorkingSide,
): Tones {
  const { material, outline = 0 } = patch;
  const rank = getMuscleRank(patch, muscles, workingSide);
  const lit = rank === 0 ? 'primaryMuscle' : 'helperMuscle';
  const [light, shade] = palette[rank < 0 ? material : lit];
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
