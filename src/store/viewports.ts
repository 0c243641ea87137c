import type { ItemQuery } from '@/catalog/types';

interface Viewport {
  queryKey: string;
  entryKeys: string[];
}

/** Outlives the lists, so that one remounted at another size shows the same entries. */
const viewportsByList = new Map<string, Viewport>();

function getViewportKey({
  scope,
  sourceDirectory,
  searchText,
}: ItemQuery): string {
  return JSON.stringify([scope, sourceDirectory, searchText !== undefined]);
}

export function saveVisibleKeys(query: ItemQuery, entryKeys: string[]): void {
  viewportsByList.set(getViewportKey(query), {
    queryKey: JSON.stringify(query),
    entryKeys,
  });
}

/** Returns no keys if the list's sort, filters or search text have changed since the save. */
export function getVisibleKeys(query: ItemQuery): string[] {
  const viewport = viewportsByList.get(getViewportKey(query));
  return viewport?.queryKey === JSON.stringify(query) ? viewport.entryKeys : [];
}

export function clearViewports(): void {
  viewportsByList.clear();
}
