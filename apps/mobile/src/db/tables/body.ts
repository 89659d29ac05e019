import type { Measurement, MeasurementGoal } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import { column } from '../fields';

interface MeasurementRow extends Measurement {
  /** Null once the user has typed the value. */
  importId: number | null;
}

export const measurementsTable = defineTable<MeasurementRow>('measurements', {
  kind: column('kind'),
  day: column('day'),
  value: column('value'),
  importId: column('import_id'),
});

export const measurementGoalsTable = defineTable<MeasurementGoal>('measurement_goals', {
  kind: column('kind'),
  startValue: column('start_value'),
  targetValue: column('target_value'),
});
