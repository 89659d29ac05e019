import type { ReactNode } from 'react';

import { RestReminderOffer } from '../logger/RestReminderOffer';
import { ActionRow } from './ActionRow';
import { CoachNotes } from './CoachNotes';
import type { ControlsProps } from './ControlPanel';
import { DistanceControls } from './DistanceControls';
import { LeadInControls } from './LeadInControls';
import { PlayerStage } from './PlayerStage';
import type { PlayerState } from './playerState';
import { RepsControls } from './RepsControls';
import { StepHeading } from './StepHeading';
import { CountdownControls, RestControls } from './TimerControls';
import { useAnnouncements } from './useAnnouncements';

interface CurrentStepProps {
  state: PlayerState;
  onShowRows(): void;
}

export function CurrentStep({ state, onShowRows }: CurrentStepProps): ReactNode {
  const { step, phase } = state;
  useAnnouncements(state);

  return (
    <>
      <PlayerStage step={step} />
      <StepHeading state={state} />
      <CoachNotes key={`${phase.name} ${step.set.id}`} state={state} />
      {phase.name === 'rest' && <RestReminderOffer />}
      <PhaseControls
        key={step.set.id}
        state={state}
        actions={
          <ActionRow step={step} isAdjustable={phase.name !== 'distance'} onShowRows={onShowRows} />
        }
      />
    </>
  );
}

function PhaseControls(props: ControlsProps): ReactNode {
  const { phase } = props.state;
  switch (phase.name) {
    case 'reps':
      return <RepsControls {...props} />;
    case 'distance':
      return <DistanceControls {...props} />;
    case 'leadIn':
      return <LeadInControls {...props} />;
    case 'countdown':
      return <CountdownControls {...props} timer={phase.timer} />;
    case 'rest':
      return <RestControls {...props} timer={phase.timer} />;
  }
}
