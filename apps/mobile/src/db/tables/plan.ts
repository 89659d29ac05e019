import type { Plan, PlanDay, PlanItem, Profile, Schedule, Weekday } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import { column, columnGroup, jsonColumn } from '../fields';

interface TrainingRow {
  id: 1;
  profile: Profile;
  plan: Omit<Plan, 'days'>;
}

export const trainingTable = defineTable<TrainingRow>('training', {
  id: column('id'),
  profile: columnGroup({
    goal: column('goal'),
    experience: column('experience'),
    equipment: jsonColumn('equipment'),
    daysPerWeek: column('days_per_week'),
  }),
  plan: columnGroup({
    id: column('plan_id'),
    createdAt: column('plan_created_at'),
  }),
});

export const planDaysTable = defineTable<Omit<PlanDay, 'items'>>('plan_days', {
  weekday: column('weekday'),
  name: column('name'),
});

interface PlanItemRow {
  weekday: Weekday;
  position: number;
  item: PlanItem;
}

export const planItemsTable = defineTable<PlanItemRow>('plan_items', {
  weekday: column('weekday'),
  position: column('position'),
  item: columnGroup({
    exerciseId: column('exercise_id'),
    part: column('part'),
    sets: column('sets'),
    targetReps: column('target_reps'),
    maxReps: column('max_reps'),
    targetSeconds: column('target_seconds'),
    restSeconds: column('rest_seconds'),
  }),
});

export const schedulesTable = defineTable<Schedule>('schedules', {
  since: column('since'),
  weekdays: jsonColumn('weekdays'),
});
