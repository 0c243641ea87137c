import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { startAppRuntime, type AppRuntime } from './appRuntime';
import { AppRuntimeContext } from './useAppRuntime';

interface AppRuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

/** Provides the runtime to hooks, and runs its background work while mounted. */
export function AppRuntimeProvider({
  runtime,
  children,
}: AppRuntimeProviderProps) {
  useEffect(() => startAppRuntime(runtime), [runtime]);
  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        {children}
      </QueryClientProvider>
    </AppRuntimeContext>
  );
}
