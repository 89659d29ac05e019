import { useNavigation } from '@react-navigation/native';
import type { Equipment } from '@tokkun/contract';
import { findHardestSet, formatSeconds, formatSet, type PlanItem } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NextTarget } from '../../queries/plan/readNextTargets';
import { space } from '../../theme/tokens';
import { IconButton, Row, Stack, Text, Touchable } from '../../ui';
import { useCatalog, useUnit } from '../data';
import { ExercisePoster } from '../library';
import { ExerciseWarning } from '../routines/ExerciseWarning';
import { describeDose } from './wording';

interface PlanItemRowProps {
  item: PlanItem;
  next?: NextTarget;
  ownedEquipment: readonly Equipment[];
  onSwap(): void;
}

export function PlanItemRow({ item, next, ownedEquipment, onSwap }: PlanItemRowProps): ReactNode {
  const navigation = useNavigation();
  const unit = useUnit();
  const { exerciseId } = item;
  const { restSeconds } = next ?? item;
  const exercise = useCatalog().exercise(exerciseId);
  const nextSet = findHardestSet(next?.sets ?? [], exercise.logging);
  return (
    <Row style={styles.row}>
      <Touchable
        style={styles.opener}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
      >
        <ExercisePoster exercise={exercise} size={48} />
        <Stack grow>
          <Text variant="strong">{exercise.name}</Text>
          <Text variant="caption">
            {describeDose(item, exercise, unit)}
            {restSeconds > 0 && item.superset === null && ` · rest ${formatSeconds(restSeconds)}`}
          </Text>
          {nextSet && (
            <Text variant="caption" tone="accent">
              Next: {formatSet(nextSet, exercise.logging, unit)}
            </Text>
          )}
          <ExerciseWarning exercise={exercise} ownedEquipment={ownedEquipment} />
        </Stack>
      </Touchable>
      <IconButton
        icon="swap-horizontal"
        label={`Swap ${exercise.name}`}
        tone="muted"
        onPress={onSwap}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.sm, paddingRight: space.xs },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
