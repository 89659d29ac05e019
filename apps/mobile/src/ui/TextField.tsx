import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colors, layout, radius, space } from '../theme/tokens';
import { useAnnouncement } from './screenReader';
import { Stack } from './Stack';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'right' | 'ref'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  /** An IconButton inside the field's right edge. */
  right?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  right,
  style,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Stack justify="center">
        <TextInput
          mode="outlined"
          aria-label={label}
          accessibilityHint={error ?? hint}
          error={!!error}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          outlineStyle={styles.outline}
          contentStyle={right ? styles.besideButton : undefined}
          style={[styles.field, props.multiline ? styles.tall : styles.oneLine, style]}
          {...props}
        />
        {right ? <Stack style={styles.right}>{right}</Stack> : null}
      </Stack>
      {error ? (
        <FieldError>{error}</FieldError>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <Text variant="caption" tone="danger" role="alert">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { backgroundColor: colors.raised },
  oneLine: { height: layout.button },
  tall: { minHeight: 96 },
  outline: { borderRadius: radius.md },
  besideButton: { paddingRight: layout.touch + space.sm },
  right: { position: 'absolute', right: space.xs },
});
