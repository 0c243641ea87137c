import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/common';
import { AnalysisHost } from '@/components/engine/AnalysisHost';
import { CrashMessage } from '@/components/launch/CrashMessage';
import { LaunchGate } from '@/components/launch/LaunchGate';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/platform/services';
import { PaletteProvider } from '@/theme';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaletteProvider>
          <AnalysisHost services={services} />
          <LaunchGate services={services}>
            <ErrorBoundary FallbackComponent={CrashMessage}>
              <AppNavigator />
            </ErrorBoundary>
          </LaunchGate>
          <ToastHost />
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
