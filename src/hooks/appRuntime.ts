import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import {
  createBackupScheduler,
  type BackupScheduler,
} from '@/backup/backupScheduler';
import { openCatalog, type Catalog } from '@/catalog/catalog';
import {
  createAnalysisQueue,
  type AnalysisQueue,
} from '@/importer/analysisQueue';
import type { ImporterContext } from '@/importer/context';
import { describeError, describeKnownError } from '@/importer/errorMessages';
import { createFileMonitor, type FileMonitor } from '@/importer/fileMonitor';
import { createImporter, type Importer } from '@/importer/importer';
import type { Services } from '@/platform/services';
import { SyncClient } from '@/sync/syncClient';
import { createCacheUpdater, type CacheUpdater } from './cacheUpdater';

/** The objects that live as long as the app. */
export interface AppRuntime {
  services: Services;
  catalog: Catalog;
  queryClient: QueryClient;
  cacheUpdater: CacheUpdater;
  importerContext: ImporterContext;
  importer: Importer;
  analysisQueue: AnalysisQueue;
  fileMonitor: FileMonitor;
  /** Null in a build that has no server address. */
  syncClient: SyncClient | null;
  backupScheduler: BackupScheduler;
  /** Shows the user a sentence that explains error. */
  reportError(error: unknown): void;
  /** For work that the user did not ask for, and so cannot retry: shows only a known cause. */
  reportBackgroundError(error: unknown): void;
}

function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  // The data is local: it is available offline, and goes stale only when the catalog says so.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', onError: reportError },
    },
  });
}

export async function createAppRuntime(
  services: Services,
  { onError }: { onError: (message: string) => void },
): Promise<AppRuntime> {
  const reportError = (error: unknown) => onError(describeError(error));
  const reportBackgroundError = (error: unknown) => {
    const message = describeKnownError(error);
    if (message) {
      onError(message);
    }
  };
  const catalog = await openCatalog(services);
  const queryClient = createQueryClient(reportError);
  const importerContext = { ...services, catalog };
  const analysisQueue = createAnalysisQueue(
    importerContext,
    reportBackgroundError,
  );
  const { syncApi } = services;
  return {
    services,
    catalog,
    queryClient,
    cacheUpdater: createCacheUpdater(
      catalog,
      queryClient,
      reportBackgroundError,
    ),
    importerContext,
    importer: createImporter(importerContext, analysisQueue),
    analysisQueue,
    fileMonitor: createFileMonitor(importerContext),
    syncClient:
      syncApi && (await SyncClient.open(catalog, { ...services, syncApi })),
    backupScheduler: createBackupScheduler({ ...services, catalog }),
    reportError,
    reportBackgroundError,
  };
}

/** Starts the background work; returns the function that ends it. */
export function startAppRuntime(runtime: AppRuntime): () => void {
  const { analysisQueue, cacheUpdater, fileMonitor, reportBackgroundError } =
    runtime;
  const checkFiles = () =>
    fileMonitor.requestCheck().catch(reportBackgroundError);

  const foregroundSubscription = AppState.addEventListener('change', status => {
    runtime.syncClient?.setForeground(status === 'active');
    if (status !== 'active') {
      return;
    }
    checkFiles();
    // The user may have left the app to free storage.
    if (analysisQueue.state.getState().pauseReason !== 'stopped') {
      analysisQueue.resume();
    }
  });
  const stopFunctions = [
    cacheUpdater.start(),
    analysisQueue.start(),
    runtime.syncClient?.start(),
    () => foregroundSubscription.remove(),
  ];
  checkFiles();
  return () => stopFunctions.forEach(stop => stop?.());
}
