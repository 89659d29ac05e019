import { createContext } from 'react';

import type { RoutineEditorView } from '../../../queries/routines/readRoutineEditor';
import { useProvided } from '../../../utils/useProvided';
import type { EditorAction, EditorState } from './editorState';

interface Editor extends EditorState, Pick<RoutineEditorView, 'profile' | 'preferences'> {
  dispatch(action: EditorAction): void;
}

export const EditorContext = createContext<Editor | null>(null);

export const useEditor = (): Editor => useProvided(EditorContext);
