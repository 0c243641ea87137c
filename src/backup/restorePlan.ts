import type { Library, PrintRecord, RecordType, Tag } from '@contracts/records';
import type { Database } from '@/catalog/catalog';
import { findFilesByLocation, getItemFiles } from '@/catalog/itemFiles';
import { getRecords, indexById } from '@/catalog/records';
import type { Backup, BackupItem } from './backupFormat';
import type { BackupLinks } from './locateBackupFiles';

/** The records of a backup that the catalog lacks. */
export interface RestorePlan {
  libraries: Library[];
  tags: Tag[];
  items: BackupItem[];
  prints: PrintRecord[];
  /** Items that were merged into another item, or whose file another item holds. */
  skippedItems: BackupItem[];
}

async function findLiveIds(
  db: Database,
  type: RecordType,
  ids: string[],
): Promise<Set<string>> {
  const records = await getRecords(db, type, ids);
  return new Set(
    records.filter(record => !record.deleted).map(record => record.id),
  );
}

/** A tombstone counts as absent. */
async function findAbsentRecords<Shape extends { id: string }>(
  db: Database,
  type: RecordType,
  records: Shape[],
): Promise<Shape[]> {
  const recordById = indexById(records);
  const liveIds = await findLiveIds(db, type, [...recordById.keys()]);
  return [...recordById.values()].filter(record => !liveIds.has(record.id));
}

/** Maps each merged item to the kept one, unless that was deleted and is not being restored. */
async function findMergeTargets(
  db: Database,
  absentIds: string[],
): Promise<Map<string, string>> {
  const merges = (await getRecords(db, 'item', absentIds)).flatMap(
    ({ id, mergedIntoId }) =>
      mergedIntoId ? [[id, mergedIntoId] as const] : [],
  );
  const keptItems = await getRecords(
    db,
    'item',
    merges.map(([, keptId]) => keptId),
  );
  const availableIds = new Set([
    ...absentIds,
    ...keptItems
      .filter(item => !item.deleted || item.mergedIntoId)
      .map(item => item.id),
  ]);
  return new Map(merges.filter(([, keptId]) => availableIds.has(keptId)));
}

/** Maps the ID of each item that was merged, or whose file another item holds, to that other item. */
async function findReplacementIds(
  db: Database,
  items: BackupItem[],
  links: BackupLinks,
): Promise<Map<string, string>> {
  const itemIds = items.map(item => item.id);
  const localFiles = await getItemFiles(db, itemIds);
  const locationKeyById = new Map(
    itemIds.map(id => [id, links.get(id)?.locationKey]),
  );
  localFiles
    .filter(file => file.locationKey)
    .forEach(file => locationKeyById.set(file.itemId, file.locationKey));

  const files = await findFilesByLocation(
    db,
    [...locationKeyById.values()].flatMap(key => key ?? []),
  );
  const liveIds = await findLiveIds(
    db,
    'item',
    files.map(file => file.itemId),
  );
  const liveIdByLocation = new Map(
    files
      .filter(file => liveIds.has(file.itemId))
      .map(file => [file.locationKey, file.itemId]),
  );
  const keptIdByMergedId = await findMergeTargets(db, itemIds);

  const replacementIds = new Map<string, string>();
  for (const [id, locationKey] of locationKeyById) {
    const replacementId =
      keptIdByMergedId.get(id) ?? liveIdByLocation.get(locationKey ?? null);
    if (replacementId) {
      replacementIds.set(id, replacementId);
    }
  }
  return replacementIds;
}

export async function planRestore(
  db: Database,
  backup: Backup,
  links: BackupLinks,
): Promise<RestorePlan> {
  const absentItems = await findAbsentRecords(db, 'item', backup.items);
  const absentPrints = await findAbsentRecords(db, 'print', backup.prints);
  const replacementIds = await findReplacementIds(db, absentItems, links);

  return {
    libraries: await findAbsentRecords(db, 'library', backup.libraries),
    tags: await findAbsentRecords(db, 'tag', backup.tags),
    items: absentItems.filter(item => !replacementIds.has(item.id)),
    // The prints of a skipped item go to the item that stands for its file.
    prints: absentPrints.map(print => ({
      ...print,
      itemId: replacementIds.get(print.itemId) ?? print.itemId,
    })),
    skippedItems: absentItems.filter(item => replacementIds.has(item.id)),
  };
}

export function countAddedRecords({
  libraries,
  tags,
  items,
  prints,
}: RestorePlan): number {
  return libraries.length + tags.length + items.length + prints.length;
}
