import type { Sql } from '../database';

const PLAN_COLUMNS = `
  ALTER TABLE training ADD COLUMN max_minutes INTEGER CHECK (max_minutes >= 15);
  ALTER TABLE training ADD COLUMN limits TEXT NOT NULL DEFAULT '[]'
    CHECK (json_type(limits) = 'array');
  ALTER TABLE training ADD COLUMN earned_exercise_ids TEXT NOT NULL DEFAULT '[]'
    CHECK (json_type(earned_exercise_ids) = 'array');
  -- The planner never exceeds the user's level, so the user moved up to these.
  UPDATE training SET earned_exercise_ids = (
    SELECT json_group_array(id) FROM exercises
    WHERE id IN (SELECT exercise_id FROM routine_items)
      AND experience <> 'advanced' AND data ->> 'difficulty' NOT IN ('beginner', experience));

  ALTER TABLE routine_items ADD COLUMN superset INTEGER;
  ALTER TABLE routine_items ADD COLUMN dropped_at_step INTEGER CHECK (dropped_at_step > 0);
`;

const PLACES = `
  CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    equipment TEXT NOT NULL CHECK (json_type(equipment) = 'array')
  ) STRICT;
  -- Null where the session had the usual equipment.
  ALTER TABLE sessions ADD COLUMN equipment TEXT CHECK (json_type(equipment) = 'array');
`;

const MUSCLES_BY_JOINT = {
  knees: ['quads'],
  back: ['lower-back', 'abs', 'obliques'],
  shoulders: ['shoulders', 'chest', 'lats'],
  wrists: ['forearms', 'triceps'],
};

/**
 * Gives stored exercises their tags. The bundled catalog then replaces the published ones, so only
 * a retired exercise keeps this cautious guess from its muscles. Custom exercises get no tags.
 */
async function tagExercises(sql: Sql): Promise<void> {
  await sql.run(
    `UPDATE exercises SET data = json_set(data,
       '$.onFloor', json(iif(NOT custom AND data -> 'equipment' = '[]', 'true', 'false')),
       '$.stresses', json((
         SELECT json_group_array(joint.key) FROM json_each(?) joint
         WHERE NOT custom AND EXISTS (
           SELECT value FROM json_each(joint.value)
           INTERSECT SELECT value FROM json_each(data, '$.muscles')))))`,
    JSON.stringify(MUSCLES_BY_JOINT),
  );
}

export async function addPlanFit(sql: Sql): Promise<void> {
  await sql.script(PLAN_COLUMNS + PLACES);
  await tagExercises(sql);
}
