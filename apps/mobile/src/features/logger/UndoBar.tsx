import { SECOND } from '@tokkun/rules';
import { useEffect, type ReactNode } from 'react';

import { restoreSet } from '../../actions/workout';
import { Button, Row, Text } from '../../ui';
import { useLogger, useLoggerState } from './useLogger';

const SHOWN_FOR = 10 * SECOND;

export function UndoBar(): ReactNode {
  const logger = useLogger();
  const removed = useLoggerState((state) => state.removed);
  useEffect(() => {
    if (!removed) return;
    const timer = setTimeout(() => logger.setState({ removed: null }), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [logger, removed]);
  if (!removed) return null;

  return (
    <Row>
      <Text role="alert" aria-live="polite" grow>
        Set removed
      </Text>
      <Button
        small
        label="Undo"
        variant="secondary"
        onPress={() => {
          logger.setState({ removed: null });
          void logger.edit(restoreSet, removed);
        }}
      />
    </Row>
  );
}
