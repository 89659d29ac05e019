import type { ReactNode } from 'react';

import { swapSessionExercise } from '../../actions/workout';
import type { LoggerExercise } from '../../queries/workout/readLogger';
import { Button, Sheet } from '../../ui';
import { useCatalog } from '../data';
import { Demonstration } from '../library/DemoVideo';
import { Instructions } from '../library/Instructions';
import { useLogger } from './useLogger';

/** Shows the harder or easier version that was advised, before the user takes it on. */
export function VersionSheet({ entry: { id, advice } }: { entry: LoggerExercise }): ReactNode {
  const { choose, closeSheet } = useLogger();
  const catalog = useCatalog();
  if (!advice || !('exerciseId' in advice)) return null;
  const version = catalog.exercise(advice.exerciseId);
  const swap = { sessionExerciseId: id, exerciseId: version.id };

  return (
    <Sheet
      title={version.name}
      onClose={closeSheet}
      footer={
        <>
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
