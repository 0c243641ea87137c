import { sql } from 'drizzle-orm';
import type { Item, Library } from '@contracts/records';
import { isInList } from './bulkSql';
import type { Catalog, Transaction } from './catalog';
import { loadItems } from './catalogItems';
import { adoptMergedFiles } from './mergedFiles';
import { deleteEmptiedLibraries, type LibraryPair } from './mergedLibraries';
import { getFileName, getItemName } from './paths';
import { getRecords, indexById, listRecords } from './records';
import { itemIndex, itemMerges, printIndex } from './schema';
import type { CatalogItem, Undo } from './types';
import { patchRecords, writeUndoably, type Revert } from './undoableEdits';

export interface DuplicateGroup {
  contentHash: string;
  /** Oldest first on every device, so that devices that merge at once keep the same record. */
  items: CatalogItem[];
  /** True when the records describe one file, as after an import on each of two devices. */
  isSameFile: boolean;
}

export interface Merge {
  keptItemId: string;
  mergedItemIds: string[];
}

const repeatedHashes = sql`
  select contentHash from ${itemIndex} where contentHash is not null
  group by contentHash having count(*) > 1`;

function isSameFile(items: CatalogItem[]): boolean {
  const fileNames = items.map(item =>
    getFileName(item.lastKnownPath).normalize('NFC'),
  );
  const localLocations = items.flatMap(item => item.file.locationKey ?? []);
  return new Set(fileNames).size === 1 && new Set(localLocations).size <= 1;
}

/** Returns the sets of live items with identical content, in name order. */
export function listDuplicates(catalog: Catalog): Promise<DuplicateGroup[]> {
  return catalog.read(async db => {
    const rows = await db.values<[string, string]>(sql`
      select ${itemIndex.contentHash},
        json_group_array(${itemIndex.id} order by ${itemIndex.dateRank} desc, ${itemIndex.sortName}, ${itemIndex.id})
      from ${itemIndex}
      where ${itemIndex.contentHash} in (${repeatedHashes})
      group by ${itemIndex.contentHash} order by min(${itemIndex.sortName})`);
    const idLists = rows.map(([, json]): string[] => JSON.parse(json));
    const itemById = indexById(await loadItems(db, idLists.flat()));
    return rows.map(([contentHash], index) => {
      const items = idLists[index].flatMap(id => itemById.get(id) ?? []);
      return { contentHash, items, isSameFile: isSameFile(items) };
    });
  });
}

export async function countDuplicateGroups(catalog: Catalog): Promise<number> {
  const [[groupCount]] = await catalog.read(db =>
    db.values<[number]>(sql`select count(*) from (${repeatedHashes})`),
  );
  return groupCount;
}

/** The kept item's name, unless the user renamed only another record of the same file name. */
function combineNames(kept: Item, duplicates: Item[]): string {
  const importedName = getItemName(kept.lastKnownPath);
  const renamedItem = [kept, ...duplicates].find(
    item =>
      getItemName(item.lastKnownPath) === importedName &&
      item.name !== importedName,
  );
  return (renamedItem ?? kept).name;
}

function combineItems(
  kept: Item,
  duplicates: Item[],
  libraryById: Map<string | null, Library>,
): Partial<Item> {
  const items = [kept, ...duplicates];
  const notes = new Set(items.map(item => item.notes.trim()).filter(Boolean));
  const described = items.find(item => item.isDescriptionEdited) ?? kept;
  const filed = items.find(item => libraryById.has(item.libraryId)) ?? kept;
  return {
    name: combineNames(kept, duplicates),
    tagIds: [...new Set(items.flatMap(item => item.tagIds))],
    notes: [...notes].join('\n\n'),
    rating: kept.rating || Math.max(...items.map(item => item.rating)),
    favorite: items.some(item => item.favorite),
    libraryId: filed.libraryId,
    cloudCopyPath: items.find(item => item.cloudCopyPath)?.cloudCopyPath,
    description: described.description,
    descriptionState: described.descriptionState,
    isDescriptionEdited: described.isDescriptionEdited,
  };
}

async function movePrints(
  tx: Transaction,
  keptIdByMergedId: Map<string, string>,
): Promise<Revert> {
  const rows = await tx.db
    .select({ id: printIndex.id, itemId: printIndex.itemId })
    .from(printIndex)
    .where(isInList(printIndex.itemId, [...keptIdByMergedId.keys()]));
  const keptIdByPrintId = new Map(
    rows.map(row => [row.id, keptIdByMergedId.get(row.itemId)]),
  );
  return patchRecords(tx, 'print', [...keptIdByPrintId.keys()], print => ({
    itemId: keptIdByPrintId.get(print.id),
  }));
}

/** Points the tombstones of earlier merges at the new kept items, so that merges form no chain. */
async function moveTombstones(
  tx: Transaction,
  keptIdByMergedId: Map<string, string>,
): Promise<Revert> {
  const rows = await tx.db
    .select({ id: itemMerges.mergedItemId })
    .from(itemMerges)
    .where(isInList(itemMerges.keptItemId, [...keptIdByMergedId.keys()]));
  const tombstoneIds = rows.map(row => row.id);
  return patchRecords(tx, 'item', tombstoneIds, ({ mergedIntoId }) => ({
    mergedIntoId: mergedIntoId && keptIdByMergedId.get(mergedIntoId),
  }));
}

/**
 * Moves the tags, notes and prints of the merged items to the kept ones, and tombstones the
 * merged items. An item that was deleted or whose content changed since the listing is skipped.
 */
export function mergeDuplicates(
  catalog: Catalog,
  merges: Merge[],
): Promise<Undo> {
  return writeUndoably(catalog, async tx => {
    const itemIds = merges.flatMap(merge => [
      merge.keptItemId,
      ...merge.mergedItemIds,
    ]);
    const records = await getRecords(tx.db, 'item', itemIds);
    const itemById = indexById(records.filter(item => !item.deleted));
    const libraryById: Map<string | null, Library> = indexById(
      await listRecords(tx.db, 'library'),
    );

    const patchById = new Map<string, Partial<Item>>();
    const keptIdByMergedId = new Map<string, string>();
    const libraryPairs: LibraryPair[] = [];
    for (const { keptItemId, mergedItemIds } of merges) {
      const kept = itemById.get(keptItemId);
      const duplicates = mergedItemIds
        .flatMap(id => itemById.get(id) ?? [])
        .filter(
          item => item !== kept && item.contentHash === kept?.contentHash,
        );
      if (!kept || duplicates.length === 0) {
        continue;
      }
      const patch = combineItems(kept, duplicates, libraryById);
      patchById.set(keptItemId, patch);
      const keptLibrary = libraryById.get(patch.libraryId ?? null);
      for (const { id, libraryId } of duplicates) {
        libraryPairs.push({
          mergedLibrary: libraryById.get(libraryId),
          keptLibrary,
        });
        patchById.set(id, { deleted: true, mergedIntoId: keptItemId });
        keptIdByMergedId.set(id, keptItemId);
      }
    }

    const reverts = [
      await movePrints(tx, keptIdByMergedId),
      await moveTombstones(tx, keptIdByMergedId),
      await patchRecords(
        tx,
        'item',
        [...patchById.keys()],
        item => patchById.get(item.id) ?? null,
      ),
      await deleteEmptiedLibraries(tx, libraryPairs),
    ];
    await adoptMergedFiles(tx);
    return reverts;
  });
}
