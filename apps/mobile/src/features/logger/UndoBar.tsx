import { SECOND } from '@tokkun/rules';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button, Row, Text } from '../../ui';
import { useLogger, useLoggerState } from './useLogger';

const UNDO_TIMEOUT = 10 * SECOND;

export function UndoBar(): ReactNode {
  const logger = useLogger();
  const removedCount = useLoggerState((state) => state.removedSets.length);
  const message = removedCount === 1 ? 'Set removed' : `${removedCount} sets removed`;
  useEffect(() => {
    if (removedCount === 0) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => logger.setState({ removedSets: [] }), UNDO_TIMEOUT);
    return () => clearTimeout(timer);
  }, [logger, removedCount, message]);
  if (removedCount === 0) return null;

  return (
    <Row>
      <Text role="alert" grow>
        {message}
      </Text>
      <Button small label="Undo" variant="secondary" onPress={logger.undoRemoval} />
    </Row>
  );
}
