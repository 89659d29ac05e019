import type { Exercise } from '@tokkun/contract';
import { formatClock, formatTarget, logsTime, type Guidance } from '@tokkun/rules';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { IconButton, Row, Stack, Text } from '../../ui';
import { useUnit } from '../data';
import { DemoButton } from '../library';
import { TOUCH_ONLY_PROPS } from './DragHandle';
import { useLogger } from './useLogger';

interface ExerciseHeadingProps extends Pick<Guidance, 'target' | 'restSeconds'> {
  id: number;
  exercise: Exercise;
}

export function ExerciseHeading({
  id,
  exercise,
  target,
  restSeconds,
}: ExerciseHeadingProps): ReactNode {
  const logger = useLogger();
  const unit = useUnit();
  const facts = compact([
    target && formatTarget(target, unit),
    exercise.perSide && (logsTime(exercise.logging) ? 'a set for each side' : 'each side'),
    restSeconds > 0 && `rest\u00A0${formatClock(restSeconds)}`,
  ]);

  return (
    <Row style={styles.row}>
      <DemoButton
        exercise={exercise}
        label={`How to do ${exercise.name}`}
        onPress={() => logger.show({ of: 'exercise', name: 'demo', id })}
      />
      <Stack grow style={styles.name}>
        <Text variant="subtitle" role="heading" numberOfLines={3}>
          {exercise.name}
        </Text>
        {facts.length > 0 && <Text variant="caption">{upperFirst(facts.join(' · '))}</Text>}
      </Stack>
      <IconButton
        icon="ellipsis-horizontal"
        tone="muted"
        label={`${exercise.name} options`}
        onPress={() => logger.show({ of: 'exercise', name: 'menu', id })}
      />
      <IconButton
        icon="swap-vertical"
        tone="muted"
        label={`Reorder ${exercise.name}`}
        {...TOUCH_ONLY_PROPS}
        onPress={() => logger.show({ of: 'workout', name: 'reorder' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.xs },
  name: { paddingLeft: space.md },
});
