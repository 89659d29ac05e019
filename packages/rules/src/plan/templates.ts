import type { Muscle, Pattern } from '@tokkun/contract';

import type { DayKind } from './doses';

/** One place in a day. Earlier patterns are preferred, and later ones cover for missing equipment. */
export interface Slot {
  patterns: readonly Pattern[];
  /** The primary muscle has to be one of these. */
  muscles?: readonly Muscle[];
  /** Only cardio that can be kept up without a break. */
  continuous?: boolean;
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
  /** Stretched in this order, for as long as the cool-down lasts. */
  stretch: readonly Muscle[];
}

const spare = (slot: Slot): Slot => ({ ...slot, spare: true });

const squat: Slot = { patterns: ['squat'] };
const lunge: Slot = { patterns: ['lunge'] };
const hinge: Slot = { patterns: ['hinge'] };
const bridge: Slot = { patterns: ['bridge'] };
const chestPress: Slot = { patterns: ['horizontal-push'], muscles: ['chest'] };
const overheadPress: Slot = { patterns: ['vertical-push'] };
const row: Slot = { patterns: ['horizontal-pull'] };
const anyPull: Slot = { patterns: ['horizontal-pull', 'vertical-pull'] };
const pullDown: Slot = { patterns: ['vertical-pull', 'horizontal-pull'] };
const moreChest: Slot = { patterns: ['chest-fly', 'horizontal-push'], muscles: ['chest'] };
const moreBack: Slot = { patterns: ['pullover', 'horizontal-pull', 'vertical-pull'] };
const shoulders: Slot = { patterns: ['shoulder-raise', 'vertical-push'] };
const sideDelts: Slot = { patterns: ['shoulder-raise'] };
const rearDelts: Slot = { patterns: ['rear-fly'] };
const biceps: Slot = { patterns: ['elbow-flexion', 'rear-fly'] };
const bicepsOrBack: Slot = { patterns: [...biceps.patterns, 'back-extension'] };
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

export const FULL_BODY_A: DayTemplate = {
  name: 'Full body A',
  kind: 'lifting',
  loosen: ['hip-flexors', 'shoulders'],
  lifts: [squat, chestPress, row, hinge, shoulders, brace],
  stretch: ['quads', 'chest', 'lower-back'],
};

export const FULL_BODY_B: DayTemplate = {
  name: 'Full body B',
  kind: 'lifting',
  loosen: ['lower-back', 'chest'],
  lifts: [hinge, overheadPress, pullDown, lunge, chestPress, twist],
  stretch: ['hamstrings', 'lats', 'hip-flexors'],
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
  lifts: [overheadPress, pullDown, chestPress, row, spare(sideDelts), biceps],
  stretch: ['shoulders', 'upper-back', 'chest'],
};

export const LOWER_A: DayTemplate = {
  name: 'Lower body A',
  kind: 'lifting',
  loosen: ['hip-flexors', 'lower-back'],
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
  lifts: [row, pullDown, spare(moreBack), rearDelts, bicepsOrBack, lowerBack],
  stretch: ['upper-back', 'lats', 'traps'],
};

export const CARDIO_AND_CORE: DayTemplate = {
  name: 'Cardio and core',
  kind: 'light',
  loosen: ['hamstrings', 'obliques'],
  lifts: [outerHips, twist, lowerBack],
  stretch: ['calves', 'hip-flexors', 'obliques', 'lower-back', 'abs'],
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
