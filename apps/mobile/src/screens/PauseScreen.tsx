import type { ReactNode } from 'react';

import { PauseForm } from '../features/calendar/PauseForm';
import { describePause, EndPauseButton } from '../features/calendar/PauseStatus';
import { Loaded, useAccount, useRead } from '../features/data';
import type { ScreenProps } from '../navigation/types';
import { readPause } from '../queries/plan/calendarChanges';
import { Header, Notice, Screen } from '../ui';

export function PauseScreen({ navigation }: ScreenProps<'Pause'>): ReactNode {
  const today = useAccount().today();
  const read = useRead(readPause);
  const pause = read.data;
  if (pause === null) return <PauseForm />;
  return (
    <Screen
      header={<Header title="Pause training" />}
      footer={pause && <EndPauseButton pause={pause} onEnded={() => navigation.goBack()} />}
    >
      {pause ? (
        <Notice
          icon="pause-circle-outline"
          title={describePause(pause, today)}
          message="Paused days are rest days: your streak is safe, and you get no reminders."
        />
      ) : (
        <Loaded read={read}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
