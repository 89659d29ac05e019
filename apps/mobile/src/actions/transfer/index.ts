export { createBackup, saveBackup } from './createBackup';
export { exportCsv } from './exportCsv';
export { applyBodyWeightChoice, applyChoices, type ImportChoices } from './importChoices';
export { importWorkouts, undoImport, withUserMatches } from './importWorkouts';
export { openBackup, openRestorePoint, type RestorePreview } from './openBackup';
export { openImport, previewImport, type ImportPreview, type OpenedImport } from './previewImport';
export { restoreBackup } from './restoreBackup';
export type { RestoreTarget } from './scratchAccount';
export type { UnmatchedName } from './unmatched';
