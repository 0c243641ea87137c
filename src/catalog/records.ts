import { and, asc, eq, gt } from 'drizzle-orm';
import type { RecordType } from '@contracts/records';
import { isInList, loadInBatches } from './bulkSql';
import type { Database } from './catalog';
import { CatalogError } from './errors';
import { items, libraries, prints, tags } from './schema';
import type { RecordByType } from './types';

export const RECORD_TABLES: Record<RecordType, typeof items> = {
  library: libraries,
  item: items,
  tag: tags,
  print: prints,
};

/** Returns the records that exist, tombstones included, in no particular order. */
export function getRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  ids: readonly string[],
): Promise<RecordByType[Type][]> {
  const table = RECORD_TABLES[type];
  return loadInBatches(ids, async batch => {
    const rows = await db
      .select({ record: table.record })
      .from(table)
      .where(isInList(table.id, batch));
    return rows.map(row => row.record as RecordByType[Type]);
  });
}

/** Rejects with `recordNotFound` when the record is absent or a tombstone. */
export async function getLiveRecord<Type extends RecordType>(
  db: Database,
  type: Type,
  id: string,
): Promise<RecordByType[Type]> {
  const [record] = await getRecords(db, type, [id]);
  if (!record || record.deleted) {
    throw new CatalogError('recordNotFound', `no live ${type} has id ${id}`);
  }
  return record;
}

export interface RecordRange {
  afterId?: string;
  limit?: number;
  includeDeleted?: boolean;
}

/** Returns records in ID order. Without a range, returns every live record. */
export async function listRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  { afterId = '', limit = -1, includeDeleted = false }: RecordRange = {},
): Promise<RecordByType[Type][]> {
  const table = RECORD_TABLES[type];
  const rows = await db
    .select({ record: table.record })
    .from(table)
    .where(
      and(
        gt(table.id, afterId),
        includeDeleted ? undefined : eq(table.deleted, false),
      ),
    )
    .orderBy(asc(table.id))
    .limit(limit);
  return rows.map(row => row.record as RecordByType[Type]);
}

export function indexById<Value extends { id: string }>(
  values: Value[],
): Map<string, Value> {
  return new Map(values.map(value => [value.id, value]));
}
