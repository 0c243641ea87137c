import { useEffect, useState, type PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CatalogError } from '@/catalog/errors';
import { createAppRuntime, type AppRuntime } from '@/hooks/appRuntime';
import { AppRuntimeProvider } from '@/hooks/AppRuntimeProvider';
import type { Services } from '@/platform/services';
import { loadSettings, persistSettings } from '@/store/settings';
import { showToast } from '@/store/toast';
import { createThemedStyles, usePalette } from '@/theme';
import { FatalMessage } from './FatalMessage';

type LaunchState =
  | { phase: 'opening' }
  | { phase: 'ready'; runtime: AppRuntime }
  | { phase: 'failed'; error: unknown };

function showError(message: string): void {
  showToast({ tone: 'error', message });
}

async function launchApp(services: Services): Promise<LaunchState> {
  try {
    await loadSettings(services.keyValueStorage);
    return {
      phase: 'ready',
      runtime: await createAppRuntime(services, { onError: showError }),
    };
  } catch (error) {
    return { phase: 'failed', error };
  } finally {
    await services.splashScreen.hideSplash();
  }
}

function describeLaunchError(error: unknown): string {
  return error instanceof CatalogError && error.code === 'newerDatabase'
    ? 'It was saved by a newer version of Meshfolio. Update the app to open it.'
    : 'Your model files are untouched. Check that this device has free space, then try again.';
}

/** Loads the settings and opens the catalog, then renders its children with the runtime. */
export function LaunchGate({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const palette = usePalette();
  const styles = useStyles();
  const [state, setState] = useState<LaunchState>({ phase: 'opening' });

  useEffect(() => {
    if (state.phase === 'opening') {
      void launchApp(services).then(setState);
    } else if (state.phase === 'ready') {
      return persistSettings(services.keyValueStorage, () =>
        showError(
          'That setting couldn’t be saved. It will last until you close the app.',
        ),
      );
    }
  }, [services, state.phase]);

  switch (state.phase) {
    case 'opening':
      return (
        <View style={styles.opening}>
          <ActivityIndicator
            accessibilityLabel="Opening your catalog"
            color={palette.accent}
          />
        </View>
      );
    case 'failed':
      return (
        <FatalMessage
          title="Your catalog didn’t open"
          message={describeLaunchError(state.error)}
          error={state.error}
          onRetry={() => setState({ phase: 'opening' })}
        />
      );
    case 'ready':
      return (
        <AppRuntimeProvider runtime={state.runtime}>
          {children}
        </AppRuntimeProvider>
      );
  }
}

const useStyles = createThemedStyles(palette => ({
  opening: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: palette.background,
  },
}));
