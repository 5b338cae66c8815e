import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {DeviceAdapters} from './src/adapters/DeviceAdapters';
import {RenderErrorBoundary} from './src/components/feedback/RenderErrorBoundary';
import {AdaptersContext} from './src/context/AdaptersContext';
import {AppearanceProvider} from './src/context/AppearanceProvider';
import {SnackbarProvider} from './src/context/SnackbarProvider';
import {TodayProvider} from './src/context/TodayProvider';
import {createQueryClient} from './src/hooks/queryClient';
import {RootNavigator} from './src/navigation/RootNavigator';
import {FailureScreen} from './src/screens/startup/FailureScreen';
import {StartupGate} from './src/screens/startup/StartupGate';

function renderCrashScreen(error: Error, resetError: () => void) {
  return (
    <FailureScreen
      title="Something went wrong"
      message={`Your saved records are safe.\n\nDetails: ${error.message}`}
      onRetry={resetError}
    />
  );
}

export function App({adapters}: {adapters: DeviceAdapters}) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <StatusBar barStyle="light-content" />
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              {/* Themes the failure screens, which have no stored setting. */}
              <AppearanceProvider appearance="SYSTEM">
                <RenderErrorBoundary renderFallback={renderCrashScreen}>
                  <StartupGate>
                    <TodayProvider>
                      <SnackbarProvider>
                        <RootNavigator />
                      </SnackbarProvider>
                    </TodayProvider>
                  </StartupGate>
                </RenderErrorBoundary>
              </AppearanceProvider>
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
