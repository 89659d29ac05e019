import type { Muscle, Pattern } from '@tokkun/contract';

import type { DayKind } from './doses';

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

export interface DayTemplate {
  name: string;
  kind: DayKind;
  /** What the warm-up loosens. */
  loosen: readonly Muscle[];
  /** On a lifting day, the first two are the main lifts. */
  lifts: readonly Slot[];
  /** Its cardio is intervals, for those past their first months. A rest day follows it. */
  intervals?: true;
  /** The primary muscles of the cool-down's stretches, in order. */
  stretch: readonly Muscle[];
}

const spare = (slot: Slot): Slot => ({ ...slot, spare: true });

const squat: Slot = { patterns: ['squat'] };
const lunge: Slot = { patterns: ['lunge'] };
const hinge: Slot = { patterns: ['hinge'] };
const hingeOrLegCurl: Slot = { patterns: ['hinge', 'knee-flexion'] };
const bridge: Slot = { patterns: ['bridge'] };
const chestPress: Slot = { patterns: ['horizontal-push'], muscles: ['chest'] };
const overheadPress: Slot = { patterns: ['vertical-push'] };
const row: Slot = { patterns: ['horizontal-pull'] };
const anyPull: Slot = { patterns: ['horizontal-pull', 'vertical-pull', 'pullover'] };
const pullDown: Slot = { patterns: ['vertical-pull', 'pullover'] };
const pullDownOrRow: Slot = { patterns: ['vertical-pull', 'horizontal-pull'] };
const moreChest: Slot = { patterns: ['chest-fly', 'horizontal-push'], muscles: ['chest'] };
const moreBack: Slot = { patterns: ['pullover', 'shrug'] };
const sideDelts: Slot = { patterns: ['shoulder-raise'] };
const rearDelts: Slot = { patterns: ['rear-fly'] };
const biceps: Slot = { patterns: ['elbow-flexion'], fallback: rearDelts };
const triceps: Slot = { patterns: ['elbow-extension'] };
const quads: Slot = { patterns: ['knee-extension', 'hip-abduction'] };
const hamstrings: Slot = { patterns: ['knee-flexion', 'bridge'] };
const outerHips: Slot = { patterns: ['hip-abduction', 'hip-adduction', 'ankle'] };
const innerThighs: Slot = { patterns: ['hip-adduction'] };
const calves: Slot = { patterns: ['ankle'], muscles: ['calves'] };
const brace: Slot = { patterns: ['core-brace', 'core-rotation'] };
const curlUp: Slot = { patterns: ['core-flexion', 'core-rotation'] };
const twist: Slot = { patterns: ['core-rotation', 'core-brace'] };
const sideBend: Slot = { patterns: ['core-side', 'core-flexion'] };
const lowerBack: Slot = { patterns: ['back-extension'] };
const bicepsOrBack: Slot = { ...biceps, fallback: lowerBack };
const bicepsOrBrace: Slot = { ...biceps, fallback: brace };

export const FULL_BODY_A: DayTemplate = {
  name: 'Full body A',
  kind: 'lifting',
  loosen: ['hip-flexors', 'shoulders'],
  lifts: [squat, chestPress, row, hingeOrLegCurl, sideDelts, brace],
  stretch: ['quads', 'chest', 'lower-back'],
};

export const FULL_BODY_B: DayTemplate = {
  name: 'Full body B',
  kind: 'lifting',
  loosen: ['hamstrings', 'shoulders'],
  lifts: [hinge, overheadPress, pullDownOrRow, lunge, spare(rearDelts), twist],
  stretch: ['lats', 'hip-flexors', 'hamstrings'],
};

/** A two-day week has no day C, so its second chest press is on day B. */
export const FULL_BODY_B_WITH_CHEST: DayTemplate = {
  ...FULL_BODY_B,
  lifts: [hinge, overheadPress, pullDownOrRow, lunge, chestPress, spare(twist)],
};

export const FULL_BODY_C: DayTemplate = {
  name: 'Full body C',
  kind: 'lifting',
  loosen: ['hip-flexors', 'chest'],
  lifts: [squat, anyPull, chestPress, bridge, spare(biceps), curlUp],
  intervals: true,
  stretch: ['glutes', 'upper-back', 'chest'],
};

export const UPPER_A: DayTemplate = {
  name: 'Upper body A',
  kind: 'lifting',
  loosen: ['shoulders', 'chest'],
  lifts: [chestPress, row, overheadPress, pullDown, triceps, spare(biceps)],
  stretch: ['chest', 'lats', 'triceps'],
};

export const UPPER_B: DayTemplate = {
  name: 'Upper body B',
  kind: 'lifting',
  loosen: ['shoulders', 'chest'],
  lifts: [overheadPress, pullDownOrRow, chestPress, anyPull, spare(sideDelts), biceps],
  stretch: ['shoulders', 'upper-back', 'chest'],
};

export const LOWER_A: DayTemplate = {
  name: 'Lower body A',
  kind: 'lifting',
  loosen: ['hip-flexors', 'hamstrings'],
  lifts: [squat, hinge, lunge, hamstrings, spare(calves), brace],
  stretch: ['quads', 'hamstrings', 'calves'],
};

export const LOWER_B: DayTemplate = {
  name: 'Lower body B',
  kind: 'lifting',
  loosen: ['hamstrings', 'lower-back'],
  lifts: [hinge, squat, bridge, spare(quads), calves, curlUp],
  intervals: true,
  stretch: ['glutes', 'hip-flexors', 'hamstrings'],
};

export const PUSH_A: DayTemplate = {
  name: 'Push A',
  kind: 'lifting',
  loosen: ['shoulders', 'chest'],
  lifts: [chestPress, overheadPress, spare(moreChest), sideDelts, triceps, curlUp],
  stretch: ['chest', 'triceps', 'shoulders'],
};

export const PUSH_B: DayTemplate = {
  name: 'Push B',
  kind: 'lifting',
  loosen: ['shoulders', 'chest'],
  lifts: [overheadPress, chestPress, spare(moreChest), sideDelts, triceps, twist],
  stretch: ['shoulders', 'chest', 'triceps'],
};

export const PULL_A: DayTemplate = {
  name: 'Pull A',
  kind: 'lifting',
  loosen: ['shoulders', 'lower-back'],
  lifts: [pullDown, row, spare(moreBack), rearDelts, bicepsOrBack, twist],
  stretch: ['lats', 'upper-back', 'biceps'],
};

export const PULL_B: DayTemplate = {
  name: 'Pull B',
  kind: 'lifting',
  loosen: ['shoulders', 'upper-back'],
  lifts: [row, pullDown, spare(moreBack), rearDelts, bicepsOrBrace, lowerBack],
  stretch: ['upper-back', 'lats', 'traps'],
};

export const CARDIO_AND_CORE: DayTemplate = {
  name: 'Cardio and core',
  kind: 'light',
  loosen: ['hamstrings', 'obliques'],
  lifts: [outerHips, twist, lowerBack],
  stretch: ['calves', 'hip-flexors', 'obliques', 'abs', 'lower-back'],
};

export const CARDIO_AND_MOBILITY: DayTemplate = {
  name: 'Cardio and mobility',
  kind: 'light',
  loosen: ['lower-back', 'upper-back', 'adductors', 'calves'],
  lifts: [sideBend, lowerBack],
  stretch: ['hamstrings', 'glutes', 'chest', 'adductors', 'lats'],
};

export const EASY_CARDIO: DayTemplate = {
  name: 'Easy cardio',
  kind: 'light',
  loosen: ['adductors', 'shoulders'],
  lifts: [calves, innerThighs, twist],
  stretch: ['quads', 'calves', 'shoulders', 'adductors', 'lower-back'],
};
