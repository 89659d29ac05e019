import { formatClock } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Button, Sheet, Text } from '../../ui';
import { useCatalog } from '../data';
import { useLoggerState } from './useLogger';

/** Shows the question that `Logger.stopCountdown` waits on. */
export function CountdownSheet(): ReactNode {
  const catalog = useCatalog();
  const offer = useLoggerState((state) => state.countdownOffer);
  if (!offer) return null;
  const { exerciseId, heldSeconds, targetSeconds, resolve } = offer;
  const heldTime = formatClock(heldSeconds);

  return (
    <Sheet
      title="Log your time so far?"
      onClose={() => resolve('resume')}
      footer={
        <>
          {/* First, so that it is not where Stop or Finish was just tapped. */}
          <Button
            small
            label="Discard time"
            variant="plainDanger"
            onPress={() => resolve('discard')}
          />
          <Button label={`Log ${heldTime}`} onPress={() => resolve('log')} />
          <Button label="Keep going" variant="secondary" onPress={() => resolve('resume')} />
        </>
      }
    >
      <Text tone="muted">
        {catalog.exercise(exerciseId).name}: you have done {heldTime} of{' '}
        {formatClock(targetSeconds)}.
      </Text>
    </Sheet>
  );
}
