import { useMutation } from '@tanstack/react-query';
import type { ItemQuery } from '@/catalog/types';
import { useListItemIds } from '@/hooks/useItems';

/** Returns a function that passes the IDs of all of a query's items, loaded or not, to `onItemIds`. */
export function useSelectMatching(
  onItemIds: (itemIds: string[]) => void,
): (query: ItemQuery) => void {
  const listItemIds = useListItemIds();
  return useMutation({
    mutationFn: (query: ItemQuery) => listItemIds(query),
    onSuccess: itemIds => onItemIds(itemIds),
  }).mutate;
}
