import { findCurrentSetId } from '@tokkun/rules';
import { useEffect, useState, type ReactNode } from 'react';

import { changeSettings } from '../../actions/changeSettings';
import type { SessionResult } from '../../actions/workout';
import { Button } from '../../ui';
import { useAccount, useReportFailure, useSettings } from '../data';
import { countSets } from '../logger/loggerState';
import { SetRows } from '../logger/SetRows';
import { useLogger, useLoggerState } from '../logger/useLogger';
import { GuidedOffer } from './GuidedOffer';
import { Player } from './Player';

/** Scrolls the rows to the current set whenever they are shown. */
function useRevealCurrentSet(isGuided: boolean): void {
  const logger = useLogger();
  const { catalog } = useAccount();
  useEffect(() => {
    async function revealCurrentSet(): Promise<void> {
      // A pending swap replaces the current set.
      await logger.settled();
      const setId = findCurrentSetId(logger.getState().session, catalog.getState().exercise);
      if (setId) logger.setState({ spotlight: { setId } });
    }
    if (!isGuided) void revealCurrentSet();
  }, [isGuided, logger, catalog]);
}

/** Switches between the player and the rows. Workouts remember the view; missions open guided. */
export function SessionView({
  onFinished,
}: {
  onFinished(result: SessionResult): void;
}): ReactNode {
  const account = useAccount();
  const reportFailure = useReportFailure();
  const { workoutView } = useSettings();
  const { isMission, hasSets, isOffered } = useLoggerState(({ session }) => {
    const { ticked, total } = countSets(session);
    return {
      isMission: session.kind === 'mission',
      hasSets: total > 0,
      isOffered: workoutView === 'unasked' && session.kind === 'planned' && ticked === 0,
    };
  });
  const [isGuided, setIsGuided] = useState(isMission || (workoutView === 'guided' && hasSets));
  useRevealCurrentSet(isGuided);

  function selectView(view: 'guided' | 'rows'): void {
    setIsGuided(view === 'guided');
    if (!isMission) changeSettings(account, { workoutView: view }).catch(reportFailure);
  }
  const showPlayer = (): void => selectView('guided');
  const showRows = (): void => selectView('rows');

  if (isGuided) return <Player onShowRows={showRows} onFinished={onFinished} />;
  return (
    <SetRows
      offer={isOffered && <GuidedOffer onAccept={showPlayer} onDecline={showRows} />}
      viewSwitch={
        hasSets &&
        !isOffered && (
          <Button label="Guide me" icon="play" variant="secondary" onPress={showPlayer} />
        )
      }
      onFinished={onFinished}
    />
  );
}
