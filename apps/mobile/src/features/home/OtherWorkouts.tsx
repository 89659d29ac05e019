import { useNavigation } from '@react-navigation/native';
import { SESSION_MINUTES_OPTIONS, type Routine } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { IconButton, MenuSheet } from '../../ui';
import { useAccess } from '../data';
import { LogWorkoutSheet } from '../history/LogWorkoutSheet';
import { JustTodaySheet } from '../places/JustTodaySheet';
import { useStartSession } from './useStartSession';

const [SHORTEST_MINUTES] = SESSION_MINUTES_OPTIONS;

/** `routine` is the workout that is due today, if any. */
export function OtherWorkouts({ routine }: { routine?: Routine }): ReactNode {
  const navigation = useNavigation();
  const { capitalTerm } = useTerms();
  const start = useStartSession();
  const locked = useAccess() === 'locked';
  const [sheet, setSheet] = useState<'menu' | 'log' | 'time' | 'place' | null>(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Other ways to train"
        onPress={() => (locked ? navigation.navigate('Paywall') : setSheet('menu'))}
      />
      {sheet === 'log' && <LogWorkoutSheet onClose={() => setSheet(null)} />}
      {routine && (sheet === 'time' || sheet === 'place') && (
        <JustTodaySheet
          routine={routine}
          initialMinutes={sheet === 'time' ? SHORTEST_MINUTES : undefined}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'menu' && (
        <MenuSheet
          title="Other ways to train"
          onClose={() => setSheet(null)}
          items={[
            routine && {
              label: `Only ${SHORTEST_MINUTES} minutes today`,
              detail: 'A short version that still counts',
              icon: 'stopwatch-outline',
              onPress: () => setSheet('time'),
            },
            routine && {
              label: 'Somewhere else today',
              detail: 'A hotel, a park or another gym',
              icon: 'location-outline',
              onPress: () => setSheet('place'),
            },
            {
              label: capitalTerm('missions'),
              detail: 'Guided mobility, easy cardio or core',
              icon: 'leaf-outline',
              onPress: () => navigation.navigate('Missions'),
            },
            {
              label: 'Empty workout',
              detail: 'Add your own exercises as you go',
              icon: 'add-circle-outline',
              onPress: () => start.run({ kind: 'empty' }),
            },
            {
              label: 'Another day of your plan',
              icon: 'calendar-outline',
              onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }),
            },
            {
              label: 'One of your routines',
              icon: 'albums-outline',
              onPress: () => navigation.navigate('Routines'),
            },
            {
              label: 'Log a past workout',
              detail: 'One that you did without the app',
              icon: 'time-outline',
              onPress: () => setSheet('log'),
            },
          ]}
        />
      )}
    </>
  );
}
