import { useNavigation } from '@react-navigation/native';
import { SECOND, calculateSessionTimes, formatClock, sessionXp, workOf } from '@tokkun/rules';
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
  const { name, xp, ticked, total } = useLoggerState(({ session }) => ({
    name: session.name,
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
            <Elapsed /> · {ticked} of {formatCount(total, 'set')}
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

function Elapsed(): ReactNode {
  const logger = useLogger();
  return useClock((now) => {
    const { startedAt, endedAt } = calculateSessionTimes(logger.getState().session, now);
    return formatClock((endedAt - startedAt) / SECOND);
  });
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingBottom: space.xs },
  bar: { minHeight: 52, marginHorizontal: -space.sm },
  figures: { fontVariant: ['tabular-nums'] },
});
