import { and, eq, sql } from 'drizzle-orm';
import { isInList } from './bulkSql';
import type { Catalog, Database, Transaction } from './catalog';
import { QUEUED_STATE, selectFiles, updateItemFiles } from './itemFiles';
import { countIndexRows, selectItemIds } from './itemSelects';
import { itemFiles, itemIndex } from './schema';
import { patchRecords } from './undoableEdits';

const isAnalyzable = sql`${itemIndex.isAnalyzable} = 1`;

/** Returns the first queued item in grid order, newest first; one among itemIds, if given. */
export async function findQueuedItemId(
  db: Database,
  itemIds?: string[],
): Promise<string | undefined> {
  const condition = and(
    isAnalyzable,
    itemIds && isInList(itemIndex.id, itemIds),
  );
  const [itemId] = await selectItemIds(db, condition, 'dateAdded', 1);
  return itemId;
}

export function countQueuedItems(db: Database): Promise<number> {
  return countIndexRows(db, isAnalyzable);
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
