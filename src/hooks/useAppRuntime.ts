import { createContext, useContext } from 'react';
import type { Catalog } from '@/catalog/catalog';
import type { Services } from '@/platform/services';
import type { AppRuntime } from './appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) {
    throw new Error('useAppRuntime was called outside AppRuntimeProvider');
  }
  return runtime;
}

export function useServices(): Services {
  return useAppRuntime().services;
}

export function useCatalog(): Catalog {
  return useAppRuntime().catalog;
}
