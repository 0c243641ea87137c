import type { RecordType } from '@contracts/records';
import type { ItemAspect } from '@/catalog/changes';
import type { CatalogItem } from '@/catalog/types';

export type MapItem = (item: CatalogItem) => CatalogItem;

/** A query's `meta.dependencies`: how cacheUpdater keeps its data current. */
export interface QueryDependencies<Data = never> {
  /** The query is refetched when a record of one of these types is written. */
  recordTypes?: RecordType[];
  /** The query is refetched when one of these aspects of any item changes. */
  itemAspects?: ItemAspect[];
  /** The query is refetched when anything about this item changes. */
  itemId?: string;
  /** Maps the items inside the data, so that changed ones are replaced without a refetch. */
  mapItems?(data: Data, mapItem: MapItem): Data;
}

export function createQueryMeta<Data = never>(
  dependencies: QueryDependencies<Data>,
): { dependencies: QueryDependencies<Data> } {
  return { dependencies };
}

/** Like Array.map, but returns values itself when no element changes. */
export function mapPreservingIdentity<Value>(
  values: Value[],
  mapValue: (value: Value) => Value,
): Value[] {
  const mapped = values.map(mapValue);
  return mapped.every((value, index) => value === values[index])
    ? values
    : mapped;
}

/** Returns owner with the list in field mapped, or owner itself when no element changes. */
export function mapListField<
  Field extends string,
  Value,
  Owner extends Record<Field, Value[]>,
>(
  owner: Owner & Record<Field, Value[]>,
  field: Field,
  mapValue: (value: Value) => Value,
): Owner {
  const values = mapPreservingIdentity<Value>(owner[field], mapValue);
  return values === owner[field] ? owner : { ...owner, [field]: values };
}
