import { z } from 'zod';

import { settingsSchema } from './settings';

/** Restores alternate between two files, so one that fails leaves the previous copy whole. */
export const RESTORE_POINT_SLOTS = ['a', 'b'] as const;

/** Describes the data that the last restore replaced. */
export const restorePointSchema = z.object({
  slot: z.enum(RESTORE_POINT_SLOTS),
  createdAt: z.number(),
  replacedBy: z.enum(['restore', 'undo', 'redo']),
  settings: settingsSchema,
});
export type RestorePoint = z.infer<typeof restorePointSchema>;

export const getRestorePointFileName = (userId: string, slot: RestorePoint['slot']): string =>
  `tokkun-${userId}.db.undo-${slot}`;
