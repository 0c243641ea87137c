import type { Library, PrintRecord, Tag } from '@contracts/records';
import { splitIntoBatches } from '@/catalog/bulkSql';
import type { Catalog, Database } from '@/catalog/catalog';
import { loadItemsWithTombstones } from '@/catalog/catalogItems';
import type { CatalogChange } from '@/catalog/changes';
import { selectItemIds } from '@/catalog/itemSelects';
import { getRecords, listRecords } from '@/catalog/records';
import { itemMerges, printIndex } from '@/catalog/schema';
import type { CatalogItem } from '@/catalog/types';
import type { ProgressListener } from './progress';

/** The live records of the catalog at one instant. */
export interface Snapshot {
  takenAtMs: number;
  libraries: Library[];
  /** In name order, in which a restore also fills the sorted indexes fastest. */
  items: CatalogItem[];
  tags: Tag[];
  prints: PrintRecord[];
}

async function listPrintIds(db: Database): Promise<string[]> {
  const rows = await db.select({ id: printIndex.id }).from(printIndex);
  return rows.map(row => row.id);
}

function storeRecords<Shape extends { id: string; deleted: boolean }>(
  recordById: Map<string, Shape>,
  records: Shape[],
): void {
  for (const record of records) {
    if (record.deleted) {
      recordById.delete(record.id);
    } else {
      recordById.set(record.id, record);
    }
  }
}

/** A backup holds no tombstones, so a print of a merged duplicate must name the kept item. */
async function assignMergedPrints(
  db: Database,
  prints: PrintRecord[],
): Promise<PrintRecord[]> {
  const merges = await db.select().from(itemMerges);
  const keptIdByMergedId = new Map(
    merges.map(merge => [merge.mergedItemId, merge.keptItemId]),
  );
  return prints.map(print => ({
    ...print,
    itemId: keptIdByMergedId.get(print.itemId) ?? print.itemId,
  }));
}

/**
 * Reads batch by batch, so that screens can query in between, then rereads in one exclusive step
 * whatever changed meanwhile. The result is the catalog's state at that last step.
 */
export async function takeSnapshot(
  catalog: Catalog,
  onProgress: ProgressListener,
): Promise<Snapshot> {
  const itemById = new Map<string, CatalogItem>();
  const printById = new Map<string, PrintRecord>();
  const readItems = async (db: Database, ids: string[]): Promise<void> =>
    storeRecords(itemById, await loadItemsWithTombstones(db, ids));
  const readPrints = async (db: Database, ids: string[]): Promise<void> =>
    storeRecords(printById, await getRecords(db, 'print', ids));

  const changes: CatalogChange[] = [];
  const unsubscribe = catalog.subscribe(change => changes.push(change));
  try {
    const printIds = await catalog.read(listPrintIds);
    for (const batch of splitIntoBatches(printIds)) {
      await catalog.read(db => readPrints(db, batch));
    }
    const itemIds = await catalog.read(db =>
      selectItemIds(db, undefined, 'name'),
    );
    for (const batch of splitIntoBatches(itemIds)) {
      await catalog.read(db => readItems(db, batch));
      onProgress(itemById.size / itemIds.length);
    }

    return await catalog.read(async db => {
      await readItems(
        db,
        changes.flatMap(change => [...change.affectedItemIds]),
      );
      await readPrints(
        db,
        changes.flatMap(change => change.recordIds.print),
      );
      return {
        takenAtMs: catalog.clock.getNowMs(),
        libraries: await listRecords(db, 'library'),
        tags: await listRecords(db, 'tag'),
        items: [...itemById.values()],
        prints: (await assignMergedPrints(db, [...printById.values()])).filter(
          print => itemById.has(print.itemId),
        ),
      };
    });
  } finally {
    unsubscribe();
  }
}
