import type { StoreApi } from 'zustand/vanilla';
import type { Catalog } from '@/catalog/catalog';
import { loadItemsWithTombstones } from '@/catalog/catalogItems';
import type { CatalogItem } from '@/catalog/types';
import type { ImportState } from './importState';

const RECENT_ITEM_COUNT = 8;

export interface AnalysisTracker {
  trackItems(itemIds: string[]): void;
  stopTracking(): void;
}

function countFinishedItems(
  state: ImportState,
  items: CatalogItem[],
): Partial<ImportState> {
  const analyzedCount = state.analyzedCount + items.length;
  const isComplete =
    state.phase === 'analyzing' && analyzedCount >= state.addedCount;
  const unreadableFiles = items.flatMap(({ id, file }) => {
    const path = file.reference?.relativePath ?? file.displayPath;
    return file.errorCode
      ? [{ itemId: id, path, errorCode: file.errorCode }]
      : [];
  });
  const renderedIds = items
    .filter(item => !item.deleted && item.file.thumbnailPath)
    .map(item => item.id);
  return {
    analyzedCount,
    phase: isComplete ? 'done' : state.phase,
    recentItemIds: [...renderedIds, ...state.recentItemIds].slice(
      0,
      RECENT_ITEM_COUNT,
    ),
    unreadableFiles:
      unreadableFiles.length > 0
        ? [...state.unreadableFiles, ...unreadableFiles]
        : state.unreadableFiles,
  };
}

/** Advances state as the tracked items leave the analysis queue, for whatever reason. */
export function trackAnalysis(
  catalog: Catalog,
  state: StoreApi<ImportState>,
  onError: (error: unknown) => void,
): AnalysisTracker {
  const pendingIds = new Set<string>();

  async function updateProgress(itemIds: string[]): Promise<void> {
    const items = await catalog.read(db =>
      loadItemsWithTombstones(db, itemIds),
    );
    const finishedItems = items.filter(
      item =>
        (item.deleted || !item.isAnalysisPending) && pendingIds.delete(item.id),
    );
    if (finishedItems.length > 0) {
      state.setState(current => countFinishedItems(current, finishedItems));
    }
  }

  const unsubscribe = catalog.subscribe(({ affectedItemIds, itemAspects }) => {
    const itemIds = [...affectedItemIds].filter(id => pendingIds.has(id));
    if (itemIds.length > 0 && itemAspects.size > 0) {
      updateProgress(itemIds).catch(onError);
    }
  });

  return {
    trackItems: itemIds => itemIds.forEach(itemId => pendingIds.add(itemId)),
    stopTracking() {
      pendingIds.clear();
      unsubscribe();
    },
  };
}
