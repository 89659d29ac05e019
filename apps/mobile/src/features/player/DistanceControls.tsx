import { formatDistance } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui';
import { useUnit } from '../data';
import { PaceText } from '../progress/PaceText';
import { ControlPanel, type ControlsProps } from './ControlPanel';
import { Dial } from './Dial';
import { DistanceSheet } from './DistanceSheet';
import type { Step } from './playerState';

/** A set that ends at a distance has no countdown. Its time is entered afterwards. */
export function DistanceControls(props: ControlsProps): ReactNode {
  const unit = useUnit();
  const [isLogging, setIsLogging] = useState(false);
  const { entry, set } = props.state.step;
  const dial = (
    <Dial
      value={set.distanceMeters ? formatDistance(set.distanceMeters, unit) : 'Go'}
      caption="Go at your own pace, then log your time."
    />
  );
  return (
    <>
      <ControlPanel {...props} dials={dial}>
        <Button grow label="Log my time" onPress={() => setIsLogging(true)} />
      </ControlPanel>
      {isLogging && <DistanceSheet entry={entry} set={set} onClose={() => setIsLogging(false)} />}
    </>
  );
}

/** For a ticked set that ended at a time, whose distance is known only now. */
export function DistanceOffer({ entry, set }: Pick<Step, 'entry' | 'set'>): ReactNode {
  const [isLogging, setIsLogging] = useState(false);
  return (
    <>
      <PaceText exerciseId={entry.exerciseId} set={set} variant="figure" center />
      <Button
        small
        label={set.distanceMeters ? 'Change distance' : 'Add distance'}
        variant="secondary"
        onPress={() => setIsLogging(true)}
      />
      {isLogging && <DistanceSheet entry={entry} set={set} onClose={() => setIsLogging(false)} />}
    </>
  );
}
