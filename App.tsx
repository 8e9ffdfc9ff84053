import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext } from './src/hooks/useApp';
import './src/i18n';
import { RootStack } from './src/navigation/RootStack';
import { FaultScreen } from './src/screens/faults/FaultScreen';
import { LaunchGate } from './src/screens/faults/LaunchGate';
import type { Services } from './src/services/Services';
import { createStores } from './src/store/createStores';
import { brand } from './src/theme/colors';

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactNode {
  const [app] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <AppContext value={app}>
          <LaunchGate>
            <ErrorBoundary FallbackComponent={FaultScreen}>
              <RootStack />
            </ErrorBoundary>
          </LaunchGate>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: brand.navy },
});
