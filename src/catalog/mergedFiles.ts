import { and, eq, or, sql } from 'drizzle-orm';
import { isInList } from './bulkSql';
import type { Transaction } from './catalog';
import {
  copyLink,
  findFilesByLocation,
  getItemFiles,
  linkFiles,
  QUEUED_STATE,
  updateItemFiles,
  type FileLink,
} from './itemFiles';
import { itemFiles, itemIndex, itemMerges } from './schema';

/**
 * Gives each kept item that is missing the file of a duplicate merged into it. When two devices
 * imported the same file, only the merged record is linked on one of them.
 */
export async function adoptMergedFiles(tx: Transaction): Promise<void> {
  if (!tx.change.itemAspects.has('existence')) {
    return;
  }
  // The files of tombstones are not checked, so an earlier merge must not replace an item's own link.
  const isAdoptable = or(
    isInList(itemMerges.mergedItemId, tx.change.recordIds.item),
    sql`(select own.grantId from ${itemFiles} own where own.itemId = ${itemIndex.id}) is null`,
  );
  const merges = await tx.db
    .select({
      mergedItemId: itemMerges.mergedItemId,
      keptItemId: itemMerges.keptItemId,
    })
    .from(itemMerges)
    .crossJoin(itemIndex)
    .crossJoin(itemFiles)
    .where(
      and(
        eq(itemIndex.id, itemMerges.keptItemId),
        eq(itemIndex.isMissing, true),
        eq(itemFiles.itemId, itemMerges.mergedItemId),
        eq(itemFiles.isMissing, false),
        isAdoptable,
      ),
    );
  const keptIdByMergedId = new Map(
    merges.map(merge => [merge.mergedItemId, merge.keptItemId]),
  );
  const mergedFiles = await getItemFiles(tx.db, [...keptIdByMergedId.keys()]);
  await updateItemFiles(
    tx,
    mergedFiles.map(file => ({
      ...copyLink(file, keptIdByMergedId.get(file.itemId)!),
      ...QUEUED_STATE,
    })),
  );
}

/**
 * Links kept items to the files of their merged duplicates. Each tombstone takes the kept item's
 * former link in exchange, so that a rescan does not offer that file if it returns.
 */
export async function exchangeMergedFiles(
  tx: Transaction,
  links: FileLink[],
): Promise<void> {
  const keptFiles = await getItemFiles(
    tx.db,
    links.map(link => link.itemId),
  );
  const keptFileById = new Map(keptFiles.map(file => [file.itemId, file]));
  const keptFileByLocation = new Map(
    links.map(link => [
      link.info?.locationKey ?? null,
      keptFileById.get(link.itemId)!,
    ]),
  );
  const mergedFiles = await findFilesByLocation(
    tx.db,
    links.flatMap(link => link.info?.locationKey ?? []),
  );
  await updateItemFiles(
    tx,
    mergedFiles.map(({ itemId, locationKey }) =>
      copyLink(keptFileByLocation.get(locationKey)!, itemId),
    ),
  );
  await linkFiles(tx, links);
}
