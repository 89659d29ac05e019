import { findSwapFault, hasExercise } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { swapPlanExercise } from '../../actions/plan';
import { swapSessionExercise } from '../../actions/workout';
import { readCurrentTraining } from '../../queries/settings/readCurrentTraining';
import type { LoggerExercise } from '../../queries/workout/readLogger';
import { Button, Sheet } from '../../ui';
import { useCatalog, useRead } from '../data';
import { Demonstration } from '../library/DemoVideo';
import { Instructions } from '../library/Instructions';
import { useLogger } from './useLogger';

/** Shows the harder or easier version that was advised, before the user takes it on. */
export function VersionSheet({
  entry: { id, exerciseId, advice },
}: {
  entry: LoggerExercise;
}): ReactNode {
  const { choose, closeSheet } = useLogger();
  const catalog = useCatalog();
  const { data: training, isPending } = useRead(readCurrentTraining);
  if (isPending || !advice || !('exerciseId' in advice)) return null;
  const version = catalog.exercise(advice.exerciseId);
  const swap = { sessionExerciseId: id, exerciseId: version.id };

  // False for a substitute at another place, which the plan does not hold.
  const fitsPlan = training?.plan.routines.some(
    (routine) =>
      hasExercise(routine, exerciseId) &&
      !findSwapFault(routine, catalog.exercise(exerciseId), version, training.profile),
  );

  const swapForGood = (): unknown =>
    choose(async (account) => {
      await swapPlanExercise(account, { exerciseId, replacementId: version.id });
      await swapSessionExercise(account, swap);
    });

  return (
    <Sheet
      title={version.name}
      onClose={closeSheet}
      footer={
        <>
          {fitsPlan && <Button label="Use it from now on" onPress={swapForGood} />}
          <Button
            small
            label="Just for today"
            variant="secondary"
            onPress={() => choose(swapSessionExercise, swap)}
          />
        </>
      }
    >
      <Demonstration exercise={version} />
      <Instructions exercise={version} />
    </Sheet>
  );
}
