import { useEffect, useState } from 'react';

import type { RestorePoint } from '../../account/restorePoint';
import {
  openBackup,
  openRestorePoint,
  restoreBackup,
  type RestorePreview,
  type RestoreTarget,
} from '../../actions/transfer';
import { useAccount, useLogError, useRereadAll, useServices } from '../data';
import { useNotificationPermission } from '../settings/useNotificationPermission';
import { RESTORE_WORDING } from './restoreWording';
import { useFileTask } from './useFileTask';
import { usePickFile } from './usePickFile';
import { useProgress, type Progress } from './useProgress';

export interface Restore {
  preview: RestorePreview | null;
  refusal: string | null;
  /** The time of a restored reminder that still needs the notification permission. */
  offeredReminder: string | null;
  busy: boolean;
  progress: Progress;
  pickFile(): void;
  previewRestorePoint(point: RestorePoint): void;
  confirm(preview: RestorePreview): void;
  close(): void;
  closeReminderOffer(): void;
}

/** The steps of a restore into the open account, which `RestoreSheet` shows. */
export const useRestore = (onRestored?: () => void): Restore =>
  useRestoreInto(useAccount(), onRestored);

export function useRestoreInto(target: RestoreTarget, onRestored?: () => void): Restore {
  const { restAlert, toast } = useServices();
  const { permission } = useNotificationPermission();
  const logError = useLogError('action');
  const rereadAll = useRereadAll();
  const progress = useProgress();
  const { run, busy, refusal, dismissRefusal } = useFileTask();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [offeredReminder, setOfferedReminder] = useState<string | null>(null);

  useEffect(() => () => void preview?.backup.scratch.db.close(), [preview]);

  const pickFile = usePickFile((file) =>
    run(async () => {
      setPreview(null);
      setPreview(await openBackup(target, file, progress.begin()));
    }),
  );

  async function applyBackup({ backup }: RestorePreview): Promise<void> {
    const { settingsApplied } = await restoreBackup(target, backup);
    restAlert.cancel().catch(logError);
    await rereadAll();
    setPreview(null);
    toast(
      settingsApplied
        ? RESTORE_WORDING[backup.operation].success
        : 'Your training is restored. Set your unit and reminder again.',
    );
    const { reminderTime } = target.settings.getState();
    if (reminderTime && permission !== 'granted') setOfferedReminder(reminderTime);
    else onRestored?.();
  }

  return {
    preview,
    refusal,
    offeredReminder,
    busy,
    progress,
    pickFile,
    previewRestorePoint: (point) =>
      run(async () => {
        progress.begin();
        setPreview(await openRestorePoint(target, point));
      }),
    confirm: (confirmed) => run(() => applyBackup(confirmed)),
    close() {
      setPreview(null);
      dismissRefusal();
    },
    closeReminderOffer() {
      setOfferedReminder(null);
      onRestored?.();
    },
  };
}
