import type { RecordType } from '@contracts/records';

/** A property of items that lists, counts or previews depend on. */
export type ItemAspect =
  | 'existence'
  | 'library'
  | 'name'
  | 'notes'
  | 'tags'
  | 'rating'
  | 'favorite'
  | 'content'
  | 'missing'
  | 'directory'
  | 'printed'
  | 'unreadable'
  | 'queued';

/** What one committed transaction changed. */
export interface CatalogChange {
  recordIds: Record<RecordType, string[]>;
  /** True when a record was written on this device and so has to be pushed. */
  hasLocalChanges: boolean;
  /** The items whose record, file state or prints changed. */
  affectedItemIds: Set<string>;
  itemAspects: Set<ItemAspect>;
}

export function createEmptyChange(): CatalogChange {
  return {
    recordIds: { library: [], item: [], tag: [], print: [] },
    hasLocalChanges: false,
    affectedItemIds: new Set(),
    itemAspects: new Set(),
  };
}

export function isEmptyChange(change: CatalogChange): boolean {
  return (
    change.affectedItemIds.size === 0 &&
    Object.values(change.recordIds).every(ids => ids.length === 0)
  );
}
