import { fitbodReader } from './fitbod';
import { fitNotesDayReader, fitNotesMeasurementReader, fitNotesWorkoutReader } from './fitnotes';
import { hevyMeasurementReader, hevyReader } from './hevy';
import type { Reader } from './reader';
import { germanStrongReader, strongMeasurementReader, strongReader } from './strong';
import { tokkunReader } from './tokkun';

/** JEFIT's file is several tables, so it has its own entry point, `openJefitFile`. */
export const APP_READERS: readonly Reader[] = [
  tokkunReader,
  strongReader,
  germanStrongReader,
  strongMeasurementReader,
  hevyReader,
  hevyMeasurementReader,
  fitNotesDayReader,
  fitNotesWorkoutReader,
  fitNotesMeasurementReader,
  fitbodReader,
];
