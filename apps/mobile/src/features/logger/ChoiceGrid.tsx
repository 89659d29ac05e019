import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Row, Text, Touchable } from '../../ui';

interface ChoiceGridProps<Value> {
  label: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  chosen: Value;
  onChoose(value: Value): void;
}

/** Short choices, five to a line. */
export function ChoiceGrid<Value>({
  label,
  values,
  labelOf,
  chosen,
  onChoose,
}: ChoiceGridProps<Value>): ReactNode {
  const { accent } = usePalette();
  return (
    <Row role="radiogroup" aria-label={label} wrap gap="xs">
      {values.map((value) => (
        <Touchable
          key={labelOf(value)}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.choice, value === chosen && { backgroundColor: accent }]}
        >
          <Text variant="strong" center tone={value === chosen ? 'onBright' : 'text'}>
            {labelOf(value)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexBasis: '18%',
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.control,
  },
});
