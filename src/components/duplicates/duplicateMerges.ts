import type { DuplicateGroup, Merge } from '@/catalog/duplicates';

/**
 * Returns the merge of a group into chosenItemId, or by default into its oldest item. Among
 * separate copies, one whose file is present comes first.
 */
export function createMerge(
  { items, isSameFile }: DuplicateGroup,
  chosenItemId?: string,
): Merge {
  const keptItem =
    items.find(item => item.id === chosenItemId) ??
    items.find(item => isSameFile || item.status !== 'missing') ??
    items[0];
  return {
    keptItemId: keptItem.id,
    mergedItemIds: items.filter(item => item !== keptItem).map(item => item.id),
  };
}

export function countMergedItems(merges: Merge[]): number {
  return merges.reduce((count, merge) => count + merge.mergedItemIds.length, 0);
}
