import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, withAlpha } from '../theme/tokens';
import { usePalette } from '../theme/WorldProvider';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSurface } from './useSurface';

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  /** Tabs switch what is shown; a choice sets a value. */
  kind?: 'tabs' | 'choice';
  options: readonly { value: Value; label: string; caption?: string; spokenLabel?: string }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string | number>({
  label,
  kind = 'tabs',
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const { accent } = usePalette();
  return (
    <Row
      role={kind === 'tabs' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      align="stretch"
      style={[useSurface(), styles.track]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(kind === 'tabs'
              ? { role: 'tab', 'aria-selected': selected }
              : { role: 'radio', 'aria-checked': selected })}
            aria-label={option.spokenLabel}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && { backgroundColor: withAlpha(accent, 0.18) }]}
          >
            <Text variant="strong" tone={selected ? 'accent' : 'muted'} center>
              {option.label}
            </Text>
            {option.caption && (
              <Text variant="caption" tone={selected ? 'text' : 'muted'} center>
                {option.caption}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3 },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
});
