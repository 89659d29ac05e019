import type { Experience } from '@tokkun/contract';
import pick from 'lodash/pick';
import xor from 'lodash/xor';
import { useCallback, useState, type ReactNode } from 'react';

import type { ExerciseDraft } from '../../actions/library';
import type { StoredExercise } from '../../db/catalogRepo';
import { Button, Sheet } from '../../ui';
import { formatCount } from '../../utils/format';
import { CustomExerciseSheet, type DraftError } from './CustomExerciseSheet';
import { DemoSheet } from './DemoSheet';
import { ExerciseBrowser } from './ExerciseBrowser';
import { PickerRow } from './PickerRow';

interface ExercisePickerProps {
  title: string;
  /** Offers only these, in this order. Leave out for the whole library. */
  exercises?: readonly { id: string }[];
  /** Listed first in the whole library, and labelled as recent. */
  recentIds?: readonly string[];
  /** The exercise being swapped out. A new custom exercise starts with its traits. */
  replacing?: StoredExercise;
  /** The user's level. If given, each row shows its own. */
  experience?: Experience;
  /** Keeps a new custom exercise from being saved if `onPick` would refuse it. */
  validateDraft?(draft: ExerciseDraft): DraftError | null;
  /** The caller closes the picker. */
  onPick(exercise: StoredExercise): void;
  /** Enables multiple selection. `exerciseIds` is in selection order. */
  onPickMany?(exerciseIds: string[]): void;
  onClose(): void;
}

export function ExercisePicker({
  title,
  exercises,
  recentIds,
  replacing,
  experience,
  validateDraft,
  onPick,
  onPickMany,
  onClose,
}: ExercisePickerProps): ReactNode {
  const [previewed, setPreviewed] = useState<StoredExercise | null>(null);
  const [newName, setNewName] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleSelection = useCallback(
    ({ id }: StoredExercise) => setSelectedIds((ids) => xor(ids, [id])),
    [],
  );
  const hasSelection = selectedIds.length > 0;
  const onPress = hasSelection ? toggleSelection : onPick;
  const onToggle = onPickMany && toggleSelection;
  const renderRow = useCallback(
    (exercise: StoredExercise) => (
      <PickerRow
        exercise={exercise}
        experience={experience}
        recent={recentIds?.includes(exercise.id) ?? false}
        selected={selectedIds.includes(exercise.id)}
        onPress={onPress}
        onPreview={setPreviewed}
        onToggle={onToggle}
      />
    ),
    [experience, recentIds, selectedIds, onPress, onToggle],
  );
  const footer = hasSelection && (
    <Button
      label={`Add ${formatCount(selectedIds.length, 'exercise')}`}
      onPress={() => onPickMany?.(selectedIds)}
    />
  );

  return (
    <>
      <Sheet title={title} onClose={onClose} footer={footer} ownScroll>
        <ExerciseBrowser
          exercises={exercises}
          firstIds={recentIds}
          renderRow={renderRow}
          onCreate={setNewName}
        />
      </Sheet>
      {previewed && <DemoSheet exercise={previewed} onClose={() => setPreviewed(null)} />}
      {newName !== null && (
        <CustomExerciseSheet
          start={{
            ...pick(replacing, 'category', 'logging'),
            name: newName,
            muscles: replacing?.muscles.slice(0, 1) ?? [],
          }}
          validateDraft={validateDraft}
          onSaved={onPress}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
