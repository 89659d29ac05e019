import type { LoggedSet } from '@tokkun/rules';
import debounce from 'lodash/debounce';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, layout, radius, withAlpha } from '../../theme/tokens';
import { Icon, IconButton, Text, Touchable } from '../../ui';
import { findSet } from './loggerState';
import { columns, setName } from './setLayout';
import { SET_TAG_LABELS } from './setTags';
import { useLoggerState } from './useLogger';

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

interface TickProps {
  name: string;
  setId: number;
  disabled: boolean;
  onPress(): void;
}

/** Longer than a write, so that the release causes no frame of its own before the stored tick. */
const RELEASE_DELAY_MS = 200;

/** Follows the store by itself, because the rest of its row follows a tick one frame late. */
export function Tick({ name, setId, disabled, onPress }: TickProps): ReactNode {
  const isChecked = useLoggerState(({ session }) => findSet(session, setId)?.set.done ?? false);
  const [checkedAtPressIn, setCheckedAtPressIn] = useState<boolean | null>(null);
  const [release] = useState(() => debounce(() => setCheckedAtPressIn(null), RELEASE_DELAY_MS));
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${name} done`}
      disabled={disabled}
      onPressIn={() => {
        release.cancel();
        setCheckedAtPressIn(isChecked);
      }}
      onPressOut={release}
      onPress={() => onPress()}
      style={[
        styles.key,
        styles.tick,
        isChecked && styles.done,
        checkedAtPressIn === isChecked && (isChecked ? styles.donePressed : styles.pressed),
        disabled && styles.disabled,
      ]}
    >
      <Icon name="checkmark-sharp" size={22} tone={isChecked ? 'onBright' : 'muted'} />
    </Pressable>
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
  tick: {
    width: layout.touch,
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.done },
  pressed: { backgroundColor: colors.card },
  donePressed: { backgroundColor: withAlpha(colors.done, 0.65) },
  disabled: { opacity: 0.3 },
});
