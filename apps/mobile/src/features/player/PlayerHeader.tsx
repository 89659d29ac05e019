import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme/tokens';
import { IconButton, ProgressBar, Row, Stack } from '../../ui';
import { formatCount } from '../../utils/format';
import { LiveBossStrip } from '../logger/LiveBossStrip';
import { countSets } from '../logger/loggerState';
import { useLogger, useLoggerState } from '../logger/useLogger';

export function PlayerHeader(): ReactNode {
  const navigation = useNavigation<ScreenProps<'Logger'>['navigation']>();
  const logger = useLogger();
  const { ticked, total } = useLoggerState(({ session }) => countSets(session));

  return (
    <Stack gap="xs" style={styles.header}>
      <Row style={styles.bar}>
        <IconButton
          icon="chevron-down"
          label="Back"
          accessibilityHint="Home will offer to resume"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
        <Stack grow>
          <LiveBossStrip />
        </Stack>
        <IconButton
          icon="ellipsis-vertical"
          label="More options"
          onPress={() => logger.show({ of: 'player', name: 'menu' })}
        />
      </Row>
      <ProgressBar
        label={`${ticked} of ${formatCount(total, 'set')} done`}
        fraction={total > 0 ? ticked / total : 0}
        height={3}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.xs },
  bar: { marginHorizontal: -space.md },
});
