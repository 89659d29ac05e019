export const metBossTable = `
  -- A boss that was met, where a change of world may have taken it out of its row in fights.
  CREATE TABLE met_bosses (boss_id TEXT PRIMARY KEY) STRICT;
`;
