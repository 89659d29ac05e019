import { useState } from 'react';

import { openBackup, restoreBackup, type RestorePreview } from '../../actions/transfer';
import { useAccount, useRereadAll, useServices } from '../data';
import { useFileTask } from './useFileTask';
import { usePickFile } from './usePickFile';
import { useProgress, type Progress } from './useProgress';

export interface Restore {
  preview: RestorePreview | null;
  refusal: string | null;
  busy: boolean;
  progress: Progress;
  pickFile(): void;
  confirm(preview: RestorePreview): void;
  close(): void;
}

/** The steps of a restore, which `RestoreSheet` shows. */
export function useRestore(onRestored?: () => void): Restore {
  const account = useAccount();
  const { restAlert, toast } = useServices();
  const rereadAll = useRereadAll();
  const progress = useProgress();
  const { run, busy, refusal, dismissRefusal } = useFileTask();
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  const pickFile = usePickFile((file) =>
    run(async () => {
      setPreview(null);
      setPreview(await openBackup(account, file, progress.begin()));
    }),
  );

  async function restore({ backup }: RestorePreview): Promise<void> {
    const { settingsApplied } = await restoreBackup(account, backup, progress.begin());
    restAlert.cancel().catch(console.warn);
    await rereadAll();
    setPreview(null);
    toast(
      settingsApplied
        ? 'Your backup is restored.'
        : 'Your training is restored. Set your unit and reminder again.',
    );
    onRestored?.();
  }

  return {
    preview,
    refusal,
    busy,
    progress,
    pickFile,
    confirm: (confirmed) => run(() => restore(confirmed)),
    close() {
      setPreview(null);
      dismissRefusal();
    },
  };
}
