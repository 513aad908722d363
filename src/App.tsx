import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { AppServices } from './ports/AppServices';
import { ErrorBoundary } from './presentation/components/ErrorBoundary';
import { RootNavigator } from './presentation/navigation/RootNavigator';
import { PreferencesProvider } from './presentation/PreferencesProvider';
import { DisclaimerGate } from './presentation/screens/disclaimer/DisclaimerGate';
import { createAppStore } from './presentation/store/createAppStore';
import { useLaunch } from './presentation/useLaunch';
import { ServicesContext } from './presentation/useServices';

export function App({ services }: { services: AppServices }) {
  const [store] = useState(() => createAppStore(services));
  const isReady = useLaunch(store, services);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PreferencesProvider>
                <ErrorBoundary>
                  <DisclaimerGate>
                    <RootNavigator />
                  </DisclaimerGate>
                </ErrorBoundary>
              </PreferencesProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
