import { findSetFault } from '@tokkun/rules';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactNode } from 'react';

import { Button } from '../../ui';
import { useUnit } from '../data';
import { useLogger } from '../logger/useLogger';
import { ControlPanel, type ControlsProps } from './ControlPanel';
import { SetSteppers } from './SetSteppers';

export function RepsControls(props: ControlsProps): ReactNode {
  const logger = useLogger();
  const { step } = props.state;
  const fault = findSetFault(step.set, step.entry.logging, useUnit());

  async function completeSet(): Promise<void> {
    if (await logger.tick(step.set.id)) await impactAsync(ImpactFeedbackStyle.Medium);
  }

  return (
    <ControlPanel {...props} dials={<SetSteppers step={step} />} error={fault?.message}>
      <Button grow label="Set done" disabled={!!fault} onPress={completeSet} />
    </ControlPanel>
  );
}
