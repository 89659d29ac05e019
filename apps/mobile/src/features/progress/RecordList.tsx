import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { readRecordsByExercise, type ExerciseRecords } from '../../queries/progress/records';
import { space } from '../../theme/tokens';
import { Card, Icon, Notice, Row, Text } from '../../ui';
import { Loaded, useCatalog, useRead } from '../data';
import { ExercisePoster } from '../library/ExercisePoster';
import { RecordLines } from './RecordLines';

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

function RecordRow({ exerciseId, records }: ExerciseRecords): ReactNode {
  const navigation = useNavigation();
  const exercise = useCatalog().exercise(exerciseId);
  return (
    <View style={styles.cell}>
      <Card
        gap="sm"
        padding="md"
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId, section: 'history' })}
      >
        <Row gap="md">
          <ExercisePoster exercise={exercise} size={36} />
          <Text variant="subtitle" grow>
            {exercise.name}
          </Text>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Row>
        <RecordLines records={records} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  cell: { paddingVertical: space.xs },
});
