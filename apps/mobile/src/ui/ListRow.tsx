import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '../theme/tokens';
import type { Tone } from '../theme/useTone';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useSurface } from './useSurface';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'accessibilityHint' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  left?: ReactNode;
  /** A tappable row shows a chevron unless this is given; null shows nothing. */
  right?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  left,
  right,
  onPress,
  ...control
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'accent'} /> : left}
      <Stack grow>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      {onPress && right === undefined ? (
        <Icon name="chevron-forward" size={16} tone="muted" />
      ) : (
        right
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...control}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Rows in one card, with a line between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[useSurface(), styles.group]}>
      {Children.map(children, (child) =>
        child ? <View style={styles.divided}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  group: { overflow: 'hidden' },
  // The first row's line hides under the card's border.
  divided: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.border },
});
