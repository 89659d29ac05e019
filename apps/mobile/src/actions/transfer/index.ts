export { createBackup, saveBackup } from './createBackup';
export { exportCsv } from './exportCsv';
export { importWorkouts, undoImport } from './importWorkouts';
export { openBackup, openRestorePoint, type RestorePreview } from './openBackup';
export {
  openImport,
  previewImport,
  type ImportPreview,
  type OpenedImport,
  type UnmatchedName,
} from './previewImport';
export { restoreBackup } from './restoreBackup';
export type { RestoreTarget } from './scratchAccount';
