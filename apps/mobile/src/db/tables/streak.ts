import type { LocalDate, TrainedDay } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import { booleanColumn, column } from '../fields';

interface TrainedDayRow extends TrainedDay {
  /** The length of the run that starts on this day, once a later run exists. */
  runDays: number | null;
}

export const trainedDaysTable = defineTable<TrainedDayRow>('trained_days', {
  day: column('day'),
  startsRun: booleanColumn('starts_run'),
  runDays: column('run_days'),
});

interface TrainedMonthRow {
  firstDay: LocalDate;
  days: number;
}

export const trainedMonthsTable = defineTable<TrainedMonthRow>('trained_months', {
  firstDay: column('first_day'),
  days: column('days'),
});
