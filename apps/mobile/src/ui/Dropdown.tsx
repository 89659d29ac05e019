import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SelectDropdown from 'react-native-select-dropdown';

import { colors, layout, radius, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { FieldError } from './TextField';
import { useSurface } from './useSurface';

/** The library's own limit on a menu's height, as a fraction of the window's. */
const MAX_MENU_HEIGHT_RATIO = 0.4;

export interface DropdownOption<Value> {
  value: Value;
  label: string;
}

interface DropdownProps<Value> {
  label: string;
  options: DropdownOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A labelled field in a form. */
export function DropdownField<Value>({
  error,
  ...props
}: DropdownProps<Value> & { error?: string }): ReactNode {
  const chosen = chosenLabel(props);
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Menu {...props}>
        <View
          accessibilityRole="button"
          aria-label={`${props.label}: ${chosen ?? 'Choose'}`}
          style={[styles.row, styles.field, !!error && styles.invalid]}
        >
          <Text variant="prose" tone={chosen ? 'text' : 'muted'} grow>
            {chosen ?? 'Choose'}
          </Text>
          <Icon name="chevron-down" size={16} tone="muted" />
        </View>
      </Menu>
      {error ? <FieldError>{error}</FieldError> : null}
    </Stack>
  );
}

/** One of a row of filters. It shows its own name until it narrows the list. */
export function DropdownFilter<Value>(props: DropdownProps<Value | null>): ReactNode {
  const tone = props.value === null ? undefined : 'accent';
  return (
    <Menu {...props}>
      <View
        accessibilityRole="button"
        aria-label={`${props.label}: ${chosenLabel(props)}`}
        style={[useSurface(tone), styles.row, styles.filter]}
      >
        <Text variant="strong" tone={tone} numberOfLines={1} style={styles.filterLabel}>
          {tone ? chosenLabel(props) : props.label}
        </Text>
        <Icon name="chevron-down" size={12} tone={tone ?? 'muted'} />
      </View>
    </Menu>
  );
}

function chosenLabel<Value>({ options, value }: DropdownProps<Value>): string | undefined {
  return options.find((option) => option.value === value)?.label;
}

/**
 * The library moves the props of the button's and each item's View onto a TouchableOpacity, which
 * forwards `accessibilityRole` but not `role`.
 */
function Menu<Value>({
  options,
  value,
  onChange,
  children,
}: DropdownProps<Value> & { children: ReactNode }): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // A menu is as wide as its button by default, which is too narrow under a filter.
  const width = Math.min(window.width, layout.column) - 2 * space.lg;
  // The library opens a menu upwards only if `height` does not fit below the button. Without a
  // height it assumes a quarter of the window, and the last options can fall off the screen.
  const contentHeight = options.length * layout.touch + 2 * menuStyle.borderWidth;
  const height = Math.min(contentHeight, window.height * MAX_MENU_HEIGHT_RATIO + insets.bottom);
  return (
    <SelectDropdown
      data={options}
      onSelect={(option: DropdownOption<Value>) => onChange(option.value)}
      onFocus={Keyboard.dismiss}
      statusBarTranslucent
      disableAutoScroll
      dropdownStyle={{ ...menuStyle, width, height, left: (window.width - width) / 2 }}
      renderButton={() => children}
      renderItem={(option: DropdownOption<Value>) => (
        <View accessibilityRole="button" style={[styles.row, styles.option]}>
          <Text variant="strong" tone={option.value === value ? 'accent' : 'text'} grow>
            {option.label}
          </Text>
          {option.value === value && <Icon name="checkmark" size={18} tone="accent" />}
        </View>
      )}
    />
  );
}

const menuStyle = {
  backgroundColor: colors.raised,
  borderRadius: radius.md,
  borderWidth: 1,
  borderTopWidth: 1,
  borderColor: colors.control,
};

const styles = StyleSheet.create({
  row: { minHeight: layout.touch, flexDirection: 'row', alignItems: 'center' },
  field: { ...menuStyle, minHeight: layout.button, paddingHorizontal: space.lg },
  invalid: { borderColor: colors.danger },
  filter: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.md,
  },
  filterLabel: { flexShrink: 1, fontSize: 13 },
  option: { paddingHorizontal: space.lg },
});
