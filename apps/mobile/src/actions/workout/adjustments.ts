import { adjustValue, followersOf, stepValue } from '@tokkun/rules';
import type { SessionSet, StepDirection, SteppedField, ValueAdjustment } from '@tokkun/rules';
import omit from 'lodash/omit';

import type { Account } from '../../account/account';
import { saveRest } from '../../db/sessionRepo';
import { updateSet } from '../../db/setRepo';
import { getLoading } from '../../queries/workout/getLoading';
import { changeActiveExercise } from './activeSession';

interface SetReference {
  sessionExerciseId: number;
  setId: number;
}

function replaceValue(set: SessionSet, field: SteppedField, value: number | null): SessionSet {
  return { ...set, [field]: value, rejected: omit(set.rejected, field) };
}

/** One press of a stepper. The value carries on to later sets as a typed one does. */
export function stepSetValue(
  account: Account,
  { sessionExerciseId, setId }: SetReference,
  field: SteppedField,
  direction: StepDirection,
): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, { sets, exerciseId }) => {
    const current = sets.find(({ id }) => id === setId);
    if (!current || current.done) return;
    const value = stepValue(field, current[field], direction, getLoading(account, exerciseId));
    const setIds = [setId, ...followersOf(sets, setId, field)];
    for (const set of sets.filter(({ id }) => setIds.includes(id))) {
      await updateSet(sql, replaceValue(set, field, value));
    }
  });
}

/**
 * Adjusts each unticked set of the exercise from its own value, so that a ramp stays one. If `setId`
 * is a warm-up, only warm-ups change, and otherwise only working sets. Its countdown starts over.
 */
export function adjustRemainingSets(
  account: Account,
  { sessionExerciseId, setId }: SetReference,
  adjustment: ValueAdjustment,
): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, entry, { rest }) => {
    const { field } = adjustment;
    const loading = getLoading(account, entry.exerciseId);
    const isWarmUp = entry.sets.some(({ id, warmUp }) => id === setId && warmUp);
    for (const set of entry.sets.filter(({ done, warmUp }) => !done && warmUp === isWarmUp)) {
      await updateSet(sql, replaceValue(set, field, adjustValue(set[field], adjustment, loading)));
    }
    if (rest?.timedSetId === setId) await saveRest(sql, null);
  });
}
