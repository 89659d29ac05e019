import type { DatedSchedule, DayOverride, Pause } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import { booleanColumn, column, jsonColumn } from '../fields';

export const schedulesTable = defineTable<DatedSchedule>('schedules', {
  since: column('since'),
  days: jsonColumn('days'),
  rotation: jsonColumn('rotation'),
});

export const dayOverridesTable = defineTable<DayOverride>('day_overrides', {
  day: column('day'),
  isTraining: booleanColumn('is_training'),
  routineId: column('routine_id'),
});

export const pausesTable = defineTable<Pause>('pauses', {
  firstDay: column('first_day'),
  lastDay: column('last_day'),
  isResumed: booleanColumn('is_resumed'),
});
