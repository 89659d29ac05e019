import type { Place, Plan, PlanItem, Profile, Routine } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import { booleanColumn, column, columnGroup, jsonColumn } from '../fields';

interface TrainingRow {
  id: 1;
  profile: Omit<Profile, 'daysPerWeek'>;
  plan: Pick<Plan, 'id' | 'createdAt' | 'earnedExerciseIds'>;
}

export const trainingTable = defineTable<TrainingRow>('training', {
  id: column('id'),
  profile: columnGroup({
    goal: column('goal'),
    experience: column('experience'),
    equipment: jsonColumn('equipment'),
    maxMinutes: column('max_minutes'),
    limits: jsonColumn('limits'),
  }),
  plan: columnGroup({
    id: column('plan_id'),
    createdAt: column('plan_created_at'),
    earnedExerciseIds: jsonColumn('earned_exercise_ids'),
  }),
});

interface RoutineRow {
  position: number;
  routine: Omit<Routine, 'items'>;
}

export const routinesTable = defineTable<RoutineRow>('routines', {
  position: column('position'),
  routine: columnGroup({
    id: column('id'),
    name: column('name'),
    origin: column('origin'),
  }),
});

interface RoutineItemRow {
  routineId: string;
  position: number;
  item: PlanItem;
}

export const routineItemsTable = defineTable<RoutineItemRow>('routine_items', {
  routineId: column('routine_id'),
  position: column('position'),
  item: columnGroup({
    exerciseId: column('exercise_id'),
    part: column('part'),
    sets: column('sets'),
    targetReps: column('target_reps'),
    maxReps: column('max_reps'),
    targetSeconds: column('target_seconds'),
    targetMeters: column('target_meters'),
    restSeconds: column('rest_seconds'),
    superset: column('superset'),
    droppedAtStep: column('dropped_at_step'),
    hasFixedSets: booleanColumn('has_fixed_sets'),
    note: column('note'),
  }),
});

export const placesTable = defineTable<Place, 'id'>('places', {
  id: column('id'),
  name: column('name'),
  equipment: jsonColumn('equipment'),
});
