import { create } from 'zustand';
import type { ItemQuery, ItemScope } from '@/catalog/types';
import { endSelection, useSelection } from './selection';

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

/** Lives outside the navigators, so that it survives a switch between tabs and columns. */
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

export function setSearchText(searchText: string): void {
  useBrowseState.setState({ searchText });
}

const NO_FILTERS: ItemFilters = {};

export function useFilters(listKey: string): ItemFilters {
  return useBrowseState(state => state.filtersByListKey[listKey] ?? NO_FILTERS);
}

export function updateFilters(listKey: string, changes: ItemFilters): void {
  useBrowseState.setState(({ filtersByListKey }) => ({
    filtersByListKey: {
      ...filtersByListKey,
      [listKey]: { ...filtersByListKey[listKey], ...changes },
    },
  }));
}

export function clearFilters(listKey: string): void {
  useBrowseState.setState(({ filtersByListKey }) => ({
    filtersByListKey: { ...filtersByListKey, [listKey]: NO_FILTERS },
  }));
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
