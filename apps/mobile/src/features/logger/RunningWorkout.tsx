import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { resumeSession, type SessionResult } from '../../actions/workout';
import { colors, space } from '../../theme/tokens';
import { Screen, Stack } from '../../ui';
import { useRereadAll, useWhenActive } from '../data';
import { CountdownSheet } from './CountdownSheet';
import { ExerciseList } from './ExerciseList';
import { ExerciseSheet } from './ExerciseSheet';
import { FinishButton } from './FinishButton';
import { LoggerHeader } from './LoggerHeader';
import type { Logger } from './loggerStore';
import { SetSheet } from './SetSheet';
import { TimerBar } from './TimerBar';
import { UndoBar } from './UndoBar';
import { LoggerContext, useLogger, useLoggerState } from './useLogger';
import { useSetCues } from './useSetCues';
import { useTimerAlert } from './useTimerAlert';
import { WorkoutSheet } from './WorkoutSheet';

interface RunningWorkoutProps {
  logger: Logger;
  onFinished(result: SessionResult): void;
}

export function RunningWorkout({ logger, onFinished }: RunningWorkoutProps): ReactNode {
  const rereadAll = useRereadAll();
  const insets = useSafeAreaInsets();
  useTimerAlert(logger);
  useSetCues(logger);
  useWhenActive(() => logger.edit(resumeSession), { enabled: useIsFocused() });
  // Other screens read again once, on leaving, and not after every tick.
  useEffect(() => () => void logger.settled().then(rereadAll), [logger, rereadAll]);

  return (
    <LoggerContext value={logger}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Screen ownScroll header={<LoggerHeader />}>
          <ExerciseList />
          <Stack gap="sm" style={styles.dock}>
            <LoggerUndoBar />
            <TimerBar />
            <FinishButton onFinished={onFinished} />
          </Stack>
        </Screen>
      </KeyboardAvoidingView>
      <OpenSheet />
      <CountdownSheet />
    </LoggerContext>
  );
}

function LoggerUndoBar(): ReactNode {
  const logger = useLogger();
  return (
    <UndoBar
      removals={useLoggerState((state) => state.removals)}
      onUndo={logger.undoRemoval}
      onTimeout={() => logger.setState({ removals: [] })}
    />
  );
}

function OpenSheet(): ReactNode {
  const sheet = useLoggerState((state) => state.sheet);
  if (sheet?.of === 'workout') return <WorkoutSheet {...sheet} />;
  if (sheet?.of === 'exercise') return <ExerciseSheet {...sheet} />;
  return sheet && <SetSheet {...sheet} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dock: {
    padding: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
