import type { ReactNode } from 'react';

import { ImportDone } from '../features/transfer/ImportDone';
import { ImportQuestions } from '../features/transfer/ImportQuestions';
import { ImportReview } from '../features/transfer/ImportReview';
import { ImportStart } from '../features/transfer/ImportStart';
import { RefusalSheet } from '../features/transfer/RefusalSheet';
import { useImport } from '../features/transfer/useImport';
import { WorkingSheet } from '../features/transfer/WorkingSheet';

export function ImportScreen(): ReactNode {
  const { step, busy, progress, refusal, dismissRefusal, pickFile, answer, confirm, startOver } =
    useImport();
  return (
    <>
      {step.name === 'start' && <ImportStart onPickFile={pickFile} />}
      {step.name === 'questions' && (
        <ImportQuestions file={step.file} onAnswer={answer} onCancel={startOver} />
      )}
      {step.name === 'preview' && (
        <ImportReview preview={step.preview} onConfirm={confirm} onCancel={startOver} />
      )}
      {step.name === 'done' && <ImportDone outcome={step.outcome} onStartOver={startOver} />}
      {busy && (
        <WorkingSheet
          title={step.name === 'preview' ? 'Importing' : 'Reading the file'}
          progress={progress}
        />
      )}
      {refusal && (
        <RefusalSheet
          title="Not imported"
          reason={refusal}
          onPickAnother={pickFile}
          onClose={dismissRefusal}
        />
      )}
    </>
  );
}
