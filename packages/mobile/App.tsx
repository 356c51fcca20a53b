// The root component. The entry point hands in the adapters and the store.

import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemedStatusBar } from './src/components/layout/ThemedStatusBar';
import { AppProviders, type AppProps } from './src/context/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/RecoveryScreen';

export function App(props: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppProviders {...props}>
          <ThemedStatusBar />
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <RootNavigator />
          </ErrorBoundary>
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
