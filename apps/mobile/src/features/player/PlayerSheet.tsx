import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../ui';
import { formatCount } from '../../utils/format';
import type { Task } from '../data';
import { AbandonSheet } from '../logger/AbandonSheet';
import { countSets } from '../logger/loggerState';
import { useLogger, useLoggerState } from '../logger/useLogger';
import { VersionSheet } from '../logger/VersionSheet';
import { PainSheet } from './PainSheet';
import { PlayerMenu } from './PlayerMenu';
import type { Step } from './playerState';

interface PlayerSheetProps {
  step: Step | undefined;
  finish: Task<[]>;
}

export function PlayerSheet({ step, finish }: PlayerSheetProps): ReactNode {
  const { closeSheet } = useLogger();
  const session = useLoggerState((state) => state.session);
  const sheet = useLoggerState((state) => state.sheet);
  if (sheet?.of !== 'player') return null;
  const entry = session.exercises.find(({ id }) => 'id' in sheet && id === sheet.id);

  switch (sheet.name) {
    case 'menu':
      return <PlayerMenu step={step} />;
    case 'pain':
      return entry && <PainSheet entry={entry} />;
    case 'version':
      return entry && <VersionSheet entry={{ ...entry, advice: sheet.advice }} />;
    case 'abandon':
      return (
        <AbandonSheet
          kind={session.kind === 'mission' ? 'mission' : 'workout'}
          onClose={closeSheet}
        />
      );
    case 'finish':
      return (
        <ConfirmSheet
          title="Finish now?"
          message={`You earn XP for the ${formatCount(countSets(session).ticked, 'set')} you have done. Any others are left out.`}
          confirmLabel="Finish"
          cancelLabel="Keep training"
          busy={finish.busy}
          onConfirm={finish.run}
          onClose={closeSheet}
        />
      );
  }
}
