import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { undoSkip } from '../../actions/workout';
import { layout, space } from '../../theme/tokens';
import { IconButton } from '../../ui';
import { MuteButton } from '../audio';
import { DemoVideo } from '../library';
import { useLogger, useLoggerState } from '../logger/useLogger';
import { canUndoSkip, type Step } from './playerState';

/** The demo, in whatever height the controls leave. Offline, it shows the bundled poster. */
export function PlayerStage({ step }: { step: Step }): ReactNode {
  const logger = useLogger();
  const hasSkip = useLoggerState(({ session }) => canUndoSkip(session));
  const { exercise, entry } = step;

  return (
    <View style={styles.stage}>
      <View style={StyleSheet.absoluteFill}>
        <DemoVideo exercise={exercise} height="100%" hidesErrors />
      </View>
      <View style={styles.topLeft}>
        <IconButton
          icon="information-circle-outline"
          label={`How to do ${exercise.name}`}
          onPress={() => logger.show({ of: 'exercise', name: 'demo', id: entry.id })}
        />
        <MuteButton />
      </View>
      {hasSkip && (
        <IconButton
          icon="arrow-undo"
          label="Undo skip"
          tone="accent"
          onPress={() => logger.edit(undoSkip)}
          style={styles.bottomLeft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 2 * layout.touch + space.md },
  // Some clips have a close-up in their top right corner.
  topLeft: { position: 'absolute', top: space.xs, left: space.sm, flexDirection: 'row' },
  bottomLeft: { position: 'absolute', bottom: space.sm, left: space.sm },
});
