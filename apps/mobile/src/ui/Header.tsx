import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  right?: ReactNode;
}

/** The bar of a screen that was opened from another. */
export function Header({ title, right }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Text variant="heading" role="heading" grow numberOfLines={2}>
        {title}
      </Text>
      {right}
    </Row>
  );
}

/** The large title at the top of a tab or a step. */
export function PageTitle({
  title,
  subtitle,
  right,
}: HeaderProps & { subtitle?: string }): ReactNode {
  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Text variant="title" grow>
          {title}
        </Text>
        {right}
      </Row>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingLeft: space.xs, paddingRight: space.sm },
});
