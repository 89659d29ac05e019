import { FileError } from '@tokkun/transfer';
import { useState } from 'react';

import { useTask, type Task } from '../data';

interface FileTask extends Task<[work: () => Promise<void>]> {
  /** Why the last file was refused. It stays on screen, being too much to read in a toast. */
  refusal: string | null;
  dismissRefusal(): void;
}

/** Runs the steps of reading a file, one at a time. */
export function useFileTask(): FileTask {
  const [refusal, setRefusal] = useState<string | null>(null);
  const task = useTask(async (work: () => Promise<void>) => {
    setRefusal(null);
    try {
      await work();
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      setRefusal(error.message);
    }
  });
  return { ...task, refusal, dismissRefusal: () => setRefusal(null) };
}
