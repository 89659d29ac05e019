import type { ReactNode } from 'react';
import { View } from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';

import { colors } from '../theme/tokens';
import { usePalette } from '../theme/WorldProvider';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The row is the switch, since the library's own has neither name nor role. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const { accent } = usePalette();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          style={{ opacity: row.disabled ? 0.4 : 1 }}
        >
          <ToggleSwitch
            isOn={value}
            disabled={!!row.disabled}
            onToggle={onChange}
            onColor={accent}
            offColor={colors.control}
          />
        </View>
      }
    />
  );
}
