import type { Removal } from '@tokkun/rules';
import takeRightWhile from 'lodash/takeRightWhile';
import type { ReactNode } from 'react';

import type { Catalog } from '../../account/catalog';
import { UndoMessage, type UndoMessageProps } from '../../ui/UndoMessage';
import { useCatalog } from '../data';

interface UndoBarProps extends Omit<UndoMessageProps, 'message'> {
  /** The undo stack, oldest first. */
  removals: readonly Removal[];
}

function describeRemovals(removals: readonly Removal[], catalog: Catalog): string | null {
  const latest = removals.at(-1);
  if (!latest) return null;
  if (latest.kind === 'exercise') {
    return `${catalog.exercise(latest.exercise.exerciseId).name} removed`;
  }
  const setCount = takeRightWhile(removals, ({ kind }) => kind === 'set').length;
  return setCount === 1 ? 'Set removed' : `${setCount} sets removed`;
}

export function UndoBar({ removals, ...handlers }: UndoBarProps): ReactNode {
  return <UndoMessage message={describeRemovals(removals, useCatalog())} {...handlers} />;
}
