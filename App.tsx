import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import './global.css';
import {OfflineBanner} from './src/components/offline/OfflineBanner';
import {ScreenBannerProvider} from './src/components/ScreenBanner';
import {ThemeProvider} from './src/components/ThemeProvider';
import {ToastHost} from './src/components/Toast';
import {DeviceProvider} from './src/device/DeviceContext';
import type {Device} from './src/device/types/device';
import {useStartup} from './src/hooks/useStartup';
import {RootNavigator} from './src/navigation/RootNavigator';
import {QueryProvider} from './src/providers/QueryProvider';
import {AppCrashScreen} from './src/screens/crash/CrashScreen';
import {
  ServerClientProvider,
  type ServerClient,
} from './src/services/ServerClient';
import {usePreferenceStore} from './src/store/preferenceStore';

interface AppProps {
  serverClient: ServerClient;
  device: Device;
}

export function App({serverClient, device}: AppProps): ReactElement | null {
  const startupStage = useStartup(device);
  const themePreference = usePreferenceStore(({theme}) => theme);
  if (startupStage === 'restoringStores') {
    return null;
  }

  return (
    <DeviceProvider value={device}>
      <ServerClientProvider value={serverClient}>
        <QueryProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider preference={themePreference}>
              <ErrorBoundary FallbackComponent={AppCrashScreen}>
                <ScreenBannerProvider value={<OfflineBanner />}>
                  {startupStage === 'ready' && <RootNavigator />}
                </ScreenBannerProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </QueryProvider>
      </ServerClientProvider>
    </DeviceProvider>
  );
}
