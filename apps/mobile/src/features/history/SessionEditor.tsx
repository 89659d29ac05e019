import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { TEXT_LIMITS, type Session } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { editSession } from '../../actions/workout';
import { useTerms } from '../../theme/useTerms';
import { Button, FieldError, Header, Screen, Text, TextField } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { useAction } from '../data';
import { ExercisePicker } from '../library';
import { draftOf, withChanged, withExercise, type DraftExercise } from './draft';
import { DraftExerciseCard } from './DraftExerciseCard';
import { NoteField } from './NoteField';

/** Nothing is stored until Save, and leaving with changes asks first. */
export function SessionEditor({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const [draft, setDraft] = useState(() => draftOf(session));
  const [picking, setPicking] = useState(false);
  const [saved, setSaved] = useState(false);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const save = useAction(editSession, () => setSaved(true));
  const changeExercise = useCallback(
    (changed: DraftExercise) => setDraft((current) => withChanged(current, changed)),
    [],
  );

  usePreventRemove(!saved && !isEqual(draft, draftOf(session)), ({ data }) => setExit(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const unnamed = draft.name.trim() === '';
  const empty = draft.exercises.length === 0;
  return (
    <Screen
      header={<Header title={`Edit ${term('workout')}`} />}
      footer={
        <Button
          label="Save"
          disabled={unnamed || empty}
          busy={save.busy}
          onPress={() => save.run(draft)}
        />
      }
    >
      <TextField
        label="Name"
        maxLength={TEXT_LIMITS.name}
        value={draft.name}
        onChangeText={(name) => setDraft({ ...draft, name })}
        error={unnamed ? 'Enter a name' : null}
      />
      {draft.exercises.map((exercise) => (
        <DraftExerciseCard key={exercise.id} draft={exercise} onChange={changeExercise} />
      ))}
      {empty && <FieldError>Keep at least one set, or go back and delete the workout.</FieldError>}
      <Button
        label="Add exercise"
        icon="add"
        variant="secondary"
        onPress={() => setPicking(true)}
      />
      <NoteField label="Note" note={draft.note} onChange={(note) => setDraft({ ...draft, note })} />
      {session.kind !== 'imported' && (
        <Text variant="caption">
          Saving works out its XP, damage and records again. Your rank never falls.
        </Text>
      )}
      {picking && (
        <ExercisePicker
          title="Add exercise"
          onPick={(exercise) => {
            setPicking(false);
            setDraft(withExercise(draft, exercise));
          }}
          onClose={() => setPicking(false)}
        />
      )}
      {exit && (
        <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onClose={() => setExit(null)} />
      )}
    </Screen>
  );
}
