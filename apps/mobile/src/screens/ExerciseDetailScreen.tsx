import type { ReactNode } from 'react';

import { useCatalog } from '../features/data';
import { CustomExerciseMenu } from '../features/library/CustomExerciseMenu';
import { ExerciseGuide } from '../features/library/ExerciseGuide';
import { ExerciseHistory } from '../features/progress/ExerciseHistory';
import type { ScreenProps } from '../navigation/types';
import { Header, Screen, Segmented } from '../ui';
import { PinnedBar } from '../ui/PinnedBar';

const SECTIONS = [
  { value: 'guide', label: 'How to' },
  { value: 'history', label: 'Your history' },
] as const;

export function ExerciseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseDetail'>): ReactNode {
  const { exerciseId, section = 'guide' } = route.params;
  const exercise = useCatalog().exercise(exerciseId);
  const menu = exercise.custom && (
    <CustomExerciseMenu
      key={exerciseId}
      exercise={exercise}
      onMerged={(targetId) => navigation.setParams({ exerciseId: targetId, section: 'history' })}
      onRemoved={navigation.goBack}
    />
  );

  return (
    <Screen
      ownScroll={section === 'history'}
      header={
        <>
          <Header title={exercise.name} right={menu} />
          <PinnedBar>
            <Segmented
              label="Exercise"
              options={SECTIONS}
              value={section}
              onChange={(chosen) => navigation.setParams({ section: chosen })}
            />
          </PinnedBar>
        </>
      }
    >
      {section === 'guide' ? (
        <ExerciseGuide
          exercise={exercise}
          onOpen={({ id }) => navigation.push('ExerciseDetail', { exerciseId: id })}
        />
      ) : (
        <ExerciseHistory
          exercise={exercise}
          onOpenSession={(sessionId) => navigation.navigate('SessionDetail', { sessionId })}
        />
      )}
    </Screen>
  );
}
