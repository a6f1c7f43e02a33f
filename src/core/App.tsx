import '../../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Logo, OverlayHost } from '#shared/components';
import type { Device } from '#shared/device';
import { queryClient } from '#shared/query';
import { colors } from '#shared/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { OfflineBannerLayout } from './OfflineBannerLayout';
import { startApp } from './startup/startApp';

interface AppProps {
  device: Device;
}

function AppContent({ device }: AppProps): ReactElement {
  const [isStarted, setIsStarted] = useState(false);
  const [startupError, setStartupError] = useState<Error | null>(null);

  useEffect(() => {
    const { ready, stop } = startApp(device);
    ready.then(() => setIsStarted(true), setStartupError);
    return stop;
  }, [device]);

  if (startupError) throw startupError;
  if (!isStarted) {
    return (
      <View className="flex-1 items-center justify-center">
        <Logo size={96} />
      </View>
    );
  }
  return (
    <OfflineBannerLayout>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <OverlayHost />
    </OfflineBannerLayout>
  );
}

export function App({ device }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>
            <AppContent device={device} />
          </ErrorBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
