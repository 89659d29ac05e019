import type { Weekday } from '../calendar';
import type { Profile } from './model';
import {
  CARDIO_AND_CORE,
  CARDIO_AND_MOBILITY,
  EASY_CARDIO,
  FULL_BODY_A,
  FULL_BODY_B,
  FULL_BODY_B_WITH_CHEST,
  FULL_BODY_C,
  LOWER_A,
  LOWER_B,
  PULL_A,
  PULL_B,
  PUSH_A,
  PUSH_B,
  UPPER_A,
  UPPER_B,
  type DayTemplate,
} from './templates';

const REST = null;

/** From Monday on. */
type Week = readonly (DayTemplate | typeof REST)[];

const named = (name: string, template: DayTemplate): DayTemplate => ({ ...template, name });

const FULL_BODY_WEEKS: Record<number, Week> = {
  2: [FULL_BODY_A, REST, REST, FULL_BODY_B_WITH_CHEST],
  3: [FULL_BODY_A, REST, FULL_BODY_B, REST, FULL_BODY_C],
};

// A beginner recovers from three days of lifting a week, so any further day is a light one.
const BEGINNER_WEEKS: Record<number, Week> = {
  ...FULL_BODY_WEEKS,
  4: [FULL_BODY_A, REST, FULL_BODY_B, REST, FULL_BODY_C, CARDIO_AND_CORE],
  5: [FULL_BODY_A, CARDIO_AND_MOBILITY, FULL_BODY_B, REST, FULL_BODY_C, CARDIO_AND_CORE],
  6: [FULL_BODY_A, CARDIO_AND_MOBILITY, FULL_BODY_B, EASY_CARDIO, FULL_BODY_C, CARDIO_AND_CORE],
};

const TRAINED_WEEKS: Record<number, Week> = {
  ...FULL_BODY_WEEKS,
  4: [UPPER_A, LOWER_A, REST, UPPER_B, LOWER_B],
  5: [
    named('Upper body', UPPER_A),
    named('Lower body', LOWER_A),
    REST,
    named('Push', PUSH_B),
    named('Pull', PULL_B),
    named('Legs', LOWER_B),
  ],
  6: [PUSH_A, PULL_A, named('Legs A', LOWER_A), PUSH_B, PULL_B, named('Legs B', LOWER_B)],
};

const UPPER_LOWER_WEEKS: Record<number, Week> = {
  ...TRAINED_WEEKS,
  5: [UPPER_A, LOWER_A, REST, UPPER_B, LOWER_B, CARDIO_AND_MOBILITY],
  6: [UPPER_A, LOWER_A, CARDIO_AND_CORE, UPPER_B, LOWER_B, CARDIO_AND_MOBILITY],
};

export type Split = { weekday: Weekday; template: DayTemplate }[];
type SplitProfile = Pick<Profile, 'experience' | 'daysPerWeek'>;

function selectSplit(weeks: Record<number, Week>, { daysPerWeek }: SplitProfile): Split {
  const week = weeks[daysPerWeek];
  if (!week) throw new RangeError(`No plan has ${daysPerWeek} days a week`);
  return week.flatMap((template, weekday) => (template ? [{ weekday, template }] : []));
}

export function buildSplit(profile: SplitProfile): Split {
  return selectSplit(profile.experience === 'beginner' ? BEGINNER_WEEKS : TRAINED_WEEKS, profile);
}

/** Less specialised splits, best first, for when limits leave too little for a push or a leg day. */
export function listFallbackSplits(profile: SplitProfile): Split[] {
  if (profile.experience === 'beginner') return [];
  return [UPPER_LOWER_WEEKS, BEGINNER_WEEKS].map((weeks) => selectSplit(weeks, profile));
}
