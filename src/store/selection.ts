import { create } from 'zustand';

interface SelectionState {
  /** The list that is in select mode, or null. */
  listKey: string | null;
  itemIds: ReadonlySet<string>;
}

export const useSelection = create<SelectionState>(() => ({
  listKey: null,
  itemIds: new Set(),
}));

export function useIsSelecting(listKey: string): boolean {
  return useSelection(selection => selection.listKey === listKey);
}

/** Enters select mode with exactly these items. */
export function startSelection(listKey: string, itemIds: string[] = []): void {
  useSelection.setState({ listKey, itemIds: new Set(itemIds) });
}

export function endSelection(): void {
  useSelection.setState({ listKey: null, itemIds: new Set() });
}

/** Deselects the items if all of them are selected; otherwise selects them all. */
export function toggleSelected(toggledIds: string[]): void {
  const itemIds = new Set(useSelection.getState().itemIds);
  const areAllSelected = toggledIds.every(id => itemIds.has(id));
  toggledIds.forEach(id =>
    areAllSelected ? itemIds.delete(id) : itemIds.add(id),
  );
  useSelection.setState({ itemIds });
}
