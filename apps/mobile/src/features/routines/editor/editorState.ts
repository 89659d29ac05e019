import { changeRest, moveItem, removeItem, toggleLink, type PlanItem } from '@tokkun/rules';
import unionBy from 'lodash/unionBy';

export interface EditorState {
  items: PlanItem[];
  /** The exercise id of the item whose controls are open. */
  expandedId: string | null;
  /** The last removal, until the list changes again. */
  removal: { exerciseId: string; itemsBefore: PlanItem[] } | null;
}

export type EditorAction =
  | { type: 'move'; from: number; to: number }
  | { type: 'toggle-link'; index: number }
  | { type: 'change-rest'; index: number; restSeconds: number }
  | { type: 'change'; index: number; item: PlanItem }
  | { type: 'add'; items: PlanItem[] }
  | { type: 'remove' | 'toggle-expanded'; exerciseId: string }
  | { type: 'undo' }
  | { type: 'clear-undo' };

export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  const { items, expandedId, removal } = state;
  const withItems = (changedItems: PlanItem[], nextExpandedId = expandedId): EditorState => ({
    items: changedItems,
    expandedId: nextExpandedId,
    removal: null,
  });

  switch (action.type) {
    case 'add':
      return withItems(unionBy(items, action.items, 'exerciseId'), action.items[0]?.exerciseId);
    case 'change':
      return withItems(
        items.map((item, index) => (index === action.index ? action.item : item)),
        action.item.exerciseId,
      );
    case 'change-rest':
      return withItems(changeRest(items, action.index, action.restSeconds));
    case 'move':
      return withItems(moveItem(items, action.from, action.to));
    case 'toggle-link':
      return withItems(toggleLink(items, action.index));
    case 'remove': {
      const { exerciseId } = action;
      const index = items.findIndex((item) => item.exerciseId === exerciseId);
      return {
        ...withItems(removeItem(items, index)),
        removal: { exerciseId, itemsBefore: items },
      };
    }
    case 'undo':
      return withItems(removal?.itemsBefore ?? items);
    case 'clear-undo':
      return withItems(items);
    case 'toggle-expanded':
      return { ...state, expandedId: expandedId === action.exerciseId ? null : action.exerciseId };
  }
}
