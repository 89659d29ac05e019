import { useState, type ReactNode } from 'react';

import { finishSession, resumeSession, type SessionResult } from '../../actions/workout';
import type { MissionView } from '../../queries/game/readMission';
import { Button, ConfirmSheet, IconButton, Notice, Screen } from '../../ui';
import { formatCount } from '../../utils/format';
import { useAccount, useAction, useWhenActive } from '../data';
import { AbandonSheet } from '../logger/AbandonSheet';
import { CurrentSet } from './CurrentSet';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { usePlayback } from './usePlayback';

interface RunningMissionProps {
  mission: MissionView;
  onFinished(result: SessionResult): void;
}

export function RunningMission({ mission, onFinished }: RunningMissionProps): ReactNode {
  const account = useAccount();
  const finish = useAction(finishSession, (result) => result && onFinished(result));
  const player = usePlayback(mission.sets, finish.run);
  const [question, setQuestion] = useState<'finish' | 'abandon' | null>(null);
  const [set, next] = mission.sets.slice(player.index);
  const ticked = mission.sets.filter(({ done }) => done).length;
  useWhenActive(() => resumeSession(account));

  function ask(about: typeof question): void {
    player.pause();
    setQuestion(about);
  }

  function keepTraining(): void {
    setQuestion(null);
    player.resume();
  }

  return (
    <Screen
      header={
        <PlayerHeader mission={mission} ticked={ticked} index={player.index}>
          <IconButton
            icon="trash-outline"
            label="Abandon"
            tone="muted"
            onPress={() => ask('abandon')}
          />
          <Button
            label="Finish"
            variant={set ? 'secondary' : 'primary'}
            small
            disabled={ticked === 0}
            onPress={set ? () => ask('finish') : finish.run}
          />
        </PlayerHeader>
      }
      footer={set && <PlayerControls player={player} next={next} />}
    >
      {set ? (
        <CurrentSet set={set} player={player} />
      ) : (
        <Notice
          icon="flag-outline"
          title="That was the last set"
          message={
            ticked > 0
              ? 'Tap Finish to collect your XP.'
              : 'You skipped them all, so there is nothing to count.'
          }
        >
          {player.skipCount > 0 && (
            <Button label="Undo skip" variant="secondary" onPress={player.undoSkip} />
          )}
          {ticked === 0 && <Button label="Start again" onPress={player.restart} />}
        </Notice>
      )}
      {question === 'abandon' && <AbandonSheet kind="mission" onClose={keepTraining} />}
      {question === 'finish' && (
        <ConfirmSheet
          title="Finish early?"
          message={`You earn XP for the ${formatCount(ticked, 'set')} you have done. The rest are left out.`}
          confirmLabel="Finish"
          cancelLabel="Keep training"
          busy={finish.busy}
          onConfirm={finish.run}
          onClose={keepTraining}
        />
      )}
    </Screen>
  );
}
