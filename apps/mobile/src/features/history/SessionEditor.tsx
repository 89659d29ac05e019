import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ExerciseList, LocalDate } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useReducer, useState, type ReactNode } from 'react';

import type { Account } from '../../account/account';
import type { SessionStakes } from '../../queries/game/readSessionStakes';
import { Button, ConfirmSheet, Header, Screen, Text } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { useAccount, useAction } from '../data';
import { UndoBar } from '../logger/UndoBar';
import { reduceDraft, type Draft } from './draft';
import { DraftExercises } from './DraftExercises';
import { NoteField } from './NoteField';
import { findFormErrors, SessionFields, type SessionForm } from './SessionFields';
import { describeLostVictory, findLostVictory } from './stakes';

interface SessionEditorProps<Result> {
  title: string;
  initialForm: SessionForm;
  initialDraft: Draft;
  stakes: SessionStakes;
  /** Says what saving the workout on `day` does. */
  getHint(day: LocalDate): string;
  save(account: Account, form: SessionForm, exercises: ExerciseList): Promise<Result>;
  onSaved(result: Result): void;
}

/** Nothing is stored until Save, and leaving with changes asks first. */
export function SessionEditor<Result>(props: SessionEditorProps<Result>): ReactNode {
  const navigation = useNavigation();
  const [initial] = useState({ form: props.initialForm, exercises: props.initialDraft.exercises });
  const [form, setForm] = useState(initial.form);
  const [{ exercises, removals }, dispatch] = useReducer(reduceDraft, props.initialDraft);
  const [isWarning, setIsWarning] = useState(false);
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const save = useAction(props.save, (result) => setSaved({ result }));
  const handleSaved = useEffectEvent(props.onSaved);

  const isUnsaved = !saved && !isEqual({ form, exercises }, initial);
  usePreventRemove(isUnsaved, ({ data }) => setExit(data.action));
  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (saved) handleSaved(saved.result);
  }, [saved]);

  const errors = findFormErrors(form, initial.form, useAccount().now());
  const isEmpty = exercises.every(({ sets }) => sets.length === 0);
  const lostVictory = findLostVictory(props.stakes, form.timing.day, exercises);
  return (
    <Screen
      header={<Header title={props.title} />}
      footer={
        <>
          <UndoBar
            removals={removals}
            onUndo={() => dispatch({ type: 'undo' })}
            onTimeout={() => dispatch({ type: 'clear-undo' })}
          />
          <Button
            label="Save"
            disabled={isEmpty || Object.values(errors).some(Boolean)}
            busy={save.busy}
            onPress={() => (lostVictory ? setIsWarning(true) : save.run(form, exercises))}
          />
        </>
      }
    >
      <SessionFields form={form} errors={errors} onChange={setForm} />
      <Text variant="caption">{props.getHint(form.timing.day)}</Text>
      {isEmpty && <Text role="alert">A workout needs at least one set. Add an exercise.</Text>}
      <DraftExercises exercises={exercises} dispatch={dispatch} />
      <NoteField label="Note" note={form.note} onChange={(note) => setForm({ ...form, note })} />
      {isWarning && lostVictory && (
        <ConfirmSheet
          title="Give up a victory?"
          message={describeLostVictory(lostVictory)}
          confirmLabel="Save anyway"
          cancelLabel="Keep editing"
          danger
          busy={save.busy}
          onConfirm={() => save.run(form, exercises)}
          onClose={() => setIsWarning(false)}
        />
      )}
      {exit && (
        <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onClose={() => setExit(null)} />
      )}
    </Screen>
  );
}
