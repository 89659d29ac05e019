import { useNavigation } from '@react-navigation/native';
import { formatRecord } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { readRecordsByExercise, type ExerciseRecords } from '../../queries/progress/records';
import { space } from '../../theme/tokens';
import { ListRow, Notice, Stack, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { Loaded, useCatalog, useRead, useUnit } from '../data';
import { ExercisePoster } from '../library/ExercisePoster';

export function RecordList(): ReactNode {
  return (
    <Loaded read={useRead(readRecordsByExercise)}>
      {(exercises) => (
        <FlatList
          data={exercises}
          keyExtractor={({ exerciseId }) => exerciseId}
          renderItem={({ item }) => <RecordRow {...item} />}
          windowSize={5}
          contentContainerStyle={styles.content}
          ListEmptyComponent={
            <Notice
              icon="trophy-outline"
              title="No records yet"
              message="Log a set and it becomes your first record. Beat it, and the new best shows here."
            />
          }
        />
      )}
    </Loaded>
  );
}

function RecordRow({ exerciseId, day, records }: ExerciseRecords): ReactNode {
  const navigation = useNavigation();
  const exercise = useCatalog().exercise(exerciseId);
  const unit = useUnit();
  const [best, ...others] = records.map(({ kind, value }) => formatRecord(kind, value, unit));
  return (
    <ListRow
      title={exercise.name}
      subtitle={formatDate(day, 'D MMM YYYY')}
      left={<ExercisePoster exercise={exercise} size={44} />}
      right={
        <Stack align="flex-end">
          <Text variant="figure" tone="gold">
            {best}
          </Text>
          {others.length > 0 && <Text variant="caption">best {others.join(', ')}</Text>}
        </Stack>
      }
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId, section: 'history' })}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingVertical: space.sm } });
