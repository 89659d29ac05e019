import type { Muscle, Pattern } from '@tokkun/contract';

/** One place in a day. Earlier patterns are preferred, and later ones cover for missing equipment. */
export interface Slot {
  patterns: readonly Pattern[];
  /** The primary muscle has to be one of these. */
  muscles?: readonly Muscle[];
  /** Only cardio that can be kept up without a break. */
  continuous?: boolean;
  /** Only low-impact exercises that use equipment. */
  machineOnly?: true;
  /** Used only when no exercise fits this slot. */
  fallback?: Slot;
  /** The week is complete without it. */
  spare?: true;
}

export const spare = (slot: Slot): Slot => ({ ...slot, spare: true });

export const squat: Slot = { patterns: ['squat'] };
export const lunge: Slot = { patterns: ['lunge'] };
export const hinge: Slot = { patterns: ['hinge'] };
export const hingeOrLegCurl: Slot = { patterns: ['hinge', 'knee-flexion'] };
export const bridge: Slot = { patterns: ['bridge'] };
export const chestPress: Slot = { patterns: ['horizontal-push'], muscles: ['chest'] };
export const overheadPress: Slot = { patterns: ['vertical-push'] };
export const row: Slot = { patterns: ['horizontal-pull'] };
export const anyPull: Slot = { patterns: ['horizontal-pull', 'vertical-pull', 'pullover'] };
export const pullDown: Slot = { patterns: ['vertical-pull', 'pullover'] };
export const pullDownOrRow: Slot = { patterns: ['vertical-pull', 'horizontal-pull'] };
export const moreChest: Slot = { patterns: ['chest-fly', 'horizontal-push'], muscles: ['chest'] };
export const moreBack: Slot = { patterns: ['pullover', 'shrug'] };
export const sideDelts: Slot = { patterns: ['shoulder-raise'] };
export const rearDelts: Slot = { patterns: ['rear-fly'] };
export const biceps: Slot = { patterns: ['elbow-flexion'], fallback: rearDelts };
export const triceps: Slot = { patterns: ['elbow-extension'] };
export const quads: Slot = { patterns: ['knee-extension', 'hip-abduction'] };
export const hamstrings: Slot = { patterns: ['knee-flexion', 'bridge'] };
export const outerHips: Slot = { patterns: ['hip-abduction', 'hip-adduction', 'ankle'] };
export const innerThighs: Slot = { patterns: ['hip-adduction'] };
export const calves: Slot = { patterns: ['ankle'], muscles: ['calves'] };
export const brace: Slot = { patterns: ['core-brace', 'core-rotation'] };
export const curlUp: Slot = { patterns: ['core-flexion', 'core-rotation'] };
export const twist: Slot = { patterns: ['core-rotation', 'core-brace'] };
export const sideBend: Slot = { patterns: ['core-side', 'core-flexion'] };
export const lowerBack: Slot = { patterns: ['back-extension'] };
export const bicepsOrBack: Slot = { ...biceps, fallback: lowerBack };
export const bicepsOrBrace: Slot = { ...biceps, fallback: brace };

const anyCore: Slot = { patterns: ['core-brace', 'core-rotation', 'core-flexion', 'core-side'] };
const glutes: Slot = { patterns: ['bridge', 'hip-extension'] };
const legCurl: Slot = { patterns: ['knee-flexion'] };
const hips: Slot = { patterns: ['hip-abduction', 'hip-adduction'] };
const rotatorCuff: Slot = { patterns: ['shoulder-rotation'] };

/** What replaces the lifts that a trainee's limits exclude, best first. */
export const RESERVE_SLOTS = {
  fullBody: [
    anyCore,
    chestPress,
    row,
    glutes,
    squat,
    hinge,
    rearDelts,
    legCurl,
    hips,
    rotatorCuff,
    calves,
    biceps,
    triceps,
  ],
  upperBody: [chestPress, row, rearDelts, rotatorCuff, triceps, biceps, moreBack, anyCore],
  lowerBody: [anyCore, glutes, legCurl, hips, calves, innerThighs],
  push: [triceps, anyCore],
  pull: [rotatorCuff, moreBack, anyCore],
  light: [anyCore, hips, calves],
} satisfies Record<string, readonly Slot[]>;
