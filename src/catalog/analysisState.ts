import { and, count, eq, sql } from 'drizzle-orm';
import { isInList } from './bulkSql';
import type { Catalog, Database, Transaction } from './catalog';
import { QUEUED_STATE, selectFiles, updateItemFiles } from './itemFiles';
import { SORT_COLUMNS } from './itemSelects';
import { itemFiles, itemIndex } from './schema';
import { patchRecords } from './undoableEdits';

// A cross join makes SQLite start from the few queued rows, not from the sorted index.
const isAnalyzable = and(
  sql`${itemFiles.isQueued} = 1`,
  eq(itemFiles.isMissing, false),
  eq(itemIndex.id, itemFiles.itemId),
);

/** Returns queued items in grid order, newest first; only those among itemIds, if given. */
export async function listQueuedItemIds(
  db: Database,
  limit: number,
  itemIds?: string[],
): Promise<string[]> {
  const rows = await db
    .select({ itemId: itemFiles.itemId })
    .from(itemFiles)
    .crossJoin(itemIndex)
    .where(and(isAnalyzable, itemIds && isInList(itemFiles.itemId, itemIds)))
    .orderBy(...SORT_COLUMNS.dateAdded)
    .limit(limit);
  return rows.map(row => row.itemId);
}

export async function countQueuedItems(db: Database): Promise<number> {
  const [{ itemCount }] = await db
    .select({ itemCount: count() })
    .from(itemFiles)
    .crossJoin(itemIndex)
    .where(isAnalyzable);
  return itemCount;
}

/** A failed read says nothing about the content: the cloud drive may have been offline. */
export async function requeueFailedReads(tx: Transaction): Promise<void> {
  const files = await selectFiles(tx.db, eq(itemFiles.errorCode, 'readFailed'));
  await updateItemFiles(
    tx,
    files.map(({ itemId }) => ({ itemId, ...QUEUED_STATE })),
  );
}

/** Queues an unreadable item again. */
export function requeueItem(catalog: Catalog, itemId: string): Promise<void> {
  return catalog.write(tx =>
    updateItemFiles(tx, [{ itemId, ...QUEUED_STATE }]),
  );
}

/** Queues a new description. It replaces an edited one, since the user asked for it. */
export function requestDescription(
  catalog: Catalog,
  itemId: string,
): Promise<void> {
  return catalog.write(async tx => {
    await patchRecords(tx, 'item', [itemId], () => ({
      descriptionState: 'pending' as const,
      isDescriptionEdited: false,
    }));
    await updateItemFiles(tx, [{ itemId, ...QUEUED_STATE }]);
  });
}
