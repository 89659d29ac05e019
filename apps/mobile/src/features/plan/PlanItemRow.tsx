import { useNavigation } from '@react-navigation/native';
import { formatSeconds, type PlanItem } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { IconButton, Row, Stack, Text, Touchable } from '../../ui';
import { useCatalog } from '../data';
import { ExercisePoster } from '../library';
import { describeDose } from './wording';

export function PlanItemRow({ item, onSwap }: { item: PlanItem; onSwap(): void }): ReactNode {
  const navigation = useNavigation();
  const { exerciseId, restSeconds } = item;
  const exercise = useCatalog().exercise(exerciseId);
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
            {describeDose(item, exercise)}
            {restSeconds > 0 && ` · rest ${formatSeconds(restSeconds)}`}
          </Text>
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
