import { create } from 'zustand';
import type { ItemQuery, ItemScope } from '@/catalog/types';
import { endSelection, startSelection, useSelection } from './selection';

export interface GridLocation {
  scope: ItemScope;
  /** Set while the grid shows the parts of one stack. */
  stack?: { sourceDirectory: string; name: string };
}

export type ItemFilters = Pick<
  ItemQuery,
  'tagIds' | 'formats' | 'minimumRating' | 'isPrinted'
>;

export const SEARCH_LIST_KEY = 'search';

/** Identifies a list's filters and selection. A stack shares those of its scope. */
export function getListKey(scope: ItemScope): string {
  return scope.kind === 'library' ? scope.libraryId : scope.kind;
}

interface BrowseState {
  /** Null while a phone shows the list of libraries. */
  location: GridLocation | null;
  /** The item in a tablet's detail column. */
  detailItemId: string | null;
  searchText: string;
  filtersByListKey: Record<string, ItemFilters>;
}

/** Stored outside the navigators, so that it survives a switch between tabs and columns. */
export const useBrowseState = create<BrowseState>(() => ({
  location: null,
  detailItemId: null,
  searchText: '',
  filtersByListKey: {},
}));

export function setLocation(location: GridLocation | null): void {
  const selectionListKey = useSelection.getState().listKey;
  if (
    selectionListKey !== SEARCH_LIST_KEY &&
    selectionListKey !== (location && getListKey(location.scope))
  ) {
    endSelection();
  }
  useBrowseState.setState({ location });
}

export function closeDetail(): void {
  useBrowseState.setState({ detailItemId: null });
}

export function setSearchText(searchText: string): void {
  if (useSelection.getState().listKey === SEARCH_LIST_KEY) {
    endSelection();
  }
  useBrowseState.setState({ searchText });
}

const NO_FILTERS: ItemFilters = {};

export function useFilters(listKey: string): ItemFilters {
  return useBrowseState(state => state.filtersByListKey[listKey] ?? NO_FILTERS);
}

/** Also empties the list's selection, so that no action reaches an item that the filters hide. */
function setFilters(listKey: string, filters: ItemFilters): void {
  if (useSelection.getState().listKey === listKey) {
    startSelection(listKey);
  }
  useBrowseState.setState(({ filtersByListKey }) => ({
    filtersByListKey: { ...filtersByListKey, [listKey]: filters },
  }));
}

export function updateFilters(listKey: string, changes: ItemFilters): void {
  setFilters(listKey, {
    ...useBrowseState.getState().filtersByListKey[listKey],
    ...changes,
  });
}

export function clearFilters(listKey: string): void {
  setFilters(listKey, NO_FILTERS);
}

/** Counts the filters of the filter sheet, which does not include tags. */
export function countPropertyFilters({
  formats,
  minimumRating,
  isPrinted,
}: ItemFilters): number {
  return [formats?.length, minimumRating, isPrinted !== undefined].filter(
    Boolean,
  ).length;
}

export function hasFilters(filters: ItemFilters): boolean {
  return countPropertyFilters(filters) > 0 || Boolean(filters.tagIds?.length);
}
