import { useMemo } from 'react';
import type { ItemQuery } from '@/catalog/types';
import {
  getListKey,
  SEARCH_LIST_KEY,
  useBrowseState,
  useFilters,
  type GridLocation,
  type ItemFilters,
} from '@/store/browseState';
import { useSettings } from '@/store/settings';
import { useDebouncedValue } from './useDebouncedValue';
import { useTags } from './useTags';

const SEARCH_DEBOUNCE_MS = 150;

/** Omits deleted tags, which have no chip to turn them off. */
function useLiveFilters(listKey: string): ItemFilters {
  const filters = useFilters(listKey);
  const { data: tags } = useTags();
  return useMemo(
    () => ({
      ...filters,
      tagIds: filters.tagIds?.filter(id => tags?.some(tag => tag.id === id)),
    }),
    [filters, tags],
  );
}

export function useGridQuery({ scope, stack }: GridLocation): ItemQuery {
  const filters = useLiveFilters(getListKey(scope));
  const sort = useSettings(settings => settings.sort);
  const isGrouped = useSettings(settings => settings.isGroupedByDirectory);
  return useMemo(
    () => ({
      ...filters,
      scope,
      sort,
      isGrouped: isGrouped && !stack,
      sourceDirectory: stack?.sourceDirectory,
    }),
    [filters, scope, sort, isGrouped, stack],
  );
}

export function useSearchQuery(): ItemQuery & { searchText: string } {
  const filters = useLiveFilters(SEARCH_LIST_KEY);
  const typedText = useBrowseState(state => state.searchText.trim());
  const searchText = useDebouncedValue(typedText, SEARCH_DEBOUNCE_MS);
  return useMemo(
    () => ({ ...filters, scope: { kind: 'all' }, sort: 'name', searchText }),
    [filters, searchText],
  );
}
