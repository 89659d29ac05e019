import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/tokens';
import { Stack } from './Stack';

interface PinnedBarProps {
  /** For a tab, which has no Header above it. */
  atTop?: boolean;
  children: ReactNode;
}

/** Lines up a title or tabs in a Screen's header with the content that scrolls under them. */
export function PinnedBar({ atTop, children }: PinnedBarProps): ReactNode {
  return (
    <Stack gap="sm" style={[styles.bar, atTop && styles.atTop]}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  atTop: { paddingTop: space.md },
});
