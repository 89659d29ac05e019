import { findCurrentSetId } from '@tokkun/rules';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SessionResult } from '../../actions/workout';
import { space } from '../../theme/tokens';
import { Screen, Stack, useIsCompact } from '../../ui';
import { useCatalog } from '../data';
import { useFinishSession } from '../logger/useFinishSession';
import { useLogger, useLoggerState } from '../logger/useLogger';
import { CurrentStep } from './CurrentStep';
import { PlayerEnd } from './PlayerEnd';
import { PlayerHeader } from './PlayerHeader';
import { PlayerSheet } from './PlayerSheet';
import { findClosingTimedRun, getPlayerState } from './playerState';

interface PlayerProps {
  onShowRows(): void;
  onFinished(result: SessionResult): void;
}

/**
 * Calls `finish` when a tick leaves no set to do. A free workout waits, as it may be built one
 * exercise at a time, and so does a session whose user is answering a sheet or may add a distance.
 */
function useAutoFinish(finish: () => Promise<void>): void {
  const logger = useLogger();
  const catalog = useCatalog();
  useEffect(
    () =>
      logger.subscribe(({ session, lastTick, sheet, countdownOffer }, previous) => {
        if (lastTick === previous.lastTick || session.kind === 'free') return;
        const isComplete = findCurrentSetId(session, catalog.exercise) === undefined;
        if (isComplete && !sheet && !countdownOffer && !findClosingTimedRun(session)) void finish();
      }),
    [logger, catalog, finish],
  );
}

/** The running workout or mission, one set at a time. */
export function Player({ onShowRows, onFinished }: PlayerProps): ReactNode {
  const session = useLoggerState((state) => state.session);
  const state = getPlayerState(session, useCatalog().exercise);
  const isCompact = useIsCompact();
  const finish = useFinishSession(onFinished);
  useAutoFinish(finish.run);

  return (
    <Screen ownScroll header={<PlayerHeader />}>
      <Stack grow gap={isCompact ? 'xs' : 'sm'} style={[styles.body, isCompact && styles.compact]}>
        {state ? (
          <CurrentStep state={state} onShowRows={onShowRows} />
        ) : (
          <PlayerEnd finish={finish} onShowRows={onShowRows} />
        )}
      </Stack>
      <PlayerSheet step={state?.step} finish={finish} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingVertical: space.md },
  compact: { paddingVertical: space.sm },
});
