import { useState, type ReactNode } from 'react';

import { deleteSession } from '../../actions/workout';
import type { PastWorkout } from '../../db/historyRepo';
import { useTerms } from '../../theme/useTerms';
import { ConfirmSheet, IconButton } from '../../ui';
import { useAction } from '../data';

interface DeleteSessionButtonProps {
  workout: PastWorkout;
  onDeleted(): void;
}

export function DeleteSessionButton({ workout, onDeleted }: DeleteSessionButtonProps): ReactNode {
  const { term } = useTerms();
  const [asking, setAsking] = useState(false);
  const remove = useAction(deleteSession, onDeleted);
  const loss =
    workout.xp === null
      ? 'Its sets and records go with it.'
      : `Its ${workout.xp} XP, damage and records go with it. Your rank and claimed rewards stay.`;

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete workout"
        tone="danger"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={`Delete this ${term('workout')}?`}
          message={`${loss} This cannot be undone.`}
          confirmLabel="Delete"
          danger
          busy={remove.busy}
          onConfirm={() => remove.run(workout.sessionId)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
