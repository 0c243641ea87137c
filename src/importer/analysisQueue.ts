import { createStore, type StoreApi } from 'zustand/vanilla';
import { findQueuedItemId } from '@/catalog/analysisState';
import { analyzeItem } from './analyzeItem';
import type { ImporterContext } from './context';
import { isStorageFullError } from './errorMessages';

export interface AnalysisState {
  /** While `stopped`, only prioritized items are analyzed; otherwise a pause halts all work. */
  pauseReason: 'stopped' | 'storageFull' | 'failed' | null;
}

/** Works through the items that the catalog marks as queued, one at a time. */
export interface AnalysisQueue {
  state: StoreApi<AnalysisState>;
  /** Begins work, including what an earlier launch left. Returns the function that ends it. */
  start(): () => void;
  /** Analyzes these items before all others; replaces the previous list. */
  prioritizeItems(itemIds: string[]): void;
  pause(): void;
  resume(): void;
  /** Resolves when the queue is empty or paused. */
  waitUntilIdle(): Promise<void>;
}

export function createAnalysisQueue(
  context: ImporterContext,
  onError: (error: unknown) => void,
): AnalysisQueue {
  const { catalog } = context;
  const state = createStore<AnalysisState>(() => ({ pauseReason: null }));
  let isStarted = false;
  let hasUnseenWork = false;
  let runningLoop: Promise<void> | null = null;
  let priorityIds: string[] = [];

  async function findNextItemId(): Promise<string | undefined> {
    const { pauseReason } = state.getState();
    if (!isStarted || (pauseReason && pauseReason !== 'stopped')) {
      return undefined;
    }
    return catalog.read(async db => {
      const priorityId = await findQueuedItemId(db, priorityIds);
      return priorityId ?? (pauseReason ? undefined : findQueuedItemId(db));
    });
  }

  async function runLoop(): Promise<void> {
    try {
      do {
        hasUnseenWork = false;
        const itemId = await findNextItemId();
        if (itemId) {
          await analyzeItem(context, itemId);
          hasUnseenWork = true;
        }
      } while (hasUnseenWork);
    } catch (error) {
      state.setState({
        pauseReason: isStorageFullError(error) ? 'storageFull' : 'failed',
      });
      onError(error);
    }
    runningLoop = null;
  }

  function scheduleWork(): void {
    hasUnseenWork = true;
    runningLoop ??= runLoop();
  }

  return {
    state,
    start() {
      isStarted = true;
      const unsubscribe = catalog.subscribe(({ itemAspects }) => {
        if (
          itemAspects.has('existence') ||
          itemAspects.has('queued') ||
          itemAspects.has('missing')
        ) {
          scheduleWork();
        }
      });
      scheduleWork();
      return () => {
        isStarted = false;
        unsubscribe();
      };
    },
    prioritizeItems(itemIds) {
      priorityIds = itemIds;
      scheduleWork();
    },
    pause: () => state.setState({ pauseReason: 'stopped' }),
    resume() {
      state.setState({ pauseReason: null });
      scheduleWork();
    },
    waitUntilIdle: async () => runningLoop ?? undefined,
  };
}
