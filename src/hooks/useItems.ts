import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { listItemIds } from '@/catalog/itemQueries';
import {
  editItem,
  editItems,
  type BulkEdit,
  type ItemPatch,
} from '@/catalog/items';
import { summarizeItems, type ItemSummary } from '@/catalog/itemSummary';
import type { CatalogItem, GridEntry, ItemQuery, Undo } from '@/catalog/types';
import {
  createItemCountOptions,
  createItemListOptions,
  createItemOptions,
} from './itemQueryOptions';
import { createQueryMeta } from './queryDependencies';
import { useCatalog, useServices } from './useAppRuntime';
import { useCatalogMutation, type Mutation } from './useCatalogMutation';
import { useThumbnailDownload } from './useSync';

export interface ItemList {
  /** An entry keeps its identity until its item changes. */
  entries: GridEntry[];
  isPending: boolean;
  /** True while entries still shows the previous query's result. */
  isPlaceholderData: boolean;
  error: Error | null;
  hasNextPage: boolean;
  loadMore(): void;
  refetch(): void;
}

export function useItemList(query: ItemQuery): ItemList {
  const {
    data,
    isPending,
    isPlaceholderData,
    error,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    ...createItemListOptions(useCatalog(), query),
    placeholderData: keepPreviousData,
  });
  const entries = useMemo(
    () => data?.pages.flatMap(page => page.entries) ?? [],
    [data],
  );
  const pageCount = data?.pages.length ?? 0;
  const loadMore = useCallback(async () => {
    if (!hasNextPage) {
      return;
    }
    // During a refetch this call only joins it, and the page has to be requested again.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.hasNextPage && result.data?.pages.length === pageCount) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, hasNextPage, pageCount]);

  return {
    entries,
    isPending,
    isPlaceholderData,
    error,
    hasNextPage,
    loadMore,
    refetch,
  };
}

export function useItemCount(query: ItemQuery): UseQueryResult<number> {
  return useQuery({
    ...createItemCountOptions(useCatalog(), query),
    placeholderData: keepPreviousData,
  });
}

export function useItemSummary(itemIds: string[]): UseQueryResult<ItemSummary> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['items', 'summary', itemIds],
    queryFn: () => summarizeItems(catalog, itemIds),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: createQueryMeta({ itemAspects: ['existence', 'favorite', 'tags'] }),
  });
}

/** The data is null for an item that is absent or deleted. */
export function useItem(itemId: string): UseQueryResult<CatalogItem | null> {
  return useQuery(createItemOptions(useCatalog(), itemId));
}

/** Returns a function that lists every matching item, loaded or not, for "Select all". */
export function useListItemIds(): (query: ItemQuery) => Promise<string[]> {
  const catalog = useCatalog();
  return useCallback(query => listItemIds(catalog, query), [catalog]);
}

export function useThumbnailUri(
  item: CatalogItem | null | undefined,
): string | null {
  const { privateStorage } = useServices();
  useThumbnailDownload(item);
  const thumbnailPath = item?.file.thumbnailPath;
  return thumbnailPath ? privateStorage.getUri(thumbnailPath) : null;
}

export function useEditItem(): Mutation<{ itemId: string; patch: ItemPatch }> {
  return useCatalogMutation((catalog, { itemId, patch }) =>
    editItem(catalog, itemId, patch),
  );
}

export function useEditItems(): Mutation<
  { itemIds: string[]; edit: BulkEdit },
  Undo
> {
  return useCatalogMutation((catalog, { itemIds, edit }) =>
    editItems(catalog, itemIds, edit),
  );
}

export function useUndo(): Mutation<Undo> {
  return useCatalogMutation((_catalog, undo) => undo());
}
