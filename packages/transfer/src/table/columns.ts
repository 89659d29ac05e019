export const SOURCES = ['strong', 'hevy', 'fitnotes', 'tokkun'] as const;
export type Source = (typeof SOURCES)[number];

export const SOURCE_NAMES: Record<Source, string> = {
  strong: 'Strong',
  hevy: 'Hevy',
  fitnotes: 'FitNotes',
  tokkun: 'Tokkun',
};

export type Field =
  | 'workoutNumber'
  | 'date'
  | 'startTime'
  | 'end'
  | 'duration'
  | 'workoutName'
  | 'workoutNote'
  | 'exercise'
  | 'exerciseNote'
  | 'category'
  | 'muscles'
  | 'equipment'
  | 'logging'
  | 'custom'
  | 'superset'
  | 'setOrder'
  | 'setType'
  | 'weight'
  | 'weightUnit'
  | 'reps'
  | 'seconds'
  | 'distance'
  | 'distanceUnit'
  | 'effort';

/** Without one of these, an import would lose something that the user would not notice. */
export const REQUIRED_FIELDS: readonly Field[] = ['date', 'exercise', 'weight', 'reps'];

type ColumnNames = Partial<Record<Field, string[]>>;

const SHARED: ColumnNames = {
  workoutNumber: ['Workout #'],
  date: ['Date'],
  workoutName: ['Workout Name'],
  workoutNote: ['Workout Notes'],
  exercise: ['Exercise Name', 'Exercise'],
  exerciseNote: ['Notes', 'Exercise Notes', 'Comment'],
  weight: ['Weight'],
  weightUnit: ['Weight Unit'],
  reps: ['Reps'],
  seconds: ['Seconds'],
  distance: ['Distance'],
  distanceUnit: ['Distance Unit'],
  effort: ['RPE'],
};

/** Each app's names for its columns, without the weight or distance unit that may follow. */
export const COLUMN_NAMES: Record<Source, ColumnNames[]> = {
  strong: [
    SHARED,
    { duration: ['Duration', 'Duration (sec)', 'Workout Duration'], setOrder: ['Set Order'] },
    {
      date: ['Datum'],
      duration: ['Dauer'],
      exercise: ['Name der Übung'],
      setOrder: ['Reihenfolge festlegen'],
      weight: ['Gewicht'],
      reps: ['Wiederh.'],
      distance: ['Entfernung'],
      seconds: ['Sekunden'],
      exerciseNote: ['Notizen'],
      workoutNote: ['Workout-Notizen'],
    },
  ],
  hevy: [
    SHARED,
    {
      workoutName: ['title'],
      date: ['start_time'],
      end: ['end_time'],
      workoutNote: ['description'],
      exercise: ['exercise_title'],
      superset: ['superset_id'],
      setOrder: ['set_index'],
      setType: ['set_type'],
      seconds: ['duration_seconds'],
    },
  ],
  fitnotes: [SHARED, { category: ['Category'], seconds: ['Time'] }],
  tokkun: [
    SHARED,
    {
      startTime: ['Start'],
      duration: ['Workout Seconds'],
      category: ['Exercise Type'],
      muscles: ['Muscles'],
      equipment: ['Equipment'],
      logging: ['Logged As'],
      custom: ['Custom'],
      superset: ['Superset'],
      setOrder: ['Set'],
      setType: ['Set Type'],
    },
  ],
};
