import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '../features/data';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { NavigationRoot } from './NavigationRoot';
import type { SignedOutParams } from './types';

const Stack = createNativeStackNavigator<SignedOutParams>();

export function SignedOut(): ReactNode {
  const { reminders, restAlert } = useServices();
  // However the last account left, none of its notifications may outlast it.
  useEffect(
    () => void Promise.all([reminders.cancel(), restAlert.cancel()]).catch(console.warn),
    [reminders, restAlert],
  );

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
