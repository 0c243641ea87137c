import { create } from 'zustand';
import type { ItemScope } from '@/catalog/types';

export interface GridLocation {
  scope: ItemScope;
  /** Set while the grid shows the parts of one stack. */
  stack?: { sourceDirectory: string; name: string };
}

interface BrowseState {
  /** Null while a phone shows the list of libraries. */
  location: GridLocation | null;
  /** The item in a tablet's detail column. */
  detailItemId: string | null;
  searchText: string;
}

/** Lives outside the navigators, so that it survives a switch between tabs and columns. */
export const useBrowseState = create<BrowseState>(() => ({
  location: null,
  detailItemId: null,
  searchText: '',
}));

export function setSearchText(searchText: string): void {
  useBrowseState.setState({ searchText });
}
