import { useState, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { SessionResult } from '../../actions/workout';
import { useTerms } from '../../theme/useTerms';
import { Button, ConfirmSheet, Row, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { countSets } from './loggerState';
import { useFinishSession } from './useFinishSession';
import { useLogger, useLoggerState } from './useLogger';

interface FinishButtonProps {
  /** A button to the left of Finish. */
  leading: ReactNode;
  onFinished(result: SessionResult): void;
}

export function FinishButton({ leading, onFinished }: FinishButtonProps): ReactNode {
  const logger = useLogger();
  const { term } = useTerms();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasWork = useLoggerState(
    ({ session }) => countSets(session).ticked > 0 || !!session.rest?.timedSetId,
  );
  // Above 0 while the user is asked whether to drop that many.
  const [unticked, setUnticked] = useState(0);
  const finish = useFinishSession(onFinished);

  async function askOrFinish(): Promise<void> {
    if (!(await logger.stopCountdown())) return;
    const { ticked, total } = countSets(logger.getState().session);
    if (ticked > 0 && ticked < total) setUnticked(total - ticked);
    else await finish.run();
  }

  // The room above the keyboard is for the set being typed.
  if (typing) return null;
  return (
    <>
      {!hasWork && (
        <Text variant="caption" center>
          Tick each set once you have done it.
        </Text>
      )}
      <Row gap="sm">
        {leading}
        <Button grow label="Finish" disabled={!hasWork} busy={finish.busy} onPress={askOrFinish} />
      </Row>
      {unticked > 0 && (
        <ConfirmSheet
          title={`Finish this ${term('workout')}?`}
          message={`${formatCount(unticked, 'set is', 'sets are')} not ticked and will be left out. Every set that you ticked counts.`}
          confirmLabel="Finish"
          cancelLabel="Keep training"
          busy={finish.busy}
          onConfirm={finish.run}
          onClose={() => setUnticked(0)}
        />
      )}
    </>
  );
}
