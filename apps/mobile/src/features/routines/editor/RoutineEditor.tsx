import { TEXT_LIMITS, findRoutine, type PlanItem } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import { useReducer, useRef, useState, type ReactNode } from 'react';
import type { FlatList, TextInput } from 'react-native';

import { findItemsError, findNameError, saveRoutine } from '../../../actions/routines';
import type { RoutineEditorView } from '../../../queries/routines/readRoutineEditor';
import { Button, FieldError, Header, Screen, Text, TextField } from '../../../ui';
import { ExitGuard } from '../../../ui/ExitGuard';
import { UndoMessage } from '../../../ui/UndoMessage';
import { useAction, useCatalog, useServices } from '../../data';
import { describeLength } from '../../plan/wording';
import { reduceEditor } from './editorState';
import { ItemList } from './ItemList';
import { EditorContext } from './useEditor';

function getOwnershipHint({ draft, plan, profile }: RoutineEditorView): string | undefined {
  if (findRoutine(plan, draft.id)?.origin !== 'generated') return undefined;
  const fixedSets = profile.maxMinutes === null ? 'set counts that you change' : 'its set counts';
  return `Saving makes this day yours: Regenerate keeps it, and ${fixedSets} stop growing.`;
}

/** Nothing is stored until Save, and leaving with changes asks first. */
export function RoutineEditor(props: { view: RoutineEditorView }): ReactNode {
  // Later reads must not replace what is being edited.
  const [view] = useState(props.view);
  const { draft: initial, plan, profile, preferences } = view;
  const { exercise } = useCatalog();
  const { toast } = useServices();
  const listRef = useRef<FlatList<PlanItem>>(null);
  const nameRef = useRef<TextInput>(null);
  const [name, setName] = useState(initial.name);
  const [stage, setStage] = useState<'editing' | 'refused' | 'saved'>('editing');
  const [state, dispatch] = useReducer(reduceEditor, {
    items: initial.items,
    expandedId: null,
    removal: null,
  });
  const { items, removal } = state;
  const draft = { id: initial.id, name, items };
  const nameError = findNameError(draft, plan);
  const itemsError = findItemsError(draft, exercise);
  const hasChanges = !isEqual(draft, initial);
  const isNew = initial.id === null;
  const save = useAction(saveRoutine, () => {
    setStage('saved');
    if (isNew) toast(`${name.trim()} is saved in your routines.`);
  });

  function showNameError(): void {
    setStage('refused');
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    nameRef.current?.focus();
  }

  return (
    <Screen
      ownScroll
      header={<Header title={isNew ? 'New routine' : 'Edit routine'} />}
      footer={
        <>
          <UndoMessage
            message={removal && `${exercise(removal.exerciseId).name} removed`}
            onUndo={() => dispatch({ type: 'undo' })}
            onTimeout={() => dispatch({ type: 'clear-undo' })}
          />
          {items.length > 0 && itemsError && <FieldError>{itemsError}</FieldError>}
          <Button
            label="Save routine"
            disabled={itemsError !== null || stage === 'saved' || (!isNew && !hasChanges)}
            busy={save.busy}
            onPress={() => (nameError ? showNameError() : save.run(draft))}
          />
        </>
      }
    >
      <EditorContext value={{ ...state, profile, preferences, dispatch }}>
        <ItemList ref={listRef}>
          <TextField
            ref={nameRef}
            label="Name"
            placeholder="Push day, Saturday run…"
            value={name}
            maxLength={TEXT_LIMITS.name}
            enterKeyHint="done"
            hint={getOwnershipHint(view)}
            error={stage === 'refused' ? nameError : null}
            onChangeText={setName}
          />
          {items.length > 0 && (
            <Text variant="label" role="heading">
              {describeLength(items, exercise)}
            </Text>
          )}
        </ItemList>
      </EditorContext>
      <ExitGuard hasChanges={hasChanges} isSaved={stage === 'saved'} />
    </Screen>
  );
}
