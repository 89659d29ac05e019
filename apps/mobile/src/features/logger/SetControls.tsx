import type { LoggedSet } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '../../theme/tokens';
import { Icon, IconButton, Text, Touchable } from '../../ui';
import { columns, setName } from './setLayout';
import { SET_TAG_LABELS } from './setTags';

interface SetNumberProps {
  set: LoggedSet;
  number: number;
  onPress(): void;
}

/** The set's number, tag and effort, which open its menu. */
export function SetNumber({ set, number, onPress }: SetNumberProps): ReactNode {
  const tag = set.tag && SET_TAG_LABELS[set.tag];
  const figure = `${set.warmUp ? 'W' : ''}${number}${tag?.letter ?? ''}`;
  const effort = set.effort === null ? '' : ` @${set.effort}`;
  return (
    <Touchable
      aria-label={`${setName(set.warmUp, figure)}${effort} options`}
      accessibilityHint={tag?.name}
      onPress={() => onPress()}
      style={[columns.control, styles.number]}
    >
      <Text variant="strong" tone={set.warmUp || tag ? 'flame' : 'text'}>
        {figure}
      </Text>
      {set.effort === null ? (
        <Icon name="ellipsis-horizontal" size={10} tone="muted" />
      ) : (
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          @{set.effort}
        </Text>
      )}
    </Touchable>
  );
}

export interface Countdown {
  running: boolean;
  onPress(): void;
}

export function CountdownButton({
  name,
  running,
  disabled,
  onPress,
}: Countdown & { name: string; disabled: boolean }): ReactNode {
  return (
    <IconButton
      label={`${running ? 'Stop' : 'Start'} countdown, ${name.toLowerCase()}`}
      icon={running ? 'stop' : 'timer-outline'}
      tone="accent"
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.key}
    />
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'center', justifyContent: 'center' },
  key: { borderRadius: radius.sm, backgroundColor: colors.control },
});
