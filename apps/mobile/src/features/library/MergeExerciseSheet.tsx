import { suggestExercises } from '@tokkun/transfer';
import union from 'lodash/union';
import { useMemo, useState, type ReactNode } from 'react';

import { mergeExercise } from '../../actions/library';
import type { StoredExercise } from '../../db/catalogRepo';
import type { Training } from '../../db/trainingRepo';
import { ConfirmSheet } from '../../ui';
import { useAction, useCatalog } from '../data';
import { ExercisePicker } from './ExercisePicker';
import { describeMerge } from './planUsage';
import { sortBySimilarity } from './sortBySimilarity';

interface MergeExerciseSheetProps {
  source: StoredExercise;
  training: Training;
  onMerged(targetId: string): void;
  onClose(): void;
}

export function MergeExerciseSheet({
  source,
  training,
  onMerged,
  onClose,
}: MergeExerciseSheetProps): ReactNode {
  const { exercises } = useCatalog();
  const [target, setTarget] = useState<StoredExercise | null>(null);
  const merge = useAction(mergeExercise, () => target && onMerged(target.id));
  const { equipment } = training.profile;
  const candidates = useMemo(
    () =>
      union(suggestExercises(exercises, source), sortBySimilarity(exercises, source, equipment)),
    [exercises, source, equipment],
  );

  return (
    <>
      <ExercisePicker
        title="Merge into"
        exercises={candidates}
        onPick={setTarget}
        onClose={onClose}
      />
      {target && (
        <ConfirmSheet
          title="Merge these exercises?"
          message={describeMerge(source, target, training)}
          confirmLabel="Merge"
          busy={merge.busy}
          onConfirm={() => merge.run(source.id, target.id)}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}
