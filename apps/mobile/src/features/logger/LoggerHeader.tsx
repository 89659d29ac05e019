import { useNavigation } from '@react-navigation/native';
import { SECOND, calculateSessionTimes, formatClock } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { Badge, IconButton, Row, Stack, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { useClock } from '../data';
import { LiveBossStrip, useSessionXp } from './LiveBossStrip';
import { countSets } from './loggerState';
import { useLogger, useLoggerState } from './useLogger';

export function LoggerHeader(): ReactNode {
  const logger = useLogger();
  const navigation = useNavigation();
  const name = useLoggerState(({ session }) => session.name);

  return (
    <Stack style={styles.header}>
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon="chevron-down"
          label="Back"
          accessibilityHint="The workout keeps running"
          onPress={() => navigation.goBack()}
        />
        <Stack grow>
          <Text variant="figure" role="heading" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" style={styles.figures}>
            <Elapsed /> · <SetCount />
          </Text>
        </Stack>
        <XpBadge />
        <IconButton
          icon="ellipsis-vertical"
          label="Workout options"
          onPress={() => logger.show({ of: 'workout', name: 'menu' })}
        />
      </Row>
      <LiveBossStrip />
    </Stack>
  );
}

function SetCount(): ReactNode {
  const { ticked, total } = useLoggerState(({ session }) => countSets(session));
  return `${ticked} of ${formatCount(total, 'set')}`;
}

function XpBadge(): ReactNode {
  return <Badge label={`${useSessionXp()} XP`} />;
}

function Elapsed(): ReactNode {
  const logger = useLogger();
  return useClock((now) => {
    const { startedAt, endedAt } = calculateSessionTimes(logger.getState().session, now);
    return formatClock((endedAt - startedAt) / SECOND);
  });
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingBottom: space.sm },
  bar: { minHeight: 52, marginHorizontal: -space.sm },
  figures: { fontVariant: ['tabular-nums'] },
});
