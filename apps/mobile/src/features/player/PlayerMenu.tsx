import type { ReactNode } from 'react';

import { skipExercise } from '../../actions/workout';
import { MenuSheet } from '../../ui';
import { useServices } from '../data';
import { countSets } from '../logger/loggerState';
import { useLogger, useLoggerState } from '../logger/useLogger';
import { interruptCountdown, offerToLogCountdown } from './interruptCountdown';
import type { Step } from './playerState';

export function PlayerMenu({ step }: { step: Step | undefined }): ReactNode {
  const logger = useLogger();
  const { clock } = useServices();
  const session = useLoggerState((state) => state.session);
  const isWorkout = session.kind !== 'mission';
  const hasWork = countSets(session).ticked > 0 || !!session.rest?.timedSetId;

  const interruptBefore = (change: () => unknown) => async () => {
    if (await interruptCountdown(logger, clock.now())) change();
  };

  async function askToFinish(): Promise<void> {
    const isStopped = await offerToLogCountdown(logger);
    const hasTicks = countSets(logger.getState().session).ticked > 0;
    if (isStopped && hasTicks) logger.show({ of: 'player', name: 'finish' });
  }

  return (
    <MenuSheet
      title={session.name}
      onClose={logger.closeSheet}
      items={[
        step?.exercise.equipment.includes('barbell') && {
          label: 'Plate calculator',
          icon: 'calculator-outline',
          onPress: () => logger.show({ of: 'set', name: 'plates', id: step.set.id }),
        },
        step &&
          isWorkout && {
            label: 'Swap exercise',
            icon: 'swap-horizontal',
            onPress: interruptBefore(() =>
              logger.show({ of: 'exercise', name: 'swap', id: step.entry.id }),
            ),
          },
        step && {
          label: 'Skip this exercise',
          icon: 'play-skip-forward-outline',
          onPress: interruptBefore(() => logger.edit(skipExercise, step.entry)),
        },
        hasWork && { label: 'Finish now', icon: 'flag-outline', onPress: askToFinish },
        {
          label: 'Abandon',
          icon: 'trash-outline',
          danger: true,
          onPress: () => logger.show({ of: 'player', name: 'abandon' }),
        },
      ]}
    />
  );
}
