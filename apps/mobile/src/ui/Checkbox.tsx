import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../theme/tokens';
import { usePalette } from '../theme/WorldProvider';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSurface } from './useSurface';

/** Above this scale, a long word breaks in a checkbox that is half the screen's width. */
const MAX_LABEL_SCALE = 1.25;

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactNode {
  const { glow } = usePalette();
  const style = [useSurface(checked ? 'accent' : undefined), styles.row];
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={style}
    >
      <ExpoCheckbox
        accessible={false}
        aria-hidden
        value={checked}
        onValueChange={onChange}
        color={checked ? glow : colors.text}
        style={[styles.box, !checked && styles.empty]}
      />
      <Text variant="strong" grow maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Rows of two checkboxes. */
export function CheckboxGrid({ options }: { options: CheckboxProps[] }): ReactNode {
  return chunk(options, 2).map((pair, rowIndex) => (
    <Row key={rowIndex} gap="sm" align="stretch">
      {pair.map((option) => (
        <Stack key={option.label} grow>
          <Checkbox {...option} />
        </Stack>
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  box: { width: 20, height: 20 },
  empty: { opacity: 0.35 },
});
