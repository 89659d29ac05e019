import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { accountScreens } from './routes/account';
import { gameScreens } from './routes/game';
import { libraryScreens } from './routes/library';
import { planScreens } from './routes/plan';
import { progressScreens } from './routes/progress';
import { transferScreens } from './routes/transfer';
import { workoutScreens } from './routes/workout';
import { Tabs } from './Tabs';
import type { AppParams, ScreensOf } from './types';

const Stack = createNativeStackNavigator<AppParams>();

export const stackScreens: ScreensOf<AppParams> = {
  Tabs,
  ...accountScreens,
  ...gameScreens,
  ...libraryScreens,
  ...planScreens,
  ...progressScreens,
  ...transferScreens,
  ...workoutScreens,
};

const RISING_SCREENS = ['Logger', 'Results', 'NewWeek', 'Paywall'];
/** From iOS 26, a sideways swipe anywhere goes back by default, even one that starts on a set. */
const RISING_OPTIONS = { animation: 'slide_from_bottom', fullScreenGestureEnabled: false } as const;

export function AppStack({ firstRoute }: { firstRoute: keyof AppParams }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={firstRoute} screenOptions={{ headerShown: false }}>
      {Object.entries(stackScreens).map(([name, screen]) => (
        <Stack.Screen
          key={name}
          name={name as keyof AppParams}
          component={screen as ComponentType}
          options={RISING_SCREENS.includes(name) ? RISING_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
