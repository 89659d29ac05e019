import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { colors, radius } from '../../../theme/tokens';
import { IconButton, Row, Text, Touchable } from '../../../ui';
import { stepValue, type ValueField } from './valueFields';
import { ValueSheet } from './ValueSheet';

interface StepperProps {
  exerciseName: string;
  label: string;
  field: ValueField;
  value: number;
  onChange(value: number): void;
}

/** A number with minus and plus buttons. Tapping the number opens a keypad. */
export function Stepper({ exerciseName, ...props }: StepperProps): ReactNode {
  const { label, field, value, onChange } = props;
  const [isTyping, setIsTyping] = useState(false);
  const formatValue = (number: number): string => field.format(number) + field.suffix;

  function step(direction: 1 | -1): void {
    const nextValue = stepValue(field, value, direction);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <Row gap="sm">
      <Text variant="strong" grow aria-hidden>
        {label}
      </Text>
      <Row style={styles.control}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={value <= field.min}
          onPress={() => step(-1)}
        />
        <Touchable
          aria-label={`${label}: ${formatValue(value)}`}
          accessibilityHint="Opens a keypad"
          style={styles.value}
          onPress={() => setIsTyping(true)}
        >
          <Text variant="figure" tone="accent" center>
            {formatValue(value)}
          </Text>
        </Touchable>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= field.max}
          onPress={() => step(1)}
        />
      </Row>
      {isTyping && (
        <ValueSheet title={exerciseName} {...props} onClose={() => setIsTyping(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: radius.md, backgroundColor: colors.control },
  value: { minWidth: 72, justifyContent: 'center', backgroundColor: colors.raised },
});
