import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography } from '../theme/tokens';
import { useTone, type Tone } from '../theme/useTone';

/** Large system text is honoured up to the point where the logger's columns still fit. */
export const MAX_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  center?: boolean;
  /** Takes the free width of a row, and wraps inside it. */
  grow?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  tone,
  center,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useTone(tone ?? (variant === 'label' || variant === 'caption' ? 'muted' : 'text'));
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      role={variant === 'title' ? 'heading' : undefined}
      // React Native maps aria-live on a View, but not on a Text.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      style={[
        typography[variant],
        { color },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
