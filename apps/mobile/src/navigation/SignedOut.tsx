import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';

import { useLogError, useServices } from '../features/data';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { NavigationRoot } from './NavigationRoot';
import type { SignedOutParams } from './types';

const Stack = createNativeStackNavigator<SignedOutParams>();

export function SignedOut(): ReactNode {
  const { files, reminders, restAlert } = useServices();
  const logError = useLogError('background');
  // However the last account left, none of its notifications or exported files may outlast it.
  useEffect(() => {
    Promise.all([reminders.cancel(), restAlert.cancel(), files.deleteCachedCopies()]).catch(
      logError,
    );
  }, [files, reminders, restAlert, logError]);

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
