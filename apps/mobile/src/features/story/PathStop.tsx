import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, space } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Row, Stack } from '../../ui';
import { MEDAL_SIZE } from '../character/Medal';

export const stopRowStyle = {
  minHeight: layout.touch,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingRight: space.lg,
  paddingVertical: space.xs,
} as const;

interface PathStopProps {
  marker?: ReactNode;
  isUnlocked: boolean;
  children: ReactNode;
}

/** One entry on the line that runs down the story. */
export function PathStop({ marker, isUnlocked, children }: PathStopProps): ReactNode {
  const { accent } = usePalette();
  const line = (
    <View style={[styles.line, { backgroundColor: isUnlocked ? accent : colors.control }]} />
  );
  return (
    <Row gap="md" align="stretch">
      <Stack aria-hidden align="center" style={styles.track}>
        {line}
        {marker}
        {line}
      </Stack>
      <Stack grow>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ track: { width: MEDAL_SIZE }, line: { flex: 1, width: 2 } });
