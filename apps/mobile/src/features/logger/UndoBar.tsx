import { SECOND, type Removal } from '@tokkun/rules';
import takeRightWhile from 'lodash/takeRightWhile';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Catalog } from '../../account/catalog';
import { Button, Row, Text } from '../../ui';
import { useCatalog } from '../data';

const UNDO_TIMEOUT = 10 * SECOND;

interface UndoBarProps {
  /** The undo stack, oldest first. */
  removals: readonly Removal[];
  onUndo(): void;
  onTimeout(): void;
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

export function UndoBar({ removals, onUndo, onTimeout }: UndoBarProps): ReactNode {
  const message = describeRemovals(removals, useCatalog());
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => handleTimeout(), UNDO_TIMEOUT);
    return () => clearTimeout(timer);
  }, [message]);
  if (!message) return null;

  return (
    <Row gap="sm">
      <Text role="alert" grow>
        {message}
      </Text>
      <Button small label="Undo" variant="secondary" onPress={onUndo} />
    </Row>
  );
}
