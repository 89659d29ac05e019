import { useNavigation } from '@react-navigation/native';
import { SECOND, formatClock, sessionXp, workOf, type Instant } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { Badge, IconButton, ProgressBar, Row, Stack, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { useClock } from '../data';
import { countSets } from './loggerState';
import { useLogger, useLoggerState } from './useLogger';

export function LoggerHeader(): ReactNode {
  const logger = useLogger();
  const navigation = useNavigation();
  const { name, startedAt, xp, ticked, total } = useLoggerState(({ session }) => ({
    name: session.name,
    startedAt: session.startedAt,
    xp: sessionXp(workOf(session.exercises)).total,
    ...countSets(session),
  }));

  return (
    <Stack gap="xs" style={styles.header}>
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
            <Elapsed since={startedAt} /> · {ticked} of {formatCount(total, 'set')}
          </Text>
        </Stack>
        <Badge label={`${xp} XP`} />
        <IconButton
          icon="ellipsis-vertical"
          label="Workout options"
          onPress={() => logger.show({ of: 'workout', name: 'menu' })}
        />
      </Row>
      <ProgressBar fraction={total ? ticked / total : 0} height={4} />
    </Stack>
  );
}

function Elapsed({ since }: { since: Instant }): ReactNode {
  return useClock((now) => formatClock(Math.max(0, now - since) / SECOND));
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingBottom: space.xs },
  bar: { minHeight: 52, marginHorizontal: -space.sm },
  figures: { fontVariant: ['tabular-nums'] },
});
