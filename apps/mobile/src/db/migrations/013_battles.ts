export const addBattles = `
  ALTER TABLE fights DROP COLUMN drawing;
  ALTER TABLE fights ADD COLUMN is_introduced INTEGER NOT NULL DEFAULT 1
    CHECK (is_introduced IN (0, 1));
  CREATE INDEX fights_by_boss ON fights (boss_id, hp);
`;
