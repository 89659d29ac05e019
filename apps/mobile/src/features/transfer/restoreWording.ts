import type { RestorePoint } from '../../account/restorePoint';

interface RestoreWording {
  title: string;
  /** For a phone that has data to replace. */
  effect: string;
  /** Precedes the date of the incoming data. */
  datePrefix: string;
  confirmLabel: string;
  success: string;
}

export const RESTORE_WORDING: Record<RestorePoint['replacedBy'], RestoreWording> = {
  restore: {
    title: 'Restore this backup?',
    effect:
      'It replaces the plan, history, character, own exercises and settings on this phone. You can undo this in Settings.',
    datePrefix: 'Backup of',
    confirmLabel: 'Restore',
    success: 'Your backup is restored.',
  },
  undo: {
    title: 'Undo the restore?',
    effect:
      'This phone goes back to how it was before the restore, without anything you have logged since. You can redo the restore in Settings.',
    datePrefix: 'This phone on',
    confirmLabel: 'Undo',
    success: 'The restore is undone.',
  },
  redo: {
    title: 'Redo the restore?',
    effect:
      'This phone goes back to how it was before you undid the restore, without anything you have logged since. You can undo this in Settings.',
    datePrefix: 'This phone on',
    confirmLabel: 'Redo',
    success: 'The restored data is back.',
  },
};
