export const guidedColumns = `
  ALTER TABLE sets ADD COLUMN skipped_at INTEGER;
  ALTER TABLE sessions ADD COLUMN rest_paused_at INTEGER;
`;
