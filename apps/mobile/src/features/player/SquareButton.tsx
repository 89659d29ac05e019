import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, layout, radius } from '../../theme/tokens';
import { IconButton, type IconName } from '../../ui';

const REPEAT_INTERVAL_MS = 150;

interface SquareButtonProps {
  icon: IconName;
  label: string;
  /** Calls `onPress` repeatedly while held. */
  repeats?: boolean;
  onPress(): void;
}

export function SquareButton({ repeats, ...props }: SquareButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(props.onPress);
  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      {...props}
      onLongPress={repeats ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: 56,
    minHeight: layout.button,
    borderRadius: radius.md,
    backgroundColor: colors.control,
  },
});
