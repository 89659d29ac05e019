import { partOf, type Answers, type Pace } from '@tokkun/transfer';
import { useState } from 'react';

import {
  importWorkouts,
  openImport,
  previewImport,
  type ImportPreview,
  type OpenedImport,
} from '../../actions/transfer';
import type { Matches } from '../../db/importRepo';
import { useAccount, useRereadAll } from '../data';
import { calculateOutcome, type ImportOutcome } from './importOutcome';
import { useFileTask } from './useFileTask';
import { usePickFile } from './usePickFile';
import { useProgress, type Progress } from './useProgress';

type Step =
  | { name: 'start' }
  | { name: 'questions'; file: OpenedImport }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'done'; outcome: ImportOutcome };

interface Import {
  step: Step;
  busy: boolean;
  progress: Progress;
  refusal: string | null;
  dismissRefusal(): void;
  pickFile(): void;
  answer(file: OpenedImport, answers: Answers): void;
  confirm(preview: ImportPreview, matches: Matches): void;
  startOver(): void;
}

export function useImport(): Import {
  const account = useAccount();
  const rereadAll = useRereadAll();
  const progress = useProgress();
  const { run, ...task } = useFileTask();
  const [step, setStep] = useState<Step>({ name: 'start' });

  async function showPreview(file: OpenedImport, answers: Answers, pace: Pace): Promise<void> {
    setStep({ name: 'preview', preview: await previewImport(account, file, answers, pace) });
  }

  const pickFile = usePickFile((picked) =>
    run(async () => {
      const pace = progress.begin();
      const file = await openImport(picked, partOf(pace, 0, 0.5));
      if (file.numbers.needsUnit || file.dates.question) setStep({ name: 'questions', file });
      else await showPreview(file, {}, partOf(pace, 0.5, 1));
    }),
  );

  return {
    ...task,
    step,
    progress,
    pickFile,
    answer: (file, answers) => run(() => showPreview(file, answers, progress.begin())),
    confirm: (preview, matches) =>
      run(async () => {
        await importWorkouts(account, preview, matches, progress.begin());
        await rereadAll();
        setStep({ name: 'done', outcome: calculateOutcome(preview) });
      }),
    startOver: () => setStep({ name: 'start' }),
  };
}
