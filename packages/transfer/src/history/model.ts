import type { Category, Equipment, LoggingKind, Muscle } from '@tokkun/contract';
import type { Instant, LocalDate, LoggedSet, Measurement, SessionStart, Unit } from '@tokkun/rules';

import type { Source } from '../sources';
import type { DateOrder } from '../values/dates';

/** What a file says about an exercise. Other apps say little beyond its name. */
export interface FileExercise {
  name: string;
  category: Category | null;
  /** The app's own categories, as written, such as "Back" or "Gluteals". */
  categories?: string[];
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
  /** Equal sets may be one shared object. */
  sets: LoggedSet[];
}

export interface WorkoutHead extends SessionStart {
  name: string;
  endedAt: Instant | null;
}

export interface FileWorkout extends WorkoutHead {
  note: string;
  entries: FileEntry[];
}

export interface SkippedRow {
  line: number;
  day: LocalDate | null;
  /** Its exercise or measurement. Empty if it names none. */
  subject: string;
  reason: string;
}

export interface FileContents {
  /** Oldest first. */
  workouts: FileWorkout[];
  measurements: Measurement[];
  /** The first rows of `skippedCount`. */
  skipped: SkippedRow[];
  skippedCount: number;
}

export interface FileHistory extends FileContents {
  source: Source;
  /** The headings of columns that hold data and were not read. */
  unusedColumns: string[];
}

/** What the user says where the file leaves it open. What the file states always wins. */
export interface Answers {
  unit?: Unit;
  /** Kilometres for 'kg' and miles for 'lb'. Defaults to the weights' unit. */
  distanceSystem?: Unit;
  dateOrder?: DateOrder;
}
