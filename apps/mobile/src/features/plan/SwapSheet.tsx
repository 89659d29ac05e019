import { swapCandidates, type Profile, type Routine } from '@tokkun/rules';
import { useMemo, useState, type ReactNode } from 'react';

import { swapPlanExercise } from '../../actions/plan';
import { ConfirmSheet } from '../../ui';
import { useAction, useCatalog } from '../data';
import { ExercisePicker } from '../library';
import { CustomExerciseSheet } from '../library/CustomExerciseSheet';
import { createSwapValidator } from './swapValidator';

interface SwapSheetProps {
  routine: Routine;
  exerciseId: string;
  profile: Profile;
  onClose(): void;
}

export function SwapSheet({ routine, exerciseId, profile, onClose }: SwapSheetProps): ReactNode {
  const catalog = useCatalog();
  const current = catalog.exercise(exerciseId);
  const candidates = useMemo(
    () => swapCandidates(routine, current, catalog.exercises, profile),
    [routine, current, catalog, profile],
  );
  const [creating, setCreating] = useState(false);
  const swap = useAction(swapPlanExercise, onClose);
  const swapFor = ({ id }: { id: string }): Promise<void> =>
    swap.run({ routineId: routine.id, exerciseId, replacementId: id });
  const validateDraft = createSwapValidator(routine, current, profile);
  const title = `Swap ${current.name}`;

  if (creating) {
    const { category, logging, muscles } = current;
    return (
      <CustomExerciseSheet
        start={{ name: '', category, logging, muscles: muscles.slice(0, 1) }}
        validateDraft={validateDraft}
        onSaved={swapFor}
        onClose={onClose}
      />
    );
  }
  return candidates.length > 0 ? (
    <ExercisePicker
      title={title}
      exercises={candidates}
      replacing={current}
      experience={profile.experience}
      validateDraft={validateDraft}
      onPick={swapFor}
      onClose={onClose}
    />
  ) : (
    <ConfirmSheet
      title={title}
      message={`Nothing else in the library does the same job with your equipment${profile.limits.length > 0 ? ' and what you go easy on' : ''}. You can put an exercise of your own in its place.`}
      confirmLabel="Create exercise"
      cancelLabel="Keep it"
      onConfirm={() => setCreating(true)}
      onClose={onClose}
    />
  );
}
