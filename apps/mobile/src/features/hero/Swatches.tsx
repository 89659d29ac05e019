import type { LookOption } from '@tokkun/art';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, withAlpha } from '../../theme/tokens';
import { Row, Touchable } from '../../ui';

const SWATCH_SIZE = 52;

interface SwatchesProps {
  label: string;
  options: LookOption[];
  value: LookOption['id'];
  onChange(id: LookOption['id']): void;
}

export function Swatches({ label, options, value, onChange }: SwatchesProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" wrap>
      {options.map((option) => (
        <Touchable
          key={option.id}
          role="radio"
          aria-label={option.label}
          aria-checked={option.id === value}
          onPress={() => onChange(option.id)}
          style={[styles.ring, option.id === value && styles.selected]}
        >
          <View style={[styles.color, { backgroundColor: option.color }]} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    padding: 3,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
  color: {
    flex: 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: withAlpha(colors.text, 0.3),
  },
});
