import type { Item } from '@contracts/records';

interface SelectionSummary {
  areAllFavorites: boolean;
  sharedTagIds: string[];
}

/** Reports nothing as shared unless every selected item is in `loadedItems`. */
export function summarizeSelection(
  selectedIds: ReadonlySet<string>,
  loadedItems: Pick<Item, 'id' | 'favorite' | 'tagIds'>[],
): SelectionSummary {
  const items = loadedItems.filter(item => selectedIds.has(item.id));
  if (items.length === 0 || items.length < selectedIds.size) {
    return { areAllFavorites: false, sharedTagIds: [] };
  }
  return {
    areAllFavorites: items.every(item => item.favorite),
    sharedTagIds: items[0].tagIds.filter(tagId =>
      items.every(item => item.tagIds.includes(tagId)),
    ),
  };
}
