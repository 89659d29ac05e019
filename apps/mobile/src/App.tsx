import { openingWorld } from '@tokkun/content/openingWorld';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { onlineManager } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from './features/data';
import { AppCrashBoundary } from './navigation/AppCrashBoundary';
import { Launch } from './navigation/Launch';
import type { Services } from './services';
import { colors, layout } from './theme/tokens';
import { WorldProvider } from './theme/WorldProvider';

/** `children` are drawn over the app, for an entry point that has interface of its own. */
export function createApp(services: Services): ComponentType<{ children?: ReactNode }> {
  void preventAutoHideAsync();
  onlineManager.setEventListener(services.network.watchOnline);

  return function App({ children }) {
    return (
      <GestureHandlerRootView style={styles.window}>
        <StatusBar style="light" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <WorldProvider world={openingWorld}>
                <View role="main" style={styles.column}>
                  <AppCrashBoundary>
                    <Launch />
                  </AppCrashBoundary>
                  {children}
                </View>
              </WorldProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: layout.column, alignSelf: 'center' },
});
