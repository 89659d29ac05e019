import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { layout, radius, space, typography } from '../theme/tokens';
import { useTone, type Tone } from '../theme/useTone';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE } from './Text';
import { useSheetBusy } from './useSheetBusy';

const VARIANTS = {
  primary: { fill: 'accent', ink: 'onBright' },
  secondary: { fill: 'control', ink: 'text' },
  danger: { fill: 'danger', ink: 'onBright' },
  reward: { fill: 'gold', ink: 'onBright' },
  plain: { fill: null, ink: 'accent' },
  plainDanger: { fill: null, ink: 'danger' },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  small?: boolean;
  grow?: boolean;
  /** In a sheet, this also disables the other buttons and prevents dismissal. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  spokenLabel,
  variant = 'primary',
  icon,
  small,
  grow,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const isSheetBusy = useSheetBusy(busy);
  const isDisabled = disabled || (isSheetBusy && !busy);
  const { fill, ink } = VARIANTS[variant];
  const fillColor = useTone(fill ?? 'page');
  const inkColor = useTone(ink);
  const leading = busy ? (
    <ActivityIndicator accessibilityLabel="Working" color={inkColor} />
  ) : (
    icon && <Icon name={icon} size={18} tone={isDisabled ? 'muted' : ink} />
  );

  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      accessibilityLabel={spokenLabel ?? label}
      buttonColor={fill ? fillColor : undefined}
      textColor={inkColor}
      icon={leading ? () => leading : undefined}
      disabled={isDisabled}
      onPress={() => !busy && onPress()}
      compact
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.button, grow && styles.grow]}
      contentStyle={small ? styles.smallContent : styles.content}
      labelStyle={[small ? typography.strong : typography.subtitle, styles.label]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md },
  grow: { flex: 1 },
  // Native text does not shrink by default, so a long label would push the icon out of the button.
  label: { flexShrink: 1 },
  content: { minHeight: layout.button, paddingHorizontal: space.sm },
  smallContent: { minHeight: layout.touch, minWidth: layout.touch, paddingHorizontal: 6 },
});
