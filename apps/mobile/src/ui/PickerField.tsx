import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { FieldError } from './TextField';
import { Touchable } from './Touchable';

export interface PickerProps<Value> {
  label: string;
  value: Value;
  error?: string | null;
  onChange(value: Value): void;
}

interface PickerFieldProps extends Omit<PickerProps<string>, 'onChange'> {
  icon: IconName;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ label, value, error, icon, onPress }: PickerFieldProps): ReactNode {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={openPicker}
        style={[styles.field, !!error && styles.invalid]}
      >
        <Text grow>{value}</Text>
        <Icon name={icon} size={18} tone="muted" />
      </Touchable>
      {error ? <FieldError>{error}</FieldError> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: layout.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  invalid: { borderColor: colors.danger },
});
