import type { ReactNode } from 'react';

import { undoSkip } from '../../actions/workout';
import { Button, DoubleTapGuard, Notice, Stack } from '../../ui';
import type { Task } from '../data';
import { countSets } from '../logger/loggerState';
import { useLogger, useLoggerState } from '../logger/useLogger';
import { DistanceOffer } from './DistanceControls';
import { canUndoSkip, findClosingTimedRun } from './playerState';

interface PlayerEndProps {
  finish: Task<[]>;
  onShowRows(): void;
}

function getMessage({ ticked, total }: ReturnType<typeof countSets>): string {
  if (total === 0) return 'Add an exercise to begin.';
  return ticked > 0
    ? 'Tap Finish to collect your XP.'
    : 'You skipped them all, so there is nothing to count.';
}

/** Shown when no set is left and the session has not finished by itself. */
export function PlayerEnd({ finish, onShowRows }: PlayerEndProps): ReactNode {
  const logger = useLogger();
  const session = useLoggerState((state) => state.session);
  const counts = countSets(session);
  const closingRun = findClosingTimedRun(session);

  return (
    <>
      <Stack grow justify="center">
        <Notice
          icon="flag-outline"
          title={counts.total > 0 ? 'That was the last set' : 'No sets yet'}
          message={getMessage(counts)}
        />
      </Stack>
      {closingRun && <DistanceOffer {...closingRun} />}
      {canUndoSkip(session) && (
        <Button small label="Undo skip" variant="secondary" onPress={() => logger.edit(undoSkip)} />
      )}
      {session.kind !== 'mission' && (
        <Button
          small
          label="Add exercise"
          variant="secondary"
          onPress={() => logger.show({ of: 'workout', name: 'add' })}
        />
      )}
      <Button small label="All sets" variant="secondary" onPress={onShowRows} />
      <DoubleTapGuard>
        <Button
          label="Finish"
          disabled={counts.ticked === 0}
          busy={finish.busy}
          onPress={finish.run}
        />
      </DoubleTapGuard>
    </>
  );
}
