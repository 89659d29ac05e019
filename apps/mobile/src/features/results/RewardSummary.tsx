import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../theme/tokens';
import { Stack, Text, useSurface, type StackProps } from '../../ui';

/** The single card that holds all rewards, as `SummarySection` children. */
export function RewardSummary({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label="Rewards" style={[useSurface(), styles.summary]}>
      {children}
    </View>
  );
}

export function SummarySection({
  title,
  children,
  ...props
}: StackProps & { title?: string }): ReactNode {
  return (
    <Stack gap="sm" style={styles.section} {...props}>
      {title && (
        <Text variant="label" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { overflow: 'hidden' },
  // The negative margin hides the first section's divider.
  section: { marginTop: -1, padding: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
