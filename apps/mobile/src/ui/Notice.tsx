import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '../theme/tokens';
import { usePalette } from '../theme/WorldProvider';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Stands in for content that is empty, or that could not be shown. */
export function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  return (
    <Stack gap="sm" align="center" justify="center" style={styles.area}>
      <Icon name={icon} size={36} tone="accent" />
      <Text variant="subtitle" role="heading" center>
        {title}
      </Text>
      <Text tone="muted" center>
        {message}
      </Text>
      {children ? (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

export function Spinner(): ReactNode {
  return (
    <Stack align="center" justify="center" style={styles.area}>
      <ActivityIndicator accessible accessibilityLabel="Loading" color={usePalette().accent} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, padding: space.xl },
  actions: { alignSelf: 'stretch', marginTop: space.sm },
});
