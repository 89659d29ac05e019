import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { resumeSession } from '../../actions/workout';
import { useRereadAll, useWhenActive } from '../data';
import { CountdownSheet } from './CountdownSheet';
import { ExerciseSheet } from './ExerciseSheet';
import type { Logger } from './loggerStore';
import { SetSheet } from './SetSheet';
import { LoggerContext, useLoggerState } from './useLogger';
import { useSetCues } from './useSetCues';
import { useTimerAlert } from './useTimerAlert';
import { WorkoutSheet } from './WorkoutSheet';

interface RunningWorkoutProps {
  logger: Logger;
  children: ReactNode;
}

/** What the rows and the player share: the session's store, alerts, sounds and sheets. */
export function RunningWorkout({ logger, children }: RunningWorkoutProps): ReactNode {
  const rereadAll = useRereadAll();
  useTimerAlert(logger);
  useSetCues(logger);
  useWhenActive(() => logger.edit(resumeSession), { enabled: useIsFocused() });
  // Other screens read again once, on leaving, and not after every tick.
  useEffect(() => () => void logger.settled().then(rereadAll), [logger, rereadAll]);

  return (
    <LoggerContext value={logger}>
      {children}
      <OpenSheet />
      <CountdownSheet />
    </LoggerContext>
  );
}

function OpenSheet(): ReactNode {
  const sheet = useLoggerState((state) => state.sheet);
  if (sheet?.of === 'workout') return <WorkoutSheet {...sheet} />;
  if (sheet?.of === 'exercise') return <ExerciseSheet {...sheet} />;
  return sheet?.of === 'set' && <SetSheet {...sheet} />;
}
