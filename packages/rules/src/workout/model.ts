import type { LoggingKind, Stat } from '@tokkun/contract';

import type { Instant, LocalDate } from '../calendar';
import type { PlanItem } from '../plan/model';

export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

export type SessionKind = 'planned' | 'free' | 'mission' | 'imported';

export interface SetValues {
  reps: number | null;
  /** Unrounded. Null means no load. */
  weightKg: number | null;
  seconds: number | null;
  distanceMeters: number | null;
}

export const SET_TAGS = ['drop', 'failure'] as const;
export type SetTag = (typeof SET_TAGS)[number];

export interface LoggedSet extends SetValues {
  done: boolean;
  warmUp: boolean;
  /** Null on a warm-up. */
  tag: SetTag | null;
  /** Rate of perceived exertion, out of 10. */
  effort: number | null;
}

export type SetField = keyof SetValues;

/** A set as it is being filled in. */
export interface DraftSet extends LoggedSet {
  /** Typed text that is not a valid value. It is shown in its field and blocks the tick. */
  rejected: Partial<Record<SetField, string>>;
}

export interface SessionSet extends DraftSet {
  id: number;
}

/** What the plan asked of an exercise when the session began. */
export type Target = Pick<PlanItem, 'part' | 'sets' | 'targetReps' | 'maxReps' | 'targetSeconds'> &
  Partial<Pick<PlanItem, 'targetMeters'>>;

/** The reps or seconds that a target asks of each set. */
export type TargetRange = Pick<Target, 'targetReps' | 'maxReps' | 'targetSeconds'>;

/** What a piece of advice rests on: `setCount` sets of one session, at this load, did at least this. */
export interface Evidence extends Omit<SetValues, 'distanceMeters'> {
  setCount: number;
}

/** Why today's values differ from last time's, or what would make them. */
export type Advice = { evidence?: Evidence } & (
  | { kind: 'first-weight' | 'first-bar' | 'first-band' | 'first-help' | 'add-reps' }
  | { kind: 'new-range' | 'add-weight' | 'stronger-band' | 'lighter-band' | 'swap-exercise' }
  | { kind: 'confirm-top' }
  | { kind: 'reach-top' | 'one-more-rep'; reps: number }
  | { kind: 'reach-time'; seconds: number }
  | { kind: 'heavier' | 'less-help'; byKg: number }
  | { kind: 'longer'; bySeconds: number }
  | { kind: 'eased'; after: 'misses' | 'break' }
  | { kind: 'harder-version' | 'easier-version'; exerciseId: string }
);

/** An exercise with its sets. The stat and logging kind are frozen, as the catalog may change. */
export interface LoggedExercise<Set extends LoggedSet = LoggedSet> {
  exerciseId: string;
  stat: Stat;
  logging: LoggingKind;
  note: string;
  /** Exercises of one session that share a number are done in rounds. */
  superset: number | null;
  sets: Set[];
}

/** What guides the user through an exercise while the session runs. */
export interface Guidance {
  restSeconds: number;
  target: Target | null;
  advice: Advice | null;
  /** The working sets as they were prefilled for `target`. Null where they were not recorded. */
  askedSets: SetValues[] | null;
}

export interface SessionExercise extends LoggedExercise<SessionSet>, Guidance {
  id: number;
}

/** The session's one timer: a rest, or the countdown of a timed set. */
export interface Rest {
  endsAt: Instant;
  /** The whole length, with any adjustments. */
  seconds: number;
  /** The set that is being counted down, or null between sets. */
  timedSetId: number | null;
  /** Null while it runs. Resuming moves `endsAt` on by the length of the pause. */
  pausedAt: Instant | null;
}

/** When a session began, with the local date and time frozen so that travel moves nothing. */
export interface SessionStart {
  startedAt: Instant;
  day: LocalDate;
  /** HH:mm:ss. */
  startTime: string;
}

export interface SessionHead extends SessionStart {
  id: number;
  status: 'active' | 'finished';
  kind: SessionKind;
  name: string;
  note: string;
  /** The start plus the duration, which leaves out idle gaps. */
  endedAt: Instant | null;
  routineId: string | null;
  /** The date of the scheduled workout that it fulfils. Before Finish, set only for a make-up. */
  scheduledDay: LocalDate | null;
  /** It started from a version of its routine that was changed for that day alone. */
  isAdapted: boolean;
  missionId: string | null;
}

export interface SetTick {
  tickedAt: Instant;
  /** The length of a timed set. */
  seconds: number | null;
}

export interface Session extends SessionHead {
  rest: Rest | null;
  /** One for each ticked set, in no particular order. */
  ticks: (SetTick & { setId: number })[];
  /** The unticked sets that the guided player leaves out. */
  skips: { setId: number; skippedAt: Instant }[];
  exercises: SessionExercise[];
}

/** The sets of one exercise in one finished session. */
export interface Performance extends Pick<Guidance, 'askedSets'> {
  day: LocalDate;
  /** Null in a free or imported workout. */
  target: TargetRange | null;
  sets: LoggedSet[];
}

export const EMPTY_SET: LoggedSet = {
  reps: null,
  weightKg: null,
  seconds: null,
  distanceMeters: null,
  done: false,
  warmUp: false,
  tag: null,
  effort: null,
};
