import type { Exercise } from '@tokkun/contract';
import { findSwapFault, type Profile, type Routine } from '@tokkun/rules';

import { buildCustomExercise, customExerciseId, type ExerciseDraft } from '../../actions/library';
import { labelOf } from '../../utils/labels';
import type { DraftError } from '../library/CustomExerciseSheet';

/** Stored custom exercises are numbered from 1. */
const UNSAVED_ID = customExerciseId(0);

/** Applies the rules of a swap for `current` to an exercise that is still being typed. */
export function createSwapValidator(
  routine: Routine,
  current: Exercise,
  profile: Profile,
): (draft: ExerciseDraft) => DraftError | null {
  const formatAdvice = (choice: string): string => `To replace ${current.name}, choose ${choice}`;
  return (draft) => {
    // The form reports an invalid name or instructions itself.
    const replacement = buildCustomExercise(UNSAVED_ID, {
      ...draft,
      name: current.name,
      instructions: '',
    });
    switch (findSwapFault(routine, current, replacement, profile)) {
      case 'other-muscle':
        return {
          field: 'muscles',
          message: formatAdvice(current.muscles.slice(0, 1).map(labelOf).join()),
        };
      case 'other-category':
        return { field: 'category', message: formatAdvice(labelOf(current.category)) };
      case 'missing-equipment':
        return { field: 'equipment', message: 'Choose equipment from your training settings' };
      default:
        return null;
    }
  };
}
