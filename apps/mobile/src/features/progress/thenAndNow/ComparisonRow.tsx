import { useNavigation } from '@react-navigation/native';
import { isExerciseComparison, type Comparison } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../../theme/tokens';
import { Icon, Row, Stack, Text, Touchable } from '../../../ui';
import { formatShortDate } from '../../../utils/format';
import { useCatalog, useUnit } from '../../data';
import { describeComparison } from './describeComparison';

export function ComparisonRow({ comparison }: { comparison: Comparison }): ReactNode {
  const navigation = useNavigation();
  const { title, before, after } = describeComparison(comparison, useCatalog(), useUnit());
  const [firstDate, lastDate] = [comparison.before.day, comparison.after.day].map(formatShortDate);
  const isExercise = isExerciseComparison(comparison);

  function openDetail(): void {
    if (!isExercise) return navigation.navigate('Body', { kind: comparison.subject });
    const { exerciseId } = comparison.after;
    navigation.navigate('ExerciseDetail', { exerciseId, section: 'history' });
  }

  return (
    <Touchable style={styles.row} onPress={openDetail}>
      <Text variant="caption" tone="text">
        {title}
      </Text>
      <Row gap="sm">
        <Stack grow>
          <Text variant="figure" tone="muted">
            {before}
          </Text>
          <Text variant="caption">{firstDate}</Text>
        </Stack>
        <Stack align="center">
          <Icon name="arrow-forward" size={20} tone={isExercise ? 'accent' : 'muted'} />
          <Text variant="caption">now</Text>
        </Stack>
        <Stack grow align="flex-end">
          {/* A change in a measurement is neither good nor bad, so it has no colour. */}
          <Text variant="figure" tone={isExercise ? 'accent' : 'text'} style={styles.after}>
            {after}
          </Text>
          <Text variant="caption">{lastDate}</Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: 6 },
  after: { textAlign: 'right' },
});
