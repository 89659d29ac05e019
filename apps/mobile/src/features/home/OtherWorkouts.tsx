import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { IconButton, MenuSheet } from '../../ui';
import { useAccess } from '../data';
import { LogWorkoutSheet } from '../history/LogWorkoutSheet';
import { useStartSession } from './useStartSession';

export function OtherWorkouts(): ReactNode {
  const navigation = useNavigation();
  const { term } = useTerms();
  const start = useStartSession();
  const locked = useAccess() === 'locked';
  const [sheet, setSheet] = useState<'menu' | 'log' | null>(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Other ways to train"
        onPress={() => (locked ? navigation.navigate('Paywall') : setSheet('menu'))}
      />
      {sheet === 'log' && <LogWorkoutSheet onClose={() => setSheet(null)} />}
      {sheet === 'menu' && (
        <MenuSheet
          title="Other ways to train"
          onClose={() => setSheet(null)}
          items={[
            {
              label: `Light ${term('missions')}`,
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
