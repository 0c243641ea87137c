import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  countQueuedItems,
  requestDescription,
  requeueItem,
} from '@/catalog/analysisState';
import type { Catalog } from '@/catalog/catalog';
import type { AnalysisQueue, AnalysisState } from '@/importer/analysisQueue';
import { createQueryMeta } from './queryDependencies';
import { useAppRuntime } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';

export function useAnalysisQueue(): AnalysisQueue {
  return useAppRuntime().analysisQueue;
}

export function useAnalysisState(): AnalysisState & { pendingCount: number } {
  const { analysisQueue, catalog } = useAppRuntime();
  const { pauseReason } = useStore(analysisQueue.state);
  const { data: pendingCount = 0 } = useQuery({
    queryKey: ['analysis', 'pendingCount'],
    queryFn: () => catalog.read(countQueuedItems),
    meta: createQueryMeta({ itemAspects: ['existence', 'queued', 'missing'] }),
  });
  return { pendingCount, pauseReason };
}

/** Returns a mutation that queues an item and moves it to the front. */
function useQueueMutation(
  queueItem: (catalog: Catalog, itemId: string) => Promise<void>,
): Mutation<string> {
  const analysisQueue = useAnalysisQueue();
  return useCatalogMutation(async (catalog, itemId: string) => {
    await queueItem(catalog, itemId);
    analysisQueue.prioritizeItems([itemId]);
  });
}

export function useRegenerateDescription(): Mutation<string> {
  return useQueueMutation(requestDescription);
}

export function useRetryAnalysis(): Mutation<string> {
  return useQueueMutation(requeueItem);
}
