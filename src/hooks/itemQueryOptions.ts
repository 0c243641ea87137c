import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
} from '@tanstack/react-query';
import type { Catalog } from '@/catalog/catalog';
import { listQueryAspects } from '@/catalog/itemConditions';
import { countItems, listItems } from '@/catalog/itemQueries';
import { getItem } from '@/catalog/items';
import type {
  GridEntry,
  ItemPage,
  ItemQuery,
  PageCursor,
} from '@/catalog/types';
import {
  createQueryMeta,
  mapListField,
  type MapItem,
  type QueryDependencies,
} from './queryDependencies';

/** Each search keystroke and each imported item leaves a query behind, so unused ones expire soon. */
const RETENTION_MS = 30_000;

function getListDependencies(query: ItemQuery): QueryDependencies<unknown> {
  const dependsOnTags = query.searchText || query.tagIds?.length;
  return {
    itemAspects: listQueryAspects(query),
    recordTypes: [
      ...(dependsOnTags ? (['tag'] as const) : []),
      ...(query.scope.kind === 'unfiled' ? (['library'] as const) : []),
    ],
  };
}

function mapEntryItems(entry: GridEntry, mapItem: MapItem): GridEntry {
  if (entry.kind === 'group') {
    return mapListField(entry, 'previewItems', mapItem);
  }
  const item = mapItem(entry.item);
  return item === entry.item ? entry : { ...entry, item };
}

function mapPageItems(
  data: InfiniteData<ItemPage>,
  mapItem: MapItem,
): InfiniteData<ItemPage> {
  return mapListField(data, 'pages', (page: ItemPage) =>
    mapListField(page, 'entries', (entry: GridEntry) =>
      mapEntryItems(entry, mapItem),
    ),
  );
}

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- TanStack infers the option types. */

export function createItemListOptions(catalog: Catalog, query: ItemQuery) {
  return infiniteQueryOptions({
    queryKey: ['items', 'list', query],
    queryFn: ({ pageParam }) => listItems(catalog, query, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: page => page.nextCursor,
    gcTime: RETENTION_MS,
    meta: createQueryMeta({
      ...getListDependencies(query),
      mapItems: mapPageItems,
    }),
  });
}

export function createItemCountOptions(catalog: Catalog, query: ItemQuery) {
  const unsortedQuery: ItemQuery = { ...query, sort: 'name', isGrouped: false };
  return queryOptions({
    queryKey: ['items', 'count', unsortedQuery],
    queryFn: () => countItems(catalog, unsortedQuery),
    gcTime: RETENTION_MS,
    meta: createQueryMeta(getListDependencies(unsortedQuery)),
  });
}

export function createItemOptions(catalog: Catalog, itemId: string) {
  return queryOptions({
    queryKey: ['items', 'detail', itemId],
    queryFn: () => getItem(catalog, itemId),
    gcTime: RETENTION_MS,
    meta: createQueryMeta({ itemId }),
  });
}
