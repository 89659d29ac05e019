import type { Exercise } from '@tokkun/contract';
import { formatClock, formatTarget, logsTime, type Guidance } from '@tokkun/rules';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, layout, radius, space } from '../../theme/tokens';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../../ui';
import { ExercisePoster } from '../library';
import { DragHandle } from './DragHandle';
import { useLogger } from './useLogger';

interface ExerciseHeadingProps extends Omit<Guidance, 'advice'> {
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
  const facts = compact([
    target && formatTarget(target),
    exercise.perSide && (logsTime(exercise.logging) ? 'a set for each side' : 'each side'),
    restSeconds > 0 && `rest\u00A0${formatClock(restSeconds)}`,
  ]);

  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={`How to do ${exercise.name}`}
        onPress={() => logger.show({ of: 'exercise', name: 'demo', id })}
      >
        <ExercisePoster exercise={exercise} size={layout.touch} />
        <Stack style={styles.play}>
          <Icon name="play-circle" size={18} tone="accent" />
        </Stack>
      </Touchable>
      <Stack grow style={styles.name}>
        <Text variant="subtitle" role="heading">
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
      <DragHandle name={exercise.name} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.xs },
  play: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  name: { paddingLeft: space.md },
});
