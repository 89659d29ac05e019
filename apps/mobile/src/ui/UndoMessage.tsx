import { SECOND } from '@tokkun/rules';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

const UNDO_TIMEOUT = 10 * SECOND;

export interface UndoMessageProps {
  /** Null when there is nothing to undo. */
  message: string | null;
  onUndo(): void;
  onTimeout(): void;
}

export function UndoMessage({ message, onUndo, onTimeout }: UndoMessageProps): ReactNode {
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
