import type { LocalDate, TrainedDay } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import { booleanColumn, column } from '../fields';

export const trainedDaysTable = defineTable<TrainedDay>('trained_days', {
  day: column('day'),
  startsRun: booleanColumn('starts_run'),
});

interface TrainedMonthRow {
  firstDay: LocalDate;
  days: number;
}

export const trainedMonthsTable = defineTable<TrainedMonthRow>('trained_months', {
  firstDay: column('first_day'),
  days: column('days'),
});
