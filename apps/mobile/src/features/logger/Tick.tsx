import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TouchableOpacity } from 'react-native';
import { createStore, useStore } from 'zustand';

import { colors, layout, radius } from '../../theme/tokens';
import { Icon } from '../../ui';
import { waitForPaint } from '../../utils/waitForPaint';
import { TICK_DOUBLE_TAP_MS } from './doubleTap';

/** Call `onStored` once a tick is committed, and await it before rendering anything else. */
export type ToggleTick = (onStored: () => Promise<void>) => Promise<boolean>;

interface TickProps {
  name: string;
  isDone: boolean;
  disabled: boolean;
  onToggle: ToggleTick;
  /** `onToggle` resolved to false. */
  onRefused(): void;
}

/** Longer than a write, so that the release causes no frame of its own before the stored tick. */
const RELEASE_DELAY_MS = 100;

/** Paints a stored tick by itself, one frame ahead of the row, the header and the rest timer. */
export function Tick({ name, isDone, disabled, onToggle, onRefused }: TickProps): ReactNode {
  // A store's update renders synchronously. A state update could miss the awaited frame.
  const [store] = useState(() => createStore(() => ({ isNewlyStored: false })));
  const { isNewlyStored } = useStore(store);
  const isChecked = isDone || isNewlyStored;
  const lastPress = useRef({ time: -Infinity, wasChecked: false });

  async function handlePress(): Promise<void> {
    const { time, wasChecked } = lastPress.current;
    // The second tap of a double tap would revert the first.
    if (isChecked !== wasChecked && performance.now() - time < TICK_DOUBLE_TAP_MS) return;
    lastPress.current = { time: performance.now(), wasChecked: isChecked };
    const isAccepted = await onToggle(() => {
      store.setState({ isNewlyStored: true });
      return waitForPaint();
    });
    store.setState({ isNewlyStored: false });
    if (!isAccepted) onRefused();
  }

  return (
    <TouchableOpacity
      // On a phone, TouchableOpacity does not pass `role` on.
      accessibilityRole="checkbox"
      aria-checked={isChecked}
      aria-label={`${name} done`}
      disabled={disabled}
      activeOpacity={0.65}
      delayPressOut={RELEASE_DELAY_MS}
      onPress={handlePress}
      style={[styles.tick, isChecked && styles.done, disabled && styles.disabled]}
    >
      <Icon name="checkmark-sharp" size={22} tone={isChecked ? 'onBright' : 'muted'} />
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: layout.touch,
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.control,
  },
  done: { backgroundColor: colors.done },
  disabled: { opacity: 0.3 },
});
