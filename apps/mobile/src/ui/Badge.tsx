import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, radius, space, withAlpha } from '../theme/tokens';
import { useTone, type Tone } from '../theme/useTone';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: withAlpha(useTone(tone), 0.14) }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingHorizontal: 10, paddingVertical: space.xs },
  label: { flexShrink: 1, fontFamily: fonts.strong },
});
