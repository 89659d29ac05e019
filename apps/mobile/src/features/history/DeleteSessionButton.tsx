import { useState, type ReactNode } from 'react';

import { deleteSession } from '../../actions/workout';
import type { SessionDetail } from '../../queries/progress/history';
import { useTerms } from '../../theme/useTerms';
import { ConfirmSheet, IconButton, Text } from '../../ui';
import { useAction } from '../data';
import { describeLostVictory } from './stakes';

interface DeleteSessionButtonProps {
  workout: SessionDetail;
  onDeleted(): void;
}

export function DeleteSessionButton({ workout, onDeleted }: DeleteSessionButtonProps): ReactNode {
  const { term } = useTerms();
  const [asking, setAsking] = useState(false);
  const remove = useAction(deleteSession, onDeleted);
  const { victory } = workout.stakes;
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
        >
          {victory && <Text tone="gold">{describeLostVictory(victory)}</Text>}
        </ConfirmSheet>
      )}
    </>
  );
}
