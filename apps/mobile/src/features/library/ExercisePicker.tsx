import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StoredExercise } from '../../db/catalogRepo';
import { space } from '../../theme/tokens';
import { IconButton, Row, Sheet, Stack } from '../../ui';
import { useCatalog } from '../data';
import { byLikeness } from './byLikeness';
import { CustomExerciseSheet } from './CustomExerciseSheet';
import { DemoSheet } from './DemoSheet';
import { ExerciseBrowser } from './ExerciseBrowser';
import { ExerciseRow } from './ExerciseRow';

interface ExercisePickerProps {
  title: string;
  /** Offers only these, in this order. Leave out for the whole library. */
  exercises?: readonly { id: string }[];
  /** An exercise's id. Those that could stand in for it come first. */
  similarTo?: string;
  /** The caller closes the picker. */
  onPick(exercise: StoredExercise): void;
  onClose(): void;
}

export function ExercisePicker({
  title,
  exercises,
  similarTo,
  onPick,
  onClose,
}: ExercisePickerProps): ReactNode {
  const catalog = useCatalog();
  const offered = useMemo(
    () =>
      exercises ??
      (similarTo ? byLikeness(catalog.exercises, catalog.exercise(similarTo)) : undefined),
    [catalog, exercises, similarTo],
  );
  const [previewed, setPreviewed] = useState<StoredExercise | null>(null);
  const [newName, setNewName] = useState<string | null>(null);
  const renderRow = useCallback(
    (exercise: StoredExercise) => (
      <Row style={styles.row}>
        <Stack grow>
          <ExerciseRow exercise={exercise} right={null} onPress={onPick} />
        </Stack>
        <IconButton
          icon="play-circle-outline"
          label={`Preview ${exercise.name}`}
          tone="muted"
          onPress={() => setPreviewed(exercise)}
        />
      </Row>
    ),
    [onPick],
  );

  return (
    <>
      <Sheet title={title} onClose={onClose} ownScroll>
        <Stack grow aria-hidden={previewed !== null || newName !== null}>
          <ExerciseBrowser exercises={offered} renderRow={renderRow} onCreate={setNewName} />
        </Stack>
      </Sheet>
      {previewed && <DemoSheet exercise={previewed} onClose={() => setPreviewed(null)} />}
      {newName !== null && (
        <CustomExerciseSheet
          start={{ name: newName }}
          onSaved={onPick}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: space.xs } });
