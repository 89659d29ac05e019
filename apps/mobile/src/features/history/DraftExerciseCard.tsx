import { setNumbers, typeIntoSet, type SessionExercise, type SessionSet } from '@tokkun/rules';
import { memo, useState, type ReactNode } from 'react';

import { Button, Card, IconButton, Row, Text } from '../../ui';
import { useCatalog, useUnit } from '../data';
import { ExercisePoster } from '../library';
import { SetColumns } from '../logger/SetColumns';
import { SetMenu } from '../logger/SetMenu';
import { SetRow } from '../logger/SetRow';
import type { DraftAction } from './draft';
import { NoteField } from './NoteField';

interface DraftExerciseCardProps {
  draft: SessionExercise;
  dispatch(action: DraftAction): void;
}

export const DraftExerciseCard = memo(function DraftExerciseCard({
  draft,
  dispatch,
}: DraftExerciseCardProps): ReactNode {
  const unit = useUnit();
  const exercise = useCatalog().exercise(draft.exerciseId);
  const [noting, setNoting] = useState(draft.note !== '');
  const numbers = setNumbers(draft.sets);

  return (
    <Card role="group" aria-label={exercise.name} gap="sm" padding="md">
      <Row gap="md">
        <ExercisePoster exercise={exercise} size={44} />
        <Text variant="subtitle" role="heading" grow>
          {exercise.name}
        </Text>
        <IconButton
          icon="trash-outline"
          label={`Remove ${exercise.name}`}
          tone="muted"
          onPress={() => dispatch({ type: 'remove', target: { kind: 'exercise', id: draft.id } })}
        />
      </Row>
      <SetColumns logging={draft.logging} unit={unit} />
      {draft.sets.map((set, index) => (
        <DraftSetRow
          key={set.id}
          draft={draft}
          set={set}
          number={numbers[index] ?? 0}
          dispatch={dispatch}
        />
      ))}
      {noting && (
        <NoteField
          label="Exercise note"
          note={draft.note}
          onChange={(note) => dispatch({ type: 'change-note', sessionExerciseId: draft.id, note })}
        />
      )}
      <Row gap="sm">
        <Button
          label="Add set"
          icon="add"
          variant="secondary"
          small
          grow
          onPress={() => dispatch({ type: 'add-set', sessionExerciseId: draft.id })}
        />
        {!noting && (
          <Button label="Add note" variant="plain" small onPress={() => setNoting(true)} />
        )}
      </Row>
    </Card>
  );
});

interface DraftSetRowProps extends DraftExerciseCardProps {
  set: SessionSet;
  number: number;
}

function DraftSetRow({ draft, set, number, dispatch }: DraftSetRowProps): ReactNode {
  const unit = useUnit();
  const [menuOpen, setMenuOpen] = useState(false);
  const changeSet = (changed: SessionSet): void =>
    dispatch({ type: 'change-set', sessionExerciseId: draft.id, set: changed });
  return (
    <>
      <SetRow
        exerciseId={draft.exerciseId}
        set={set}
        number={number}
        logging={draft.logging}
        unit={unit}
        onType={(field, text) => changeSet(typeIntoSet(set, field, text, unit))}
        onMenu={() => setMenuOpen(true)}
      />
      {menuOpen && (
        <SetMenu
          set={set}
          number={number}
          onMark={(marks) => changeSet({ ...set, ...marks })}
          onRemove={() => dispatch({ type: 'remove', target: { kind: 'set', id: set.id } })}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}
