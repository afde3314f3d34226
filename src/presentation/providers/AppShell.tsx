import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView } from 'react-native';
import { useStore } from 'zustand';
import type { AppServices } from '../../modules/runtime/appServices';
import type { DriverServices } from '../../modules/runtime/driverServices';
import { hasCurrentTrip } from '../../modules/trip/tripState';
import { layoutStyles } from '../../shared/components/layout';
import { DriverRoutes } from '../routes/DriverRoutes';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CrashScreen } from '../screens/CrashScreen';
import { ConnectionFrame } from './ConnectionFrame';
import { AppearanceProvider } from './AppearanceProvider';
import { AppContext, DriverContext } from './services';

interface AppShellProps {
  app: AppServices;
  driver: DriverServices | null;
}

export function AppShell({ app, driver }: AppShellProps): ReactElement {
  const { language, theme } = useStore(app.preferences);
  return (
    <AppContext value={app}>
      <AppearanceProvider language={language} theme={theme}>
        <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
          <ConnectionFrame>
            <ErrorBoundary
              onError={error => app.ports.crashReporter.reportError(error, 'screen')}
              fallbackRender={({ resetErrorBoundary }) => (
                <CrashScreen
                  hasTrip={driver !== null && hasCurrentTrip(driver.trips.store.getState())}
                  onRetry={resetErrorBoundary}
                />
              )}
            >
              {driver ? (
                <DriverContext value={driver}>
                  <QueryClientProvider client={driver.queryCache.client}>
                    <DriverRoutes />
                  </QueryClientProvider>
                </DriverContext>
              ) : (
                <SignInScreen />
              )}
            </ErrorBoundary>
          </ConnectionFrame>
        </KeyboardAvoidingView>
      </AppearanceProvider>
    </AppContext>
  );
}
