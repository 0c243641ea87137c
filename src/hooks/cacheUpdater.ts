import type { Query, QueryClient } from '@tanstack/react-query';
import type { Catalog } from '@/catalog/catalog';
import type { CatalogChange } from '@/catalog/changes';
import { getItems } from '@/catalog/items';
import { indexById } from '@/catalog/records';
import type { QueryDependencies } from './queryDependencies';

/** Analysis, sync and imports commit many times a second; the screen follows at this pace. */
export const UPDATE_INTERVAL_MS = 300;

/** Keeps the cached queries current as the catalog changes. */
export interface CacheUpdater {
  /** Returns the function that ends the updates. */
  start(): () => void;
  /** Applies the waiting changes now, as after a user's edit. */
  flushChanges(): void;
}

function getDependencies(query: Query): QueryDependencies<unknown> {
  return query.meta?.dependencies ?? {};
}

function needsRefetch(query: Query, change: CatalogChange): boolean {
  const { recordTypes, itemAspects, itemId } = getDependencies(query);
  return Boolean(
    recordTypes?.some(type => change.recordIds[type].length > 0) ||
    itemAspects?.some(aspect => change.itemAspects.has(aspect)) ||
    (itemId && change.affectedItemIds.has(itemId)),
  );
}

/** A fetch in flight may have read before the change, and would overwrite a patch. */
async function waitForFetch(query: Query): Promise<void> {
  while (query.state.fetchStatus === 'fetching' && query.promise) {
    // The query's observers receive its error.
    await query.promise.catch(() => undefined);
  }
}

export function createCacheUpdater(
  catalog: Catalog,
  queryClient: QueryClient,
  onError: (error: unknown) => void,
): CacheUpdater {
  let waitingChanges: CatalogChange[] = [];
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  const refetchingQueries = new WeakSet<Query>();

  async function refetchQuery(query: Query): Promise<void> {
    if (refetchingQueries.has(query)) {
      return;
    }
    refetchingQueries.add(query);
    await waitForFetch(query);
    refetchingQueries.delete(query);
    // An item's query is refetched off screen too, so that an editor never starts from old text.
    const refetchType = getDependencies(query).itemId ? 'all' : 'active';
    await queryClient.invalidateQueries(
      { queryKey: query.queryKey, exact: true, refetchType },
      { cancelRefetch: false },
    );
  }

  async function patchQuery(
    query: Query,
    changes: CatalogChange[],
  ): Promise<void> {
    const { mapItems } = getDependencies(query);
    await waitForFetch(query);
    if (!mapItems || query.state.data === undefined) {
      return;
    }
    const changedIds: string[] = [];
    mapItems(query.state.data, item => {
      if (changes.some(change => change.affectedItemIds.has(item.id))) {
        changedIds.push(item.id);
      }
      return item;
    });
    if (changedIds.length === 0) {
      return;
    }
    const itemById = indexById(await getItems(catalog, changedIds));
    await waitForFetch(query);
    // Setting data would mark an invalidated query as fresh.
    if (!query.state.isInvalidated) {
      queryClient.setQueryData(
        query.queryKey,
        (data: unknown) =>
          data && mapItems(data, item => itemById.get(item.id) ?? item),
      );
    }
  }

  function flushChanges(): void {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    const changes = waitingChanges;
    if (changes.length === 0) {
      return;
    }
    waitingChanges = [];
    throttleTimer = setTimeout(flushChanges, UPDATE_INTERVAL_MS);
    for (const query of queryClient.getQueryCache().getAll()) {
      const update = changes.some(change => needsRefetch(query, change))
        ? refetchQuery(query)
        : patchQuery(query, changes);
      update.catch(onError);
    }
  }

  return {
    flushChanges,
    start() {
      const unsubscribe = catalog.subscribe(change => {
        waitingChanges.push(change);
        if (throttleTimer === undefined) {
          flushChanges();
        }
      });
      return () => {
        unsubscribe();
        clearTimeout(throttleTimer);
        throttleTimer = undefined;
      };
    },
  };
}
