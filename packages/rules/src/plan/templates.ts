import type { Muscle } from '@tokkun/contract';

import type { DayKind } from './doses';
import {
  RESERVE_SLOTS,
  anyPull,
  biceps,
  bicepsOrBack,
  bicepsOrBrace,
  brace,
  bridge,
  calves,
  chestPress,
  curlUp,
  hamstrings,
  hinge,
  hingeOrLegCurl,
  innerThighs,
  lowerBack,
  lunge,
  moreBack,
  moreChest,
  outerHips,
  overheadPress,
  pullDown,
  pullDownOrRow,
  quads,
  rearDelts,
  row,
  sideBend,
  sideDelts,
  spare,
  squat,
  triceps,
  twist,
  type Slot,
} from './slots';

export interface DayTemplate {
  name: string;
  /** Replaces a `name` that promises core work when limits leave none. */
  nameWithoutCore?: string;
  kind: DayKind;
  /** What the warm-up loosens. */
  loosen: readonly Muscle[];
  /** On a lifting day, the first two are the main lifts. */
  lifts: readonly Slot[];
  reserves: readonly Slot[];
  /** Its cardio is intervals, for those past their first months. A rest day follows it. */
  intervals?: true;
  /** The primary muscles of the cool-down's stretches, in order. */
  stretch: readonly Muscle[];
}

export const FULL_BODY_A: DayTemplate = {
  name: 'Full body A',
  kind: 'lifting',
  loosen: ['hip-flexors', 'shoulders'],
  lifts: [squat, chestPress, row, hingeOrLegCurl, sideDelts, brace],
  reserves: RESERVE_SLOTS.fullBody,
  stretch: ['quads', 'chest', 'lower-back'],
};

export const FULL_BODY_B: DayTemplate = {
  name: 'Full body B',
  kind: 'lifting',
  loosen: ['hamstrings', 'shoulders'],
  lifts: [hinge, overheadPress, pullDownOrRow, lunge, spare(rearDelts), twist],
  reserves: RESERVE_SLOTS.fullBody,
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
  reserves: RESERVE_SLOTS.fullBody,
  intervals: true,
  stretch: ['glutes', 'upper-back', 'chest'],
};

export const UPPER_A: DayTemplate = {
  name: 'Upper body A',
  kind: 'lifting',
  loosen: ['shoulders', 'chest'],
  lifts: [chestPress, row, overheadPress, pullDown, triceps, spare(biceps)],
  reserves: RESERVE_SLOTS.upperBody,
  stretch: ['chest', 'lats', 'triceps'],
};

export const UPPER_B: DayTemplate = {
  name: 'Upper body B',
  kind: 'lifting',
  loosen: ['shoulders', 'chest'],
  lifts: [overheadPress, pullDownOrRow, chestPress, anyPull, spare(sideDelts), biceps],
  reserves: RESERVE_SLOTS.upperBody,
  stretch: ['shoulders', 'upper-back', 'chest'],
};

export const LOWER_A: DayTemplate = {
  name: 'Lower body A',
  kind: 'lifting',
  loosen: ['hip-flexors', 'hamstrings'],
  lifts: [squat, hinge, lunge, hamstrings, spare(calves), brace],
  reserves: RESERVE_SLOTS.lowerBody,
  stretch: ['quads', 'hamstrings', 'calves'],
};

export const LOWER_B: DayTemplate = {
  name: 'Lower body B',
  kind: 'lifting',
  loosen: ['hamstrings', 'lower-back'],
  lifts: [hinge, squat, bridge, spare(quads), calves, curlUp],
  reserves: RESERVE_SLOTS.lowerBody,
  intervals: true,
  stretch: ['glutes', 'hip-flexors', 'hamstrings'],
};

export const PUSH_A: DayTemplate = {
  name: 'Push A',
  kind: 'lifting',
  loosen: ['shoulders', 'chest'],
  lifts: [chestPress, overheadPress, spare(moreChest), sideDelts, triceps, curlUp],
  reserves: RESERVE_SLOTS.push,
  stretch: ['chest', 'triceps', 'shoulders'],
};

export const PUSH_B: DayTemplate = {
  name: 'Push B',
  kind: 'lifting',
  loosen: ['shoulders', 'chest'],
  lifts: [overheadPress, chestPress, spare(moreChest), sideDelts, triceps, twist],
  reserves: RESERVE_SLOTS.push,
  stretch: ['shoulders', 'chest', 'triceps'],
};

export const PULL_A: DayTemplate = {
  name: 'Pull A',
  kind: 'lifting',
  loosen: ['shoulders', 'lower-back'],
  lifts: [pullDown, row, spare(moreBack), rearDelts, bicepsOrBack, twist],
  reserves: RESERVE_SLOTS.pull,
  stretch: ['lats', 'upper-back', 'biceps'],
};

export const PULL_B: DayTemplate = {
  name: 'Pull B',
  kind: 'lifting',
  loosen: ['shoulders', 'upper-back'],
  lifts: [row, pullDown, spare(moreBack), rearDelts, bicepsOrBrace, lowerBack],
  reserves: RESERVE_SLOTS.pull,
  stretch: ['upper-back', 'lats', 'traps'],
};

export const CARDIO_AND_CORE: DayTemplate = {
  name: 'Cardio and core',
  nameWithoutCore: 'Cardio and stretching',
  kind: 'light',
  loosen: ['hamstrings', 'obliques'],
  lifts: [outerHips, twist, lowerBack],
  reserves: RESERVE_SLOTS.light,
  stretch: ['calves', 'hip-flexors', 'obliques', 'abs', 'lower-back'],
};

export const CARDIO_AND_MOBILITY: DayTemplate = {
  name: 'Cardio and mobility',
  kind: 'light',
  loosen: ['lower-back', 'upper-back', 'adductors', 'calves'],
  lifts: [sideBend, lowerBack],
  reserves: RESERVE_SLOTS.light,
  stretch: ['hamstrings', 'glutes', 'chest', 'adductors', 'lats'],
};

export const EASY_CARDIO: DayTemplate = {
  name: 'Easy cardio',
  kind: 'light',
  loosen: ['adductors', 'shoulders'],
  lifts: [calves, innerThighs, twist],
  reserves: RESERVE_SLOTS.light,
  stretch: ['quads', 'calves', 'shoulders', 'adductors', 'lower-back'],
};
