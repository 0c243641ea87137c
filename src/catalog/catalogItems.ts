import { eq, sql, type SQL } from 'drizzle-orm';
import type { Item } from '@contracts/records';
import { isInList, loadInBatches } from './bulkSql';
import type { Database } from './catalog';
import { itemFileColumn } from './itemFiles';
import { indexById } from './records';
import { grants, itemFiles, items, printIndex } from './schema';
import type { CatalogItem, ItemFile, ItemStatus } from './types';

function getStatus(file: ItemFile): ItemStatus {
  if (file.isMissing) {
    return 'missing';
  }
  return file.errorCode ? 'unreadable' : 'ok';
}

const isPrintedColumn: SQL<boolean> =
  sql`exists (select 1 from ${printIndex} where ${printIndex.itemId} = ${items.id})`.mapWith(
    Boolean,
  );

/** Returns the records with their device-local state, tombstones included, in the order of itemIds. */
export function loadItemsWithTombstones(
  db: Database,
  itemIds: readonly string[],
): Promise<CatalogItem[]> {
  return loadInBatches(itemIds, async batch => {
    const rows = await db
      .select({
        record: items.record,
        file: itemFileColumn,
        isPrinted: isPrintedColumn,
      })
      .from(items)
      .innerJoin(itemFiles, eq(itemFiles.itemId, items.id))
      .leftJoin(grants, eq(grants.id, itemFiles.grantId))
      .where(isInList(items.id, batch));
    const itemById = indexById(
      rows.map(({ record, file, isPrinted }) => ({
        ...(record as Item),
        status: getStatus(file),
        isPrinted,
        isAnalysisPending: file.isQueued && !file.isMissing,
        file,
      })),
    );
    return batch.flatMap(itemId => itemById.get(itemId) ?? []);
  });
}

/** Returns the live items among itemIds, in the order of itemIds. */
export async function loadItems(
  db: Database,
  itemIds: readonly string[],
): Promise<CatalogItem[]> {
  const catalogItems = await loadItemsWithTombstones(db, itemIds);
  return catalogItems.filter(item => !item.deleted);
}
