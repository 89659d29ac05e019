import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SessionResult } from '../../actions/workout';
import { colors, space } from '../../theme/tokens';
import { Screen, Stack } from '../../ui';
import { ExerciseList } from './ExerciseList';
import { FinishButton } from './FinishButton';
import { LoggerHeader } from './LoggerHeader';
import { TimerBar } from './TimerBar';
import { UndoBar } from './UndoBar';
import { useLogger, useLoggerState } from './useLogger';

interface SetRowsProps {
  /** The offer of guided mode, above the timer. */
  offer: ReactNode;
  /** The button that opens the player, beside Finish. */
  viewSwitch: ReactNode;
  onFinished(result: SessionResult): void;
}

/** The running session as a list of exercises, with a row for each set. */
export function SetRows({ offer, viewSwitch, onFinished }: SetRowsProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen ownScroll header={<LoggerHeader />}>
        <ExerciseList />
        <Stack gap="sm" style={styles.dock}>
          <LoggerUndoBar />
          {offer}
          <TimerBar />
          <FinishButton leading={viewSwitch} onFinished={onFinished} />
        </Stack>
      </Screen>
    </KeyboardAvoidingView>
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dock: {
    padding: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
