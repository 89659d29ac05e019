import { describeAdvice } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { Text, useIsCompact } from '../../ui';
import { useUnit } from '../data';
import { getSetUp } from '../library/instructionText';
import type { PlayerState } from './playerState';

/** The cue and the set-up. It is the only part of the player that scrolls if room runs out. */
export function CoachNotes({ state }: { state: PlayerState }): ReactNode {
  const unit = useUnit();
  const isCompact = useIsCompact();
  const { phase, step, isFirstTime, isFirstSet } = state;
  const { exercise, entry } = step;
  const isResting = phase.name === 'rest';
  const isBeforeSet = phase.name !== 'countdown';
  const advice = isBeforeSet && !isResting && isFirstSet ? entry.advice : null;
  const showsSetUp = isResting || (isFirstTime && isBeforeSet);
  // A short phone has room for two of the three texts. The cue is still spoken.
  const showsCue = !isResting && !(isCompact && showsSetUp && advice);

  const renderNote = (title: string, text: string): ReactNode =>
    text !== '' && (
      <Text variant={isCompact ? 'caption' : 'body'} tone="muted">
        <Text variant={isCompact ? 'caption' : 'strong'} tone="accent">
          {title}:
        </Text>{' '}
        {text}
      </Text>
    );

  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      {showsCue && exercise.cue && (
        <Text variant={isCompact ? 'body' : 'prose'}>{exercise.cue}</Text>
      )}
      {showsSetUp && renderNote('Set up', getSetUp(exercise))}
      {advice && renderNote('Today', describeAdvice(advice, unit))}
      {renderNote('Your note', entry.note)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.xs },
});
