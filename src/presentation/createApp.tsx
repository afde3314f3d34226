import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { AppPorts } from '../infrastructure/ports';
import { startRuntime } from '../modules/runtime/runtime';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { AppShell } from './providers/AppShell';
import { CrashScreen } from './screens/CrashScreen';

/** Starts the runtime at once, because the location task can run without the returned component. */
export function createApp(ports: AppPorts): ComponentType {
  void preventAutoHideAsync();
  const runtime = startRuntime(ports);

  return function App() {
    const { app, driver, hasFailed } = useStore(runtime.store);
    const isSettled = app !== null || hasFailed;
    useEffect(() => {
      if (isSettled) void hideAsync();
    }, [isSettled]);

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {app && !hasFailed && <AppShell app={app} driver={driver} />}
          {hasFailed && (
            <AppearanceProvider language={null} theme="system">
              <CrashScreen hasTrip={false} onRetry={runtime.syncServices} />
            </AppearanceProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
