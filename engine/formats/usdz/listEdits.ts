export const LIST_OPERATIONS = [
  'explicit',
  'add',
  'prepend',
  'append',
  'delete',
] as const;
export type ListOperation = (typeof LIST_OPERATIONS)[number];

/** How one layer changes a list that weaker layers may have started. */
export type ListEdits<Item> = Partial<Record<ListOperation, Item[]>>;

export function mapListEdits<Item, Result>(
  edits: ListEdits<Item> | undefined,
  mapItem: (item: Item) => Result,
): ListEdits<Result> {
  const result: ListEdits<Result> = {};
  for (const operation of LIST_OPERATIONS)
    result[operation] = edits?.[operation]?.map(item => mapItem(item));
  return result;
}

/** editsByStrength starts with the strongest layer's edits. Items with the same key are the same item. */
export function composeList<Item>(
  editsByStrength: ListEdits<Item>[],
  getKey: (item: Item) => unknown = item => item,
): Item[] {
  return editsByStrength.reduceRight<Item[]>((items, edits) => {
    const { explicit, add = [], prepend = [], append = [] } = edits;
    if (explicit) return explicit;
    const editedKeys = new Set(
      [...add, ...prepend, ...append, ...(edits.delete ?? [])].map(getKey),
    );
    const keptItems = items.filter(item => !editedKeys.has(getKey(item)));
    return [...prepend, ...keptItems, ...add, ...append];
  }, []);
}
