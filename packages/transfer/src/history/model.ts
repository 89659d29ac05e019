import type { Category, Equipment, LoggingKind, Muscle } from '@tokkun/contract';
import type { Instant, LoggedSet, SessionStart, Unit } from '@tokkun/rules';

import type { Source } from '../table/columns';
import type { DateOrder } from '../values/dates';

/** What a file says about an exercise. Other apps say little beyond its name. */
export interface FileExercise {
  name: string;
  category: Category | null;
  muscles: Muscle[];
  equipment: Equipment[];
  /** The user made it in Tokkun, so it is not the catalog's exercise of a similar name. */
  custom: boolean;
}

/** An exercise with its sets in one workout. */
export interface FileEntry {
  /** Shared by every entry of that name in the file. */
  exercise: FileExercise;
  logging: LoggingKind | null;
  note: string;
  superset: number | null;
  sets: LoggedSet[];
}

export interface FileWorkout extends SessionStart {
  name: string;
  note: string;
  endedAt: Instant | null;
  entries: FileEntry[];
}

export interface SkippedRow {
  line: number;
  reason: string;
}

export interface FileHistory {
  source: Source;
  /** Oldest first. */
  workouts: FileWorkout[];
  skipped: SkippedRow[];
}

/** What the user says where the file leaves it open. What the file states always wins. */
export interface Answers {
  unit?: Unit;
  /** Kilometres for 'kg' and miles for 'lb'. Defaults to the weights' unit. */
  distanceSystem?: Unit;
  dateOrder?: DateOrder;
}
